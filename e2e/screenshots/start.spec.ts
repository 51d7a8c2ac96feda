import { expect } from '@playwright/test';

import {
  carLoan,
  createContent,
  familyHome,
  largestScenario,
  smallestScenario,
} from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import {
  getVisibleText,
  openPreview,
  openScenario,
  pressControl,
  swipeCardLeft,
  test,
} from '../support/preview';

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

test('swipe actions and a toast on the list', async ({ page }) => {
  await openPreview(page, { seed: { scenarios: [{ content: familyHome }], isPremium: true } });
  await swipeCardLeft(page, 'Family home');
  await captureState(page, 'scenarios-swipe');
  await pressControl(page, 'Duplicate');

  await page.evaluate(() => Object.assign(window.preview, { failingSql: 'DELETE FROM scenario' }));
  await captureState(page, 'scenarios-delete-failed', {
    async prepare() {
      await pressControl(page, 'Options for Family home copy');
      await pressControl(page, 'Delete');
      await pressControl(page, 'Delete scenario');
      await expect(page.getByRole('alert')).toContainText('Couldn’t delete');
    },
  });
});

test('a scenario that is loading', async ({ page }) => {
  await openPreview(page, { seed: { scenarios: [{ content: familyHome }] } });
  await page.evaluate(() => Object.assign(window.preview, { stalledSql: 'FROM lumpSum' }));
  await openScenario(page, 'Family home');
  await captureState(page, 'results-loading');
});

test('an unreadable scenario', async ({ page }) => {
  await openPreview(page, {
    seed: { scenarios: [{ content: familyHome }] },
    setupSql: "UPDATE loan SET frequency = ''",
  });
  await openScenario(page, 'Family home');
  await expect(getVisibleText(page, 'This scenario can’t be opened')).toBeVisible();
  await captureState(page, 'results-unreadable');
});

test.describe(() => {
  test.use({ expectedErrorPattern: /Injected clock failure/ });

  test('a render error', async ({ page }) => {
    await openPreview(page, { seed: {} });
    await page.addStyleTag({ content: '#error-toast, #error-overlay { display: none; }' });
    await page.evaluate(() => Object.assign(window.preview, { isClockFailing: true }));
    await pressControl(page, 'New scenario');
    await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
    await captureState(page, 'recovery-render-error');
  });
});
