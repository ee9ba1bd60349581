import type { Shown, View } from '../../sync/view';
import { counted, listed } from '../../utils/wording';
import type { Place } from './task-places';

/** "2 tasks and 5 subtasks", without a half that is zero. */
export function countedTasks(tasks: number, subtasks: number): string {
  const halves = [tasks > 0 && counted(tasks, 'task'), subtasks > 0 && counted(subtasks, 'subtask')];
  return listed(halves.filter((half) => half !== false));
}

/** One by its title, and several by their number. */
export function namedTasks(tasks: readonly Shown<'task'>[]): string {
  const [first] = tasks;
  if (first && tasks.length === 1) return `“${first.title}”`;
  const subtasks = tasks.filter(({ parentTaskId }) => parentTaskId !== null).length;
  return countedTasks(tasks.length - subtasks, subtasks);
}

export function nameOfPlace(view: View, { listId, parentTaskId }: Place): string {
  return `“${view.get('task', parentTaskId)?.title ?? view.get('list', listId)?.name}”`;
}

/** A drop can change a task's level without that being meant, so the message says when it has. */
export function describeMove(view: View, task: Shown<'task'>, place: Place): string {
  const destination = nameOfPlace(view, place);
  if (!task.parentTaskId && place.parentTaskId) return `“${task.title}” is now a subtask of ${destination}`;
  if (!task.parentTaskId || place.parentTaskId) return `Moved to ${destination}`;
  return `“${task.title}” is now a ${task.status === 'done' ? 'done task' : 'task'} in ${destination}`;
}
