import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';
import { nextSaturday } from 'date-fns/nextSaturday';
import { localDateOf, localMoment } from './dates.ts';

/** The same day in another month, or that month's last day. */
export function monthsAfter(date: string, months: number): string {
  return localDateOf(addMonths(localMoment(date, '12:00'), months));
}

/** A clock reading, which wraps at midnight. It belongs to no day or zone, so no offset can change it. */
export function clockTime(hour: number, minute: number): string {
  return new Date(Date.UTC(2000, 0, 1, hour, minute)).toISOString().slice(11, 16);
}

export function clockParts(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function minutesAfter(time: string, minutes: number): string {
  const { hour, minute } = clockParts(time);
  return clockTime(hour, minute + minutes);
}

/** The weekend is the coming Saturday, or today once it has begun. Next week is the coming Monday. */
export function daysAhead(today: string): Record<'tomorrow' | 'weekend' | 'nextWeek', string> {
  const noon = localMoment(today, '12:00');
  return {
    tomorrow: localDateOf(addDays(noon, 1)),
    weekend: isWeekend(noon) ? today : localDateOf(nextSaturday(noon)),
    nextWeek: localDateOf(nextMonday(noon)),
  };
}
