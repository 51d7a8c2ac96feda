export const learnText = {
  title: 'Learn',
  subtitle: 'The ideas behind the numbers',
  startHere: 'Start here',
  yourRegion: 'Your region',
  otherRegions: 'Other regions',
  allRegions: 'Tax by region',
  minutes: (count: number) => `${count} min`,
  readingTime: (count: number) => `${count} minute read`,
  markedSection: 'You asked about this',
  nextArticle: 'Read next',
  missingArticle: {
    title: 'This page isn’t here',
    body: 'Go back, or open the Learn tab to see every article.',
  },
  example: {
    title: 'Worked example',
    disclaimer: 'Hypothetical, not advice. These are not your figures.',
    calculating: 'Working out the example',
    pendingFigure: '–',
    failed: 'Couldn’t work out this example.',
    years: (count: string) => `${count} years`,
    timeAxis: 'Years',
    chartSummary: (caption: string, years: number, lines: string[]) =>
      `Chart: ${caption}, over ${years} years. ${lines.join('. ')}.`,
    lineSummary: (label: string, start: string, middle: string, end: string) =>
      `${label}: ${start} at the start, ${middle} halfway and ${end} at the end`,
  },
  region: {
    taxYear: (taxYear: string) => `Tax year: ${taxYear}`,
    headline: 'Tax and home loans',
    simplifiedTitle: 'These rules are simplified',
    simplified:
      'They describe an ordinary resident, and no tax professional has reviewed them. Rules change, and this is not tax advice.',
    bandsTitle: 'Tax bands',
    bandRates: (dividendRate: string, gainsRate: string) => `Dividends ${dividendRate}, gains ${gainsRate}`,
    omissionsTitle: 'Limits of the tax settings',
    educationTitle: 'Official guidance',
    educationDetail: 'Opens in your browser',
    openFailed: 'Couldn’t open the browser. Try again.',
  },
  legal: { updated: (date: string) => `Last updated ${date}` },
};
