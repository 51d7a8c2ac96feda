import { createInputs } from '../../test/fixtures/modelCases';
import { getEffectiveTaxRates } from '.';

function getRates(tax, investment = {}) {
  return getEffectiveTaxRates(
    createInputs({ tax: { marginalRatePct: 39, capitalGainsMode: 'full', ...tax }, investment }),
  );
}

test.each([
  ['none', 0],
  ['discount50', 19.5],
  ['inclusion50', 19.5],
  ['full', 39],
  ['indexed', 39],
])('gains mode %s gives a rate of %s', (capitalGainsMode, expectedPct) => {
  expect(getRates({ capitalGainsMode }).gainsRatePct).toBe(expectedPct);
});

test('a gains rate of 0 overrides the marginal rate', () => {
  expect(getRates({ capitalGainsRatePct: 0 }).gainsRatePct).toBe(0);
});

test('the dividend credit lowers the income rate', () => {
  expect(getRates({ dividendCreditPct: 26 }).incomeRatePct).toBe(13);
});

test('a credit above the marginal rate is not refunded', () => {
  expect(getRates({ dividendCreditPct: 50 }).incomeRatePct).toBe(0);
});

test('untaxed income leaves the gains rate unchanged', () => {
  expect(getRates({ incomeTaxable: false })).toEqual({ incomeRatePct: 0, gainsRatePct: 39 });
});

test('a sheltered account pays neither tax', () => {
  expect(getRates({}, { accountType: 'sheltered' })).toEqual({ incomeRatePct: 0, gainsRatePct: 0 });
});
