import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from './support/fixtures.ts';
import { Phone } from './support/phone.ts';

test('what release 0.1.0 kept in local storage opens whole offline, and its cache moves to IndexedDB', async ({
  newPhone,
}) => {
  const fixture = readFileSync('mobile/test/sync/fixtures/0.1.0/sqlite.json.gz');
  const { householdId, members, storage, shown } = JSON.parse(gunzipSync(fixture).toString());
  const phone = await newPhone({ ...members[0], householdId });
  await phone.cutServer();
  await phone.page.goto(`${phone.url}/health`);
  await phone.page.evaluate((pairs) => Object.assign(localStorage, Object.fromEntries(pairs)), storage);
  const isOpenTask = (record: Record<string, unknown>) => record.status === 'open' && record.parentTaskId === null;
  const titles = shown.filter(isOpenTask).map(({ title }: { title: string }) => title);

  for (let start = 0; start < 2; start++) {
    await phone.open();
    await expect.poll(() => phone.titles('task')).toEqual(titles);
    const keys = (await phone.page.evaluate(() => Object.keys(localStorage))).join();
    expect([keys.includes('/queue/'), keys.includes('/cache/')]).toEqual([true, false]);
  }
});

test('a household too large for local storage loads with progress, and opens offline in two tabs', async ({
  newPhone,
  home,
}) => {
  test.slow();
  const note = 'x'.repeat(1700);
  await home.a.createMany('task', Array(3000).fill({ listId: home.toDo, title: 'Old', note, status: 'done' }));
  await home.a.create('tasks', { listId: home.toDo, title: 'Open' });
  const phone = await newPhone(home.a);
  await phone.page.addInitScript('navigator.storage.persist = async () => (window.hasAskedToPersist = true)');
  let letThrough = () => {};
  const gate = new Promise<void>((resolve) => (letThrough = resolve));
  await phone.page.route(/changes\?since=[1-9]/, (route) => gate.then(() => route.continue()));
  await phone.open();
  await expect(phone.checkbox('Open')).toBeVisible();
  await expect(phone.button('Loading history · 30%')).toBeVisible();
  await phone.tab('Wishes');
  await expect(phone.text('So far: history is still loading')).toBeVisible();
  letThrough();
  await expect.poll(async () => (await phone.stored()).includes('isWhole\\":true'), { timeout: 60_000 }).toBe(true);
  expect(await phone.page.evaluate('window.hasAskedToPersist')).toBe(true);

  for (const tab of [phone, new Phone(await phone.page.context().newPage(), phone.url)]) {
    await tab.cutServer();
    await tab.open();
    await expect(tab.button('Done (3000)')).toBeVisible({ timeout: 60_000 });
  }
});
