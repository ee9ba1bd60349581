import { randomUUID } from 'node:crypto';
import { freePort } from '../../../scripts/free-port.js';
import { SessionsService } from '../../src/auth/sessions.service.ts';
import { Database } from '../../src/database/database.ts';
import { startServer } from '../../src/server.ts';
import { readSettings } from '../../src/settings.ts';
import { UserEntity } from '../../src/users/user.entity.ts';
import { Client, pairUp } from './client.ts';
import { POSTGRES_URL, scratchStore } from './storage.ts';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server: in memory, or on PostgreSQL when the run has one, unless `env` names a store. */
export async function startTestServer(
  env: Record<string, string> = {},
  postgresUrl: string | null = POSTGRES_URL ?? null,
) {
  const store = !env.DATA_DIR && postgresUrl ? await scratchStore(postgresUrl) : undefined;
  const variables = { PORT: String(await freePort()), RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...store?.env, ...env };
  const settings = readSettings(variables);
  const { app, stop } = await startServer(
    store || env.DATA_DIR ? settings : { ...settings, storage: { kind: 'memory' } },
  );
  const url = `http://127.0.0.1:${settings.port}`;
  const database = app.get(Database);

  async function session(userId: string) {
    const token = randomUUID();
    await app.get(SessionsService).start(userId, token);
    return new Client(url, token, userId);
  }

  /** The stand-in for sign-in: a user and a token, with no page and no password. */
  async function user(displayName = 'Ana') {
    const id = randomUUID();
    const row = { id, email: `${id}@example.com`, passwordHash: '', displayName, joinedAt: 0, createdAt: Date.now() };
    await database.run(({ manager }) => manager.insert(UserEntity, row));
    return session(id);
  }

  return {
    app,
    url,
    settings,
    user,
    session,
    couple: async () => pairUp(await user('Ana'), await user('Ben')),
    /** Everything stored, as text. */
    async dump() {
      const tables = ['users', 'sessions', 'authorization_codes', 'households', 'records', 'receipts'];
      return JSON.stringify(
        await Promise.all(tables.map((name) => database.run((sql) => sql.query(`SELECT * FROM ${name}`)))),
      );
    },
    async stop() {
      await stop();
      await store?.remove();
    },
  };
}
