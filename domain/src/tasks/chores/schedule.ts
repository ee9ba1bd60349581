import { LAST_INSTANT } from '../../field-schemas.ts';
import type { Fields, Plan } from '../../records.ts';
import { daysBetween, type Due } from '../../time/dates.ts';
import { daysAfter, nextRepeatDate, type Repeat } from '../../time/repeat.ts';
import { instantIn, wallClockIn } from '../../time/zones.ts';

type Task = Fields<'task'>;

/** Like `dueOn`, but the same on every device. */
export function dueInZone(zone: string, { date, time }: Plan): Due {
  const instant = time === null ? Date.parse(date) : instantIn(zone, { date, time });
  return { dueAt: Math.min(Math.max(instant, 0), LAST_INSTANT), allDay: time === null };
}

/** Like `dueParts`, but the same on every device. */
export function duePartsInZone(zone: string, { dueAt, allDay }: Due): Plan | undefined {
  if (dueAt === null) return undefined;
  return allDay ? { date: wallClockIn('UTC', dueAt).date, time: null } : wallClockIn(zone, dueAt);
}

function laterOf(one: string, other: string): string {
  return one > other ? one : other;
}

/** The date of the round after this one, if this one is closed at that instant. */
export function nextRoundDate(round: Task, repeat: Repeat, closedAt: number): string | undefined {
  const closedOn = wallClockIn(repeat.zone, closedAt).date;
  const dueOn = duePartsInZone(repeat.zone, round)?.date ?? closedOn;
  // Finishing late leaves no backlog, and finishing early does not bring the same date again.
  const passed = laterOf(closedOn, round.plan?.date ?? dueOn);
  if (repeat.from === 'due') return nextRepeatDate(repeat, repeat.start ?? dueOn, laterOf(passed, dueOn));
  const next = nextRepeatDate(repeat, closedOn, passed);
  return next === dueOn ? nextRepeatDate(repeat, closedOn, dueOn) : next;
}

/** When a step is due in the round of `nextDate`: as long before or after it as it was planned in this one. */
export function nextStepMoment(step: Task, round: Task, zone: string, nextDate: string): Plan | undefined {
  const due = duePartsInZone(zone, step);
  if (!due) return undefined;
  const roundDate = step.plan?.date ?? round.plan?.date ?? nextDate;
  return { date: daysAfter(due.date, daysBetween(roundDate, nextDate)), time: step.plan?.time ?? due.time };
}
