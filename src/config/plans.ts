import type { Entitlement } from '../services/billing/types';

export type PlanAllowances = {
  maxScenarioCount: number;
  maxHybridCount: number;
  /** Monte Carlo and history replay. */
  canSimulate: boolean;
  /** CSV and PDF. Backups are free. */
  canExport: boolean;
};

/** The locked feature that opened the Paywall. */
export type PremiumFeature = 'scenarios' | 'uncertainty' | 'history' | 'splits' | 'csv' | 'pdf';

const PLAN_ALLOWANCES: Record<Entitlement, PlanAllowances> = {
  free: { maxScenarioCount: 3, maxHybridCount: 1, canSimulate: false, canExport: false },
  premium: { maxScenarioCount: Infinity, maxHybridCount: Infinity, canSimulate: true, canExport: true },
};

/** The only function that decides what a plan allows. */
export function getPlanAllowances(entitlement: Entitlement): PlanAllowances {
  return PLAN_ALLOWANCES[entitlement];
}
