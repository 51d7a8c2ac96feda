import { act } from '@testing-library/react-native';

import { pressControl, renderApp } from './renderApp';

/** React Navigation updates the tab view 32 ms after a tab change, which must happen inside `act`. */
const TAB_SETTLE_DURATION_MS = 100;

export async function selectTab(name) {
  await pressControl(name, 'tab');
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_SETTLE_DURATION_MS)));
}

export async function openSettings(seed) {
  const services = await renderApp(seed);
  await selectTab('Settings');
  return services;
}
