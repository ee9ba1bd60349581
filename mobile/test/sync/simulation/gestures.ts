import { dueOn, WISH_STEPS, type WritableEntity } from '@couples/domain';
import { addTasks, moveTask, placeOf, toggleTask, uncheckAll, under } from '../../../src/screens/tasks/task-edits';
import { createRecord, deleteRecords, patchRecords, stepWish } from '../../../src/sync/edits';
import type { Applied, Workspace } from '../../../src/sync/workspace';
import { contentsOf } from '../support/contents';
import type { World } from './world';

/** Something a person might do with what their phone shows. `text` makes a string that is used nowhere else. */
export function randomGesture(world: World, workspace: Workspace, text: () => string, undoable: Applied[]): unknown {
  const { view } = workspace;
  const all = contentsOf(view);
  const any = <E extends WritableEntity>(entity: E) =>
    view.get(entity, world.pick(all.filter((record) => record.entity === entity))?.id);
  const listOf = (kind: string) => world.pick(view.within('list').filter((list) => list.kind === kind));
  const coin = () => world.random() < 0.5;
  const keep = (applied: Applied) => undoable.push(applied);
  const [task, other, item, wish, event, checkIn] = [
    any('task'),
    any('task'),
    any('shoppingItem'),
    any('wish'),
    any('event'),
    any('checkIn'),
  ];
  const [taskList, shoppingList, list] = [listOf('task'), listOf('shopping'), any('list')];
  const hideaway = view.within('list').find(({ kind, shared }) => kind === 'task' && !shared);
  const top = taskList && { listId: taskList.id, parentTaskId: null };

  const choices: [weight: number, act: () => unknown][] = [
    [
      3,
      () =>
        createRecord(workspace, 'list', {
          kind: world.pick(['task', 'task', 'shopping'] as const),
          name: text(),
          shared: coin(),
        }),
    ],
    [4, () => list && patchRecords(workspace, 'list', [list.id], { shared: !list.shared })],
    [1, () => list && patchRecords(workspace, 'list', [list.id], { name: text() })],
    [1, () => list && keep(deleteRecords(workspace, 'list', [list.id]))],
    [6, () => top && addTasks(workspace, top, [text()])],
    [
      7,
      () =>
        task &&
        addTasks(workspace, task.parentTaskId ? placeOf(task) : under(task), coin() ? [text()] : [text(), text()]),
    ],
    [9, () => task && keep(toggleTask(workspace, task))],
    [1, () => task && uncheckAll(workspace, task)],
    [6, () => task && patchRecords(workspace, 'task', [task.id], coin() ? { title: text() } : { note: text() })],
    [1, () => task && patchRecords(workspace, 'task', [task.id], dueOn('2027-02-01', coin() ? null : '10:00'))],
    [
      2,
      () => task && patchRecords(workspace, 'task', [task.id], { assigneeId: world.pick(view.within('member'))?.id }),
    ],
    [6, () => task && top && keep(moveTask(workspace, task.id, top))],
    [
      4,
      () =>
        task &&
        hideaway &&
        (moveTask(workspace, task.id, { listId: hideaway.id, parentTaskId: null }),
        patchRecords(workspace, 'task', [task.id], { note: text() })),
    ],
    [4, () => task && other && keep(moveTask(workspace, task.id, under(other)))],
    [2, () => task && other && moveTask(workspace, task.id, placeOf(other), other.id === task.id ? null : other.id)],
    [4, () => task && keep(deleteRecords(workspace, 'task', [task.id]))],
    [5, () => undoable.pop()?.undo()],
    [
      3,
      () =>
        shoppingList &&
        createRecord(workspace, 'shoppingItem', { listId: shoppingList.id, name: text(), couponSaving: 1.15 }),
    ],
    [
      3,
      () =>
        item &&
        patchRecords(workspace, 'shoppingItem', [item.id], coin() ? { bought: !item.bought } : { couponText: text() }),
    ],
    [
      1,
      () =>
        item &&
        keep(
          deleteRecords(
            workspace,
            'shoppingItem',
            view.within('shoppingItem', item.listId).map(({ id }) => id),
          ),
        ),
    ],
    [2, () => createRecord(workspace, 'wish', { title: text(), points: 1 + world.below(100) })],
    [
      5,
      () => wish && stepWish(workspace, wish.id, wish.status === 'open' ? 'claim' : world.pick(WISH_STEPS.slice(1))!),
    ],
    [1, () => wish && patchRecords(workspace, 'wish', [wish.id], coin() ? { points: 7 } : { deleted: true })],
    [1, () => createRecord(workspace, 'event', { title: text(), date: '2027-06-10' })],
    [
      1,
      () =>
        event &&
        patchRecords(
          workspace,
          'event',
          [event.id],
          coin() ? { startTime: '10:00', endTime: '11:00' } : { deleted: true },
        ),
    ],
    [
      1,
      () =>
        createRecord(workspace, 'checkIn', {
          venueName: text(),
          amount: (1 + world.below(9999)) / 100,
          currency: 'EUR',
        }),
    ],
    [
      1,
      () =>
        checkIn && patchRecords(workspace, 'checkIn', [checkIn.id], coin() ? { venueName: text() } : { deleted: true }),
    ],
  ];
  return world.pick(choices.flatMap(([weight, act]) => Array(weight).fill(act)))();
}
