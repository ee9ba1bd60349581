import { latitudeSchema, LIMITS, longitudeSchema, type Venue } from '@couples/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Database } from '../database/database.ts';
import { venuesNear } from './venue-table.ts';

const degrees = z.string().trim().min(1).transform(Number);
const nearbyQuery = z.object({ lat: degrees.pipe(latitudeSchema), lon: degrees.pipe(longitudeSchema) });

@Controller('venues')
export class VenuesController {
  constructor(private readonly database: Database) {}

  @Get('nearby')
  @ApiOperation({ summary: `Up to ${LIMITS.nearbyVenues} venues within ${LIMITS.nearbyMetres} m, nearest first` })
  nearby(@Query({ schema: nearbyQuery }) here: z.infer<typeof nearbyQuery>): Promise<Venue[]> {
    return this.database.run((sql) => venuesNear(sql, here));
  }
}
