import { act, fireEvent, screen } from '@testing-library/react-native';

import { carLoan, createContent, familyHome } from '../fixtures/scenarios';
import { flushTasks, pressControl, renderApp } from '../renderApp';
import { openSettings } from '../settingsScreen';

const BUY_YEARLY = 'Buy for $29.99 a year';
const threeScenarios = [familyHome, carLoan, createContent({ name: 'Holiday flat' })].map((content) => ({
  content,
  shouldRun: false,
}));

const queryPaywall = () => screen.queryByRole('heading', { name: 'Sparepath Premium' });
const getBanner = (detail) => screen.getByRole('button', { name: `Sparepath Premium, ${detail}` });
const getFreeBanner = () => getBanner('Simulations, every split, exports');
const getSubscribedBanner = () => getBanner('Active. Manage your subscription');

async function openPaywall({ seed = {}, billingMode = 'succeed' } = {}) {
  const services = await openSettings(seed);
  services.billing.setMode(billingMode);
  await pressControl(/^Sparepath Premium, /);
  return services;
}

async function buyInMode(billingMode) {
  const services = await openPaywall();
  services.billing.setMode(billingMode);
  await pressControl(BUY_YEARLY);
  return services;
}

async function approvePurchase(services) {
  act(() => services.billing.emitEntitlementChange('premium'));
  await flushTasks();
}

describe('acceptance check 7', () => {
  it('opens the Paywall for a fourth scenario and adds nothing', async () => {
    const services = await renderApp({ scenarios: threeScenarios });

    await pressControl('New scenario');

    expect(screen.getByText('The free plan saves 3 scenarios.')).toBeOnTheScreen();
    expect(await services.storage.queryRows('SELECT id FROM scenario')).toHaveLength(3);
  });
});

describe('the offer', () => {
  it('shows the store’s prices with the yearly plan selected', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, $29.99 a year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $4.99 a month' })).not.toBeChecked();
  });

  it('states the renewal terms', async () => {
    await openPaywall();

    expect(screen.getByText(/^Renews automatically until you cancel/)).toBeOnTheScreen();
  });

  it.each(['Terms of use', 'Privacy policy'])('links to the %s', async (title) => {
    await openPaywall();

    await pressControl(title, 'link');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('disables Buy while the prices load', async () => {
    const services = await renderApp({ scenarios: threeScenarios });
    services.billing.getProducts = () => new Promise(() => {});

    await pressControl('New scenario');

    expect(screen.getByText('Loading prices')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  it('loads the prices on Retry after the store was unavailable', async () => {
    const services = await openPaywall({ billingMode: 'fail' });
    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();

    services.billing.setMode('succeed');
    await pressControl('Retry');

    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeEnabled();
  });

  it('goes back one screen on a double tap of Close', async () => {
    await openPaywall();
    const closeButton = screen.getByRole('button', { name: 'Close' });

    await act(async () => {
      fireEvent.press(closeButton);
      fireEvent.press(closeButton);
    });

    expect(queryPaywall()).toBeNull();
    expect(getFreeBanner()).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it('returns to the previous screen as a subscriber', async () => {
    await buyInMode('succeed');

    expect(queryPaywall()).toBeNull();
    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
    expect(getSubscribedBanner()).toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    const purchase = jest.spyOn((await openPaywall()).billing, 'purchase');

    await pressControl(/^Monthly/, 'radio');
    await pressControl('Buy for $4.99 a month');

    expect(purchase.mock.calls).toEqual([['app.sparepath.premium.monthly']]);
  });

  it('buys once on a double tap', async () => {
    const services = await openPaywall();
    const buyButton = screen.getByRole('button', { name: BUY_YEARLY });

    await act(async () => {
      fireEvent.press(buyButton);
      fireEvent.press(buyButton);
    });
    await flushTasks();

    expect(services.billing.getPurchaseCallCount()).toBe(1);
  });

  it.each([
    ['fail', 'The purchase didn’t go through. Please try again.'],
    ['refuse', 'The store declined the purchase. Check the payment settings in your store account.'],
  ])('shows a toast and stays free in mode %s', async (billingMode, message) => {
    await buyInMode(billingMode);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressControl('Close');

    expect(getFreeBanner()).toBeOnTheScreen();
  });

  it('shows a toast when the device is offline', async () => {
    (await openPaywall()).device.isOnline = false;

    await pressControl(BUY_YEARLY);

    expect(screen.getByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
  });

  it('stays busy until the store times out, then shows a toast', async () => {
    await buyInMode('timeout');

    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeBusy();
    expect(await screen.findByText(/^The store took too long/)).toBeOnTheScreen();
  });

  it('is silent when the user cancels', async () => {
    await buyInMode('cancel');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeEnabled();
  });
});

describe('a pending purchase', () => {
  it('explains the wait and disables Buy', async () => {
    await buyInMode('pending');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeDisabled();
  });

  it('closes the Paywall when the store event arrives', async () => {
    await approvePurchase(await buyInMode('pending'));

    expect(queryPaywall()).toBeNull();
    expect(getSubscribedBanner()).toBeOnTheScreen();
  });

  it('leaves a legal page open when the store event arrives, and closes after it', async () => {
    const services = await buyInMode('pending');
    await pressControl('Terms of use', 'link');

    await approvePurchase(services);
    await pressControl('Back');

    expect(queryPaywall()).toBeNull();
    expect(getSubscribedBanner()).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('closes the Paywall when a subscription is found', async () => {
    (await openPaywall()).billing.setEntitlement('premium');

    await pressControl('Restore purchases');

    expect(queryPaywall()).toBeNull();
    expect(getSubscribedBanner()).toBeOnTheScreen();
  });

  it.each([
    ['succeed', /^No subscription was found/],
    ['fail', /^Couldn’t restore purchases/],
  ])('stays open with a toast in mode %s with nothing owned', async (billingMode, message) => {
    (await openPaywall()).billing.setMode(billingMode);

    await pressControl('Restore purchases');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  it('can open the store’s subscription management', async () => {
    const { billing } = await openPaywall({ seed: { isPremium: true } });
    const openManagement = jest.spyOn(billing, 'openSubscriptionManagement');

    await pressControl('Manage subscription');

    expect(openManagement).toHaveBeenCalledTimes(1);
  });

  it('sees a toast when subscription management cannot be opened', async () => {
    await openPaywall({ seed: { isPremium: true }, billingMode: 'fail' });

    await pressControl('Manage subscription');

    expect(screen.getByText(/^Couldn’t open your subscriptions/)).toBeOnTheScreen();
  });
});
