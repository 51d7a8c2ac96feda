import { TIE_TOLERANCE } from '../../../../engine';
import { useFormatter } from '../../../../hooks/useFormatter';
import { historyText } from '../../../../locales/en/history';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import { formatShare } from '../../../../reports/uncertaintyRows';
import { isDisplayedTie } from '../../../../scenario/headline';
import { ShareHeadline } from '../ShareHeadline';
import type { HistoryReplay } from './useHistoryReplay';

export function HistoryHeadline({ replay }: { replay: HistoryReplay }) {
  const { differences, windowCount, investFirstHigherFraction, firstYearMonth } = replay;
  const formatter = useFormatter();
  const { sentence, tieSentence, note } = historyText.headline;
  const { tieFigure, tieShare } = uncertaintyText.headline;

  const count = formatter.formatNumber(windowCount);
  const isTie = differences.every(isDisplayedTie);
  const tieCount = differences.filter((difference) => Math.abs(difference) <= TIE_TOLERANCE).length;
  const hasSomeTies = tieCount > 0 && !isTie;

  return (
    <ShareHeadline
      figure={isTie ? tieFigure : formatShare(investFirstHigherFraction, formatter)}
      sentence={isTie ? tieSentence(count) : sentence(count, firstYearMonth.slice(0, 4))}
      note={hasSomeTies ? `${tieShare(formatShare(tieCount / windowCount, formatter))} ${note}` : note}
      isTie={isTie}
      investFirstFraction={investFirstHigherFraction}
      hasTies={hasSomeTies}
    />
  );
}
