import {
  canSee,
  changesFor,
  isCurrentItself,
  isCurrentWithContents,
  type ChangesPage,
  type Viewer,
} from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import { readRecords } from '../record-table.ts';
import { lostStretchAround } from './feed-gaps.ts';
import { countVisible, readCurrent, readFeed, readFeedEnds } from './feed-queries.ts';

type Slice = Pick<ChangesPage, 'changes' | 'cursor' | 'more'>;

@Injectable()
export class ChangeFeed {
  constructor(private readonly database: Database) {}

  /** What a phone needs to know before it can trust a page. `seen` are places that it has been given. */
  describe(viewer: Viewer, seen: number[]): Promise<Omit<ChangesPage, keyof Slice>> {
    const { generation, installationId: installation } = this.database;
    return this.database.run(async (sql) => {
      const ends = await readFeedEnds(sql, viewer);
      let lost: ChangesPage['lost'];
      for (const place of new Set(seen)) lost ??= await lostStretchAround(sql, viewer.householdId, place, ends.head);
      return { ...ends, now: Date.now(), generation, installation, joinedAt: viewer.joinedAt, lost };
    });
  }

  async changes(viewer: Viewer, since: number, limit: number, removalsAfter = 0): Promise<Slice> {
    // What went before the viewer joined was never theirs to lose.
    const range = { since, limit: limit + 1, removalsAfter: Math.max(removalsAfter, viewer.joinedAt) };
    const records = await this.database.run((sql) => readFeed(sql, viewer, range));
    const changes = changesFor(records.slice(0, limit), viewer);
    return { changes, cursor: changes.at(-1)?.updatedAt ?? since, more: records.length > limit };
  }

  /** Only what the first screens need, however long the household's history is. */
  current(viewer: Viewer, since: number, limit: number): Promise<Slice> {
    return this.database.run(async (sql) => {
      const found = await readCurrent(sql, viewer, since, limit + 1);
      const records = found.slice(0, limit);
      const holderIds = records.filter(isCurrentWithContents).map(({ id }) => id);
      const contents = await readRecords(sql, viewer.householdId, [], holderIds);
      const along = contents.filter((record) => canSee(record, viewer.userId) && !isCurrentItself(record));
      const cursor = records.at(-1)?.updatedAt ?? since;
      return { changes: changesFor([...records, ...along], viewer), cursor, more: found.length > limit };
    });
  }

  count(viewer: Viewer): Promise<number> {
    return this.database.run((sql) => countVisible(sql, viewer));
  }

  async heads(householdIds: string[]): Promise<Map<string, number>> {
    const rows = await this.database.run((sql) =>
      sql.query<{ id: string; cursor: number }>('SELECT id, cursor FROM households WHERE id IN (?)', [householdIds]),
    );
    return new Map(rows.map(({ id, cursor }) => [id, cursor]));
  }
}
