import { getStrategyName } from '../locales/en/strategies';
import { uncertaintyText } from '../locales/en/uncertainty';
import { isDisplayedTie } from '../scenario/headline';
import { selectUnlockedResults } from '../scenario/strategies';
import type { SimulationRun } from '../scenario/types';
import type { Formatter } from '../utils/formatter';
import { describeInevitableTie } from './headlineText';
import type { MoneyBasis } from './moneyBasis';

type Run = Pick<SimulationRun, 'content' | 'inputs' | 'result'>;

/** A fraction as a whole percentage. It reads 0% or 100% only when it is exactly that. */
export function formatShare(fraction: number, { formatPercent }: Formatter): string {
  if (fraction > 0 && fraction < 0.01) return uncertaintyText.share.belowOnePercent;
  if (fraction > 0.99 && fraction < 1) return uncertaintyText.share.aboveNinetyNinePercent;
  return formatPercent(fraction * 100, 0);
}

/** `figure` and `sentence` read as one line, unless `isTie`. `note` gives the margin or a tie's cause, if any. */
export function createUncertaintyHeadline({ inputs, result }: Run, formatter: Formatter) {
  const text = uncertaintyText.headline;
  const count = formatter.formatNumber(result.simulationCount);
  const hasVolatility = inputs.investment.volatilityPct > 0;
  const isTie = result.tieProbability === 1 || (!hasVolatility && isDisplayedTie(result.difference.p50));
  if (isTie)
    return {
      isTie,
      figure: text.tieFigure,
      sentence: text.tieSentence(count),
      note: describeInevitableTie(inputs) ?? '',
    };

  const notes = [
    hasVolatility ? text.margin(formatter.formatNumber(result.samplingMargin * 100, 1)) : text.zeroVolatility,
  ];
  if (result.tieProbability > 0) notes.push(text.tieShare(formatShare(result.tieProbability, formatter)));
  return {
    isTie,
    figure: formatShare(result.investFirstHigherProbability, formatter),
    sentence: text.sentence(count),
    note: notes.join(' '),
  };
}

/**
 * Net worth percentiles at the horizon, one row for each strategy that is on and not locked.
 * `cells` holds the strategy's name, then the 10th, 50th and 90th percentiles.
 */
export function createPercentileTable(
  { content, result }: Run,
  basis: MoneyBasis,
  formatAmount: (amount: number) => string,
  maxHybridCount: number,
) {
  const text = uncertaintyText.table;
  const strategies = selectUnlockedResults(result.strategies, content.strategies, maxHybridCount);
  const formatEndValue = (series: number[]) =>
    formatAmount(basis.convertEndBalance(series[series.length - 1]));
  return {
    title: text.title(basis.endMonthLabel),
    columnTitles: [text.strategyColumn, ...text.percentileColumns],
    rows: strategies.map(({ debtSplitPct, p10, p50, p90 }) => ({
      debtSplitPct,
      cells: [getStrategyName(debtSplitPct), ...[p10, p50, p90].map(formatEndValue)],
    })),
    note: text.note(basis.label),
  };
}

const { tails: tailsText } = uncertaintyText;

/** A percentile bounds its tail from one side, so the wording depends on both the tail and the sign. */
const TAIL_WORDING = {
  lowest: { behind: tailsText.atLeastBehind, level: tailsText.levelOrBehind, ahead: tailsText.atMostAhead },
  highest: { behind: tailsText.atMostBehind, level: tailsText.levelOrAhead, ahead: tailsText.atLeastAhead },
};

function createTailRow(tail: keyof typeof TAIL_WORDING, difference: number, formatter: Formatter) {
  const { behind, level, ahead } = TAIL_WORDING[tail];
  const title = tailsText[tail];
  if (isDisplayedTie(difference)) {
    return { title, figure: tailsText.level, sentence: tailsText.describeTail(level) };
  }
  const gap = (difference < 0 ? behind : ahead)(formatter.formatMoney(Math.abs(difference)));
  return { title, figure: formatter.formatSignedMoney(difference), sentence: tailsText.describeTail(gap) };
}

/** The lowest and highest tenth of the paired differences. Empty when they do not differ. */
export function createTailRows({ result }: Run, basis: MoneyBasis, formatter: Formatter) {
  const { p10, p90 } = result.difference;
  if (isDisplayedTie(p90 - p10)) return [];
  return [
    createTailRow('lowest', basis.convertEndBalance(p10), formatter),
    createTailRow('highest', basis.convertEndBalance(p90), formatter),
  ];
}
