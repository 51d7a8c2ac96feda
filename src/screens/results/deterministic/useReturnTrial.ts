import { useDeferredValue, useMemo, useState } from 'react';

import { createReturnTrial } from '../../../engine';
import type { RunReport } from '../useRunReport';

/**
 * Lets the user try another expected return without saving it. `returnPct` follows the slider at once.
 * `report` is deferred, so React skips the steps that a drag has already passed.
 */
export function useReturnTrial(savedReport: RunReport) {
  const { inputs, results, isStale } = savedReport;
  const savedReturnPct = inputs.investment.expectedReturnPct;
  const [trial, setTrial] = useState<{ savedReturnPct: number; returnPct: number } | null>(null);
  // Keeping the trial, saving another return or making the run stale ends the trial.
  if (trial && (isStale || trial.savedReturnPct !== savedReturnPct)) setTrial(null);

  const deferredTrial = useDeferredValue(trial);
  const trialReturnPct = trial && deferredTrial?.returnPct;
  const isTrialRendered = typeof trialReturnPct === 'number';

  const projectAtReturn = useMemo(() => {
    const splitsPct = results.map((result) => result.debtSplitPct);
    return isTrialRendered ? createReturnTrial(inputs, splitsPct) : null;
  }, [isTrialRendered, inputs, results]);

  const report = useMemo(() => {
    if (!projectAtReturn || !isTrialRendered) return savedReport;
    return {
      ...savedReport,
      inputs: { ...inputs, investment: { ...inputs.investment, expectedReturnPct: trialReturnPct } },
      ...projectAtReturn(trialReturnPct),
    };
  }, [projectAtReturn, isTrialRendered, trialReturnPct, savedReport, inputs]);

  return {
    report,
    isTrial: isTrialRendered,
    returnPct: trial?.returnPct ?? savedReturnPct,
    tryReturn: (returnPct: number) =>
      setTrial(returnPct === savedReturnPct ? null : { savedReturnPct, returnPct }),
    resetTrial: () => setTrial(null),
  };
}
