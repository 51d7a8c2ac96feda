import {
  accumulateSeries,
  defineExample,
  describeLoan,
  LINE_STYLES,
  LOAN_ONLY_INPUTS,
  projectDebtFirst,
} from '../examples';
import type { Article } from '../types';

const OFFSET_BALANCE = 50_000;

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeLoan(LOAN_ONLY_INPUTS, formatter)}. ${formatter.formatMoney(OFFSET_BALANCE)} sits in an offset, and there are no extra payments.`,
  chartCaption: 'Interest paid so far',
  lines: {
    offset: { ...LINE_STYLES.primary, label: 'With the offset' },
    noOffset: { ...LINE_STYLES.baseline, label: 'Without' },
  },
  figures: {
    noOffsetFirstInterest: { label: 'First month’s interest, without', unit: 'money' },
    offsetFirstInterest: { label: 'First month’s interest, with', unit: 'money' },
    noOffsetInterest: { label: 'Total interest, without', unit: 'money' },
    offsetInterest: { label: 'Total interest, with', unit: 'money' },
  },
  conclusion:
    'The monthly saving looks modest, but each one lowers the balance for every month that follows. Over the loan, the interest saved is more than twice the amount in the offset.',
  async calculate() {
    const noOffset = projectDebtFirst(LOAN_ONLY_INPUTS);
    const offset = projectDebtFirst(LOAN_ONLY_INPUTS, { loan: { offsetBalance: OFFSET_BALANCE } });
    return {
      lines: {
        offset: accumulateSeries(offset.series.interest),
        noOffset: accumulateSeries(noOffset.series.interest),
      },
      figures: {
        noOffsetFirstInterest: noOffset.series.interest[1],
        offsetFirstInterest: offset.series.interest[1],
        noOffsetInterest: noOffset.totalInterest,
        offsetInterest: offset.totalInterest,
      },
    };
  },
});

export const offsetAccountsArticle: Article = {
  id: 'offset-accounts',
  icon: 'swap-horizontal-outline',
  title: 'Offset accounts',
  headline: 'Savings that cancel interest',
  introduction:
    'An offset is a bank account linked to a loan. It pays no interest. Instead, the lender subtracts its balance from your debt before charging interest. The money works like an extra payment, but you can still take it out.',
  sections: [
    {
      heading: 'Your offset balance',
      topics: ['offsetBalance'],
      paragraphs: [
        'Enter the amount that usually stays in the account, from your banking app. If it rises on payday and falls through the month, use a typical figure. Leave it at zero if your loan has no offset: ordinary savings don’t count.',
        'Your repayment stays the same, so with less interest to cover, more of it reduces the debt. An offset can only cancel the loan once. Anything you enter above the loan balance counts as cash, and earns nothing.',
      ],
      example,
    },
    {
      heading: 'Spare cash into the offset',
      topics: ['extraPaymentTarget'],
      paragraphs: [
        'Choose whether the debt share of your spare cash goes to the loan or to the offset. Both save the same interest. The offset keeps the money within reach, and the loan itself stays open for longer, so Results also gives the date it is fully offset. From then on it costs no interest, and spare cash is invested.',
      ],
    },
    {
      heading: 'When the offset outgrows the loan',
      topics: ['releasedOffsetTarget'],
      paragraphs: [
        'As the debt falls below the offset, the extra money in the account stops saving anything. Choose what happens to it. By default, the model invests it.',
        'You can keep it as cash instead, if that is what you would really do. Cash earns nothing in the model, so this counts against whichever strategy shrinks the loan first. Results says how much sits idle, and from when.',
      ],
    },
    {
      heading: 'Check your own loan',
      paragraphs: [
        'The model assumes a full offset with no fee. Some accounts offset only part of their balance, and some loans charge a higher rate or a yearly fee for having one. A small balance may save less than that costs.',
        'Redraw is a different thing with a similar effect. The money is paid into the loan, and the lender may let you borrow it back. To model it, send spare cash to the loan and leave the offset at zero.',
      ],
    },
  ],
};
