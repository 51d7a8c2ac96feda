import { useEffect, useState } from 'react';

import { useScenarios } from './useStores';

/** Loads a scenario with its stored runs, and follows later saves. `detail` is undefined until it has loaded. */
export function useScenarioDetail(scenarioId: string) {
  const detail = useScenarios((state) => state.details[scenarioId]);
  const loadDetail = useScenarios((state) => state.loadDetail);
  const [failedId, setFailedId] = useState<string | null>(null);
  const hasFailed = !detail && failedId === scenarioId;

  useEffect(() => {
    if (!detail && !hasFailed) loadDetail(scenarioId).catch(() => setFailedId(scenarioId));
  }, [detail, hasFailed, loadDetail, scenarioId]);

  return { detail, hasFailed, retryLoad: () => setFailedId(null) };
}
