import type Sqlite from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { DataSource, MigrationExecutor, type DataSourceOptions } from 'typeorm';
import { AuthorizationCodeEntity } from '../auth/authorization-code.entity.ts';
import { SessionEntity } from '../auth/session.entity.ts';
import { HouseholdEntity } from '../household/household.entity.ts';
import { OperatorError } from '../operator-error.ts';
import type { Storage } from '../settings.ts';
import { UserEntity } from '../users/user.entity.ts';
import { Database, type Installation } from './database.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { makePrivateFolder, openChecked, sqliteFileIn, trackFile, type LockingMode } from './sqlite-file.ts';
import { storageFaultOf } from './storage-fault.ts';

const MIGRATION_LOCK = 7_001;

function sqliteOptions(file: string, lockingMode: LockingMode): DataSourceOptions {
  return {
    type: 'better-sqlite3',
    database: file,
    enableWAL: true,
    prepareDatabase(connection: Sqlite.Database) {
      connection.pragma(`locking_mode = ${lockingMode}`);
      connection.pragma('synchronous = FULL');
      connection.pragma('secure_delete = ON');
    },
  };
}

/** Makes the folder, or checks the database in it. Returns the mode in which the database can be opened. */
function prepareFolder(folder: string): LockingMode {
  makePrivateFolder(folder);
  if (!existsSync(sqliteFileIn(folder))) return 'normal';
  const connection = openChecked(sqliteFileIn(folder));
  const lockingMode = connection.pragma('locking_mode', { simple: true }) as LockingMode;
  connection.close();
  return lockingMode;
}

function driverOptions(storage: Storage, lockingMode: LockingMode): DataSourceOptions {
  if (storage.kind === 'memory') return sqliteOptions(':memory:', lockingMode);
  if (storage.kind === 'sqlite') return sqliteOptions(sqliteFileIn(storage.folder), lockingMode);
  return { type: 'postgres', url: storage.url, parseInt8: true, connectTimeoutMS: 10_000, extra: { pipeline: true } };
}

async function migrate(source: DataSource): Promise<{ isNew: boolean }> {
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
    return { isNew: applied.length === 0 };
  } finally {
    await runner.release();
  }
}

export async function openDatabase(storage: Storage): Promise<Database> {
  const entities = [UserEntity, SessionEntity, AuthorizationCodeEntity, HouseholdEntity];
  const lockingMode = storage.kind === 'sqlite' ? prepareFolder(storage.folder) : 'normal';
  const source = new DataSource({ ...driverOptions(storage, lockingMode), entities, migrations: MIGRATIONS });
  await source.initialize().catch((error: NodeJS.ErrnoException) => {
    throw storageFaultOf(error) ?? new OperatorError(`Cannot open the database: ${error.message || error.code}`);
  });
  try {
    const { isNew } = await migrate(source);
    const [stored] = await source.query<[Omit<Installation, 'isNew'>]>('SELECT id, generation FROM installation');
    const findFileFault = storage.kind === 'sqlite' ? trackFile(sqliteFileIn(storage.folder)) : undefined;
    return new Database(source, { ...stored, isNew }, findFileFault);
  } catch (error) {
    await source.destroy();
    throw error;
  }
}
