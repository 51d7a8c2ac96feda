import {
  defineExample,
  describeInvestor,
  EXAMPLE_TAX,
  INVESTOR_INPUTS,
  LINE_STYLES,
  projectInvestFirst,
} from '../examples';
import type { Article } from '../types';

function projectYield(incomeYieldPct: number, reinvestIncome: boolean) {
  return projectInvestFirst(INVESTOR_INPUTS, {
    tax: EXAMPLE_TAX,
    investment: { incomeYieldPct, reinvestIncome },
  });
}

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeInvestor(formatter)}, of which 1% or 5% is income. Income is taxed at 30% and gains at 15%.`,
  chartCaption: 'Investments and cash, after tax',
  lines: {
    lowYield: { ...LINE_STYLES.primary, label: '1% yield' },
    highYield: { ...LINE_STYLES.secondary, label: '5% yield' },
    paidOut: { ...LINE_STYLES.baseline, label: '5%, kept as cash' },
  },
  figures: {
    lowYieldValue: { label: '1% yield, reinvested', unit: 'money' },
    highYieldValue: { label: '5% yield, reinvested', unit: 'money' },
    paidOutValue: { label: '5% yield, kept as cash', unit: 'money' },
  },
  conclusion:
    'All three earn the same 7%. The higher yield ends lower here because more of its return is taxed sooner, and at a higher rate. Income kept as cash ends lower again, because it stops compounding.',
  async calculate() {
    const lowYield = projectYield(1, true);
    const highYield = projectYield(5, true);
    const paidOut = projectYield(5, false);
    return {
      lines: {
        lowYield: lowYield.series.portfolio,
        highYield: highYield.series.portfolio,
        paidOut: paidOut.series.portfolio,
      },
      figures: {
        lowYieldValue: lowYield.endPortfolio,
        highYieldValue: highYield.endPortfolio,
        paidOutValue: paidOut.endPortfolio,
      },
    };
  },
});

export const incomeYieldArticle: Article = {
  id: 'income-yield',
  icon: 'cash-outline',
  title: 'Income yield',
  headline: 'The part of a return that is paid out',
  introduction:
    'An investment rewards you in two ways. Its price can rise, and it can pay income, such as dividends or interest. Together they make the total return. The split matters because the two are often taxed differently.',
  sections: [
    {
      heading: 'The yield',
      topics: ['incomeYield'],
      paragraphs: [
        'Enter a year’s income as a percentage of the investment’s value. A fund’s fact sheet calls it the dividend or distribution yield. It is part of your expected return, not an addition: a 7% return with a 3% yield leaves 4% of price growth. With no tax, and income reinvested, the yield makes no difference.',
      ],
    },
    {
      heading: 'Reinvesting income',
      topics: ['reinvestIncome'],
      paragraphs: [
        'Leave this on if income buys more of the investment, as in an accumulation fund or a reinvestment plan. Any tax comes out first. Switched off, the income builds up as cash, which counts in your net worth but earns nothing.',
      ],
      example,
    },
    {
      heading: 'Whether income is taxed',
      topics: ['incomeTaxable'],
      paragraphs: [
        'Your region sets this for you. It starts off for Hong Kong and Singapore, where local dividends are generally not taxed, and for the generic region. Change it if your investments are treated differently. When it is on, income in a taxable account is taxed each month at your marginal rate, less any credit.',
      ],
    },
    {
      heading: 'Franked and imputed dividends',
      topics: ['creditedShare'],
      paragraphs: [
        'In Australia and New Zealand, a dividend can carry a credit for tax the company has already paid. Enter the share of your investment income that is franked or imputed, from your dividend or fund tax statement. Overseas shares generally carry none. Sparepath works out the credit, and a higher share means less tax.',
      ],
    },
    {
      heading: 'The dividend credit',
      topics: ['dividendCredit'],
      paragraphs: [
        'This is the number of percentage points taken off your marginal rate for investment income. A 40% rate with a credit of 10 means income is taxed at 30%. It is filled in from your franked or imputed share, or from the lower dividend rates in the UK and US. Enter your own if you know it. The model never takes the tax below zero.',
      ],
    },
  ],
};
