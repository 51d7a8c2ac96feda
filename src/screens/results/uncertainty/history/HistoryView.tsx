import { useState } from 'react';

import { Card } from '../../../../components/common/Card';
import { EmptyState } from '../../../../components/common/EmptyState';
import { ResultBody } from '../../../../components/results/ResultLayout';
import { RunProgress } from '../../../../components/results/RunProgress';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useMoneyBasis } from '../../../../hooks/useMoneyBasis';
import { historyText } from '../../../../locales/en/history';
import { TodaysMoneyCard } from '../../TodaysMoneyCard';
import type { UncertaintyViewProps } from '../types';
import { CaveatsCard } from './CaveatsCard';
import { HistoryPanel } from './HistoryPanel';
import { PathCard } from './PathCard';
import { useHistoryReplay } from './useHistoryReplay';

/** A replay is never stored: it runs on the scenario's current inputs, so it is never stale. */
export function HistoryView({ detail: { inputs, content }, viewSelector }: UncertaintyViewProps) {
  const { status, result: replay, progressStore, cancelRun, restartRun } = useHistoryReplay(inputs);
  const formatter = useFormatter(content.currency);
  const basis = useMoneyBasis(inputs);
  const [selectedWindowIndex, setSelectedWindowIndex] = useState<number | null>(null);

  const resultProps = replay && {
    inputs,
    replay,
    basis,
    formatter,
    // Editing the scenario to a longer horizon leaves fewer windows.
    windowIndex: Math.min(selectedWindowIndex ?? replay.medianWindowIndex, replay.windowCount - 1),
    onSelect: setSelectedWindowIndex,
  };

  // One `ResultBody` serves every status: remounting `viewSelector` would drop a press that is under way.
  const panel = (
    <>
      {viewSelector}
      {resultProps && <HistoryPanel {...resultProps} />}
    </>
  );

  return (
    <ResultBody panel={panel}>
      {status === 'running' && (
        <Card>
          <RunProgress label={historyText.progress} progressStore={progressStore} onCancel={cancelRun} />
        </Card>
      )}
      {(status === 'cancelled' || status === 'failed') && (
        <EmptyState
          icon="time-outline"
          {...historyText[status]}
          action={{ label: historyText.restart, onPress: restartRun }}
        />
      )}
      {resultProps && (
        <>
          <PathCard {...resultProps} />
          <CaveatsCard />
          <TodaysMoneyCard inflationPct={inputs.inflationPct} />
        </>
      )}
    </ResultBody>
  );
}
