import type { Fields } from '../records.ts';
import { monthsAfter } from '../time/shifts.ts';

/** Files an event by its month, so that reading a few days never costs more for years of events. */
export function monthGroupOf({ date, repeatYearly }: Pick<Fields<'event'>, 'date' | 'repeatYearly'>): string {
  return repeatYearly ? `yearlyEvents/${date.slice(5, 7)}` : `events/${date.slice(0, 7)}`;
}

/** The groups that hold every event which can fall from one day through another. */
export function eventGroupsBetween(from: string, to: string): string[] {
  const groups = new Set<string>();
  for (let date = `${from.slice(0, 7)}-01`; date <= to; date = monthsAfter(date, 1)) {
    groups.add(monthGroupOf({ date, repeatYearly: false }));
    groups.add(monthGroupOf({ date, repeatYearly: true }));
  }
  return [...groups];
}
