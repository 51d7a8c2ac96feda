import { expect } from '@playwright/test';

import { familyHome } from '../../test/fixtures/scenarios';
import { expectAccessible, getVisibleText, pressControl, test } from '../support/preview';
import { openSplits } from '../support/uncertainty';

test('a subscriber drags to a split, adds it and simulates every split', async ({ page }) => {
  await openSplits(page, { content: familyHome });
  await expectAccessible(page);

  const slider = page.getByRole('slider', { name: 'Share of spare cash to debt' });
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + width * 0.5, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.6, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(getVisibleText(page, '$720 a month')).toBeVisible();

  await pressControl(page, 'Add to scenario');
  await expect(page.getByRole('button', { name: 'Remove from scenario' })).toBeVisible();

  await pressControl(page, 'Simulate every split');
  await expect(page.getByRole('button', { name: /to debt: low/ })).toHaveCount(11);
  await expectAccessible(page);

  await pressControl(page, 'Back');
  await expect(getVisibleText(page, 'Hybrid 60/40')).toBeVisible();
});
