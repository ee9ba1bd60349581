import { addYears } from 'date-fns/addYears';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Fields } from '../records.ts';
import { DAY_MS, dueParts, localDateOf, localMoment, type Due } from '../time/dates.ts';

type Event = Fields<'event'>;
/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export type AgendaEntry<E, T> = { time: string | null } & ({ event: E } | { task: T });

/** The whole weeks that cover a month (`YYYY-MM`). */
export function monthGrid(month: string, weekStartsOn: Weekday): string[][] {
  const first = localMoment(`${month}-01`);
  const span = { start: startOfWeek(first, { weekStartsOn }), end: endOfWeek(endOfMonth(first), { weekStartsOn }) };
  const days = eachDayOfInterval(span).map(localDateOf);
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}

function yearOf(date: string): number {
  return Number(date.slice(0, 4));
}

/** An event's dates from one day through another. In a common year, 29 February falls on the 28th. */
export function occurrencesBetween(event: Pick<Event, 'date' | 'repeatYearly'>, from: string, to: string): string[] {
  if (!event.repeatYearly) return event.date >= from && event.date <= to ? [event.date] : [];
  const dates: string[] = [];
  for (let year = Math.max(yearOf(from), yearOf(event.date)); year <= yearOf(to); year++) {
    const date = localDateOf(addYears(localMoment(event.date, '12:00'), year - yearOf(event.date)));
    if (date >= from && date <= to) dates.push(date);
  }
  return dates;
}

/** Events and dated tasks by day. All-day ones come first, then the rest by time. */
export function agendaBetween<E extends Event, T extends Due>(
  events: readonly E[],
  tasks: readonly T[],
  from: string,
  to: string,
): Map<string, AgendaEntry<E, T>[]> {
  const days = new Map<string, AgendaEntry<E, T>[]>();
  const add = (date: string, entry: AgendaEntry<E, T>): void => {
    const entries = days.get(date);
    if (entries) entries.push(entry);
    else days.set(date, [entry]);
  };
  for (const event of events) {
    for (const date of occurrencesBetween(event, from, to)) add(date, { event, time: event.startTime });
  }
  // Wide enough for any zone; it spares working out the local date of every task there is.
  const [earliest, latest] = [Date.parse(from) - DAY_MS, Date.parse(to) + 2 * DAY_MS];
  for (const task of tasks) {
    const due = task.dueAt !== null && task.dueAt >= earliest && task.dueAt <= latest ? dueParts(task) : undefined;
    if (due && due.date >= from && due.date <= to) add(due.date, { task, time: due.time });
  }
  const rank = ({ time }: AgendaEntry<E, T>): number => (time === null ? -1 : Number(time.replace(':', '')));
  for (const entries of days.values()) entries.sort((a, b) => rank(a) - rank(b));
  return days;
}
