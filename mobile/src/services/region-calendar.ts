import type { Weekday } from '@couples/domain';
import { getCalendars, type Locale } from 'expo-localization';

export function firstWeekdayOf(_locale: Locale): Weekday {
  // expo-localization counts from Sunday as 1.
  return ((getCalendars()[0].firstWeekday ?? 2) - 1) as Weekday;
}

export function uses24HourClock(_locale: Locale): boolean {
  return getCalendars()[0].uses24hourClock ?? true;
}
