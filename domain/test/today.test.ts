import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  dueOn,
  dueThrough,
  eventGroupsBetween,
  expiringCoupons,
  leftOver,
  localMoment,
  monthGroupOf,
  taskReminders,
  type Fields,
} from '../src/index.ts';

const at = (date: string, time: string) => localMoment(date, time).getTime();

afterEach(() => void vi.unstubAllEnvs());

describe.each(['Europe/Berlin', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])('in %s', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));

  it('a day runs from local midnight to local midnight, also when the clocks change', () => {
    const earlier = [dueOn('2027-03-20', null), dueOn('2027-03-27', null), dueOn('2027-03-27', '23:59')];
    const today = [dueOn('2027-03-28', null), dueOn('2027-03-28', '00:00'), dueOn('2027-03-28', '23:59')];
    const later = [dueOn('2027-03-29', null), dueOn('2027-03-29', '00:00'), { dueAt: null, allDay: false }];
    const all = [...earlier, ...today, ...later];
    expect(dueThrough(all, '2027-03-28')).toEqual([...earlier, ...today]);
    expect(leftOver([...all].reverse(), '2027-03-28')).toEqual(earlier);
  });

  it('an open task reminds its assignee, or everyone, at the times that an event would', () => {
    const timesFor = (memberId: string, fields: Partial<Fields<'task'>>) =>
      taskReminders(
        [{ ...dueOn('2027-06-10', null), status: 'open', reminder: 'atTime', assigneeId: null, ...fields }],
        memberId,
        at('2027-06-01', '00:00'),
      ).map((reminder) => reminder.at);

    expect(timesFor('ana', {})).toEqual([at('2027-06-10', '09:00')]);
    expect(timesFor('ben', { reminder: 'day', assigneeId: 'ben' })).toEqual([at('2027-06-09', '09:00')]);
    expect(timesFor('ana', { reminder: 'hour', ...dueOn('2027-06-10', '00:30') })).toEqual([at('2027-06-09', '23:30')]);
    const silent = [
      { assigneeId: 'ben' },
      { status: 'done' },
      { reminder: 'none' },
      { dueAt: null },
      { dueAt: 0 },
    ] as const;
    expect(silent.flatMap((fields) => timesFor('ana', fields))).toEqual([]);
  });
});

it('finds a week’s events, yearly ones too, without reading other months', () => {
  const groups = eventGroupsBetween('2027-12-28', '2028-01-04');
  const isRead = (date: string, repeatYearly = false) => groups.includes(monthGroupOf({ date, repeatYearly }));
  expect([isRead('2027-12-28'), isRead('2028-01-04'), isRead('1990-01-02', true)]).toEqual([true, true, true]);
  expect([isRead('2027-01-02'), isRead('2028-02-01'), isRead('1990-06-02', true)]).toEqual([false, false, false]);
});

it('lists the coupons of the next three days, the soonest first', () => {
  const coupons = ['2027-01-11', '2027-01-10', '2027-01-07', '2027-01-06', null].map((couponExpires) => ({
    couponExpires,
    couponText: 'Half price',
    couponSaving: null,
  }));
  expect(expiringCoupons(coupons, '2027-01-07')).toEqual([coupons[2], coupons[1]]);
});
