import Sqlite from 'better-sqlite3';
import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../operator-error.ts';
import { StorageFault, storageFaultOf } from './storage-fault.ts';

export type LockingMode = 'normal' | 'exclusive';

export function sqliteFileIn(folder: string): string {
  return join(folder, 'household.sqlite');
}

export function makePrivateFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
}

export function hasTable(connection: Sqlite.Database, name: string): boolean {
  return connection.prepare('SELECT 1 FROM sqlite_schema WHERE name = ?').get(name) !== undefined;
}

/** SQLite keeps no checksums, so it misses a zeroed page at the end of a long record. No record holds a zero byte. */
function hasZeroedRecord(connection: Sqlite.Database): boolean {
  const columns = connection.pragma('table_info(records)') as { name: string; type: string }[];
  const tests = columns
    .filter(({ type }) => type === 'TEXT')
    .map(({ name }) => `instr(CAST("${name}" AS BLOB), x'00')`);
  if (tests.length === 0) return false;
  return connection.prepare(`SELECT 1 FROM records WHERE ${tests.join(' OR ')}`).get() !== undefined;
}

/** Both checks read every page. `integrity_check` also compares each index with its table, which is slower. */
export function isWhole(connection: Sqlite.Database, check: 'quick_check' | 'integrity_check'): boolean {
  return connection.pragma(`${check}(1)`, { simple: true }) === 'ok' && !hasZeroedRecord(connection);
}

function openInMode(file: string, mode: LockingMode): Sqlite.Database {
  const connection = new Sqlite(file, { fileMustExist: true });
  try {
    connection.pragma(`locking_mode = ${mode}`);
    // A larger cache would only leave the server holding memory for pages that it read once.
    connection.pragma('cache_size = 64');
    if (!isWhole(connection, 'quick_check')) throw new StorageFault('damaged');
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

/** Sharing a database between processes takes a file of 32 KB. With no room for that, one process can still have it. */
function openSharedIfPossible(file: string): Sqlite.Database {
  try {
    return openInMode(file, 'normal');
  } catch (error) {
    if (storageFaultOf(error)?.kind !== 'full') throw error;
    return openInMode(file, 'exclusive');
  }
}

/** Opens a database that exists, and refuses one that is empty or damaged. */
export function openChecked(file: string): Sqlite.Database {
  // SQLite would take an empty file for a new database.
  if (statSync(file).size === 0) throw new StorageFault('empty');
  try {
    return openSharedIfPossible(file);
  } catch (error) {
    const fault = storageFaultOf(error);
    if (fault) throw fault;
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      throw new OperatorError(
        `${file} is locked. A server that started on a full disk keeps it to itself: free some space, or stop the server.`,
      );
    }
    throw new OperatorError(`Cannot open ${file}: ${(error as Error).message}. Check its owner and permissions.`);
  }
}

/**
 * Returns a check that the file at this path is still the one that is there now. An open file that was deleted
 * takes writes as usual, and they all go when it is closed.
 */
export function trackFile(file: string): () => StorageFault | undefined {
  const { ino } = statSync(file);
  return () => {
    const now = statSync(file, { throwIfNoEntry: false });
    if (now?.ino !== ino) return new StorageFault('gone');
    return now.size === 0 ? new StorageFault('empty') : undefined;
  };
}
