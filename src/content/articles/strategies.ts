import {
  calculateProjection,
  DEBT_FIRST_SPLIT_PCT,
  findBreakEvenReturn,
  INVEST_FIRST_SPLIT_PCT,
  type ScenarioInputs,
} from '../../engine';
import {
  BORROWER_INPUTS,
  createStrategyLine,
  defineExample,
  describeBorrower,
  EXAMPLE_TAX,
  getDebtFreeMonth,
  projectDebtFirst,
  projectInvestFirst,
} from '../examples';
import type { Article } from '../types';

const HYBRID_SPLIT_PCT = 50;

function requireBreakEvenReturn(inputs: ScenarioInputs): number {
  const returnPct = findBreakEvenReturn(inputs);
  if (returnPct === null) throw new RangeError('findBreakEvenReturn is null for the example inputs.');
  return returnPct;
}

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeBorrower(formatter)}. Investments return a steady 7%, with no tax or fees.`,
  chartCaption: 'Debt still owing',
  lines: {
    debtFirst: createStrategyLine(DEBT_FIRST_SPLIT_PCT),
    hybrid: createStrategyLine(HYBRID_SPLIT_PCT),
    investFirst: createStrategyLine(INVEST_FIRST_SPLIT_PCT),
  },
  figures: {
    debtFirstMonthCount: { label: 'Time in debt, pay debt first', unit: 'months' },
    debtFirstNetWorth: { label: 'Final net worth, pay debt first', unit: 'money' },
    hybridNetWorth: { label: 'Final net worth, hybrid', unit: 'money' },
    investFirstNetWorth: { label: 'Final net worth, invest first', unit: 'money' },
    breakEvenPct: { label: 'Break-even return', unit: 'percent' },
    taxedBreakEvenPct: { label: 'Break-even if income is taxed at 30% and gains at 15%', unit: 'percent' },
  },
  conclusion:
    'With no tax, the break-even return is the loan rate, so at 7% invest first has the higher modelled net worth. Add tax and the break-even rises above 7%, which reverses the order.',
  async calculate() {
    const debtFirst = projectDebtFirst(BORROWER_INPUTS);
    const hybrid = calculateProjection(BORROWER_INPUTS, HYBRID_SPLIT_PCT);
    const investFirst = projectInvestFirst(BORROWER_INPUTS);
    return {
      lines: {
        debtFirst: debtFirst.series.debt,
        hybrid: hybrid.series.debt,
        investFirst: investFirst.series.debt,
      },
      figures: {
        debtFirstMonthCount: getDebtFreeMonth(debtFirst),
        debtFirstNetWorth: debtFirst.endNetWorth,
        hybridNetWorth: hybrid.endNetWorth,
        investFirstNetWorth: investFirst.endNetWorth,
        breakEvenPct: requireBreakEvenReturn(BORROWER_INPUTS),
        taxedBreakEvenPct: requireBreakEvenReturn({ ...BORROWER_INPUTS, tax: EXAMPLE_TAX }),
      },
    };
  },
});

export const strategiesArticle: Article = {
  id: 'strategies',
  icon: 'git-branch-outline',
  title: 'The three strategies',
  headline: 'Same money, three paths',
  introduction:
    'Spare money can cancel interest on a loan, or it can buy investments. The first saves an amount you can work out in advance. The second may earn more, or less. Sparepath follows both paths, month by month, and shows where each one ends.',
  sections: [
    {
      heading: 'What each strategy does',
      topics: ['strategies'],
      paragraphs: [
        'Every strategy makes the required repayment and spends the same total each month. Once the loan is gone, the old repayment and the spare cash are both invested, so clearing a loan early leaves years to catch up. Until then, they differ only in where the spare cash goes. Switch on the ones you want to see:',
      ],
      points: [
        'Pay debt first sends all spare cash to the loan.',
        'Invest first invests it all, and the loan runs on its usual repayments.',
        'A hybrid does some of each.',
      ],
    },
    {
      heading: 'Choosing a hybrid split',
      topics: ['hybridSplit'],
      paragraphs: [
        'The split is the share of spare cash that goes to debt. A 70/30 hybrid sends 70% to the loan and invests the other 30%. Its result usually lands between the two pure strategies: the loan ends sooner than with invest first, and investments start sooner than with pay debt first.',
        'The free plan models one split of your choice. Premium shows every split from 0% to 100%, in steps of ten.',
      ],
    },
    {
      heading: 'The break-even return',
      topics: ['breakEven'],
      paragraphs: [
        'Nobody knows what investments will return, so it helps to turn the question around: what return would they need? The break-even return is the steady yearly return, before tax and fees, at which invest first and pay debt first end level.',
        'Above it, invest first has the higher modelled net worth. Below it, pay debt first does. Fees and tax on investments push it above the loan rate, and deductible interest pulls it down. With no spare cash or no loan there may be no break-even, because the strategies do the same thing.',
      ],
      example,
    },
    {
      heading: 'What the number cannot tell you',
      paragraphs: [
        'Interest you avoid is close to certain. An investment return is an estimate, and it arrives unevenly. Two paths that end level on paper can feel very different along the way, and leave you with different amounts within reach in a hard year. A small gap between strategies says little; the rest of Learn shows how easily it moves.',
      ],
    },
  ],
};
