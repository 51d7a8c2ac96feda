import { Card } from '../../../../components/common/Card';
import { EmptyState } from '../../../../components/common/EmptyState';
import { ResultBody } from '../../../../components/results/ResultLayout';
import { RunProgress } from '../../../../components/results/RunProgress';
import { historyText } from '../../../../locales/en/history';
import type { UncertaintyViewProps } from '../types';
import { HistoryResult } from './HistoryResult';
import { useHistoryReplay } from './useHistoryReplay';

/** A replay is never stored: it runs on the scenario's current inputs, so it is never stale. */
export function HistoryView({ detail, viewSelector }: UncertaintyViewProps) {
  const { status, result, progressStore, cancelRun, restartRun } = useHistoryReplay(detail.inputs);
  if (result) return <HistoryResult detail={detail} viewSelector={viewSelector} replay={result} />;

  return (
    <ResultBody panel={viewSelector}>
      {status === 'cancelled' || status === 'failed' ? (
        <EmptyState
          icon="time-outline"
          {...historyText[status]}
          action={{ label: historyText.restart, onPress: restartRun }}
        />
      ) : (
        <Card>
          <RunProgress label={historyText.progress} progressStore={progressStore} onCancel={cancelRun} />
        </Card>
      )}
    </ResultBody>
  );
}
