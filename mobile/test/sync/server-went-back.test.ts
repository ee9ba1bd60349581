import { DAY_MS } from '@couples/domain';
import { describe, expect, it, vi } from 'vitest';
import { Housekeeping } from '../../../backend/src/sync/housekeeping.ts';
import { addItems } from '../../src/screens/shopping/item-edits';
import { addToList, moveTask } from '../../src/screens/tasks/task-edits';
import { stepWish } from '../../src/screens/wishes/wish-edits';
import { offerToBringOver } from '../../src/session/bring-over';
import { createRecord, deleteRecords, patchRecords } from '../../src/sync/edits';
import { Workspace } from '../../src/sync/workspace';
import { backUp } from './support/backups';
import { contentsOf, tasksOf } from './support/contents';
import { MemoryStorage } from './support/memory-storage';
import { offlinePorts } from './support/offline-ports';
import { server, twoPhones } from './support/two-phones';

type Phone = Awaited<ReturnType<typeof twoPhones>>['a'];
const NOTICING_MS = 60_000;

const offerOn = ({ workspace }: Phone) => workspace.recovery.store.getState().offer;
const counts = (phone: Phone) => [offerOn(phone)?.ready.length ?? 0, offerOn(phone)?.left.length ?? 0];

describe.each(['restore', 'snapshot'] as const)('after a %s', (how) => {
  it('both phones offer what is newer, deletions too, and both putting it back makes it as it was', async () => {
    const { a, b, wait, groceries } = await twoPhones();
    const [edited, doomed] = a.add('Edited', 'Doomed');
    await wait();
    const goBack = await backUp(server);
    a.add('Job');
    a.addSteps('Job', 'One', 'Two');
    await wait();
    b.toggle('One');
    patchRecords(a.workspace, 'task', [edited], { note: 'Crossed' });
    patchRecords(b.workspace, 'task', [edited], { note: 'Newer', assigneeId: a.client.id });
    deleteRecords(b.workspace, 'task', [doomed]);
    addItems(b.workspace, groceries, ['Tea']);
    addToList(b.workspace, createRecord(b.workspace, 'list', { kind: 'task', name: 'Ben’s' }), ['His']);
    createRecord(a.workspace, 'event', { title: 'Party', date: '2027-06-10' });
    await wait();
    const asItWas = contentsOf(a.workspace.view);

    await goBack(how);
    await wait(NOTICING_MS);
    await a.phone.relaunch();
    await wait();
    expect([a.titles(), counts(a), counts(b)]).toEqual([
      ['Edited', 'Doomed'],
      [9, 0],
      [9, 0],
    ]);
    const heard = b.heard().length;
    for (const { workspace } of [a, b]) workspace.recovery.accept();
    await wait();
    for (const phone of [a, b]) {
      expect(contentsOf(phone.workspace.view)).toEqual(asItWas);
      expect([offerOn(phone), phone.told(), phone.storedText().includes('/lost/')]).toEqual([undefined, [], false]);
    }
    expect(b.heard().slice(heard)).not.toContain('notification');
  });

  it('a phone notices also once the server has taken new writes, and its copy loses to those', async () => {
    const { a, b, wait } = await twoPhones();
    const [id] = a.add('Old');
    await wait();
    const goBack = await backUp(server);
    patchRecords(a.workspace, 'task', [id], { title: 'Lost', dueAt: 5 });
    await wait();
    await a.goOffline();
    await goBack(how);
    await wait(NOTICING_MS);
    b.workspace.recovery.dismiss();
    patchRecords(b.workspace, 'task', [id], { title: 'Later', note: 'Also later' });
    await a.reconnect(NOTICING_MS);
    a.workspace.recovery.accept();
    await wait();
    expect(b.task('Later')).toMatchObject({ dueAt: 5, note: 'Also later', keptTexts: [{ value: 'Lost' }] });
    expect(offerOn(a)).toBeUndefined();
  });
});

it('notices a snapshot even after a wrong clock has moved the feed into the future', async () => {
  const { a, wait, world, toDo } = await twoPhones();
  world.now += 365 * DAY_MS;
  await a.client.create('tasks', { listId: toDo, title: 'Future' }, { editedAt: 1 });
  world.now -= 365 * DAY_MS;
  const goBack = await backUp(server);
  a.add('Lost');
  await wait();
  await a.goOffline();
  await goBack('snapshot');
  await a.client.createMany('task', Array(5).fill({ listId: toDo, title: 'New' }));
  await a.reconnect(NOTICING_MS);
  expect(counts(a)).toEqual([1, 0]);
});

it('makes private again, unasked, what went private since, and shares nothing', async () => {
  const { a, b, wait } = await twoPhones();
  const [hidden, shown] = [true, false].map((shared) =>
    createRecord(a.workspace, 'list', { kind: 'task', name: 'List', shared }),
  );
  addToList(a.workspace, hidden, ['Was shared']);
  addToList(a.workspace, shown, ['Was private']);
  const [moved] = a.add('Moved');
  await wait();
  const goBack = await backUp(server);
  patchRecords(a.workspace, 'list', [hidden], { shared: false });
  patchRecords(a.workspace, 'list', [shown], { shared: true });
  const listId = createRecord(a.workspace, 'list', { kind: 'task', name: 'Mine', shared: false });
  moveTask(a.workspace, moved, { listId, parentTaskId: null });
  addToList(a.workspace, hidden, ['A kitten']);
  await wait();
  await a.goOffline();
  addToList(a.workspace, hidden, ['A puppy']);
  await goBack();
  await a.reconnect(NOTICING_MS);
  expect([tasksOf(b.workspace.view), a.told()]).toEqual([[], []]);

  for (const { workspace } of [a, b]) workspace.recovery.accept();
  await wait(NOTICING_MS);
  expect([tasksOf(b.workspace.view), tasksOf(a.workspace.view).length]).toEqual([[], 5]);
  expect(b.heard()).not.toMatch(/kitten|puppy/);
});

it('leaves a partner’s check-ins and steps to their phone, and points until both have taken theirs', async () => {
  const { a, b, wait } = await twoPhones();
  const goBack = await backUp(server);
  createRecord(b.workspace, 'checkIn', { amount: 42.5, currency: 'EUR' });
  const wish = createRecord(a.workspace, 'wish', { title: 'Tea', points: 5 });
  for (const [phone, step] of [
    [b, 'claim'],
    [b, 'fulfil'],
    [a, 'confirm'],
  ] as const) {
    await wait();
    stepWish(phone.workspace, wish, step);
  }
  await wait();
  const [checkIn] = a.workspace.view.within('checkIn');
  await goBack();
  await wait(NOTICING_MS);

  a.workspace.recovery.accept();
  await wait();
  expect([counts(a), await a.client.all('checkIn'), await a.client.all('pointsEntry')]).toEqual([[0, 2], [], []]);
  b.workspace.recovery.accept();
  await wait();
  expect([counts(a), counts(b), a.workspace.view.within('checkIn')]).toEqual([[0, 0], [0, 0], [checkIn]]);
  expect(await a.client.all('pointsEntry')).toMatchObject([{ userId: b.client.id, points: 5 }]);
});

it('cannot be used to forge points or a partner’s check-in', async () => {
  const { a, b } = await twoPhones();
  const won = { title: 'Forged', points: 100, status: 'confirmed' };
  const forgeries = [
    ['wish', { ...won, wisherId: b.client.id, claimedBy: a.client.id }],
    ['wish', { ...won, wisherId: a.client.id, claimedBy: b.client.id }],
    ['checkIn', { userId: b.client.id, amount: 1, currency: 'EUR' }],
  ].map(([entity, fields]) => ({
    key: a.workspace.newId(),
    write: { op: 'putBack', entity, id: a.workspace.newId(), fields, editedAt: 1 },
  }));
  expect((await a.client.batch(forgeries)).results).toMatchObject([{ status: 403 }, {}, { status: 403 }]);
  expect([await b.client.all('pointsEntry'), await b.client.all('wish')]).toMatchObject([[], [{ status: 'open' }]]);
});

it.each(['sessionLost', 'membershipLost'])(
  'keeps the copy and the queue when the backup is so old: %s',
  async (stranded) => {
    const { a, hold, wait, household } = await twoPhones();
    const early = await server.user('Cy');
    if (stranded === 'sessionLost') await early.join(household.inviteCode);
    const goBack = await backUp(server);
    const client = stranded === 'sessionLost' ? await server.session(early.id) : early;
    await client.join(household.inviteCode);
    const c = await hold(client);
    await wait();
    c.add('Lost');
    await wait();
    await goBack();
    c.add('Unsent');
    await wait(NOTICING_MS);
    expect([c.titles(), c.state().stranded, c.state().ended, c.state().waiting]).toEqual([
      ['Lost', 'Unsent'],
      stranded,
      undefined,
      1,
    ]);

    await c.workspace.close();
    await early.join(household.inviteCode);
    const back = await hold(early, c.phone.stored);
    await wait(NOTICING_MS);
    back.workspace.recovery.accept();
    await wait();
    expect(a.titles()).toEqual(['Lost', 'Unsent']);
  },
);

it('keeps its copy on another installation, and both partners bring theirs over without duplicates', async () => {
  const goBack = await backUp(server);
  const { a, b, hold, wait, groceries } = await twoPhones();
  const [job] = a.add('Job', 'Finished');
  a.addSteps('Job', 'One', 'Two');
  for (const title of ['One', 'Finished']) a.toggle(title);
  patchRecords(a.workspace, 'task', [job], { assigneeId: b.client.id });
  addItems(a.workspace, groceries, ['Tea']);
  addToList(a.workspace, createRecord(a.workspace, 'list', { kind: 'task', name: 'Mine', shared: false }), [
    'A kitten',
  ]);
  for (const { workspace } of [a, b]) createRecord(workspace, 'checkIn', { amount: 4, currency: 'EUR' });
  await wait();
  const dates = a.workspace.view.within('checkIn').map(({ createdAt }) => createdAt);
  await goBack('newInstallation');
  await wait(NOTICING_MS);
  a.add('Unsent');
  expect([a.state().stranded, a.titles('Job')]).toEqual(['otherServer', ['One', 'Two']]);

  const fresh = await server.couple();
  for (const [old, client] of [
    [a, fresh.a],
    [b, fresh.b],
  ] as const) {
    await old.workspace.close();
    const { workspace } = await hold(client, old.phone.stored);
    await wait();
    const onDone = vi.fn();
    await offerToBringOver(
      new Workspace(old.phone.identity, offlinePorts(new MemoryStorage(old.phone.stored))),
      workspace,
      onDone,
    );
    workspace.recovery.accept();
    await wait();
    expect([workspace.outbox.refusals(), onDone.mock.calls.length]).toEqual([[], 1]);
  }
  const tasks = await fresh.b.all('task');
  expect(tasks.map(({ title }) => title).sort()).toEqual(['Job', 'One', 'Two', 'Unsent']);
  expect(await fresh.b.see(job)).toMatchObject({ listId: fresh.toDo, assigneeId: fresh.b.id, createdBy: fresh.a.id });
  expect([(await fresh.b.all('list')).length, (await fresh.a.all('task')).length]).toEqual([2, 5]);
  expect((await fresh.a.all('checkIn')).map(({ createdAt }) => createdAt).sort()).toEqual(dates);
});

it('downloads afresh after too long away, applies its queue once, and offers nothing back', async () => {
  const { a, b, wait, world } = await twoPhones();
  const ids = a.add('Long gone');
  await wait();
  a.cut('losingReplies');
  a.add('Sent');
  await wait();
  a.add('Unsent');
  await a.workspace.close();
  deleteRecords(b.workspace, 'task', ids);
  await wait();
  await b.workspace.close();
  for (let day = 0; day < 93; day++) {
    await server.app.get(Housekeeping).tidy();
    await world.runFor(DAY_MS);
  }
  await a.phone.relaunch();
  await a.reconnect(NOTICING_MS);
  expect([a.titles(), a.told(), offerOn(a)]).toEqual([['Sent', 'Unsent'], [], undefined]);
});
