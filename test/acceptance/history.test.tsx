import { screen } from '@testing-library/react-native';

import { loadMarketHistory } from '../../src/content/marketHistory';
import { replayHistory } from '../../src/engine';
import { deriveScenarioInputs } from '../../src/scenario/inputs';
import { familyHome, smallestScenario } from '../fixtures/scenarios';
import { pressControl } from '../renderApp';
import { adjustSlider, openUncertainty, pressSynchronously } from '../uncertaintyActions';

async function openHistory(content = familyHome, options = {}) {
  await openUncertainty({ content }, options);
  await pressControl('History', 'radio');
  await screen.findByText('The periods overlap');
}

function replayFamilyHome() {
  const { realGrossReturns } = loadMarketHistory();
  return replayHistory(deriveScenarioInputs(familyHome), { debtSplitsPct: [], realGrossReturns });
}

describe('the History view', () => {
  it('shows the share of start dates in which invest first ends higher', async () => {
    const { investFirstHigherFraction } = await replayFamilyHome();
    await openHistory();

    expect(screen.getByText(`${Math.round(investFirstHigherFraction * 100)}%`)).toBeOnTheScreen();
    // 1,868 monthly returns hold 1,569 windows of 300 months.
    expect(screen.getByText(/^of 1,569 start dates since 1871/)).toBeOnTheScreen();
  });

  it('shows the three caveats and the credit', async () => {
    await openHistory();

    expect(screen.getByText('US shares, whatever your region')).toBeOnTheScreen();
    expect(screen.getByText('The past is no forecast')).toBeOnTheScreen();
    expect(screen.getByText(/Robert J\. Shiller/)).toBeOnTheScreen();
  });

  it('shows the path of the lowest start date, which is also the lowest point of the chart', async () => {
    const { differences } = await replayFamilyHome();
    const amount = `$${Math.round(-Math.min(...differences)).toLocaleString('en-GB')}`;
    await openHistory();

    await pressControl(/^Lowest: /);

    expect(screen.getByRole('heading', { name: 'Starting in Oct 1904' })).toBeOnTheScreen();
    expect(
      screen.getByText(`Pay debt first has the higher modelled net worth after 25 years, by ${amount}.`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Invest first minus/).props['aria-label']).toContain(`from −${amount} to`);
  });

  it('moves the start date by a month with the buttons', async () => {
    await openHistory();
    await pressControl(/^Lowest: /);

    await pressControl('One month later');

    expect(screen.getByRole('img', { name: /returns that followed Nov 1904/ })).toBeOnTheScreen();
  });

  it('moves the start date by a year with a screen reader', async () => {
    await openHistory();
    await pressControl(/^Highest: .* Feb 1941$/);

    await adjustSlider('Start date', 'decrement');

    expect(screen.getByRole('heading', { name: 'Starting in Feb 1940' })).toBeOnTheScreen();
  });

  it('describes a tie as a tie', async () => {
    await openHistory(smallestScenario);

    expect(screen.getByText(/end level for all 1,857 start dates/)).toBeOnTheScreen();
  });

  it('can be cancelled and started again', async () => {
    await openUncertainty({ content: familyHome });
    pressSynchronously('History', 'radio');

    pressSynchronously('Cancel');
    await pressControl('Replay history');

    expect(await screen.findByText(/^of 1,569 start dates/)).toBeOnTheScreen();
  });

  it('shows a labelled example on the free plan, and leads to the Paywall', async () => {
    await openHistory(familyHome, { isPremium: false });
    expect(screen.getByText('Example, not your figures')).toBeOnTheScreen();

    await pressControl('Unlock with Premium');

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});
