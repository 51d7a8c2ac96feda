import { expect } from '@playwright/test';

import { familyHome } from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import { getVisibleText, openPreview, pressControl, test } from '../support/preview';

const BUY_YEARLY = 'Buy for $29.99 a year';

const setBillingMode = (page, mode) =>
  page.evaluate((nextMode) => window.preview.billing.setMode(nextMode), mode);

/** Makes the next call of a billing method wait until `window.failRequest` is called. */
function stallBillingCall(page, methodName) {
  return page.evaluate((name) => {
    const { billing } = window.preview;
    const originalMethod = billing[name];
    billing[name] = () => {
      billing[name] = originalMethod;
      return new Promise((_resolve, reject) => Object.assign(window, { failRequest: reject }));
    };
  }, methodName);
}

test('the Paywall from loading to subscribed', async ({ page }) => {
  await openPreview(page, { seed: { scenarios: Array(3).fill({ content: familyHome }) } });
  await stallBillingCall(page, 'getProducts');
  await pressControl(page, 'New scenario');
  await captureState(page, 'paywall-loading');
  await page.evaluate(() => window.failRequest());
  await captureState(page, 'paywall-unavailable');
  await pressControl(page, 'Retry');
  await captureState(page, 'paywall', { includesTablet: true });

  await stallBillingCall(page, 'purchase');
  await pressControl(page, BUY_YEARLY);
  await captureState(page, 'paywall-buying');
  await page.evaluate(() => window.failRequest());
  await setBillingMode(page, 'refuse');
  await captureState(page, 'paywall-refused', { prepare: () => pressControl(page, BUY_YEARLY) });
  await setBillingMode(page, 'pending');
  await captureState(page, 'paywall-nothing-to-restore', {
    prepare: () => pressControl(page, 'Restore purchases'),
  });
  await pressControl(page, BUY_YEARLY);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureState(page, 'paywall-pending');

  await page.evaluate(() => window.preview.billing.emitEntitlementChange('premium'));
  await expect(getVisibleText(page, 'Premium is active')).toBeVisible();
  await pressControl(page, 'Settings', 'tab');
  await expect(page.getByRole('alert')).toBeHidden();
  await captureState(page, 'settings-subscribed');
  await pressControl(page, /^Sparepath Premium/);
  await captureState(page, 'paywall-subscribed');
});
