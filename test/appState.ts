import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { flushTasks } from './renderApp';

/** Calls each current 'change' listener of the preset's AppState mock with `appState`. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([eventName], index) => eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(appState)));
  await flushTasks();
}
