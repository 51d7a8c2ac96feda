import { EmptyState } from '../../components/common/EmptyState';
import { ScrollBody } from '../../components/common/Screen';
import { useRunScenario } from '../../hooks/useRunScenario';
import { commonText } from '../../locales/en/common';
import type { ScenarioDetail } from '../../scenario/types';

export function NotRunState({ detail }: { detail: ScenarioDetail }) {
  const { runScenario, isRunning } = useRunScenario(detail);
  const { title, body, action } = commonText.notRun;
  return (
    <ScrollBody isCentered bottomInset={0}>
      <EmptyState
        icon="play-outline"
        title={title}
        body={body}
        action={{ label: action, onPress: runScenario, isLoading: isRunning }}
      />
    </ScrollBody>
  );
}
