import { useMemo } from 'react';

import type { ScenarioInputs } from '../engine';
import { createMoneyBasis, type MoneyBasis } from '../reports/moneyBasis';
import { useSettings } from './useStores';

/** The money basis that the "Today's money" switch selects. */
export function useMoneyBasis(inputs: ScenarioInputs): MoneyBasis {
  const isTodaysMoney = useSettings((settings) => settings.isTodaysMoney);
  return useMemo(() => createMoneyBasis(inputs, isTodaysMoney), [inputs, isTodaysMoney]);
}
