import { useMemo } from 'react';

import { useSettings } from '../../hooks/useStores';
import { getDeviceLocale } from '../../utils/deviceLocale';
import { createFormatter, type Formatter } from '../../utils/formatter';
import { mapPair, type Pair } from './selection';

/** A formatter for each currency. Two different currencies never share a bare symbol: $ becomes A$ and US$. */
export function useSideFormatters([firstCurrency, secondCurrency]: Pair<string>): Pair<Formatter> {
  const chosenDisplay = useSettings((settings) => settings.currencyDisplay);
  const currencyDisplay =
    chosenDisplay === 'symbol' && firstCurrency !== secondCurrency ? 'prefixed' : chosenDisplay;
  return useMemo(
    () =>
      mapPair([firstCurrency, secondCurrency], (currency) =>
        createFormatter({ ...getDeviceLocale(), currency, currencyDisplay }),
      ),
    [firstCurrency, secondCurrency, currencyDisplay],
  );
}
