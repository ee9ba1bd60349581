import { daysBetween, localDateOf, localTimeOf, type DecimalMark, type Total } from '@couples/domain';
import { getLocales } from 'expo-localization';
import { firstWeekdayOf, uses24HourClock } from './region-calendar';
import { currencyOf } from './region-currency';

const [locale] = getLocales();
const decimalMark: DecimalMark = locale.decimalSeparator === ',' ? ',' : '.';

export const REGION = {
  currency: currencyOf(locale) ?? 'USD',
  decimalMark,
  weekStartsOn: firstWeekdayOf(locale),
  uses24HourClock: uses24HourClock(locale),
};

/** As a repeat counts weekdays: 1 to 7, from Monday. */
export const OWN_WEEK_START = REGION.weekStartsOn || 7;

const DATE_STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  dayAndYear: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'short' },
  weekday: { weekday: 'short' },
  time: REGION.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const dateFormats = new Map<string, Intl.DateTimeFormat>();
const moneyFormats = new Map<string, Intl.NumberFormat>();

/** Formats a wall-clock reading as UTC, so that a kept formatter outlives a change of zone. */
export function formatDate(style: keyof typeof DATE_STYLES, date: string, time = '12:00'): string {
  const options = { ...DATE_STYLES[style], timeZone: 'UTC', calendar: 'gregory' };
  const format = dateFormats.get(style) ?? new Intl.DateTimeFormat(locale.languageTag, options);
  dateFormats.set(style, format);
  return format.format(Date.parse(`${date}T${time}Z`));
}

export function formatTime(time: string): string {
  return formatDate('time', '2000-01-01', time);
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function formatDay(date: string, time?: string | null): string {
  const today = localDateOf(Date.now());
  const day =
    NEAR_DAYS[daysBetween(today, date)] ??
    formatDate(date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayAndYear', date);
  return time ? `${day}, ${formatTime(time)}` : day;
}

/** For a badge: a weekday within the coming week, and otherwise the day and month. */
export function formatShortDay(date: string): string {
  const ahead = daysBetween(localDateOf(Date.now()), date);
  if (ahead === 0) return 'Today';
  if (ahead > 0 && ahead < 7) return formatDate('weekday', date);
  return formatDate(Math.abs(ahead) < 183 ? 'dayAndMonth' : 'dayAndYear', date);
}

export function formatInstant(instant: number): string {
  return formatDay(localDateOf(instant), localTimeOf(instant));
}

export function formatMoney({ amount, currency }: Total): string {
  const options = { style: 'currency', currency, maximumFractionDigits: 2 } as const;
  const format = moneyFormats.get(currency) ?? new Intl.NumberFormat(locale.languageTag, options);
  moneyFormats.set(currency, format);
  return format.format(amount);
}

/** Different currencies stand side by side and are never added. */
export function formatTotals(totals: readonly Total[]): string {
  return (totals.length > 0 ? totals : [{ amount: 0, currency: REGION.currency }]).map(formatMoney).join(' + ');
}

/** An amount as it would be typed. */
export function amountText(amount: number | null): string {
  return amount === null ? '' : amount.toFixed(2).replace('.', REGION.decimalMark);
}
