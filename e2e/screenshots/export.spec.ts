import { expect } from '@playwright/test';

import { createContent, familyHome } from '../../test/fixtures/scenarios';
import { captureState } from '../support/capture';
import { getVisibleText, openPreview, openScenario, pressControl, test } from '../support/preview';

async function openExportMenu(page, scenario, isPremium) {
  await openPreview(page, { seed: { scenarios: [{ content: familyHome, ...scenario }], isPremium } });
  await openScenario(page, 'Family home');
  await pressControl(page, 'Export');
}

test('the locked menu', async ({ page }) => {
  await openExportMenu(page, {}, false);
  await captureState(page, 'export-locked');
});

test('the menu and a failed write', async ({ page }) => {
  await openExportMenu(page, {}, true);
  await captureState(page, 'export-menu');
  await pressControl(page, 'Close');
  await page.evaluate(() => Object.assign(window.preview, { isFileWriteFailing: true }));
  await captureState(page, 'export-failed', {
    prepare: async () => {
      await expect(getVisibleText(page, 'Couldn’t create the file')).toBeHidden();
      await pressControl(page, 'Export');
      await pressControl(page, 'CSV spreadsheet');
      await expect(getVisibleText(page, 'Couldn’t create the file')).toBeVisible();
    },
  });
});

test('a stale result and the busy state', async ({ page }) => {
  await openExportMenu(page, { editedContent: createContent({ loan: { balance: 400000 } }) }, true);
  await pressControl(page, 'PDF report');
  await expect(getVisibleText(page, 'Re-run before exporting')).toBeVisible();
  await captureState(page, 'export-stale');
  await page.evaluate(() => Object.assign(window.preview, { stalledSql: 'runResult' }));
  await pressControl(page, 'Re-run and export');
  await expect(page.getByLabel('Preparing the export')).toBeVisible();
  await captureState(page, 'export-busy');
});
