import { fireEvent, screen } from '@testing-library/react-native';

import { changeAppState } from '../appState';
import {
  enterRequiredEntries,
  launchBlankEditor,
  launchEditor,
  openNewScenario,
  readStoredContents,
  runScenario,
  saveScenario,
} from '../editorActions';
import { fullScenario } from '../fixtures/fullScenario';
import { carLoan, createContent, familyHome } from '../fixtures/scenarios';
import { enterText, flushTasks, pressControl, renderApp } from '../renderApp';
import { openResults } from '../resultsScreen';
import { failStatements } from '../testServices';

it('saves without running and returns to the list', async () => {
  await launchBlankEditor();
  await enterRequiredEntries();

  await saveScenario();

  expect(await screen.findByText('Not run yet')).toBeOnTheScreen();
  expect(screen.getByText('My scenario')).toBeOnTheScreen();
});

it('gives a new scenario a name that is not taken', async () => {
  await renderApp({ scenarios: [{ content: createContent({ name: 'My scenario' }) }] });

  await openNewScenario();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('My scenario 2');
});

it('changes no value when a scenario is opened and saved', async () => {
  const content = { ...fullScenario, inflationPct: 10 / 3 };
  const services = await launchEditor(content);
  fireEvent(screen.getByLabelText('Inflation'), 'blur');

  await saveScenario();

  expect(await readStoredContents(services)).toEqual([content]);
});

it('names the first invalid field instead of saving', async () => {
  const services = await launchBlankEditor();
  await enterText('Balance', '1000');

  await pressControl('Save');

  expect(screen.getByText('Check “Interest rate” before saving')).toBeOnTheScreen();
  expect(await readStoredContents(services)).toEqual([]);
});

it.each(['Run', 'Save'])('writes once for a double tap on %s', async (label) => {
  const services = await launchBlankEditor();
  await enterRequiredEntries();
  const statements = [];
  services.device.onStatement = (sql) => void statements.push(sql);

  const button = screen.getByLabelText(label);
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText(label === 'Run' ? 'Deterministic' : 'Not run yet');
  await flushTasks();

  expect(statements.filter((sql) => sql.startsWith('COMMIT'))).toHaveLength(1);
});

describe('a failed save', () => {
  async function failToRun() {
    const services = await launchBlankEditor();
    await enterRequiredEntries();
    failStatements(services, 'INSERT INTO loan');
    await pressControl('Run');
    await screen.findByText('Couldn’t save the scenario. Your entries are still here.');
    return services;
  }

  it('keeps the form and stores nothing', async () => {
    const services = await failToRun();

    expect(screen.getByLabelText('Balance')).toHaveDisplayValue('520,000');
    expect(await readStoredContents(services)).toEqual([]);
  });

  it('can be retried', async () => {
    const services = await failToRun();
    services.device.onStatement = () => {};

    await runScenario();

    expect(await readStoredContents(services)).toHaveLength(1);
  });
});

it('opens the Paywall and keeps the form when premium has lapsed at the limit', async () => {
  const scenarios = [familyHome, carLoan, fullScenario].map((content) => ({ content }));
  const services = await renderApp({ scenarios, isPremium: true });
  await openNewScenario();
  await enterRequiredEntries({ balance: '77000' });
  services.billing.setEntitlement('free');
  await changeAppState('active');

  await pressControl('Run');
  await pressControl('Close');

  expect(screen.getByLabelText('Balance')).toHaveDisplayValue('77,000');
  expect(await readStoredContents(services)).toHaveLength(3);
});

it('replaces the editor with Results, so that Back leads to the list', async () => {
  await launchBlankEditor();
  await enterRequiredEntries();
  await runScenario();

  await pressControl('Back');

  expect(screen.getByText('1 of 3 free scenarios saved')).toBeOnTheScreen();
});

it('returns to the Results that it was opened from', async () => {
  await openResults(familyHome);
  await pressControl('Edit scenario');
  await enterText('Monthly amount', '900');
  await runScenario();

  await pressControl('Back');

  expect(screen.getByText('1 of 3 free scenarios saved')).toBeOnTheScreen();
});
