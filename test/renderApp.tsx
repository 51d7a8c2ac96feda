import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { createApp } from '../src/App';
import { NativeDatePicker } from '../src/components/common/NativeDatePicker';
import { applySeed, createTestServices } from './testServices';

/** Lets pending promises and zero-delay timers finish. */
export async function flushTasks() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/**
 * On mount and on a tab change, the tab navigator starts a mocked 16 ms animation, whose end starts a 32 ms
 * timer that updates its state. Each is awaited in turn, so the update is inside `act` even if timers run late.
 */
async function waitForTabTimers() {
  for (const durationMs of [20, 40]) {
    await act(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
  }
}

/** Starts the app on whatever `services` holds. With new services, that is a fresh install. */
export async function launchApp(services = createTestServices()) {
  const App = createApp({ ...services, DatePicker: NativeDatePicker });
  render(<App />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
  await waitForTabTimers();
  return services;
}

/** Starts the app for an onboarded user whose database is filled from `seed` (see dev/seedDatabase.ts). */
export async function renderApp(seed = {}, services = createTestServices()) {
  await applySeed(services, seed);
  return launchApp(services);
}

/** Ends the app without warning, as the system does, and starts it on the same database. */
export async function restartApp(services) {
  screen.unmount();
  return launchApp(services);
}

/** Presses the control with this accessible name, once it is on screen. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushTasks();
}

/** Types into the input with this label, then leaves it. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await flushTasks();
}

export async function openScenario(name) {
  await pressControl(new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}, `));
}

export async function selectTab(name) {
  await pressControl(name, 'tab');
  await waitForTabTimers();
}
