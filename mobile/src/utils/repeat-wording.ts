import { weekdayOf, type Cadence, type Repeat } from '@couples/domain';
import { listed } from './wording';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export function weekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** The seven weekdays, in the order of a week that begins with this one. */
export function weekFrom(weekStart: number): number[] {
  return WEEKDAY_NAMES.map((_, index) => ((weekStart - 1 + index) % 7) + 1);
}

function weekdayList(weekdays: readonly number[], weekStart: number): string {
  if (weekdays.length === 5 && weekdays.every((day) => day <= 5)) return 'weekday';
  const names = weekFrom(weekStart)
    .filter((day) => weekdays.includes(day))
    .map(weekdayName);
  return listed(names.length === 1 ? names : names.map((name) => name.slice(0, 3)));
}

function cadenceWording({ every, unit, weekdays, weekStart = 1 }: Cadence): string {
  const period = every === 1 ? `Every ${unit}` : `Every ${every} ${unit}s`;
  if (!weekdays) return period;
  const days = weekdayList(weekdays, weekStart);
  if (every > 1) return `${period} on ${days === 'weekday' ? 'weekdays' : days}`;
  return weekdays.length === 7 ? 'Every day' : `Every ${days}`;
}

/** "Every Tuesday", "Every 2 weeks on Sun and Tue", "Every 30 days after it’s done". */
export function repeatWording(repeat: Cadence & Partial<Pick<Repeat, 'from' | 'start'>>): string {
  if (repeat.from === 'done') return `${cadenceWording(repeat)} after it’s done`;
  const ownWeekday = repeat.unit === 'week' && repeat.start ? [weekdayOf(repeat.start)] : undefined;
  return cadenceWording({ ...repeat, weekdays: repeat.weekdays ?? ownWeekday });
}
