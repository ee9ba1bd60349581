import type { Fields, WithId } from '../records.ts';
import { isOverdue } from '../time/dates.ts';

type Completion = Pick<Fields<'task'>, 'status' | 'doneBy' | 'doneAt'>;
type Step = Pick<WithId<'task'>, 'id' | 'status' | 'doneAt'>;

export interface Progress {
  done: number;
  total: number;
}

export function progressOf(subtasks: readonly Pick<Step, 'status'>[]): Progress {
  return { done: subtasks.filter(({ status }) => status === 'done').length, total: subtasks.length };
}

export interface WorkLeft {
  /** The title of the first open subtask. */
  next: string | undefined;
  overdue: number;
  /** How many open subtasks each member has, for those who have any. */
  shares: { memberId: string; count: number }[];
}

/** What a folded parent says of its subtasks, which must be in order. */
export function workLeftIn(subtasks: readonly Fields<'task'>[], now: number): WorkLeft {
  const open = subtasks.filter(({ status }) => status === 'open');
  const assigneeIds = open.flatMap(({ assigneeId }) => assigneeId ?? []);
  return {
    next: open[0]?.title,
    overdue: open.filter((subtask) => isOverdue(subtask, now)).length,
    shares: [...new Set(assigneeIds)]
      .sort()
      .map((memberId) => ({ memberId, count: assigneeIds.filter((id) => id === memberId).length })),
  };
}

function finishedLast<T extends Pick<Step, 'doneAt'>>(subtasks: readonly T[]): T[] {
  const latest = subtasks.reduce((max, { doneAt }) => Math.max(max, doneAt ?? -1), -1);
  return subtasks.filter(({ doneAt }) => doneAt === latest);
}

/** A parent's status. With no subtasks there is none, and the task keeps the one it had. */
export function statusFromSubtasks(subtasks: readonly Completion[]): Completion | undefined {
  if (subtasks.length === 0) return undefined;
  if (subtasks.some(({ status }) => status === 'open')) return { status: 'open', doneBy: null, doneAt: null };
  const last = finishedLast(subtasks);
  // Sorted so that two people finishing in one millisecond give the same answer everywhere.
  const finishers = last.map(({ doneBy }) => doneBy).sort();
  return {
    status: 'done',
    // A round with a skipped step among its last was skipped.
    doneBy: finishers.includes(null) ? null : (finishers[0] ?? null),
    doneAt: last[0]?.doneAt ?? null,
  };
}

/** The one write that a tap on a task's checkbox makes. */
export function toggleOf(task: Step, subtasks: readonly Step[]): { ids: string[]; status: 'open' | 'done' } {
  const status = task.status === 'done' ? 'open' : 'done';
  if (subtasks.length === 0) return { ids: [task.id], status };
  const targets = status === 'done' ? subtasks.filter((step) => step.status === 'open') : finishedLast(subtasks);
  return { ids: targets.map(({ id }) => id), status };
}

export const PARENT_CANNOT_NEST = 'A task with subtasks cannot become a subtask';
export const CHORE_CANNOT_NEST = 'A repeating task cannot become a subtask';

/** What the rules would say to making this task a subtask, so that a screen need not offer it. */
export function whyNotASubtask(task: Pick<Fields<'task'>, 'repeat' | 'nextRound'> & Progress): string | undefined {
  if (task.total > 0) return PARENT_CANNOT_NEST;
  return (task.repeat ?? task.nextRound) ? CHORE_CANNOT_NEST : undefined;
}
