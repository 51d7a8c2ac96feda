import { screen, waitFor, within } from '@testing-library/react-native';

import { fixedRateScenario, idleOffsetScenario } from '../fixtures/resultScenarios';
import { createContent, familyHome } from '../fixtures/scenarios';
import { pressControl } from '../renderApp';
import { openResults } from '../resultsScreen';

const WHAT_IF = 'What if returns or tax differ?';
const YEAR_BY_YEAR = 'Year by year';
const ASSUMPTIONS = 'Assumptions used';
const editedContent = createContent({ loan: { annualRatePct: 9 } });

async function openDetailScreen(title, content, options) {
  await openResults(content, options);
  await pressControl(title);
}

describe('the what-if grid', () => {
  it('marks the user’s own cell, which equals the headline', async () => {
    await openDetailScreen(WHAT_IF, familyHome);

    const name = '8% return, 32% tax rate (yours): Invest first ends $49,425 higher';
    expect(await screen.findByRole('radio', { name })).toHaveTextContent('Yours+49.4k');
  });

  it('shows a negative difference with a minus sign', async () => {
    await openDetailScreen(WHAT_IF, familyHome);

    const name = /^7% return, 32% tax rate: Pay debt first ends/;
    expect(await screen.findByRole('radio', { name })).toHaveTextContent('−28.8k');
  });

  it('gives the full figure of a tapped cell', async () => {
    await openDetailScreen(WHAT_IF, familyHome);

    await pressControl(/^9% return, 39% tax rate: Invest first/, 'radio');

    expect(screen.getByText('9% return, 39% tax rate')).toBeOnTheScreen();
    expect(screen.getByText(/^Invest first ends \$11\d,\d{3} higher$/)).toBeOnTheScreen();
  });

  it('switches its columns to the loan rate', async () => {
    await openDetailScreen(WHAT_IF, familyHome);

    await pressControl('Loan rate', 'radio');

    expect(
      await screen.findByRole('radio', { name: /^8% return, 6.9% loan rate: Pay debt first/ }),
    ).toBeOnTheScreen();
  });

  it('starts on the loan rate when tax makes no difference', async () => {
    await openDetailScreen(WHAT_IF, fixedRateScenario);

    expect(screen.getByRole('radio', { name: 'Loan rate' })).toBeChecked();
  });
});

describe('year by year', () => {
  it.each([
    ['Pay debt first', '$239,889', '$1,009,378'],
    ['Hybrid 50/50', '$314,396', '$1,029,506'],
    ['Invest first', '$475,596', '$1,058,803'],
  ])('totals the same money in, and the card’s figures, for %s', async (name, interest, netWorth) => {
    await openDetailScreen(YEAR_BY_YEAR, familyHome);

    await pressControl(name, 'radio');

    const totals = screen.getByTestId('schedule-totals');
    expect(totals).toHaveTextContent('Money in$1,456,832', { exact: false });
    expect(totals).toHaveTextContent(`Interest${interest}`, { exact: false });
    expect(totals).toHaveTextContent(`Net worth${netWorth}`, { exact: false });
  });

  it('opens a year to its twelve months', async () => {
    await openDetailScreen(YEAR_BY_YEAR, familyHome);

    await pressControl(/^2027, /);

    expect(screen.getByRole('button', { name: /^2027, / })).toBeExpanded();
    expect(screen.getAllByRole('button', { name: /^\w{3} 2027, / })).toHaveLength(12);
  });

  it('shows every figure of a month', async () => {
    await openDetailScreen(YEAR_BY_YEAR, familyHome);
    await pressControl(/^2027, /);

    await pressControl(/^Jan 2027, /);

    // The first month's interest is 520,000 × 5.9% / 12.
    expect(screen.getByTestId('schedule-month')).toHaveTextContent(
      /Money in\$4,519.*Extra payments\$1,200.*Interest\$2,557.*Debt\$518,038/,
    );
  });

  it('adds the offset columns when the scenario uses them', async () => {
    await openDetailScreen(YEAR_BY_YEAR, idleOffsetScenario);

    await pressControl('Other', 'radio');

    expect(
      screen.getByRole('button', { name: /^Jul 2027 to Jun 2028, Into offset \$?14/ }),
    ).toBeOnTheScreen();
  });
});

describe('the assumptions', () => {
  it('list entered values and derived tax rates', async () => {
    await openDetailScreen(ASSUMPTIONS, familyHome);

    expect(screen.getByTestId('assumption-balance')).toHaveTextContent('Balance$520,000');
    expect(screen.getByTestId('assumption-effectiveGainsRatePct')).toHaveTextContent(/16%$/);
  });

  it('list a long run of lump sums a page at a time', async () => {
    const lumpSums = Array.from({ length: 45 }, () => ({ date: '2030-01-15', amount: 100, target: 'debt' }));
    await openDetailScreen(ASSUMPTIONS, createContent({ lumpSums }));

    await pressControl('Show more (5 left)');

    expect(screen.getAllByTestId(/^assumption-lumpSum\./)).toHaveLength(45);
  });

  it('are those of the run while it is stale', async () => {
    await openDetailScreen(ASSUMPTIONS, familyHome, { editedContent });

    expect(within(screen.getByTestId('assumption-annualRatePct')).getByText('5.9% a year')).toBeOnTheScreen();
  });
});

it.each([
  [WHAT_IF, /Pay debt first has the higher modelled net worth/],
  [YEAR_BY_YEAR, /^Totals over 25 years$/],
  [ASSUMPTIONS, '9% a year'],
])('re-runs a stale scenario from “%s”', async (title, expectedText) => {
  await openDetailScreen(title, familyHome, { editedContent });

  await pressControl('Re-run');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Your inputs have changed')).not.toBeOnTheScreen());
});
