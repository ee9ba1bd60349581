import { DAY_MS, LIMITS } from '@couples/domain';
import type { Sql } from '../database/sql.ts';

/** A purged record keeps its id and feed positions, so that a phone that was away still learns that it is gone. */
const PURGE = `UPDATE records
  SET state = 'purged', fields = '{}', stamps = '{}', history = '[]', "containerId" = NULL, "isCurrent" = 0`;
const IS_REMOVAL = `state <> 'live' AND "updatedAt" > 0`;
/** A server that is on every day is believed about the nights. */
const LONGEST_BELIEVED_MS = 1.5 * DAY_MS;

/**
 * Moves the installation's age on, and returns it. Things expire by this age and not by the clock, so that a clock
 * which jumps ahead ages nothing.
 */
export async function advanceAge(sql: Sql, now: number): Promise<number> {
  const [row] = await sql.query<{ age: number }>(
    `UPDATE installation SET age = age + CASE WHEN "agedAt" BETWEEN ? AND ? THEN ? - "agedAt" ELSE 0 END, "agedAt" = ?
      RETURNING age`,
    [now - LONGEST_BELIEVED_MS, now, now, now],
  );
  return row?.age ?? 0;
}

export async function purgeOldDeletions(sql: Sql, age: number): Promise<void> {
  await sql.query(`UPDATE records SET "deletedAtAge" = ? WHERE ${IS_REMOVAL} AND "deletedAtAge" IS NULL`, [age]);
  await sql.query(`${PURGE} WHERE ${IS_REMOVAL} AND state <> 'purged' AND "deletedAtAge" < ?`, [
    age - LIMITS.undoDays * DAY_MS,
  ]);
}

/** Takes them out of the feeds, and notes for each member how far. Their ids stay, so that no late retry revives one. */
export async function pruneOldRemovals(sql: Sql, age: number): Promise<void> {
  const isOld = `${IS_REMOVAL} AND "deletedAtAge" < ?`;
  const cutoff = age - LIMITS.removalDays * DAY_MS;
  await sql.query(
    `UPDATE users SET "prunedUpTo" = pruned.place FROM (
      SELECT u.id, max(CASE WHEN "privateTo" = u.id THEN "updatedAt" ELSE "sharedAt" END) AS place
      FROM records JOIN users u ON u."householdId" = records."householdId" WHERE ${isOld} GROUP BY u.id
    ) AS pruned WHERE users.id = pruned.id AND pruned.place > users."prunedUpTo"`,
    [cutoff],
  );
  await sql.query(`UPDATE records SET "updatedAt" = 0, "sharedAt" = NULL WHERE ${isOld}`, [cutoff]);
}

/** A receipt outlives its acknowledgement, for an Undo that names it and for copies of its request still under way. */
export async function pruneOldReceipts(sql: Sql, age: number): Promise<void> {
  await sql.query('DELETE FROM receipts WHERE "acknowledgedAtAge" < ?', [age - LIMITS.undoDays * DAY_MS]);
}

export async function purgePrivateTo(sql: Sql, userId: string): Promise<void> {
  await sql.query(`${PURGE} WHERE "privateTo" = ?`, [userId]);
}
