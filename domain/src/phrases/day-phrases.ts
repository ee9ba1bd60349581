import { dateSchema } from '../field-schemas.ts';
import { daysAfter, weekdayOf } from '../time/repeat.ts';
import { daysAhead, monthsAfter } from '../time/shifts.ts';
import { monthNamed, spanNamed, weekdayNamed } from './words.ts';

/** A date this recent, as in "Pay invoice 3 Jan", is about the past and not about next year. */
const RECENT_DAYS = 31;

function namedDay(text: string, today: string): string | undefined {
  if (text === 'today' || text === 'tonight') return today;
  if (/^(?:tomm?orr?ow|tmrw?|tmw)$/.test(text)) return daysAfter(today, 1);
  if (/^(?:the )?day after tomorrow$/.test(text)) return daysAfter(today, 2);
  if (/^(?:this|at the) weekend$/.test(text)) return daysAhead(today).weekend;
  if (text === 'next week') return daysAhead(today).nextWeek;
  if (text === 'next weekend') return daysAfter(daysAhead(today).nextWeek, 5);
  if (text === 'next month') return monthsAfter(`${today.slice(0, 7)}-01`, 1);
  return undefined;
}

function dayAfterSpan(text: string, today: string): string | undefined {
  const span = text.startsWith('in ') ? spanNamed(text.slice('in '.length)) : undefined;
  if (!span) return undefined;
  const { count, unit } = span;
  if (unit === 'day' || unit === 'week') return daysAfter(today, unit === 'week' ? count * 7 : count);
  return monthsAfter(today, unit === 'year' ? count * 12 : count);
}

/** "Friday" is the first after today, "this Friday" can be today, and "next Friday" is that of next week. */
function dayOfWeek(text: string, today: string): string | undefined {
  const [, before, name = '', after] = /^(this |next |next week (?:on )?)?([a-z]+)( next week)?$/.exec(text) ?? [];
  const weekday = weekdayNamed(name);
  if (weekday === undefined) return undefined;
  if (after || before?.startsWith('next')) return daysAfter(daysAhead(today).nextWeek, weekday - 1);
  const wait = (weekday - weekdayOf(today) + 7) % 7;
  return daysAfter(today, wait === 0 && !before ? 7 : wait);
}

/** The first of these months (`YYYY-MM`) that has this day, from `earliest` on. */
function firstDateIn(months: readonly string[], day: string, earliest: string): string | undefined {
  return months
    .map((month) => `${month}-${day.padStart(2, '0')}`)
    .find((date) => date >= earliest && dateSchema.safeParse(date).success);
}

/** "15 Jan", "the 15th of January", "Jan 15 2028", "2027-01-15". */
function calendarDate(text: string, today: string): string | undefined {
  if (/^20\d\d-\d\d-\d\d$/.test(text)) return firstDateIn([text.slice(0, 7)], text.slice(8), today);
  const dayFirst = text.replace(/^the /, '').replace(/^([a-z]+) (?:the )?(\d\w*)/, '$2 $1');
  const [, day = '', name = '', year] = /^(\d\d?)(?:st|nd|rd|th)? ?(?:of )?([a-z]+)( 20\d\d)?$/.exec(dayFirst) ?? [];
  const month = monthNamed(name);
  if (month === undefined) return undefined;

  const thisYear = Number(today.slice(0, 4));
  const years = year ? [Number(year)] : [thisYear - 1, thisYear, thisYear + 1];
  const months = years.map((each) => `${each}-${String(month).padStart(2, '0')}`);
  const date = firstDateIn(months, day, daysAfter(today, -RECENT_DAYS));
  return date && date >= today ? date : undefined;
}

function dayOfMonth(text: string, today: string): string | undefined {
  const [, day] = /^(?:the )?(\d\d?)(?:st|nd|rd|th)$/.exec(text) ?? [];
  if (!day) return undefined;
  const months = [0, 1, 2].map((ahead) => monthsAfter(today, ahead).slice(0, 7));
  return firstDateIn(months, day, today);
}

/** "Fri 15 Jan" or "Friday the 15th", if that day is a Friday. */
function weekdayAndDate(text: string, today: string): string | undefined {
  const [first = '', ...others] = text.split(' ');
  const weekday = weekdayNamed(first);
  if (weekday === undefined) return undefined;
  const rest = others.join(' ');
  const date = calendarDate(rest, today) ?? dayOfMonth(rest, today);
  return date && weekdayOf(date) === weekday ? date : undefined;
}

/** The date that these lower-case words name. It is never before today. */
export function readDay(words: string, today: string): string | undefined {
  // Nobody says "on tomorrow": in "Put the heating on tomorrow" the title has the "on".
  if (/^on (?:to|tm|this |next |in |at )/.test(words)) return undefined;
  const text = words.replace(/^(?:due |starting )?(?:on |by |from )?/, '');
  for (const read of [namedDay, dayAfterSpan, dayOfWeek, calendarDate, weekdayAndDate]) {
    const date = read(text, today);
    if (date) return date;
  }
  // Without "on" or "by", "the 3rd" is as likely a floor or a birthday.
  return text !== words && text.startsWith('the ') ? dayOfMonth(text, today) : undefined;
}
