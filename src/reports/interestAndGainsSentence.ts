import type { ProjectionTotals } from '../engine';
import { interestAndGainsText as text } from '../locales/en/results';
import { getStrategyName } from '../locales/en/strategies';
import { isDisplayedTie } from '../scenario/headline';
import { getStrategyKind } from '../scenario/strategies';
import type { Formatter } from '../utils/formatter';

type Totals = Pick<ProjectionTotals, 'debtSplitPct' | 'totalInterest' | 'investmentGainsAfterTax'>;

function getSubject({ debtSplitPct }: Totals): string {
  const kind = getStrategyKind(debtSplitPct);
  return kind === 'hybrid' ? getStrategyName(debtSplitPct) : text.subjects[kind];
}

function compareInterest(first: Totals, last: Totals, { formatMoney }: Formatter): string {
  const difference = last.totalInterest - first.totalInterest;
  if (isDisplayedTie(difference)) return text.sameInterest;
  return text.savesInterest(getSubject(difference > 0 ? first : last), formatMoney(Math.abs(difference)));
}

function compareGains(first: Totals, last: Totals, { formatMoney }: Formatter): string {
  const difference = last.investmentGainsAfterTax - first.investmentGainsAfterTax;
  if (isDisplayedTie(difference)) return text.sameGains;
  const [higher, lower] = difference > 0 ? [last, first] : [first, last];
  const amount = formatMoney(Math.abs(difference));
  if (lower.investmentGainsAfterTax < 0) return text.losesMore(getSubject(lower), amount);
  const alsoSavesInterest = Math.round(lower.totalInterest - higher.totalInterest) > 0;
  return alsoSavesInterest ? text.alsoAddsGains(amount) : text.addsGains(getSubject(higher), amount);
}

export function hasInterestOrGains(results: Totals[]): boolean {
  return results.some(
    (result) => !isDisplayedTie(result.totalInterest) || !isDisplayedTie(result.investmentGainsAfterTax),
  );
}

/** Interest saved against gains, for the first and last of `results`: the pair that the headline compares. */
export function describeInterestAndGains(results: Totals[], formatter: Formatter): string {
  if (!hasInterestOrGains(results)) return text.nothingToShow;
  const first = results[0];
  const last = results[results.length - 1];
  if (first !== last)
    return `${compareInterest(first, last, formatter)} ${compareGains(first, last, formatter)}`;

  const gains = first.investmentGainsAfterTax;
  const describe = gains < 0 ? text.singleWithLosses : text.singleWithGains;
  return describe(
    getSubject(first),
    formatter.formatMoney(first.totalInterest),
    formatter.formatMoney(Math.abs(gains)),
  );
}
