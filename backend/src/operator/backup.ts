import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import {
  chmodSync,
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import type { Database } from '../database/database.ts';
import { lockFolder } from '../database/folder-lock.ts';
import { openDatabase, sqliteFileIn } from '../database/open-database.ts';
import { OperatorError } from '../operator-error.ts';

const OWNER_ONLY = 0o600;

/** One consistent copy, also while the server is writing. */
export function backUp(folder: string, target: string): void {
  const file = sqliteFileIn(folder);
  if (!existsSync(file)) throw new OperatorError(`There is no database in ${folder}.`);
  if (existsSync(target)) throw new OperatorError(`${target} exists already. Choose a new name.`);
  mkdirSync(dirname(target), { recursive: true });
  // It gets its name only when whole.
  const partial = `${target}.partial`;
  writeFileSync(partial, '', { mode: OWNER_ONLY });
  const source = new Sqlite(file, { readonly: true });
  try {
    source.prepare('VACUUM INTO ?').run(partial);
    renameSync(partial, target);
  } finally {
    source.close();
    rmSync(partial, { force: true });
  }
}

/** Tells phones that the history they hold is not this database's, so that they download afresh. */
export async function startNewGeneration(database: Database): Promise<void> {
  await database.run((sql) => sql.query('UPDATE installation SET generation = ?', [randomUUID()]));
}

function checkBackup(file: string, name: string): void {
  const backup = new Sqlite(file);
  try {
    backup.prepare('SELECT generation FROM installation').get();
    if (backup.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
  } catch (error) {
    throw new OperatorError(`${name} is not a whole Couples Household backup: ${(error as Error).message}.`);
  } finally {
    backup.close();
  }
}

/** The backup is checked and migrated on a copy first. Returns where the replaced database was put, if there was one. */
export async function restore(folder: string, source: string): Promise<string | undefined> {
  if (!existsSync(source)) throw new OperatorError(`There is no file at ${source}.`);
  const unlock = lockFolder(folder);
  const staging = mkdtempSync(join(folder, 'restoring-'));
  try {
    const staged = sqliteFileIn(staging);
    copyFileSync(source, staged);
    chmodSync(staged, OWNER_ONLY);
    checkBackup(staged, source);
    const database = await openDatabase({ kind: 'sqlite', folder: staging });
    await startNewGeneration(database);
    await database.close();

    const file = sqliteFileIn(folder);
    const replaced = existsSync(file) ? join(folder, `replaced-${Date.now()}.sqlite`) : undefined;
    for (const suffix of ['', '-wal', '-shm']) {
      if (replaced && existsSync(file + suffix)) renameSync(file + suffix, replaced + suffix);
      else rmSync(file + suffix, { force: true });
    }
    renameSync(staged, file);
    return replaced;
  } finally {
    rmSync(staging, { recursive: true });
    unlock();
  }
}
