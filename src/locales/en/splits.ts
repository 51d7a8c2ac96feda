export const splitsText = {
  title: 'Compare splits',
  headline: {
    caption: (month: string, basis?: string) => `Net worth in ${month}${basis ? `, ${basis}` : ''}`,
    debtFree: (month: string) => `Debt-free in ${month}`,
    noDebt: 'No debt to repay',
    debtRemains: (month: string) => `Debt still open in ${month}`,
    lockedFigure: 'Locked',
    lockedSentence: 'The free plan shows one hybrid split.',
  },
  slider: {
    label: 'Share of spare cash to debt',
    toDebt: (share: string) => `${share} to debt`,
    invested: (share: string) => `${share} invested`,
    perMonth: (amount: string) => `${amount} a\u00A0month`,
  },
  actions: {
    add: 'Add to scenario',
    remove: 'Remove from scenario',
    choose: 'Make this my free split',
    unlock: 'Unlock every split',
    onlyStrategy: 'This is the scenario’s only strategy.',
    limitReached: (count: number) => `A scenario holds up to ${count} hybrids. Remove one first.`,
  },
  table: {
    split: 'To debt',
    debtFree: 'Debt-free',
    netWorth: 'Net worth',
    difference: 'vs highest',
    highest: 'Highest',
    tie: 'Level',
    noDebt: 'No debt',
    afterHorizon: 'Not yet',
    lockedRow: (share: string) => `${share} to debt, locked, Premium`,
    note: (basis: string) =>
      `Net worth is ${basis} and excludes your home. Marked splits are in your scenario. Monthly amounts are your spare cash at the start; once the debt is cleared, all of it is invested.`,
  },
  ranges: {
    title: 'Range of outcomes',
    body: 'See what each step toward investing does to the low and high ends, across simulated markets.',
    action: 'Simulate every split',
    cancelled: 'Cancelled before it finished.',
    failed: 'Couldn’t finish the simulation.',
    axis: 'Low, middle and high',
    row: (share: string, [low, middle, high]: string[]) =>
      `${share} to debt: low ${low}, middle ${middle}, high ${high}`,
    comparison: (share: string, lowChange: string, highChange: string) =>
      `With ${share} to debt in place of 100%, the low end is ${lowChange} and the high end is ${highChange}.`,
    lower: (amount: string) => `${amount} lower`,
    higher: (amount: string) => `${amount} higher`,
    unchanged: 'the same',
    selectHint: 'Choose another split to compare its range with 100% to debt.',
    note: (count: string, basis: string) =>
      `10th to 90th percentile of net worth ${basis}, from ${count} simulations. The ring is the middle outcome.`,
  },
};
