import { screen } from '@testing-library/react-native';

import { deviceLocale } from '../deviceLocale';
import { launchApp, pressControl, restartApp } from '../renderApp';
import { failStatements } from '../testServices';

async function acceptDisclaimer() {
  await pressControl('I understand', 'checkbox');
  await pressControl('Continue');
}

describe('acceptance check 1', () => {
  it('disables Continue until the box is ticked', async () => {
    await launchApp();
    expect(screen.getByText('No financial, investment, tax, lending or credit advice.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

    await pressControl('I understand', 'checkbox');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });

  it('shows the empty list once the disclaimer is accepted', async () => {
    await launchApp();
    await acceptDisclaimer();
    await pressControl('Get started');

    expect(await screen.findByText('No scenarios yet')).toBeOnTheScreen();
  });
});

it('skips onboarding after a restart', async () => {
  const services = await launchApp();
  await acceptDisclaimer();
  await pressControl('Get started');

  await restartApp(services);

  expect(screen.getByText('No scenarios yet')).toBeOnTheScreen();
});

it.each([
  ['GB', 'United Kingdom'],
  ['SG', 'Singapore'],
  ['DE', 'Generic (no tax)'],
])('preselects the region for country code %s', async (regionCode, regionName) => {
  deviceLocale.regionCode = regionCode;
  await launchApp();
  await acceptDisclaimer();

  expect(screen.getByRole('radio', { name: regionName })).toBeChecked();
});

it('stores the gains rule chosen for New Zealand', async () => {
  const services = await launchApp();
  await acceptDisclaimer();
  await pressControl('New Zealand', 'radio');
  await pressControl(/^Gains not taxed/, 'radio');
  await pressControl('Get started');

  const rows = await services.storage.queryRows("SELECT value FROM appState WHERE key = 'currentLawRegions'");
  expect(rows).toEqual([{ value: '["NZ"]' }]);
});

it('stays on the disclaimer with a message when the acceptance cannot be stored', async () => {
  const services = await launchApp();
  failStatements(services, 'appState');

  await acceptDisclaimer();

  expect(screen.getByText('Couldn’t save that. Nothing was changed.')).toBeOnTheScreen();
  expect(screen.getByText('I understand')).toBeOnTheScreen();
});
