import { useEffect, useState } from 'react';

import { analyzeBreakEven, type BreakEvenAnalysis, type ScenarioInputs } from '../../../engine';

/** Null until the search for `inputs` has run. A timer starts it, so that it never delays the first paint. */
export function useBreakEvenAnalysis(inputs: ScenarioInputs): BreakEvenAnalysis | null {
  const [search, setSearch] = useState<{ inputs: ScenarioInputs; analysis: BreakEvenAnalysis } | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearch({ inputs, analysis: analyzeBreakEven(inputs) }), 0);
    return () => clearTimeout(timeoutId);
  }, [inputs]);

  return search?.inputs === inputs ? search.analysis : null;
}
