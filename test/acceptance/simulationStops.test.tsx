import { screen } from '@testing-library/react-native';

import { createContent, familyHome } from '../fixtures/scenarios';
import { openScenario, pressControl } from '../renderApp';
import { failStatements } from '../testServices';
import {
  openSeededResults,
  openUncertainty,
  pressSynchronously,
  readStoredPercentiles,
  waitUntilIdle,
} from '../uncertaintyActions';

async function reopenResults() {
  await openScenario(familyHome.name);
  await pressControl('Uncertainty', 'tab');
}

describe('a running simulation', () => {
  it.each([
    ['Cancel', 'button', async () => {}],
    ['Deterministic', 'tab', () => pressControl('Uncertainty', 'tab')],
    ['History', 'radio', () => pressControl('Simulation', 'radio')],
    ['About Simulations', 'button', () => pressControl('Back')],
    ['Back', 'button', reopenResults],
  ])('stops and stores nothing on pressing %s', async (name, role, returnToSimulation) => {
    const services = await openUncertainty({ content: familyHome });
    pressSynchronously('Run simulations');
    expect(screen.getByRole('progressbar', { name: 'Running 1,000 simulations' })).toBeOnTheScreen();

    pressSynchronously(name, role);
    await returnToSimulation();
    await waitUntilIdle();

    expect(screen.getByRole('button', { name: 'Run simulations' })).toBeEnabled();
    expect(await readStoredPercentiles(services)).toEqual([]);
  });

  it('leaves the previous result and its count selected when cancelled', async () => {
    await openUncertainty({ content: familyHome, simulationCount: 500 });
    pressSynchronously('5,000', 'radio');

    pressSynchronously('Cancel');
    await waitUntilIdle();

    expect(screen.getByText('Cancelled. Nothing was saved.')).toBeOnTheScreen();
    expect(screen.getByText(/^of 500 simulations/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '500' })).toBeChecked();
  });

  it('is superseded by choosing another count', async () => {
    await openUncertainty({ content: familyHome, simulationCount: 1000 });

    pressSynchronously('5,000', 'radio');
    pressSynchronously('500', 'radio');
    await waitUntilIdle();

    expect(screen.getByText(/^of 500 simulations/)).toBeOnTheScreen();
  });

  it('reports a failure to store its result', async () => {
    const services = await openUncertainty({ content: familyHome });
    failStatements(services, 'INSERT INTO runResult');

    await pressControl('Run simulations');

    expect(await screen.findByText('Couldn’t save the simulation. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Run simulations' })).toBeEnabled();
  });

  it('names the hybrid that is still missing when cancelled, and does not restart', async () => {
    const editedContent = createContent({ strategies: { hybridSplitsPct: [50, 30] } });
    await openSeededResults({ content: familyHome, simulationCount: 500, editedContent });
    pressSynchronously('Uncertainty', 'tab');

    pressSynchronously('Cancel');
    await waitUntilIdle();

    expect(screen.getByText('Not in this simulation yet: Hybrid 30/70.')).toBeOnTheScreen();
  });
});
