import { screen, within } from '@testing-library/react-native';

import {
  fixedRateScenario,
  idleOffsetScenario,
  lossScenario,
  noSpareCashScenario,
  singleStrategyScenario,
} from '../fixtures/resultScenarios';
import { createContent, familyHome, largestScenario, smallestScenario } from '../fixtures/scenarios';
import { pressControl } from '../renderApp';
import { getStrategyCard, openResults } from '../resultsScreen';

const getBreakEvenCard = () => within(screen.getByTestId('break-even-card'));

describe('the notes on a card', () => {
  it('give the interest and time saved against minimum repayments', async () => {
    await openResults(familyHome);

    expect(
      getStrategyCard(100).getByText(/^Saves \$235,707 of interest and 11 years 5 months/),
    ).toBeOnTheScreen();
    expect(getStrategyCard(0).getByText(/^Saves no interest or time/)).toBeOnTheScreen();
  });

  it('give the first month in which the portfolio could clear the loan', async () => {
    await openResults(familyHome);

    expect(getStrategyCard(0).getByText(/could clear the loan in May 2040/)).toBeOnTheScreen();
  });

  it('count the time saved against a term that outlasts the horizon', async () => {
    await openResults(createContent({ horizonYears: 15 }));

    expect(
      getStrategyCard(100).getByText(/11 years 5 months.*Interest is counted to Dec 2041/),
    ).toBeOnTheScreen();
  });

  it('split a portfolio that holds offset money', async () => {
    await openResults(createContent({ horizonYears: 5, loan: { offsetBalance: 40000 } }));

    expect(
      getStrategyCard(100).getByText(/\$0 in investments, \$40,000 in offset and \$0 in cash/),
    ).toBeOnTheScreen();
  });

  it('say that released offset money is invested by default', async () => {
    await openResults(createContent({ loan: { offsetBalance: 520000 } }));

    expect(getStrategyCard(100).getByText(/fully offset from Jan 2027.*is invested/)).toBeOnTheScreen();
  });

  it('say that idle cash counts against paying debt first', async () => {
    await openResults(idleOffsetScenario);

    expect(
      getStrategyCard(100).getByText(
        /^From \w+ \d+,.*idle as cash, reaching \$[\d,]+.*against paying debt first/,
      ),
    ).toBeOnTheScreen();
  });

  it('say how much the overpayment limit sent to investments', async () => {
    await openResults(fixedRateScenario);

    // Two years of 12,000 in spare cash against a limit of 5,000.
    expect(getStrategyCard(100).getByText(/^£14,000 was invested instead/)).toBeOnTheScreen();
  });
});

describe('a tie', () => {
  it('is explained when there is no spare cash', async () => {
    await openResults(noSpareCashScenario);

    expect(screen.getByText('A tie')).toBeOnTheScreen();
    expect(screen.getAllByText('Tied')).toHaveLength(3);
    expect(await getBreakEvenCard().findByText('None')).toBeOnTheScreen();
    expect(getBreakEvenCard().getByText(/no spare cash to split/)).toBeOnTheScreen();
  });

  it('is explained when there is no debt', async () => {
    await openResults(smallestScenario);

    expect(getStrategyCard(100).getByText('No debt')).toBeOnTheScreen();
    expect(getBreakEvenCard().getByText(/no debt to pay down/)).toBeOnTheScreen();
  });

  it('occurs when an untaxed return equals the loan rate', async () => {
    const investment = { expectedReturnPct: 5.9, feePct: 0, accountType: 'sheltered' };
    await openResults(createContent({ investment }));

    expect(screen.getByText(/^The strategies end with the same modelled net worth/)).toBeOnTheScreen();
    expect(await getBreakEvenCard().findByText('5.9%')).toBeOnTheScreen();
  });
});

it('leads to the editor when there is no spare cash', async () => {
  await openResults(noSpareCashScenario);

  await pressControl('Add spare cash');

  expect(await screen.findByRole('button', { name: 'Run' })).toBeOnTheScreen();
});

it('gives the repayment after a rate change', async () => {
  await openResults(fixedRateScenario);

  expect(
    screen.getByText(/^From Jul 2029 the loan rate is 6.5%, and the repayment £1,59\d a month/),
  ).toBeOnTheScreen();
});

it('says why there is no break-even return', async () => {
  await openResults(createContent({ loan: { annualRatePct: 30 }, investment: { feePct: 10 } }));

  expect(
    await getBreakEvenCard().findByText(/^Investing first doesn’t end higher at any return from −20% to 30%/),
  ).toBeOnTheScreen();
});

it('shows the net worth, and no difference, for a lone strategy', async () => {
  await openResults(singleStrategyScenario);

  expect(screen.getByText('Net worth after 25 years, in 2051 money')).toBeOnTheScreen();
  expect(screen.getByText('Only one strategy is on')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Difference' })).not.toBeOnTheScreen();
});

it('explains a debt that outlives the horizon and a negative net worth', async () => {
  await openResults(lossScenario);

  expect(getStrategyCard(0).getByText('After Dec 2031')).toBeOnTheScreen();
  expect(getStrategyCard(0).getByText(/still owed in Dec 2031\. Net worth is below zero/)).toBeOnTheScreen();
});

it('describes investment losses as losses', async () => {
  await openResults(lossScenario);

  expect(screen.getByText(/Investing first loses \$[\d,]+ more on investments/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Invest first: .* losses$/ })).toBeOnTheScreen();
});

it('abbreviates very large amounts', async () => {
  await openResults(largestScenario);

  expect(getStrategyCard(0).getAllByText(/^\$[\d.,]+T$/)).toHaveLength(2);
});
