import { formatter } from '../../../test/fixtures/formatter';
import { createInputs } from '../../../test/fixtures/modelCases';
import { describeEffectiveTaxRates, describeTaxBand } from './tax';

it.each([
  [{ capitalGainsMode: 'discount50' }, 'Income taxed at 13%, gains at 19.5%'],
  [{ capitalGainsMode: 'indexed' }, 'Income taxed at 13%, gains above inflation at 39%'],
  [{ capitalGainsMode: 'none' }, 'Income taxed at 13%, gains not taxed'],
  [{ capitalGainsMode: 'full', incomeTaxable: false }, 'Income not taxed, gains taxed at 39%'],
  [{ capitalGainsMode: 'none', incomeTaxable: false }, 'Income and gains not taxed'],
])('describes the effective rates of %j', (overrides, expectedText) => {
  const tax = { marginalRatePct: 39, dividendCreditPct: 26, incomeTaxable: true, ...overrides };
  const inputs = createInputs({ tax, investment: { accountType: 'taxable' } });

  expect(describeEffectiveTaxRates(inputs, formatter)).toBe(expectedText);
});

it.each([
  ['AU', 'AU-0', 'Up to $18,200 (2026-27)'],
  ['AU', 'AU-2', '$45,001 to $135,000 (2026-27)'],
  ['US', 'US-joint-8', 'Federal taxable income, filing jointly (2027): Over $793,650'],
  ['AU', null, null],
])('describes the %s band %s', (region, bandId, expectedText) => {
  expect(describeTaxBand(region, bandId, formatter)).toBe(expectedText);
});
