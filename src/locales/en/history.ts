export const historyText = {
  locked: {
    title: 'Replay real markets',
    body: 'Premium runs your scenario from every start month of US share history since 1871.',
    exampleReturns: () => 'the returns of the time',
  },
  progress: 'Replaying history',
  cancelled: { title: 'Replay cancelled', body: 'Run it again to see every start date since 1871.' },
  failed: { title: 'Couldn’t replay history', body: 'Your scenario is unchanged.' },
  restart: 'Replay history',
  headline: {
    sentence: (count: string, firstYear: string) =>
      `of ${count} start dates since ${firstYear} end with invest first higher than pay debt first.`,
    tieSentence: (count: string) => `Invest first and pay debt first end level for all ${count} start dates.`,
    note: 'US shares. The past is no forecast.',
  },
  chart: {
    caption: (duration: string, basis: string, month: string) =>
      `Invest first minus pay debt first after ${duration}, by start date, ${basis}. Dotted: ${month}. Tap to choose another.`,
    exampleCaption: 'Invest first minus pay debt first, by start date.',
    summary: (lowest: string, highest: string) =>
      `Invest first minus pay debt first, by start date: from ${lowest} to ${highest}.`,
    difference: 'Difference',
  },
  notableDates: {
    lowest: 'Lowest',
    median: 'Middle',
    highest: 'Highest',
    describe: (title: string, difference: string, month: string) =>
      `${title}: ${difference}, starting in ${month}`,
  },
  path: {
    title: (month: string) => `Starting in ${month}`,
    sliderLabel: 'Start date',
    earlier: 'One month earlier',
    later: 'One month later',
    difference: (name: string, amount: string, duration: string) =>
      `${name} has the higher modelled net worth after ${duration}, by ${amount}.`,
    tie: (duration: string) => `Invest first and pay debt first end level after ${duration}.`,
    summary: (month: string) => `Net worth of each strategy, with the share returns that followed ${month}.`,
    note: (basis: string) => `Net worth ${basis}. It excludes your home.`,
  },
  caveats: {
    title: 'What this shows',
    helpSubject: 'history replay',
    points: {
      market: {
        title: 'US shares, whatever your region',
        detail: 'In US dollars, with dividends. The inflation of the time is replaced with yours.',
      },
      overlap: {
        title: 'The periods overlap',
        detail: 'Neighbouring start dates share almost all their months, so they are not separate trials.',
      },
      forecast: {
        title: 'The past is no forecast',
        detail: 'US shares did unusually well. The future may be outside this range.',
      },
    },
    credit: 'US share market history: Robert J. Shiller (shillerdata.com), via DataHub.',
  },
};
