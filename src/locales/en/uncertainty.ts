export const uncertaintyText = {
  views: { label: 'View', simulation: 'Simulation', history: 'History' },
  /** The words that a headline sets in bold. */
  strategyNamePattern: /(invest first|pay debt first)/i,
  locked: {
    title: 'See the range of outcomes',
    body: 'Returns are never steady. Premium runs your scenario through up to 5,000 simulated markets.',
    action: 'Unlock with Premium',
    exampleBadge: 'Example, not your figures',
    exampleInputs: (loan: string, rate: string, surplus: string, returns: string) =>
      `A ${loan} loan at ${rate}, ${surplus} spare a month, no tax and ${returns}.`,
    exampleReturns: (expectedReturn: string) => `a ${expectedReturn} expected return`,
  },
  firstRun: {
    title: 'What if returns vary?',
    body: (expectedReturn: string, volatility: string) =>
      `Run this scenario through many simulated markets, with your ${expectedReturn} expected return and ${volatility} volatility.`,
    action: 'Run simulations',
  },
  count: {
    title: 'Simulations',
    note: 'More simulations narrow the sampling margin. The same inputs always give the same result.',
  },
  run: {
    progress: (count: string) => `Running ${count} simulations`,
    cancelled: 'Cancelled. Nothing was saved.',
    failed: 'Couldn’t save the simulation. Try again.',
    finished: 'Simulations finished',
  },
  missingStrategies: {
    body: (names: string) => `Not in this simulation yet: ${names}.`,
    action: 'Add',
  },
  medianBelowMean: {
    title: 'Why does Deterministic differ?',
    body: (amount: string) =>
      `With a steady return, invest first ends ${amount} higher, but that is close to an average, which a few very strong markets pull above the middle outcome.`,
    action: 'Read why the middle is lower',
  },
  fan: {
    selectorLabel: 'Strategy',
    columnTitles: ['10th', '50th', '90th'],
    caption: (name: string, referenceName?: string) =>
      `Line: middle net worth for ${name.toLowerCase()}. Shaded: its 10th to 90th percentile.` +
      (referenceName ? ` Dashed: that range for ${referenceName.toLowerCase()}.` : ''),
    summary: (name: string, month: string, [low, middle, high]: string[]) =>
      `Range of net worth for ${name}. In ${month}: 10th percentile ${low}, middle ${middle}, 90th percentile ${high}.`,
  },
  share: { belowOnePercent: '<1%', aboveNinetyNinePercent: '>99%' },
  headline: {
    sentence: (count: string) => `of ${count} simulations end with invest first higher than pay debt first.`,
    tieFigure: 'A tie',
    tieSentence: (count: string) => `Invest first and pay debt first end level in all ${count} simulations.`,
    margin: (points: string) => `Sampling margin: ±${points} percentage points.`,
    tieShare: (share: string) => `${share} end in a tie.`,
    zeroVolatility: 'Volatility is 0%, so every simulation is the same.',
  },
  table: {
    title: (month: string) => `Net worth in ${month}`,
    strategyColumn: 'Strategy',
    percentileColumns: ['Low 10th', 'Middle 50th', 'High 90th'],
    note: (basis: string) => `Percentiles, ${basis}. Net worth excludes your home.`,
  },
  tails: {
    title: 'How far apart they can end',
    lowest: 'Lowest tenth',
    highest: 'Highest tenth',
    level: 'Level',
    note: (basis: string) => `Both strategies meet the same market in each simulation. Amounts are ${basis}.`,
    describeTail: (gap: string) => `In 1 of every 10 simulations, invest first ends ${gap}.`,
    atLeastBehind: (amount: string) => `at least ${amount} behind pay debt first`,
    atMostBehind: (amount: string) => `no more than ${amount} behind pay debt first`,
    atLeastAhead: (amount: string) => `at least ${amount} ahead of pay debt first`,
    atMostAhead: (amount: string) => `no more than ${amount} ahead of pay debt first`,
    levelOrBehind: 'level with pay debt first, or behind it',
    levelOrAhead: 'level with pay debt first, or ahead of it',
  },
};
