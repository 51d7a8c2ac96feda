import { expect } from '@playwright/test';

import {
  carLoan,
  createContent,
  familyHome,
  largestScenario,
  smallestScenario,
} from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import { enterText, getVisibleText, openPreview, pressControl, test } from '../support/preview';

async function openCompareTab(page, scenarios, expectedText, options = {}) {
  await openPreview(page, { seed: { scenarios, isPremium: true }, ...options });
  await pressControl(page, 'Compare', 'tab');
  await expect(getVisibleText(page, expectedText)).toBeVisible();
}

const ratesRise = createContent({ name: 'If rates rise', loan: { annualRatePct: 8.5 } });
const PAIRS = {
  periods: [
    familyHome,
    createContent({ ...carLoan, startYearMonth: '2028-07', strategies: { hybridSplitsPct: [] } }),
  ],
  currencies: [largestScenario, smallestScenario],
  largest: [largestScenario, familyHome],
};

test('two scenarios', async ({ page }) => {
  await openCompareTab(page, [{ content: familyHome }, { content: ratesRise }], 'Side by side');
  await captureState(page, 'compare', { includesTablet: true });
  await captureState(page, 'compare-full', { isFullLength: true });
  await pressControl(page, 'Second scenario: If rates rise');
  await captureState(page, 'compare-picker');
});

for (const [name, contents] of Object.entries(PAIRS)) {
  test(`a pair with unequal content: ${name}`, async ({ page }) => {
    await openCompareTab(
      page,
      contents.map((content) => ({ content })),
      'Side by side',
    );
    await captureState(page, `compare-${name}`, { isFullLength: true });
  });
}

test('no scenarios', async ({ page }) => {
  await openCompareTab(page, [], 'Nothing to compare yet');
  await captureState(page, 'compare-empty');
});

test('one scenario, then its copy', async ({ page }) => {
  await openCompareTab(page, [{ content: familyHome }], 'One more to compare');
  await captureState(page, 'compare-single');
  await pressControl(page, 'Duplicate scenario');
  await expect(getVisibleText(page, 'A tie')).toBeVisible();
  await captureState(page, 'compare-same', { isFullLength: true });
});

test('a stale scenario and one that was never run', async ({ page }) => {
  const scenarios = [
    { content: familyHome, editedContent: ratesRise },
    { content: carLoan, shouldRun: false },
  ];
  await openCompareTab(page, scenarios, 'hasn’t been run');
  await captureState(page, 'compare-not-run');
  await pressControl(page, 'Run');
  await expect(getVisibleText(page, 'Side by side')).toBeVisible();
  await captureState(page, 'compare-stale', { isFullLength: true });
});

test('an unreadable scenario', async ({ page }) => {
  const setupSql = "DELETE FROM loan WHERE scenarioId = 'seed-1'";
  await openCompareTab(page, [{ content: familyHome }, { content: carLoan }], 'can’t be opened', {
    setupSql,
  });
  await captureState(page, 'compare-unreadable');
});

test('the picker with many scenarios', async ({ page }) => {
  const scenarios = Array.from({ length: 40 }, (_, index) => ({
    content: createContent({ name: `Plan ${index + 1}` }),
    shouldRun: false,
  }));
  await openCompareTab(page, scenarios, 'Inputs that differ');
  await pressControl(page, 'First scenario: Plan 1');
  await captureState(page, 'compare-picker-many');
  await enterText(page, 'Search by name', 'boat');
  await captureState(page, 'compare-picker-no-match');
});
