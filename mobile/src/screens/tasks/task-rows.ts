import { compareOrder, DONE_TASK_GROUPS, openTasksGroup, whyNotASubtask } from '@couples/domain';
import type { RowSource } from '../../stores/steady-rows';
import type { Shown, View } from '../../sync/view';
import { listsOf } from '../../utils/lists';
import { placeOf, under, type Place } from './task-edits';

type Task = Shown<'task'>;

// The Tasks tab is one flat list of keys: a task's or a list's id, `DONE_ROW`, or `ADD_ROW` and a parent's id.
export const DONE_ROW = 'done';
export const ADD_ROW = 'add:';

export interface RowOptions {
  expandedIds: readonly string[];
  hidingDoneIds: readonly string[];
  /** Parents with a new step being typed, whose field outlasts their last subtask. */
  typedInIds: readonly string[];
  showsDone: boolean;
}

export function shownSteps(view: RowSource, parentId: string, hidingDoneIds: readonly string[]): readonly Task[] {
  const steps = view.within('task', parentId);
  return hidingDoneIds.includes(parentId) ? steps.filter(({ status }) => status === 'open') : steps;
}

/** The latest first. It reads every one of them, so it is only for when they are asked for. */
export function doneTasks(view: RowSource): Task[] {
  const listIds = new Set(listsOf(view, 'task').map(({ id }) => id));
  return DONE_TASK_GROUPS.flatMap((group) => view.within('task', group))
    .filter(({ listId }) => listIds.has(listId))
    .sort((a, b) => (b.doneAt ?? 0) - (a.doneAt ?? 0) || compareOrder(a, b));
}

export function countDoneTasks(view: View): number {
  return DONE_TASK_GROUPS.reduce((count, group) => count + view.within('task', group).length, 0);
}

export function buildTaskRows(view: RowSource, options: RowOptions): string[] {
  const { expandedIds, hidingDoneIds, typedInIds, showsDone } = options;
  const expanded = new Set(expandedIds);
  const lists = listsOf(view, 'task');
  const rows: string[] = [];

  function add(task: Task): void {
    rows.push(task.id);
    if (expanded.has(task.id) && (task.total > 0 || typedInIds.includes(task.id)))
      rows.push(...shownSteps(view, task.id, hidingDoneIds).map(({ id }) => id), ADD_ROW + task.id);
  }

  for (const list of lists) {
    rows.push(list.id);
    for (const task of view.within('task', openTasksGroup(list.id))) add(task);
  }
  const hasDone = DONE_TASK_GROUPS.some((group) => view.within('task', group).length > 0);
  if (!hasDone) return rows.length > lists.length ? rows : [];
  rows.push(DONE_ROW);
  if (showsDone) for (const task of doneTasks(view)) add(task);
  return rows;
}

export function parentOfRow(view: View, row: string): string | undefined {
  if (row.startsWith(ADD_ROW)) return row.slice(ADD_ROW.length);
  return view.get('task', row)?.parentTaskId ?? undefined;
}

interface Landing {
  place: Place;
  afterId?: string | null;
}

/** Inside a parent's card is from under its own row down to its field for adding. */
function landingInCard(view: View, rowAbove: string | undefined, expandedIds: readonly string[]): Landing | undefined {
  const above = view.get('task', rowAbove);
  if (above?.parentTaskId) return { place: placeOf(above), afterId: above.id };
  if (above?.total && expandedIds.includes(above.id)) return { place: under(above), afterId: null };
  return undefined;
}

/** Where a dropped row belongs, given the rows above it, nearest first. It takes the level of those that it is among. */
export function landingOf(
  view: View,
  task: Task,
  above: string[],
  expandedIds: readonly string[],
): Landing | undefined {
  // A row that a partner deleted during the drag has kept its room, but says nothing of the place.
  const rowAbove = above.find(
    (row) => row === DONE_ROW || row.startsWith(ADD_ROW) || view.get('task', row) || view.get('list', row),
  );
  const inCard = whyNotASubtask(task) ? undefined : landingInCard(view, rowAbove, expandedIds);
  if (inCard) return inCard;
  // Dropped among the done tasks, it goes to the end of the open ones.
  for (const row of above.slice(above.indexOf(DONE_ROW) + 1)) {
    const neighbour = view.get('task', row);
    if (neighbour?.status === 'open' && !neighbour.parentTaskId) return { place: placeOf(neighbour), afterId: row };
    if (view.get('list', row)) return { place: { listId: row, parentTaskId: null }, afterId: null };
  }
  const [first] = listsOf(view, 'task');
  return first && { place: { listId: first.id, parentTaskId: null }, afterId: null };
}
