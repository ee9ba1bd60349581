import { LIMITS, type ChangesPage, type Viewer } from '@couples/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Member } from '../../auth/caller.ts';
import { AnswersWithPage, InHousehold } from '../../http/route-docs.ts';
import { ChangeFeed } from './change-feed.ts';

const place = z.coerce.number().int().min(0);
const pageQuery = z.object({
  since: place.default(0),
  limit: z.coerce.number().int().min(1).default(LIMITS.changesPerPage),
  newest: place.default(0).describe('The latest updatedAt that you have seen, to learn whether the server has lost it'),
  removalsAfter: place.optional().describe('In a first download: the head that its first page gave'),
});

type PageQuery = z.infer<typeof pageQuery>;

function placesSeen({ since, newest }: PageQuery): number[] {
  return newest > 0 ? [since, newest] : [];
}

@InHousehold('sync')
@Controller('households/:h/changes')
export class ChangesController {
  constructor(private readonly feed: ChangeFeed) {}

  @Get()
  @AnswersWithPage
  @ApiOperation({ summary: `Catch-up: the changes after a cursor, in rising order, ${LIMITS.changesPerPage} at most` })
  async page(@Member() viewer: Viewer, @Query({ schema: pageQuery }) query: PageQuery): Promise<ChangesPage> {
    const facts = await this.feed.describe(viewer, placesSeen(query));
    const isFirst = query.since === 0;
    const { since, limit, removalsAfter = isFirst ? facts.head : 0 } = query;
    const slice = await this.feed.changes(viewer, since, Math.min(limit, LIMITS.changesPerPage), removalsAfter);
    if (!slice.more) return { ...facts, ...slice, cursor: Math.max(slice.cursor, facts.head) };
    return { ...facts, ...slice, total: isFirst ? await this.feed.count(viewer) : undefined };
  }

  @Get('current')
  @AnswersWithPage
  @ApiOperation({
    summary: 'Members, lists, items, and open tasks with their subtasks. Its cursor is only for paging.',
  })
  async current(@Member() viewer: Viewer, @Query({ schema: pageQuery }) query: PageQuery): Promise<ChangesPage> {
    const facts = await this.feed.describe(viewer, placesSeen(query));
    return {
      ...facts,
      ...(await this.feed.current(viewer, query.since, Math.min(query.limit, LIMITS.changesPerPage))),
    };
  }
}
