import type { PoolClient } from 'pg';
import type { EntityManager, QueryRunner } from 'typeorm';

export type Parameter = string | number | null | readonly string[];

/** A turn at the database. */
export interface Sql {
  readonly manager: EntityManager;
  /** Prepared SQL for the paths that every edit takes. `?` marks a parameter, and `IN (?)` takes an array. */
  query<Row = never>(text: string, parameters?: readonly Parameter[]): Promise<Row[]>;
  /** For a statement whose result is not needed. It runs in order, but may not have run until `settle`. */
  send(text: string, parameters?: readonly Parameter[]): Promise<void>;
  /** Waits for all that was sent, and throws the first failure. */
  settle(): Promise<void>;
}

const postgresStatements = new Map<string, { name: string; text: string }>();

function postgresStatement(portable: string): { name: string; text: string } {
  let statement = postgresStatements.get(portable);
  if (!statement) {
    let count = 0;
    const text = portable.replaceAll('IN (?)', '= ANY(?)').replaceAll('?', () => {
      count += 1;
      return `$${count}`;
    });
    statement = { name: `s${postgresStatements.size}`, text };
    postgresStatements.set(portable, statement);
  }
  return statement;
}

/** Goes to pg's own client, because TypeORM has neither named statements nor pipelining. */
export async function postgresSql(runner: QueryRunner): Promise<Sql> {
  const client = (await runner.connect()) as PoolClient;
  const sent: Promise<unknown>[] = [];

  async function query<Row>(text: string, values: readonly Parameter[] = []): Promise<Row[]> {
    return (await client.query({ ...postgresStatement(text), values: [...values] })).rows as Row[];
  }

  return {
    manager: runner.manager,
    query,
    // A failure aborts the transaction, so a COMMIT that is already on its way rolls back.
    send(text, parameters) {
      const result = query(text, parameters);
      result.catch(() => undefined);
      sent.push(result);
      return Promise.resolve();
    },
    async settle() {
      await Promise.all(sent.splice(0));
    },
  };
}

export function sqliteSql(runner: QueryRunner): Sql {
  async function query<Row>(text: string, parameters: readonly Parameter[] = []): Promise<Row[]> {
    const values = parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));
    const statement = text.replaceAll('IN (?)', 'IN (SELECT value FROM json_each(?))');
    return (await runner.query(statement, values, true)).records as Row[];
  }

  return {
    manager: runner.manager,
    query,
    async send(text, parameters) {
      await query(text, parameters);
    },
    settle: () => Promise.resolve(),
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
    await sql.send(
      `INSERT INTO ${table} (${quoted(names)}) VALUES ${values} ON CONFLICT (${quoted(key)}) DO UPDATE SET ${updates.join()}`,
      batch.flatMap((row) => names.map((name) => row[name])),
    );
  }
}
