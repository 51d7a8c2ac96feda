import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/common/Button';
import { MAX_HYBRID_COUNT } from '../../config/inputLimits';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { usePlanAllowances, useScenarios } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { commonText } from '../../locales/en/common';
import { splitsText } from '../../locales/en/splits';
import type { ScenarioDetail, StrategyConfig } from '../../scenario/types';
import { addSplit, chooseFirstHybrid, removeSplit } from './splitChanges';
import type { SplitRow } from './splitRows';

/** The one thing that the plan allows for the selected split: choose it, unlock the rest, add or remove it. */
export function SplitActions({ detail: { id, content }, row }: { detail: ScenarioDetail; row: SplitRow }) {
  const navigation = useNavigation();
  const saveScenario = useScenarios((state) => state.saveScenario);
  const showToast = useShowToast();
  const { maxHybridCount } = usePlanAllowances();
  const text = splitsText.actions;

  const [saveStrategies] = useSingleFlight((strategies: StrategyConfig) =>
    saveScenario({ scenarioId: id, content: { ...content, strategies }, shouldRun: false }).catch(() =>
      showToast(commonText.saveFailed, 'error'),
    ),
  );

  function saveOrExplain(strategies: StrategyConfig | null, refusalMessage: string) {
    if (strategies) void saveStrategies(strategies);
    else showToast(refusalMessage);
  }

  function getAction() {
    const { strategies } = content;
    const { debtSplitPct, figures, isInScenario } = row;
    if (!figures) {
      const onPress = () => saveStrategies(chooseFirstHybrid(strategies, debtSplitPct));
      return { label: text.choose, icon: 'swap-horizontal', onPress } as const;
    }
    if (Number.isFinite(maxHybridCount)) {
      const onPress = () => navigation.navigate('Paywall', { feature: 'splits' });
      return { label: text.unlock, icon: 'diamond-outline', onPress } as const;
    }
    if (isInScenario) {
      const onPress = () => saveOrExplain(removeSplit(strategies, debtSplitPct), text.onlyStrategy);
      return { label: text.remove, icon: 'remove', onPress } as const;
    }
    const onPress = () =>
      saveOrExplain(addSplit(strategies, debtSplitPct), text.limitReached(MAX_HYBRID_COUNT));
    return { label: text.add, icon: 'add', onPress } as const;
  }

  return <Button {...getAction()} variant="secondary" isCompact />;
}
