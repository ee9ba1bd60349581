import { clockTime } from '../time/shifts.ts';

/** The time that stands for a part of the day, as in "tomorrow morning". */
export const DAY_PARTS = { morning: '09:00', afternoon: '14:00', evening: '18:00', night: '20:00' } as const;
export type DayPart = keyof typeof DAY_PARTS;

export interface TimeReading {
  /** The likelier first. "At 9" has two. */
  times: string[];
  /** It could as well be a price, a ratio or a setting: "9.30", "3:16", "at 19". */
  mayBeNumber: boolean;
}

const CLOCK = /^(at |by |@ ?)?(\d\d?)(?:([:.h])([0-5]\d))? ?(am|pm|oclock)?$/;

function withPlainEnding(words: string): string {
  return words
    .replace(/([ap])\.m$/, '$1m')
    .replace(/o['’ ]?clock$/, 'oclock')
    .replace(/in the morning$/, 'am')
    .replace(/in the (?:afternoon|evening)$/, 'pm');
}

/** The time that these lower-case words name. */
export function readTime(words: string): TimeReading | undefined {
  if (/^(?:at |by )?(?:12 )?(?:noon|midday)$/.test(words)) return { times: ['12:00'], mayBeNumber: false };
  // The last minute of the day that was named, since 00:00 would be its first.
  if (/^(?:at|by) midnight$/.test(words)) return { times: ['23:59'], mayBeNumber: false };

  const [, lead, digits, separator, minutes, ending] = CLOCK.exec(withPlainEnding(words)) ?? [];
  if (digits === undefined || !(lead || separator || ending)) return undefined;
  const hour = Number(digits);
  const minute = Number(minutes ?? 0);
  const morning = clockTime(hour % 12, minute);
  const afternoon = clockTime((hour % 12) + 12, minute);

  if (hour > 23) return undefined;
  if (ending === 'am') return hour <= 12 ? { times: [morning], mayBeNumber: false } : undefined;
  if (ending === 'pm') return hour > 0 ? { times: [afternoon], mayBeNumber: false } : undefined;

  const is24Hour = hour > 12 || digits.startsWith('0');
  const isAnnounced = lead !== undefined && (separator !== undefined || (!is24Hour && lead !== 'by '));
  const looksLikeClock = separator === ':' && (is24Hour || minute % 15 === 0);
  const mayBeNumber = !(ending || isAnnounced || looksLikeClock);
  if (is24Hour || hour === 12) return { times: [clockTime(hour, minute)], mayBeNumber };
  return { times: hour < 7 ? [afternoon, morning] : [morning, afternoon], mayBeNumber };
}

/** Takes the part of the day off "tomorrow morning", "tonight" or "every evening", and leaves the day. */
export function splitDayPart(words: string): { rest: string; dayPart?: DayPart } {
  if (words.endsWith('tonight')) return { rest: words, dayPart: 'night' };
  const [, start, dayPart] = /^(.+) (morning|afternoon|evening|night)$/.exec(words) ?? [];
  if (start === undefined) return { rest: words };
  const rest = start.replace(/\bthis$/, 'today').replace(/^(every|each)( other)?$/, '$& day');
  return { rest, dayPart: dayPart as DayPart };
}

/** Of a time's readings, the one that suits a part of the day. */
export function timeWithin(dayPart: DayPart, times: readonly string[]): string {
  const isMorning = (time: string): boolean => time < '12:00';
  return times.find((time) => isMorning(time) === (dayPart === 'morning')) ?? times[0] ?? DAY_PARTS[dayPart];
}
