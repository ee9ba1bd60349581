import type { Published, Viewer } from '@couples/domain';
import type { Sql } from '../../database/sql.ts';
import { COLUMNS, fromRow, type Row } from '../record-table.ts';

const IN_SHARED_FEED = `"householdId" = ? AND "sharedAt" > ? AND ("privateTo" IS NULL OR "privateTo" <> ?)`;
const IN_OWN_FEED = `"householdId" = ? AND "updatedAt" > ? AND "privateTo" = ?`;
const IS_MEMBER = `EXISTS (SELECT 1 FROM users WHERE id = ? AND "householdId" = ?)`;

/**
 * The next records along a member's feed. One statement reads both index ranges and the membership
 * from one snapshot, so nothing is skipped and nothing reaches someone who has just left.
 */
export async function readFeed(
  sql: Sql,
  { householdId, userId }: Viewer,
  { since, removalsAfter, limit }: { since: number; removalsAfter: number; limit: number },
): Promise<Published[]> {
  const range = [householdId, since, userId, removalsAfter, limit];
  const rows = await sql.query<Row>(
    `SELECT * FROM (
      SELECT * FROM (SELECT ${COLUMNS}, "sharedAt" AS place FROM records
        WHERE ${IN_SHARED_FEED} AND (state = 'live' AND "privateTo" IS NULL OR "sharedAt" > ?)
        ORDER BY "sharedAt" LIMIT ?) AS shared
      UNION ALL
      SELECT * FROM (SELECT ${COLUMNS}, "updatedAt" AS place FROM records
        WHERE ${IN_OWN_FEED} AND (state = 'live' OR "updatedAt" > ?)
        ORDER BY "updatedAt" LIMIT ?) AS own
    ) AS feed WHERE ${IS_MEMBER} ORDER BY place LIMIT ?`,
    [...range, ...range, userId, householdId, limit],
  );
  return rows.map(fromRow);
}

/** The latest deletions before a place in the feed, newest first. Those of other members' private records are left out. */
export async function readDeleted(sql: Sql, viewer: Viewer, before: number, limit: number): Promise<Published[]> {
  const rows = await sql.query<Row>(
    `SELECT ${COLUMNS} FROM records
      WHERE "householdId" = ? AND state = 'deleted' AND "updatedAt" < ? AND ("privateTo" IS NULL OR "privateTo" = ?)
      ORDER BY "updatedAt" DESC LIMIT ?`,
    [viewer.householdId, before, viewer.userId, limit],
  );
  return rows.map(fromRow);
}

/** The live records that are current in their own right, in the order of their last change. */
export async function readCurrent(
  sql: Sql,
  { householdId, userId }: Viewer,
  since: number,
  limit: number,
): Promise<Published[]> {
  const rows = await sql.query<Row>(
    `SELECT ${COLUMNS} FROM records
      WHERE "householdId" = ? AND "isCurrent" = 1 AND "updatedAt" > ? AND ("privateTo" IS NULL OR "privateTo" = ?)
      AND ${IS_MEMBER} ORDER BY "updatedAt" LIMIT ?`,
    [householdId, since, userId, userId, householdId, limit],
  );
  return rows.map(fromRow);
}

/** The two ends of a member's feed. Neither tells anything of the others' private records. */
export async function readFeedEnds(
  sql: Sql,
  { householdId, userId }: Viewer,
): Promise<{ head: number; prunedUpTo: number }> {
  const feed = [householdId, 0, userId];
  const [row] = await sql.query<{ shared: number | null; own: number | null; prunedUpTo: number }>(
    `SELECT "prunedUpTo",
      (SELECT "sharedAt" FROM records WHERE ${IN_SHARED_FEED} ORDER BY "sharedAt" DESC LIMIT 1) AS shared,
      (SELECT "updatedAt" FROM records WHERE ${IN_OWN_FEED} ORDER BY "updatedAt" DESC LIMIT 1) AS own
      FROM users WHERE id = ?`,
    [...feed, ...feed, userId],
  );
  const prunedUpTo = row?.prunedUpTo ?? 0;
  return { head: Math.max(row?.shared ?? 0, row?.own ?? 0, prunedUpTo), prunedUpTo };
}

export async function countVisible(sql: Sql, { householdId, userId }: Viewer): Promise<number> {
  const feed = [householdId, 0, userId];
  const [row] = await sql.query<{ total: number }>(
    `SELECT (SELECT count(*) FROM records WHERE ${IN_SHARED_FEED} AND state = 'live' AND "privateTo" IS NULL)
      + (SELECT count(*) FROM records WHERE ${IN_OWN_FEED} AND state = 'live') AS total`,
    [...feed, ...feed],
  );
  return row?.total ?? 0;
}
