import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createContent, familyHome } from '../../test/fixtures/scenarios';
import {
  expectAccessible,
  getVisibleText,
  openPreview,
  openScenario,
  pressControl,
  test,
} from '../support/preview';

async function downloadFile(page, controlName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl(page, controlName)]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

test('a subscriber re-runs a stale scenario, then exports the CSV and the report', async ({ page }) => {
  const scenario = {
    content: createContent({ loan: { balance: 400000 } }),
    editedContent: { ...familyHome, name: '=1+1' },
  };
  await openPreview(page, { seed: { scenarios: [scenario], isPremium: true } });
  await openScenario(page, '=1+1');

  await pressControl(page, 'Export');
  await expectAccessible(page);
  await pressControl(page, 'CSV spreadsheet');
  await expect(getVisibleText(page, 'Re-run before exporting')).toBeVisible();
  await expectAccessible(page);
  const csv = await downloadFile(page, 'Re-run and export');
  expect(csv.name).toBe('1+1.csv');
  expect(csv.text).toMatch(/^\uFEFF.*\r\nScenario,"'=1\+1"\r\n.*\r\nLoan,Balance,520000,AUD/s);

  await pressControl(page, 'Export');
  const report = await downloadFile(page, 'PDF report');
  expect(report.text).toContain('$49,425');
});

test('a free user who picks an export sees the Paywall', async ({ page }) => {
  await openPreview(page, { seed: { scenarios: [{ content: familyHome }] } });
  await openScenario(page, 'Family home');
  await pressControl(page, 'Export');
  await pressControl(page, 'PDF report, Premium');
  await expect(getVisibleText(page, 'The printable report is part of Premium.')).toBeVisible();
});
