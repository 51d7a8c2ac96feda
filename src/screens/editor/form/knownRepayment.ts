import { calculateTermFromRepayment, type Loan, MAX_TERM_MONTHS } from '../../../engine';
import { editorText } from '../../../locales/en/editor';
import { optionText } from '../../../locales/en/options';
import { fieldSchemas } from '../../../scenario/fieldSchemas';
import { formatDuration } from '../../../utils/dates';
import type { Formatter } from '../../../utils/formatter';
import { readNumber } from '../../../scenario/readNumber';

/** The term that `repaymentText` implies, or why there is none. Empty text gives neither. */
export function readKnownRepayment(
  repaymentText: string,
  loan: Loan,
  formatter: Formatter,
): { termMonths?: number; error?: string } {
  const text = editorText.knownRepayment;
  const { value, error } = readNumber(repaymentText, fieldSchemas.amount, formatter.decimalSeparator);
  if (error) return error.isEmpty ? {} : { error: error.message };
  if (Number.isNaN(loan.balance) || Number.isNaN(loan.annualRatePct)) return { error: text.needsLoan };

  const term = calculateTermFromRepayment(loan, value);
  if (term.kind === 'found') return { termMonths: term.termMonths };
  if (term.kind === 'tooLong') return { error: text.tooLong(formatDuration(MAX_TERM_MONTHS)) };
  const interest = `${formatter.formatMoney(term.periodicInterest)} ${optionText.frequencyPeriod[loan.frequency]}`;
  return { error: text.belowInterest(interest) };
}
