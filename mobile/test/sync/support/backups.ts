import { randomUUID } from 'node:crypto';
import { Database } from '../../../../backend/src/database/database.ts';
import { LiveFeed } from '../../../../backend/src/sync/socket/live-feed.ts';
import type { TestServer } from '../../../../backend/test/support/server.ts';

const TABLES = ['households', 'users', 'sessions', 'receipts', 'records', 'feed_gaps', 'endings'];

/** Copies the running server's tables. Returns a function that puts them back, as a restore or a snapshot would. */
export async function backUp(server: TestServer) {
  const database = server.app.get(Database);
  const run = (statements: string[]) =>
    database.transaction(async (sql) => {
      for (const statement of statements) await sql.query(statement);
    });
  await run(
    TABLES.flatMap((name) => [`DROP TABLE IF EXISTS old_${name}`, `CREATE TABLE old_${name} AS SELECT * FROM ${name}`]),
  );

  return async (how: 'restore' | 'snapshot' | 'newInstallation' = 'restore') => {
    await run(TABLES.toReversed().map((name) => `DELETE FROM ${name}`));
    await run(TABLES.map((name) => `INSERT INTO ${name} SELECT * FROM old_${name}`));
    if (how !== 'snapshot') Object.assign(database, { generation: randomUUID() });
    if (how === 'newInstallation') Object.assign(database, { installationId: randomUUID() });
    for (const { socket } of server.app.get(LiveFeed).peers.values()) socket.close();
  };
}
