import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { compareText } from '../../locales/en/compare';
import { strategyRowText } from '../../locales/en/resultsReport';
import { createStrategyRows } from '../../reports/strategyRows';
import type { Formatter } from '../../utils/formatter';
import { calculateMoneyIn, type ComparedSide } from './comparison';
import { type PairRow, PairTable } from './PairTable';
import { mapPair, type Pair } from './selection';

type ResultsCardProps = { sides: Pair<ComparedSide>; formatters: Pair<Formatter> };

/** Each scenario's results at its own horizon. */
export function ResultsCard({ sides, formatters }: ResultsCardProps) {
  const text = compareText.results;
  const figures = mapPair(
    sides,
    ({ result, run, moneyBasis }, index) =>
      createStrategyRows([result], run.inputs, moneyBasis, formatters[index])[0],
  );

  const createMoneyRow = (label: string, amounts: Pair<number>): PairRow => ({
    key: label,
    label,
    texts: mapPair(amounts, (amount, index) => formatters[index].formatMoney(amount)),
  });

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
    <Card title={text.title}>
      <PairTable sides={sides} rows={rows} />
      <AppText variant="caption" color="textSecondary">
        {text.footnote}
      </AppText>
    </Card>
  );
}
