import type Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DataSource, MigrationExecutor, type DataSourceOptions } from 'typeorm';
import { AuthorizationCodeEntity } from '../auth/authorization-code.entity.ts';
import { SessionEntity } from '../auth/session.entity.ts';
import { HouseholdEntity } from '../household/household.entity.ts';
import { OperatorError } from '../operator-error.ts';
import type { Storage } from '../settings.ts';
import { UserEntity } from '../users/user.entity.ts';
import { Database } from './database.ts';
import { MIGRATIONS } from './migrations/index.ts';

const MIGRATION_LOCK = 7_001;

export function sqliteFileIn(folder: string): string {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return join(folder, 'household.sqlite');
}

function driverOptions(storage: Storage): DataSourceOptions {
  if (storage.kind === 'postgres')
    return { type: 'postgres', url: storage.url, parseInt8: true, connectTimeoutMS: 10_000, extra: { pipeline: true } };
  return {
    type: 'better-sqlite3',
    database: storage.kind === 'memory' ? ':memory:' : sqliteFileIn(storage.folder),
    enableWAL: true,
    prepareDatabase(connection: Sqlite.Database) {
      connection.pragma('synchronous = FULL');
      connection.pragma('secure_delete = ON');
    },
  };
}

async function migrate(source: DataSource): Promise<void> {
  const runner = source.createQueryRunner();
  const isShared = source.options.type === 'postgres';
  try {
    // Servers that start together take turns.
    if (isShared) await runner.query(`SELECT pg_advisory_lock(${MIGRATION_LOCK})`);
    const executor = new MigrationExecutor(source, runner);
    const applied = await executor.getExecutedMigrations();
    if (applied.some(({ name }) => !MIGRATIONS.some((known) => known.name === name))) {
      throw new OperatorError('This database was written by a newer release. Upgrade Couples Household to open it.');
    }
    await executor.executePendingMigrations();
    if (isShared) await runner.query(`SELECT pg_advisory_unlock(${MIGRATION_LOCK})`);
  } finally {
    await runner.release();
  }
}

export async function openDatabase(storage: Storage): Promise<Database> {
  const entities = [UserEntity, SessionEntity, AuthorizationCodeEntity, HouseholdEntity];
  const source = new DataSource({ ...driverOptions(storage), entities, migrations: MIGRATIONS });
  await source.initialize().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot open the database: ${error.message || error.code}`);
  });
  try {
    await migrate(source);
    const [{ id, generation }] = await source.query<[{ id: string; generation: string }]>(
      'SELECT id, generation FROM installation',
    );
    return new Database(source, id, generation);
  } catch (error) {
    await source.destroy();
    throw error;
  }
}
