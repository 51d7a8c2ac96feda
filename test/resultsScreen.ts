import { screen, within } from '@testing-library/react-native';

import { flushTasks, openScenario, renderApp } from './renderApp';

/** Seeds one scenario and opens its Results. The other `options` are fields of a `SeedScenario`. */
export async function openResults(content, { settings, isPremium, ...options } = {}) {
  const services = await renderApp({ settings, isPremium, scenarios: [{ content, ...options }] });
  await openScenario(content.name);
  await screen.findByRole('tab', { name: 'Deterministic' });
  await flushTasks();
  return services;
}

export function getStrategyCard(debtSplitPct) {
  return within(screen.getByTestId(`strategy-card-${debtSplitPct}`));
}
