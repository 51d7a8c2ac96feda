import { captureState } from '../support/capture';
import { enterText, openPreview, pressControl, test } from '../support/preview';

const SHEETS = [
  ['Default region, Australia', 'settings-region'],
  ['Currency display, $1,234', 'settings-currency'],
  ['Appearance, System', 'settings-appearance'],
  ['Delete all data', 'settings-delete-all'],
];

test('Settings, its sheets and its pages', async ({ page }) => {
  await openPreview(page, { seed: {} });
  await pressControl(page, 'Settings', 'tab');
  await captureState(page, 'settings', { isFullLength: true, includesTablet: true });

  for (const [rowName, stateName] of SHEETS) {
    await pressControl(page, rowName);
    await captureState(page, stateName);
    await pressControl(page, 'Close');
  }

  await pressControl(page, 'Disclaimer');
  await captureState(page, 'disclaimer', { isFullLength: true });
  await pressControl(page, 'Back');
  await pressControl(page, 'About and data credits');
  await captureState(page, 'about', { isFullLength: true });
});

test('the default inflation sheet', async ({ page }) => {
  await openPreview(page, { seed: {} });
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Default inflation, 2.5%');
  await pressControl(page, 'Fetch suggestion');
  await captureState(page, 'settings-inflation-suggestion');
  await enterText(page, 'Inflation', '45');
  await captureState(page, 'settings-inflation-invalid');
  await enterText(page, 'Inflation', '2.5');
  await page.evaluate(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await captureState(page, 'settings-inflation-offline', {
    prepare: () => pressControl(page, 'Fetch suggestion'),
  });
});
