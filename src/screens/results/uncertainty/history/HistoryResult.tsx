import { useState } from 'react';

import { PanelSection, ResultBody } from '../../../../components/results/ResultLayout';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMoneyBasis } from '../../../../hooks/useMoneyBasis';
import { commonText } from '../../../../locales/en/common';
import { historyText } from '../../../../locales/en/history';
import { isDisplayedTie } from '../../../../scenario/headline';
import { formatYearMonth } from '../../../../utils/dates';
import { TodaysMoneyCard } from '../../TodaysMoneyCard';
import { ChartCaption } from '../ChartCaption';
import type { UncertaintyViewProps } from '../types';
import { CaveatsCard } from './CaveatsCard';
import { DifferenceChart } from './DifferenceChart';
import { HistoryHeadline } from './HistoryHeadline';
import { NotableStartDates } from './NotableStartDates';
import { PathCard } from './PathCard';
import { getWindowYearMonth, type HistoryReplay } from './useHistoryReplay';

export function HistoryResult({
  detail,
  viewSelector,
  replay,
}: UncertaintyViewProps & { replay: HistoryReplay }) {
  const { inputs, content } = detail;
  const formatter = useFormatter(content.currency);
  const basis = useMoneyBasis(inputs);
  const [windowIndex, setWindowIndex] = useState(replay.medianWindowIndex);
  const figureProps = { replay, basis, formatter };
  const startDate = formatYearMonth(getWindowYearMonth(replay, windowIndex));

  const differencesByStartDate = (
    <>
      <DifferenceChart {...figureProps} selection={{ windowIndex, onChange: setWindowIndex }} />
      <ChartCaption>
        {historyText.chart.caption(commonText.years(inputs.horizonYears), basis.label, startDate)}
      </ChartCaption>
      <PanelSection>
        <NotableStartDates
          replay={replay}
          selectedWindowIndex={windowIndex}
          onSelect={setWindowIndex}
          formatDifference={(difference) =>
            formatter.formatSignedCompactMoney(basis.convertEndBalance(difference))
          }
        />
      </PanelSection>
    </>
  );

  const panel = (
    <>
      {viewSelector}
      <PanelSection>
        <HistoryHeadline replay={replay} />
      </PanelSection>
      {!replay.differences.every(isDisplayedTie) && differencesByStartDate}
    </>
  );

  return (
    <ResultBody panel={panel}>
      <PathCard {...figureProps} inputs={inputs} windowIndex={windowIndex} onSelect={setWindowIndex} />
      <CaveatsCard />
      <TodaysMoneyCard inflationPct={inputs.inflationPct} />
    </ResultBody>
  );
}
