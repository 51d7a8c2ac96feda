export const exportText = {
  button: 'Export',
  preparing: 'Preparing the export',
  formats: {
    pdf: { title: 'PDF report', detail: 'A few pages to keep, or to take to a professional' },
    csv: { title: 'CSV spreadsheet', detail: 'The assumptions, the summary and every month' },
  },
  stale: {
    title: 'Re-run before exporting',
    body: 'Your inputs have changed since the last run, so its figures are out of date.',
    action: 'Re-run and export',
  },
  notRun: {
    title: 'Run before exporting',
    body: 'This scenario has no results yet.',
    action: 'Run and export',
  },
  failed: 'Couldn’t create the file. Check your free storage and try again.',
};

export const csvText = {
  scenario: 'Scenario',
  runDate: 'Run on',
  disclaimer: 'Disclaimer',
  amounts: 'Amounts',
  amountsNote: (currency: string) =>
    `In ${currency}, in the money of each month unless a column says otherwise. Net worth excludes your home.`,
  result: 'Result',
  assumptions: 'Assumptions',
  assumptionColumns: ['Section', 'Item', 'Value', 'Unit', 'As shown in the app'],
  units: { percent: '%', months: 'months', years: 'years' },
  summary: 'Summary',
  debtShare: 'Share to debt (%)',
  monthsToDebtFree: 'Months to debt-free',
  gainsAfterTax: 'Gains after tax',
  monthly: 'Month by month',
  monthNumber: 'Month number',
  month: 'Month',
  netWorthToday: 'Net worth in today’s money',
};

export const pdfText = {
  kind: 'Debt and investing scenario',
  runDate: (date: string) => `Run ${date}`,
  period: (firstMonth: string, lastMonth: string) => `${firstMonth} to ${lastMonth}`,
  amountsIn: (currency: string) => `Amounts in ${currency}`,
  pageNumber: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
  continued: (title: string) => `${title}, continued`,
  strategies: {
    title: (month: string) => `Strategies in ${month}`,
    note: (basis: string) =>
      `Portfolio and net worth are ${basis}, after tax on gains. Net worth excludes your home. Interest is the total as paid.`,
    featured: (count: number) => `The charts and the yearly table show three of the ${count} strategies.`,
  },
  chartTitles: {
    balances: 'Debt and portfolio',
    netWorth: 'Net worth',
    difference: 'Difference in net worth',
  },
  uncertainty: {
    title: 'When returns vary',
    chartCaption: 'Lines: middle. Bands: 10th to 90th.',
  },
  assumptions: {
    title: 'Inputs and assumptions',
    moreLumpSums: {
      label: (count: number) => `And ${count} more`,
      text: (count: number, total: string) =>
        `The figures include all ${count} lump sums, which total ${total}. The CSV export lists each one.`,
    },
  },
  yearly: {
    yearEnd: 'Year to',
    note: (currency: string, isTodaysMoney: boolean) =>
      `Balances at the end of each year, in ${currency} and in ${isTodaysMoney ? 'today’s' : 'that year’s'} money. The CSV export has every month and every payment.`,
  },
};
