import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, type TestContext } from 'vitest';
import { Database } from '../src/database/database.ts';
import { PASSWORD, submitSignInPage, type Client } from './support/client.ts';
import { runCommand } from './support/process.ts';
import { runningHousehold, sqliteStore, STACK_FRAME, startForTest, taskTitles } from './support/running-household.ts';
import { startTestServer } from './support/server.ts';
import { smallDisk } from './support/small-disk.ts';
import { POSTGRES_URL, queryPostgres, scratchStore } from './support/storage.ts';

const FULL = { message: 'The server is full. Whoever runs it needs to free some disk space.' };

async function postgresOn(folder: string, url: string) {
  const space = `space_${randomUUID().slice(0, 8)}`;
  execFileSync('install', ['-d', '-o', 'postgres', join(folder, space)]);
  await queryPostgres(url, `CREATE TABLESPACE ${space} LOCATION '${join(folder, space)}'`);
  const { env, remove } = await scratchStore();
  await queryPostgres(url, `ALTER DATABASE ${new URL(env.DATABASE_URL).pathname.slice(1)} SET TABLESPACE ${space}`);
  onTestFinished(async () => {
    await remove();
    await queryPostgres(url, `DROP TABLESPACE ${space}`);
  });
  return env;
}

async function householdOnSmallDisk(context: TestContext) {
  const disk = smallDisk(context);
  const env = POSTGRES_URL ? await postgresOn(disk.folder, POSTGRES_URL) : { DATA_DIR: join(disk.folder, 'data') };
  return { disk, ...(await runningHousehold(env)) };
}

/** A few writes may still fit in pages that the database has already. */
async function writeUntilRefused(member: Client, listId: string) {
  for (let accepted = 0; accepted < 100; accepted++) {
    const task = { id: randomUUID(), fields: { listId, title: `Task ${accepted}`, note: 'n'.repeat(1000) } };
    const key = randomUUID();
    const send = () => member.write('post', 'tasks', task, key);
    const { status, body } = await send();
    if (status !== 201) return { status, body, accepted, id: task.id, retry: send };
  }
  throw new Error('No write was refused');
}

it('refuses writes on a full disk, serves reads and the socket, and recovers by itself', async (context) => {
  const { disk, server, a, b, toDo } = await householdOnSmallDisk(context);
  disk.fill();
  const refused = await writeUntilRefused(a, toDo);
  expect(refused).toMatchObject({ status: 507, body: FULL });
  await a.call('get', '/health').expect(507, FULL);
  expect(await taskTitles(b)).toHaveLength(1 + refused.accepted);
  const line = await b.listen();

  disk.free();
  await refused.retry().expect(201);
  await a.call('get', '/health').expect(200);
  await expect.poll(() => line.of('change')).toMatchObject([{ id: refused.id }]);
  await expect.poll(server.output).toContain('The disk has room again');
  expect(server.output().match(/its disk is full/g)).toHaveLength(1);
  expect(server.output()).not.toContain('failure');
});

it.for(['SIGTERM', 'SIGKILL'] as const)('starts on a disk that is still full after %s', async (signal, context) => {
  const { disk, server, env, a, b, toDo } = await householdOnSmallDisk(context);
  disk.fill();
  await writeUntilRefused(a, toDo);
  const before = await b.changes();
  await server.stop(signal);
  disk.fill();

  await startForTest(env);
  await a.call('get', '/health').expect(507, FULL);
  expect(await b.changes()).toEqual(before);
  const line = await b.listen();
  const refused = await writeUntilRefused(a, toDo);
  expect(refused).toMatchObject({ status: 507, body: FULL });

  disk.free();
  await refused.retry().expect(201);
  await expect.poll(() => line.of('change').at(-1)?.id).toBe(refused.id);
  await a.call('get', '/health').expect(200);
});

describe.runIf(!POSTGRES_URL)('on SQLite', () => {
  it('fails /health before any write has, and says so on the sign-in page and in commands', async (context) => {
    const { disk, server, env, a } = await householdOnSmallDisk(context);
    disk.fill();
    await a.call('get', '/health').expect(507, FULL);
    const page = await submitSignInPage(server.url, { intent: 'signin', email: a.email, password: PASSWORD });
    expect(page).toMatchObject({ status: 507, type: 'text/html', text: expect.stringContaining(FULL.message) });
    const { status, stderr } = runCommand(env, 'reset-password', a.email);
    expect([status, stderr]).toEqual([1, expect.stringContaining('its disk is full')]);
    expect(stderr).not.toMatch(STACK_FRAME);
  });

  it('starts on a disk that filled while it was stopped, and lets commands in once there is room', async (context) => {
    const { disk, server, env, a, toDo } = await householdOnSmallDisk(context);
    const { folder: elsewhere } = await sqliteStore();
    await server.stop();
    disk.fill();
    expect(runCommand(env, 'backup', join(elsewhere, 'stopped')).status).toBe(0);

    const restarted = await startForTest(env);
    expect(await taskTitles(a)).toEqual(['Water the plants']);
    const refused = await writeUntilRefused(a, toDo);
    expect(refused).toMatchObject({ status: 507, accepted: 0 });
    expect(runCommand(env, 'backup', join(elsewhere, 'full')).stderr).toContain('free some space, or stop the server');

    disk.free();
    await refused.retry().expect(201);
    await a.call('get', '/health').expect(200);
    expect(runCommand(env, 'backup', join(elsewhere, 'freed')).status).toBe(0);
    await a.create('tasks', { listId: toDo, title: 'Afterwards' });
    await restarted.stop('SIGKILL');
    await startForTest(env);
    expect(await taskTitles(a)).toEqual(['Water the plants', 'Task 0', 'Afterwards']);
  });

  it('leaves nothing behind when a backup or a restore does not fit', async (context) => {
    const disk = smallDisk(context);
    const store = await sqliteStore();
    await runningHousehold(store.env);
    const backup = join(store.backups, 'whole');
    runCommand(store.env, 'backup', backup);
    disk.fill();
    expect(runCommand(store.env, 'backup', join(disk.folder, 'copy')).stderr).toBe(
      `Cannot write a backup in ${disk.folder}: its disk is full.\n`,
    );
    expect(runCommand({ DATA_DIR: disk.folder }, 'restore', backup).stderr).toContain('its disk is full');
    expect(readdirSync(disk.folder).sort()).toEqual(['filler', 'household.sqlite.lock']);
  });

  it('answers the same at a limit on the database’s size', async () => {
    const server = await startTestServer({ LOG_LEVEL: 'silent' });
    onTestFinished(server.stop);
    const { a, toDo } = await server.couple();
    const limit = (pages: number) =>
      server.app.get(Database).run((sql) => sql.query(`PRAGMA max_page_count = ${pages}`));
    await server.app.get(Database).run((sql) => sql.query('VACUUM'));
    await limit(1);
    const refused = await writeUntilRefused(a, toDo);
    expect(refused).toMatchObject({ status: 507, body: FULL });
    await a.call('get', '/health').expect(507);
    await limit(10_000);
    await a.call('get', '/health').expect(200);
    await refused.retry().expect(201);
  });
});
