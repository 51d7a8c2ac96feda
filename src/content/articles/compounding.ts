import { MONTHS_PER_YEAR } from '../../engine';
import {
  accumulateSeries,
  defineExample,
  describeInvestor,
  getExampleYearMonth,
  INVESTOR_INPUTS,
  LINE_STYLES,
  projectInvestFirst,
} from '../examples';
import type { Article } from '../types';

/** The growth, in percent, of a single deposit over twelve months. */
function calculateAnnualGrowthPct(): number {
  const { portfolio } = projectInvestFirst(INVESTOR_INPUTS, {
    cashFlow: { monthlySurplus: 0 },
    lumpSums: [{ date: `${getExampleYearMonth(1)}-01`, amount: 100, target: 'invest' }],
  }).series;
  return (portfolio[1 + MONTHS_PER_YEAR] / portfolio[1] - 1) * 100;
}

const example = defineExample({
  describeInputs: (formatter) => `${describeInvestor(formatter)}, compounded monthly, with no tax.`,
  chartCaption: 'Value of the investments',
  lines: {
    noFee: { ...LINE_STYLES.primary, label: 'No fee' },
    withFee: { ...LINE_STYLES.secondary, label: '1% fee' },
    contributions: { ...LINE_STYLES.baseline, label: 'Paid in' },
  },
  figures: {
    annualGrowthPct: { label: 'One year’s growth at 7%', unit: 'percent' },
    contributions: { label: 'Paid in', unit: 'money' },
    noFeeValue: { label: 'Final value, no fee', unit: 'money' },
    withFeeValue: { label: 'Final value, 1% yearly fee', unit: 'money' },
  },
  conclusion:
    'By the end, growth has added more than all the payments together. A fee of 1% a year takes more than a tenth of the final value.',
  async calculate() {
    const noFee = projectInvestFirst(INVESTOR_INPUTS);
    const withFee = projectInvestFirst(INVESTOR_INPUTS, { investment: { feePct: 1 } });
    return {
      lines: {
        noFee: noFee.series.portfolio,
        withFee: withFee.series.portfolio,
        contributions: accumulateSeries(noFee.series.invested),
      },
      figures: {
        annualGrowthPct: calculateAnnualGrowthPct(),
        contributions: noFee.totalMoneyIn,
        noFeeValue: noFee.endPortfolio,
        withFeeValue: withFee.endPortfolio,
      },
    };
  },
});

export const compoundingArticle: Article = {
  id: 'compounding',
  icon: 'trending-up-outline',
  title: 'Compounding',
  headline: 'Growth on top of growth',
  introduction:
    'When a return is left invested, it earns a return of its own. For years the effect is hard to see, and then it does most of the work. Loans compound too: interest you avoid this month lowers the balance charged next month.',
  sections: [
    {
      heading: 'The return you expect',
      topics: ['expectedReturn'],
      paragraphs: [
        'Enter the average yearly return you want to test, including dividends, and before fees, tax and inflation. A fund’s fact sheet shows its past returns, which are a reference and not a promise. The starting value is only an example. Results are very sensitive to this figure, so try a lower and a higher one.',
      ],
    },
    {
      heading: 'Why 7% is a little more than 7%',
      paragraphs: [
        'Sparepath adds one twelfth of the yearly return each month, just as a lender charges one twelfth of the loan rate. Each month’s growth is earned on the months before it, so twelve of them add up to more than the rate you entered. Treating both sides alike keeps the comparison fair. Funds usually quote returns with compounding already included, so the matching figure here is slightly lower.',
      ],
      example,
    },
    {
      heading: 'Fees compound too',
      topics: ['fees'],
      paragraphs: [
        'Enter everything you pay each year as a percentage of your balance: the fund’s management fee, expense ratio or ongoing charge, plus any platform or advice fee. They are on the fact sheet and your provider’s price list. The model takes one twelfth each month, and the growth that money would have earned goes with it. If your return figure is already after fees, enter zero.',
      ],
    },
    {
      heading: 'How your loan compounds',
      topics: ['compounding'],
      paragraphs: [
        'Most loans charge interest monthly, which is the default. Fixed-rate mortgages in Canada compound twice a year, and your contract will say “semi-annually” or “half-yearly” if yours does. The same quoted rate then costs slightly less, so the repayment is a little lower. If your interest is worked out daily and charged monthly, monthly is the closest match.',
      ],
    },
    {
      heading: 'A quick way to picture it',
      paragraphs: [
        'Divide 72 by a yearly rate to get roughly the years it takes to double. At 7%, that is about ten. Each doubling adds as much as everything before it, which is why the curve steepens, and why the last years of a long projection carry so much of the result.',
      ],
    },
  ],
};
