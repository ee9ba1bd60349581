import type { Locale } from 'expo-localization';

export function currencyOf(locale: Locale): string | undefined {
  return locale.currencyCode ?? undefined;
}
