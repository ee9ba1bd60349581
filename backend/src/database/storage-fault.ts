export type FaultKind = 'full' | 'damaged' | 'empty' | 'gone';

const MESSAGES: Record<FaultKind, string> = {
  full: 'The server is full. Whoever runs it needs to free some disk space.',
  damaged: 'The server’s database is damaged. Whoever runs it needs to restore a backup.',
  empty: 'The server’s database has been emptied. Whoever runs it needs to restore a backup.',
  gone: 'The server’s database has gone missing. Whoever runs it needs to restore a backup.',
};

const KINDS_BY_CODE: Record<string, FaultKind> = {
  ENOSPC: 'full',
  EDQUOT: 'full',
  SQLITE_FULL: 'full',
  // No room for the write-ahead log's index.
  SQLITE_IOERR_SHMSIZE: 'full',
  // SQLite has no code of its own for a quota or a limit on a file's size.
  SQLITE_IOERR_WRITE: 'full',
  // PostgreSQL's disk_full.
  '53100': 'full',
  SQLITE_CORRUPT: 'damaged',
  SQLITE_CORRUPT_INDEX: 'damaged',
  SQLITE_NOTADB: 'damaged',
};

/** The database cannot keep what it is given. The message is for the household, so it names no path. */
export class StorageFault extends Error {
  readonly status: 503 | 507;

  constructor(readonly kind: FaultKind) {
    super(MESSAGES[kind]);
    this.status = kind === 'full' ? 507 : 503;
  }
}

/** The fault that an error of a driver or of the file system stands for, if any. */
export function storageFaultOf(error: unknown): StorageFault | undefined {
  if (error instanceof StorageFault) return error;
  if (!(error instanceof Error)) return undefined;
  // The OAuth library wraps whatever its model throws.
  if ('inner' in error) return storageFaultOf(error.inner);
  const kind = 'code' in error ? KINDS_BY_CODE[String(error.code)] : undefined;
  return kind ? new StorageFault(kind) : undefined;
}
