import { PanelSection } from '../../../../components/results/ResultLayout';
import { commonText } from '../../../../locales/en/common';
import { historyText } from '../../../../locales/en/history';
import { isDisplayedTie } from '../../../../scenario/headline';
import { formatYearMonth } from '../../../../utils/dates';
import { ChartCaption } from '../ChartCaption';
import { DifferenceChart } from './DifferenceChart';
import { HistoryHeadline } from './HistoryHeadline';
import { NotableStartDates } from './NotableStartDates';
import type { PathCardProps } from './PathCard';
import { getWindowYearMonth } from './useHistoryReplay';

/** The result across all start dates. When they all tie, there is no difference to chart. */
export function HistoryPanel({ inputs, replay, basis, formatter, windowIndex, onSelect }: PathCardProps) {
  const headline = (
    <PanelSection>
      <HistoryHeadline replay={replay} />
    </PanelSection>
  );
  if (replay.differences.every(isDisplayedTie)) return headline;

  const duration = commonText.years(inputs.horizonYears);
  const startDate = formatYearMonth(getWindowYearMonth(replay, windowIndex));
  return (
    <>
      {headline}
      <DifferenceChart
        replay={replay}
        basis={basis}
        formatter={formatter}
        selection={{ windowIndex, onChange: onSelect }}
      />
      <ChartCaption>{historyText.chart.caption(duration, basis.label, startDate)}</ChartCaption>
      <PanelSection>
        <NotableStartDates
          replay={replay}
          selectedWindowIndex={windowIndex}
          onSelect={onSelect}
          formatDifference={(difference) =>
            formatter.formatSignedCompactMoney(basis.convertEndBalance(difference))
          }
        />
      </PanelSection>
    </>
  );
}
