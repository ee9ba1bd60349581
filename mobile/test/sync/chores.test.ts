import { dueOn, nextRoundId, orRefusal, REPEAT_UNITS, type Edits } from '@couples/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { editChore, skipRound, stopChore } from '../../src/screens/tasks/chores/chore-edits';
import { addTasks, moveTask, toggleTask, under } from '../../src/screens/tasks/task-edits';
import { createRecord, deleteRecords, patchRecords } from '../../src/sync/edits';
import type { Applied } from '../../src/sync/workspace';
import { assertChoreRules } from './support/chore-rules';
import { tasksOf } from './support/contents';
import { twoPhones } from './support/two-phones';

type Phone = Awaited<ReturnType<typeof twoPhones>>['a'];

const WEEKLY = { every: 1, unit: 'week', from: 'due', zone: 'Europe/Berlin' } as const;

const get = ({ workspace }: Phone, id: string) => workspace.view.get('task', id)!;
const tick = (phone: Phone, id: string) => toggleTask(phone.workspace, get(phone, id));
const edit = ({ workspace }: Phone, id: string, fields: Edits<'task'>) => patchRecords(workspace, 'task', [id], fields);
const roundsOn = ({ workspace }: Phone) =>
  tasksOf(workspace.view)
    .filter(({ parentTaskId }) => !parentTaskId)
    .map(({ dueAt, status }) => `${new Date(dueAt!).toISOString().slice(5, 10)} ${status}`)
    .sort();

async function withChore(...steps: string[]) {
  const phones = await twoPhones();
  const { a, b, toDo, wait } = phones;
  const id = createRecord(a.workspace, 'task', {
    listId: toDo,
    title: 'Bins',
    repeat: WEEKLY,
    ...dueOn('2027-01-11', null),
  });
  a.addSteps('Bins', ...steps);
  await wait(30_000);
  const expectRounds = (...rounds: string[]) => expect([a, b].map(roundsOn)).toEqual([rounds, rounds]);
  return { ...phones, id, next: nextRoundId(id), expectRounds };
}

it('makes one next round when both finish offline, and keeps what each typed in it', async () => {
  const { a, b, id, next, expectRounds } = await withChore('One');
  for (const [phone, note] of [[a, 'Glass'] as const, [b, 'Paper'] as const]) {
    await phone.goOffline();
    tick(phone, id);
    edit(phone, next, { note });
  }
  expectRounds('01-11 done', '01-18 open');
  for (const phone of [b, a]) await phone.reconnect();
  expectRounds('01-11 done', '01-18 open');
  const { note, keptTexts, total } = get(b, next);
  expect([total, [note, ...keptTexts.map(({ value }) => value)].sort()]).toEqual([1, ['Glass', 'Paper']]);
});

it('makes one next round when each ticks a different last step offline', async () => {
  const { a, b, expectRounds } = await withChore('One', 'Two');
  for (const phone of [a, b]) await phone.goOffline();
  a.toggle('One');
  b.toggle('Two');
  for (const phone of [a, b]) await phone.reconnect();
  expectRounds('01-11 done', '01-18 open');
});

it.each([[[]], [['One', 'Two']]])('undoes two finishes in a row, at once and offline (steps: %j)', async (steps) => {
  const { a, id, next, wait, expectRounds } = await withChore(...steps);
  const ticks = [tick(a, id), tick(a, next)];
  await wait();
  expectRounds('01-11 done', '01-18 done', '01-25 open');
  await a.goOffline();
  for (const applied of ticks.reverse()) applied.undo();
  await a.phone.relaunch();
  expect(roundsOn(a)).toEqual(['01-11 open']);
  await a.reconnect();
  expectRounds('01-11 open');
});

it.each(['before', 'after'])('keeps a next round whose note arrives %s the Undo', async (order) => {
  const { a, b, id, next, wait, expectRounds } = await withChore('One');
  const finish = tick(a, id);
  await wait();
  for (const phone of [a, b]) await phone.goOffline();
  edit(b, next, { note: 'Glass too' });
  finish.undo();
  for (const phone of order === 'before' ? [b, a] : [a, b]) await phone.reconnect();
  expectRounds('01-11 open', '01-18 open');
  tick(a, id);
  await wait();
  expectRounds('01-11 done', '01-18 open');
  expect([get(a, next).note, a.told(), b.told()]).toEqual(['Glass too', [], []]);
});

it.each([tick, (phone: Phone, id: string) => skipRound(phone.workspace, id)])(
  'lets a partner’s finish stand when the one who closed the round first takes that back (%#)',
  async (close) => {
    const { a, b, id, wait, expectRounds } = await withChore('One', 'Two');
    await b.goOffline();
    const first = close(a, id);
    await wait();
    tick(b, id);
    await b.reconnect();
    first.undo();
    await wait();
    expectRounds('01-11 done', '01-18 open');
    expect(get(a, id).doneBy).toBe(b.client.id);
  },
);

it('undoes a skip back to the same 1/2', async () => {
  const { a, b, id, wait, expectRounds } = await withChore('One', 'Two');
  a.toggle('One');
  const skip = skipRound(a.workspace, id);
  await wait();
  expectRounds('01-11 done', '01-18 open');
  skip.undo();
  await wait();
  expectRounds('01-11 open');
  expect(get(b, id)).toMatchObject({ done: 1, total: 2 });
});

it('takes an offline stop to the round that is open by then, and its Undo too', async () => {
  const { a, b, id, next, wait, expectRounds } = await withChore('One');
  await b.goOffline();
  const stop = stopChore(b.workspace, id);
  for (const round of [id, next]) tick(a, round);
  await wait();
  await b.reconnect();
  expectRounds('01-11 done', '01-18 done');
  stop.undo();
  await wait();
  expectRounds('01-11 done', '01-18 done', '01-25 open');
});

it('asks before a stop takes text that its writer has not seen', async () => {
  const { a, b, id, next, wait, expectRounds } = await withChore();
  await b.goOffline();
  stopChore(b.workspace, id);
  tick(a, id);
  edit(a, next, { note: 'Glass too' });
  await wait();
  await b.reconnect();
  expect(b.told()).toMatchObject([
    { action: 'Stop “Bins”', reason: 'Ana typed in this task meanwhile, so it was kept' },
  ]);
  b.workspace.refusals.overrule(b.workspace.outbox.refusals(), 'changed');
  await wait();
  expectRounds('01-11 done');
});

it('shows no next round, even offline, for a finished round of a stopped chore', async () => {
  const { a, b, id, next, wait } = await withChore();
  tick(a, id);
  stopChore(a.workspace, next);
  await wait();
  await b.goOffline();
  for (let time = 0; time < 2; time++) tick(b, id);
  expect(roundsOn(b)).toEqual(['01-11 done']);
});

it('keeps unsent text in a next round from the partner when that round goes private', async () => {
  const { a, b, id, next } = await withChore();
  await a.goOffline();
  tick(a, id);
  edit(a, next, { note: 'Hide the ring' });
  const listId = createRecord(a.workspace, 'list', { kind: 'task', name: 'Mine', shared: false });
  moveTask(a.workspace, next, { listId, parentTaskId: null });
  tick(a, next);
  await a.reconnect();
  expect([get(a, nextRoundId(next)).note, a.told(), roundsOn(b)]).toEqual(['Hide the ring', [], ['01-11 done']]);
  expect(b.heard()).not.toMatch(new RegExp(`Hide the ring|${nextRoundId(next)}`));
});

it('does not share a list with text that only a copy still holds, and the sharer has not seen', async () => {
  const { a, b, id, next, wait, secondPhone } = await withChore();
  const listId = createRecord(a.workspace, 'list', { kind: 'task', name: 'Mine', shared: false });
  moveTask(a.workspace, id, { listId, parentTaskId: null });
  const tablet = await secondPhone(a);
  await tablet.goOffline();
  patchRecords(tablet.workspace, 'list', [listId], { shared: true });
  edit(a, id, { note: 'Hide the ring' });
  tick(a, id);
  deleteRecords(a.workspace, 'task', [id]);
  await wait();
  await tablet.reconnect();
  expect([get(a, next).note, tablet.told().length]).toEqual(['Hide the ring', 1]);
  expect(b.heard()).not.toContain('Hide the ring');
});

it('lists a chore once among the done tasks, with its earlier rounds under it', async () => {
  const { a, id, toDo } = await withChore();
  const ids = [id];
  while (ids.length < 5) ids.push(nextRoundId(ids.at(-1)!));
  for (const each of ids.slice(0, 4)) tick(a, each);
  const { view } = a.workspace;
  const listed = () => view.within('task', toDo).map((task) => ids.indexOf(task.id));
  const earlier = (at: number) =>
    view.below('task', get(a, id).choreId!, ids[at], 2).map((task) => ids.indexOf(task.id));
  expect([listed(), earlier(4), earlier(1)]).toEqual([[3, 4], [3, 2], [0]]);
  deleteRecords(a.workspace, 'task', [ids[3]]);
  tick(a, ids[1]);
  expect([listed(), earlier(4)]).toEqual([
    [1, 2, 4],
    [2, 0],
  ]);
});

it('keeps one chain of rounds on both phones through random operations and lost signal', async () => {
  const { a, b, wait, toDo } = await twoPhones();
  const operation = fc.tuple(fc.boolean(), fc.nat(13), fc.nat(), fc.nat(300));

  const keepsRules = fc.asyncProperty(fc.array(operation, { minLength: 20, maxLength: 30 }), async (operations) => {
    const listId = createRecord(a.workspace, 'list', { kind: 'task', name: 'Chores' });
    createRecord(a.workspace, 'task', { listId, title: 'Bins', repeat: WEEKLY, takeTurns: true });
    await wait();
    const undoable = new Map([a, b].map((phone) => [phone, [] as Applied[]]));
    for (const [isA, kind, choice, pause] of operations) {
      const phone = isA ? a : b;
      const { workspace } = phone;
      const tasks = tasksOf(workspace.view).filter((each) => each.listId === listId);
      const task = tasks[choice % tasks.length];
      const round = get(phone, task.parentTaskId ?? task.id);
      const keep = (applied: Applied) => undoable.get(phone)!.push(applied);
      orRefusal(() => {
        if (kind < 5) keep(toggleTask(workspace, task));
        else if (kind === 5) addTasks(workspace, under(round), ['Step']);
        else if (kind === 6) keep(skipRound(workspace, round.id));
        else if (kind === 7)
          keep(editChore(workspace, round.id, { repeat: { ...WEEKLY, unit: REPEAT_UNITS[choice % 4] } }));
        else if (kind === 8 && task !== round) keep(deleteRecords(workspace, 'task', [task.id]));
        else if (kind === 9 && task !== round) keep(moveTask(workspace, task.id, { listId: toDo, parentTaskId: null }));
        else if (kind < 12) undoable.get(phone)!.pop()?.undo();
      });
      if (kind === 12) await phone.goOffline();
      if (kind === 13) await phone.reconnect();
      await wait(pause);
      assertChoreRules(await a.client.all('task'));
    }
    for (const phone of [a, b]) await phone.reconnect(30_000);
    expect(tasksOf(a.workspace.view)).toEqual(tasksOf(b.workspace.view));
    const rounds = tasksOf(a.workspace.view).filter((task) => task.listId === listId && !task.parentTaskId);
    expect(rounds.filter(({ nextRound }) => !nextRound)).toMatchObject([{ status: 'open' }]);
    deleteRecords(a.workspace, 'list', [listId]);
  });
  await fc.assert(keepsRules, { seed: 5, numRuns: 15, endOnFailure: true });
});
