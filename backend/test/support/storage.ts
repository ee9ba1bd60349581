import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** When set, the server under test runs on a database of its own there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function queryPostgres(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
}

/** Settings for an empty store that outlives a server, and a way to remove it. */
export async function scratchStore(postgresUrl: string | null = POSTGRES_URL ?? null) {
  const folder = mkdtempSync(join(tmpdir(), 'couples-'));
  const name = `couples_${randomUUID().replaceAll('-', '')}`;
  const env: Record<string, string> = { DATA_DIR: folder };
  if (postgresUrl) {
    await queryPostgres(postgresUrl, `CREATE DATABASE ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  }
  async function remove() {
    for (const made of [folder, `${folder}-backups`]) rmSync(made, { recursive: true, force: true, maxRetries: 3 });
    if (postgresUrl) await queryPostgres(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`);
  }
  return { env, folder, remove };
}
