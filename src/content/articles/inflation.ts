import { convertToTodaysMoney } from '../../engine';
import {
  BORROWER_INPUTS,
  defineExample,
  describeBorrower,
  EXAMPLE_MONTH_COUNT,
  LINE_STYLES,
  projectInvestFirst,
} from '../examples';
import type { Article } from '../types';

const { inflationPct } = BORROWER_INPUTS;

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeBorrower(formatter)}, invested at 7% with no tax or fees. Prices rise by ${formatter.formatPercent(inflationPct)} a year.`,
  chartCaption: 'Value of the investments',
  lines: {
    nominal: { ...LINE_STYLES.primary, label: 'Money of the day' },
    real: { ...LINE_STYLES.secondary, label: 'Today’s money' },
  },
  figures: {
    nominalValue: { label: 'Final value', unit: 'money' },
    realValue: { label: 'The same, in today’s money', unit: 'money' },
    repayment: { label: 'Monthly repayment', unit: 'money' },
    realLastRepayment: { label: 'The last one, in today’s money', unit: 'money' },
  },
  conclusion:
    'The final value buys a little over half of what it seems to. The repayment shrinks in the same proportion: the number never changes, but it is worth less each year.',
  async calculate() {
    const { series, endPortfolio, monthlyRepayment } = projectInvestFirst(BORROWER_INPUTS);
    const real = series.portfolio.map((amount, monthIndex) =>
      convertToTodaysMoney(amount, inflationPct, monthIndex),
    );
    return {
      lines: { nominal: series.portfolio, real },
      figures: {
        nominalValue: endPortfolio,
        realValue: real[EXAMPLE_MONTH_COUNT],
        repayment: monthlyRepayment,
        realLastRepayment: convertToTodaysMoney(monthlyRepayment, inflationPct, EXAMPLE_MONTH_COUNT),
      },
    };
  },
});

export const inflationArticle: Article = {
  id: 'inflation',
  icon: 'pricetags-outline',
  title: 'Inflation',
  headline: 'What a future amount would buy today',
  introduction:
    'A result 25 years away can look enormous, partly because it is counted in smaller units. As prices rise, each unit of money buys less. Taking inflation out turns a distant figure into one you can hold against your pay and your bills.',
  sections: [
    {
      heading: 'The inflation figure',
      topics: ['inflation'],
      paragraphs: [
        'Enter the average yearly rise in prices you want to assume. Settings can suggest a recent figure for your region, but one year is a thin guide to several decades. Your central bank’s target, if it has one, is another reference.',
        'It drives the “Today’s money” view. It also changes the tax when only gains above inflation are taxed, and the returns used in history replay. It does not raise your spare cash, which has its own growth field. Enter your loan rate and expected return as they are quoted, without subtracting inflation.',
      ],
    },
    {
      heading: 'Today’s money',
      topics: ['todaysMoney'],
      paragraphs: [
        'Switch this on to see balances in the prices of the scenario’s start. Each one is divided by the rise in prices up to its date, so the further away it is, the more it shrinks.',
        'Every strategy is divided by the same amount, so the gaps get smaller and the order stays the same. Totals of interest and gains are built from many different years, so they stay as paid.',
      ],
      example,
    },
    {
      heading: 'Doesn’t inflation pay off the debt?',
      paragraphs: [
        'It does make a debt lighter over time. But it wears down investments at exactly the same pace, so by itself it favours neither path. What counts is the gap between the loan rate and the return after tax and fees.',
        'Inflation can move that gap. When prices rise quickly, variable loan rates often follow, while a long fixed rate stays put. To test that, add a rate change to your loan.',
        'A return is called “real” once inflation is taken out. If a source quotes a real return, add your inflation figure back before entering it. Otherwise investments would be measured after inflation and the loan before it.',
      ],
    },
  ],
};
