import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { changeAppState } from '../appState';
import {
  enterRequiredEntries,
  launchBlankEditor,
  launchEditor,
  readStoredContents,
  runScenario,
  saveScenario,
} from '../editorActions';
import { familyHome } from '../fixtures/scenarios';
import { enterText, flushTasks, pressControl, restartApp } from '../renderApp';
import { failStatements } from '../testServices';

const PROMPT = 'Save your changes?';

async function launchChangedEditor() {
  const services = await launchEditor();
  await enterText('Balance', '400000');
  return services;
}

/** Android's Back button, or the event that iOS sends when it cancels a swipe-back. */
async function goBackNatively() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    fireEvent(guardedScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  }
  await flushTasks();
}

async function readStoredDraft(services) {
  const [row] = await services.storage.queryRows("SELECT value FROM appState WHERE key = 'editorDraft'");
  return row ? JSON.parse(row.value) : null;
}

describe('leaving', () => {
  it('asks nothing once a change has been undone', async () => {
    await launchChangedEditor();
    await enterText('Balance', '520000');

    await pressControl('Back');

    expect(screen.getByText('1 of 3 free scenarios saved')).toBeOnTheScreen();
  });

  it('asks on the platform’s own way back', async () => {
    await launchChangedEditor();

    await goBackNatively();

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('keeps the form on Keep editing', async () => {
    await launchChangedEditor();
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.queryByText(PROMPT)).toBeNull();
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('400,000');
  });

  it('leaves the scenario unchanged on Discard', async () => {
    const services = await launchChangedEditor();
    await pressControl('Back');

    await pressControl('Discard');

    expect(screen.getByText('1 of 3 free scenarios saved')).toBeOnTheScreen();
    expect(await readStoredContents(services)).toEqual([familyHome]);
  });

  it('stores the change on Save', async () => {
    const services = await launchChangedEditor();
    await pressControl('Back');

    fireEvent.press(screen.getAllByLabelText('Save').at(-1));

    expect(await screen.findByText('1 of 3 free scenarios saved')).toBeOnTheScreen();
    expect(await readStoredContents(services)).toMatchObject([{ loan: { balance: 400000 } }]);
  });

  it('stays when that save fails', async () => {
    const services = await launchChangedEditor();
    failStatements(services, 'COMMIT');
    await pressControl('Back');

    fireEvent.press(screen.getAllByLabelText('Save').at(-1));

    expect(await screen.findByText(/^Couldn’t save the scenario/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('400,000');
  });
});

describe('the draft', () => {
  it('of a new scenario is restored as typed after the app is ended in the background', async () => {
    const services = await launchBlankEditor();
    await enterText('Interest rate', '45');
    await changeAppState('background');

    await restartApp(services);

    expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('45');
    expect(screen.getByText('Your unsaved changes were restored')).toBeOnTheScreen();
  });

  it('is stored after a pause in typing', async () => {
    const services = await launchChangedEditor();

    await waitFor(async () =>
      expect(await readStoredDraft(services)).toMatchObject({ formValues: { balance: '400,000' } }),
    );
  });

  it('of a saved scenario updates that scenario once restored', async () => {
    const services = await launchChangedEditor();
    await changeAppState('background');
    await restartApp(services);

    await runScenario();

    expect(await readStoredContents(services)).toMatchObject([
      { name: 'Family home', loan: { balance: 400000 } },
    ]);
  });

  it('is deleted by saving', async () => {
    const services = await launchBlankEditor();
    await enterRequiredEntries();
    await changeAppState('background');
    await saveScenario();

    await restartApp(services);

    expect(screen.getByText('1 of 3 free scenarios saved')).toBeOnTheScreen();
  });

  it('is deleted by discarding', async () => {
    const services = await launchChangedEditor();
    await changeAppState('background');

    await pressControl('Back');
    await pressControl('Discard');

    expect(await readStoredDraft(services)).toBeNull();
  });

  it('is ignored and deleted when it is unreadable', async () => {
    const services = await launchChangedEditor();
    await changeAppState('background');
    await services.storage.queryRows(
      `UPDATE appState SET value = json_set(value, '$.formValues.lumpSums', 7) WHERE key = 'editorDraft'`,
    );

    await restartApp(services);

    expect(await screen.findByLabelText('Balance')).toHaveDisplayValue('520,000');
    expect(await readStoredDraft(services)).toBeNull();
  });
});
