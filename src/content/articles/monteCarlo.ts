import { INVEST_FIRST_SPLIT_PCT, MONTHS_PER_YEAR, runMonteCarlo } from '../../engine';
import {
  BORROWER_INPUTS,
  createStrategyLine,
  defineExample,
  describeBorrower,
  EXAMPLE_HORIZON_YEARS,
  LINE_STYLES,
  projectInvestFirst,
} from '../examples';
import type { Article } from '../types';

const SIMULATION_COUNT = 1_000;
/** An arbitrary constant in the format of an `inputsHash`, so that every reader sees the same figures. */
const SEED = '0123456789abcdef'.repeat(4);

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeBorrower(formatter)}, all invested. ${formatter.formatNumber(SIMULATION_COUNT)} simulated markets average 7% a year with 15% volatility, and no tax or fees.`,
  chartCaption: 'Net worth. Shaded: 10th to 90th percentile',
  lines: {
    median: { ...createStrategyLine(INVEST_FIRST_SPLIT_PCT), label: 'Middle outcome' },
    steady: { ...LINE_STYLES.baseline, label: 'Steady 7%' },
  },
  figures: {
    steadyNetWorth: { label: 'At a steady 7%', unit: 'money' },
    meanNetWorth: { label: 'Average outcome', unit: 'money' },
    medianNetWorth: { label: 'Middle outcome', unit: 'money' },
    lowNetWorth: { label: 'Low, 10th percentile', unit: 'money' },
    highNetWorth: { label: 'High, 90th percentile', unit: 'money' },
    investFirstHigherFraction: { label: 'Ends above pay debt first', unit: 'fraction' },
  },
  conclusion:
    'The average is close to the steady result, and the middle is well below both. At a steady 7%, invest first ends higher than pay debt first. With ups and downs, it does so only about half the time.',
  async calculate(options) {
    const steady = projectInvestFirst(BORROWER_INPUTS);
    const { strategies, investFirstHigherProbability } = await runMonteCarlo(BORROWER_INPUTS, {
      ...options,
      debtSplitsPct: [INVEST_FIRST_SPLIT_PCT],
      simulationCount: SIMULATION_COUNT,
      seed: SEED,
    });
    const [{ p10, p50, p90, meanEndNetWorth }] = strategies;
    return {
      lines: { median: p50, steady: p50.map((_, year) => steady.series.netWorth[year * MONTHS_PER_YEAR]) },
      band: { lowValues: p10, highValues: p90 },
      figures: {
        steadyNetWorth: steady.endNetWorth,
        meanNetWorth: meanEndNetWorth,
        medianNetWorth: p50[EXAMPLE_HORIZON_YEARS],
        lowNetWorth: p10[EXAMPLE_HORIZON_YEARS],
        highNetWorth: p90[EXAMPLE_HORIZON_YEARS],
        investFirstHigherFraction: investFirstHigherProbability,
      },
    };
  },
});

export const monteCarloArticle: Article = {
  id: 'monte-carlo',
  icon: 'dice-outline',
  title: 'Monte Carlo',
  headline: 'A thousand futures instead of one',
  introduction:
    'No market returns the same amount every year. A Monte Carlo simulation replaces the smooth line with many bumpy ones, to show how widely the same plan could turn out.',
  sections: [
    {
      heading: 'How the simulation works',
      topics: ['monteCarlo'],
      paragraphs: [
        'Each simulation draws a random return for every month, around your expected return, and runs every strategy through that same market. The outcomes are then lined up in order. One in ten ends below the 10th percentile, half below the 50th, and one in ten above the 90th.',
        'More simulations make the figures steadier, but no more certain than your assumptions. The same inputs and count always give the same answer.',
      ],
    },
    {
      heading: 'Volatility',
      topics: ['volatility'],
      paragraphs: [
        'Volatility is how far a year’s return tends to stray from the average. With a 7% return and 15% volatility, about two years in three land between a loss of 8% and a gain of 22%. Fund fact sheets list it as “standard deviation”. Shares are more volatile than bonds or cash. It changes only the simulations, and at 0% they all match the steady result.',
      ],
    },
    {
      heading: 'Why the middle is below the average',
      topics: ['medianBelowMean'],
      paragraphs: [
        'Take 100 and give it two years, each either up 20% or down 20%. Two good years make 144. Two bad years leave 64. One of each, in either order, leaves 96. The four outcomes average exactly 100, yet three of them are below it.',
        'Compounding lets a few lucky paths run far ahead, and they pull the average up. The steady result is close to that average, so a typical path falls short of it. This is how invest first can be higher in the steady view, yet lower in most simulations.',
      ],
      example,
    },
    {
      heading: 'What it cannot see',
      paragraphs: [
        'Each month is drawn independently. Real markets have sharper crashes and long moods, and your loan rate and income can change along with them. Read the range as a sketch of the risk, not as its limits.',
      ],
    },
  ],
};
