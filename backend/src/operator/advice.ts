import type { FaultKind } from '../database/storage-fault.ts';
import type { Settings } from '../settings.ts';
import { dailyBackupsIn } from './backup-folder.ts';

export function describeDate(date: Date): string {
  return `${date.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

function restoreCommand(file: string): string {
  return `  couples-household restore "${file}"`;
}

/** How to get the data back, with the command for the newest backup if there is one. */
export function wayBack({ storage, backups }: Settings): string {
  if (storage.kind === 'postgres') return 'Stop the server, restore a dump with pg_restore, and run new-generation.';
  const [newest] = dailyBackupsIn(backups.folder);
  if (!newest) {
    return `There is no backup in ${backups.folder}. If you have one elsewhere, run this with the server stopped:\n${restoreCommand('FILE')}`;
  }
  return `The newest backup is from ${describeDate(newest.madeAt)}. To go back to it, run this with the server stopped:\n${restoreCommand(newest.file)}`;
}

function nameOfDatabase({ storage }: Settings): string {
  return storage.kind === 'sqlite' ? `database in ${storage.folder}` : 'database in PostgreSQL';
}

/** The cause and the way back, for whoever runs the server. */
export function adviceFor(kind: FaultKind, settings: Settings): string {
  const database = nameOfDatabase(settings);
  const afresh = 'To start afresh instead, move the data folder away.';
  switch (kind) {
    case 'full':
      return `There is no room for the ${database}: its disk is full, or over a quota. Free some space.`;
    case 'damaged':
      return `The ${database} is damaged: part of its file cannot be read.\n${wayBack(settings)}\n${afresh}`;
    case 'empty':
      return `The ${database} is empty: its file has 0 bytes.\n${wayBack(settings)}\n${afresh}`;
    case 'gone':
      return `The ${database} was deleted, moved or replaced while it was in use.\n${wayBack(settings)}`;
  }
}

export function noDatabaseAdvice(settings: Settings): string {
  return `There is no ${nameOfDatabase(settings)}. Check DATA_DIR.\n${wayBack(settings)}`;
}

export function newDatabaseNotice(settings: Settings): string {
  const notice = `Made a new, empty ${nameOfDatabase(settings)}, since there was none.`;
  const hasBackups = settings.storage.kind === 'sqlite' && dailyBackupsIn(settings.backups.folder).length > 0;
  if (hasBackups) return `${notice}\n${wayBack(settings)}`;
  return `${notice}\nIf this is not the first start, check DATA_DIR and DATABASE_URL, or restore a backup.`;
}
