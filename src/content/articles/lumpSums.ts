import { MONTHS_PER_YEAR } from '../../engine';
import {
  accumulateSeries,
  defineExample,
  describeLoan,
  EXAMPLE_MONTH_COUNT,
  getExampleYearMonth,
  LINE_STYLES,
  LOAN_ONLY_INPUTS,
  projectDebtFirst,
  subtractSeries,
} from '../examples';
import type { Article } from '../types';

const LUMP_SUM_AMOUNT = 20_000;

/** The cumulative interest saved by paying `LUMP_SUM_AMOUNT` off the loan in month `monthIndex`. */
function calculateInterestSaved(monthIndex: number): number[] {
  const baseline = projectDebtFirst(LOAN_ONLY_INPUTS);
  const { series } = projectDebtFirst(LOAN_ONLY_INPUTS, {
    lumpSums: [{ date: `${getExampleYearMonth(monthIndex)}-01`, amount: LUMP_SUM_AMOUNT, target: 'debt' }],
  });
  return accumulateSeries(subtractSeries(baseline.series.interest, series.interest));
}

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeLoan(LOAN_ONLY_INPUTS, formatter)}. A single ${formatter.formatMoney(LUMP_SUM_AMOUNT)} is paid off it, either now or after 15 years.`,
  chartCaption: 'Interest saved so far',
  lines: {
    early: { ...LINE_STYLES.primary, label: 'Paid now' },
    late: { ...LINE_STYLES.secondary, label: 'Paid after 15 years' },
  },
  figures: {
    earlySaving: { label: 'Interest saved, paid now', unit: 'money' },
    lateSaving: { label: 'Interest saved, paid after 15 years', unit: 'money' },
  },
  conclusion:
    'The early payment saves more than three times as much, because it has longer to work. Time does the same for an investment, so this shows the value of an early date, not of one destination over another.',
  async calculate() {
    const early = calculateInterestSaved(1);
    const late = calculateInterestSaved(15 * MONTHS_PER_YEAR);
    return {
      lines: { early, late },
      figures: { earlySaving: early[EXAMPLE_MONTH_COUNT], lateSaving: late[EXAMPLE_MONTH_COUNT] },
    };
  },
});

export const lumpSumsArticle: Article = {
  id: 'lump-sums',
  icon: 'gift-outline',
  title: 'Spare cash and lump sums',
  headline: 'A little each month, or a lot at once',
  introduction:
    'The strategies differ only in what they do with money you don’t need for anything else. It comes in two forms: a steady amount each month, and the occasional bonus, refund or inheritance.',
  sections: [
    {
      heading: 'Spare cash each month',
      topics: ['monthlySurplus'],
      paragraphs: [
        'Enter what is left of your take-home pay after living costs and the required loan repayment. If you already pay extra or invest regularly, include that amount.',
        'Bank statements are a more reliable guide than memory. Look back over a whole year, so that insurance, holidays and repairs are counted, and divide by twelve. The more spare cash there is, the further apart the strategies can end.',
      ],
    },
    {
      heading: 'If spare cash grows',
      topics: ['surplusGrowth'],
      paragraphs: [
        'Enter how much your spare cash changes each year. It steps up once every twelve months. Zero keeps the amount fixed, so it buys a little less each year; matching your inflation figure keeps its buying power level. A negative figure models rising costs or fewer working hours.',
      ],
    },
    {
      heading: 'Lump sums',
      topics: ['lumpSums'],
      paragraphs: [
        'Add each one-off amount you expect, after any tax, with the date it arrives. The date has to fall within the years you are modelling. The money counts at the end of that calendar month, and starts saving interest or earning a return in the next. Savings you could put to work today are a lump sum in the first month.',
      ],
      example,
    },
    {
      heading: 'Where a lump sum goes',
      topics: ['lumpSumTarget'],
      paragraphs: [
        '“Follow the strategy” treats it like spare cash: pay debt first puts it towards the loan, invest first invests it, and a hybrid splits it. Use that to compare what a windfall could do.',
        'The other choices send it to the loan, the offset or investments in every strategy, for money whose use is already settled. Anything the loan cannot take, because it is paid off or has an overpayment limit, is invested.',
      ],
    },
    {
      heading: 'Money that may not come',
      paragraphs: [
        'A bonus can be cut, and an inheritance can be years later than expected. Because a lump sum can move the result so much, it is worth duplicating the scenario and running it once with the money and once without.',
      ],
    },
  ],
};
