import { useFormatter } from '../../../../hooks/useFormatter';
import { historyText } from '../../../../locales/en/history';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import { formatShare } from '../../../../reports/uncertaintyRows';
import { isDisplayedTie } from '../../../../scenario/headline';
import { ShareHeadline } from '../ShareHeadline';
import type { HistoryReplay } from './useHistoryReplay';

export function HistoryHeadline({ replay }: { replay: HistoryReplay }) {
  const { differences, windowCount, investFirstHigherFraction, tieFraction, firstYearMonth } = replay;
  const formatter = useFormatter();
  const { sentence, tieSentence, note } = historyText.headline;
  const { tieFigure, tieShare } = uncertaintyText.headline;

  const count = formatter.formatNumber(windowCount);
  const isTie = differences.every(isDisplayedTie);
  const hasSomeTies = tieFraction > 0 && !isTie;

  return (
    <ShareHeadline
      figure={isTie ? tieFigure : formatShare(investFirstHigherFraction, formatter)}
      sentence={isTie ? tieSentence(count) : sentence(count, firstYearMonth.slice(0, 4))}
      note={hasSomeTies ? `${tieShare(formatShare(tieFraction, formatter))} ${note}` : note}
      isTie={isTie}
      investFirstFraction={investFirstHigherFraction}
      hasTies={hasSomeTies}
    />
  );
}
