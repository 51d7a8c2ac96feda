import { expect } from '@playwright/test';

import {
  enterText,
  expectAccessible,
  getVisibleText,
  openPreview,
  openScenario,
  pressControl,
  test,
} from '../support/preview';

test('from onboarding through the editor to Results, and still there after a reload', async ({ page }) => {
  await openPreview(page);
  await pressControl(page, 'I understand', 'checkbox');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Australia', 'radio');
  await pressControl(page, 'Get started');
  await pressControl(page, 'Create a scenario');
  await expectAccessible(page);

  await enterText(page, 'Balance', '520k');
  await enterText(page, 'Interest rate', '5.9');
  await enterText(page, 'Time left, years', '25');
  await enterText(page, 'Monthly amount', '$1,200');
  await enterText(page, 'Grows by', '2');
  await enterText(page, 'Expected return', '8');
  await enterText(page, 'Name', 'Family home');
  await expect(getVisibleText(page, '+$49,425')).toBeVisible();
  await pressControl(page, 'Run');
  await expect(getVisibleText(page, '−$49,425 vs highest')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await openScenario(page, 'Family home');
  await expect(getVisibleText(page, '−$49,425 vs highest')).toBeVisible();
});

test('the section pills and the footer scroll to their targets', async ({ page }) => {
  await openPreview(page, { seed: {} });
  await pressControl(page, 'New scenario');
  const balanceInput = page.getByRole('textbox', { name: 'Balance' });

  await pressControl(page, 'Go to Horizon', 'radio');
  await expect(page.getByRole('textbox', { name: 'Inflation' })).toBeInViewport();
  await expect(balanceInput).not.toBeInViewport();

  await pressControl(page, /^Still needed/);
  await expect(balanceInput).toBeInViewport();
  await expect(balanceInput).toBeFocused();
});
