import { BORROWER_INPUTS, defineExample, describeBorrower, LINE_STYLES, projectDebtFirst } from '../examples';
import type { Article } from '../types';

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeBorrower(formatter)}. A copy raises the loan rate to 9%. Both pay debt first, then invest at 7% with no tax or fees.`,
  chartCaption: 'Net worth',
  lines: {
    highRate: { ...LINE_STYLES.primary, label: '9% loan' },
    lowRate: { ...LINE_STYLES.baseline, label: '6% loan' },
  },
  figures: {
    lowRateNetWorth: { label: 'Final net worth, 6% loan', unit: 'money' },
    highRateNetWorth: { label: 'Final net worth, 9% loan', unit: 'money' },
    lowRateMoneyIn: { label: 'Money put in, 6% loan', unit: 'money' },
    highRateMoneyIn: { label: 'Money put in, 9% loan', unit: 'money' },
  },
  conclusion:
    'The dearer loan ends with the higher net worth, but only because far more money went in. Its repayment is larger, and that larger amount is invested once the loan ends.',
  async calculate() {
    const lowRate = projectDebtFirst(BORROWER_INPUTS);
    const highRate = projectDebtFirst(BORROWER_INPUTS, { loan: { annualRatePct: 9 } });
    return {
      lines: { highRate: highRate.series.netWorth, lowRate: lowRate.series.netWorth },
      figures: {
        lowRateNetWorth: lowRate.endNetWorth,
        highRateNetWorth: highRate.endNetWorth,
        lowRateMoneyIn: lowRate.totalMoneyIn,
        highRateMoneyIn: highRate.totalMoneyIn,
      },
    };
  },
});

export const appGuideArticle: Article = {
  id: 'app-guide',
  icon: 'albums-outline',
  title: 'Compare, report, back up',
  headline: 'Getting more from your scenarios',
  introduction:
    'One scenario gives an answer. Two show what the answer depends on. Duplicate a scenario, change a single thing, and put the pair side by side. A higher loan rate, a lower return and less spare cash each make a revealing test, and changing them one at a time shows which matters most.',
  sections: [
    {
      heading: 'Naming a scenario',
      topics: ['name'],
      paragraphs: [
        'Use up to 60 characters that say what is different, such as “If rates rise”. The name changes no result. It appears in your list, in Compare and in anything you export, so leave out details you wouldn’t want to share.',
      ],
    },
    {
      heading: 'Its currency',
      topics: ['currency'],
      paragraphs: [
        'Choose the currency your loan is in, and enter every amount in it. It is only a label: changing it converts nothing, and does not change the tax rules. Compare never subtracts amounts in different currencies.',
      ],
    },
    {
      heading: 'Comparing two scenarios',
      paragraphs: [
        'The Compare tab shows two results together, with only the inputs that differ. Within one scenario, every strategy spends the same money. Between two scenarios that may not be true, so check the money put in before reading the net worth.',
      ],
      example,
    },
    {
      heading: 'Reports and spreadsheets',
      paragraphs: [
        'With Premium, Results can export a PDF report to take to a professional. It holds your inputs, the strategies, charts, the break-even return, a yearly table and the uncertainty range if you have run it. The CSV export has every month, for a spreadsheet. If your inputs have changed, re-run first.',
      ],
    },
    {
      heading: 'Backups',
      paragraphs: [
        'Sparepath has no account and keeps no copy of your scenarios. To move phones or keep them safe, save a backup file from Settings. It is free. The file is not encrypted, so keep it somewhere private.',
        'Importing shows what a file holds and lets you pick what to add, within your plan’s limit. It never overwrites a scenario. Premium is not in the file: use Restore purchases for that.',
      ],
    },
  ],
};
