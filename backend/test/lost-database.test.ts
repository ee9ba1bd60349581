import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../src/database/open-database.ts';
import { PASSWORD, submitSignInPage } from './support/client.ts';
import { runCommand } from './support/process.ts';
import {
  advisedBackup,
  runningHousehold,
  sqliteStore,
  STACK_FRAME,
  startForTest,
  taskTitles,
} from './support/running-household.ts';
import { POSTGRES_URL, scratchStore } from './support/storage.ts';
import { zeroPage } from './support/zero-page.ts';

it('says that it made a new database, and only when it did', async () => {
  const { env, remove } = await scratchStore();
  onTestFinished(remove);
  const first = await startForTest(env);
  await first.stop();
  expect(first.output()).toContain('Made a new, empty database');
  expect((await startForTest(env)).output()).not.toContain('new, empty');
});

describe.runIf(!POSTGRES_URL)('on SQLite', () => {
  /** Restarted, so that it has made its daily backup. */
  async function backedUpHousehold() {
    const store = await sqliteStore();
    const home = await runningHousehold(store.env);
    await home.server.stop();
    const server = await startForTest(home.env);
    await expect.poll(() => readdirSync(store.backups)).toEqual([expect.stringMatching(/\.sqlite$/)]);
    return { ...store, ...home, server, backup: join(store.backups, readdirSync(store.backups)[0]) };
  }

  it('names the newest backup after a lost data folder, and that command brings everything back', async () => {
    const { server, env, folder, backups, backup, a } = await backedUpHousehold();
    await server.stop();
    rmSync(folder, { recursive: true });
    for (const command of [['backup', join(backups, 'copy')], ['reset-password', a.email], ['new-generation']]) {
      const { status, stderr } = runCommand(env, ...command);
      expect([status, advisedBackup(stderr)]).toEqual([1, backup]);
      expect(stderr).toContain(`There is no database in ${folder}`);
    }
    expect(existsSync(folder)).toBe(false);

    for (const notice of ['Made a new, empty database', 'This database has no accounts']) {
      const empty = await startForTest(env);
      await empty.stop();
      expect(empty.output()).toContain(notice);
      expect(advisedBackup(empty.output())).toBe(backup);
    }
    expect(runCommand(env, 'restore', backup).status).toBe(0);
    expect((await startForTest(env)).output()).not.toContain('restore');
    expect(await taskTitles(a)).toEqual(['Water the plants']);
  });

  it.each([
    ['a zero-byte database', 'has 0 bytes', (file: string) => truncateSync(file)],
    ['a zeroed page', 'is damaged', (file: string) => zeroPage(file, `name = 'records'`)],
  ])('names the cause and the way back for %s, in every command', async (_name, cause, damage) => {
    const { server, env, file, folder, backups, backup, a } = await backedUpHousehold();
    await server.stop();
    damage(file);
    const damaged = readFileSync(file);
    writeFileSync(join(folder, 'town.geojson'), '{}');

    for (const command of [
      ['serve'],
      ['backup', join(backups, 'copy')],
      ['reset-password', a.email],
      ['import-venues', join(folder, 'town.geojson')],
      ['new-generation'],
    ]) {
      const { status, stderr } = runCommand(env, ...command);
      expect([status, advisedBackup(stderr)]).toEqual([65, backup]);
      expect(stderr).toContain(cause);
      expect(stderr).not.toMatch(STACK_FRAME);
    }
    expect(readFileSync(file).equals(damaged)).toBe(true);
    expect(readdirSync(backups)).toHaveLength(1);
    expect(runCommand(env, 'restore', file).stderr).toContain('is not a whole Couples Household backup');

    expect(runCommand(env, 'restore', backup).status).toBe(0);
    await startForTest(env);
    expect(await taskTitles(a)).toEqual(['Water the plants']);
  });

  it('finds a zeroed page of any kind, even the end of a long note', async () => {
    const { env, folder, file } = await sqliteStore();
    const { server, a, toDo } = await runningHousehold(env);
    await a.create('tasks', { listId: toDo, title: 'Long', note: '買'.repeat(2000) });
    await server.stop();
    const whole = readFileSync(file);
    for (const page of ['pageno = 1', `name = 'users'`, `name = 'venues_by_place'`, `pagetype = 'overflow'`]) {
      writeFileSync(file, whole);
      zeroPage(file, page);
      await expect(openDatabase({ kind: 'sqlite', folder }), page).rejects.toMatchObject({ kind: 'damaged' });
    }
  });

  it('takes no write once its folder is deleted, and saves all that it had taken', async () => {
    const { server, env, folder, a, toDo } = await backedUpHousehold();
    await a.create('tasks', { listId: toDo, title: 'Since the backup' });
    rmSync(folder, { recursive: true });

    const lost = await a.write('post', 'tasks', { id: randomUUID(), fields: { listId: toDo, title: 'Lost' } });
    expect([lost.status, lost.body.message]).toEqual([503, expect.stringContaining('has gone missing')]);
    const newcomer = { intent: 'create', displayName: 'Cy', email: 'cy@example.com', password: PASSWORD };
    await submitSignInPage(server.url, newcomer).expect(503);
    await a.call('get', '/health').expect(503);
    await expect.poll(server.output).toContain(`The database in ${folder} was deleted, moved or replaced`);

    // Even restored too early, it is safe from the old server.
    expect(runCommand(env, 'restore', advisedBackup(server.output())).status).toBe(0);
    await a.call('get', '/health').expect(503);
    expect(await server.stop()).toBe(0);
    await startForTest(env);
    expect(await taskTitles(a)).toEqual(['Water the plants', 'Since the backup']);
  });

  it('saves a deleted database when it stops, if no request had shown the loss', async () => {
    const store = await sqliteStore();
    const { server, env } = await runningHousehold(store.env);
    rmSync(store.folder, { recursive: true });
    await server.stop();
    await expect.poll(server.output).toContain('lacks nothing');
    expect(runCommand(env, 'restore', advisedBackup(server.output())).stdout).toContain('Tasks: 1');
  });

  it('takes no write once its file is emptied', async () => {
    const { server, file, backup, a, toDo } = await backedUpHousehold();
    truncateSync(file);
    await a.write('post', 'tasks', { id: randomUUID(), fields: { listId: toDo, title: 'Lost' } }).expect(503);
    await expect.poll(server.output).toContain('has 0 bytes');
    expect(advisedBackup(server.output())).toBe(backup);
  });

  it('takes no write once it has met a zeroed page', async () => {
    const { server, file, backup, a, toDo } = await backedUpHousehold();
    zeroPage(file, `name = 'venues_by_place'`);
    await a.call('get', '/venues/nearby?lat=1&lon=1').expect(503);
    await a.write('post', 'tasks', { id: randomUUID(), fields: { listId: toDo, title: 'Lost' } }).expect(503);
    await a.call('get', '/health').expect(503);
    await expect.poll(() => advisedBackup(server.output())).toBe(backup);
    expect(server.output().match(/is damaged/g)).toHaveLength(1);
  });
});
