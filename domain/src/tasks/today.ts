import type { Fields } from '../records.ts';
import { DAY_MS, localMoment, type Due } from '../time/dates.ts';
import { daysAfter } from '../time/repeat.ts';

type Assigned = Pick<Fields<'task'>, 'assigneeId'>;

/** How many days after today the Today view looks. */
export const DAYS_IN_GLANCE = 7;

/** A group of the open tasks and subtasks that have a date. */
export const OPEN_DATED_TASKS = 'openDatedTasks';
/** Those of them that have a reminder. */
export const REMINDING_TASKS = 'remindingTasks';

/** The open tasks and subtasks that are assigned to a member. */
export function assignedTasksGroup(memberId: string): string {
  return `assignedTasks/${memberId}`;
}

/** A done task is in none of these, so reading them costs no more for years of done ones. */
export function toDoGroupsOf({ status, dueAt, reminder, assigneeId }: Fields<'task'>): string[] {
  if (status === 'done') return [];
  const groups: string[] = [];
  if (dueAt !== null) groups.push(OPEN_DATED_TASKS);
  if (dueAt !== null && reminder !== 'none') groups.push(REMINDING_TASKS);
  if (assigneeId !== null) groups.push(assignedTasksGroup(assigneeId));
  return groups;
}

/** Whose a task is. A subtask with no assignee falls to whoever has its parent. */
export function responsibleFor(task: Assigned, parent: Assigned | undefined): string | null {
  return task.assigneeId ?? parent?.assigneeId ?? null;
}

/** The tasks that are due on this day or before it, on this device. */
export function dueThrough<T extends Due>(tasks: readonly T[], date: string): T[] {
  const allDayEnd = Date.parse(date) + DAY_MS;
  const timedEnd = localMoment(daysAfter(date, 1)).getTime();
  return tasks.filter(({ dueAt, allDay }) => dueAt !== null && dueAt < (allDay ? allDayEnd : timedEnd));
}

/** The tasks left from earlier days, the oldest first. */
export function leftOver<T extends Due>(tasks: readonly T[], today: string): T[] {
  return dueThrough(tasks, daysAfter(today, -1)).sort((a, b) => (a.dueAt ?? 0) - (b.dueAt ?? 0));
}
