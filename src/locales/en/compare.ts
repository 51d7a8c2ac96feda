export const compareText = {
  title: 'Compare',
  empty: {
    title: 'Nothing to compare yet',
    body: 'Save two scenarios to see their results side by side.',
  },
  single: {
    title: 'One more to compare',
    body: (name: string) =>
      `Make a copy of “${name}” and change one thing, such as the rate, to see what it does.`,
    action: 'Duplicate scenario',
  },
  picker: {
    titles: ['First scenario', 'Second scenario'],
    search: 'Search by name',
    noMatch: 'No scenario has that name. Try fewer letters.',
    moreMatches: (shownCount: string, matchCount: string) =>
      `Showing ${shownCount} of ${matchCount}. Search to find the others.`,
  },
  stale: { title: (name: string) => `“${name}” has changed`, body: 'Its figures are out of date.' },
  notRun: { title: (name: string) => `“${name}” hasn’t been run`, body: 'Run it to compare the results.' },
  unreadable: {
    title: (name: string) => `“${name}” can’t be opened`,
    body: 'Its saved details couldn’t be read. Try again, or pick another scenario.',
  },
  strategy: 'Strategy',
  headline: {
    caption: (month: string, basis: string) => `Difference in ${month}, ${basis}`,
    higher: (name: string) => `“${name}” has the higher modelled net worth`,
    tieFigure: 'A tie',
    tie: 'Both have the same modelled net worth',
    withStrategy: (strategy: string) => ` with ${strategy}.`,
    withOwnStrategies: ', each with its own strategy.',
    currencies: {
      title: 'Different currencies',
      body: (first: string, second: string) =>
        `One is in ${first} and the other in ${second}, so each has its own chart and no difference is worked out.`,
    },
    periods: {
      title: 'Different periods',
      body: 'One ends before the other starts, so each has its own chart and no difference is worked out.',
    },
  },
  notes: {
    moneyInTitle: 'The money put in differs',
    moneyIn: (name: string, amount: string, month: string) =>
      `“${name}” puts in ${amount} more by ${month}, as paid.`,
    oneScenario: (name: string, note: string) => `“${name}”: ${note}`,
    largerRepayment: 'Its repayment is larger, and is invested once the loan ends.',
    horizons: (month: string) => `They end at different times. ${month} is the last month that both cover.`,
    starts: (month: string) =>
      `They start at different times. The chart begins in ${month}, once both have started.`,
    debts: 'They start with different debts, and net worth leaves out whatever each loan paid for.',
    sharedStrategies: 'Only the strategies that are on in both scenarios are shown.',
    noSharedStrategy: (first: string, second: string) =>
      `No strategy is on in both. The first scenario shows ${first}, and the second ${second}.`,
    noTodaysMoney: 'Today’s money is not applied here, because the start months or inflation rates differ.',
  },
  chart: {
    caption: 'Net worth, excluding your home',
    summary: (ends: string[]) => `Chart of net worth over time. ${ends.join(' ')}`,
    lineEnd: (name: string, amount: string, month: string) => `${name} ends at ${amount} in ${month}.`,
    ended: 'Ended',
  },
  results: {
    title: 'Side by side',
    netWorth: 'Net worth, excluding your home',
    moneyIn: 'Money put in',
    gainsAfterTax: 'Investment gains after tax',
    footnote:
      'Money put in is the opening offset plus repayments, spare cash and lump sums. Totals are as paid, up to each scenario’s end.',
  },
  inputs: {
    title: 'Inputs that differ',
    same: 'These two scenarios have the same inputs. Change one to see what it does.',
    edit: 'Edit the second scenario',
    absent: 'None',
    lumpSum: (label: string) => `Lump sum, ${label}`,
    showMore: (count: string) => `Show more (${count} left)`,
  },
};
