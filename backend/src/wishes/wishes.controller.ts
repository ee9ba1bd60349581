import { changesFor, type Change, type Viewer } from '@couples/domain';
import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Member } from '../auth/caller.ts';
import { Database } from '../database/database.ts';
import { InHousehold } from '../http/route-docs.ts';
import { readRecords } from '../sync/record-table.ts';

@InHousehold('wishes')
@Controller('households/:h')
export class WishesController {
  constructor(private readonly database: Database) {}

  @Get('points')
  @ApiOperation({ summary: 'The points ledger, oldest first' })
  async ledger(@Member() viewer: Viewer): Promise<Change['fields'][]> {
    const entries = await this.database.run((sql) => readRecords(sql, viewer.householdId, [], ['pointsEntry']));
    return changesFor(entries, viewer).map(({ fields }) => fields);
  }
}
