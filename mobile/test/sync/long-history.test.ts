import { DAY_MS } from '@couples/domain';
import { expect, it } from 'vitest';
import { moveTask, placeOf } from '../../src/screens/tasks/task-edits';
import { patchRecords } from '../../src/sync/edits';
import { contentsOf, tasksOf } from './support/contents';
import { twoPhones } from './support/two-phones';

async function withHistory() {
  const phones = await twoPhones();
  const { a, b, toDo, wait } = phones;
  await b.workspace.close();
  const old = await b.client.createMany('task', Array(1500).fill({ listId: toDo, title: 'Old', status: 'done' }));
  a.add('Job');
  a.addSteps('Job', 'One', 'Two');
  a.toggle('One');
  await wait();
  return { ...phones, old };
}

it('shows a new phone the open tasks first, and a partner’s edit while the history follows', async () => {
  const { a, b, hold, wait, world } = await withHistory();
  world.lag = 500;
  const fresh = await hold(b.client);
  while (!fresh.state().hasCurrent) await wait(100);
  expect([fresh.task('Job'), tasksOf(fresh.workspace.view).length]).toMatchObject([{ done: 1, total: 2 }, 3]);
  a.add('Live');
  while (!fresh.task('Live')) await wait(100);
  expect(fresh.state()).toMatchObject({ isWhole: false, progress: expect.closeTo(0.66, 1) });
  await wait();
  expect(contentsOf(fresh.workspace.view)).toEqual(contentsOf(a.workspace.view));
});

it('starts from the current records in its cache, and takes news before it has read the rest', async () => {
  const { a, b, wait, old, hold } = await withHistory();
  await a.workspace.close();
  await b.client.delete('tasks', old[0]);
  await b.client.patch('tasks', old[1], { title: 'Reopened', status: 'open' });
  await a.phone.relaunch();
  expect([a.state().isWhole, a.task('Job').done, tasksOf(a.workspace.view).length]).toEqual([false, 1, 3]);
  await wait(590);
  expect([a.state().isWhole, a.task('Reopened').status]).toEqual([false, 'open']);

  const fresh = await hold(b.client);
  await wait();
  expect([a.state().isWhole, contentsOf(a.workspace.view)]).toEqual([true, contentsOf(fresh.workspace.view)]);
  await a.goOffline();
  await a.phone.relaunch();
  await wait();
  expect(contentsOf(a.workspace.view)).toEqual(contentsOf(fresh.workspace.view));
});

it('fetches everything again when the history in its cache turns out to be damaged', async () => {
  const { a, wait } = await withHistory();
  const whole = contentsOf(a.workspace.view);
  await a.workspace.close();
  a.phone.stored.set(
    [...a.phone.stored.keys()].find((key) => key.endsWith('cache/100'))!,
    '{',
  );
  await a.phone.relaunch();
  await wait();
  expect(contentsOf(a.workspace.view)).toEqual(whole);
});

it('sends 200 queued edits in one request, and then acknowledges them', async () => {
  const { a, b, wait, network } = await twoPhones();
  await a.goOffline();
  const titles = Array.from({ length: 200 }, (_, n) => `Task ${n}`);
  for (const title of titles) a.add(title);
  await wait();
  await a.reconnect();
  expect(b.titles()).toEqual(titles);
  expect(network.writePaths.map((path) => path.split('/').at(-1))).toEqual(['writes', 'acknowledge']);
});

it('dates an offline edit rightly once the server’s clock, a year ahead, has been corrected', async () => {
  const { a, b, wait } = await twoPhones();
  const ids = a.add('Trip');
  await wait();
  await a.goOffline();
  a.phone.clockError = 365 * DAY_MS;
  patchRecords(a.workspace, 'task', ids, { title: 'Earlier' });
  await wait();
  patchRecords(b.workspace, 'task', ids, { title: 'Later' });
  await a.reconnect();
  expect(a.titles()).toEqual(['Later']);
});

it.each([1e15, -1e15])('still adds and reorders beside a task whose order is %d', async (order) => {
  const { a, b, wait, toDo } = await twoPhones();
  await b.client.create('tasks', { listId: toDo, title: 'Far', order }, { editedAt: 1 });
  await a.reconnect();
  a.add('One');
  a.add('Two', 'Three');
  expect(a.titles()).toEqual(['Far', 'One', 'Two', 'Three']);
  moveTask(a.workspace, a.task('Two').id, placeOf(a.task('Two')), null);
  moveTask(a.workspace, a.task('One').id, placeOf(a.task('One')), a.task('Three').id);
  await wait();
  expect([b.titles(), a.told()]).toEqual([['Two', 'Far', 'Three', 'One'], []]);
});
