import {
  calculateRepaymentSchedule,
  convertToPeriodicRepayment,
  type RepaymentFrequency,
  type RepaymentScheduleEntry,
} from '../../../engine';
import { optionText } from '../../../locales/en/options';
import type { ScenarioContent } from '../../../scenario/types';
import type { Formatter } from '../../../utils/formatter';

/** Empty while the balance, rate or term is invalid. */
export function listRepayments({ loan, startYearMonth }: ScenarioContent): RepaymentScheduleEntry[] {
  const isLoanValid = ![loan.balance, loan.annualRatePct, loan.termMonths].some(Number.isNaN);
  return isLoanValid ? calculateRepaymentSchedule(loan, startYearMonth) : [];
}

/** '$1,532 a fortnight' */
export function describeRepayment(
  entry: RepaymentScheduleEntry,
  frequency: RepaymentFrequency,
  formatter: Formatter,
): string {
  const amount = convertToPeriodicRepayment(entry.monthlyRepayment, frequency);
  return `${formatter.formatMoney(amount)} ${optionText.frequencyPeriod[frequency]}`;
}
