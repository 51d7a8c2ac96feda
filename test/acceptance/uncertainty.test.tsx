import { screen } from '@testing-library/react-native';

import { setSwitch } from '../editorActions';
import { carLoan, createContent, familyHome, smallestScenario } from '../fixtures/scenarios';
import { pressControl } from '../renderApp';
import {
  openSeededResults,
  openUncertainty,
  readStoredPercentiles,
  waitUntilIdle,
} from '../uncertaintyActions';

const listPercentileRows = () =>
  screen.getAllByLabelText(/^Strategy .*, Low 10th/).map((row) => row.props['aria-label']);

describe('acceptance check 5', () => {
  it('gives the deterministic net worth at every percentile when volatility is 0', async () => {
    const services = await openUncertainty({ content: createContent({ investment: { volatilityPct: 0 } }) });

    await pressControl('1,000', 'radio');
    await pressControl('Run simulations');
    await screen.findByText(/^of 1,000 simulations/);

    const expectedRows = await services.storage.queryRows(
      "SELECT endNetWorth FROM runResult WHERE kind = 'deterministic' ORDER BY debtSplitPct DESC",
    );
    expect(await readStoredPercentiles(services)).toMatchObject(
      expectedRows.map(({ endNetWorth }) => {
        const expected = expect.closeTo(endNetWorth, 2);
        return { p10: expected, p50: expected, p90: expected };
      }),
    );
    expect(listPercentileRows()).toContain(
      'Strategy Invest first, Low 10th $1.06M, Middle 50th $1.06M, High 90th $1.06M',
    );
  });
});

describe('acceptance check 6', () => {
  it('gives identical percentiles when the same simulation runs twice', async () => {
    const services = await openUncertainty({ content: familyHome });
    await pressControl('Run simulations');
    await screen.findByText(/^of 1,000 simulations/);
    const firstRun = { stored: await readStoredPercentiles(services), shown: listPercentileRows() };

    await pressControl('500', 'radio');
    await screen.findByText(/^of 500 simulations/);
    expect(await readStoredPercentiles(services)).not.toEqual(firstRun.stored);
    await pressControl('1,000', 'radio');
    await screen.findByText(/^of 1,000 simulations/);

    expect({ stored: await readStoredPercentiles(services), shown: listPercentileRows() }).toEqual(firstRun);
  });
});

describe('acceptance check 11', () => {
  it('unlocks the Uncertainty tab after restoring a purchase from another device', async () => {
    const services = await openUncertainty({ content: familyHome }, { isPremium: false });
    await screen.findByText(/^of 500 simulations/);
    services.billing.setEntitlement('premium');

    await pressControl('Unlock with Premium');
    await pressControl('Restore purchases');
    await pressControl('Run simulations');

    expect(await screen.findByText(/^of 1,000 simulations/)).toBeOnTheScreen();
    expect(screen.queryByText('Example, not your figures')).toBeNull();
  });
});

describe('the Simulation view', () => {
  it('shows a labelled example on the free plan, and not the stored run', async () => {
    await openUncertainty({ content: familyHome, simulationCount: 1000 }, { isPremium: false });

    expect(await screen.findByText(/^of 500 simulations/)).toBeOnTheScreen();
    expect(screen.getByText('Example, not your figures')).toBeOnTheScreen();
    expect(screen.queryByText(/^of 1,000 simulations/)).toBeNull();
  });

  it('explains why most simulations disagree with the steady result, and links to Learn', async () => {
    await openUncertainty({ content: familyHome, simulationCount: 1000 });
    expect(screen.getByText(/invest first ends \$49,425 higher, but/)).toBeOnTheScreen();

    await pressControl('Read why the middle is lower');

    expect(await screen.findAllByRole('heading', { name: /Monte Carlo/ })).not.toHaveLength(0);
  });

  it('gives no explanation when both views agree', async () => {
    await openUncertainty({ content: carLoan, simulationCount: 500 });

    expect(screen.getByText(/^of 500 simulations/)).toBeOnTheScreen();
    expect(screen.queryByText('Read why the middle is lower')).toBeNull();
  });

  it('describes a tie as a tie', async () => {
    await openUncertainty({ content: smallestScenario, simulationCount: 500 });

    expect(
      screen.getByText('Invest first and pay debt first end level in all 500 simulations.'),
    ).toBeOnTheScreen();
  });

  it('draws the fan of the selected strategy', async () => {
    await openUncertainty({ content: familyHome, simulationCount: 500 });

    await pressControl('Hybrid 50/50', 'radio');

    expect(screen.getByRole('img', { name: /^Range of net worth for Hybrid 50\/50/ })).toBeOnTheScreen();
  });

  it('converts the percentiles to today’s money', async () => {
    const content = createContent({ investment: { volatilityPct: 0 } });
    await openUncertainty({ content, simulationCount: 500 });

    await setSwitch('Today’s money', true);

    // 1,058,803 / 1.025^25 = 571,109.
    expect(listPercentileRows()).toContain(
      'Strategy Invest first, Low 10th $571k, Middle 50th $571k, High 90th $571k',
    );
  });

  it('shows a stale run with its own horizon and currency until it is run again', async () => {
    const editedContent = createContent({ horizonYears: 10, currency: 'GBP' });
    await openUncertainty({ content: familyHome, simulationCount: 500, editedContent });
    expect(screen.getByRole('heading', { name: 'Net worth in Dec 2051' })).toBeOnTheScreen();
    expect(listPercentileRows()[0]).toContain('$');

    await pressControl('Re-run');

    expect(await screen.findByRole('heading', { name: 'Net worth in Dec 2036' })).toBeOnTheScreen();
    expect(listPercentileRows()[0]).toContain('£');
  });

  it('adds a hybrid that was switched on after the run, and changes no other figure', async () => {
    const editedContent = createContent({ strategies: { hybridSplitsPct: [50, 30] } });
    const services = await openSeededResults({ content: familyHome, simulationCount: 500, editedContent });
    const previousPercentiles = await readStoredPercentiles(services);

    await pressControl('Uncertainty', 'tab');
    await waitUntilIdle();

    expect(screen.getByRole('radio', { name: 'Hybrid 30/70' })).toBeOnTheScreen();
    expect(await readStoredPercentiles(services)).toEqual(expect.arrayContaining(previousPercentiles));
  });
});
