import { DAY_MS } from '@couples/domain';
import { expect, it } from 'vitest';
import { Database } from '../../../backend/src/database/database.ts';
import { moveTask } from '../../src/screens/tasks/task-edits';
import { stepWish } from '../../src/screens/wishes/wish-edits';
import { createRecord, deleteRecords, patchRecords } from '../../src/sync/edits';
import { server, twoPhones } from './support/two-phones';

const numbered = (count: number, name = 'Task') => Array.from({ length: count }, (_, n) => `${name} ${n}`);

it('never flips a row back while both partners tick at 2 s latency', async () => {
  const { a, b, wait, world } = await twoPhones();
  const titles = numbered(10);
  a.add(...titles);
  await wait();
  world.lag = 2000;
  const histories = [a, b].map(({ workspace, task }) => {
    const seen = titles.map(() => '');
    workspace.store.subscribe(() => titles.forEach((title, n) => (seen[n] += task(title).status[0])));
    return seen;
  });
  for (let n = 0; n < 5; n++) {
    a.toggle(titles[n]);
    b.toggle(titles[n + 5]);
    await wait(150);
  }
  await wait(60_000);
  for (const history of histories.flat()) expect(history).toMatch(/^o*d+$/);
});

it('opens from its cache and takes edits while requests hang', async () => {
  const { a, b, wait } = await twoPhones();
  a.add('Cached');
  await wait();
  a.cut('hanging');
  await a.phone.relaunch();
  a.add('Typed');
  expect([a.titles(), a.task('Typed').pending]).toEqual([['Cached', 'Typed'], true]);
  await wait(11_000);
  expect(a.state()).toMatchObject({ canReceive: false, waiting: 1 });
  await a.reconnect(1000);
  expect([b.titles(), a.task('Typed').pending]).toEqual([['Cached', 'Typed'], false]);
});

it.each([200, 401, 403, 404])(
  'drops nothing and signs nobody out when Wi-Fi answers %i to everything',
  async (status) => {
    const { a, b, wait } = await twoPhones();
    a.cut(status);
    a.add('Milk');
    await wait(120_000);
    expect(a.state()).toMatchObject({ waiting: 1, refused: 0, canSend: false });
    expect(a.state().ended).toBeUndefined();
    await a.reconnect();
    expect(b.titles()).toEqual(['Milk']);
  },
);

it('makes one record when the reply is lost', async () => {
  const { a, b, wait } = await twoPhones();
  a.cut('losingReplies');
  a.add('Once');
  await wait(60_000);
  await a.reconnect();
  expect([a.titles(), b.titles(), a.told(), a.state().waiting]).toEqual([['Once'], ['Once'], [], 0]);
});

it('keeps both of two offline edits to different fields', async () => {
  const { a, b, wait } = await twoPhones();
  const ids = a.add('Paint');
  await wait();
  for (const partner of [a, b]) partner.cut();
  patchRecords(a.workspace, 'task', ids, { note: 'Blue' });
  patchRecords(b.workspace, 'task', ids, { dueAt: DAY_MS, allDay: true });
  for (const partner of [b, a]) await partner.reconnect();
  for (const partner of [a, b]) expect(partner.task('Paint')).toMatchObject({ note: 'Blue', dueAt: DAY_MS });
});

it('lets an edit made after seeing another win, on a clock a year slow', async () => {
  const { a, b, wait } = await twoPhones();
  const ids = a.add('First');
  await wait();
  b.phone.clockError = -365 * DAY_MS;
  patchRecords(b.workspace, 'task', ids, { title: 'Second' });
  await wait();
  expect(a.titles()).toEqual(['Second']);
});

it('catches up within 3 s of returning after its socket died silently, and is live again', async () => {
  const { a, b, wait } = await twoPhones();
  a.cut();
  b.add('Milk');
  await wait(2000);
  expect(a.titles()).toEqual([]);
  await a.reconnect(3000);
  expect(a.titles()).toEqual(['Milk']);
  b.add('Eggs');
  await wait(300);
  expect(a.titles()).toEqual(['Milk', 'Eggs']);
});

it('goes on past a refused write, and shows it with its text, also after a restart', async () => {
  const { a, b, wait } = await twoPhones();
  const doomed = a.add('Doomed');
  await wait();
  a.cut();
  a.add('Before');
  patchRecords(a.workspace, 'task', doomed, { note: 'Long thoughts' });
  a.add('After');
  deleteRecords(b.workspace, 'task', doomed);
  await wait();
  await a.reconnect();
  await a.phone.relaunch();
  expect(b.titles()).toEqual(['Before', 'After']);
  expect(a.told()).toEqual([
    { action: 'Edit “Doomed”', place: 'To do', text: 'Long thoughts', reason: 'This task was deleted' },
  ]);
});

it('keeps the queue through a 401 for the same user, and from any other', async () => {
  const { a, b, hold, wait, household } = await twoPhones();
  await a.client.call('delete', '/auth/session');
  a.add('One', 'Two', 'Three');
  await wait();
  expect(a.state()).toMatchObject({ ended: 'signedOut', waiting: 3 });

  const borrower = await hold(b.client, a.phone.stored);
  await wait();
  expect([borrower.titles(), borrower.state().waiting]).toEqual([[], 0]);
  await hold(Object.assign(await server.session(a.client.id), { householdId: household.id }), a.phone.stored);
  await wait();
  expect(b.titles()).toEqual(['One', 'Two', 'Three']);
});

it('warns through a week of 503s and a restart, then delivers all 50', async () => {
  const { a, b, wait } = await twoPhones();
  await b.workspace.close();
  a.cut(503);
  for (const [n, title] of numbered(50).entries()) {
    a.add(title);
    if (n === 25) await a.phone.relaunch();
    await wait((7 * DAY_MS) / 50);
    expect(a.state()).toMatchObject({ canSend: false, waiting: n + 1, refused: 0 });
  }
  await a.reconnect(20_000);
  await b.phone.relaunch();
  await wait();
  expect(b.titles()).toEqual(numbered(50));
});

it('takes a list that went private out of the partner’s storage, and tells them of their refused edit', async () => {
  const { a, b, wait, toDo } = await twoPhones();
  const ids = a.add('Surprise party');
  await wait();
  b.cut();
  patchRecords(b.workspace, 'task', ids, { note: 'My words' });
  patchRecords(a.workspace, 'list', [toDo], { shared: false });
  await wait();
  expect(b.storedText()).toContain('Surprise party');
  await b.reconnect();
  expect(b.storedText()).not.toMatch(/Surprise party|To do/);
  expect(b.told()).toEqual([
    { action: 'Edit task', place: '', text: 'My words', reason: 'This task is no longer available' },
  ]);
});

it('keeps a secret from the partner when the move to a private list loses', async () => {
  const { a, b, wait } = await twoPhones();
  const [id] = a.add('Gift');
  const mine = createRecord(a.workspace, 'list', { kind: 'task', name: 'Mine', shared: false });
  const ours = createRecord(b.workspace, 'list', { kind: 'task', name: 'Ours' });
  await wait();
  a.cut();
  moveTask(a.workspace, id, { listId: mine, parentTaskId: null });
  patchRecords(a.workspace, 'task', [id], { note: 'A kitten' });
  await wait();
  moveTask(b.workspace, id, { listId: ours, parentTaskId: null });
  await wait();
  await a.reconnect();
  expect(await server.dump()).not.toContain('A kitten');
  expect([b.task('Gift').note, a.task('Gift').note, a.told()]).toMatchObject(['', '', [{ text: 'A kitten' }]]);
});

it('loses neither tab’s offline writes, also when one tab is closed first', async () => {
  const { a, b, hold, wait } = await twoPhones();
  const tab = await hold(a.client, a.phone.stored);
  await wait();
  a.cut();
  a.add('From one');
  await wait();
  tab.add('From two');
  await tab.workspace.close();
  await a.reconnect();
  expect(b.titles().sort()).toEqual(['From one', 'From two']);
});

it('misses nothing when a tab that is behind writes the cache last', async () => {
  const { a, b, hold, wait, household } = await twoPhones();
  const behind = await hold(
    Object.assign(await server.session(a.client.id), { householdId: household.id }),
    a.phone.stored,
  );
  b.add(...numbered(40, 'Early'));
  await wait(20_000);
  behind.cut();
  b.add(...numbered(40, 'Late'));
  await wait(20_000);
  await behind.workspace.close();
  await a.phone.relaunch();
  await wait(20_000);
  expect(a.titles()).toEqual(b.titles());
});

it('lets the user discard a stuck write, and sends the rest', async () => {
  const { a, b, wait } = await twoPhones();
  a.cut(503);
  a.add('Stuck', 'Fine');
  await wait();
  a.workspace.discard([a.workspace.outbox.head!.key]);
  await a.reconnect();
  expect([a.titles(), b.titles()]).toEqual([['Fine'], ['Fine']]);
});

it('downloads afresh in a new generation, and keeps its unsent edits', async () => {
  const { a, wait } = await twoPhones();
  const [lost] = a.add('Not in the backup');
  await wait();
  a.cut();
  a.add('Unsent');
  const database = server.app.get(Database);
  await database.run((sql) => sql.query('DELETE FROM records WHERE id = ?', [lost]));
  Object.assign(database, { generation: 'restored' });
  await a.reconnect();
  await a.phone.relaunch();
  expect([a.titles(), a.state().waiting]).toEqual([['Unsent'], 0]);
});

it('drops what was deleted while its user was out of the household', async () => {
  const { a, b, wait, household } = await twoPhones();
  const ids = a.add('Gone meanwhile');
  await wait();
  await b.workspace.close();
  await b.client.leave();
  deleteRecords(a.workspace, 'task', ids);
  await wait();
  await b.client.join((await a.client.see(household.id)).inviteCode);
  await b.phone.relaunch();
  await wait();
  expect(b.titles()).toEqual([]);
});

it('tells the loser of two claims at once', async () => {
  const { a, b, hold, wait, household } = await twoPhones();
  const third = await server.user('Cy');
  await third.join(household.inviteCode);
  const c = await hold(third);
  const wish = createRecord(a.workspace, 'wish', { title: 'Tea', points: 5 });
  await wait();
  for (const rival of [b, c]) stepWish(rival.workspace, wish, 'claim');
  await wait();
  expect([...b.told(), ...c.told()]).toEqual([
    { action: 'Claim “Tea”', place: '', text: '', reason: 'This wish is already claimed' },
  ]);
});
