import { expect } from '@playwright/test';

import { familyHome } from '../../test/fixtures/scenarios';
import { expectAccessible, getVisibleText, openPreview, pressControl, test } from '../support/preview';

test('changed settings survive a reload', async ({ page }) => {
  await openPreview(page, { seed: { scenarios: [{ content: familyHome }] } });
  await pressControl(page, 'Settings', 'tab');
  await expectAccessible(page);

  await pressControl(page, 'Default region, Australia');
  await pressControl(page, 'United States', 'radio');
  await expectAccessible(page);
  await pressControl(page, 'Done');

  await pressControl(page, 'Default inflation, 2.5%');
  await pressControl(page, 'Fetch suggestion');
  await expect(getVisibleText(page, '2.95% in 2024: United States')).toBeVisible();
  await expectAccessible(page);
  await pressControl(page, 'Save');

  await pressControl(page, 'Currency display, $1,234');
  await pressControl(page, 'US$1,234, Symbol with country', 'radio');
  await expect(page.getByRole('button', { name: 'Currency display, US$1,234' })).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'A$49,425')).toBeVisible();
  await pressControl(page, 'Settings', 'tab');
  await expect(page.getByRole('button', { name: 'Default inflation, 2.95%' })).toBeVisible();
});
