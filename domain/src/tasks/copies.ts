import type { Edits, Fields } from '../records.ts';
import { isOverdue } from '../time/dates.ts';

/** What Duplicate keeps of a task or subtask. The copy is open, does not repeat, and never starts out overdue. */
export function duplicateOf(task: Fields<'task'>, memberIds: readonly string[], now: number): Edits<'task'> {
  const { title, note, assigneeId, dueAt, allDay, showOnCalendar, reminder } = task;
  const hasPassed = isOverdue({ dueAt, allDay, status: 'open' }, now);
  return {
    title,
    note,
    showOnCalendar,
    reminder,
    assigneeId: memberIds.find((id) => id === assigneeId) ?? null,
    ...(!hasPassed && { dueAt, allDay }),
  };
}
