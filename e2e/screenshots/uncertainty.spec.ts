import { expect } from '@playwright/test';

import { createContent, familyHome, largestScenario, smallestScenario } from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import { getVisibleText, pressControl, test } from '../support/preview';
import { holdChart, openUncertainty } from '../support/uncertainty';

const RESULT_STATES = {
  stale: { content: familyHome, editedContent: createContent({ cashFlow: { monthlySurplus: 900 } }) },
  'zero-volatility': { content: createContent({ investment: { volatilityPct: 0 } }) },
  'many-hybrids': { content: createContent({ strategies: { hybridSplitsPct: [20, 40, 60, 80] } }) },
  largest: { content: largestScenario },
  smallest: { content: smallestScenario },
};

test('a simulation and its readout', async ({ page }) => {
  await openUncertainty(page, { content: familyHome, simulationCount: 5000 });
  await captureState(page, 'uncertainty', { isFullLength: true, includesTablet: true });
  await captureState(page, 'uncertainty-readout', {
    prepare: () => holdChart(page, /^Range of net worth/, 0.8),
  });
});

test('the locked simulation', async ({ page }) => {
  await openUncertainty(page, { content: familyHome }, { isPremium: false });
  await expect(getVisibleText(page, /of 500 simulations/)).toBeVisible();
  await captureState(page, 'uncertainty-locked', { isFullLength: true });
});

test('a first simulation that fails, runs and is cancelled', async ({ page }) => {
  await openUncertainty(page, { content: familyHome });
  await captureState(page, 'uncertainty-first-run');

  await page.evaluate(() => (window.preview.failingSql = 'INSERT INTO run'));
  await captureState(page, 'uncertainty-failed', {
    prepare: async () => {
      await pressControl(page, 'Run simulations');
      await expect(page.getByRole('progressbar', { name: /^Running/ })).toBeHidden();
    },
  });

  await expect(getVisibleText(page, /Couldn’t save the simulation/)).toBeHidden({ timeout: 15_000 });
  await page.evaluate(() => (window.preview.stalledSql = 'DELETE FROM run'));
  await pressControl(page, 'Run simulations');
  await captureState(page, 'uncertainty-running');
  await pressControl(page, 'Cancel');
  await captureState(page, 'uncertainty-cancelled', {
    prepare: async () => {
      await pressControl(page, 'Run simulations');
      await page.getByRole('button', { name: 'Cancel', exact: true }).dispatchEvent('click');
    },
  });
});

for (const [stateName, scenario] of Object.entries(RESULT_STATES)) {
  test(`a simulation: ${stateName}`, async ({ page }) => {
    await openUncertainty(page, { ...scenario, simulationCount: 1000 });
    await captureState(page, `uncertainty-${stateName}`, { isFullLength: true });
  });
}
