import { useState } from 'react';

import { RowGroup } from '../../../../components/common/Rows';
import { PanelSection, ResultBody } from '../../../../components/results/ResultLayout';
import { TodaysMoneySwitch } from '../../../../components/results/TodaysMoneySwitch';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMoneyBasis } from '../../../../hooks/useMoneyBasis';
import { commonText } from '../../../../locales/en/common';
import { historyText } from '../../../../locales/en/history';
import { ChartCaption } from '../ChartCaption';
import type { UncertaintyViewProps } from '../types';
import { CaveatsCard } from './CaveatsCard';
import { DifferenceChart } from './DifferenceChart';
import { HistoryHeadline } from './HistoryHeadline';
import { NotableStartDates } from './NotableStartDates';
import { PathCard } from './PathCard';
import type { HistoryReplay } from './useHistoryReplay';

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

  const panel = (
    <>
      {viewSelector}
      <PanelSection>
        <HistoryHeadline replay={replay} />
      </PanelSection>
      <DifferenceChart {...figureProps} selection={{ windowIndex, onChange: setWindowIndex }} />
      <ChartCaption>
        {historyText.chart.caption(commonText.years(inputs.horizonYears), basis.label)}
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

  return (
    <ResultBody panel={panel}>
      <PathCard {...figureProps} inputs={inputs} windowIndex={windowIndex} onSelect={setWindowIndex} />
      <CaveatsCard />
      <RowGroup>
        <TodaysMoneySwitch inflationPct={inputs.inflationPct} />
      </RowGroup>
    </ResultBody>
  );
}
