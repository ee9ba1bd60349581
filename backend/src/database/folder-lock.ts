import Sqlite from 'better-sqlite3';
import { OperatorError } from '../operator-error.ts';
import { sqliteFileIn } from './open-database.ts';

/** Keeps other servers out of a data folder. The system drops the lock when this process dies, so it never goes stale. */
export function lockFolder(folder: string): () => void {
  const lock = new Sqlite(`${sqliteFileIn(folder)}.lock`, { timeout: 0 });
  try {
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError) || error.code !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`Another server is using ${folder}. Stop it first, or choose another DATA_DIR.`);
  }
  return () => lock.close();
}
