import Sqlite from 'better-sqlite3';
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { hasTable, isWhole, makePrivateFolder, openChecked, sqliteFileIn } from '../database/sqlite-file.ts';
import { storageFaultOf } from '../database/storage-fault.ts';
import { OperatorError } from '../operator-error.ts';

export const OWNER_ONLY = 0o600;

/** The date goes inside, since copying a file loses its own. */
function dateAndCheck(file: string): void {
  const copy = new Sqlite(file);
  try {
    copy.exec(`BEGIN;
      DROP TABLE IF EXISTS backup;
      CREATE TABLE backup AS SELECT ${Date.now()} AS "madeAt";
      COMMIT`);
    if (!hasTable(copy, 'installation')) throw new Error('the database is not one of Couples Household');
    if (!isWhole(copy, 'integrity_check')) throw new Error('the copy failed its integrity check');
  } finally {
    copy.close();
  }
}

/** The backup gets its name only once it is whole and checked. */
export async function writeBackup(target: string, copyInto: (file: string) => unknown): Promise<void> {
  const partial = `${target}.partial`;
  try {
    makePrivateFolder(dirname(target));
    writeFileSync(partial, '', { mode: OWNER_ONLY });
    await copyInto(partial);
    dateAndCheck(partial);
    renameSync(partial, target);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    const cause = storageFaultOf(error)?.kind === 'full' ? 'its disk is full' : (error as Error).message;
    throw new OperatorError(`Cannot write a backup in ${dirname(target)}: ${cause}.`);
  }
}

/** One consistent copy, also while the server is writing. */
export async function backUp(folder: string, target: string): Promise<void> {
  if (existsSync(target)) throw new OperatorError(`${target} exists already. Choose a new name.`);
  const source = openChecked(sqliteFileIn(folder));
  try {
    await writeBackup(target, (file) => source.prepare('VACUUM INTO ?').run(file));
  } finally {
    source.close();
  }
}
