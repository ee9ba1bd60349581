import type { RepeatUnit } from '../time/repeat.ts';

const WEEKDAY_SPELLINGS = [
  ['monday', 'mon'],
  ['tuesday', 'tue', 'tues'],
  ['wednesday', 'wed', 'weds'],
  ['thursday', 'thu', 'thur', 'thurs'],
  ['friday', 'fri'],
  ['saturday', 'sat'],
  ['sunday', 'sun'],
];
const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export interface Span {
  count: number;
  unit: RepeatUnit;
}

function countedFromOne(index: number): number | undefined {
  return index < 0 ? undefined : index + 1;
}

/** 1 to 7, from Monday. */
export function weekdayNamed(word: string): number | undefined {
  return countedFromOne(WEEKDAY_SPELLINGS.findIndex((spellings) => spellings.includes(word)));
}

export function monthNamed(word: string): number | undefined {
  const spelling = word === 'sept' ? 'sep' : word;
  return countedFromOne(MONTHS.findIndex((month) => spelling === month || spelling === month.slice(0, 3)));
}

function numberNamed(word: string): number | undefined {
  if (word === 'a') return 1;
  return /^[1-9]\d{0,2}$/.test(word) ? Number(word) : countedFromOne(NUMBERS.indexOf(word));
}

/** "3 days", "two weeks", "a fortnight". */
export function spanNamed(text: string): Span | undefined {
  const [, number = '', unit] = /^(\w+) (day|week|fortnight|month|year)s?$/.exec(text) ?? [];
  const count = numberNamed(number);
  if (count === undefined) return undefined;
  return unit === 'fortnight' ? { count: count * 2, unit: 'week' } : { count, unit: unit as RepeatUnit };
}
