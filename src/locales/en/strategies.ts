import { getStrategyKind } from '../../scenario/strategies';

export function getStrategyName(debtSplitPct: number): string {
  const names = {
    debtFirst: 'Pay debt first',
    hybrid: `Hybrid ${debtSplitPct}/${100 - debtSplitPct}`,
    investFirst: 'Invest first',
  };
  return names[getStrategyKind(debtSplitPct)];
}
