import { readFileSync } from 'node:fs';

import { createRunDetail, createTestSource, longestScenario } from '../../../test/fixtures/exportSources';
import {
  createContent,
  familyHome,
  largestScenario,
  smallestScenario,
} from '../../../test/fixtures/scenarios';
import { createExportSource } from '../exportSource';
import { createPdfDocument } from './createPdfDocument';

const createDocument = async (content, options) =>
  createPdfDocument(await createTestSource(content, options));
const createHtml = async (content, options) => (await createDocument(content, options)).html;

describe('createPdfDocument', () => {
  it.each([
    ['US', 612, 792],
    ['CA', 612, 792],
    ['AU', 595, 842],
    ['NONE', 595, 842],
  ])('sizes the paper for region %s as %d by %d points', async (region, widthPoints, heightPoints) => {
    expect(await createDocument(createContent({ region }))).toMatchObject({ widthPoints, heightPoints });
  });

  it.each([
    ['the headline', '$49,425'],
    ['the headline under current law', 'Under the July 2027 tax rule: $39,874'],
    ['the break-even return', '7.4%'],
    ['a strategy’s total interest', '$239,889'],
    ['an input', '5.9% a year'],
    ['the last year’s net worth', '<div>1,058,803</div>'],
  ])('shows %s of the "family home" model case', async (_description, expectedText) => {
    expect(await createHtml(familyHome)).toContain(expectedText);
  });

  it('converts balances to today’s money, and says so', async () => {
    const html = await createHtml(familyHome, { isTodaysMoney: true });
    // 1,058,803 / 1.025^25
    expect(html).toContain('$571,108');
    expect(html).toContain('net worth are in today’s money');
  });

  it('escapes the scenario name', async () => {
    const html = await createHtml(createContent({ name: '</title><img src="x"> & co' }));
    expect(html).toContain('&lt;/title&gt;&lt;img src=&quot;x&quot;&gt; &amp; co');
    expect(html).not.toContain('<img');
  });

  it('refers to no other resource', async () => {
    expect(await createHtml(familyHome, { simulationCount: 100 })).not.toMatch(
      /https?:|url\(|src=|href=|@import/,
    );
  });

  it('draws the same mark as the app icon', async () => {
    const html = await createHtml(familyHome);
    const markShapes = readFileSync('assets/mark.svg', 'utf8').match(/<(path|circle).*\/>/g);
    expect(markShapes.filter((shape) => !html.includes(shape))).toEqual([]);
  });

  it('shows the uncertainty range of a current simulation', async () => {
    expect(await createHtml(familyHome, { simulationCount: 100 })).toContain('of 100 simulations');
  });

  it('leaves out a stale simulation', async () => {
    const detail = await createRunDetail(familyHome, 100);
    const staleDetail = { ...detail, simulation: { ...detail.simulation, inputsHash: 'earlier' } };
    const { html } = await createPdfDocument(
      createExportSource(staleDetail, await createTestSource(familyHome)),
    );
    expect(html).not.toContain('simulations');
  });

  it('accounts for the lump sums that it does not list', async () => {
    expect(await createHtml(longestScenario)).toContain('all 600 lump sums, which total $240,000');
  });

  it('says when the charts show only some strategies', async () => {
    expect(await createHtml(longestScenario)).toContain('three of the 13 strategies');
  });

  it.each([largestScenario, smallestScenario])('has only finite figures for $name', async (content) => {
    expect(await createHtml(content, { simulationCount: 100 })).not.toMatch(/NaN|Infinity|undefined/);
  });
});
