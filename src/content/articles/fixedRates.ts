import { calculateRepaymentSchedule } from '../../engine';
import {
  accumulateSeries,
  BORROWER_INPUTS,
  defineExample,
  describeLoan,
  getExampleYearMonth,
  LINE_STYLES,
  overrideInputs,
  projectDebtFirst,
} from '../examples';
import type { Article } from '../types';

const FIXED_MONTH_COUNT = 36;
const ANNUAL_LIMIT = 10_000;

const UNCHANGED_INPUTS = overrideInputs(BORROWER_INPUTS, {
  loan: {
    annualRatePct: 4,
    overpaymentCap: {
      kind: 'amount',
      annualLimit: ANNUAL_LIMIT,
      endYearMonth: getExampleYearMonth(FIXED_MONTH_COUNT),
    },
  },
});
const RISING_INPUTS = overrideInputs(UNCHANGED_INPUTS, {
  loan: {
    rateChanges: [{ effectiveYearMonth: getExampleYearMonth(FIXED_MONTH_COUNT + 1), annualRatePct: 7 }],
  },
});

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeLoan(RISING_INPUTS, formatter)}. The rate is fixed for three years, then becomes 7%. The borrower pays ${formatter.formatMoney(RISING_INPUTS.cashFlow.monthlySurplus)} extra a month, limited to ${formatter.formatMoney(ANNUAL_LIMIT)} a year while it is fixed.`,
  chartCaption: 'Interest paid so far',
  lines: {
    rising: { ...LINE_STYLES.primary, label: 'Rises to 7%' },
    unchanged: { ...LINE_STYLES.baseline, label: 'Stays at 4%' },
  },
  figures: {
    fixedRepayment: { label: 'Repayment while fixed', unit: 'money' },
    laterRepayment: { label: 'Repayment afterwards', unit: 'money' },
    unchangedInterest: { label: 'Total interest if it stays at 4%', unit: 'money' },
    risingInterest: { label: 'Total interest with the rise', unit: 'money' },
    divertedAmount: { label: 'Invested because of the limit', unit: 'money' },
  },
  conclusion:
    'The repayment jumps by more than a quarter. Leaving the rise out would hide almost a third of the interest.',
  async calculate() {
    const rising = projectDebtFirst(RISING_INPUTS);
    const unchanged = projectDebtFirst(UNCHANGED_INPUTS);
    const [fixedPeriod, laterPeriod] = calculateRepaymentSchedule(
      RISING_INPUTS.loan,
      RISING_INPUTS.startYearMonth,
    );
    return {
      lines: {
        rising: accumulateSeries(rising.series.interest),
        unchanged: accumulateSeries(unchanged.series.interest),
      },
      figures: {
        fixedRepayment: fixedPeriod.monthlyRepayment,
        laterRepayment: laterPeriod.monthlyRepayment,
        unchangedInterest: unchanged.totalInterest,
        risingInterest: rising.totalInterest,
        divertedAmount: rising.capDivertedAmount,
      },
    };
  },
});

export const fixedRatesArticle: Article = {
  id: 'fixed-rates',
  icon: 'calendar-outline',
  title: 'Fixed rates and limits',
  headline: 'Today’s rate may not be the one that counts',
  introduction:
    'A fixed rate often lasts a few years, and the loan a few decades. An extra payment made today keeps saving interest long after the fix has ended, at whatever rate applies by then. So the later rate can matter more than the current one.',
  sections: [
    {
      heading: 'Rate changes',
      topics: ['rateChanges'],
      paragraphs: [
        'Add the first month of the new rate, and the rate you want to test. Your loan offer or statement shows when a fixed rate ends, and often the rate it moves to. Nobody knows future rates, so try more than one.',
        'From that month, Sparepath works out a new repayment over the time left. It uses the balance you would have had with no extra payments, so that every strategy keeps the same monthly budget. Your lender may quote less if you are ahead. The model assumes you can meet a higher repayment without touching your spare cash.',
      ],
    },
    {
      heading: 'Overpayment limits',
      topics: ['overpaymentCap'],
      paragraphs: [
        'Many fixed loans allow only so much extra each year before a charge applies. Look in your loan terms for “overpayment”, “prepayment” or “early repayment”. Enter the limit as an amount or a percentage, and the month it ends, if it does.',
        'The model never goes over the limit. Whatever the loan cannot take is invested instead, and Results says how much. The limit resets every twelve months from the scenario’s start, and a percentage applies to the balance at that time. If your lender uses the original loan amount, enter the limit as an amount. Money put into an offset does not count towards it.',
      ],
      example,
    },
    {
      heading: 'What is left out',
      paragraphs: [
        'Sparepath does not model break costs, early repayment charges or the fees for moving to a new deal. Your lender can quote them. If one applies, weigh it against the interest saved.',
        'A loan that is part fixed and part variable has two rates, and a scenario has one. You can model just the part you would pay extra on, with its own balance and rate.',
      ],
    },
  ],
};
