import { compareText } from '../../locales/en/compare';
import { getStrategyName } from '../../locales/en/strategies';
import { describeDefaultGainsRule } from '../../reports/currentLawText';
import { isDisplayedTie } from '../../scenario/headline';
import { formatYearMonth } from '../../utils/dates';
import type { Formatter } from '../../utils/formatter';
import type { Comparison } from './comparison';

type Difference = NonNullable<Comparison['difference']>;

export function createComparisonHeadline(
  { sides, sharedSplitsPct }: Comparison,
  { endYearMonth, netWorth }: Difference,
  { formatMoney }: Formatter,
) {
  const text = compareText.headline;
  const { moneyBasis } = sides[0].endYearMonth === endYearMonth ? sides[0] : sides[1];
  const caption = text.caption(formatYearMonth(endYearMonth), moneyBasis.label);
  const ending =
    sharedSplitsPct.length > 0
      ? text.withStrategy(getStrategyName(sides[0].result.debtSplitPct))
      : text.withOwnStrategies;
  if (isDisplayedTie(netWorth)) return { caption, figure: text.tieFigure, sentence: text.tie + ending };

  const { name } = sides[netWorth > 0 ? 0 : 1];
  return { caption, figure: formatMoney(Math.abs(netWorth)), sentence: text.higher(name) + ending };
}

/** null when both sides put in the same money. */
export function describeMoneyIn(
  { sides }: Comparison,
  { endYearMonth, moneyIn }: Difference,
  { formatMoney }: Formatter,
): string | null {
  if (isDisplayedTie(moneyIn)) return null;
  const text = compareText.notes;
  const [larger, smaller] = moneyIn > 0 ? sides : [sides[1], sides[0]];
  const sentence = text.moneyIn(larger.name, formatMoney(Math.abs(moneyIn)), formatYearMonth(endYearMonth));
  const hasLargerRepayment = larger.result.monthlyRepayment - smaller.result.monthlyRepayment >= 1;
  return hasLargerRepayment ? `${sentence} ${text.largerRepayment}` : sentence;
}

/** What limits the comparison: unequal periods, debts, strategies, money bases or gains rules. */
export function listCaveats(comparison: Comparison, isTodaysMoney: boolean): string[] {
  const { sides, difference, sharedSplitsPct } = comparison;
  const [first, second] = sides;
  const text = compareText.notes;
  const caveats: string[] = [];

  if (difference && first.run.inputs.startYearMonth !== second.run.inputs.startYearMonth) {
    caveats.push(text.starts(formatYearMonth(difference.startYearMonth)));
  }
  if (difference && first.endYearMonth !== second.endYearMonth) {
    caveats.push(text.horizons(formatYearMonth(difference.endYearMonth)));
  }
  if (difference && first.run.inputs.loan.balance !== second.run.inputs.loan.balance) {
    caveats.push(text.debts);
  }
  if (sharedSplitsPct.length === 0) {
    const [firstName, secondName] = sides.map(({ result }) => getStrategyName(result.debtSplitPct));
    caveats.push(text.noSharedStrategy(firstName, secondName));
  } else if (comparison.hasUnsharedSplits) {
    caveats.push(text.sharedStrategies);
  }
  if (isTodaysMoney && !comparison.canUseTodaysMoney) caveats.push(text.noTodaysMoney);

  const gainsRules = sides.map(({ run }) => describeDefaultGainsRule(run.content));
  if (gainsRules[0] && gainsRules[0] === gainsRules[1]) caveats.push(gainsRules[0]);
  else
    caveats.push(
      ...gainsRules.flatMap((rule, index) => (rule ? text.oneScenario(sides[index].name, rule) : [])),
    );
  return caveats;
}
