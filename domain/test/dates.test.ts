import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  agendaBetween,
  couponStatus,
  dueOn,
  dueParts,
  isOverdue,
  localDateOf,
  localMoment,
  monthGrid,
  eventReminders,
  occurrencesBetween,
  type Fields,
} from '../src/index.ts';

const event = (fields: Partial<Fields<'event'>>): Fields<'event'> => ({
  title: 'Event',
  date: '2027-06-10',
  startTime: null,
  endTime: null,
  repeatYearly: false,
  reminder: 'atTime',
  createdBy: '',
  createdAt: 0,
  ...fields,
});
const at = (date: string, time: string) => localMoment(date, time).getTime();

afterEach(() => void vi.unstubAllEnvs());

describe.each([
  'UTC',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'America/Santiago',
  'Europe/Berlin',
])('in %s', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));

  it('keeps an all-day task on its date, and overdue from the next', () => {
    const task = { dueAt: Date.UTC(2027, 5, 10), allDay: true, status: 'open' as const };
    expect(dueOn('2027-06-10', null)).toEqual({ dueAt: task.dueAt, allDay: true });
    expect(dueParts(task)).toEqual({ date: '2027-06-10', time: null });
    expect([isOverdue(task, at('2027-06-10', '23:59')), isOverdue(task, at('2027-06-11', '00:00'))]).toEqual([
      false,
      true,
    ]);
  });

  it('repeats a birthday from its first year, and 29 February on the 28th', () => {
    const between = (date: string) => occurrencesBetween({ date, repeatYearly: true }, '2026-01-01', '2028-12-31');
    expect(between('2027-06-10')).toEqual(['2027-06-10', '2028-06-10']);
    expect(between('2024-02-29')).toEqual(['2026-02-28', '2027-02-28', '2028-02-29']);
  });

  it('turns a coupon amber three days before expiry and grey after it', () => {
    const coupon = { couponText: null, couponSaving: null, couponExpires: '2027-03-29' };
    const moments = [
      at('2027-03-25', '23:59'),
      at('2027-03-26', '00:00'),
      at('2027-03-29', '23:59'),
      at('2027-03-30', '00:00'),
    ];
    expect(moments.map((now) => couponStatus(coupon, localDateOf(now))?.state)).toEqual([
      'valid',
      'expiring',
      'expiring',
      'expired',
    ]);
  });

  it('lays out whole weeks from the region’s first day, across a clock change', () => {
    expect(monthGrid('2027-02', 1)).toHaveLength(4);
    const days = monthGrid('2027-09', 0).flat();
    expect([days[0], days.at(-1), new Set(days).size]).toEqual(['2027-08-29', '2027-10-02', 35]);
  });

  it('orders a day’s events and tasks, all-day first', () => {
    const tasks = [dueOn('2027-06-10', '23:30'), dueOn('2027-06-10', '00:15'), dueOn('2027-06-11', null)];
    const days = agendaBetween([event({ startTime: '08:00' }), event({})], tasks, '2027-06-10', '2027-06-10');
    expect([...days].map(([date, entries]) => [date, entries.map(({ time }) => time)])).toEqual([
      ['2027-06-10', [null, '00:15', '08:00', '23:30']],
    ]);
  });

  it('counts an all-day event’s reminder from 09:00', () => {
    const events = (['atTime', 'hour', 'day', 'none'] as const).map((reminder) => event({ reminder }));
    const times = eventReminders(events, at('2027-06-01', '00:00')).map((reminder) => reminder.at);
    expect(times).toEqual([at('2027-06-09', '09:00'), at('2027-06-10', '08:00'), at('2027-06-10', '09:00')]);
  });
});

it('reminds a day before at the same time on the clock when the clocks change overnight', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const [reminder] = eventReminders(
    [event({ date: '2027-03-28', startTime: '10:00', reminder: 'day' })],
    Date.UTC(2027, 2, 1),
  );
  expect(new Date(reminder.at).toISOString()).toBe('2027-03-27T09:00:00.000Z');
});

it('schedules only the nearest 64 reminders that are still to come', () => {
  const events = Array.from({ length: 100 }, (_, n) =>
    event({ date: localDateOf(new Date(2020, 0, 100 - n)), repeatYearly: true }),
  );
  const dates = eventReminders(events, at('2027-01-01', '09:00')).map(({ date }) => date);
  expect([dates.length, dates[0], dates[1]]).toEqual([64, '2027-01-02', '2027-01-03']);
});
