import { assumptionsText } from './assumptions';

/** Why a file cannot be imported. */
export const backupErrorText = {
  unreadable: {
    title: 'The file couldn’t be opened',
    body: 'If it is stored online, download it to your phone, then choose it again.',
  },
  empty: { title: 'This file is empty', body: 'Copy or download the backup again, then choose it.' },
  notJson: {
    title: 'This isn’t a backup file',
    body: 'A backup is a .json file saved as UTF-8 text. Spreadsheets and PDF reports can’t be imported.',
  },
  damaged: {
    title: 'This file is cut short or damaged',
    body: 'Copy or download it again. If you edited it, look for a missing or extra comma, quote or bracket.',
  },
  otherApp: {
    title: 'This file is from another app',
    body: 'It isn’t marked as a Sparepath backup. Choose a file that Sparepath saved.',
  },
  noVersion: {
    title: 'This backup has no valid version',
    body: 'Its “version” must be a whole number, such as 1. Choose the file as Sparepath saved it.',
  },
  noScenarios: {
    title: 'This backup has no scenarios',
    body: 'Its “scenarios” list is missing or empty. Choose another backup.',
  },
  tooLarge: (megabytes: string, maxMegabytes: string) => ({
    title: 'This file is too large',
    body: `It is ${megabytes} MB, and a backup can be up to ${maxMegabytes} MB.`,
  }),
  tooMany: (count: string, maxCount: string) => ({
    title: 'This file has too many scenarios',
    body: `It has ${count}, and a backup can have up to ${maxCount}.`,
  }),
  newerVersion: (version: number) => ({
    title: 'This backup is from a newer Sparepath',
    body: `It uses backup version ${version}. Update the app, then import it again.`,
  }),
  invalidScenario: {
    title: 'A value in this backup isn’t allowed',
    body: 'Correct it in a text editor, or choose another backup.',
  },
  labels: { scenario: 'Scenario', field: 'Field', found: 'Found', allowed: 'To correct it' },
  scenario: (position: number, name: string) =>
    name ? `${name} (number ${position})` : `Number ${position}`,
  wholeScenario: 'The whole scenario',
  field: (fieldName: string, filePath: string) => `${fieldName} (${filePath})`,
  listItem: (fieldName: string, position: number) => `${fieldName}, item ${position}`,
  found: {
    missing: 'Nothing: it is missing',
    text: (text: string) => `The text “${text}”`,
    list: (count: number) => `A list of ${count}`,
    group: (count: number) => `A group of ${count} ${count === 1 ? 'field' : 'fields'}`,
  },
  allowed: {
    oneOf: (values: readonly string[]) => `Use one of: ${values.join(', ')}`,
    types: {
      boolean: 'Use true or false, without quotes',
      string: 'Use text in quotes, or null',
      array: 'Use a list in square brackets',
      object: 'Use a group of fields in curly brackets',
    } as Record<string, string | undefined>,
    asNumber: (rule: string) => `${rule}, as a plain number without quotes`,
    asDate: (rule: string) => `${rule}, written like 2030-06-15`,
    asYearMonth: (rule: string) => `${rule}, written like 2030-06`,
    asCurrency: (rule: string) => `${rule}, written like AUD`,
  },
};

const { sections, scenario, loan, cashFlow, investment, tax } = assumptionsText;

/** The name of each field of a scenario, by its path in the file without list indexes. */
export const backupFieldNames: Record<string, string> = {
  ...scenario,
  name: 'Name',
  loan: sections.loan,
  'loan.balance': loan.balance,
  'loan.annualRatePct': loan.annualRatePct,
  'loan.termMonths': 'Time left in months',
  'loan.frequency': loan.frequency,
  'loan.offsetBalance': loan.offsetBalance,
  'loan.interestDeductible': tax.interestDeductible,
  'loan.acceleratedRepayment': loan.acceleratedRepayment,
  'loan.compounding': loan.compounding,
  'loan.extraPaymentTarget': loan.extraPaymentTarget,
  'loan.releasedOffsetTarget': loan.releasedOffsetTarget,
  'loan.rateChanges': loan.rateChanges,
  'loan.rateChanges.effectiveYearMonth': 'Rate change month',
  'loan.rateChanges.annualRatePct': 'New interest rate',
  'loan.overpaymentCap': loan.overpaymentCap,
  'loan.overpaymentCap.kind': 'Kind of overpayment limit',
  'loan.overpaymentCap.annualLimit': loan.overpaymentCap,
  'loan.overpaymentCap.endYearMonth': loan.overpaymentCapEnd,
  cashFlow: sections.cashFlow,
  'cashFlow.monthlySurplus': cashFlow.monthlySurplus,
  'cashFlow.surplusGrowthPct': cashFlow.surplusGrowthPct,
  lumpSums: sections.lumpSums,
  'lumpSums.date': 'Lump sum date',
  'lumpSums.amount': 'Lump sum amount',
  'lumpSums.target': 'Lump sum use',
  investment: sections.investment,
  'investment.expectedReturnPct': investment.expectedReturnPct,
  'investment.volatilityPct': investment.volatilityPct,
  'investment.incomeYieldPct': investment.incomeYieldPct,
  'investment.feePct': investment.feePct,
  'investment.accountType': investment.accountType,
  'investment.reinvestIncome': investment.reinvestIncome,
  tax: sections.tax,
  'tax.bandId': tax.band,
  'tax.marginalRatePct': tax.marginalRatePct,
  'tax.creditedSharePct': 'Franked or imputed share',
  'tax.capitalGainsMode': tax.capitalGainsMode,
  'tax.incomeTaxable': tax.incomeTaxable,
  'tax.dividendCreditOverridePct': tax.dividendCreditPct,
  'tax.capitalGainsRateOverridePct': tax.capitalGainsRatePct,
  'strategies.debtFirst': 'Pay debt first',
  'strategies.investFirst': 'Invest first',
  'strategies.hybridSplitsPct': 'Hybrid splits',
};
