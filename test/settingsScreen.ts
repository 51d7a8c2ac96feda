import { act } from '@testing-library/react-native';

import { pressControl, renderApp } from './renderApp';

/**
 * A tab change starts a mocked 16 ms animation, whose end starts a 32 ms timer that updates the tab view.
 * Each is awaited in turn, so that the update happens inside `act` even when timers run late.
 */
const TAB_TIMER_DURATIONS_MS = [20, 40];

export async function selectTab(name) {
  await pressControl(name, 'tab');
  for (const durationMs of TAB_TIMER_DURATIONS_MS) {
    await act(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
  }
}

export async function openSettings(seed) {
  const services = await renderApp(seed);
  await selectTab('Settings');
  return services;
}
