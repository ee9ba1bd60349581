import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Fields } from '../records.ts';

export const DAY_MS = 86_400_000;

export type Due = Pick<Fields<'task'>, 'dueAt' | 'allDay'>;

export const NO_DUE: Due = { dueAt: null, allDay: false };

/** The calendar date of an instant, on this device. */
export function localDateOf(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function localTimeOf(instant: number | Date): string {
  return lightFormat(instant, 'HH:mm');
}

/** A date and wall-clock time, on this device. */
export function localMoment(date: string, time = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** An all-day task is kept as midnight UTC, so that its date is the same in every zone. */
export function dueOn(date: string, time: string | null): Due {
  return time === null
    ? { dueAt: Date.parse(date), allDay: true }
    : { dueAt: localMoment(date, time).getTime(), allDay: false };
}

export function dueParts({ dueAt, allDay }: Due): { date: string; time: string | null } | undefined {
  if (dueAt === null) return undefined;
  return allDay
    ? { date: new Date(dueAt).toISOString().slice(0, 10), time: null }
    : { date: localDateOf(dueAt), time: localTimeOf(dueAt) };
}

/** At the same time of day, also across a change of the clocks. */
export function dueAfterDays(due: Due, days: number): Due {
  const parts = dueParts(due);
  return parts ? dueOn(localDateOf(addDays(localMoment(parts.date, '12:00'), days)), parts.time) : NO_DUE;
}

export function isOverdue(task: Due & Pick<Fields<'task'>, 'status'>, now: number): boolean {
  if (task.status === 'done' || task.dueAt === null) return false;
  return task.dueAt < (task.allDay ? Date.parse(localDateOf(now)) : now);
}

/** How far ahead of the server's clock a time can be, and still be taken for real. */
export const CLOCK_TOLERANCE_MS = 60_000;
