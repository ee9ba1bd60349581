import countryToCurrency from 'country-to-currency';
import type { Locale } from 'expo-localization';

/** A browser tells its language and region, but no currency. */
export function currencyOf(locale: Locale): string | undefined {
  const { region = '' } = new Intl.Locale(locale.languageTag).maximize();
  return (countryToCurrency as Record<string, string>)[region];
}
