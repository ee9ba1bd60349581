import type { Weekday } from '@couples/domain';
import type { Locale } from 'expo-localization';

// In a browser expo-localization reports neither of these, so they come from the language and region.

interface WeekInfo {
  /** Monday is 1, and Sunday 7. */
  firstDay: number;
}

export function firstWeekdayOf({ languageTag }: Locale): Weekday {
  const locale = new Intl.Locale(languageTag) as { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo };
  const week = locale.getWeekInfo?.() ?? locale.weekInfo;
  return ((week?.firstDay ?? 1) % 7) as Weekday;
}

export function uses24HourClock({ languageTag }: Locale): boolean {
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}
