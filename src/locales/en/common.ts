const pluralize = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const commonText = {
  appName: 'Sparepath',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  retry: 'Try again',
  loading: 'Loading',
  premium: 'Premium',
  toggleSign: (fieldLabel: string) => `Switch plus or minus: ${fieldLabel}`,
  help: (subject: string) => `About ${subject}`,
  monthNames: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  years: (count: number) => pluralize(count, 'year'),
  months: (count: number) => pluralize(count, 'month'),
  disclaimerBanner: 'Hypothetical, not advice. Based only on what you entered.',
  todaysMoney: 'Today’s money',
  todaysMoneyDetail: (inflation: string) => `Takes out ${inflation} inflation a year`,
  inTodaysMoney: 'in today’s money',
  /** For a figure that the Today’s money switch does not convert, while that switch is on. */
  inFutureMoney: (caption: string) => `${caption}, in future money`,
  inMoneyOfYear: (year: string) => `in ${year} money`,
  chartStart: 'Start',
  chartHint: 'Hold and drag to read values',
  saveFailed: 'Couldn’t save that. Nothing was changed.',
  tabs: { Scenarios: 'Scenarios', Compare: 'Compare', Learn: 'Learn', Settings: 'Settings' },
  createScenario: 'New scenario',
  stale: {
    title: 'Your inputs have changed',
    body: 'These figures are out of date.',
    action: 'Re-run',
  },
  notRun: {
    title: 'Not run yet',
    body: 'This scenario is saved. Run it to see the strategies side by side.',
    action: 'Run',
  },
  runFailed: 'Couldn’t save the new results. Your scenario is unchanged.',
  unreadableScenario: {
    title: 'This scenario can’t be opened',
    body: 'Its saved details couldn’t be read. Your other scenarios are not affected.',
  },
};
