import { changesFor, type Change, type ChangesPage, type Viewer } from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import { readFeed } from '../record-table.ts';

const MIN_BATCH = 100;

@Injectable()
export class ChangeFeed {
  constructor(private readonly database: Database) {}

  async page(viewer: Viewer, since: number, limit: number): Promise<ChangesPage> {
    const found: Change[] = [];
    const batch = Math.max(limit + 1, MIN_BATCH);
    // Records that went before the viewer joined give no change, so a batch can leave the page short.
    for (let from = since, isLast = false; !isLast && found.length <= limit;) {
      const { records, reached } = await this.database.run((sql) => readFeed(sql, viewer, from, batch));
      found.push(...changesFor(records, viewer));
      from = reached;
      isLast = records.length < batch;
    }
    const changes = found.slice(0, limit);
    const cursor = changes.at(-1)?.updatedAt ?? since;
    const { generation } = this.database;
    return { changes, cursor, more: found.length > limit, now: Date.now(), generation, joinedAt: viewer.joinedAt };
  }

  async heads(householdIds: string[]): Promise<Map<string, number>> {
    const rows = await this.database.run((sql) =>
      sql.query<{ id: string; cursor: number }>('SELECT id, cursor FROM households WHERE id IN (?)', [householdIds]),
    );
    return new Map(rows.map(({ id, cursor }) => [id, cursor]));
  }
}
