import { useState } from 'react';

import { EmptyState } from '../../../../components/common/EmptyState';
import { ResultBody } from '../../../../components/results/ResultLayout';
import { useFormatter } from '../../../../hooks/useFormatter';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import { DEFAULT_SIMULATION_COUNT } from '../../../../stores/simulationStore';
import type { UncertaintyViewProps } from '../types';
import { SimulationCountCard } from './SimulationCountCard';

type FirstRunProps = UncertaintyViewProps & { isRunning: boolean; onRun(simulationCount: number): void };

/** The Simulation view of a scenario with no stored simulation. */
export function FirstRun({ detail, viewSelector, isRunning, onRun }: FirstRunProps) {
  const [simulationCount, setSimulationCount] = useState(DEFAULT_SIMULATION_COUNT);
  const { formatPercent } = useFormatter();
  const { expectedReturnPct, volatilityPct } = detail.inputs.investment;
  const { title, body, action } = uncertaintyText.firstRun;

  function changeCount(nextCount: number) {
    setSimulationCount(nextCount);
    if (isRunning) onRun(nextCount);
  }

  return (
    <ResultBody panel={viewSelector}>
      <EmptyState
        icon="dice-outline"
        title={title}
        body={body(formatPercent(expectedReturnPct), formatPercent(volatilityPct))}
        action={{ label: action, onPress: () => onRun(simulationCount), isLoading: isRunning }}
      />
      <SimulationCountCard value={simulationCount} onChange={changeCount} />
    </ResultBody>
  );
}
