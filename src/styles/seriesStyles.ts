import { getStrategyKind, type StrategyKind } from '../scenario/strategies';
import type { ColorName } from './tokens';

/** A series has a shape as well as a colour, so colour is never the only signal. */
export type SeriesStyle = { color: ColorName; shape: 'circle' | 'square' | 'diamond' };

const STRATEGY_SHAPES: Record<StrategyKind, SeriesStyle['shape']> = {
  debtFirst: 'square',
  hybrid: 'diamond',
  investFirst: 'circle',
};

export function getStrategyStyle(debtSplitPct: number, isStale = false): SeriesStyle {
  const kind = getStrategyKind(debtSplitPct);
  return { color: isStale ? 'textSecondary' : kind, shape: STRATEGY_SHAPES[kind] };
}
