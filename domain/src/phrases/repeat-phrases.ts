import { LIMITS } from '../limits.ts';
import type { Cadence } from '../time/repeat.ts';
import { spanNamed, weekdayNamed } from './words.ts';

const ADVERBS = new Map<string, Cadence>([
  ['daily', { every: 1, unit: 'day' }],
  ['everyday', { every: 1, unit: 'day' }],
  ['weekly', { every: 1, unit: 'week' }],
  ['fortnightly', { every: 2, unit: 'week' }],
  ['monthly', { every: 1, unit: 'month' }],
  ['quarterly', { every: 3, unit: 'month' }],
  ['yearly', { every: 1, unit: 'year' }],
  ['annually', { every: 1, unit: 'year' }],
]);

/** "tuesday", "mondays and fridays", "mon/wed/fri", "weekday". */
function weekdaysNamed(text: string): number[] | undefined {
  if (/^weekdays?$/.test(text)) return [1, 2, 3, 4, 5];
  // A weekend's chore is done once, not on both days.
  if (/^weekends?$/.test(text)) return [6];
  const names = text.split(/ and |[ ,/&+]+/);
  const weekdays = names.flatMap((name) => weekdayNamed(name.replace(/days$/, 'day')) ?? []);
  return weekdays.length === names.length ? [...new Set(weekdays)].sort() : undefined;
}

/** What follows "every": "day", "3 weeks", "other tuesday". */
function periodNamed(text: string): Cadence | undefined {
  const period = text.replace(/^other /, '');
  const times = period === text ? 1 : 2;
  const weekdays = weekdaysNamed(period);
  if (weekdays) return { every: times, unit: 'week', weekdays };
  const span = spanNamed(text) ?? spanNamed(`${times} ${period}`);
  return span && span.count <= LIMITS.repeatEvery ? { every: span.count, unit: span.unit } : undefined;
}

function cadenceNamed(text: string): Cadence | undefined {
  const [, period] = /^(?:every|each) (.+)$/.exec(text) ?? [];
  return period === undefined ? ADVERBS.get(text) : periodNamed(period);
}

/** The repeat that these lower-case words name. */
export function readRepeat(words: string): Cadence | undefined {
  const [, period, days] = /^(?:(.+) )?on (.+)$/.exec(words) ?? [];
  if (days === undefined) return cadenceNamed(words);
  // "On Tuesdays" repeats, and "on Tuesday" does not.
  if (period === undefined && !/(?:day|end)s$/.test(days)) return undefined;
  const cadence = cadenceNamed(period ?? 'weekly');
  const weekdays = weekdaysNamed(days);
  return weekdays && cadence?.unit === 'week' ? { ...cadence, weekdays } : undefined;
}
