import { expect } from '@playwright/test';

import { familyHome } from '../../test/fixtures/scenarios';
import {
  expectAccessible,
  getVisibleText,
  openPreview,
  pressControl,
  swipeCardLeft,
  test,
} from '../support/preview';

test('duplicates from the menu and deletes by swiping', async ({ page }) => {
  await openPreview(page, { seed: { scenarios: [{ content: familyHome }] } });
  await expectAccessible(page);

  await pressControl(page, 'Options for Family home');
  await expectAccessible(page);
  await pressControl(page, 'Duplicate');
  await expect(getVisibleText(page, '2 of 3 free scenarios saved')).toBeVisible();

  await swipeCardLeft(page, 'Family home copy');
  await pressControl(page, 'Delete');
  await expectAccessible(page);
  await pressControl(page, 'Delete scenario');
  await expect(getVisibleText(page, '1 of 3 free scenarios saved')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, '1 of 3 free scenarios saved')).toBeVisible();
});
