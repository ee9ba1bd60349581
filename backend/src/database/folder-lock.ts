import Sqlite from 'better-sqlite3';
import { OperatorError } from '../operator-error.ts';
import { makePrivateFolder, sqliteFileIn } from './sqlite-file.ts';

/** Keeps other servers out of a data folder. The system drops the lock when this process dies, so it never goes stale. */
export function lockFolder(folder: string): () => void {
  makePrivateFolder(folder);
  let lock: Sqlite.Database | undefined;
  try {
    lock = new Sqlite(`${sqliteFileIn(folder)}.lock`, { timeout: 0 });
    // With no journal on disk, taking the lock needs no room.
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock?.close();
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    if (error.code === 'SQLITE_BUSY') {
      throw new OperatorError(`Another server is using ${folder}. Stop it first, or choose another DATA_DIR.`);
    }
    throw new OperatorError(`Cannot write in ${folder}: ${error.message}. Check its owner and permissions.`);
  }
  return () => lock.close();
}
