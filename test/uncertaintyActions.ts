import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { flushTasks, pressControl } from './renderApp';
import { openResults } from './resultsScreen';

/** Seeds one `SeedScenario`, for a subscriber unless `options` says otherwise, and opens its Results. */
export function openSeededResults({ content, ...scenario }, options = {}) {
  return openResults(content, { isPremium: true, ...scenario, ...options });
}

export async function openUncertainty(scenario, options = {}) {
  const services = await openSeededResults(scenario, options);
  await pressControl('Uncertainty', 'tab');
  return services;
}

/** Presses without yielding to the event loop, so a run that the press starts has not reached its first chunk. */
export function pressSynchronously(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

export async function waitUntilIdle() {
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  await flushTasks();
}

export async function adjustSlider(name, actionName) {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushTasks();
}

export function readStoredPercentiles(services) {
  return services.storage.queryRows(
    "SELECT debtSplitPct, sims, p10, p50, p90 FROM runResult WHERE kind = 'montecarlo' ORDER BY debtSplitPct DESC",
  );
}
