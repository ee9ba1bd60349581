import {
  containerOf,
  convertAmount,
  fromHundredths,
  isContained,
  toHundredths,
  withDefaults,
  type Published,
  type Viewer,
} from '@couples/domain';
import { upsert, type Sql } from '../database/sql.ts';

type JsonColumn = 'fields' | 'stamps' | 'history';
type Row = Omit<Published, JsonColumn> & Record<JsonColumn, string>;

const COLUMNS = 'id, entity, fields, stamps, history, state, "privateTo", "updatedAt", "sharedAt"';
/** A purged record keeps its id and feed positions, so that a phone that was away still learns that it is gone. */
const PURGE = `UPDATE records SET state = 'purged', fields = '{}', stamps = '{}', history = '[]', "containerId" = NULL`;

function fromRow(row: Row): Published {
  const stored = convertAmount(row.entity, JSON.parse(row.fields) as Published['fields'], fromHundredths);
  return {
    ...row,
    fields: row.state === 'purged' ? stored : withDefaults(row.entity, stored),
    stamps: JSON.parse(row.stamps) as Published['stamps'],
    history: JSON.parse(row.history) as Published['history'],
  };
}

export async function readRecords(
  sql: Sql,
  householdId: string,
  ids: readonly string[],
  containerIds: readonly string[] = [],
): Promise<Published[]> {
  // One key at a time is the usual case, and PostgreSQL plans an array's query anew on every run.
  const parts = Object.entries({ id: ids, containerId: containerIds }).filter(([, keys]) => keys.length > 0);
  if (parts.length === 0) return [];
  const selects = parts.map(
    ([column, keys]) =>
      `SELECT ${COLUMNS} FROM records WHERE "${column}" ${keys.length === 1 ? '= ?' : 'IN (?)'} AND "householdId" = ?`,
  );
  const parameters = parts.flatMap(([, keys]) => [keys.length === 1 ? (keys[0] ?? null) : keys, householdId]);
  return (await sql.query<Row>(selects.join(' UNION ALL '), parameters)).map(fromRow);
}

export async function isIdInOtherHousehold(sql: Sql, householdId: string, id: string): Promise<boolean> {
  const rows = await sql.query('SELECT 1 FROM records WHERE id = ? AND "householdId" <> ?', [id, householdId]);
  return rows.length > 0;
}

export function saveRecords(sql: Sql, householdId: string, records: readonly Published[]): Promise<void> {
  const rows = records.map((record) => ({
    id: record.id,
    householdId,
    entity: record.entity,
    containerId: isContained(record) ? containerOf(record) : null,
    fields: JSON.stringify(convertAmount(record.entity, record.fields, toHundredths)),
    stamps: JSON.stringify(record.stamps),
    history: JSON.stringify(record.history),
    state: record.state,
    privateTo: record.privateTo,
    updatedAt: record.updatedAt,
    sharedAt: record.sharedAt,
  }));
  return upsert(sql, 'records', ['id', 'householdId'], rows);
}

/**
 * The next records along a member's feed. One statement reads both index ranges and the membership
 * from one snapshot, so nothing is skipped and nothing reaches someone who has just left.
 */
export async function readFeed(
  sql: Sql,
  { householdId, userId }: Viewer,
  since: number,
  limit: number,
): Promise<{ records: Published[]; reached: number }> {
  const rows = await sql.query<Row & { place: number }>(
    `SELECT * FROM (
      SELECT * FROM (SELECT ${COLUMNS}, "sharedAt" AS place FROM records
        WHERE "householdId" = ? AND "sharedAt" > ? AND ("privateTo" IS NULL OR "privateTo" <> ?)
        ORDER BY "sharedAt" LIMIT ?) AS shared
      UNION ALL
      SELECT * FROM (SELECT ${COLUMNS}, "updatedAt" AS place FROM records
        WHERE "householdId" = ? AND "updatedAt" > ? AND "privateTo" = ?
        ORDER BY "updatedAt" LIMIT ?) AS own
    ) AS feed WHERE EXISTS (SELECT 1 FROM users WHERE id = ? AND "householdId" = ?) ORDER BY place LIMIT ?`,
    [householdId, since, userId, limit, householdId, since, userId, limit, userId, householdId, limit],
  );
  return { records: rows.map(fromRow), reached: rows.at(-1)?.place ?? since };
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

export async function householdsKnowing(sql: Sql, userId: string): Promise<string[]> {
  const rows = await sql.query<{ householdId: string }>(
    `SELECT "householdId" FROM records WHERE id = ? AND entity = 'member' ORDER BY "householdId"`,
    [userId],
  );
  return rows.map(({ householdId }) => householdId);
}

export async function purgeDeletedBefore(sql: Sql, instant: number): Promise<void> {
  await sql.query(`${PURGE} WHERE state IN ('deleted', 'cascaded') AND "updatedAt" < ?`, [instant]);
}

export async function purgePrivateTo(sql: Sql, userId: string): Promise<void> {
  await sql.query(`${PURGE} WHERE "privateTo" = ?`, [userId]);
}
