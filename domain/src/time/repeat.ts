import { parseDate } from '@internationalized/date';
import { z } from 'zod';
import { dateSchema, timeSchema } from '../field-schemas.ts';
import { LIMITS } from '../limits.ts';
import { DAY_MS, daysBetween } from './dates.ts';
import { zoneSchema } from './zones.ts';

export const REPEAT_UNITS = ['day', 'week', 'month', 'year'] as const;
export type RepeatUnit = (typeof REPEAT_UNITS)[number];

/** Which dates a series falls on, given its first. Weekdays are 1 to 7 from Monday. */
export interface Cadence {
  every: number;
  unit: RepeatUnit;
  /** Without them, the weekday of the first date. */
  weekdays?: number[];
  /** The weekday that begins a week, which matters when weeks are skipped. Without it, that of the first date. */
  weekStart?: number;
}

export interface Repeat extends Cadence {
  /** Whether the next date follows the schedule, or is counted from the day when the last one was done. */
  from: 'due' | 'done';
  /** Where its dates and its time are read. */
  zone: string;
  /** The date that the schedule counts from. A task fills it in from its due date. */
  start?: string;
  /** The time on the clock, or null for all day. A task fills it in likewise. */
  time?: string | null;
}

/** The last date that is a valid instant at any time in any zone. */
const LAST_DATE = '9999-12-29';

const WEEKDAY_RANGE = 'Weekdays are numbered 1 to 7, from Monday';
const weekdaySchema = z
  .int()
  .refine((day) => day >= 1 && day <= 7, WEEKDAY_RANGE)
  .meta({ minimum: 1, maximum: 7 });

export const repeatSchema: z.ZodType<Repeat> = z
  .strictObject({
    every: z
      .int()
      .refine(
        (every) => every >= 1 && every <= LIMITS.repeatEvery,
        `A repeat can be every 1 to ${LIMITS.repeatEvery} days, weeks, months or years`,
      )
      .meta({ minimum: 1, maximum: LIMITS.repeatEvery }),
    unit: z.enum(REPEAT_UNITS),
    weekdays: z
      .array(weekdaySchema)
      .refine((days) => days.length > 0, 'Choose at least one weekday')
      .refine((days) => new Set(days).size === days.length, 'A weekday can be named only once')
      .optional(),
    weekStart: weekdaySchema.optional(),
    from: z.enum(['due', 'done']),
    zone: zoneSchema,
    start: dateSchema.optional(),
    time: timeSchema.nullable().optional(),
  })
  .refine(({ unit, weekdays }) => unit === 'week' || !weekdays, 'Only a weekly repeat has weekdays');

/** 1 to 7, from Monday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function daysAfter(date: string, days: number): string {
  return parseDate(date).add({ days }).toString();
}

function daysIntoWeek(weekday: number, weekStart: number): number {
  return (weekday - weekStart + 7) % 7;
}

/** The first day after `after` that lies one of these many days into a cycle. The first cycle begins at `origin`. */
function nextInCycle(origin: string, cycleDays: number, offsets: readonly number[], after: string): string {
  const elapsed = daysBetween(origin, after);
  const waits = offsets.map((offset) => offset + (Math.floor((elapsed - offset) / cycleDays) + 1) * cycleDays);
  const instant = Date.parse(origin) + Math.min(...waits) * DAY_MS;
  return new Date(Math.min(instant, Date.parse(LAST_DATE) + DAY_MS)).toISOString().slice(0, 10);
}

function nextByWeeks({ every, weekdays, weekStart }: Cadence, start: string, after: string): string {
  const firstWeekday = weekStart ?? weekdayOf(start);
  const startOffset = daysIntoWeek(weekdayOf(start), firstWeekday);
  const offsets = weekdays?.map((weekday) => daysIntoWeek(weekday, firstWeekday) - startOffset) ?? [0];
  return nextInCycle(start, every * 7, offsets, after);
}

/** Always counted from the start, so the 31st returns after a shorter month. */
function nextByMonths(cycleMonths: number, start: string, after: string): string {
  const first = parseDate(start);
  const last = parseDate(after);
  const elapsed = (last.year - first.year) * 12 + last.month - first.month;
  const months = Math.max(0, Math.floor(elapsed / cycleMonths)) * cycleMonths;
  const inThisCycle = first.add({ months }).toString();
  return inThisCycle > after ? inThisCycle : first.add({ months: months + cycleMonths }).toString();
}

function nextByUnit(cadence: Cadence, start: string, after: string): string {
  const { every, unit } = cadence;
  if (unit === 'day') return nextInCycle(start, every, [0], after);
  if (unit === 'week') return nextByWeeks(cadence, start, after);
  return nextByMonths(unit === 'year' ? every * 12 : every, start, after);
}

/** The first date after `after` of the series that begins at `start`. There is none past the year 9999. */
export function nextRepeatDate(cadence: Cadence, start: string, after: string): string | undefined {
  const next = nextByUnit(cadence, start, after < start ? daysAfter(start, -1) : after);
  return next > LAST_DATE ? undefined : next;
}

/** The first date of a series that may begin today: today, or the nearest of its weekdays. */
export function firstRepeatDate({ weekdays }: Cadence, today: string): string {
  const waits = weekdays?.map((weekday) => daysIntoWeek(weekday, weekdayOf(today))) ?? [0];
  return daysAfter(today, Math.min(...waits));
}
