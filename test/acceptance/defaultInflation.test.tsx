import { act, screen } from '@testing-library/react-native';

import { deviceLocale } from '../deviceLocale';
import { enterText, pressControl, restartApp, selectTab } from '../renderApp';
import { openSettings } from '../settingsScreen';

const FETCH_FAILED = 'Couldn’t fetch, enter manually';

const getInput = () => screen.getByLabelText('Inflation');

async function openInflationSheet() {
  const services = await openSettings();
  await pressControl('Default inflation, 2.5%');
  return services;
}

/** Starts a fetch, and returns a function that delivers its response. */
async function startDeferredFetch() {
  const { inflationSource } = await openInflationSheet();
  let resolveFetch;
  inflationSource.fetchLatestFigure = () => new Promise((resolve) => (resolveFetch = resolve));
  await pressControl('Fetch suggestion');
  return () => act(async () => resolveFetch({ country: 'AU', year: 2023, value: 4.1 }));
}

describe('acceptance check 10', () => {
  it('shows the error toast and keeps the value in airplane mode', async () => {
    (await openInflationSheet()).device.isOnline = false;

    await pressControl('Fetch suggestion');

    expect(screen.getByText(FETCH_FAILED)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('2.5');
  });
});

describe('Fetch suggestion', () => {
  it('fills the field, and shows the year and source', async () => {
    await openInflationSheet();

    await pressControl('Fetch suggestion');

    expect(getInput()).toHaveDisplayValue('4.1');
    expect(screen.getByText('4.1% in 2023: Australia')).toBeOnTheScreen();
    expect(screen.getByText(/World Bank/)).toBeOnTheScreen();
  });

  it('keeps a saved suggestion and its year after a restart', async () => {
    const services = await openInflationSheet();
    await pressControl('Fetch suggestion');
    await pressControl('Save');

    await restartApp(services);
    await selectTab('Settings');
    await pressControl('Default inflation, 4.1%');

    expect(screen.getByText('4.1% in 2023: Australia')).toBeOnTheScreen();
  });

  it('hides the source once the user types another value', async () => {
    await openInflationSheet();
    await pressControl('Fetch suggestion');

    await enterText('Inflation', '3');

    expect(screen.queryByText(/World Bank/)).toBeNull();
  });

  it('shows the error toast and keeps the value when the source fails', async () => {
    (await openInflationSheet()).inflationSource.setMode('fail');

    await pressControl('Fetch suggestion');

    expect(screen.getByText(FETCH_FAILED)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('2.5');
  });

  it('shows the error toast on a timeout, and ignores the late response', async () => {
    const deliverResponse = await startDeferredFetch();

    expect(await screen.findByText(FETCH_FAILED)).toBeOnTheScreen();
    await deliverResponse();

    expect(getInput()).toHaveDisplayValue('2.5');
  });

  it('ignores a response that arrives after the user typed', async () => {
    const deliverResponse = await startDeferredFetch();
    await enterText('Inflation', '3');

    await deliverResponse();

    expect(getInput()).toHaveDisplayValue('3');
  });

  it('ignores a response that arrives after the sheet was closed and reopened', async () => {
    const deliverResponse = await startDeferredFetch();
    await pressControl('Close');
    await pressControl('Default inflation, 2.5%');

    await deliverResponse();

    expect(getInput()).toHaveDisplayValue('2.5');
  });
});

it.each([
  ['21', 'Enter inflation from −5% to 20%'],
  ['', 'Enter inflation from −5% to 20%'],
  ['abc', 'That can’t be read as a number'],
])('shows an error and disables Save for "%s"', async (text, message) => {
  await openInflationSheet();

  await enterText('Inflation', text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('saves a value typed with a decimal comma', async () => {
  Object.assign(deviceLocale, { decimalSeparator: ',', digitGroupingSeparator: '.' });
  await openSettings();
  await pressControl('Default inflation, 2,5%');

  await enterText('Inflation', '3,25');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Default inflation, 3,25%' })).toBeOnTheScreen();
});
