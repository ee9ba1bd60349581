import { LIMITS, type ChangesPage, type Viewer } from '@couples/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Member } from '../../auth/caller.ts';
import { AnswersWithPage, InHousehold } from '../../http/route-docs.ts';
import { ChangeFeed } from './change-feed.ts';

const pageQuery = z.object({
  since: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).default(LIMITS.changesPerPage),
});

@InHousehold('sync')
@Controller('households/:h/changes')
export class ChangesController {
  constructor(private readonly feed: ChangeFeed) {}

  @Get()
  @AnswersWithPage
  @ApiOperation({ summary: `Catch-up: the changes after a cursor, in rising order, ${LIMITS.changesPerPage} at most` })
  page(@Member() viewer: Viewer, @Query({ schema: pageQuery }) query: z.infer<typeof pageQuery>): Promise<ChangesPage> {
    return this.feed.page(viewer, query.since, Math.min(query.limit, LIMITS.changesPerPage));
  }
}
