import {
  containerOf,
  convertAmount,
  fromHundredths,
  isContained,
  isCurrentItself,
  toHundredths,
  withDefaults,
  type Published,
} from '@couples/domain';
import { upsert, type Sql } from '../database/sql.ts';

type JsonColumn = 'fields' | 'stamps' | 'history';
export type Row = Omit<Published, JsonColumn> & Record<JsonColumn, string>;

export const COLUMNS = 'id, entity, fields, stamps, history, state, "privateTo", "updatedAt", "sharedAt"';

export function fromRow(row: Row): Published {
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
  limit?: number,
): Promise<Published[]> {
  // One key at a time is the usual case, and PostgreSQL plans an array's query anew on every run.
  const parts = Object.entries({ id: ids, containerId: containerIds }).filter(([, keys]) => keys.length > 0);
  if (parts.length === 0) return [];
  const selects = parts.map(
    ([column, keys]) =>
      `SELECT ${COLUMNS} FROM records WHERE "${column}" ${keys.length === 1 ? '= ?' : 'IN (?)'} AND "householdId" = ?`,
  );
  const parameters = parts.flatMap(([, keys]) => [keys.length === 1 ? (keys[0] ?? null) : keys, householdId]);
  const text = selects.join(' UNION ALL ') + (limit && containerIds.length > 0 ? ` LIMIT ${limit}` : '');
  return (await sql.query<Row>(text, parameters)).map(fromRow);
}

export async function readIdsIn(sql: Sql, householdId: string, containerIds: readonly string[]): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    'SELECT id FROM records WHERE "containerId" IN (?) AND "householdId" = ?',
    [containerIds, householdId],
  );
  return rows.map(({ id }) => id);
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
    isCurrent: Number(record.state === 'live' && isCurrentItself(record)),
    deletedAtAge: null,
  }));
  return upsert(sql, 'records', ['id', 'householdId'], rows);
}

export async function householdsKnowing(sql: Sql, userId: string): Promise<string[]> {
  const rows = await sql.query<{ householdId: string }>(
    `SELECT "householdId" FROM records WHERE id = ? AND entity = 'member' ORDER BY "householdId"`,
    [userId],
  );
  return rows.map(({ householdId }) => householdId);
}
