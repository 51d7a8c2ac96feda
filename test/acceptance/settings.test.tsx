import { screen } from '@testing-library/react-native';

import { carLoan, familyHome } from '../fixtures/scenarios';
import { pressControl, restartApp, selectTab } from '../renderApp';
import { openSettings } from '../settingsScreen';
import { failStatements } from '../testServices';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const twoScenarios = [{ content: familyHome }, { content: carLoan }];

async function deleteAllData() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

describe('acceptance check 12', () => {
  it('shows the disclaimer again, and then an empty list', async () => {
    await openSettings({ scenarios: twoScenarios });

    await deleteAllData();
    await pressControl('I understand', 'checkbox');
    await pressControl('Continue');
    await pressControl('Get started');

    expect(await screen.findByText('No scenarios yet')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('removes exported files from the cache', async () => {
    const { files } = await openSettings();

    await deleteAllData();

    expect(files.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  it('deletes nothing when cancelled', async () => {
    const { storage } = await openSettings({ scenarios: twoScenarios });

    await pressControl('Delete all data');
    await pressControl('Cancel');

    expect(await storage.queryRows('SELECT id FROM scenario')).toHaveLength(2);
  });

  it('shows a toast and keeps the data when a statement fails', async () => {
    const services = await openSettings({ scenarios: twoScenarios });
    failStatements(services, 'DELETE FROM appState');

    await deleteAllData();

    expect(screen.getByText(/^Couldn’t delete your data/)).toBeOnTheScreen();
    expect(await services.storage.queryRows('SELECT id FROM scenario')).toHaveLength(2);
  });
});

it('keeps the default region and its gains rule after a restart', async () => {
  const services = await openSettings();
  await pressControl('Default region, Australia');
  await pressControl('New Zealand', 'radio');
  await pressControl(/^Gains not taxed/, 'radio');

  await restartApp(services);
  await selectTab('Settings');
  await pressControl('Default region, New Zealand');

  expect(screen.getByRole('radio', { name: /^Gains not taxed/ })).toBeChecked();
});

it('applies the currency display to the scenario list', async () => {
  await openSettings({ scenarios: [{ content: familyHome }] });

  await pressControl('Currency display, $1,234');
  await pressControl(/^A\$1,234/, 'radio');
  await selectTab('Scenarios');

  expect(screen.getByText(/A\$49,425/)).toBeOnTheScreen();
});

it('applies the appearance', async () => {
  const services = await openSettings();

  await pressControl('Appearance, System');
  await pressControl('Dark', 'radio');

  expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
});

it('keeps a setting and shows a toast when it cannot be stored', async () => {
  failStatements(await openSettings(), 'appState');

  await pressControl('Appearance, System');
  await pressControl('Dark', 'radio');

  expect(screen.getByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Appearance, System' })).toBeOnTheScreen();
});

it('is silent when the user cancels the store’s restore prompt', async () => {
  (await openSettings()).billing.setMode('cancel');

  await pressControl('Restore purchases');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows the full disclaimer and when it was accepted', async () => {
  await openSettings();

  await pressControl('Disclaimer');

  expect(screen.getByText(/^Sparepath is an educational calculator/)).toBeOnTheScreen();
  expect(screen.getByText('You accepted this on 10 Jan 2027.')).toBeOnTheScreen();
});

it.each(['Terms of use', 'Privacy policy'])('opens the %s', async (title) => {
  await openSettings();

  await pressControl(title);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

describe('About', () => {
  it.each([/^Version 1\.2\.3$/, /^World Bank, .* CC BY 4\.0/, /^Robert J\. Shiller/])(
    'shows %s',
    async (expectedText) => {
      await openSettings();

      await pressControl('About and data credits');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('opens a data source in the browser', async () => {
    const services = await openSettings();
    await pressControl('About and data credits');

    await pressControl('shillerdata.com', 'link');

    expect(services.openExternalUrl).toHaveBeenCalledWith('https://shillerdata.com/');
  });
});
