import { isEntity, orderAtEnd, plainLines, positionsForMove, toggleOf } from '@couples/domain';
import { patchRecords, together } from '../../sync/edits';
import type { Glance } from '../../sync/glance';
import type { Shown } from '../../sync/view';
import type { Applied, Workspace } from '../../sync/workspace';
import { addLines } from './task-adds';
import { isAt, tasksAt, type Place } from './task-places';

export { isAt, placeOf, tasksAt, under, type Place } from './task-places';

type Task = Shown<'task'>;

/** Adds all of the titles, in order, or refuses before adding any. */
export function addTasks(workspace: Workspace, place: Place, titles: readonly string[], glance?: Glance): string[] {
  return addLines(workspace, place, plainLines(titles), glance).ids;
}

export function addToList(workspace: Workspace, listId: string, titles: readonly string[], glance?: Glance): string[] {
  return addTasks(workspace, { listId, parentTaskId: null }, titles, glance);
}

export function toggleTask(workspace: Workspace, task: Task): Applied {
  const { ids, status } = toggleOf(task, workspace.view.within('task', task.id));
  return patchRecords(workspace, 'task', ids, { status });
}

export function uncheckAll(workspace: Workspace, parent: Task): Applied {
  const ids = workspace.view.within('task', parent.id).flatMap(({ id, status }) => (status === 'done' ? [id] : []));
  return patchRecords(workspace, 'task', ids, { status: 'open' });
}

/** Puts a task right after `afterId`, first if that is null, or last if it is left out. */
export function moveTask(
  workspace: Workspace,
  id: string,
  place: Place,
  afterId?: string | null,
  glance?: Glance,
): Applied {
  const siblings = tasksAt(workspace, place);
  const positions =
    afterId === undefined ? [{ id, order: orderAtEnd(siblings) }] : positionsForMove(siblings, id, afterId);
  const order = positions.find((position) => position.id === id)?.order;
  // A reorder says nothing of the place, so it cannot undo a move that this phone has not heard of.
  const fields = isAt(workspace.view.get('task', id), place) ? { order } : { ...place, order };
  // The moved task goes first, so that a refusal leaves its neighbours alone.
  const parts = [patchRecords(workspace, 'task', [id], fields, glance)];
  for (const neighbour of positions.filter((position) => position.id !== id)) {
    parts.push(patchRecords(workspace, 'task', [neighbour.id], { order: neighbour.order }));
  }
  return together(parts);
}

/** The parent that a write completed through its subtasks, if any. */
export function parentCompletedBy({ view }: Workspace, { edits }: Applied): Task | undefined {
  return edits
    .map(({ before }) =>
      isEntity(before, 'task') && before.fields.status === 'open' ? view.get('task', before.id) : undefined,
    )
    .find((task) => task?.status === 'done' && task.total > 0);
}
