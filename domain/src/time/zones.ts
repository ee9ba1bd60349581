import { fromAbsolute, parseDateTime, setLocalTimeZone, toCalendarDate } from '@internationalized/date';
import { z } from 'zod';
import { clockTime } from './shifts.ts';

// The library takes a short cut for the zone that it first found the device in, which is wrong once a phone has
// travelled. Naming a zone turns that off. Every call here says which zone it means.
setLocalTimeZone('UTC');

/** What a calendar and a clock on the wall show. */
export interface WallClock {
  date: string;
  time: string;
}

/** Some engines also take offsets such as `+01:00`, which others could not read. */
const ZONE_NAME = /^[A-Za-z][\w+/-]{0,63}$/;

function isZone(name: string): boolean {
  if (!ZONE_NAME.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export const zoneSchema = z.string().refine(isZone, 'The time zone must be an IANA name, such as Europe/Berlin');

export function deviceZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return timeZone && isZone(timeZone) ? timeZone : 'UTC';
}

/** An older phone may not know a zone that the server accepted. Its own stands in until the server has answered. */
function inZone<T>(zone: string, convert: (zone: string) => T): T {
  try {
    return convert(zone);
  } catch {
    return convert(deviceZone());
  }
}

export function wallClockIn(zone: string, instant: number): WallClock {
  const moment = inZone(zone, (known) => fromAbsolute(instant, known));
  return { date: toCalendarDate(moment).toString(), time: clockTime(moment.hour, moment.minute) };
}

/** A time that the clocks skip falls as much later, and one that they show twice is the first. */
export function instantIn(zone: string, { date, time }: WallClock): number {
  return inZone(zone, (known) => parseDateTime(`${date}T${time}`).toDate(known)).getTime();
}
