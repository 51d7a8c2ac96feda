import {
  calculateHistoryPath,
  DEBT_FIRST_SPLIT_PCT,
  INVEST_FIRST_SPLIT_PCT,
  replayHistory,
} from '../../engine';
import { BORROWER_INPUTS, defineExample, describeBorrower, LINE_STYLES, subtractSeries } from '../examples';
import { loadMarketHistory } from '../marketHistory';
import type { Article } from '../types';

/** Invest-first minus debt-first net worth in each month of one window. */
function calculateDifferences(realGrossReturns: readonly number[], windowIndex: number): number[] {
  const [investFirst, debtFirst] = [INVEST_FIRST_SPLIT_PCT, DEBT_FIRST_SPLIT_PCT].map(
    (debtSplitPct) =>
      calculateHistoryPath(BORROWER_INPUTS, debtSplitPct, realGrossReturns, windowIndex).series.netWorth,
  );
  return subtractSeries(investFirst, debtFirst);
}

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeBorrower(formatter)}. It is replayed from every start month, with ${formatter.formatPercent(BORROWER_INPUTS.inflationPct)} inflation and no tax or fees.`,
  chartCaption: 'Invest first minus pay debt first',
  lines: {
    highest: { ...LINE_STYLES.primary, label: 'Highest' },
    median: { ...LINE_STYLES.secondary, label: 'Middle' },
    lowest: { ...LINE_STYLES.baseline, label: 'Lowest' },
  },
  figures: {
    windowCount: { label: 'Start months tested', unit: 'count' },
    investFirstHigherFraction: { label: 'Invest first ended higher', unit: 'fraction' },
    highestDifference: { label: 'Highest difference', unit: 'signedMoney' },
    medianDifference: { label: 'Middle difference', unit: 'signedMoney' },
    lowestDifference: { label: 'Lowest difference', unit: 'signedMoney' },
  },
  conclusion:
    'Invest first ended higher from most start months, but not from all of them. The plan was identical every time. Only the starting date, which nobody chooses, was different.',
  async calculate(options) {
    const { realGrossReturns } = loadMarketHistory();
    const replay = await replayHistory(BORROWER_INPUTS, { ...options, debtSplitsPct: [], realGrossReturns });
    return {
      lines: {
        highest: calculateDifferences(realGrossReturns, replay.highestWindowIndex),
        median: calculateDifferences(realGrossReturns, replay.medianWindowIndex),
        lowest: calculateDifferences(realGrossReturns, replay.lowestWindowIndex),
      },
      figures: {
        windowCount: replay.windowCount,
        investFirstHigherFraction: replay.investFirstHigherFraction,
        highestDifference: replay.differences[replay.highestWindowIndex],
        medianDifference: replay.differences[replay.medianWindowIndex],
        lowestDifference: replay.differences[replay.lowestWindowIndex],
      },
    };
  },
});

export const historyReplayArticle: Article = {
  id: 'market-history',
  icon: 'time-outline',
  title: 'Market history',
  headline: 'The same plan, from every start since 1871',
  introduction:
    'Simulated markets are tidy. The real one has had crashes, wars, booms and lost decades, in an order no formula would produce. History replay runs your scenario through what actually happened.',
  sections: [
    {
      heading: 'How the replay works',
      topics: ['historyReplay'],
      paragraphs: [
        'Sparepath holds monthly returns for US shares since 1871, with dividends. It runs your scenario from the first month, then from the second, and so on, for every start that has enough years after it. It is part of Premium, in the Uncertainty tab.',
        'The inflation of the time is taken out of each return and your own inflation figure is put in, so that old returns meet your loan rate on equal terms. Your loan, spare cash, yield, fees and tax stay as entered. Your expected return and volatility are not used.',
      ],
      example,
    },
    {
      heading: 'Why it can differ from the simulation',
      paragraphs: [
        'The simulation is centred on the return you entered. The replay uses the return US shares delivered, which over the whole record was about 7% a year above inflation. That is a good deal more than 7% including inflation. If the replay looks rosier, that is usually why.',
        'Order matters too. When you invest month by month, an early crash touches little money and lets you buy cheaply for years. The same crash near the end hits everything you have built. That is why starts only a few years apart can end so differently.',
      ],
    },
    {
      heading: 'Reasons for caution',
      paragraphs: ['The share of start dates is a count of the past, not the odds for your future.'],
      points: [
        'These are US shares in US dollars, whatever your region. The US had an unusually successful run, and many markets did less well.',
        'The periods overlap. Neighbouring starts share almost all their months, and the record holds only six separate stretches of 25 years.',
        'Prices are monthly averages, which smooths the sharpest days.',
        'Borrowers of the time paid different rates, and had no low-cost index funds for most of it.',
      ],
    },
    {
      heading: 'Source',
      paragraphs: ['US share market history: Robert J. Shiller (shillerdata.com), via DataHub.'],
    },
  ],
};
