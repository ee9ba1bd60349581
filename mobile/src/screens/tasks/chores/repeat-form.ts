import {
  changedFields,
  deviceZone,
  dueInZone,
  duePartsInZone,
  firstRepeatDate,
  nextRepeatDate,
  wallClockIn,
  weekdayOf,
  type Cadence,
  type Edits,
  type Fields,
  type Repeat,
  type RepeatUnit,
} from '@couples/domain';

/** What the Repeat editor holds. */
export interface RepeatForm {
  every: number;
  unit: RepeatUnit;
  /** Kept while another unit is tried. */
  weekdays: number[];
  weekStart: number;
  from: Repeat['from'];
  zone: string;
  date: string;
  time: string | null;
  takeTurns: boolean;
}

/** Changing any of these starts the schedule anew. */
const SCHEDULE_FIELDS = ['every', 'unit', 'weekdays', 'from', 'date'];

/** A chore's schedule, wherever this round has been moved. For any other task, weekly from its date. */
export function repeatFormOf(task: Fields<'task'>, weekStart: number, now: number): RepeatForm {
  const { repeat, plan, takeTurns } = task;
  const { every = 1, unit = 'week', from = 'due', zone = deviceZone() }: Partial<Repeat> = repeat ?? {};
  const due = duePartsInZone(zone, task) ?? { date: wallClockIn(zone, now).date, time: null };
  const date = repeat && plan ? plan.date : due.date;
  const time = repeat ? (repeat.time ?? null) : due.time;
  const weekdays = repeat?.weekdays ?? [weekdayOf(date)];
  const ownWeekStart = repeat?.weekdays && (repeat.weekStart ?? weekdayOf(repeat.start ?? date));
  return { every, unit, weekdays, weekStart: ownWeekStart ?? weekStart, from, zone, date, time, takeTurns };
}

export function hasWeekdays({ unit, from }: RepeatForm): boolean {
  return unit === 'week' && from === 'due';
}

export function cadenceOf(form: RepeatForm): Cadence {
  const { every, unit, weekdays, weekStart } = form;
  return hasWeekdays(form) ? { every, unit, weekdays, weekStart } : { every, unit };
}

export function firstDateOf(form: RepeatForm): string {
  return firstRepeatDate(cadenceOf(form), form.date);
}

/** So that a new time for a chore of the 31st, set in February, does not make it one of the 28th. */
function keptStart(task: Fields<'task'>, opened: RepeatForm, form: RepeatForm): string | undefined {
  const isRescheduled = changedFields(opened, form).some((name) => SCHEDULE_FIELDS.includes(name));
  return isRescheduled ? undefined : task.repeat?.start;
}

/** This round's date and those after it, if each is done on its day. */
export function comingDates(task: Fields<'task'>, opened: RepeatForm, form: RepeatForm, count: number): string[] {
  const start = keptStart(task, opened, form) ?? firstDateOf(form);
  const dates: string[] = [];
  let date: string | undefined = firstDateOf(form);
  while (date && dates.length < count) {
    dates.push(date);
    date = nextRepeatDate(cadenceOf(form), start, date);
  }
  return dates;
}

/** Only what was changed since the form was `opened`, so that a partner's change to the rest stays. */
export function repeatEdits(task: Fields<'task'>, opened: RepeatForm, form: RepeatForm): Edits<'task'> {
  const { from, zone, time, takeTurns } = form;
  const changed = changedFields(opened, form);
  const turns = changed.includes('takeTurns') ? { takeTurns } : {};
  if (task.repeat && changed.every((name) => name === 'takeTurns')) return turns;
  const start = keptStart(task, opened, form);
  const repeat = { ...cadenceOf(form), from, zone, time, ...(start && { start }) };
  return { ...turns, repeat, ...dueInZone(zone, { date: firstDateOf(form), time }) };
}
