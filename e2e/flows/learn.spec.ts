import { expect } from '@playwright/test';

import {
  enterText,
  expectAccessible,
  getVisibleText,
  openPreview,
  pressControl,
  test,
} from '../support/preview';

test('reads the featured article, the next one and a region page', async ({ page }) => {
  await openPreview(page, { seed: {} });
  await pressControl(page, 'Learn', 'tab');
  await expectAccessible(page);

  await pressControl(page, /^Start here/);
  await expect(page.getByRole('img', { name: /^Chart: Debt still owing/ })).toBeVisible();
  await expectAccessible(page);
  await pressControl(page, 'Loans and repayments');
  await expect(getVisibleText(page, 'Why the balance falls so slowly at first')).toBeInViewport();

  await pressControl(page, 'Back');
  await pressControl(page, 'Australia');
  await expect(getVisibleText(page, 'These rules are simplified')).toBeVisible();
  await expectAccessible(page);
});

test('opens the help for a field below a worked example, and returns to the form', async ({ page }) => {
  await openPreview(page, { seed: {} });
  await pressControl(page, 'New scenario');
  await enterText(page, 'Balance', '250000');

  await pressControl(page, 'About Fees');
  await expect(getVisibleText(page, '7.23%')).toBeVisible();
  const markedSection = page.getByRole('group', { name: 'You asked about this' });
  await expect(markedSection).toContainText('Fees compound too');
  await expect(markedSection).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await pressControl(page, 'Back');
  await expect(page.getByRole('textbox', { name: 'Balance', exact: true })).toHaveValue('250,000');
});

test('keeps the layout still while a simulation finishes', async ({ page }) => {
  await page.clock.install();
  await openPreview(page, { seed: {} });
  await pressControl(page, 'Learn', 'tab');
  // The chunked runner yields through a timer, so a paused clock holds the example in its loading state.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Monte Carlo' }).dispatchEvent('click');
  await expect(page.getByLabel('Working out the example')).toBeVisible();
  const followingHeading = page.getByRole('heading', { name: 'What it cannot see' });
  const initialBox = await followingHeading.boundingBox();

  await page.clock.resume();

  await expect(page.getByRole('img', { name: /^Chart: Net worth/ })).toBeVisible();
  expect(await followingHeading.boundingBox()).toEqual(initialBox);
});
