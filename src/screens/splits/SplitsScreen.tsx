import { EmptyState } from '../../components/common/EmptyState';
import { ScreenHeader } from '../../components/common/Header';
import { ResultBody, ResultLayout } from '../../components/results/ResultLayout';
import { ScenarioLoader } from '../../components/results/ScenarioLoader';
import { useRunScenario } from '../../hooks/useRunScenario';
import { commonText } from '../../locales/en/common';
import { splitsText } from '../../locales/en/splits';
import type { ScreenProps } from '../../navigation/types';
import type { ScenarioDetail } from '../../scenario/types';
import { SplitComparison } from './SplitComparison';

function NotRunBody({ detail }: { detail: ScenarioDetail }) {
  const { runScenario, isRunning } = useRunScenario(detail);
  const { title, body, action } = commonText.notRun;
  return (
    <ResultBody>
      <EmptyState
        icon="play-outline"
        title={title}
        body={body}
        action={{ label: action, onPress: runScenario, isLoading: isRunning }}
      />
    </ResultBody>
  );
}

export function SplitsScreen({ route }: ScreenProps<'Splits'>) {
  return (
    <ScenarioLoader scenarioId={route.params.scenarioId} title={splitsText.title}>
      {(detail) => (
        <ResultLayout header={<ScreenHeader title={splitsText.title} isFlat={detail.run !== null} />}>
          {detail.run ? (
            <SplitComparison key={detail.run.inputsHash} detail={detail} run={detail.run} />
          ) : (
            <NotRunBody detail={detail} />
          )}
        </ResultLayout>
      )}
    </ScenarioLoader>
  );
}
