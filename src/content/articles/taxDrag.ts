import { sum } from 'd3-array';

import {
  defineExample,
  describeInvestor,
  EXAMPLE_TAX,
  INVESTOR_INPUTS,
  LINE_STYLES,
  projectInvestFirst,
} from '../examples';
import type { Article } from '../types';

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeInvestor(formatter)}, with a 3% yield. In the taxable account, income is taxed at 30% and gains at 15%.`,
  chartCaption: 'Value after tax, if sold',
  lines: {
    sheltered: { ...LINE_STYLES.primary, label: 'Tax-advantaged' },
    taxable: { ...LINE_STYLES.secondary, label: 'Taxable' },
  },
  figures: {
    shelteredValue: { label: 'Tax-advantaged account', unit: 'money' },
    taxableValue: { label: 'Taxable account', unit: 'money' },
    taxPaid: { label: 'Tax paid', unit: 'money' },
    lostGrowth: { label: 'Growth lost as well', unit: 'money' },
  },
  conclusion:
    'The gap between the accounts is larger than the tax paid. The rest is growth that never happened.',
  async calculate() {
    const taxable = projectInvestFirst(INVESTOR_INPUTS, { tax: EXAMPLE_TAX });
    const sheltered = projectInvestFirst(INVESTOR_INPUTS, {
      tax: EXAMPLE_TAX,
      investment: { accountType: 'sheltered' },
    });
    const taxPaid = sum(taxable.series.incomeTax) + taxable.endGainsTax;
    return {
      lines: { sheltered: sheltered.series.portfolio, taxable: taxable.series.portfolio },
      figures: {
        shelteredValue: sheltered.endPortfolio,
        taxableValue: taxable.endPortfolio,
        taxPaid,
        lostGrowth: sheltered.endPortfolio - taxable.endPortfolio - taxPaid,
      },
    };
  },
});

export const taxDragArticle: Article = {
  id: 'tax-drag',
  icon: 'receipt-outline',
  title: 'Tax drag',
  headline: 'Why tax costs more than the tax bill',
  introduction:
    'Interest you avoid is not usually taxed. Investment returns often are, and tax paid along the way can no longer grow. That slowing effect is called tax drag.',
  sections: [
    {
      heading: 'Your region',
      topics: ['region'],
      paragraphs: [
        'Choose where you pay tax. The region supplies the tax bands and the starting rules for income and gains, and you can change any of them. The rules are simplified: each region’s page in Learn says what is left out. “Generic” starts with no tax.',
      ],
    },
    {
      heading: 'Your marginal rate',
      topics: ['marginalRate'],
      paragraphs: [
        'This is the tax on the next bit of income you earn, not the average on all of it. Pick the band that holds your yearly income, from a payslip or tax return, or type a rate, such as a Canadian one that includes your province. In the UK and US, dividends and gains keep the rates of the nearest band: to add state tax, change the dividend credit and the rate on gains. The model uses it for every year. A higher rate means more tax on investments, and a larger saving on deductible interest.',
      ],
    },
    {
      heading: 'Taxable or tax-advantaged',
      topics: ['accountType'],
      paragraphs: [
        'Choose the kind of account the investments would sit in. In a tax-advantaged one, such as an ISA, a Roth account or a TFSA, the model charges no tax at all. It ignores contribution limits, relief on money going in, and the tax that some retirement accounts charge inside or on the way out.',
      ],
      example,
    },
    {
      heading: 'How gains are taxed',
      topics: ['capitalGainsMode'],
      paragraphs: [
        'A gain is what your investments are worth above what you paid, including reinvested income. Sparepath shows them as if sold, with that tax taken off. Your region picks a rule, which you can change.',
      ],
      points: [
        'Taxed in full: the whole gain counts.',
        '50% discount or inclusion: half of it counts.',
        'Gains above inflation: what you paid is raised by inflation first.',
        'Not taxed: none of it counts.',
      ],
    },
    {
      heading: 'The rate on gains',
      topics: ['capitalGainsRate'],
      paragraphs: [
        'This rate applies to the part of the gain that counts. It is your marginal rate unless your region has its own, as the UK and US do. Australia taxes gains above inflation at 30% or more. Enter another if you expect to sell in a year when your income is different.',
      ],
    },
    {
      heading: 'Deductible interest',
      topics: ['interestDeductible'],
      paragraphs: [
        'Switch this on only if you claim this loan’s interest on your tax return. Each month, the interest times your marginal rate is added to your spare cash. That makes the loan cheaper to keep, and lowers the break-even return. The model applies no cap to the deduction.',
      ],
    },
  ],
};
