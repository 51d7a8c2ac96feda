import {
  calculateAnnuityFactor,
  calculateMonthlyRate,
  convertToPeriodicRepayment,
  getAccelerationFactor,
} from './repayment';
import type { Loan } from './types';

export type TermFromRepayment =
  | { kind: 'found'; termMonths: number }
  | { kind: 'belowInterest'; periodicInterest: number }
  | { kind: 'tooLong' };

export const MAX_TERM_MONTHS = 600;

/** People round or truncate a repayment to a whole currency unit when they type it. */
const REPAYMENT_ROUNDING_TOLERANCE = 1;

/**
 * Inverse of `calculateAnnuityFactor`: `-ln(1 - factor * r) / ln(1 + r)`, or `factor` when `r` is 0.
 * Infinity when the payment does not exceed the interest.
 */
function calculateMonthCount(monthlyRate: number, annuityFactor: number): number {
  if (monthlyRate === 0) return annuityFactor;
  if (annuityFactor * monthlyRate >= 1) return Infinity;
  return -Math.log1p(-annuityFactor * monthlyRate) / Math.log1p(monthlyRate);
}

/**
 * The term whose minimum repayment, in the loan's frequency, is `periodicRepayment`. A partial last month
 * counts as a month, unless it is only the effect of a rounded `periodicRepayment`.
 * Ignores `loan.termMonths`, the offset and rate changes.
 */
export function calculateTermFromRepayment(loan: Loan, periodicRepayment: number): TermFromRepayment {
  if (loan.balance === 0) return { kind: 'found', termMonths: 1 };

  const monthlyRate = calculateMonthlyRate(loan.annualRatePct, loan.compounding);
  const periodicInterest = convertToPeriodicRepayment(loan.balance * monthlyRate, loan.frequency);
  if (monthlyRate > 0 && periodicRepayment <= periodicInterest) {
    return { kind: 'belowInterest', periodicInterest };
  }

  // Dividing this by a term's annuity factor gives that term's periodic repayment.
  const scaledBalance = convertToPeriodicRepayment(
    loan.balance * getAccelerationFactor(loan),
    loan.frequency,
  );
  const monthCount = calculateMonthCount(monthlyRate, scaledBalance / periodicRepayment);
  const nearestTermMonths = Math.round(monthCount);
  const nearestRepayment = scaledBalance / calculateAnnuityFactor(monthlyRate, nearestTermMonths);
  const isRoundedRepayment = Math.abs(nearestRepayment - periodicRepayment) < REPAYMENT_ROUNDING_TOLERANCE;
  const termMonths = isRoundedRepayment ? nearestTermMonths : Math.ceil(monthCount);

  return termMonths > MAX_TERM_MONTHS ? { kind: 'tooLong' } : { kind: 'found', termMonths };
}
