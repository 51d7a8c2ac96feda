import { commonText } from '../locales/en/common';
import type { ScenarioContent, ScenarioDetail } from '../scenario/types';
import { useSingleFlight } from './useSingleFlight';
import { useScenarios } from './useStores';
import { useShowToast } from './useToast';

/** Saves and runs a scenario, with its own content or a changed one. A failure shows a toast. */
export function useRunScenario(detail: ScenarioDetail) {
  const saveScenario = useScenarios((state) => state.saveScenario);
  const showToast = useShowToast();
  const [runScenario, isRunning] = useSingleFlight((content: ScenarioContent = detail.content) =>
    saveScenario({ scenarioId: detail.id, content, shouldRun: true }).catch(() =>
      showToast(commonText.runFailed, 'error'),
    ),
  );
  return { runScenario, isRunning };
}
