import {
  dueOn,
  joinedText,
  KEPT_TEXT_COMMAND,
  REPEAT_UNITS,
  rulesOf,
  WISH_STEPS,
  type WritableEntity,
} from '@couples/domain';
import { addItems, clearBought } from '../../../src/screens/shopping/item-edits';
import { skipRound, stopChore } from '../../../src/screens/tasks/chores/chore-edits';
import { addTasks, moveTask, placeOf, toggleTask, uncheckAll, under } from '../../../src/screens/tasks/task-edits';
import { deleteRecords, patchRecords, runCommand } from '../../../src/sync/edits';
import type { Applied, Workspace } from '../../../src/sync/workspace';
import { contentsOf, tasksOf } from '../support/contents';
import type { World } from './world';

export type Choices = [weight: number, act: () => unknown][];

/**
 * The edits that a person might make at once to what their phone shows. Each returns its Undo where it has one.
 * `text` makes a string that is used nowhere else.
 */
export function editChoices(world: World, workspace: Workspace, text: () => string): Choices {
  const { view } = workspace;
  const all = contentsOf(view);
  // Mostly the first few, so that people's edits meet.
  const any = <E extends WritableEntity>(entity: E) => {
    const ids = all.flatMap((record) => (record.entity === entity ? [record.id] : [])).sort();
    return view.get(entity, world.pick(world.random() < 0.5 ? ids.slice(0, 3) : ids));
  };
  const listOf = (kind: string) => world.pick(view.within('list').filter((list) => list.kind === kind));
  const coin = () => world.random() < 0.5;
  const create = (entity: WritableEntity, fields: object): Applied =>
    workspace.submit({ op: 'create', entity, id: workspace.newId(), fields });
  const patch = (record: { entity: WritableEntity; id: string } | undefined, fields: () => object) =>
    record && patchRecords(workspace, record.entity, [record.id], fields());

  const [task, other, item, wish] = [any('task'), any('task'), any('shoppingItem'), any('wish')];
  const [event, checkIn, list] = [any('event'), any('checkIn'), any('list')];
  const [taskList, shoppingList] = [listOf('task'), listOf('shopping')];
  const hideaway = view.within('list').find(({ kind, shared }) => kind === 'task' && !shared);
  const top = taskList && { listId: taskList.id, parentTaskId: null };
  const roundIds = tasksOf(view).flatMap(({ id, repeat }) => (repeat ? [id] : []));
  const round = view.get('task', world.pick(roundIds.sort()));
  const rule = () => ({
    repeat: { every: 1, unit: world.pick(REPEAT_UNITS), from: coin() ? 'due' : 'done', zone: 'Europe/Berlin' },
    takeTurns: coin(),
  });

  function settleText() {
    const record = world.pick(view.withKeptTexts());
    if (!record) return undefined;
    const kept = world.pick(record.keptTexts)!;
    const both = joinedText(rulesOf(record.entity).typedFields[kept.field], Reflect.get(record, kept.field), kept);
    const args = { field: kept.field, keptAt: kept.keptAt, value: world.pick([both, kept.value, undefined]) };
    return runCommand(workspace, record.entity, [record.id], KEPT_TEXT_COMMAND, args);
  }

  function takeWishStep() {
    const step = wish?.status === 'open' ? 'claim' : world.pick(WISH_STEPS.slice(1))!;
    return wish && runCommand(workspace, 'wish', [wish.id], step);
  }

  return [
    [3, () => create('list', { kind: world.pick(['task', 'task', 'shopping']), name: text(), shared: coin() })],
    [7, () => patch(list, () => ({ shared: !list!.shared }))],
    [1, () => patch(list, () => ({ name: text() }))],
    [1, () => list && deleteRecords(workspace, 'list', [list.id])],
    [6, () => top && create('task', { ...top, title: text() })],
    [5, () => task && addTasks(workspace, task.parentTaskId ? placeOf(task) : under(task), [text(), text()])],
    [7, () => task && toggleTask(workspace, task)],
    [1, () => task && uncheckAll(workspace, task)],
    [9, () => patch(task, () => (coin() ? { title: text() } : { note: text() }))],
    [1, () => patch(task, () => ({ note: '' }))],
    [1, () => patch(task, () => dueOn('2027-02-01', coin() ? null : '10:00'))],
    [2, () => patch(task, () => ({ assigneeId: world.pick(view.within('member'))?.id }))],
    [6, () => task && top && moveTask(workspace, task.id, top)],
    [5, () => task && hideaway && moveTask(workspace, task.id, { listId: hideaway.id, parentTaskId: null })],
    [4, () => task && other && moveTask(workspace, task.id, under(other))],
    [2, () => task && moveTask(workspace, task.id, placeOf(task), null)],
    [1, () => task && other && moveTask(workspace, task.id, placeOf(other), other.id === task.id ? null : other.id)],
    [4, () => task && deleteRecords(workspace, 'task', [task.id])],
    [2, () => top && create('task', { ...top, ...rule(), title: text() })],
    [2, () => patch(task, rule)],
    [1, () => patch(round, () => (coin() ? rule() : { repeat: null }))],
    [6, () => round && toggleTask(workspace, round)],
    [2, () => round && skipRound(workspace, round.id)],
    [1, () => round && stopChore(workspace, round.id)],
    [3, () => shoppingList && addItems(workspace, shoppingList.id, [text()])],
    [3, () => patch(item, () => ({ bought: !item!.bought }))],
    [2, () => patch(item, () => ({ couponText: text(), couponSaving: (1 + world.below(999)) / 100 }))],
    [2, () => item && clearBought(workspace, item.listId)],
    [2, () => create('wish', { title: text(), points: 1 + world.below(100) })],
    [4, takeWishStep],
    [2, () => patch(wish, world.pick([() => ({ points: 7 }), () => ({ note: text() }), () => ({ deleted: true })])!)],
    [1, () => create('event', { title: text(), date: '2027-06-10' })],
    [
      1,
      () => patch(event, () => (coin() ? { title: text(), startTime: '10:00', endTime: '11:00' } : { deleted: true })),
    ],
    [1, () => create('checkIn', { venueName: text(), amount: (1 + world.below(9999)) / 100, currency: 'EUR' })],
    [1, () => patch(checkIn, () => (coin() ? { venueName: text() } : { deleted: true }))],
    [3, settleText],
  ];
}
