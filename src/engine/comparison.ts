export const DEBT_FIRST_SPLIT_PCT = 100;
export const INVEST_FIRST_SPLIT_PCT = 0;

/** Half a cent. A smaller difference is a tie, and a smaller debt is 0. */
export const TIE_TOLERANCE = 0.005;

/** Shares of the outcomes, each from 0 to 1. They sum to 1. */
type OutcomeFractions = { investFirstHigher: number; debtFirstHigher: number; tie: number };

/** Classifies `differences`, each an invest-first net worth minus the debt-first one. */
export function calculateOutcomeFractions(differences: readonly number[]): OutcomeFractions {
  const outcomeCount = differences.length;
  const investFirstCount = differences.filter((difference) => difference > TIE_TOLERANCE).length;
  const debtFirstCount = differences.filter((difference) => difference < -TIE_TOLERANCE).length;
  return {
    investFirstHigher: investFirstCount / outcomeCount,
    debtFirstHigher: debtFirstCount / outcomeCount,
    tie: (outcomeCount - investFirstCount - debtFirstCount) / outcomeCount,
  };
}

/**
 * Calls `createRun` once for each distinct split among `debtSplitsPct`, invest first and debt first.
 * The last two are always needed for the paired difference, whichever splits the caller displays.
 */
export function createComparedRuns<Run>(
  debtSplitsPct: readonly number[],
  createRun: (debtSplitPct: number) => Run,
): { all: Run[]; requested: Run[]; investFirst: Run; debtFirst: Run } {
  const distinctSplitsPct = Array.from(
    new Set([INVEST_FIRST_SPLIT_PCT, DEBT_FIRST_SPLIT_PCT, ...debtSplitsPct]),
  );
  const all = distinctSplitsPct.map((debtSplitPct) => createRun(debtSplitPct));
  const requested = debtSplitsPct.map((debtSplitPct) => all[distinctSplitsPct.indexOf(debtSplitPct)]);
  return { all, requested, investFirst: all[0], debtFirst: all[1] };
}
