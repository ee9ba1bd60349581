import {
  checkLines,
  duplicateOf,
  LIMITS,
  Refusal,
  taskFields,
  TOO_MANY_SUBTASKS,
  type Edits,
  type OutlineLine,
} from '@couples/domain';
import { createAll, type Added, type Creation } from '../../stores/as-one-edit';
import { ordersAfter } from '../../sync/edits';
import type { Glance } from '../../sync/glance';
import type { Shown } from '../../sync/view';
import type { Workspace } from '../../sync/workspace';
import { checkRoom, placeOf, tasksAt, type Place } from './task-places';
import { countedTasks } from './task-wording';

export interface NewTask {
  fields: Edits<'task'>;
  steps: Edits<'task'>[];
}

/** Otherwise a parent would complete, for a moment, on the first done subtask that it gets. */
function openFirst(creations: readonly Creation<'task'>[]): Creation<'task'>[] {
  const isDone = ({ fields }: Creation<'task'>): boolean => fields.status === 'done';
  return [...creations.filter((each) => !isDone(each)), ...creations.filter(isDone)];
}

/** Makes tasks with their steps. They go at the end of the place, unless they bring an order. */
export function createTasks(workspace: Workspace, place: Place, tasks: readonly NewTask[], glance?: Glance): Added {
  checkRoom(workspace, place, tasks.length);
  const crowded = tasks.find(({ steps }) => steps.length > LIMITS.subtasksPerTask);
  if (crowded)
    throw new Refusal(409, `${TOO_MANY_SUBTASKS}, and “${crowded.fields.title}” has ${crowded.steps.length}`);

  const orders = ordersAfter(workspace, tasksAt(workspace, place), tasks.length);
  const outer: Creation<'task'>[] = [];
  const inner: Creation<'task'>[] = [];
  for (const [index, { fields, steps }] of tasks.entries()) {
    const id = workspace.newId();
    outer.push({ id, fields: { order: orders[index], ...fields, ...place } });
    if (steps.length === 0) continue;
    const stepOrders = ordersAfter(workspace, [], steps.length);
    for (const [at, step] of steps.entries()) {
      inner.push({
        id: workspace.newId(),
        fields: { ...step, order: stepOrders[at], listId: place.listId, parentTaskId: id },
      });
    }
  }

  return {
    ...createAll(workspace, 'task', { outer: openFirst(outer), inner: openFirst(inner) }, glance),
    ids: outer.map(({ id }) => id),
    summary: place.parentTaskId ? countedTasks(0, outer.length) : countedTasks(outer.length, inner.length),
  };
}

/** Adds all of the lines, or refuses before adding any. Under a parent, nested lines are subtasks like the others. */
export function addLines(workspace: Workspace, place: Place, lines: readonly OutlineLine[], glance?: Glance): Added {
  checkLines(lines, taskFields.shape.title);
  const tasks: NewTask[] = [];
  for (const line of lines) {
    const fields: Edits<'task'> = { ...line.taskFields, title: line.text };
    if (line.isDone) fields.status = 'done';
    const parent = line.isNested && !place.parentTaskId ? tasks.at(-1) : undefined;
    if (parent) parent.steps.push(fields);
    else tasks.push({ fields, steps: [] });
  }
  return createTasks(workspace, place, tasks, glance);
}

export function addLinesToList(
  workspace: Workspace,
  listId: string,
  lines: readonly OutlineLine[],
  glance?: Glance,
): Added {
  return addLines(workspace, { listId, parentTaskId: null }, lines, glance);
}

/** A fresh copy with its subtasks, just below the task, or at the end of the list if the task is in Done. */
export function duplicateTask(workspace: Workspace, task: Shown<'task'>, glance?: Glance): Added {
  const { view, identity } = workspace;
  const memberIds = view.get('household', identity.householdId)?.memberIds ?? [];
  const copyOf = (original: Shown<'task'>): Edits<'task'> => duplicateOf(original, memberIds, workspace.now());
  const standsInOrder = task.status === 'open' || task.parentTaskId !== null;
  // Of two with the same order, the newer comes second.
  const fields = standsInOrder ? { ...copyOf(task), order: task.order } : copyOf(task);
  return createTasks(workspace, placeOf(task), [{ fields, steps: view.within('task', task.id).map(copyOf) }], glance);
}
