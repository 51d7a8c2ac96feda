import { range } from 'd3-array';
import { useMemo, useState } from 'react';

import { usePlanAllowances, useScenarios } from '../../hooks/useStores';

/** The indexes of the scenarios to import, out of `scenarioCount`. It starts with as many as the plan allows. */
export function useImportSelection(scenarioCount: number) {
  const { maxScenarioCount } = usePlanAllowances();
  const savedCount = useScenarios((state) => state.summaries.length);
  const maxSelectedCount = Math.min(scenarioCount, Math.max(0, maxScenarioCount - savedCount));
  // null follows `maxSelectedCount`, so that buying premium from the preview selects the rest.
  const [chosenIndexes, setChosenIndexes] = useState<Set<number> | null>(null);
  const selectedIndexes = useMemo(
    () => chosenIndexes ?? new Set(range(maxSelectedCount)),
    [chosenIndexes, maxSelectedCount],
  );

  return {
    selectedIndexes,
    maxSelectedCount,
    isFull: selectedIndexes.size >= maxSelectedCount,
    selectMaximum: () => setChosenIndexes(null),
    clearSelection: () => setChosenIndexes(new Set()),
    toggleIndex(index: number) {
      const nextIndexes = new Set(selectedIndexes);
      if (!nextIndexes.delete(index)) nextIndexes.add(index);
      setChosenIndexes(nextIndexes);
    },
  };
}
