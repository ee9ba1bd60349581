import type { Fields } from '../records.ts';

/** A prime, so that round times spread as evenly as any others. */
const DONE_GROUP_COUNT = 251;

/** A list's open top-level tasks. */
export function openTasksGroup(listId: string): string {
  return `openTasks/${listId}`;
}

function doneTasksGroup(number: number): string {
  return `doneTasks/${number % DONE_GROUP_COUNT}`;
}

/** The done top-level tasks are spread over these, so that a tick rewrites one small group. */
export const DONE_TASK_GROUPS: readonly string[] = Array.from({ length: DONE_GROUP_COUNT }, (_, at) =>
  doneTasksGroup(at),
);

/** Files a top-level task by its status, so that reading the open ones never costs more for years of done ones. */
export function statusGroupsOf(task: Fields<'task'>): string[] {
  if (task.parentTaskId !== null) return [];
  return [task.status === 'open' ? openTasksGroup(task.listId) : doneTasksGroup(Math.round(task.createdAt))];
}
