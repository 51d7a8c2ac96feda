import { screen, within } from '@testing-library/react-native';

import { createContent, familyHome } from '../fixtures/scenarios';
import { pressControl } from '../renderApp';
import { getStrategyCard, openResults } from '../resultsScreen';

const editedHome = createContent({ currency: 'GBP', horizonYears: 10, cashFlow: { monthlySurplus: 500 } });
const SECONDARY_TEXT = { color: '#666666' };

describe('the family home', () => {
  it('opens with the difference and the higher strategy', async () => {
    await openResults(familyHome);

    expect(screen.getByText('Difference after 25 years, in 2051 money')).toBeOnTheScreen();
    expect(screen.getByText('$49,425')).toBeOnTheScreen();
    expect(
      screen.getByText(/Invest first has the higher modelled net worth at a steady 8%/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Hypothetical, not advice/)).toBeOnTheScreen();
  });

  it.each([
    [100, 'Jul 2040', '$239,889', '$1,009,378', '−$49,425 vs highest'],
    [50, 'Apr 2044', '$314,396', '$1,029,506', '−$29,297 vs highest'],
    [0, 'Dec 2051', '$475,596', '$1,058,803', 'Highest modelled'],
  ])('shows the five figures of split %i', async (splitPct, debtFree, interest, netWorth, difference) => {
    await openResults(familyHome);
    const card = getStrategyCard(splitPct);

    expect(card.getByText(debtFree)).toBeOnTheScreen();
    expect(card.getByText(interest)).toBeOnTheScreen();
    expect(card.getAllByText(netWorth)).toHaveLength(2);
    expect(card.getByText(difference)).toBeOnTheScreen();
  });

  it('sets interest saved against gains', async () => {
    await openResults(familyHome);

    expect(
      screen.getByText(
        'Paying debt first saves $235,707 of interest. Investing first adds $285,132 of gains after tax.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Pay debt first: \$239,889 interest/ })).toBeOnTheScreen();
  });

  it('says that every strategy uses the same money', async () => {
    await openResults(familyHome);

    expect(screen.getByText(/same amount each month.*\$3,319 plus \$1,200/)).toBeOnTheScreen();
  });

  it('converts balances, but not interest, to today’s money', async () => {
    await openResults(familyHome, { settings: { isTodaysMoney: true } });

    // 49,425 and 1,009,378 divided by 1.025^25.
    expect(screen.getByText(/^\$26,6(59|60)$/)).toBeOnTheScreen();
    expect(getStrategyCard(100).getAllByText('$544,449')).toHaveLength(2);
    expect(getStrategyCard(100).getByText('$239,889')).toBeOnTheScreen();
    expect(screen.getByText(/Totals of interest and gains stay as paid/)).toBeOnTheScreen();
  });
});

describe('the current law on gains', () => {
  it('gives the difference under Australia’s rule', async () => {
    await openResults(familyHome);

    expect(screen.getByText('Under the July 2027 tax rule: $39,874')).toBeOnTheScreen();
  });

  it('applies the rule in one tap', async () => {
    await openResults(familyHome);

    await pressControl('Use it');

    expect(await getStrategyCard(100).findByText('−$39,874 vs highest')).toBeOnTheScreen();
    expect(screen.queryByText(/^Under the July 2027/)).not.toBeOnTheScreen();
  });

  it('names the higher strategy when New Zealand’s rule changes it', async () => {
    const tax = { bandId: null, marginalRatePct: 33, capitalGainsMode: 'full' };
    await openResults(
      createContent({ region: 'NZ', currency: 'NZD', tax, investment: { expectedReturnPct: 7.5 } }),
    );

    expect(screen.getByText(/Pay debt first has the higher modelled net worth/)).toBeOnTheScreen();
    expect(screen.getByText(/^With gains untaxed.*, with Invest first higher$/)).toBeOnTheScreen();
  });
});

describe('a stale run', () => {
  it('is greyed out in its own currency and horizon', async () => {
    await openResults(familyHome, { editedContent: editedHome });

    expect(screen.getByText('$49,425')).toHaveStyle(SECONDARY_TEXT);
    expect(getStrategyCard(100).getByText('$239,889')).toHaveStyle(SECONDARY_TEXT);
    expect(screen.getByText('Difference after 25 years, in 2051 money')).toBeOnTheScreen();
  });

  it('offers nothing that would save its old inputs', async () => {
    await openResults(familyHome, { editedContent: editedHome });

    expect(screen.queryByRole('button', { name: 'Use it' })).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Try another return')).not.toBeOnTheScreen();
  });

  it('is replaced by Re-run', async () => {
    await openResults(familyHome, { editedContent: editedHome });

    await pressControl('Re-run');

    expect(await screen.findByText('Difference after 10 years, in 2036 money')).toBeOnTheScreen();
    expect(screen.queryByText('Your inputs have changed')).not.toBeOnTheScreen();
  });
});

it('runs a scenario that has never been run', async () => {
  await openResults(familyHome, { shouldRun: false });

  await pressControl('Run');

  expect(await screen.findByTestId('strategy-card-100')).toHaveTextContent(/−\$49,425 vs highest/);
});

it('hides the splits that the free plan locks, and says so', async () => {
  await openResults(createContent({ strategies: { hybridSplitsPct: [30, 70, 50] } }));

  expect(screen.getAllByTestId(/^strategy-card-/).map((card) => card.props.testID)).toEqual([
    'strategy-card-100',
    'strategy-card-30',
    'strategy-card-0',
  ]);
  expect(screen.getByRole('button', { name: '2 more splits are locked, Premium' })).toBeOnTheScreen();
});

it('shows the break-even return before tax and fees', async () => {
  await openResults(familyHome);
  const card = within(screen.getByTestId('break-even-card'));

  expect(await card.findByText('7.4%')).toBeOnTheScreen();
  expect(card.getByText(/^Before tax and fees/)).toBeOnTheScreen();
});
