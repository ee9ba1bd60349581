import { Database } from '../database/database.ts';
import { startServer, type RunningServer } from '../server.ts';
import type { Settings, Storage } from '../settings.ts';
import { UserEntity } from '../users/user.entity.ts';
import { newDatabaseNotice, wayBack } from './advice.ts';
import { dailyBackupsIn } from './backup-folder.ts';
import { DailyBackups } from './daily-backups.ts';

function describeStorage(storage: Storage): string {
  if (storage.kind === 'memory') return 'in memory, gone when this stops';
  if (storage.kind === 'sqlite') return storage.folder;
  return `PostgreSQL, database ${URL.parse(storage.url)?.pathname.slice(1) ?? ''}`;
}

async function describeStart(settings: Settings, database: Database): Promise<string[]> {
  const { publicUrl, storage, backups } = settings;
  const lines = [`Couples Household is at ${publicUrl}`, `Data: ${describeStorage(storage)}`];
  if (storage.kind === 'memory') return lines;
  if (storage.kind === 'sqlite') lines.push(`Daily backups: ${backups.kept > 0 ? backups.folder : 'off'}`);
  if (database.isNew) return [...lines, newDatabaseNotice(settings)];

  // The start that made the database may have gone unseen, as after a reboot.
  if (storage.kind === 'sqlite' && dailyBackupsIn(backups.folder).length > 0) {
    const hasAccounts = await database.run(({ manager }) => manager.exists(UserEntity));
    if (!hasAccounts) lines.push('This database has no accounts.', wayBack(settings));
  }
  return lines;
}

export async function serve(settings: Settings): Promise<RunningServer> {
  const server = await startServer(settings);
  const lines = await describeStart(settings, server.app.get(Database));
  let stopping: Promise<void> | undefined;
  function stopOnce(): void {
    stopping ??= server.stop();
  }
  process.on('SIGTERM', stopOnce);
  process.on('SIGINT', stopOnce);
  console.log(lines.join('\n'));
  server.app.get(DailyBackups).start();
  return server;
}
