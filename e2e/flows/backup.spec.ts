import { expect } from '@playwright/test';

import { carLoan, familyHome } from '../../test/fixtures/scenarios';
import { chooseFile, openBackupScreen } from '../support/backup';
import {
  expectAccessible,
  getVisibleText,
  openPreview,
  openScenario,
  pressControl,
  test,
} from '../support/preview';

test('a backup restores the same figures after Delete all data', async ({ page }) => {
  await openPreview(page, { seed: { scenarios: [{ content: familyHome }, { content: carLoan }] } });
  await openBackupScreen(page);
  await expectAccessible(page);
  const downloadPromise = page.waitForEvent('download');
  await pressControl(page, 'Save a backup');
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^Sparepath backup \d{4}-\d{2}-\d{2}\.json$/);

  await pressControl(page, 'Back');
  await pressControl(page, 'Delete all data');
  await pressControl(page, 'Delete everything');
  await pressControl(page, 'I understand', 'checkbox');
  await pressControl(page, 'Continue');
  await pressControl(page, 'Get started');
  await expect(getVisibleText(page, 'No scenarios yet')).toBeVisible();

  await openBackupScreen(page);
  await chooseFile(page, await download.path());
  await expect(getVisibleText(page, '2 scenarios found')).toBeVisible();
  await expectAccessible(page);
  await pressControl(page, 'Add 2 scenarios');

  await openScenario(page, 'Family home');
  await pressControl(page, 'Run');
  await expect(getVisibleText(page, '$49,425')).toBeVisible();
});
