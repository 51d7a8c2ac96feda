import { ResultHeadline } from '../../components/results/ResultHeadline';
import { splitsText } from '../../locales/en/splits';
import { formatModelMonth } from '../../reports/timeAxis';
import type { SplitFigures } from './splitRows';
import type { DisplayProps } from './types';

export function SplitHeadline(props: DisplayProps & { figures: SplitFigures | null }) {
  const { figures, inputs, basis, formatter, isStale } = props;
  const text = splitsText.headline;

  function describeDebtFreeDate({ debtFreeMonth }: SplitFigures): string {
    if (debtFreeMonth === null) return text.debtRemains(basis.endMonthLabel);
    if (debtFreeMonth === 0) return text.noDebt;
    return text.debtFree(formatModelMonth(inputs.startYearMonth, debtFreeMonth));
  }

  return (
    <ResultHeadline
      caption={text.caption(basis.endMonthLabel, basis.isTodaysMoney ? basis.label : undefined)}
      figure={figures ? formatter.formatMoney(figures.endNetWorth) : text.lockedFigure}
      isStale={isStale || !figures}
    >
      {figures ? describeDebtFreeDate(figures) : text.lockedSentence}
    </ResultHeadline>
  );
}
