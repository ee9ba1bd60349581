import { deletedRecordFor, LIMITS, type DeletedPage, type DeletedRecord, type Viewer } from '@couples/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { z } from 'zod';
import { Member } from '../../auth/caller.ts';
import { Database } from '../../database/database.ts';
import type { Sql } from '../../database/sql.ts';
import { InHousehold } from '../../http/route-docs.ts';
import { RecordLoader } from '../write/record-loader.ts';
import { readDeleted } from './feed-queries.ts';

const BATCH = LIMITS.deletedPerPage + 1;
const pageQuery = z.object({ before: z.coerce.number().int().min(0).default(Number.MAX_SAFE_INTEGER) });

interface Deletion {
  position: number;
  /** Absent when the viewer may not see it. */
  shown: DeletedRecord | undefined;
}

async function readDeletions(sql: Sql, viewer: Viewer, before: number): Promise<Deletion[]> {
  const records = await readDeleted(sql, viewer, before, BATCH);
  const loader = new RecordLoader(sql, viewer.householdId);
  return loader.evaluate(
    records.map(({ id }) => id),
    () => records.map((record) => ({ position: record.updatedAt, shown: deletedRecordFor(loader, record, viewer) })),
  );
}

@InHousehold('sync')
@Controller('households/:h/deleted')
export class DeletedController {
  constructor(private readonly database: Database) {}

  @Get()
  @ApiOperation({ summary: `What was deleted in the last ${LIMITS.undoDays} days, newest first` })
  async page(
    @Member() viewer: Viewer,
    @Query({ schema: pageQuery }) query: z.infer<typeof pageQuery>,
  ): Promise<DeletedPage> {
    const visible: Deletion[] = [];
    let before: number | undefined = query.before;
    while (before !== undefined && visible.length < BATCH) {
      const from: number = before;
      const batch: Deletion[] = await this.database.run((sql) => readDeletions(sql, viewer, from));
      visible.push(...batch.filter(({ shown }) => shown));
      before = batch[BATCH - 1]?.position;
    }
    const page = visible.slice(0, LIMITS.deletedPerPage);
    const last = visible.length > page.length ? page.at(-1) : undefined;
    return { records: page.flatMap(({ shown }) => shown ?? []), before: last?.position ?? null };
  }
}
