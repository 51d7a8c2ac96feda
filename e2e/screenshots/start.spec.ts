import { expect } from '@playwright/test';

import {
  carLoan,
  createContent,
  familyHome,
  largestScenario,
  smallestScenario,
} from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import { getVisibleText, openPreview, pressControl, test } from '../support/preview';

const ratesRise = createContent({ name: 'If rates rise', loan: { annualRatePct: 8.5 } });

test('onboarding and the empty list', async ({ page }) => {
  await openPreview(page);
  await captureState(page, 'onboarding-disclaimer', { includesTablet: true });
  await pressControl(page, 'I understand', 'checkbox');
  await pressControl(page, 'Continue');
  await captureState(page, 'onboarding-region');
  await pressControl(page, 'Get started');
  await expect(getVisibleText(page, 'No scenarios yet')).toBeVisible();
  await captureState(page, 'scenarios-empty');
});

test('the list and its sheets', async ({ page }) => {
  const editedContent = createContent({ name: 'If rates rise', loan: { annualRatePct: 9 } });
  const scenarios = [{ content: familyHome }, { content: carLoan }, { content: ratesRise, editedContent }];
  await openPreview(page, { seed: { scenarios } });
  await captureState(page, 'scenarios', { includesTablet: true });
  await pressControl(page, 'Options for Car loan');
  await captureState(page, 'scenarios-menu');
  await pressControl(page, 'Delete');
  await expect(getVisibleText(page, 'Delete “Car loan”?')).toBeVisible();
  await captureState(page, 'scenarios-delete');
});

test('the list with extreme content', async ({ page }) => {
  const singleStrategy = createContent({
    name: 'One strategy',
    strategies: { investFirst: false, hybridSplitsPct: [] },
  });
  const scenarios = [
    { content: largestScenario },
    { content: smallestScenario },
    { content: singleStrategy },
    { content: carLoan, shouldRun: false },
  ];
  await openPreview(page, { seed: { scenarios, isPremium: true } });
  await captureState(page, 'scenarios-extremes', { isFullLength: true });
});

test('a database from a newer version', async ({ page }) => {
  await openPreview(page, { setupSql: 'PRAGMA user_version = 999' });
  await captureState(page, 'recovery-newer-version');
  await pressControl(page, 'Erase data and start again');
  await captureState(page, 'recovery-erase');
});

test('an unreadable database', async ({ page }) => {
  await openPreview(page, { seed: {}, setupSql: 'DROP TABLE appState' });
  await captureState(page, 'recovery-unreadable');
});
