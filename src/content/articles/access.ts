import { DEBT_FIRST_SPLIT_PCT, INVEST_FIRST_SPLIT_PCT, MONTHS_PER_YEAR } from '../../engine';
import {
  BORROWER_INPUTS,
  createStrategyLine,
  defineExample,
  describeBorrower,
  LINE_STYLES,
  projectDebtFirst,
  projectInvestFirst,
} from '../examples';
import type { Article } from '../types';

const EMERGENCY_MONTH_INDEX = 5 * MONTHS_PER_YEAR;

const example = defineExample({
  describeInputs: (formatter) =>
    `${describeBorrower(formatter)}. It goes to the loan, to an offset, or to investments earning 7% with no tax or fees. Five years in, the borrower needs cash.`,
  chartCaption: 'Money held outside the loan',
  lines: {
    loan: { ...createStrategyLine(DEBT_FIRST_SPLIT_PCT), label: 'Loan' },
    offset: { ...LINE_STYLES.secondary, label: 'Offset' },
    invested: { ...createStrategyLine(INVEST_FIRST_SPLIT_PCT), label: 'Invested' },
  },
  figures: {
    loanAccessible: { label: 'Within reach, paid to the loan', unit: 'money' },
    offsetAccessible: { label: 'Within reach, in the offset', unit: 'money' },
    investedAccessible: { label: 'Within reach, invested', unit: 'money' },
    loanNetWorth: { label: 'Net worth then, loan', unit: 'money' },
    offsetNetWorth: { label: 'Net worth then, offset', unit: 'money' },
  },
  conclusion:
    'The loan and the offset give exactly the same net worth, yet only the offset leaves money to hand. The investments show the most, but this example never has a bad year.',
  async calculate() {
    const loan = projectDebtFirst(BORROWER_INPUTS).series;
    const offset = projectDebtFirst(BORROWER_INPUTS, { loan: { extraPaymentTarget: 'offset' } }).series;
    const invested = projectInvestFirst(BORROWER_INPUTS).series;
    return {
      lines: { loan: loan.portfolio, offset: offset.portfolio, invested: invested.portfolio },
      figures: {
        loanAccessible: loan.portfolio[EMERGENCY_MONTH_INDEX],
        offsetAccessible: offset.portfolio[EMERGENCY_MONTH_INDEX],
        investedAccessible: invested.portfolio[EMERGENCY_MONTH_INDEX],
        loanNetWorth: loan.netWorth[EMERGENCY_MONTH_INDEX],
        offsetNetWorth: offset.netWorth[EMERGENCY_MONTH_INDEX],
      },
    };
  },
});

export const accessArticle: Article = {
  id: 'access',
  icon: 'key-outline',
  title: 'Access to your money',
  headline: 'Net worth can’t pay for a new roof',
  introduction:
    'Two people can have the same net worth and very different options. One can cover six months without work. The other has a smaller loan and an empty account. A chart of net worth treats them alike, so it is worth asking a second question of every strategy: how much could I reach in a hurry, and at what cost?',
  sections: [
    {
      heading: 'Four places, four kinds of access',
      paragraphs: ['Where spare cash goes decides how easily it comes back.'],
      points: [
        'In the loan. Some loans let you redraw extra payments, on the lender’s terms. Otherwise you would have to borrow again or sell, and borrowing is hardest when your income has stopped.',
        'In an offset. It is ordinary bank money that you can spend. Taking it out raises your interest.',
        'In investments. Listed shares and funds can usually be sold within days, at that day’s price and perhaps with tax to pay. Markets can fall at the same time as jobs are lost.',
        'In a retirement account. It is often locked until a set age, or costly to take out early.',
      ],
      example,
    },
    {
      heading: 'The other side: lower bills',
      paragraphs: [
        'Being ahead on a loan does not usually remove next month’s repayment. Finishing the loan does. From that day your fixed costs drop, and a smaller income is enough. So paying debt first can mean less room to move in the early years, and more in the later ones.',
      ],
    },
    {
      heading: 'Seeing it in your results',
      paragraphs: [
        'The portfolio is everything held outside the loan: investments, offset and cash. Results also shows the first month in which it could clear the debt. The model never takes money out, so if you keep an emergency fund elsewhere, leave it out of your spare cash and lump sums.',
      ],
    },
  ],
};
