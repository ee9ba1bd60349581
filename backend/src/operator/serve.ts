import { startServer, type RunningServer } from '../server.ts';
import type { Settings, Storage } from '../settings.ts';

function describeStorage(storage: Storage): string {
  if (storage.kind === 'memory') return 'in memory, gone when this stops';
  if (storage.kind === 'sqlite') return storage.folder;
  return `PostgreSQL, database ${URL.parse(storage.url)?.pathname.slice(1) ?? ''}`;
}

export async function serve(settings: Settings): Promise<RunningServer> {
  const server = await startServer(settings);
  let stopping: Promise<void> | undefined;
  function stopOnce(): void {
    stopping ??= server.stop();
  }
  process.on('SIGTERM', stopOnce);
  process.on('SIGINT', stopOnce);
  console.log(`Couples Household is at ${settings.publicUrl}\nData: ${describeStorage(settings.storage)}`);
  return server;
}
