import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { compareText } from '../../locales/en/compare';
import { strategyRowText } from '../../locales/en/resultsReport';
import { createStrategyRows } from '../../reports/strategyRows';
import type { Formatter } from '../../utils/formatter';
import { calculateMoneyIn, type ComparedSide } from './comparison';
import { type PairRow, PairTable } from './PairTable';
import { mapPair, type Pair } from './selection';

/** The card's padding and column gap, and the width of one character of its largest figure. */
const CARD_CHROME_WIDTH = 48;
const FIGURE_CHARACTER_WIDTH = 11;

type ResultsCardProps = { sides: Pair<ComparedSide>; formatters: Pair<Formatter> };

/** Each scenario's results at its own horizon. */
export function ResultsCard({ sides, formatters }: ResultsCardProps) {
  const { width, onLayout } = useMeasuredWidth();
  const maxFigureLength = (width - CARD_CHROME_WIDTH) / 2 / FIGURE_CHARACTER_WIDTH;
  const text = compareText.results;
  const figures = mapPair(
    sides,
    ({ result, run, moneyBasis }, index) =>
      createStrategyRows([result], run.inputs, moneyBasis, formatters[index])[0],
  );

  /** Abbreviates both amounts when either is too long for its column. */
  function createMoneyRow(label: string, amounts: Pair<number>): PairRow {
    const texts = mapPair(amounts, (amount, index) => formatters[index].formatMoney(amount));
    const compactTexts = mapPair(amounts, (amount, index) => formatters[index].formatCompactMoney(amount));
    return {
      key: label,
      label,
      texts: texts.some(({ length }) => length > maxFigureLength) ? compactTexts : texts,
    };
  }

  const rows: PairRow[] = [
    {
      ...createMoneyRow(
        text.netWorth,
        mapPair(figures, (row) => row.netWorth.value),
      ),
      details: mapPair(sides, ({ moneyBasis }) =>
        moneyBasis.isTodaysMoney
          ? `${moneyBasis.endMonthLabel}, ${moneyBasis.label}`
          : moneyBasis.endMonthLabel,
      ),
      isProminent: true,
    },
    createMoneyRow(
      text.moneyIn,
      mapPair(sides, (side) => calculateMoneyIn(side, side.endYearMonth)),
    ),
    { key: 'debtFree', label: strategyRowText.debtFree, texts: mapPair(figures, (row) => row.debtFree.text) },
    createMoneyRow(
      strategyRowText.totalInterest,
      mapPair(figures, (row) => row.totalInterest.value),
    ),
    createMoneyRow(
      text.gainsAfterTax,
      mapPair(sides, ({ result }) => result.investmentGainsAfterTax),
    ),
    createMoneyRow(
      strategyRowText.portfolio,
      mapPair(figures, (row) => row.portfolio.value),
    ),
  ];

  return (
    <Card title={text.title} onLayout={onLayout}>
      <PairTable sides={sides} rows={rows} />
      <AppText variant="caption" color="textSecondary">
        {text.footnote}
      </AppText>
    </Card>
  );
}
