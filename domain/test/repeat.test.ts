import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  daysAfter,
  daysBetween,
  firstRepeatDate,
  instantIn,
  nextRepeatDate,
  parseOrRefuse,
  repeatSchema,
  wallClockIn,
  weekdayOf,
  type Cadence,
} from '../src/index.ts';

function series(cadence: Cadence, start: string, count: number): string[] {
  const dates = [start];
  while (dates.length <= count) dates.push(nextRepeatDate(cadence, start, dates.at(-1)!)!);
  return dates.slice(1);
}

afterEach(() => void vi.unstubAllEnvs());

describe.each(['UTC', 'Pacific/Kiritimati', 'America/Santiago', 'Europe/Berlin'])('on a device in %s', (zone) => {
  it.each<[Cadence, string, string[]]>([
    [{ every: 30, unit: 'day' }, '2027-01-10', ['2027-02-09', '2027-03-11']],
    [{ every: 1, unit: 'week' }, '2027-01-11', ['2027-01-18', '2027-01-25']],
    [{ every: 1, unit: 'month' }, '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    [{ every: 2, unit: 'year' }, '2028-02-29', ['2030-02-28', '2032-02-29']],
    [
      { every: 2, unit: 'week', weekdays: [7, 2], weekStart: 7 },
      '2027-01-03',
      ['2027-01-05', '2027-01-17', '2027-01-19'],
    ],
    [
      { every: 2, unit: 'week', weekdays: [7, 2], weekStart: 1 },
      '2027-01-03',
      ['2027-01-12', '2027-01-17', '2027-01-26'],
    ],
  ])('follows %j from %s', (cadence, start, dates) => {
    vi.stubEnv('TZ', zone);
    expect(series(cadence, start, dates.length)).toEqual(dates);
  });

  it('reads Berlin’s clocks as they change', () => {
    vi.stubEnv('TZ', zone);
    const utc = (date: string, time: string) => new Date(instantIn('Europe/Berlin', { date, time })).toISOString();
    expect(utc('2027-03-27', '07:00')).toBe('2027-03-27T06:00:00.000Z');
    expect(utc('2027-03-28', '07:00')).toBe('2027-03-28T05:00:00.000Z');
    expect(utc('2027-10-31', '02:30')).toBe('2027-10-31T00:30:00.000Z');
    const skipped = Date.parse(utc('2027-03-28', '02:30'));
    expect(wallClockIn('Europe/Berlin', skipped)).toEqual({ date: '2027-03-28', time: '03:30' });
  });
});

it('finds the same weekly date as a walk through the calendar', () => {
  const weekday = fc.integer({ min: 1, max: 7 });
  const cadences = fc.record({
    every: fc.integer({ min: 1, max: 5 }),
    unit: fc.constant('week' as const),
    weekdays: fc.uniqueArray(weekday, { minLength: 1 }),
    weekStart: weekday,
  });
  const agrees = fc.property(cadences, fc.nat(400), fc.integer({ min: -20, max: 200 }), (cadence, offset, gap) => {
    const start = daysAfter('2027-01-01', offset);
    let date = start;
    let week = 0;
    while (daysBetween(start, date) <= gap || week % cadence.every || !cadence.weekdays.includes(weekdayOf(date))) {
      date = daysAfter(date, 1);
      if (weekdayOf(date) === cadence.weekStart) week++;
    }
    expect(nextRepeatDate(cadence, start, daysAfter(start, gap))).toBe(date);
  });
  fc.assert(agrees, { seed: 1, numRuns: 300 });
});

it('begins today, or on the nearest of its weekdays', () => {
  expect(firstRepeatDate({ every: 3, unit: 'day' }, '2027-01-07')).toBe('2027-01-07');
  expect(firstRepeatDate({ every: 2, unit: 'week', weekdays: [2, 4] }, '2027-01-07')).toBe('2027-01-07');
  expect(firstRepeatDate({ every: 2, unit: 'week', weekdays: [3, 2] }, '2027-01-07')).toBe('2027-01-12');
});

it.each(['day', 'week', 'month', 'year'] as const)('ends with the calendar when it goes by the %s', (unit) => {
  expect(nextRepeatDate({ every: 999, unit }, '9999-06-01', '9999-06-01')).toBeUndefined();
});

it.each([
  [{ every: 0 }, 'A repeat can be every 1 to 999'],
  [{ every: 1000 }, 'A repeat can be every 1 to 999'],
  [{ weekdays: [] }, 'Choose at least one weekday'],
  [{ weekdays: [0] }, 'Weekdays are numbered 1 to 7'],
  [{ weekdays: [2, 2] }, 'only once'],
  [{ unit: 'day', weekdays: [2] }, 'Only a weekly repeat has weekdays'],
  [{ zone: 'Mars/Olympus' }, 'IANA name'],
  [{ zone: '+01:00' }, 'IANA name'],
  [{ start: '2027-02-30' }, 'a real day'],
])('refuses a repeat with %j', (fields, message) => {
  const repeat = { every: 1, unit: 'week', from: 'due', zone: 'Europe/Berlin', ...fields };
  expect(() => parseOrRefuse(repeatSchema, repeat)).toThrow(message);
});
