import {
  BORROWER_INPUTS,
  defineExample,
  describeBorrower,
  getDebtFreeMonth,
  LINE_STYLES,
  LOAN_ONLY_INPUTS,
  projectDebtFirst,
} from '../examples';
import type { Article } from '../types';

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeBorrower(formatter)}, all paid to the loan. What if only half of it turns out to be spare?`,
  chartCaption: 'Debt still owing',
  lines: {
    full: { ...LINE_STYLES.primary, label: 'As planned' },
    half: { ...LINE_STYLES.secondary, label: 'Half' },
    none: { ...LINE_STYLES.baseline, label: 'No extra' },
  },
  figures: {
    fullMonthCount: { label: 'Debt-free after, as planned', unit: 'months' },
    halfMonthCount: { label: 'Debt-free after, with half', unit: 'months' },
    fullSaving: { label: 'Interest saved, as planned', unit: 'money' },
    halfSaving: { label: 'Interest saved, with half', unit: 'money' },
  },
  conclusion:
    'Half the spare cash still saves more than half the interest, but the loan lasts years longer. A pair of results like this gives a professional more to work with than a single figure.',
  async calculate() {
    const full = projectDebtFirst(BORROWER_INPUTS);
    const half = projectDebtFirst(BORROWER_INPUTS, {
      cashFlow: { monthlySurplus: BORROWER_INPUTS.cashFlow.monthlySurplus / 2 },
    });
    const none = projectDebtFirst(LOAN_ONLY_INPUTS);
    return {
      lines: { full: full.series.debt, half: half.series.debt, none: none.series.debt },
      figures: {
        fullMonthCount: getDebtFreeMonth(full),
        halfMonthCount: getDebtFreeMonth(half),
        fullSaving: none.totalInterest - full.totalInterest,
        halfSaving: none.totalInterest - half.totalInterest,
      },
    };
  },
});

export const professionalArticle: Article = {
  id: 'professional',
  icon: 'chatbubbles-outline',
  title: 'Seeing a professional',
  headline: 'Questions to take with you',
  introduction:
    'Sparepath knows a handful of numbers about you. A qualified professional can take in the rest: your family, your work, your other debts and how you feel about risk. Arriving with specific questions makes the time count.',
  sections: [
    {
      heading: 'What to bring',
      paragraphs: [
        'Take your latest loan statement, a recent tax return, and a list of your savings, debts and retirement accounts. Add two scenarios: the one you expect, and one in which something goes less well.',
      ],
      example,
    },
    {
      heading: 'For your lender or broker',
      paragraphs: ['These settle what your loan allows.'],
      points: [
        'How much extra can I pay without a charge, and when does that limit reset?',
        'Do extra payments shorten the loan or lower the repayment?',
        'Can I take extra payments back out, and can you refuse?',
        'What rate applies when my fixed rate ends? What would an offset cost?',
      ],
    },
    {
      heading: 'For a tax professional',
      paragraphs: ['These test the simplified tax settings.'],
      points: [
        'What would I really pay on dividends and gains, after allowances?',
        'Is any of my interest deductible, now or if I let the home later?',
        'Which tax-advantaged accounts are open to me, and when could I reach the money?',
      ],
    },
    {
      heading: 'For a financial adviser',
      paragraphs: ['These cover what the model cannot see.'],
      points: [
        'Does anything come before this choice, such as costlier debt, an emergency fund, insurance or an employer match?',
        'Is my break-even return realistic for investments I could live with?',
        'What happens if markets fall and my income stops in the same year?',
        'How are you licensed and paid, and does your pay depend on what I choose?',
      ],
    },
    {
      heading: 'Before you share anything',
      paragraphs: [
        'Most countries keep a public register of licensed advisers, which you can check first. If repayments are already hard to meet, the question is no longer where spare cash goes: lenders often have hardship teams, and many countries have free debt counselling. Your region’s page in Learn links to its official guidance site.',
      ],
    },
  ],
};
