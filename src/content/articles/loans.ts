import {
  defineExample,
  describeLoan,
  getDebtFreeMonth,
  LINE_STYLES,
  LOAN_ONLY_INPUTS,
  projectDebtFirst,
} from '../examples';
import type { Article } from '../types';

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeLoan(LOAN_ONLY_INPUTS, formatter)}. It is repaid monthly, or with half the monthly amount every fortnight.`,
  chartCaption: 'Debt still owing',
  lines: {
    accelerated: { ...LINE_STYLES.primary, label: 'Accelerated' },
    monthly: { ...LINE_STYLES.baseline, label: 'Monthly' },
  },
  figures: {
    monthlyRepayment: { label: 'Monthly repayment', unit: 'money' },
    firstInterest: { label: 'Interest in the first one', unit: 'money' },
    monthlyInterest: { label: 'Total interest, monthly', unit: 'money' },
    acceleratedInterest: { label: 'Total interest, accelerated', unit: 'money' },
    acceleratedMonthCount: { label: 'Debt-free after, accelerated', unit: 'months' },
  },
  conclusion:
    'More than three quarters of the first repayment is interest. One extra repayment a year goes entirely to the balance, and ends the loan several years early.',
  async calculate() {
    const monthly = projectDebtFirst(LOAN_ONLY_INPUTS);
    const accelerated = projectDebtFirst(LOAN_ONLY_INPUTS, {
      loan: { frequency: 'fortnightly', acceleratedRepayment: true },
    });
    return {
      lines: { accelerated: accelerated.series.debt, monthly: monthly.series.debt },
      figures: {
        monthlyRepayment: monthly.monthlyRepayment,
        firstInterest: monthly.series.interest[1],
        monthlyInterest: monthly.totalInterest,
        acceleratedInterest: accelerated.totalInterest,
        acceleratedMonthCount: getDebtFreeMonth(accelerated),
      },
    };
  },
});

export const loansArticle: Article = {
  id: 'loans',
  icon: 'home-outline',
  title: 'Loans and repayments',
  headline: 'Why the balance falls so slowly at first',
  introduction:
    'Each repayment covers that month’s interest first, and only the rest reduces the debt. Early on the balance is large, so interest takes most of it. As the balance shrinks, more of the same repayment gets through.',
  sections: [
    {
      heading: 'The balance',
      topics: ['balance'],
      paragraphs: [
        'Enter what you owe today, not what you first borrowed. It is on your latest statement or in your lender’s app. Don’t subtract an offset account, which has its own field. The balance sets both the interest and the required repayment.',
      ],
    },
    {
      heading: 'The interest rate',
      topics: ['loanRate'],
      paragraphs: [
        'Enter the yearly rate you are charged now, from your statement. A comparison rate or APR includes fees, so it is not the one to use. This rate is what every extra payment saves, which makes it the hurdle that investments have to clear.',
      ],
    },
    {
      heading: 'Time left',
      topics: ['term'],
      paragraphs: [
        'Enter the time until the loan is due to end, not the length of a fixed-rate deal. A 30-year loan taken out five years ago has 25 years left. Your statement or contract gives the end date. A longer time means a smaller repayment and more interest in total.',
      ],
    },
    {
      heading: 'If you know your repayment instead',
      topics: ['knownRepayment'],
      paragraphs: [
        'Sparepath can work out the time left from your balance, rate and repayment. Enter the required amount from your statement, without insurance, property tax or anything extra you choose to pay. It has to be more than the interest, or the loan would never end.',
      ],
    },
    {
      heading: 'Weekly, fortnightly or monthly',
      topics: ['frequency'],
      paragraphs: [
        'Choose how often your lender takes a repayment. By itself this only changes how the amount is shown: the same yearly total is divided into 52, 26 or 12 parts. The model works in whole months, so it leaves out the small saving from paying a few days sooner.',
      ],
    },
    {
      heading: 'Accelerated repayments',
      topics: ['acceleratedRepayment'],
      paragraphs: [
        'Some lenders set the fortnightly amount at half the monthly one, or the weekly amount at a quarter. A year has 26 fortnights, so that adds up to 13 monthly repayments instead of 12. Switch this on if yours is set that way. The extra applies to every strategy, on top of your spare cash.',
      ],
      example,
    },
  ],
};
