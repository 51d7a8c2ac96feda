import { expect } from '@playwright/test';

import { familyHome } from '../../test/fixtures/scenarios';
import {
  expectAccessible,
  getVisibleText,
  openPreview,
  openScenario,
  pressControl,
  test,
} from '../support/preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { seed: { scenarios: [{ content: familyHome }] } });
  await openScenario(page, familyHome.name);
});

test('dragging the return past the break-even changes the higher strategy', async ({ page }) => {
  await expect(getVisibleText(page, '7.4%')).toBeVisible();
  await expectAccessible(page);

  const slider = page.getByRole('slider', { name: 'Try another return' });
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();
  await page.mouse.move(x + (width * 2) / 3, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleText(page, 'Trial at 6%, not saved')).toBeVisible();
  await expect(getVisibleText(page, /Pay debt first has the higher modelled net worth/)).toBeVisible();
  await expectAccessible(page);

  await pressControl(page, 'Keep');
  await expect(getVisibleText(page, 'You entered 6%')).toBeVisible();
});

test('the detail screens agree with the cards', async ({ page }) => {
  await pressControl(page, 'What if returns or tax differ?');
  await expect(getVisibleText(page, 'Invest first ends $49,425 higher')).toBeVisible();
  await expectAccessible(page);
  await pressControl(page, 'Back');

  await pressControl(page, 'Year by year');
  await pressControl(page, /^2040, /);
  await expect(page.getByTestId('schedule-totals')).toContainText('$239,889');
  await expectAccessible(page);
  await pressControl(page, 'Back');

  await pressControl(page, 'Assumptions used');
  await expect(page.getByTestId('assumption-balance')).toContainText('$520,000');
  await expectAccessible(page);
});
