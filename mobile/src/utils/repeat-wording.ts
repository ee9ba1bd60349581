import type { Cadence, Repeat } from '@couples/domain';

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
  if (names.length === 1) return names.join();
  const short = names.map((name) => name.slice(0, 3));
  return `${short.slice(0, -1).join(', ')} and ${short.at(-1)}`;
}

function cadenceWording({ every, unit, weekdays, weekStart = 1 }: Cadence): string {
  const period = every === 1 ? `Every ${unit}` : `Every ${every} ${unit}s`;
  if (!weekdays) return period;
  const days = weekdayList(weekdays, weekStart);
  if (every > 1) return `${period} on ${days === 'weekday' ? 'weekdays' : days}`;
  return weekdays.length === 7 ? 'Every day' : `Every ${days}`;
}

/** "Every Tuesday", "Every 2 weeks on Sun and Tue", "Every 30 days after it’s done". */
export function repeatWording(repeat: Cadence & Partial<Pick<Repeat, 'from'>>): string {
  return repeat.from === 'done' ? `${cadenceWording(repeat)} after it’s done` : cadenceWording(repeat);
}
