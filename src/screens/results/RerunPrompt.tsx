import { StaleNotice } from '../../components/results/StaleNotice';
import { useRunScenario } from '../../hooks/useRunScenario';
import type { ScenarioDetail } from '../../scenario/types';

export function RerunPrompt({ detail }: { detail: ScenarioDetail }) {
  const { runScenario, isRunning } = useRunScenario(detail);
  return <StaleNotice onRerun={runScenario} isRunning={isRunning} />;
}
