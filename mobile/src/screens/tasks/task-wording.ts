import { counted, listed } from '../../utils/wording';

/** "2 tasks and 5 subtasks", without a half that is zero. */
export function countedTasks(tasks: number, subtasks: number): string {
  const halves = [tasks > 0 && counted(tasks, 'task'), subtasks > 0 && counted(subtasks, 'subtask')];
  return listed(halves.filter((half) => half !== false));
}
