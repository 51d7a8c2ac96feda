import { getLocales } from 'expo-localization';

export function getDeviceLocale() {
  const [locale] = getLocales();
  const decimalSeparator = locale.decimalSeparator ?? '.';
  return {
    countryCode: locale.regionCode,
    currency: locale.currencyCode,
    decimalSeparator,
    groupingSeparator: locale.digitGroupingSeparator ?? (decimalSeparator === ',' ? '.' : ','),
  };
}
