import { expect } from '@playwright/test';

import {
  fixedRateScenario,
  idleOffsetScenario,
  lossScenario,
  manyHybridsScenario,
  noSpareCashScenario,
  singleStrategyScenario,
} from '../../test/fixtures/resultScenarios';
import { createContent, familyHome, largestScenario, smallestScenario } from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import { getVisibleText, openPreview, openScenario, pressControl, test } from '../support/preview';

const CHART_HOLD_MS = 400;
const DETAIL_SCREENS = [
  ['sensitivity', 'What if returns or tax differ?'],
  ['schedule', 'Year by year'],
  ['assumptions', 'Assumptions used'],
];

async function openResults(page, content, { isPremium, settings, ...options } = {}) {
  await openPreview(page, { seed: { scenarios: [{ content, ...options }], isPremium, settings } });
  await openScenario(page, content.name);
  await expect(page.getByRole('tab', { name: 'Deterministic' })).toBeVisible();
}

async function captureDetailScreens(page, suffix, options = {}) {
  for (const [name, title] of DETAIL_SCREENS) {
    await pressControl(page, title);
    await captureState(page, name + suffix, { isFullLength: true, ...options });
    await pressControl(page, 'Back');
  }
}

async function holdChart(page) {
  await page.mouse.up();
  const { x, y, width } = await page.getByRole('img', { name: / chart\. / }).boundingBox();
  await page.mouse.move(x + width * 0.6, y + 80);
  await page.mouse.down();
  await page.waitForTimeout(CHART_HOLD_MS);
  await page.mouse.move(x + width * 0.7, y + 80, { steps: 3 });
}

test('results of the family home', async ({ page }) => {
  await openResults(page, familyHome);
  await captureState(page, 'results', { isFullLength: true, includesTablet: true });
  await pressControl(page, 'Uncertainty', 'tab');
  await pressControl(page, 'Deterministic', 'tab');
  await captureState(page, 'results-top');
});

test('chart modes and a trial', async ({ page }) => {
  await openResults(page, familyHome);
  await captureState(page, 'results-readout', { prepare: () => holdChart(page) });
  await page.mouse.up();
  await pressControl(page, 'Net worth', 'radio');
  await captureState(page, 'results-net-worth');
  await pressControl(page, 'Difference', 'radio');
  await page.getByRole('slider').click({ position: { x: 160, y: 20 } });
  await expect(getVisibleText(page, /^Trial at/)).toBeVisible();
  await captureState(page, 'results-trial');
});

test('detail screens of the family home', async ({ page }) => {
  await openResults(page, familyHome);
  await captureDetailScreens(page, '', { includesTablet: true });
});

test('the months of a year', async ({ page }) => {
  await openResults(page, idleOffsetScenario, { settings: { isTodaysMoney: true } });
  await pressControl(page, 'Year by year');
  await pressControl(page, 'Balances', 'radio');
  await pressControl(page, /^Jul 2027 to Jun 2028,/);
  await captureState(page, 'schedule-months', { isFullLength: true });
  await pressControl(page, /^Sep 2027,/);
  await captureState(page, 'schedule-month-sheet');
});

test('a stale run', async ({ page }) => {
  await openResults(page, familyHome, { editedContent: createContent({ loan: { annualRatePct: 7 } }) });
  await captureState(page, 'results-stale', { isFullLength: true });
  await captureDetailScreens(page, '-stale', { isFullLength: false });
});

test('detail screens with the largest amounts', async ({ page }) => {
  await openResults(page, largestScenario);
  await captureDetailScreens(page, '-largest');
});

for (const [name, content, options] of [
  ['not-run', familyHome, { shouldRun: false }],
  ['idle-offset', idleOffsetScenario, { settings: { isTodaysMoney: true } }],
  ['rate-change', fixedRateScenario],
  ['losses', lossScenario],
  ['no-spare-cash', noSpareCashScenario],
  ['single', singleStrategyScenario],
  ['hybrids', manyHybridsScenario, { isPremium: true }],
  ['locked-splits', manyHybridsScenario],
  ['largest', largestScenario],
  ['smallest', smallestScenario],
]) {
  test(`outcome: ${name}`, async ({ page }) => {
    await openResults(page, content, options);
    await captureState(page, `results-${name}`, { isFullLength: true });
  });
}
