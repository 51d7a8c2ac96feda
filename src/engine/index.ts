export { getMonthIndex, getYearMonth, MONTHS_PER_YEAR } from './calendar';
export type * from './types';
export {
  analyzeBreakEven,
  type BreakEvenAnalysis,
  findBreakEvenReturn,
  MAX_RETURN_PCT,
  MIN_RETURN_PCT,
} from './breakEven';
export { isAbortError, type RunOptions } from './chunkedRunner';
export { DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT } from './comparison';
export { calculateHistoryPath, type HistoryReplayResult, replayHistory } from './historyReplay';
export { convertToTodaysMoney } from './inflation';
export { calculateMinimumRepaymentBaseline } from './minimumRepaymentBaseline';
export { type MonteCarloResult, type MonteCarloStrategy, runMonteCarlo } from './monteCarlo';
export {
  calculateRepaymentSchedule,
  convertToPeriodicRepayment,
  type RepaymentScheduleEntry,
} from './repayment';
export { calculateSensitivityGrid } from './sensitivityGrid';
export { MODEL_VERSION, serializeInputs } from './serializeInputs';
export {
  calculateEndNetWorth,
  calculateProjection,
  calculateProjectionsInChunks,
  createReturnTrial,
} from './steadyReturn';
export { getEffectiveTaxRates } from './tax';
export { calculateTermFromRepayment, MAX_TERM_MONTHS } from './termFromRepayment';
