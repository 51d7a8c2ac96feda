import { useState } from 'react';

import { useFormatter } from '../../../../hooks/useFormatter';
import { historyText } from '../../../../locales/en/history';
import { createMoneyBasis } from '../../../../reports/moneyBasis';
import { ChartCaption } from '../ChartCaption';
import { createExampleScenario } from '../exampleScenario';
import { LockedView } from '../LockedView';
import type { UncertaintyViewProps } from '../types';
import { CaveatsCard } from './CaveatsCard';
import { DifferenceChart } from './DifferenceChart';
import { HistoryHeadline } from './HistoryHeadline';
import { useHistoryReplay } from './useHistoryReplay';

export function LockedHistoryView({ detail, viewSelector }: UncertaintyViewProps) {
  const [example] = useState(() => createExampleScenario(detail.content));
  const formatter = useFormatter(example.content.currency);
  const { result: replay } = useHistoryReplay(example.inputs);

  const exampleResult = replay && (
    <>
      <HistoryHeadline replay={replay} />
      <DifferenceChart
        replay={replay}
        basis={createMoneyBasis(example.inputs, false)}
        formatter={formatter}
        inset={0}
      />
      <ChartCaption>{historyText.chart.exampleCaption}</ChartCaption>
    </>
  );
  return (
    <LockedView
      feature="history"
      text={historyText.locked}
      viewSelector={viewSelector}
      example={example}
      exampleResult={exampleResult}
    >
      {replay && <CaveatsCard />}
    </LockedView>
  );
}
