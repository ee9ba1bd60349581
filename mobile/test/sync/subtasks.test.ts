import { Refusal } from '@couples/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addTasks,
  moveTask,
  parentCompletedBy,
  placeOf,
  toggleTask,
  uncheckAll,
  under,
} from '../../src/screens/tasks/task-edits';
import { createRecord, deleteRecords, patchRecords } from '../../src/sync/edits';
import type { Applied } from '../../src/sync/workspace';
import { tasksOf } from './support/contents';
import { assertSubtaskRules } from './support/subtask-rules';
import { twoPhones } from './support/two-phones';

async function withJob(...steps: string[]) {
  const phones = await twoPhones();
  phones.a.add('Job');
  phones.a.addSteps('Job', ...steps);
  await phones.wait(30_000);
  const onBoth = () =>
    [phones.a, phones.b].map(({ task }) => `${task('Job').status} ${task('Job').done}/${task('Job').total}`);
  return { ...phones, onBoth };
}

const both = (text: string) => [text, text];

it.each(['a', 'b'] as const)(
  'completes a parent whose steps were ticked offline on two phones, %s returning first',
  async (first) => {
    const { a, b, onBoth } = await withJob('One', 'Two');
    for (const partner of [a, b]) partner.cut();
    a.toggle('One');
    b.toggle('Two');
    for (const partner of first === 'a' ? [a, b] : [b, a]) await partner.reconnect();
    expect(onBoth()).toEqual(both('done 2/2'));
  },
);

it('stays open for a step that the partner added meanwhile, after one write ticked the rest', async () => {
  const { a, b, wait, onBoth } = await withJob('One', 'Two');
  b.cut();
  b.addSteps('Job', 'Three');
  a.toggle('Job');
  expect([a.task('Job').status, a.state().waiting]).toEqual(['done', 1]);
  await wait();
  await b.reconnect();
  expect(onBoth()).toEqual(both('open 2/3'));
});

it('unticks a stray tick back to the same 2/5 on the other phone, and Uncheck all resets', async () => {
  const { a, b, wait, onBoth } = await withJob('1', '2', '3', '4', '5');
  for (const title of ['1', '2', 'Job']) a.toggle(title);
  await wait();
  b.toggle('Job');
  await wait();
  expect([onBoth(), a.task('2').status]).toEqual([both('open 2/5'), 'done']);
  uncheckAll(a.workspace, a.task('Job'));
  await wait();
  expect(onBoth()).toEqual(both('open 0/5'));
});

it.each(['tick', 'delete', 'move'])('undoes the %s that completed a parent', async (how) => {
  const { a, wait, onBoth, toDo } = await withJob('One', 'Two');
  a.toggle('One');
  const { id } = a.task('Two');
  const applied =
    how === 'tick'
      ? a.toggle('Two')
      : how === 'delete'
        ? deleteRecords(a.workspace, 'task', [id])
        : moveTask(a.workspace, id, { listId: toDo, parentTaskId: null });
  expect(parentCompletedBy(a.workspace, applied)?.title).toBe('Job');
  await wait();
  applied.undo();
  await wait();
  expect([onBoth(), a.titles('Job')]).toEqual([both('open 1/2'), ['One', 'Two']]);
});

it('gives back the assignee when a move into a private list is undone', async () => {
  const { a, b, wait } = await withJob('One');
  patchRecords(a.workspace, 'task', [a.task('One').id], { assigneeId: b.client.id });
  const listId = createRecord(a.workspace, 'list', { kind: 'task', name: 'Mine', shared: false });
  const move = moveTask(a.workspace, a.task('Job').id, { listId, parentTaskId: null });
  expect(a.task('One').assigneeId).toBeNull();
  move.undo();
  await wait();
  expect(b.task('One').assigneeId).toBe(b.client.id);
});

it('shows an offline Undo of a parent from its own copy, also after a restart', async () => {
  const { a, wait, onBoth } = await withJob('Earlier', 'One', 'Two');
  deleteRecords(a.workspace, 'task', [a.task('Earlier').id]);
  const deletion = deleteRecords(a.workspace, 'task', [a.task('Job').id]);
  await wait();
  a.cut();
  deletion.undo();
  await a.phone.relaunch();
  expect(a.titles('Job')).toEqual(['One', 'Two']);
  await a.reconnect();
  expect(onBoth()).toEqual(both('open 0/2'));
});

it('leaves no orphan under a deleted parent, and shows its author the text', async () => {
  const { a, b, wait } = await withJob('One');
  b.cut();
  b.addSteps('Job', 'Hire a van');
  deleteRecords(a.workspace, 'task', [a.task('Job').id]);
  await wait();
  await b.reconnect();
  expect([await a.client.all('task'), tasksOf(b.workspace.view)]).toEqual([[], []]);
  expect(b.told()).toEqual([
    { action: 'Add “Hire a van”', place: 'To do › Job', text: 'Hire a van', reason: 'The parent task was deleted' },
  ]);
});

it('keeps six steps added quickly over a slow link in typed order, also after a restart', async () => {
  const { a, b, wait, world } = await withJob();
  const typed = ['f', 'e', 'd', 'c', 'b', 'a'];
  world.lag = 1500;
  for (const title of typed) {
    a.addSteps('Job', title);
    await wait(900);
  }
  await a.phone.relaunch();
  expect(a.titles('Job')).toEqual(typed);
  await wait(60_000);
  await b.phone.relaunch();
  expect([a.titles('Job'), b.titles('Job')]).toEqual([typed, typed]);
});

it('keeps the order through 200 drags into one gap, and agrees when both reorder at once', async () => {
  const { a, b, wait } = await withJob('1', '2', '3', '4', '5', '6', '7', '8');
  const expected = a.titles('Job');
  const dragLastAfter = (phone: typeof a, anchor: string) =>
    moveTask(
      phone.workspace,
      phone.task(phone.titles('Job').at(-1)!).id,
      under(phone.task('Job')),
      phone.task(anchor).id,
    );
  for (let time = 0; time < 200; time++) {
    dragLastAfter(a, '1');
    expected.splice(1, 0, expected.pop()!);
  }
  await wait(120_000);
  expect([a.titles('Job'), b.titles('Job')]).toEqual([expected, expected]);

  for (let time = 0; time < 60; time++)
    for (const phone of [a, b]) dragLastAfter(phone, phone.titles('Job')[phone === a ? 0 : 2]);
  await wait(120_000);
  expect(b.titles('Job')).toEqual(a.titles('Job'));
  expect(a.titles('Job').sort()).toEqual([...expected].sort());
});

it('still shows a tick, as pending, after closing the app at once', async () => {
  const { a } = await withJob('One', 'Two');
  a.cut();
  a.toggle('One');
  await a.phone.relaunch();
  expect(a.task('One')).toMatchObject({ status: 'done', pending: true });
});

it('adds all of a paste or none of it', async () => {
  const { a } = await withJob('One');
  expect(() => a.addSteps('Job', 'Fine', 'x'.repeat(201))).toThrow('at most 200 characters');
  expect(() => a.addSteps('Job', ...Array(200).fill('Step'))).toThrow('at most 200 subtasks');
  expect(a.titles('Job')).toEqual(['One']);
});

it('keeps rules 1 to 3 on phone and server through random operations', async () => {
  const operation = fc.tuple(fc.boolean(), fc.nat(9), fc.nat(), fc.nat(), fc.nat(150));
  const { a, b, wait, toDo } = await twoPhones();
  const lists = [toDo, await a.client.create('lists', { kind: 'task', name: 'Other' })];
  const undoable = new Map([a, b].map((phone) => [phone, [] as Applied[]]));

  const keepsRules = fc.asyncProperty(fc.array(operation, { minLength: 20, maxLength: 30 }), async (operations) => {
    for (const [isA, kind, first, second, pause] of operations) {
      const phone = isA ? a : b;
      const { workspace } = phone;
      const tasks = tasksOf(workspace.view);
      const [task, other] = [tasks[first % tasks.length], tasks[second % tasks.length]];
      const top = { listId: lists[second % 2], parentTaskId: null };
      const keep = (applied: Applied) => undoable.get(phone)!.push(applied);
      try {
        if (tasks.length < 3) addTasks(workspace, top, ['Task']);
        else if (kind < 2) addTasks(workspace, task.parentTaskId ? placeOf(task) : under(task), ['Step']);
        else if (kind < 5) keep(toggleTask(workspace, task));
        else if (kind < 7) keep(moveTask(workspace, task.id, kind === 5 ? top : under(other)));
        else if (kind < 9) keep(deleteRecords(workspace, 'task', [task.id]));
        else undoable.get(phone)!.pop()?.undo();
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      assertSubtaskRules(tasksOf(workspace.view));
      await wait(pause);
      assertSubtaskRules(await a.client.all('task'));
    }
    await wait();
    expect(tasksOf(a.workspace.view)).toEqual(tasksOf(b.workspace.view));
  });
  await fc.assert(keepsRules, { seed: 3, numRuns: 15, endOnFailure: true });
});
