import { Refusal, toggleOf, whyNotASubtask } from '@couples/domain';
import { asOneEdit } from '../../../stores/as-one-edit';
import { deleteRecords, ordersAfter, patchRecords } from '../../../sync/edits';
import type { Glance } from '../../../sync/glance';
import type { Shown, View } from '../../../sync/view';
import type { Applied, Workspace } from '../../../sync/workspace';
import { groupedBy } from '../../../utils/grouped-by';
import { isCurrentRound, skipRound, stopChore } from '../chores/chore-edits';
import { checkRoom, isAt, tasksAt, type Place } from '../task-places';

type Task = Shown<'task'>;

/** The ids of chosen tasks, in the order of their rows, each with what the user had in view on choosing it. */
export type Chosen = ReadonlyMap<string, Glance>;

/** Those that are still there, as they now stand. */
export function chosenTasks(view: View, chosen: Chosen): Task[] {
  return [...chosen.keys()].flatMap((id) => view.get('task', id) ?? []);
}

/** Without the subtasks that go along with a chosen parent. */
export function outermostTasks(view: View, chosen: Chosen): Task[] {
  return chosenTasks(view, chosen).filter(({ parentTaskId }) => !chosen.has(parentTaskId ?? ''));
}

export function tasksToMove(view: View, chosen: Chosen, place: Place): Task[] {
  return outermostTasks(view, chosen).filter((task) => !isAt(task, place));
}

export function idsOf(tasks: readonly Task[]): string[] {
  return tasks.map(({ id }) => id);
}

/** Otherwise a parent that loses all of its subtasks would complete on the way, and stay so. */
function doneFirst(tasks: readonly Task[]): Task[][] {
  return ['done', 'open'].map((status) => tasks.filter((task) => task.status === status));
}

export function assignAll(workspace: Workspace, chosen: Chosen, assigneeId: string | null): Applied {
  return patchRecords(workspace, 'task', idsOf(chosenTasks(workspace.view, chosen)), { assigneeId });
}

/** As if each checkbox that shows otherwise had been tapped. */
export function tickAll(workspace: Workspace, chosen: Chosen, status: Task['status']): Applied {
  const { view } = workspace;
  const tapped = chosenTasks(view, chosen).filter((task) => task.status !== status);
  const ids = tapped.flatMap((task) => toggleOf(task, view.within('task', task.id)).ids);
  return patchRecords(workspace, 'task', [...new Set(ids)], { status });
}

/** Refuses unless every one of the tasks can go there. */
export function checkMove(workspace: Workspace, tasks: readonly Task[], place: Place): void {
  if (!place.parentTaskId) return;
  checkRoom(workspace, place, tasks.length);
  for (const task of tasks) {
    const reason = whyNotASubtask(task);
    if (reason) throw new Refusal(409, `${reason}: “${task.title}”`);
  }
}

/** One write a task, since each has an order and a glance of its own, and may change who can see it. */
export function moveAll(workspace: Workspace, chosen: Chosen, place: Place): Applied {
  const tasks = tasksToMove(workspace.view, chosen, place);
  checkMove(workspace, tasks, place);
  const orders = ordersAfter(workspace, tasksAt(workspace, place), tasks.length);
  const move = (task: Task) => (): Applied =>
    patchRecords(workspace, 'task', [task.id], { ...place, order: orders[tasks.indexOf(task)] }, chosen.get(task.id));
  return asOneEdit(workspace, doneFirst(tasks).flat().map(move));
}

/** A chore among them is skipped or stopped instead. */
export function deleteAll(workspace: Workspace, chosen: Chosen, chores: 'skip' | 'stop'): Applied {
  const tasks = outermostTasks(workspace.view, chosen);
  const plain = tasks.filter((task) => !isCurrentRound(task));
  // A write has one glance. Most share theirs, unless news came while they were being chosen.
  const batches = doneFirst(plain).flatMap((some) => groupedBy(some, ({ id }) => chosen.get(id)));
  const end =
    ({ id }: Task) =>
    (): Applied =>
      chores === 'skip' ? skipRound(workspace, id) : stopChore(workspace, id, chosen.get(id));
  return asOneEdit(workspace, [
    ...batches.map(
      ({ key: glance, items }) =>
        () =>
          deleteRecords(workspace, 'task', idsOf(items), glance),
    ),
    ...tasks.filter(isCurrentRound).map(end),
  ]);
}
