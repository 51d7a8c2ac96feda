import {
  BORROWER_INPUTS,
  defineExample,
  describeBorrower,
  EXAMPLE_MONTH_COUNT,
  LINE_STYLES,
  projectDebtFirst,
  projectInvestFirst,
  subtractSeries,
} from '../examples';
import type { Article } from '../types';

/** Invest-first minus debt-first net worth in each month. */
function calculateDifferences(expectedReturnPct: number): number[] {
  const overrides = { investment: { expectedReturnPct } };
  return subtractSeries(
    projectInvestFirst(BORROWER_INPUTS, overrides).series.netWorth,
    projectDebtFirst(BORROWER_INPUTS, overrides).series.netWorth,
  );
}

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeBorrower(formatter)}. There is no tax or fee, and only the return changes.`,
  chartCaption: 'Invest first minus pay debt first',
  lines: {
    high: { ...LINE_STYLES.primary, label: '7% return' },
    middle: { ...LINE_STYLES.baseline, label: '6%' },
    low: { ...LINE_STYLES.secondary, label: '5%' },
  },
  figures: {
    highDifference: { label: 'Final difference at 7%', unit: 'signedMoney' },
    middleDifference: { label: 'Final difference at 6%', unit: 'signedMoney' },
    lowDifference: { label: 'Final difference at 5%', unit: 'signedMoney' },
  },
  conclusion:
    'At the loan rate, the strategies tie. One percentage point either way decides which ends higher, and nobody can forecast returns that closely.',
  async calculate() {
    const [high, middle, low] = [7, 6, 5].map(calculateDifferences);
    return {
      lines: { high, middle, low },
      figures: {
        highDifference: high[EXAMPLE_MONTH_COUNT],
        middleDifference: middle[EXAMPLE_MONTH_COUNT],
        lowDifference: low[EXAMPLE_MONTH_COUNT],
      },
    };
  },
});

export const assumptionsArticle: Article = {
  id: 'assumptions',
  icon: 'options-outline',
  title: 'How the model works',
  headline: 'What it assumes, and what it leaves out',
  introduction:
    'A model is useful because it is simpler than life. Sparepath has one rule above all: every strategy spends the same money each month, and none of it disappears. So any gap between them comes from interest, returns, fees and tax, never from one of them quietly saving harder.',
  sections: [
    {
      heading: 'The assumptions',
      topics: ['modelAssumptions'],
      paragraphs: [
        'Each month, interest is charged and investments grow. Then the repayment is made, and spare cash is divided by the strategy. Net worth is investments, offset and cash, minus debt.',
      ],
      points: [
        'Extra payments shorten the loan. They don’t lower the repayment.',
        'When the loan ends, the whole repayment is invested, every month.',
        'Investments are valued as if sold, after tax on gains.',
        'Returns are steady, except in the Uncertainty tab. Cash earns nothing.',
        'Your tax rates stay the same throughout.',
        'Your home’s value is left out. It is the same in every strategy, and it is why net worth can start below zero.',
      ],
      example,
    },
    {
      heading: 'The start month',
      topics: ['startMonth'],
      paragraphs: [
        'This is the first month modelled, and it begins as the month you created the scenario. Your balance and time left are taken as at its start, and every date in the results is counted from it. If you come back later with a new balance, move it forward too.',
      ],
    },
    {
      heading: 'The horizon',
      topics: ['horizon'],
      paragraphs: [
        'Enter how many years to compare over, from 1 to 50. It starts as the time left on your loan; a planned retirement is another natural choice. Any debt still owing is subtracted, so a short horizon is still a fair comparison. A longer one gives small differences more time to grow.',
      ],
    },
    {
      heading: 'What it leaves out',
      paragraphs: ['Any of these can matter more than the gap between two strategies.'],
      points: [
        'Job loss, illness, moving home, and any withdrawal.',
        'Other debts, and investments you already hold.',
        'Loan fees, early repayment charges and trading costs.',
        'Tax allowances, benefits, employer contributions and future changes in the law.',
        'Whether you would keep investing through a crash.',
      ],
    },
  ],
};
