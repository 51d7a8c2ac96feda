import { useFormatter } from '../../hooks/useFormatter';
import { backupText } from '../../locales/en/backup';

/** Returns a function that writes a count as "1 scenario" or "5,000 scenarios". */
export function useScenarioCountText() {
  const { formatNumber } = useFormatter();
  return (count: number) => backupText.scenarioCount(formatNumber(count), count === 1);
}
