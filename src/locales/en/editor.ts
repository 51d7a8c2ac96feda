import type { Region } from '../../config/regions';

/** Regions whose tax-advantaged account is a pension account. */
const PENSION_ACCOUNT_REGIONS: Region[] = ['AU', 'NZ', 'HK', 'SG'];

export const editorText = {
  title: 'Edit scenario',
  defaultName: 'My scenario',
  save: 'Save',
  run: 'Run',
  saved: 'Scenario saved',
  saveFailed: 'Couldn’t save the scenario. Your entries are still here.',
  incomplete: (label: string) => `Check “${label}” before saving`,
  draftRestored: 'Your unsaved changes were restored',
  sections: {
    loan: 'Loan',
    spareCash: 'Spare cash',
    lumpSums: 'Lump sums',
    investing: 'Investing',
    tax: 'Tax',
    horizon: 'Horizon',
    strategies: 'Strategies',
    details: 'Details',
  },
  sectionsLabel: 'Sections',
  goToSection: (title: string) => `Go to ${title}`,
  exampleNote: 'Example assumptions. Change them to your own.',
  disclosures: {
    loan: { title: 'More loan details', detail: 'Rate changes, limits, “I know my repayment”' },
    investing: { title: 'More investing details', detail: 'Volatility, reinvesting income' },
    tax: { title: 'More tax details', detail: 'Your own rates for income and gains' },
  },
  units: { percent: '%', percentYearly: '% a year', years: 'years', months: 'months', yearly: 'a year' },
  footer: {
    stillNeeded: 'Still needed',
    requiredEntries: {
      balance: 'balance',
      annualRatePct: 'rate',
      termYears: 'time left',
      monthlySurplus: 'spare cash',
    },
    issueCount: (count: number) => (count === 1 ? '1 entry to check' : `${count} entries to check`),
    difference: (strategyName: string) => `${strategyName}, hypothetical`,
    differenceSummary: (strategyName: string, amount: string) =>
      `${strategyName} has the higher modelled net worth, by ${amount}. Hypothetical, not advice.`,
    netWorth: 'Net worth, hypothetical',
    tieCaption: 'Difference, hypothetical',
    tie: 'A tie',
  },
  leave: {
    title: 'Save your changes?',
    message: 'This scenario has changes that aren’t saved yet.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  loan: {
    termYears: 'Time left, years',
    termMonths: 'Time left, months',
    minimumRepayment: 'Minimum repayment',
    noFigure: '—',
    offsetAboveBalance: 'This is more than the balance. The excess counts as cash.',
    accelerated: {
      weekly: 'A quarter of the monthly amount each week',
      fortnightly: 'Half the monthly amount each fortnight',
      monthly: 'Applies only to weekly or fortnightly repayments',
    },
    canadianCompounding:
      'Canadian fixed rates compound twice a year. Variable rates usually compound monthly.',
    offsetTargetHint: 'Saves the same interest, and the money stays accessible.',
  },
  spareCashHint: 'On top of your repayment',
  knownRepayment: {
    label: 'I know my repayment',
    hint: 'Works out the time left from your minimum repayment.',
    needsLoan: 'Enter the balance and rate first',
    belowInterest: (interest: string) =>
      `This doesn’t cover the interest of ${interest}, so the loan would never be repaid`,
    tooLong: (maxDuration: string) => `At this amount the loan would take more than ${maxDuration}`,
    found: (duration: string) => `That repays the loan in ${duration}.`,
    applied: (duration: string) => `Time left is set to ${duration}.`,
    apply: 'Set time left',
  },
  cap: {
    detail: 'Extra payments above it are invested instead',
    kinds: { percent: '% of balance', amount: 'Amount' },
    noEnd: 'No end',
    untilRateChange: 'No end, unless the rate changes',
    fixedRateEnd: (month: string) => `${month}, end of the fixed rate`,
  },
  tax: {
    typedRate: 'My own rate',
    bandDetail: (rate: string) => `${rate} marginal rate`,
    bandDetailWithGains: (rate: string, gainsRate: string) => `${rate} marginal rate, ${gainsRate} on gains`,
    marginalRateHints: {
      CA: 'The bands are federal only. Type your combined rate to include your province.',
      US: 'The bands are federal only. To add state tax on investments, use More tax details.',
    } as Partial<Record<Region, string>>,
    deductibleDetail: 'Saves tax at your marginal rate',
    creditUnit: 'points off your rate',
    ratesPending: 'Check the rates above to see what they amount to',
    overrideHint: 'Leave empty to use the region’s rule.',
    describeSheltered: (region: Region) =>
      PENSION_ACCOUNT_REGIONS.includes(region)
        ? 'Modelled as untaxed. Any tax inside this pension account is left out.'
        : 'Modelled with no tax on income or gains.',
  },
  investing: {
    returnHint: 'Growth plus income, before tax and fees.',
    volatilityHint: 'How much returns vary. Used only in the Uncertainty view.',
    reinvestDetail: 'Otherwise it is kept as cash',
  },
  horizon: { followsTerm: 'Follows the time left' },
  strategies: {
    debtFirstDetail: 'All spare cash to the loan, then invest',
    investFirstDetail: 'Minimum repayments, invest the rest',
    hybridDetail: 'Split spare cash between the two',
    split: (debtSplitPct: number) => `${debtSplitPct}% to debt, ${100 - debtSplitPct}% invested`,
    splitLabel: (position: number) => (position === 1 ? 'Hybrid split' : `Hybrid split ${position}`),
    remove: (strategyName: string) => `Remove ${strategyName}`,
    add: 'Add another split',
    lockedDetail: 'Kept, and shown again with Premium',
  },
  monthPicker: { previousYear: 'Previous year', nextYear: 'Next year' },
};

export const currencyNames: Record<string, string | undefined> = {
  AUD: 'Australian dollar',
  GBP: 'Pound sterling',
  USD: 'US dollar',
  NZD: 'New Zealand dollar',
  CAD: 'Canadian dollar',
  HKD: 'Hong Kong dollar',
  SGD: 'Singapore dollar',
  EUR: 'Euro',
  JPY: 'Japanese yen',
  CNY: 'Chinese yuan',
  INR: 'Indian rupee',
  ZAR: 'South African rand',
};
