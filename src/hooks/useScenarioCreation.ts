import { useNavigation } from '@react-navigation/native';

import { scenariosText } from '../locales/en/scenarios';
import { PlanLimitError } from '../stores/scenarioPersistence';
import { useSingleFlight } from './useSingleFlight';
import { usePlanAllowances, useScenarios } from './useStores';
import { useShowToast } from './useToast';

/** The two ways to add a scenario. At the plan's limit, each opens the Paywall and adds nothing. */
export function useScenarioCreation() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { maxScenarioCount } = usePlanAllowances();
  const isAtLimit = useScenarios((state) => state.summaries.length >= maxScenarioCount);
  const duplicateStoredScenario = useScenarios((state) => state.duplicateScenario);
  const openPaywall = () => navigation.navigate('Paywall', { feature: 'scenarios' });

  const createScenario = () => (isAtLimit ? openPaywall() : navigation.navigate('Editor', {}));

  const [duplicateScenario] = useSingleFlight(
    async (scenarioId: string, onDuplicated?: (copyId: string) => void) => {
      try {
        const copyId = await duplicateStoredScenario(scenarioId);
        showToast(scenariosText.duplicated, 'success');
        onDuplicated?.(copyId);
      } catch (error) {
        if (error instanceof PlanLimitError) openPaywall();
        else showToast(scenariosText.duplicateFailed, 'error');
      }
    },
  );

  return { createScenario, duplicateScenario };
}
