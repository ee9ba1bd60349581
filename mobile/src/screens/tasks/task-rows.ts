import type { RowSource } from '../../stores/steady-rows';
import type { Shown, View } from '../../sync/view';
import { listsOf } from '../../utils/lists';
import { placeOf, under, type Place } from './task-edits';

// The Tasks tab is one flat list of keys: a task's or a list's id, `DONE_ROW`, or `ADD_ROW` and a parent's id.
export const DONE_ROW = 'done';
export const ADD_ROW = 'add:';

export interface RowOptions {
  expandedIds: readonly string[];
  /** Parents with a new step being typed, whose field outlasts their last subtask. */
  typedInIds: readonly string[];
  showsDone: boolean;
}

export function buildTaskRows(view: RowSource, { expandedIds, typedInIds, showsDone }: RowOptions): string[] {
  const expanded = new Set(expandedIds);
  const lists = listsOf(view, 'task');
  const rows: string[] = [];
  const done: Shown<'task'>[] = [];

  function add(task: Shown<'task'>): void {
    rows.push(task.id);
    if (expanded.has(task.id) && (task.total > 0 || typedInIds.includes(task.id)))
      rows.push(...view.within('task', task.id).map(({ id }) => id), ADD_ROW + task.id);
  }

  for (const list of lists) {
    rows.push(list.id);
    for (const task of view.within('task', list.id)) {
      if (task.status === 'open') add(task);
      else done.push(task);
    }
  }
  if (done.length === 0) return rows.length > lists.length ? rows : [];
  rows.push(DONE_ROW);
  if (showsDone) for (const task of done.sort((a, b) => (b.doneAt ?? 0) - (a.doneAt ?? 0))) add(task);
  return rows;
}

export function parentOfRow(view: View, row: string): string | undefined {
  if (row.startsWith(ADD_ROW)) return row.slice(ADD_ROW.length);
  return view.get('task', row)?.parentTaskId ?? undefined;
}

export function countTasks(view: View, listId: string, status: 'open' | 'done'): number {
  return view.within('task', listId).reduce((count, task) => count + Number(task.status === status), 0);
}

interface Landing {
  place: Place;
  afterId?: string | null;
}

/** A subtask lands among the subtasks of an expanded parent, or nowhere. */
function subtaskLanding(view: View, rowAbove: string, expandedIds: readonly string[]): Landing | undefined {
  const isAtEnd = rowAbove.startsWith(ADD_ROW);
  const above = view.get('task', isAtEnd ? rowAbove.slice(ADD_ROW.length) : rowAbove);
  if (above?.parentTaskId) return { place: placeOf(above), afterId: above.id };
  if (above?.total && expandedIds.includes(above.id))
    return { place: under(above), afterId: isAtEnd ? undefined : null };
  return undefined;
}

/** Where a dropped row belongs, given the rows above it, nearest first. */
export function landingOf(
  view: View,
  task: Shown<'task'>,
  above: string[],
  expandedIds: readonly string[],
): Landing | undefined {
  if (task.parentTaskId) return subtaskLanding(view, above[0] ?? '', expandedIds);
  // Dropped among the done tasks, it goes to the end of the open ones.
  for (const row of above.slice(above.indexOf(DONE_ROW) + 1)) {
    const neighbour = view.get('task', row);
    if (neighbour && !neighbour.parentTaskId) return { place: placeOf(neighbour), afterId: row };
    if (view.get('list', row)) return { place: { listId: row, parentTaskId: null }, afterId: null };
  }
  const [first] = listsOf(view, 'task');
  return first && { place: { listId: first.id, parentTaskId: null }, afterId: null };
}
