import { describe, expect, it } from 'vitest';
import { addItems } from '../../src/screens/shopping/item-edits';
import { addToList, moveTask, placeOf, under } from '../../src/screens/tasks/task-edits';
import { createRecord, deleteRecords, patchRecords } from '../../src/sync/edits';
import type { Workspace } from '../../src/sync/workspace';
import { server, twoPhones } from './support/two-phones';

const newList = (workspace: Workspace, name: string, shared: boolean, kind: 'task' | 'shopping' = 'task') =>
  createRecord(workspace, 'list', { kind, name, shared });
const setShared = (workspace: Workspace, id: string, shared: boolean) =>
  patchRecords(workspace, 'list', [id], { shared });
const moveTo = (workspace: Workspace, id: string, listId: string) =>
  moveTask(workspace, id, { listId, parentTaskId: null });

describe('a second phone that saw a task as shared', () => {
  it.each(['reorders', 'moves'])('does not share it when it %s it', async (how) => {
    const { a, b, secondPhone, wait } = await twoPhones();
    const [, id] = a.add('First', 'Party');
    const [mine, ours] = [newList(a.workspace, 'Mine', false), newList(a.workspace, 'Ours', true)];
    const tablet = await secondPhone(a);
    await tablet.goOffline();
    moveTo(a.workspace, id, mine);
    patchRecords(a.workspace, 'task', [id], { note: 'A kitten' });
    await wait();
    if (how === 'moves') moveTo(tablet.workspace, id, ours);
    else moveTask(tablet.workspace, id, placeOf(tablet.task('Party')), null);
    await tablet.reconnect();
    expect([b.titles(), tablet.task('Party').listId]).toEqual([['First'], mine]);
    expect(b.heard()).not.toContain('kitten');
    expect(tablet.told().map(({ reason }) => reason)).toEqual(
      how === 'moves' ? ['You made this task private meanwhile, so it was not shared'] : [],
    );
  });
});

describe('sharing a list', () => {
  it('is refused if private text has been added since the phone saw it, and then goes through once seen', async () => {
    const { a, b, secondPhone, wait } = await twoPhones();
    const mine = newList(a.workspace, 'Mine', false);
    const tablet = await secondPhone(a);
    await tablet.goOffline();
    addToList(tablet.workspace, mine, ['Own words']);
    setShared(tablet.workspace, mine, true);
    addToList(a.workspace, mine, ['A kitten']);
    await wait();
    await tablet.reconnect();
    expect(b.heard()).not.toMatch(/kitten|Mine|Own words/);
    expect(tablet.told()).toMatchObject([
      { action: 'Share “Mine”', reason: 'You added private text to this list meanwhile, so it was not shared' },
    ]);
    setShared(tablet.workspace, mine, true);
    await wait();
    expect(b.task('A kitten').listId).toBe(mine);
  });

  it('waits when the tidying before it is refused', async () => {
    const { a, b, secondPhone, wait } = await twoPhones();
    const [mine, attic] = [newList(a.workspace, 'Mine', false), newList(a.workspace, 'Attic', false)];
    const [id] = addToList(a.workspace, mine, ['A kitten']);
    const tablet = await secondPhone(a);
    await a.goOffline();
    moveTo(a.workspace, id, attic);
    setShared(a.workspace, mine, true);
    deleteRecords(tablet.workspace, 'list', [attic]);
    await wait();
    await a.reconnect();
    expect([b.heard().includes('kitten'), a.told().length]).toEqual([false, 2]);
  });

  it('does not let the Undo of a private deletion follow it', async () => {
    const { a, b, wait } = await twoPhones();
    const mine = newList(a.workspace, 'Mine', false);
    const ids = addToList(a.workspace, mine, ['A kitten']);
    await wait();
    const { undo } = deleteRecords(a.workspace, 'task', ids);
    setShared(a.workspace, mine, true);
    await wait();
    expect(undo).toThrow('is shared now');
    await wait();
    expect(b.heard()).not.toContain('kitten');
  });
});

describe('going private covers what is unsent', () => {
  it('for a list made as shared, also across a restart, and says that it is not private yet', async () => {
    const { a, b } = await twoPhones();
    await a.goOffline();
    const gifts = newList(a.workspace, 'Gifts', true, 'shopping');
    addItems(a.workspace, gifts, ['Watch']);
    await a.phone.relaunch();
    setShared(a.workspace, gifts, false);
    await a.phone.relaunch();
    expect(a.workspace.view.isPrivateOnceSent(gifts)).toBe(true);
    await a.reconnect();
    expect(b.heard()).not.toMatch(new RegExp(`Gifts|Watch|notification|${gifts}`));
    expect([a.workspace.view.isPrivateOnceSent(gifts), a.told()]).toEqual([false, []]);
    expect(await a.client.all('shoppingItem')).toMatchObject([{ name: 'Watch' }]);
  });

  it.each([0, 1, 2, 3, 4])(
    'wholly or not at all when the app is killed %i writes into storing that',
    async (writes) => {
      const { a, b, world, wait } = await twoPhones();
      await a.goOffline();
      const [id] = a.add('Watch');
      const mine = newList(a.workspace, 'Mine', false);
      await wait();
      world.isFaulty = true;
      a.phone.killAfter(writes);
      moveTo(a.workspace, id, mine);
      await wait(0);
      world.isFaulty = false;
      await wait();
      const isPrivate = a.task('Watch').listId === mine;
      await a.reconnect();
      expect([isPrivate, b.heard().includes('Watch'), a.told()]).toEqual([writes > 0, writes === 0, []]);
    },
  );

  it('for a list shared by mistake', async () => {
    const { a, b, wait } = await twoPhones();
    const gifts = newList(a.workspace, 'Gifts', false);
    addToList(a.workspace, gifts, ['Watch']);
    await wait();
    await a.goOffline();
    setShared(a.workspace, gifts, true);
    addToList(a.workspace, gifts, ['Ring']);
    setShared(a.workspace, gifts, false);
    await a.reconnect();
    expect(b.heard()).not.toMatch(/Gifts|Watch|Ring/);
    expect([(await a.client.all('task')).length, a.told()]).toEqual([2, []]);
  });

  it.each(['sent', 'unsent'])(
    'for a task, itself %s, moved to a list made after it; and Undo brings it back',
    async (state) => {
      const { a, b, wait } = await twoPhones();
      if (state === 'unsent') await a.goOffline();
      const [id] = a.add('Party');
      await wait();
      await a.goOffline();
      patchRecords(a.workspace, 'task', [id], { note: 'A kitten' });
      patchRecords(a.workspace, 'task', a.addSteps('Party', 'Basket'), { assigneeId: b.client.id });
      const { undo } = moveTo(a.workspace, id, newList(a.workspace, 'Mine', false));
      await a.reconnect();
      expect(b.heard()).not.toMatch(state === 'sent' ? /kitten|Basket/ : /Party|kitten|Basket/);
      expect([a.task('Party').note, a.titles('Party'), a.told()]).toEqual(['A kitten', ['Basket'], []]);
      undo();
      await wait();
      expect([b.titles(), b.task('Basket').assigneeId]).toEqual([['Party'], b.client.id]);
    },
  );

  it.each(['sent', 'unsent'])('for a task, itself %s, moved out of a list whose sharing is unsent', async (state) => {
    const { a, b, wait } = await twoPhones();
    const plans = newList(a.workspace, 'Plans', false);
    await wait();
    if (state === 'unsent') await a.goOffline();
    const [id] = addToList(a.workspace, plans, ['A kitten', 'Bins']);
    a.addSteps('A kitten', 'Basket');
    await wait();
    await a.goOffline();
    setShared(a.workspace, plans, true);
    moveTo(a.workspace, id, newList(a.workspace, 'Mine', false));
    await a.reconnect();
    expect(b.heard()).not.toMatch(/kitten|Basket/);
    expect([b.task('Bins').listId, a.titles('A kitten'), a.told()]).toEqual([plans, ['Basket'], []]);
  });

  it('but leaves the partner’s task alone if it was moved out first', async () => {
    const { a, b, wait, toDo } = await twoPhones();
    const plans = newList(a.workspace, 'Plans', true);
    const ids = addToList(a.workspace, plans, ['Bins']);
    patchRecords(a.workspace, 'task', ids, { assigneeId: b.client.id });
    await wait();
    await a.goOffline();
    addToList(a.workspace, plans, ['A kitten']);
    moveTo(a.workspace, ids[0], toDo);
    setShared(a.workspace, plans, false);
    await a.reconnect();
    expect([b.task('Bins').assigneeId, b.heard().includes('kitten'), a.told()]).toEqual([b.client.id, false, []]);
  });

  it('and goes next after a write that may have been sent, which stays as it is', async () => {
    const { a, b, wait } = await twoPhones();
    a.cut('losingReplies');
    const gifts = newList(a.workspace, 'Gifts', true);
    await wait(1000);
    const [sent] = a.workspace.outbox.pending();
    a.add('Unrelated');
    addToList(a.workspace, gifts, ['Watch']);
    setShared(a.workspace, gifts, false);
    expect(a.workspace.outbox.pending().slice(0, 2)).toMatchObject([sent, { write: { fields: { shared: false } } }]);
    await a.reconnect();
    expect([b.heard().includes('Watch'), b.titles(), a.told()]).toEqual([false, ['Unrelated'], []]);
  });

  it('also for another tab that had read the queue before', async () => {
    const { a, b, hold, wait, network } = await twoPhones();
    await a.goOffline();
    const gifts = newList(a.workspace, 'Gifts', true);
    await wait();
    await hold(a.client, a.phone.stored);
    setShared(a.workspace, gifts, false);
    await a.workspace.close();
    network.conditions.clear();
    await wait(30_000);
    expect([b.heard().includes('Gifts'), (await a.client.see(gifts)).shared]).toEqual([false, false]);
  });
});

describe('something made and deleted before it was sent', () => {
  it('never reaches the server, and Undo still brings it back', async () => {
    const { a, b, wait } = await twoPhones();
    await a.goOffline();
    const ids = a.add('Rash words');
    a.addSteps('Rash words', 'Rash step', 'Rash end');
    a.toggle('Rash words');
    const { undo } = deleteRecords(a.workspace, 'task', ids);
    expect(a.state().waiting).toBe(0);
    await a.reconnect();
    expect(await server.dump()).not.toContain('Rash');
    undo();
    await wait();
    expect(b.task('Rash words')).toMatchObject({ done: 2, total: 2 });
  });

  it('takes with it what was moved in, and leaves what was moved out', async () => {
    const { a, b, wait, toDo } = await twoPhones();
    const [old] = a.add('Old');
    await wait();
    await a.goOffline();
    const ids = a.add('Hasty words');
    const [step] = a.addSteps('Hasty words', 'Keeper');
    moveTask(a.workspace, old, under(a.task('Hasty words')));
    moveTo(a.workspace, step, toDo);
    deleteRecords(a.workspace, 'task', ids);
    await a.reconnect();
    expect([b.titles(), a.told(), (await server.dump()).includes('Hasty')]).toEqual([['Keeper'], [], false]);
  });
});

it('keeps the private mark on a retry, and drops it only when told to', async () => {
  const { a, b, secondPhone, wait } = await twoPhones();
  const mine = newList(a.workspace, 'Mine', false);
  const tablet = await secondPhone(a);
  await tablet.goOffline();
  addToList(tablet.workspace, mine, ['A kitten']);
  setShared(a.workspace, mine, true);
  await wait();
  await tablet.reconnect();
  const { refusals, outbox } = tablet.workspace;
  expect(refusals.retry(outbox.refusals())).toMatchObject([{ reason: 'shared' }]);
  await wait();
  expect(b.heard()).not.toContain('kitten');
  refusals.overrule(outbox.refusals(), 'shared');
  await wait();
  expect(b.task('A kitten').listId).toBe(mine);
});
