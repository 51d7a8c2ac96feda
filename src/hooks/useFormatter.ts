import { useMemo } from 'react';

import { FALLBACK_CURRENCY } from '../config/currencies';
import { getDeviceLocale } from '../utils/deviceLocale';
import { createFormatter, type Formatter } from '../utils/formatter';
import { useSettings } from './useStores';

/** Formats with the device's separators and the user's currency display. Omit `currency` for plain numbers. */
export function useFormatter(currency = FALLBACK_CURRENCY): Formatter {
  const currencyDisplay = useSettings((settings) => settings.currencyDisplay);
  return useMemo(
    () => createFormatter({ ...getDeviceLocale(), currency, currencyDisplay }),
    [currency, currencyDisplay],
  );
}
