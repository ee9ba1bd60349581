import { idSchema, type Standing } from '@couples/domain';
import { Controller, Get, Query, Req } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import type { Request } from 'express';
import { z } from 'zod';
import { Database } from '../database/database.ts';
import { Public } from './caller.ts';
import { membershipId, wasEnded } from './endings.ts';
import { bearerTokenOf, secretId, SessionsService } from './sessions.service.ts';

const membershipQuery = z.object({ householdId: idSchema, joinedAt: z.coerce.number().int().min(0) });

@ApiTags('auth')
@Controller('auth/standing')
export class StandingController {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsService,
  ) {}

  @Public()
  @Get()
  @ApiOperation({ summary: 'After a 401 or 403: whether the session or membership was ended, or is unknown here' })
  async standing(
    @Req() request: Request,
    @Query({ schema: membershipQuery }) { householdId, joinedAt }: z.infer<typeof membershipQuery>,
  ): Promise<Standing> {
    const sessionId = secretId(bearerTokenOf(request) ?? '');
    const caller = await this.sessions.byId(sessionId);
    const id = caller ? membershipId(caller.userId, householdId, joinedAt) : sessionId;
    return {
      installation: this.database.installationId,
      wasEnded: await this.database.run((sql) => wasEnded(sql, id)),
    };
  }
}
