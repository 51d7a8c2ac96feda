import { expect } from '@playwright/test';

import { familyHome } from '../../test/fixtures/scenarios';
import { expectAccessible, getVisibleText, pressControl, test } from '../support/preview';
import { holdChart, openUncertainty } from '../support/uncertainty';

test('a subscriber runs a simulation and reads the fan chart', async ({ page }) => {
  await openUncertainty(page, { content: familyHome });
  await expectAccessible(page);

  await pressControl(page, '5,000', 'radio');
  await pressControl(page, 'Run simulations');
  await expect(getVisibleText(page, /^of 5,000 simulations/)).toBeVisible();
  await expect(getVisibleText(page, /^4[3-7]%$/)).toBeVisible();
  await expectAccessible(page);

  await pressControl(page, 'Pay debt first', 'radio');
  await holdChart(page, /^Range of net worth for Pay debt first/, 0.92);
  await expect(getVisibleText(page, /^Dec 205[01]$/)).toBeVisible();
});
