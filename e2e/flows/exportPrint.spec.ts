import { expect } from '@playwright/test';

import { disclaimerText } from '../../src/locales/en/disclaimer';
import { createPdfDocument } from '../../src/reports/pdf/createPdfDocument';
import { createTestSource, longestScenario } from '../../test/fixtures/exportSources';
import {
  createContent,
  familyHome,
  largestScenario,
  mergeContent,
  smallestScenario,
} from '../../test/fixtures/scenarios';
import { test } from '../support/preview';

const OUTPUT_DIRECTORY = 'screenshots';

const IN_UNITED_STATES = {
  region: 'US',
  currency: 'USD',
  tax: { bandId: 'US-joint-3', capitalGainsMode: 'full' },
};
const PAPERS = [
  { paperName: 'a4', overrides: {}, mediaBox: [595, 842] },
  { paperName: 'letter', overrides: IN_UNITED_STATES, mediaBox: [612, 792] },
];

const singleStrategy = createContent({
  name: '房'.repeat(60),
  strategies: { investFirst: false, hybridSplitsPct: [] },
});
const CASES = [
  { name: 'family-home', content: familyHome, maxPageCount: 3 },
  {
    name: 'uncertainty',
    content: createContent({ horizonYears: 30 }),
    options: { simulationCount: 500, isTodaysMoney: true },
    maxPageCount: 3,
  },
  { name: 'smallest', content: smallestScenario, options: { simulationCount: 500 }, maxPageCount: 3 },
  { name: 'single', content: singleStrategy, maxPageCount: 4 },
  {
    name: 'largest',
    content: largestScenario,
    options: { simulationCount: 500, currencyDisplay: 'code' },
    maxPageCount: 5,
  },
  {
    name: 'billions',
    content: createContent({ horizonYears: 30, cashFlow: { monthlySurplus: 5000000 } }),
    options: { simulationCount: 500, currencyDisplay: 'code' },
    maxPageCount: 4,
  },
  { name: 'longest', content: longestScenario, options: { simulationCount: 500 }, maxPageCount: 7 },
];

/** The text of each element whose content is larger than its box. */
function findOverflows(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('.page, main, .panel, .entry, .row > div')]
      .filter((box) => box.scrollWidth > box.clientWidth + 1 || box.scrollHeight > box.clientHeight + 1)
      .map((box) => `${box.tagName} ${box.className}: ${box.textContent.trim().slice(0, 80)}`),
  );
}

/** Chromium writes each page object, with its media box, uncompressed. */
function listMediaBoxes(pdf) {
  const matches = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
  return [...matches].map(([, width, height]) => [Math.round(width), Math.round(height)]);
}

for (const { name, content, options, maxPageCount } of CASES) {
  for (const { paperName, overrides, mediaBox } of PAPERS) {
    test(`the ${name} report prints on ${paperName} with the disclaimer on every page`, async ({ page }) => {
      const { html } = await createPdfDocument(
        await createTestSource(mergeContent(content, overrides), options),
      );
      await page.emulateMedia({ media: 'print' });
      await page.setContent(html);
      const pdf = await page.pdf({
        path: `${OUTPUT_DIRECTORY}/report-${name}-${paperName}.pdf`,
        preferCSSPageSize: true,
      });
      const footers = await page.locator('.page footer').allTextContents();

      expect(await findOverflows(page)).toEqual([]);
      expect(listMediaBoxes(pdf)).toEqual(footers.map(() => mediaBox));
      expect(footers).toEqual(
        footers.map((_, index) => `${disclaimerText.full}Page ${index + 1} of ${footers.length}`),
      );
      expect(footers.length).toBeGreaterThanOrEqual(2);
      expect(footers.length).toBeLessThanOrEqual(maxPageCount);
    });
  }
}
