import {
  calculateMinimumRepaymentBaseline,
  INVEST_FIRST_SPLIT_PCT,
  MONTHS_PER_YEAR,
  type ProjectionTotals,
  type ScenarioInputs,
} from '../engine';
import { strategyNoteText as text } from '../locales/en/results';
import { isDisplayedTie } from '../scenario/headline';
import { formatDuration } from '../utils/dates';
import type { Formatter } from '../utils/formatter';
import type { MoneyBasis } from './moneyBasis';
import { formatModelMonth } from './timeAxis';

export type StrategyNoteKind =
  'savings' | 'clearable' | 'remainingDebt' | 'portfolioParts' | 'fullyOffset' | 'idleCash' | 'capDiverted';

export type StrategyNote = { kind: StrategyNoteKind; text: string };

/** Minimum repayments alone: interest up to the horizon, and the debt-free month even when it is later. */
export type SavingsBaseline = { totalInterest: number; debtFreeMonth: number };

type NoteContext = {
  inputs: ScenarioInputs;
  baseline: SavingsBaseline;
  moneyBasis: MoneyBasis;
  formatter: Formatter;
};

export function calculateSavingsBaseline(inputs: ScenarioInputs): SavingsBaseline {
  const { totalInterest, debtFreeMonth } = calculateMinimumRepaymentBaseline(inputs);
  if (debtFreeMonth !== null) return { totalInterest, debtFreeMonth };
  const { termMonths } = inputs.loan;
  const horizonYears = Math.ceil(termMonths / MONTHS_PER_YEAR);
  const wholeTerm = calculateMinimumRepaymentBaseline({ ...inputs, horizonYears });
  return { totalInterest, debtFreeMonth: wholeTerm.debtFreeMonth ?? termMonths };
}

function describeSavings(result: ProjectionTotals, { inputs, baseline, moneyBasis, formatter }: NoteContext) {
  const savedInterest = baseline.totalInterest - result.totalInterest;
  const savedMonthCount = result.debtFreeMonth === null ? 0 : baseline.debtFreeMonth - result.debtFreeMonth;
  const duration = savedMonthCount > 0 ? formatDuration(savedMonthCount) : null;
  if (isDisplayedTie(savedInterest)) {
    // Time saved is unknown while the debt outlives the horizon.
    if (result.debtFreeMonth === null) return text.noInterestSavings;
    return duration ? text.timeSavings(duration) : text.noSavings;
  }

  const interest = formatter.formatMoney(savedInterest);
  const sentence = duration ? text.savings(interest, duration) : text.interestSavings(interest);
  const outlivesHorizon = baseline.debtFreeMonth > inputs.horizonYears * MONTHS_PER_YEAR;
  return outlivesHorizon ? `${sentence} ${text.savingsHorizon(moneyBasis.endMonthLabel)}` : sentence;
}

/** The sentences that apply to one strategy, in display order. */
export function createStrategyNotes(result: ProjectionTotals, context: NoteContext): StrategyNote[] {
  const { inputs, moneyBasis, formatter } = context;
  const { debtClearableMonth, fullyOffsetMonth, idleOffsetCash, endOffset, endCash } = result;
  const formatMonth = (month: number) => formatModelMonth(inputs.startYearMonth, month);
  const formatBalance = (amount: number) => formatter.formatMoney(moneyBasis.convertEndBalance(amount));

  const notes: StrategyNote[] = [];
  const addNote = (kind: StrategyNoteKind, ...sentences: (string | false)[]) =>
    notes.push({ kind, text: sentences.filter(Boolean).join(' ') });

  if (inputs.loan.balance > 0) addNote('savings', describeSavings(result, context));
  if (debtClearableMonth !== null) addNote('clearable', text.clearable(formatMonth(debtClearableMonth)));
  if (result.debtFreeMonth === null) {
    addNote(
      'remainingDebt',
      text.remainingDebt(formatBalance(result.endDebt), moneyBasis.endMonthLabel),
      result.endNetWorth < 0 && text.negativeNetWorth,
    );
  }
  if (!isDisplayedTie(endOffset + endCash)) {
    const [investments, offset, cash] = [result.endInvestments, endOffset, endCash].map(formatBalance);
    addNote('portfolioParts', text.portfolioParts(investments, offset, cash));
  }
  if (fullyOffsetMonth !== null) {
    addNote(
      'fullyOffset',
      text.fullyOffset(formatMonth(fullyOffsetMonth)),
      inputs.loan.releasedOffsetTarget === 'invest' && text.releasedOffsetInvested,
    );
  }
  if (idleOffsetCash) {
    addNote(
      'idleCash',
      text.idleCash(formatBalance(idleOffsetCash.amount), formatMonth(idleOffsetCash.firstMonth)),
      result.debtSplitPct !== INVEST_FIRST_SPLIT_PCT && text.idleCashEffect,
    );
  }
  if (!isDisplayedTie(result.capDivertedAmount)) {
    addNote('capDiverted', text.capDiverted(formatter.formatMoney(result.capDivertedAmount)));
  }
  return notes;
}
