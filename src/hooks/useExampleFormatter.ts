import { getRegionCurrency } from '../scenario/defaults';
import { getDeviceLocale } from '../utils/deviceLocale';
import type { Formatter } from '../utils/formatter';
import { useFormatter } from './useFormatter';
import { useSettings } from './useStores';

/** Formats Learn's examples in the currency of the default region. */
export function useExampleFormatter(): Formatter {
  const region = useSettings((settings) => settings.defaultRegion) ?? 'NONE';
  return useFormatter(getRegionCurrency(region, getDeviceLocale().currency));
}
