import { DAY_MS } from '@couples/domain';
import Sqlite from 'better-sqlite3';
import { copyFileSync, existsSync, mkdirSync, readdirSync, rmSync, statSync, utimesSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { Database } from '../src/database/database.ts';
import { dailyBackupFile } from '../src/operator/backup-folder.ts';
import { DailyBackups } from '../src/operator/daily-backups.ts';
import { runCommand, spawnServer } from './support/process.ts';
import { sqliteStore } from './support/running-household.ts';
import { startTestServer } from './support/server.ts';
import { POSTGRES_URL } from './support/storage.ts';
import { zeroPage } from './support/zero-page.ts';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function installation(settings: Record<string, string> = {}) {
  const store = await sqliteStore();
  const server = await startTestServer({ ...store.env, ...settings });
  onTestFinished(server.stop);
  const database = server.app.get(Database);
  const stderr = vi.spyOn(console, 'error').mockImplementation(() => undefined);

  function addBackup(daysAgo: number, installationId = database.installationId) {
    const file = dailyBackupFile(store.backups, installationId, new Date(Date.now() - daysAgo * DAY_MS));
    mkdirSync(store.backups, { recursive: true });
    writeFileSync(file, '');
    return basename(file);
  }

  return {
    ...store,
    server,
    database,
    daily: server.app.get(DailyBackups),
    addBackup,
    names: () => readdirSync(store.backups).sort(),
    told: () => stderr.mock.calls.join('\n'),
  };
}

describe.runIf(!POSTGRES_URL)('daily backups', () => {
  it('makes one a day beside the data folder, for its owner only, once there is an account', async () => {
    const { server, daily, backups, names } = await installation();
    await daily.backUpIfDue();
    expect(existsSync(backups)).toBe(false);

    await server.couple();
    vi.useFakeTimers({ toFake: ['Date', 'setInterval'], now: new Date('2030-05-01T23:30:00Z') });
    await daily.backUpIfDue();
    vi.advanceTimersByTime(60_000);
    await daily.backUpIfDue();
    expect(names()).toEqual([expect.stringContaining('2030-05-01T233000Z')]);
    expect(statSync(join(backups, names()[0])).mode & 0o777).toBe(0o600);

    daily.start();
    vi.advanceTimersByTime(DAY_MS / 24);
    await expect.poll(() => names()[1]).toMatch(/2030-05-02T.*\.sqlite$/);
  });

  it('rotates by count, and only its own', async () => {
    const { server, daily, backups, addBackup, names } = await installation({ BACKUPS_KEPT: '3' });
    await server.couple();
    const stay = [addBackup(400), addBackup(500), addBackup(900, 'another'), addBackup(0, 'another'), 'by-hand.sqlite'];
    const go = [addBackup(600), addBackup(-365), `${addBackup(700)}.partial`];
    writeFileSync(join(backups, 'by-hand.sqlite'), '');
    writeFileSync(join(backups, go[2]), '');
    await daily.backUpIfDue();
    expect(names()).toEqual(expect.arrayContaining(stay));
    expect(names().filter((name) => go.includes(name))).toEqual([]);
    expect(names()).toHaveLength(stay.length + 1);
  });

  it('removes nothing, and stops taking writes, when the database is damaged', async () => {
    const { server, database, daily, file, addBackup, names, told } = await installation({ BACKUPS_KEPT: '1' });
    const { a, toDo } = await server.couple();
    const yesterday = addBackup(1);
    await database.scrub();
    zeroPage(file, `name = 'venues'`);
    await daily.backUpIfDue();
    expect(names()).toEqual([yesterday]);
    expect(told()).toContain('is damaged');
    await a.patch('lists', toDo, { name: 'Lost' }).expect(503);
  });

  it('removes nothing when the copy fails its integrity check', async () => {
    const { server, daily, file, addBackup, names, told } = await installation({ BACKUPS_KEPT: '1' });
    await server.couple();
    const yesterday = addBackup(1);
    // An index that disagrees with its table passes the quick check of the original.
    const original = new Sqlite(file).unsafeMode();
    original.exec(`PRAGMA writable_schema = ON;
      UPDATE sqlite_schema SET sql = 'CREATE INDEX users_by_household ON users ("displayName")'
      WHERE name = 'users_by_household'`);
    original.close();
    await daily.backUpIfDue();
    expect(told()).toContain('the copy failed its integrity check');
    expect(names()).toEqual([yesterday]);
  });

  it('goes where BACKUP_DIR says, and when it cannot, says so, serves and tries again', async () => {
    const obstacle = join((await sqliteStore()).folder, 'drive');
    writeFileSync(obstacle, '');
    const folder = join(obstacle, 'backups');
    const { server, daily, backups, told } = await installation({ BACKUP_DIR: folder });
    const { a, toDo } = await server.couple();
    await daily.backUpIfDue();
    expect(told()).toContain(`The daily backup failed. Cannot write a backup in ${folder}`);
    await a.patch('lists', toDo, { name: 'Still served' }).expect(200);
    await a.call('get', '/health').expect(200);

    rmSync(obstacle);
    await daily.backUpIfDue();
    expect([readdirSync(folder).length, existsSync(backups)]).toEqual([1, false]);
  });

  it('makes none with BACKUPS_KEPT=0, or in the demo', async () => {
    const { server, daily, backups } = await installation({ BACKUPS_KEPT: '0' });
    await server.couple();
    await daily.backUpIfDue();
    const demo = await spawnServer({ BACKUP_DIR: backups, XDG_DATA_HOME: backups }, 'demo', 'robin@example.com');
    await demo.stop();
    expect(demo.output()).not.toMatch(/backup|new, empty/i);
    expect(existsSync(backups)).toBe(false);
  });

  it('restores with the backup’s own date and its counts', async () => {
    const { server, daily, backups, names } = await installation();
    const { a, toDo, groceries } = await server.couple();
    for (const title of ['One', 'Two']) await a.create('tasks', { listId: toDo, title });
    await a.delete('tasks', await a.create('tasks', { listId: toDo, title: 'Deleted' }));
    await a.create('shopping-items', { listId: groceries, name: 'Milk' });
    const minuteBefore = Date.now() - 60_000;
    await daily.backUpIfDue();

    const other = await sqliteStore();
    const copy = join(other.folder, 'renamed');
    copyFileSync(join(backups, names()[0]), copy);
    utimesSync(copy, 0, 0);
    const [first, ...counts] = runCommand(other.env, 'restore', copy).stdout.trim().split(/\n */);
    const [, date] = /^Restored the backup from (.+ UTC)\.$/.exec(first)!;
    expect(Date.parse(date)).toBeGreaterThan(minuteBefore);
    expect(counts.join(', ')).toBe(
      'Accounts: 2, Households: 1, Lists: 2, Tasks: 2, Shopping items: 1, Check-ins: 0, Wishes: 0, Events: 0',
    );
  });
});
