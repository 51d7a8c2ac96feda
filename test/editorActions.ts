import { fireEvent, screen } from '@testing-library/react-native';

import { openAppStores } from '../src/stores/appStores';
import { pickDate } from './datePicker';
import { familyHome } from './fixtures/scenarios';
import { enterText, flushTasks, pressControl, renderApp } from './renderApp';

export async function openNewScenario() {
  await pressControl('New scenario');
  await screen.findByLabelText('Balance');
}

/** Opens the editor from the scenario's menu in the list. */
async function editScenario(name) {
  await pressControl(`Options for ${name}`);
  await pressControl('Edit');
  await screen.findByLabelText('Balance');
}

/** Fills the four entries that a first result needs. */
export async function enterRequiredEntries({
  balance = '520000',
  rate = '5.9',
  years = '25',
  spareCash = '1200',
} = {}) {
  await enterText('Balance', balance);
  await enterText('Interest rate', rate);
  await enterText('Time left, years', years);
  await enterText('Monthly amount', spareCash);
}

export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await flushTasks();
}

/** Opens the sheet of the field `label` and picks the option named `option`. */
export async function chooseOption(label, option) {
  await pressControl(new RegExp(`^${label}, `));
  await pressControl(option, 'radio');
}

/** `date` is [year, month, day]. Without `target`, the lump sum keeps the default one. */
export async function addLumpSum({ amount, date, target = undefined }) {
  await pressControl('Add a lump sum');
  await enterText('Amount', amount);
  await pressControl(/^Date, /);
  await pickDate(...date);
  if (target) await pressControl(target, 'radio');
  await pressControl('Add');
}

/** Steps the open month picker forwards to `month`, such as 'Jul 2029', and picks it. */
export async function pickMonth(month) {
  const shownYear = Number(screen.getByLabelText(/^Dec \d{4}$/).props.accessibilityLabel.slice(4));
  for (let year = shownYear; year < Number(month.slice(4)); year += 1) await pressControl('Next year');
  await pressControl(month, 'radio');
}

/** Needs the loan's disclosure row to be open. */
export async function addRateChange({ rate, month }) {
  await pressControl('Add a rate change');
  await enterText('New rate', rate);
  await pickMonth(month);
  await pressControl('Add');
}

/** Starts the app without scenarios and opens a new one. */
export async function launchBlankEditor(settings = {}) {
  const services = await renderApp({ settings });
  await openNewScenario();
  return services;
}

/** Starts the app with one stored scenario and opens it in the editor. */
export async function launchEditor(content = familyHome, seed = {}) {
  const services = await renderApp({ scenarios: [{ content }], ...seed });
  await editScenario(content.name);
  return services;
}

export async function saveScenario() {
  await pressControl('Save');
  await screen.findByText('Scenario saved');
  await flushTasks();
}

export async function runScenario() {
  await pressControl('Run');
  await screen.findByRole('tab', { name: 'Deterministic' });
  await flushTasks();
}

/** The content of every stored scenario. */
export async function readStoredContents(services) {
  const { stores } = await openAppStores(services);
  const { summaries, readStoredScenarios } = stores.scenarioStore.getState();
  const scenarios = await readStoredScenarios(summaries.map(({ id }) => id));
  return scenarios.map(({ content }) => content);
}
