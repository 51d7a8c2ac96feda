import { expect } from '@playwright/test';

import { createContent, familyHome, largestScenario, smallestScenario } from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import { enterText, getVisibleText, openPreview, pressControl, test } from '../support/preview';

const ukBorrower = createContent({
  name: 'Two-year fix',
  region: 'UK',
  currency: 'GBP',
  loan: {
    balance: 240000,
    annualRatePct: 4.25,
    termMonths: 275,
    rateChanges: [{ effectiveYearMonth: '2029-07', annualRatePct: 6.5 }],
    overpaymentCap: { kind: 'percent', annualLimit: 10, endYearMonth: '2029-06' },
  },
  lumpSums: Array.from({ length: 8 }, (_, index) => ({
    date: `${2028 + index}-03-15`,
    amount: 5000,
    target: 'strategy',
  })),
  investment: { accountType: 'sheltered', volatilityPct: 18 },
  tax: { bandId: 'UK-2', marginalRatePct: 40, capitalGainsMode: 'full', capitalGainsRateOverridePct: 20 },
  strategies: { hybridSplitsPct: [50, 70] },
});

async function editScenario(page, content, seed = {}) {
  await openPreview(page, { seed: { scenarios: [{ content }], ...seed } });
  await pressControl(page, `Options for ${content.name}`);
  await pressControl(page, 'Edit');
  await expect(page.getByRole('textbox', { name: 'Balance' })).toBeVisible();
}

async function captureSheet(page, opener, name) {
  await pressControl(page, opener);
  await captureState(page, name);
  await pressControl(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new scenario', async ({ page }) => {
  await openPreview(page, { seed: { settings: { defaultRegion: 'CA' } } });
  await pressControl(page, 'New scenario');
  await captureState(page, 'editor-new', { isFullLength: true });
});

test('a saved scenario, its errors and leaving it', async ({ page }) => {
  await editScenario(page, familyHome);
  await captureState(page, 'editor', { includesTablet: true });
  await captureState(page, 'editor-tax', { prepare: () => pressControl(page, 'Go to Tax', 'radio') });
  await enterText(page, 'Interest rate', '45');
  await enterText(page, 'Balance', '5 mil');
  await pressControl(page, '2 entries to check: Balance');
  await captureState(page, 'editor-errors');
  await pressControl(page, 'Back');
  await captureState(page, 'editor-leave');
});

test('a failed save', async ({ page }) => {
  await editScenario(page, familyHome);
  await page.evaluate(() => Object.assign(window.preview, { failingSql: 'UPDATE' }));
  await captureState(page, 'editor-save-failed', { prepare: () => pressControl(page, 'Save') });
});

test('every rare field', async ({ page }) => {
  await editScenario(page, ukBorrower);
  await enterText(page, 'I know my repayment', '1500');
  await captureState(page, 'editor-details', { isFullLength: true });
});

test('the sheets of choices', async ({ page }) => {
  await editScenario(page, ukBorrower);
  await captureSheet(page, /^Limit applies until, /, 'editor-limit-end');
  await captureSheet(page, /^Region, /, 'editor-region');
  await captureSheet(page, /^Income band, /, 'editor-band');
  await captureSheet(page, /^Capital gains, /, 'editor-gains');
  await captureSheet(page, /^Start month, /, 'editor-start-month');
  await captureSheet(page, /^Currency, /, 'editor-currency');
});

test('the sheets of entries', async ({ page }) => {
  await editScenario(page, ukBorrower);
  await captureSheet(page, /^6.5% from Jul 2029/, 'editor-rate-change');
  await pressControl(page, 'Add a lump sum');
  await enterText(page, 'Amount', '20k');
  await captureState(page, 'editor-lump-sum');
  await pressControl(page, 'Close');
  await expect(getVisibleText(page, 'Discard what you entered here?')).toBeVisible();
  await captureState(page, 'editor-lump-sum-discard');
});

test('the largest amounts', async ({ page }) => {
  const content = { ...largestScenario, strategies: ukBorrower.strategies };
  await editScenario(page, content, { isPremium: true, settings: { currencyDisplay: 'code' } });
  await captureState(page, 'editor-largest', { isFullLength: true });
});

test('the smallest amounts', async ({ page }) => {
  await editScenario(page, smallestScenario);
  await captureState(page, 'editor-smallest');
});
