import { LIMITS, openTasksGroup, Refusal, TOO_MANY_SUBTASKS } from '@couples/domain';
import type { Shown } from '../../sync/view';
import type { Workspace } from '../../sync/workspace';

type Task = Shown<'task'>;

/** Where a task lives: straight in a list, or under a parent. */
export interface Place {
  listId: string;
  parentTaskId: string | null;
}

export function placeOf({ listId, parentTaskId }: Task): Place {
  return { listId, parentTaskId };
}

export function under(parent: Task): Place {
  return { listId: parent.listId, parentTaskId: parent.id };
}

export function isAt(task: Task | undefined, place: Place): boolean {
  return task?.listId === place.listId && task.parentTaskId === place.parentTaskId;
}

/** The tasks that stand in order there. Done subtasks stay among the others, but done tasks are listed apart. */
export function tasksAt({ view }: Workspace, place: Place): readonly Task[] {
  return view.within('task', place.parentTaskId ?? openTasksGroup(place.listId));
}

/** Refuses if the place cannot take this many more. */
export function checkRoom(workspace: Workspace, place: Place, count: number): void {
  if (place.parentTaskId && tasksAt(workspace, place).length + count > LIMITS.subtasksPerTask) {
    throw new Refusal(409, TOO_MANY_SUBTASKS);
  }
}
