import { addDays } from 'date-fns/addDays';
import type { Fields, Reminder } from '../records.ts';
import { DAY_MS, dueParts, localDateOf, localMoment, type Due } from '../time/dates.ts';
import { occurrencesBetween } from './agenda.ts';

type Event = Fields<'event'>;
type Task = Due & Pick<Fields<'task'>, 'reminder' | 'assigneeId' | 'status'>;

const ALL_DAY_STARTS = '09:00';
/** iOS keeps only this many pending notifications. */
const MAX_SCHEDULED_REMINDERS = 64;

interface Moment {
  date: string;
  /** Null for all day. */
  time: string | null;
}

/** Its date and time are those of the task, or of the event's occurrence. */
export interface DueReminder<Subject> extends Moment {
  subject: Subject;
  at: number;
}

/** When a reminder goes off, in this device's zone. */
export function reminderTime(reminder: Reminder, { date, time }: Moment): number | undefined {
  if (reminder === 'none') return undefined;
  const start = localMoment(date, time ?? ALL_DAY_STARTS);
  // A day before keeps the time on the clock, also across a daylight-saving change.
  if (reminder === 'day') return addDays(start, -1).getTime();
  return start.getTime() - (reminder === 'hour' ? DAY_MS / 24 : 0);
}

function remindersAt<Subject extends Event | Task>(subject: Subject, moments: Moment[]): DueReminder<Subject>[] {
  return moments.flatMap((moment) => {
    const at = reminderTime(subject.reminder, moment);
    return at === undefined ? [] : [{ ...moment, subject, at }];
  });
}

/** As many of those after `now` as a phone can hold, the nearest first. */
export function nearestReminders<T extends { at: number }>(reminders: readonly T[], now: number): T[] {
  return reminders
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

export function eventReminders<E extends Event>(events: readonly E[], now: number): DueReminder<E>[] {
  const today = localDateOf(now);
  const horizon = `${Number(today.slice(0, 4)) + 2}-12-31`;
  const all = events
    .filter(({ reminder }) => reminder !== 'none')
    .flatMap((event) => {
      const dates = occurrencesBetween(event, today, event.date > horizon ? event.date : horizon);
      const moments = dates.map((date) => ({ date, time: event.startTime }));
      return remindersAt(event, moments);
    });
  return nearestReminders(all, now);
}

/** An open task reminds its assignee, or everyone if it has none. */
export function remindsMember({ status, reminder, assigneeId }: Task, memberId: string): boolean {
  return status === 'open' && reminder !== 'none' && (assigneeId ?? memberId) === memberId;
}

export function taskReminders<T extends Task>(tasks: readonly T[], userId: string, now: number): DueReminder<T>[] {
  const all = tasks
    .filter((task) => remindsMember(task, userId))
    .flatMap((task) => {
      const due = dueParts(task);
      return due ? remindersAt(task, [due]) : [];
    });
  return nearestReminders(all, now);
}
