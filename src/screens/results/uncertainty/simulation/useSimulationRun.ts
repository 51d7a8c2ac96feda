import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { usePlanAllowances, useSimulation } from '../../../../hooks/useStores';
import { useShowToast } from '../../../../hooks/useToast';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import { isRunStale } from '../../../../scenario/runs';
import { listSplits } from '../../../../scenario/strategies';
import type { ScenarioDetail } from '../../../../scenario/types';

/** The splits that were switched on after a run that is still current. */
function listMissingSplits(detail: ScenarioDetail, maxHybridCount: number): number[] {
  const { simulation, content } = detail;
  if (!simulation || isRunStale(detail, simulation)) return [];
  const simulatedSplitsPct = simulation.result.strategies.map(({ debtSplitPct }) => debtSplitPct);
  return listSplits(content.strategies, maxHybridCount).filter(
    (splitPct) => !simulatedSplitsPct.includes(splitPct),
  );
}

/** Runs the scenario's simulation while the calling view is mounted and its screen is focused. */
export function useSimulationRun(detail: ScenarioDetail) {
  const { activeRun, startSimulation, cancelSimulation } = useSimulation((state) => state);
  const showToast = useShowToast();
  const missingSplitsPct = listMissingSplits(detail, usePlanAllowances().maxHybridCount);

  async function startRun(simulationCount: number) {
    const outcome = await startSimulation(detail, simulationCount);
    if (outcome === 'failed') showToast(uncertaintyText.run.failed, 'error');
    if (outcome === 'stored') AccessibilityInfo.announceForAccessibility(uncertaintyText.run.finished);
  }

  function cancelRun() {
    cancelSimulation();
    showToast(uncertaintyText.run.cancelled);
  }

  useFocusEffect(useCallback(() => cancelSimulation, [cancelSimulation]));

  // The seed ignores strategies, so repeating the run adds the missing ones and changes no other figure.
  const repeatStoredRun = useEffectEvent(() => {
    if (detail.simulation) void startRun(detail.simulation.result.simulationCount);
  });
  const shouldRepeatRun = useIsFocused() && missingSplitsPct.length > 0;
  useEffect(() => {
    if (shouldRepeatRun) repeatStoredRun();
  }, [shouldRepeatRun]);

  return { activeRun, missingSplitsPct, startRun, cancelRun };
}
