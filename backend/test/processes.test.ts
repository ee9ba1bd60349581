import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../src/database/open-database.ts';
import { readSettings } from '../src/settings.ts';
import { pairUp, PASSWORD, signIn, signUp, submitSignInPage } from './support/client.ts';
import { runCommand, spawnServer } from './support/process.ts';
import { POSTGRES_URL, queryPostgres, scratchStore } from './support/storage.ts';

async function start(env: Record<string, string>, ...rest: string[]) {
  const server = await spawnServer(env, ...rest);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

async function household() {
  const store = await scratchStore();
  onTestFinished(store.remove);
  const server = await start(store.env);
  const env = { ...store.env, PORT: server.port };
  return {
    server,
    env,
    folder: store.folder,
    ...(await pairUp(await signUp(server.url, 'Ana'), await signUp(server.url, 'Ben'))),
  };
}

describe('the server process', () => {
  it('keeps every acknowledged write through 20 kills', { timeout: 240_000 }, async () => {
    const { a, b, groceries, env, ...first } = await household();
    const acknowledged: string[] = [];
    let { server } = first;
    for (let round = 0; round < 20; round++) {
      const goal = acknowledged.length + 5 + round;
      const writers = [a, a, b, b].map(async (writer) => {
        for (;;) acknowledged.push(await writer.create('shopping-items', { listId: groceries, name: 'Milk' }));
      });
      const stopped = Promise.allSettled(writers);
      await expect.poll(() => acknowledged.length, { interval: 1 }).toBeGreaterThan(goal);
      await server.stop('SIGKILL');
      await stopped;
      server = await start(env);
    }
    const stored = new Set((await b.all('shoppingItem')).map(({ id }) => id));
    expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  });

  it('finishes a write that is under way at SIGTERM', async () => {
    const { server, env, a, b, toDo } = await household();
    const line = await b.listen();
    const body = JSON.stringify({
      id: randomUUID(),
      fields: { listId: toDo, title: 'Last one' },
      editedAt: Date.now(),
    });
    const headers = { authorization: `Bearer ${a.token}`, 'content-type': 'application/json', expect: '100-continue' };
    const write = request(`${server.url}/households/${a.householdId}/tasks`, { method: 'POST', headers });
    await new Promise((resolve) => write.on('continue', resolve));
    const status = new Promise((resolve) => write.on('response', (response) => resolve(response.resume().statusCode)));

    const exit = server.stop();
    expect(await line.closed).toBe(1001);
    write.end(body);
    expect([await status, await exit]).toEqual([201, 0]);
    await start(env);
    expect(await b.all('task')).toMatchObject([{ title: 'Last one' }]);
  });

  it('logs no token, password or household text', async () => {
    const { server, a, toDo, household: home } = await household();
    await a.create('tasks', { listId: toDo, title: 'Unloggable' });
    await a.patch('lists', toDo, { Unloggable: 1 });
    await a.call('get', '/venues/nearby?lat=12.3456&lon=1');
    await server.stop();
    expect(server.output()).toContain(`POST /households/${a.householdId}/tasks`);
    for (const secret of [a.token, a.email, PASSWORD, home.inviteCode, 'Unloggable', '12.3456', 'code=']) {
      expect(server.output()).not.toContain(secret);
    }
  });

  it('refuses a database from a newer release', async () => {
    const { env, remove } = await scratchStore();
    onTestFinished(remove);
    const database = await openDatabase(readSettings(env).storage);
    await database.run((sql) =>
      sql.query(`INSERT INTO migrations (timestamp, name) VALUES (1999999999999, 'Later1999999999999')`),
    );
    await database.close();
    await expect(spawnServer(env)).rejects.toThrow('written by a newer release');
  });

  it('resets a password while it runs, and ends that user’s sessions', async () => {
    const { server, env, a, b } = await household();
    const [, password] = /New password: (\S+)/.exec(runCommand(env, 'reset-password', a.email.toUpperCase()).stdout)!;
    await a.call('get', '/me').expect(401);
    await b.call('get', '/me').expect(200);
    await submitSignInPage(server.url, { intent: 'signin', email: a.email, password: PASSWORD }).expect(401);
    expect((await signIn(server.url, { email: a.email, password })).id).toBe(a.id);
    expect(runCommand(env, 'reset-password', 'no@example.com')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('No account'),
    });
  });

  it('runs the demo in memory, whatever store the environment names', async () => {
    const { env, folder, remove } = await scratchStore(null);
    onTestFinished(remove);
    const demo = await start({ ...env, DATABASE_URL: 'postgres://127.0.0.1:1/none' }, 'demo', 'robin@example.com');
    const alex = await signIn(demo.url, { email: 'alex@example.com', password: 'sample-password' });
    expect(new Set((await alex.changes()).map(({ entity }) => entity)).size).toBe(9);
    expect(readdirSync(folder)).toEqual([]);
  });
});

describe.runIf(!POSTGRES_URL)('on SQLite', () => {
  it('refuses a second server on the same folder', async () => {
    const { folder } = await household();
    await expect(spawnServer({ DATA_DIR: folder })).rejects.toThrow(`Another server is using ${folder}`);
  });

  it('leaves no trace of a deleted household in its files', async () => {
    const { a, b, toDo, folder } = await household();
    await a.create('tasks', { listId: toDo, title: 'Only ours' });
    for (const member of [a, b]) await member.leave();
    expect(readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes('Only ours'))).toEqual([]);
  });

  it('backs up while running, and restores with a new generation', async () => {
    const { server, env, folder, a, toDo } = await household();
    const backup = join(folder, 'backups', "ana's.sqlite");
    await a.create('tasks', { listId: toDo, title: 'Before' });
    const before = await a.page();
    expect(runCommand(env, 'backup', backup).status).toBe(0);
    expect(runCommand(env, 'backup', backup).stderr).toContain('exists already');
    await a.create('tasks', { listId: toDo, title: 'After' });
    expect(runCommand(env, 'restore', backup).stderr).toContain('Another server is using');
    await server.stop('SIGKILL');

    for (const bytes of [Buffer.from(''), Buffer.from('not a database'), readFileSync(backup).subarray(0, 20_000)]) {
      writeFileSync(join(folder, 'bad'), bytes);
      expect(runCommand(env, 'restore', join(folder, 'bad')).stderr).toContain(
        'is not a whole Couples Household backup',
      );
    }
    expect(runCommand(env, 'restore', backup).status).toBe(0);
    await start(env);
    const after = await a.page();
    expect(after.changes).toEqual(before.changes);
    expect(after.generation).not.toBe(before.generation);
  });
});

describe.runIf(POSTGRES_URL)('on PostgreSQL, with partners on different processes', () => {
  async function apart() {
    const home = await household();
    const { PORT: _, ...shared } = home.env;
    home.b.url = (await start(shared)).url;
    return { ...home, line: await home.b.listen() };
  }

  it('starts two servers at once on an empty database', async () => {
    const { env, remove } = await scratchStore();
    onTestFinished(remove);
    expect(await Promise.all([start(env), start(env)])).toHaveLength(2);
  });

  it('delivers changes in order, and notifications once', async () => {
    const { a, b, groceries, line, server } = await apart();
    const { cursor } = await b.page();
    await Promise.all(
      Array.from({ length: 40 }, (_, n) =>
        (n % 2 ? a : b).create('shopping-items', { listId: groceries, name: 'Milk' }),
      ),
    );
    const changes = await b.changes(cursor);
    await expect.poll(() => line.of('change')).toMatchObject(changes);
    await line.drain();
    expect(line.of('notification')).toHaveLength(1);

    await pause(200);
    b.url = server.url;
    const moved = await b.listen();
    await moved.drain();
    expect(moved.of('notification')).toEqual([]);
  });

  it('closes a socket on the other process at sign-out', async () => {
    const { b, line, server } = await apart();
    b.url = server.url;
    await b.call('delete', '/auth/session');
    expect(await line.closed).toBe(4401);
  });

  it('catches up after its listening connection drops', async () => {
    const { a, groceries, line, env } = await apart();
    const listeners = `FROM pg_stat_activity WHERE application_name LIKE '%listener' AND datname = current_database()`;
    expect(await queryPostgres(env.DATABASE_URL, `SELECT pg_terminate_backend(pid) ${listeners}`)).toHaveLength(2);
    for (const name of ['During', 'After']) {
      await a.create('shopping-items', { listId: groceries, name });
      await expect.poll(() => line.of('change').at(-1)?.fields.name).toBe(name);
    }
  });

  it('carries on after every connection drops', async () => {
    const { a, groceries, line, env } = await apart();
    const others = 'FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()';
    await queryPostgres(env.DATABASE_URL, `SELECT pg_terminate_backend(pid, 2000) ${others}`);
    await a.create('shopping-items', { listId: groceries, name: 'Milk' });
    await expect.poll(() => line.of('change')).toHaveLength(1);
  });

  it('backs up while running, keeps the newest backups, and restores with a new generation', async () => {
    const { server, env, folder, a, toDo } = await household();
    await a.create('tasks', { listId: toDo, title: 'Before' });
    const before = await a.page();
    for (const year of [2020, 2021]) writeFileSync(join(folder, `household-${year}0101T000000Z.dump`), '');
    const script = fileURLToPath(new URL('../../deploy/backup.sh', import.meta.url));
    execFileSync('sh', [script], { env: { ...process.env, ...env, BACKUP_DIR: folder, BACKUPS_KEPT: '2' } });
    const [kept, newest, ...others] = readdirSync(folder).sort();
    expect([kept, others]).toEqual(['household-20210101T000000Z.dump', []]);

    await a.create('tasks', { listId: toDo, title: 'After' });
    await server.stop();
    execFileSync('pg_restore', ['--clean', '--single-transaction', '--dbname', env.DATABASE_URL, join(folder, newest)]);
    runCommand(env, 'new-generation');
    await start(env);
    const after = await a.page();
    expect(after.changes).toEqual(before.changes);
    expect(after.generation).not.toBe(before.generation);
  });
});
