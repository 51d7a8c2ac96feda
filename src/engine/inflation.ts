import { MONTHS_PER_YEAR } from './calendar';

/** The price level after `monthCount` months, relative to the start: `(1 + inflation)^(months / 12)`. */
export function calculateInflationFactor(inflationPct: number, monthCount: number): number {
  return (1 + inflationPct / 100) ** (monthCount / MONTHS_PER_YEAR);
}

/** A balance at the end of month `monthIndex`, in the prices of the opening state. */
export function convertToTodaysMoney(amount: number, inflationPct: number, monthIndex: number): number {
  return amount / calculateInflationFactor(inflationPct, monthIndex);
}
