const AUSTRALIAN_LOCALE = {
  regionCode: 'AU',
  currencyCode: 'AUD',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
};

/** What expo-localization reports. A test may assign to it before rendering. */
export const deviceLocale = { ...AUSTRALIAN_LOCALE };

export function resetDeviceLocale() {
  Object.assign(deviceLocale, AUSTRALIAN_LOCALE);
}
