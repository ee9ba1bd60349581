import type { PoolClient } from 'pg';
import type { EntityManager, QueryRunner } from 'typeorm';

export type Parameter = string | number | null | readonly string[];

/** A turn at the database. */
export interface Sql {
  readonly manager: EntityManager;
  /** Prepared SQL for the paths that every edit takes. `?` marks a parameter, and `IN (?)` takes an array. */
  query<Row = never>(text: string, parameters?: readonly Parameter[]): Promise<Row[]>;
}

const postgresStatements = new Map<string, { name: string; text: string }>();

function postgresStatement(portable: string): { name: string; text: string } {
  let statement = postgresStatements.get(portable);
  if (!statement) {
    let count = 0;
    const text = portable.replaceAll('IN (?)', '= ANY(?)').replaceAll('?', () => `$${++count}`);
    statement = { name: `s${postgresStatements.size}`, text };
    postgresStatements.set(portable, statement);
  }
  return statement;
}

/** Goes to pg's own client, because TypeORM has no named statements and planning costs more than running. */
export async function postgresSql(runner: QueryRunner): Promise<Sql> {
  const client = (await runner.connect()) as PoolClient;
  return {
    manager: runner.manager,
    query: async <Row>(text: string, values: readonly Parameter[] = []) =>
      (await client.query({ ...postgresStatement(text), values: [...values] })).rows as Row[],
  };
}

export function sqliteSql(runner: QueryRunner): Sql {
  return {
    manager: runner.manager,
    async query<Row>(text: string, parameters: readonly Parameter[] = []) {
      const values = parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));
      const statement = text.replaceAll('IN (?)', 'IN (SELECT value FROM json_each(?))');
      return (await runner.query(statement, values, true)).records as Row[];
    },
  };
}

const ROWS_PER_INSERT = 50;

/** Inserts rows, replacing any that have the same key. */
export async function upsert<Row extends { [Name in keyof Row]: Parameter }>(
  sql: Sql,
  table: string,
  key: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  const names = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const quoted = (list: readonly string[]): string => list.map((name) => `"${name}"`).join();
  const updates = names.filter((name) => !key.includes(name)).map((name) => `"${name}" = excluded."${name}"`);
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    const values = batch.map(() => `(${names.map(() => '?').join()})`).join();
    await sql.query(
      `INSERT INTO ${table} (${quoted(names)}) VALUES ${values} ON CONFLICT (${quoted(key)}) DO UPDATE SET ${updates.join()}`,
      batch.flatMap((row) => names.map((name) => row[name])),
    );
  }
}
