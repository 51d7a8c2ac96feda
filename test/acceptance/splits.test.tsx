import { screen } from '@testing-library/react-native';

import { createContent, familyHome } from '../fixtures/scenarios';
import { pressControl } from '../renderApp';
import { failStatements } from '../testServices';
import {
  adjustSlider,
  openSeededResults,
  pressSynchronously,
  readStoredPercentiles,
  waitUntilIdle,
} from '../uncertaintyActions';

const SLIDER_LABEL = 'Share of spare cash to debt';

async function openSplits(scenario = { content: familyHome }, options = {}) {
  const services = await openSeededResults(scenario, options);
  await pressControl(/^Compare splits/);
  await screen.findByLabelText(SLIDER_LABEL);
  return services;
}

async function readStoredSplits(services) {
  const rows = await services.storage.queryRows(
    "SELECT debtSplitPct FROM runResult WHERE kind = 'deterministic' ORDER BY debtSplitPct",
  );
  return rows.map(({ debtSplitPct }) => debtSplitPct);
}

describe('Compare splits with premium', () => {
  it('lists eleven splits with their difference from the highest', async () => {
    await openSplits();

    expect(screen.getAllByLabelText(/^To debt /)).toHaveLength(11);
    // The "family home" model case: invest first ends 49,425 higher.
    expect(
      screen.getByLabelText('To debt 100%, Debt-free Jul 2040, Net worth $1,009,378, vs highest −$49.4k'),
    ).toBeOnTheScreen();
  });

  it('shows the date and the monthly amounts of the split on the slider', async () => {
    await openSplits();

    await adjustSlider(SLIDER_LABEL, 'increment');

    expect(screen.getByText('Debt-free in May 2043')).toBeOnTheScreen();
    expect(screen.getByText('$720 a month')).toBeOnTheScreen();
    expect(screen.getByText('$480 a month')).toBeOnTheScreen();
  });

  it('adds a split to the scenario, whose run stays current', async () => {
    const services = await openSplits();
    await pressControl(/^To debt 30%/);

    await pressControl('Add to scenario');

    await screen.findByRole('button', { name: 'Remove from scenario' });
    expect(await readStoredSplits(services)).toEqual([0, 30, 50, 100]);
    expect(screen.queryByText('Your inputs have changed')).toBeNull();
  });

  it('removes a split from the scenario', async () => {
    const services = await openSplits();

    await pressControl('Remove from scenario');

    await screen.findByRole('button', { name: 'Add to scenario' });
    expect(await readStoredSplits(services)).toEqual([0, 100]);
  });

  it('explains that the only strategy cannot be removed', async () => {
    await openSplits({ content: createContent({ strategies: { debtFirst: false, investFirst: false } }) });

    await pressControl('Remove from scenario');

    expect(screen.getByText('This is the scenario’s only strategy.')).toBeOnTheScreen();
  });

  it('reports a failure to save', async () => {
    const services = await openSplits();
    failStatements(services, 'UPDATE');

    await pressControl('Remove from scenario');

    expect(await screen.findByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
  });

  it('simulates every split with the seed of the stored run, and leaves that run alone', async () => {
    const services = await openSplits({ content: familyHome, simulationCount: 500 });
    const storedPercentiles = await readStoredPercentiles(services);

    await pressControl('Simulate every split');

    expect(await screen.findAllByLabelText(/^\d+% to debt: low/)).toHaveLength(11);
    const debtFirstLow = `$${Math.round(storedPercentiles[0].p10 / 1000)}k`;
    expect(screen.getByLabelText(`100% to debt: low ${debtFirstLow},`, { exact: false })).toBeOnTheScreen();
    expect(await readStoredPercentiles(services)).toEqual(storedPercentiles);
  });

  it('discards the ranges on Cancel', async () => {
    await openSplits();
    pressSynchronously('Simulate every split');

    pressSynchronously('Cancel');
    await waitUntilIdle();

    expect(screen.getByText('Cancelled before it finished.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/to debt: low/)).toBeNull();
  });

  it('shows a stale run with its own inputs until it is run again', async () => {
    const editedContent = createContent({ cashFlow: { monthlySurplus: 900 } });
    await openSplits({ content: familyHome, editedContent });
    expect(screen.getAllByText('$600 a month')).toHaveLength(2);

    await pressControl('Re-run');

    expect(await screen.findAllByText('$450 a month')).toHaveLength(2);
  });
});

describe('Compare splits on the free plan', () => {
  const freePlan = { isPremium: false };

  it('gives figures for both ends and the first hybrid only, with no difference from the highest', async () => {
    await openSplits({ content: createContent({ strategies: { hybridSplitsPct: [50, 30] } }) }, freePlan);

    expect(screen.getAllByLabelText(/^To debt /).map((row) => row.props.accessibilityLabel)).toEqual([
      'To debt 0%, Debt-free Dec 2051, Net worth $1,058,803',
      'To debt 50%, Debt-free Apr 2044, Net worth $1,029,506',
      'To debt 100%, Debt-free Jul 2040, Net worth $1,009,378',
    ]);
    expect(screen.getAllByLabelText(/^\d+% to debt, locked, Premium$/)).toHaveLength(8);
  });

  it('reveals nothing when the slider moves to a locked split', async () => {
    await openSplits({ content: familyHome }, freePlan);

    await adjustSlider(SLIDER_LABEL, 'increment');

    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(screen.getAllByText(/\$/).map((text) => text.props.children)).toEqual([
      '$1,058,803',
      '$1,029,506',
      '$1,009,378',
    ]);
  });

  it('lets the user choose the free split, which locks the previous one', async () => {
    await openSplits({ content: familyHome }, freePlan);
    await adjustSlider(SLIDER_LABEL, 'increment');

    await pressControl('Make this my free split');

    expect(await screen.findByText('Debt-free in May 2043')).toBeOnTheScreen();
    expect(screen.getByLabelText('50% to debt, locked, Premium')).toBeOnTheScreen();
  });

  it.each(['20% to debt, locked, Premium', 'Unlock every split', 'Simulate every split'])(
    'opens the Paywall from "%s"',
    async (name) => {
      await openSplits({ content: familyHome }, freePlan);

      await pressControl(name);

      expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
    },
  );
});
