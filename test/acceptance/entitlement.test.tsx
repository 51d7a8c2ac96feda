import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createContent, familyHome } from '../fixtures/scenarios';
import { flushTasks, openScenario, pressControl, renderApp, restartApp, selectTab } from '../renderApp';
import { openSettings } from '../settingsScreen';

const SEVEN_DAYS_MS = 7 * 24 * 60 * 60 * 1000;
const FREE_BANNER = 'Simulations, every split, exports';
const SUBSCRIBED_BANNER = 'Active. Manage your subscription';

async function returnToForeground() {
  const changeCalls = AppState.addEventListener.mock.calls.filter(([eventType]) => eventType === 'change');
  await act(async () => changeCalls.forEach(([, listener]) => listener('active')));
  await flushTasks();
}

function goOfflineFor({ device }, durationMs) {
  device.isOnline = false;
  device.now = new Date(device.now.getTime() + durationMs);
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('acceptance check 11', () => {
  it('unlocks the Uncertainty tab when Restore finds a purchase from another device', async () => {
    const { billing } = await openSettings({ scenarios: [{ content: familyHome }] });
    billing.setEntitlement('premium');

    await pressControl('Restore purchases');
    expect(screen.getByText(SUBSCRIBED_BANNER)).toBeOnTheScreen();
    await selectTab('Scenarios');
    await openScenario('Family home');
    await pressControl(/^Uncertainty/, 'tab');

    expect(await screen.findByRole('button', { name: 'Run simulations' })).toBeOnTheScreen();
  });
});

describe('the check on return to the foreground', () => {
  it('finds a purchase made elsewhere', async () => {
    (await openSettings()).billing.setEntitlement('premium');

    await returnToForeground();

    expect(screen.getByText(SUBSCRIBED_BANNER)).toBeOnTheScreen();
  });

  it('finds that the subscription has expired', async () => {
    (await openSettings({ isPremium: true })).billing.setEntitlement('free');

    await returnToForeground();

    expect(screen.getByText(FREE_BANNER)).toBeOnTheScreen();
  });

  it('keeps premium when the store fails', async () => {
    (await openSettings({ isPremium: true })).billing.setMode('fail');

    await returnToForeground();

    expect(screen.getByText(SUBSCRIBED_BANNER)).toBeOnTheScreen();
  });

  it.each([
    ['keeps premium just under', SEVEN_DAYS_MS - 1, SUBSCRIBED_BANNER],
    ['falls back to free just over', SEVEN_DAYS_MS + 1, FREE_BANNER],
  ])('%s 7 days offline', async (_outcome, durationMs, expectedBanner) => {
    goOfflineFor(await openSettings({ isPremium: true }), durationMs);

    await returnToForeground();

    expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
  });
});

it('falls back to free when the store reports a refund', async () => {
  const { billing } = await openSettings({ isPremium: true });

  await act(async () => billing.emitEntitlementChange('free'));

  expect(screen.getByText(FREE_BANNER)).toBeOnTheScreen();
});

describe('after premium lapses', () => {
  const names = ['First', 'Second', 'Third', 'Fourth'];
  const scenarios = names.map((name) => ({
    content: createContent({ name, strategies: { hybridSplitsPct: [50, 70] } }),
    simulationCount: name === 'First' ? 500 : undefined,
  }));

  async function restartAfterLapse(services) {
    goOfflineFor(services, SEVEN_DAYS_MS + 1);
    await restartApp(services);
  }

  const readScenarioTables = ({ storage }) =>
    Promise.all(
      ['scenario', 'strategyConfig', 'runResult'].map((table) => storage.queryRows(`SELECT * FROM ${table}`)),
    );

  it('opens every scenario', async () => {
    await restartAfterLapse(await renderApp({ scenarios, isPremium: true }));

    for (const name of names) {
      await openScenario(name);
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
      expect(await screen.findByRole('tab', { name: 'Deterministic' })).toBeOnTheScreen();
      await pressControl('Back');
    }
  });

  it('deletes no scenario, split or result', async () => {
    const services = await renderApp({ scenarios, isPremium: true });
    const expectedTables = await readScenarioTables(services);

    await restartAfterLapse(services);

    expect(await readScenarioTables(services)).toEqual(expectedTables);
  });

  it('opens the Paywall for another scenario', async () => {
    await restartAfterLapse(await renderApp({ scenarios, isPremium: true }));

    await pressControl('New scenario');

    expect(screen.getByRole('heading', { name: 'Sparepath Premium' })).toBeOnTheScreen();
  });
});
