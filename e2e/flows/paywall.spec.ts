import { expect } from '@playwright/test';

import { carLoan, createContent, familyHome } from '../../test/fixtures/scenarios';
import { expectAccessible, getVisibleText, openPreview, pressControl, test } from '../support/preview';

test('a free user at the limit buys premium and adds a fourth scenario', async ({ page }) => {
  const contents = [familyHome, carLoan, createContent({ name: 'Holiday flat' })];
  await openPreview(page, { seed: { scenarios: contents.map((content) => ({ content })) } });

  await pressControl(page, 'New scenario');
  await expect(getVisibleText(page, 'The free plan saves 3 scenarios')).toBeVisible();
  await expectAccessible(page);
  await pressControl(page, 'Monthly, $4.99 a month', 'radio');
  await pressControl(page, 'Buy for $4.99 a month');
  await expect(getVisibleText(page, 'Premium is active')).toBeVisible();

  await pressControl(page, 'Options for Car loan');
  await pressControl(page, 'Duplicate');
  await expect(getVisibleText(page, '4 scenarios saved')).toBeVisible();
});
