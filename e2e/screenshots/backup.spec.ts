import { expect } from '@playwright/test';

import { createBackupText } from '../../test/backupFiles';
import {
  carLoan,
  createContent,
  familyHome,
  largestScenario,
  smallestScenario,
} from '../../test/fixtures/scenarios';
import { chooseFile, openBackupScreen } from '../support/backup';
import { captureState } from '../support/capture';
import { getVisibleText, openPreview, pressControl, test } from '../support/preview';

const contents = [familyHome, carLoan, largestScenario, smallestScenario];

function createPayload(text) {
  return {
    name: 'Sparepath backup 2027-01-10.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
}

test('backing up, and importing on the free plan', async ({ page }) => {
  await openPreview(page, { seed: { scenarios: [{ content: familyHome }] } });
  await openBackupScreen(page);
  await captureState(page, 'backup', { includesTablet: true });
  await chooseFile(page, createPayload(createBackupText(contents)));
  await expect(getVisibleText(page, '4 scenarios found')).toBeVisible();
  await captureState(page, 'backup-preview-limited', { isFullLength: true });
  await pressControl(page, 'Cancel');

  const invalidScenario = createContent({ name: 'If rates rise', loan: { annualRatePct: 45 } });
  await chooseFile(page, createPayload(createBackupText([familyHome, invalidScenario])));
  await captureState(page, 'backup-invalid-value', { isFullLength: true });
  await chooseFile(page, createPayload('{"format": "sparepath-'), 'Choose another file');
  await captureState(page, 'backup-damaged');
  await pressControl(page, 'Cancel');

  await page.evaluate(() => Object.assign(window.preview, { isFileWriteFailing: true }));
  await captureState(page, 'backup-write-failed', { prepare: () => pressControl(page, 'Save a backup') });
});

test('importing 5,000 scenarios as a subscriber', async ({ page }) => {
  await openPreview(page, { seed: { isPremium: true } });
  await openBackupScreen(page);
  await captureState(page, 'backup-empty');
  await chooseFile(page, createPayload(createBackupText(Array(1250).fill(contents).flat())));
  await expect(getVisibleText(page, '5,000 scenarios found')).toBeVisible();
  await captureState(page, 'backup-preview');
});
