import { screen } from '@testing-library/react-native';

import * as sparklineModule from '../../src/components/charts/Sparkline';
import { dumpDatabase } from '../databaseDump';
import { familyHome } from '../fixtures/scenarios';
import { launchApp, pressControl, renderApp } from '../renderApp';
import { applySeed, createTestServices, failStatements } from '../testServices';

const SEED = { scenarios: [{ content: familyHome }] };

async function createSeededServices() {
  const services = createTestServices();
  await applySeed(services, SEED);
  return services;
}

async function createNewerVersionServices() {
  const services = await createSeededServices();
  await services.storage.executeSql('PRAGMA user_version = 999');
  return services;
}

afterEach(() => jest.restoreAllMocks());

it('asks for an update, and changes nothing, when the database comes from a newer version', async () => {
  const services = await createNewerVersionServices();
  const stateBefore = await dumpDatabase(services.storage);

  await launchApp(services);

  expect(screen.getByText('Update Sparepath to continue')).toBeOnTheScreen();
  expect(await dumpDatabase(services.storage)).toEqual(stateBefore);
});

it('opens the saved scenarios on a retry after the database failed to open', async () => {
  const services = await createSeededServices();
  failStatements(services, 'PRAGMA');
  await launchApp(services);
  expect(screen.getByText('Your saved data couldn’t be opened')).toBeOnTheScreen();

  services.device.onStatement = () => {};
  await pressControl('Try again');

  expect(await screen.findByText('Family home')).toBeOnTheScreen();
});

it('keeps the data when erasing is cancelled', async () => {
  const services = await launchApp(await createNewerVersionServices());
  await pressControl('Erase data and start again');
  await pressControl('Cancel');

  expect(await services.storage.queryRows('SELECT name FROM scenario')).toEqual([{ name: 'Family home' }]);
});

it('starts from the disclaimer once erasing is confirmed', async () => {
  await launchApp(await createNewerVersionServices());
  await pressControl('Erase data and start again');
  await pressControl('Erase everything');

  expect(await screen.findByText('I understand')).toBeOnTheScreen();
});

it('shows a way back after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const sparkline = jest.spyOn(sparklineModule, 'Sparkline').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await renderApp(SEED);
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  sparkline.mockRestore();
  await pressControl('Go back');

  expect(await screen.findByText('Family home')).toBeOnTheScreen();
});
