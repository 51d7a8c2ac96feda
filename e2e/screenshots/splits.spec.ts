import { expect } from '@playwright/test';

import { createContent, familyHome, largestScenario, smallestScenario } from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import { getVisibleText, pressControl, test } from '../support/preview';
import { captureRunningState, openSplits, pauseTimers } from '../support/uncertainty';

async function simulateSplits(page) {
  await pressControl(page, 'Simulate every split');
  await expect(getVisibleText(page, 'Low, middle and high')).toBeVisible();
}

test('splits and their ranges', async ({ page }) => {
  await openSplits(page, { content: familyHome });
  await pressControl(page, /^To debt 60%/);
  await captureState(page, 'splits', { isFullLength: true, includesTablet: true });
  await simulateSplits(page);
  await captureState(page, 'splits-ranges', { isFullLength: true });
});

test('split ranges running and cancelled', async ({ page }) => {
  await openSplits(page, { content: familyHome });
  await pauseTimers(page);
  await pressControl(page, 'Simulate every split');
  await captureRunningState(page, 'splits-running');
  await pressControl(page, 'Cancel');
  await page.clock.resume();
  await captureState(page, 'splits-cancelled', { isFullLength: true });
});

test('splits on the free plan', async ({ page }) => {
  await openSplits(page, { content: familyHome }, { isPremium: false });
  await captureState(page, 'splits-free', { isFullLength: true });
  await page
    .getByRole('slider', { name: 'Share of spare cash to debt' })
    .click({ position: { x: 80, y: 22 } });
  await captureState(page, 'splits-locked');
});

test('splits with currency codes, which stack on a small phone', async ({ page }) => {
  await openSplits(page, { content: familyHome }, { settings: { currencyDisplay: 'code' } });
  await simulateSplits(page);
  await captureState(page, 'splits-currency-code', { isFullLength: true });
});

test('stale splits', async ({ page }) => {
  const editedContent = createContent({ cashFlow: { monthlySurplus: 900 } });
  await openSplits(page, { content: familyHome, editedContent });
  await captureState(page, 'splits-stale', { isFullLength: true });
});

for (const [stateName, content] of Object.entries({ largest: largestScenario, smallest: smallestScenario })) {
  test(`splits: ${stateName}`, async ({ page }) => {
    await openSplits(page, { content });
    await simulateSplits(page);
    await captureState(page, `splits-${stateName}`, { isFullLength: true });
  });
}
