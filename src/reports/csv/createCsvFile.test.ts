import { sum } from 'd3-array';
import { parse } from 'papaparse';

import { createTestSource, longestScenario } from '../../../test/fixtures/exportSources';
import { createContent, familyHome, largestScenario } from '../../../test/fixtures/scenarios';
import { disclaimerText } from '../../locales/en/disclaimer';
import { createAssumptionSections } from '../assumptionRows';
import { createCsvFile } from './createCsvFile';

const DECIMAL_COMMA = { decimalSeparator: ',', groupingSeparator: '.' };

async function exportText(content, options) {
  return (await createCsvFile(await createTestSource(content, options))).text;
}

const parseRows = (text, delimiter = ',') => parse(text, { delimiter, dynamicTyping: true }).data;

/** The rows under a section's title, as objects keyed by its column titles. */
function readTable(text, title, delimiter) {
  const rows = parseRows(text, delimiter);
  const [columnTitles, ...rest] = rows.slice(rows.findIndex(([cell]) => cell === title) + 1);
  return rest
    .slice(
      0,
      rest.findIndex((row) => row.length === 1),
    )
    .map((row) => Object.fromEntries(row.map((cell, index) => [columnTitles[index], cell])));
}

const findRow = (text, label) => parseRows(text).find(([cell]) => cell === label);

describe('the file', () => {
  it('starts with a byte-order mark', async () => {
    expect(await exportText(familyHome)).toMatch(/^\uFEFFSparepath/);
  });

  it('ends every line with CRLF', async () => {
    const text = await exportText(familyHome);
    expect(new Set(text.match(/\r\n|\r|\n/g))).toEqual(new Set(['\r\n']));
  });

  it('carries the disclaimer', async () => {
    expect(findRow(await exportText(familyHome), 'Disclaimer')[1]).toBe(disclaimerText.full);
  });

  it('gives the difference under current Australian law', async () => {
    expect(findRow(await exportText(familyHome), 'Under the July 2027 tax rule')[1]).toContain('$39,874');
  });

  it('lets a timer run while it is built', async () => {
    const source = await createTestSource(familyHome);
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    await createCsvFile(source);
    expect(onTimer).toHaveBeenCalled();
  });
});

describe('the scenario name', () => {
  it.each(['a/b, "c"', '太古城 🏠', 'a;b'])('stays intact: %s', async (name) => {
    expect(findRow(await exportText(createContent({ name })), 'Scenario')).toEqual(['Scenario', name]);
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '=1\n+1'])('is marked as text: %j', async (name) => {
    expect(findRow(await exportText(createContent({ name })), 'Scenario')).toEqual(['Scenario', `'${name}`]);
  });
});

describe('the assumptions', () => {
  it('have a row for every input, with 600 lump sums and 50 rate changes', async () => {
    const source = await createTestSource(longestScenario);
    const sections = createAssumptionSections(source.content, source.inputs, source.formatter);
    const table = readTable((await createCsvFile(source)).text, 'Assumptions');
    expect(table.map((row) => row.Item)).toEqual(
      sections.flatMap(({ rows }) => rows.map((row) => row.label)),
    );
  });

  it('give a negative rate as a number beside its unit', async () => {
    const text = await exportText(createContent({ cashFlow: { surplusGrowthPct: -1.25 } }));
    expect(readTable(text, 'Assumptions')).toContainEqual(
      expect.objectContaining({ Item: 'Spare cash growth', Value: -1.25, Unit: '%' }),
    );
  });
});

describe('the summary', () => {
  it('has the net worths of the "family home" model case', async () => {
    const table = readTable(await exportText(familyHome), 'Summary');
    expect(table.map((row) => [row.Strategy, Math.round(row['Net worth'])])).toEqual([
      ['Pay debt first', 1009378],
      ['Hybrid 50/50', 1029506],
      ['Invest first', 1058803],
    ]);
  });

  it('leaves out locked splits', async () => {
    const content = createContent({ strategies: { hybridSplitsPct: [30, 70] } });
    const table = readTable(await exportText(content, { maxHybridCount: 1 }), 'Summary');
    expect(table.map((row) => row['Share to debt (%)'])).toEqual([100, 30, 0]);
  });

  it('does not depend on the today’s money switch', async () => {
    expect(await exportText(familyHome, { isTodaysMoney: true })).toBe(await exportText(familyHome));
  });
});

describe('the monthly rows', () => {
  it('cover every month of every strategy', async () => {
    const table = readTable(await exportText(longestScenario), 'Month by month');
    expect(table).toHaveLength(600 * 13);
    expect(table.at(-1)).toMatchObject({ Strategy: 'Invest first', 'Month number': 600, Month: '2076-12' });
  });

  it('give amounts to the cent', async () => {
    const [firstMonth] = readTable(await exportText(familyHome), 'Month by month');
    // 520,000 x 5.9% / 12 = 2,556.666...
    expect(firstMonth.Interest).toBe(2556.67);
  });

  it('give a negative net worth as a number', async () => {
    const [firstMonth] = readTable(await exportText(familyHome), 'Month by month');
    expect(firstMonth['Net worth']).toBe(-firstMonth.Debt);
  });

  it('add up to the total interest of the summary', async () => {
    const text = await exportText(familyHome);
    const months = readTable(text, 'Month by month').filter((row) => row.Strategy === 'Invest first');
    expect(sum(months, (row) => row.Interest)).toBeCloseTo(
      readTable(text, 'Summary')[2]['Total interest'],
      0,
    );
  });

  it('write the largest amounts without an exponent or a third decimal', async () => {
    const lastLine = (await exportText(largestScenario)).trimEnd().split('\r\n').at(-1);
    expect(lastLine).toMatch(/^Invest first,600,2076-12(,-?\d+(\.\d\d?)?)+$/);
  });
});

describe('on a device with a decimal comma', () => {
  it('separates fields with semicolons and writes decimal commas', async () => {
    const [firstMonth] = readTable(await exportText(familyHome, DECIMAL_COMMA), 'Month by month', ';');
    expect(firstMonth.Interest).toBe('2556,67');
  });

  it('does not mark a negative amount as text', async () => {
    const [firstMonth] = readTable(await exportText(familyHome, DECIMAL_COMMA), 'Month by month', ';');
    expect(firstMonth['Net worth']).toMatch(/^-\d+,\d+$/);
  });
});
