import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { chmodSync, copyFileSync, existsSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../database/database.ts';
import { lockFolder } from '../database/folder-lock.ts';
import { openDatabase } from '../database/open-database.ts';
import type { Sql } from '../database/sql.ts';
import { hasTable, isWhole, sqliteFileIn } from '../database/sqlite-file.ts';
import { OperatorError } from '../operator-error.ts';
import { describeDate } from './advice.ts';
import { OWNER_ONLY } from './backup.ts';

const COUNTED_ENTITIES = {
  household: 'Households',
  list: 'Lists',
  task: 'Tasks',
  shoppingItem: 'Shopping items',
  checkIn: 'Check-ins',
  wish: 'Wishes',
  event: 'Events',
};

/** Tells phones that the history they hold is not this database's. */
export async function startNewGeneration(database: Database): Promise<void> {
  await database.run((sql) => sql.query('UPDATE installation SET generation = ?', [randomUUID()]));
}

function checkBackup(file: string, name: string): void {
  const backup = new Sqlite(file);
  try {
    if (!hasTable(backup, 'installation')) throw new Error('it has none of the tables');
    if (!isWhole(backup, 'integrity_check')) throw new Error('it is damaged');
  } catch (error) {
    throw new OperatorError(
      `${name} is not a whole Couples Household backup: ${(error as Error).message}. Nothing was changed. Try another.`,
    );
  } finally {
    backup.close();
  }
}

/** Reads the date that `backup` put in the file, and takes it out. Backups of release 0.1.0 have none. */
async function takeDate(sql: Sql): Promise<Date | undefined> {
  const tables = await sql.query(`SELECT 1 FROM sqlite_schema WHERE name = 'backup'`);
  if (tables.length === 0) return undefined;
  const [row] = await sql.query<{ madeAt: number }>('SELECT "madeAt" FROM backup');
  await sql.query('DROP TABLE backup');
  return row ? new Date(row.madeAt) : undefined;
}

async function describeCounts(sql: Sql): Promise<string[]> {
  const rows = await sql.query<{ name: string; count: number }>(
    `SELECT 'account' AS name, count(*) AS count FROM users
    UNION ALL SELECT entity, count(*) FROM records WHERE state = 'live' GROUP BY entity`,
  );
  const counts = new Map(rows.map(({ name, count }) => [name, count]));
  const labels = Object.entries({ account: 'Accounts', ...COUNTED_ENTITIES });
  return labels.map(([name, label]) => `  ${label}: ${counts.get(name) ?? 0}`);
}

/** Checks and migrates a copy of the backup in `staging`, and returns lines that describe it. */
async function prepare(staging: string, source: string): Promise<string[]> {
  const staged = sqliteFileIn(staging);
  copyFileSync(source, staged);
  chmodSync(staged, OWNER_ONLY);
  checkBackup(staged, source);
  const database = await openDatabase({ kind: 'sqlite', folder: staging });
  try {
    await startNewGeneration(database);
    const madeAt = await database.run(takeDate);
    const counts = await database.run(describeCounts);
    // Only the main file is moved into place. Closing would fill it too, but says nothing if the disk is full.
    await database.run((sql) => sql.query('PRAGMA wal_checkpoint(TRUNCATE)'));
    const date = madeAt ? describeDate(madeAt) : `${describeDate(statSync(source).mtime)}, going by its file’s date`;
    return [`Restored the backup from ${date}.`, ...counts];
  } finally {
    await database.close();
  }
}

/** Returns lines that say what was restored, and where the database that it replaced is now. */
export async function restore(folder: string, source: string): Promise<string[]> {
  if (!statSync(source, { throwIfNoEntry: false })?.isFile()) throw new OperatorError(`There is no file at ${source}.`);
  const unlock = lockFolder(folder);
  const staging = mkdtempSync(join(folder, 'restoring-'));
  try {
    const lines = await prepare(staging, source);
    const file = sqliteFileIn(folder);
    const replaced = existsSync(file) ? join(folder, `replaced-${Date.now()}.sqlite`) : undefined;
    for (const suffix of ['', '-wal', '-shm']) {
      if (replaced && existsSync(file + suffix)) renameSync(file + suffix, replaced + suffix);
      else rmSync(file + suffix, { force: true });
    }
    renameSync(sqliteFileIn(staging), file);
    return replaced ? [...lines, `The previous database is now ${replaced}`] : lines;
  } finally {
    rmSync(staging, { recursive: true });
    unlock();
  }
}
