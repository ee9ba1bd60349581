import { describe, expect, it } from 'vitest';
import { addItems, clearBought } from '../../src/screens/shopping/item-edits';
import { moveTask, placeOf, uncheckAll, under } from '../../src/screens/tasks/task-edits';
import { stepWish } from '../../src/screens/wishes/wish-edits';
import { createRecord, deleteRecords, patchRecords } from '../../src/sync/edits';
import { twoPhones } from './support/two-phones';

async function withCart(...names: string[]) {
  const phones = await twoPhones();
  const { a, groceries, wait } = phones;
  const ids = addItems(a.workspace, groceries, names);
  patchRecords(a.workspace, 'shoppingItem', ids, { bought: true });
  await wait();
  return { ...phones, ids };
}

async function withJob(done: number, total: number) {
  const phones = await twoPhones();
  const { a, b, wait } = phones;
  const steps = Array.from({ length: total }, (_, n) => String(n + 1));
  a.add('Job');
  a.addSteps('Job', ...steps);
  await wait();
  for (const [n, step] of steps.slice(0, done).entries()) (n % 2 ? a : b).toggle(step);
  await wait();
  return phones;
}

describe('Clear bought', () => {
  it('leaves what the partner has put back on To buy, and clears the rest', async () => {
    const { a, b, wait, groceries, ids } = await withCart('Tea', 'Milk', 'Eggs');
    await a.goOffline();
    clearBought(a.workspace, groceries);
    patchRecords(b.workspace, 'shoppingItem', [ids[0]], { bought: false });
    await wait();
    await a.reconnect();
    expect([a.items(), b.items(), a.told()]).toEqual([['Tea'], ['Tea'], []]);
  });

  it('leaves what the partner has typed in, and says so', async () => {
    const { a, b, wait, groceries, ids } = await withCart('Tea', 'Milk');
    await a.goOffline();
    clearBought(a.workspace, groceries);
    patchRecords(b.workspace, 'shoppingItem', [ids[0]], { note: 'Wrong kind, return it' });
    await wait();
    await a.reconnect();
    expect(b.items()).toEqual(['Tea']);
    expect(a.told()).toMatchObject([
      { action: 'Clear “Tea”', place: 'Groceries', reason: 'Ben typed in this item meanwhile, so it was kept' },
    ]);
  });

  it.each(['b a u', 'a b u', 'a u b'])('stays cleared when one of two who cleared undoes it (%s)', async (order) => {
    const { a, b, wait, groceries } = await withCart('Tea', 'Milk');
    for (const phone of [a, b]) await phone.goOffline();
    clearBought(b.workspace, groceries);
    const { undo } = clearBought(a.workspace, groceries);
    for (const turn of order.split(' ')) {
      if (turn === 'u') undo();
      await (turn === 'b' ? b : a).reconnect();
    }
    await wait();
    expect([a.items(), b.items(), a.told(), b.told()]).toEqual([[], [], [], []]);
  });

  it('makes no card of a tick on an item that both cleared', async () => {
    const { a, b, wait, groceries } = await twoPhones();
    const ids = addItems(a.workspace, groceries, ['Tea']);
    await wait();
    await a.goOffline();
    for (const { workspace } of [a, b]) {
      patchRecords(workspace, 'shoppingItem', ids, { bought: true });
      clearBought(workspace, groceries);
    }
    await wait();
    await a.reconnect();
    expect([a.items(), a.told(), a.state().waiting]).toEqual([[], [], 0]);
  });
});

describe('a deletion', () => {
  type Phone = Awaited<ReturnType<typeof twoPhones>>['b'];
  const edit = (b: Phone, title: string, fields: object) =>
    patchRecords(b.workspace, 'task', [b.task(title).id], fields);

  it.each([
    ['added to', (b: Phone) => b.addSteps('Job', 'New')],
    ['added to', (b: Phone) => moveTask(b.workspace, b.add('Other')[0], under(b.task('Job')))],
    ['typed in', (b: Phone) => edit(b, 'Job', { note: 'Ring first' })],
    ['typed in', (b: Phone) => edit(b, '2', { title: 'Two' })],
    ['reopened something in', (b: Phone) => b.toggle('1')],
    ['changed', (b: Phone) => edit(b, 'Job', { dueAt: 5 })],
  ])('keeps what the partner has %s, until it is made anyway', async (deed, work) => {
    const { a, b, wait } = await withJob(1, 3);
    await a.goOffline();
    deleteRecords(a.workspace, 'task', [a.task('Job').id]);
    work(b);
    await wait();
    await a.reconnect();
    expect([a.titles(), b.titles()]).toEqual([['Job'], ['Job']]);
    expect(a.told()).toMatchObject([
      { action: 'Delete “Job”', reason: `Ben ${deed} this task meanwhile, so it was kept` },
    ]);

    a.workspace.refusals.retry(a.workspace.outbox.refusals());
    await wait();
    expect([b.titles(), a.told().length]).toEqual([['Job'], 1]);
    a.workspace.refusals.overrule(a.workspace.outbox.refusals(), 'changed');
    await wait();
    expect([b.titles(), a.told()]).toEqual([[], []]);
  });

  it('goes ahead after a mere tick or reorder, a tick that was undone, and the phone’s own additions', async () => {
    const { a, b, wait } = await withJob(1, 3);
    await a.goOffline();
    edit(a, 'Job', { note: 'Mine' });
    deleteRecords(a.workspace, 'task', [a.task('Job').id]);
    b.toggle('2');
    moveTask(b.workspace, b.task('3').id, placeOf(b.task('3')), null);
    const { undo } = b.toggle('3');
    await wait();
    undo();
    await wait();
    await a.reconnect();
    expect([b.titles(), a.told()]).toEqual([[], []]);
  });

  it('keeps a list that the partner added to while the question was open', async () => {
    const { a, b, wait, groceries } = await twoPhones();
    const glance = a.workspace.glance(groceries);
    addItems(b.workspace, groceries, ['Tea']);
    await wait();
    deleteRecords(a.workspace, 'list', [groceries], glance);
    await wait();
    expect([a.items(), a.told()]).toMatchObject([
      ['Tea'],
      [{ reason: 'Ben added to this list meanwhile, so it was kept' }],
    ]);
  });

  it('waits when the move that was to save something from it is refused', async () => {
    const { a, b, wait, toDo } = await twoPhones();
    const [id] = a.add('Keep me');
    const other = createRecord(a.workspace, 'list', { kind: 'task', name: 'Other' });
    await wait();
    await a.goOffline();
    moveTask(a.workspace, id, { listId: other, parentTaskId: null });
    deleteRecords(a.workspace, 'list', [toDo]);
    deleteRecords(b.workspace, 'list', [other]);
    await wait();
    await a.reconnect();
    expect([b.titles(), a.told().map(({ action }) => action)]).toEqual([
      ['Keep me'],
      ['Move “Keep me”', 'Delete “To do”'],
    ]);
  });
});

it.each(['promotes a step', 'moves a task'])(
  'leaves it where the partner put it when they %s and it is reordered',
  async (how) => {
    const { a, b, wait, toDo } = await withJob(0, 3);
    a.add('Last');
    const other = createRecord(b.workspace, 'list', { kind: 'task', name: 'Other' });
    await wait();
    await a.goOffline();
    const title = how === 'promotes a step' ? '3' : 'Last';
    moveTask(b.workspace, b.task(title).id, { listId: title === '3' ? toDo : other, parentTaskId: null });
    await wait();
    const { listId, parentTaskId, order } = b.task(title);
    moveTask(a.workspace, a.task(title).id, placeOf(a.task(title)), null);
    await a.reconnect();
    for (const phone of [a, b]) expect(phone.task(title)).toMatchObject({ listId, parentTaskId, order });
  },
);

describe('Undo', () => {
  const orders = ['b a u', 'a b u', 'a u b', 'u a b'];

  it.each(
    orders.flatMap((order) => [
      [order, 'before'],
      [order, 'after'],
    ]),
  )('of a stray tick on the parent keeps the partner’s tick (%s, ticked %s)', async (order, when) => {
    const { a, b, wait } = await withJob(2, 5);
    for (const phone of [a, b]) await phone.goOffline();
    if (when === 'before') b.toggle('3');
    await wait();
    const { undo } = a.toggle('Job');
    await wait();
    if (when === 'after') b.toggle('3');
    const { doneAt } = b.task('3');
    await wait();
    for (const turn of order.split(' ')) {
      if (turn === 'u') undo();
      await (turn === 'b' ? b : a).reconnect();
    }
    for (const { task } of [a, b]) {
      expect(task('Job')).toMatchObject({ status: 'open', done: 3, total: 5 });
      expect(task('3')).toMatchObject({ doneBy: b.client.id, doneAt });
    }
  });

  it('of Uncheck all gives each step back to who finished it, and when, also offline', async () => {
    const { a, b, wait } = await withJob(3, 3);
    const credits = ({ task }: typeof a) =>
      ['Job', '1', '2', '3'].map((title) => [task(title).doneBy, task(title).doneAt]);
    const before = credits(a);
    const { undo } = uncheckAll(a.workspace, a.task('Job'));
    await wait();
    await a.goOffline();
    undo();
    expect(credits(a)).toEqual(before);
    await a.reconnect();
    expect([credits(a), credits(b)]).toEqual([before, before]);
  });

  it.each(['Moved', 'Target'])('of nesting gives the target its status back, when %s is the done one', async (done) => {
    const { a, b, wait } = await twoPhones();
    a.add('Moved', 'Target');
    await wait();
    b.toggle(done);
    await wait();
    const before = [b.task('Moved'), b.task('Target')];
    const { undo } = moveTask(a.workspace, a.task('Moved').id, under(a.task('Target')));
    await wait();
    expect(b.task('Target').status).not.toBe(before[1].status);
    undo();
    await wait();
    expect([b.task('Moved'), b.task('Target')]).toEqual(before);
  });

  it('leaves what the partner has changed since', async () => {
    const { a, b, wait } = await twoPhones();
    const [id] = a.add('Wander');
    const [first, second] = ['1', '2'].map((name) => createRecord(a.workspace, 'list', { kind: 'task', name }));
    const { undo } = moveTask(a.workspace, id, { listId: first, parentTaskId: null });
    await wait();
    moveTask(b.workspace, id, { listId: second, parentTaskId: null });
    await wait();
    undo();
    await wait();
    expect(a.task('Wander').listId).toBe(second);
  });

  it('by both of the same tick leaves it unticked', async () => {
    const { a, b, wait } = await withJob(0, 2);
    const ticks = [a.toggle('1'), b.toggle('1')];
    for (const { undo } of ticks) {
      await wait();
      undo();
    }
    await wait();
    expect([a.task('1').status, b.task('1').doneBy]).toEqual(['open', null]);
  });
});

describe('a wish step', () => {
  async function withWish() {
    const phones = await twoPhones();
    const id = createRecord(phones.a.workspace, 'wish', { title: 'Massage', points: 50 });
    await phones.wait();
    return { ...phones, id, wish: () => phones.a.workspace.view.get('wish', id) };
  }

  it('does not bind the claimer to points that they had not seen', async () => {
    const { a, b, wait, id, wish } = await withWish();
    await b.goOffline();
    stepWish(b.workspace, id, 'claim');
    patchRecords(a.workspace, 'wish', [id], { points: 1 });
    await wait();
    await b.reconnect();
    expect(wish()).toMatchObject({ status: 'open', points: 1 });
    expect(b.told()).toMatchObject([{ reason: 'Since you saw this wish, its points have changed to 1' }]);
  });

  it('does not erase a fulfilment that the wisher had not seen', async () => {
    const { a, b, wait, id, wish } = await withWish();
    stepWish(b.workspace, id, 'claim');
    await wait();
    await a.goOffline();
    stepWish(a.workspace, id, 'reopen');
    stepWish(b.workspace, id, 'fulfil');
    await wait();
    await a.reconnect();
    expect([wish()?.status, a.told()[0].reason]).toEqual([
      'fulfilled',
      'Since you saw this wish, it has been fulfilled',
    ]);
  });

  it('follows the phone’s own earlier step, and its ledger entry keeps the id that the phone gave it', async () => {
    const { a, b, id } = await withWish();
    await b.goOffline();
    for (const step of ['claim', 'fulfil'] as const) stepWish(b.workspace, id, step);
    await b.reconnect();
    stepWish(a.workspace, id, 'confirm');
    const [shownAtOnce] = a.workspace.view.within('pointsEntry');
    await a.reconnect();
    expect(await b.client.all('pointsEntry')).toMatchObject([{ id: shownAtOnce.id, points: 50 }]);
  });
});

it('keeps each of two offline pastes together', async () => {
  const { a, b, groceries } = await twoPhones();
  for (const [name, phone] of Object.entries({ a, b })) {
    await phone.goOffline();
    phone.add(`${name}1`, `${name}2`, `${name}3`);
    addItems(phone.workspace, groceries, [`${name}1`, `${name}2`, `${name}3`]);
  }
  for (const phone of [a, b]) await phone.reconnect();
  for (const rows of [a.titles(), a.items()]) expect(rows.join()).toMatch(/^(a1,a2,a3,b1,b2,b3|b1,b2,b3,a1,a2,a3)$/);
});
