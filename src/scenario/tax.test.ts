import { createContent, familyHome } from '../../test/fixtures/scenarios';
import { REGIONS } from '../config/regions';
import { findTaxBand } from '../config/taxBands';
import { applyCurrentGainsLaw, createRegionTaxSettings, deriveTaxInputs } from './tax';

function deriveForBand(region, bandId, overrides = {}) {
  const marginalRatePct = findTaxBand(region, bandId).marginalRatePct;
  return deriveTaxInputs(region, {
    ...createRegionTaxSettings(region, []),
    bandId,
    marginalRatePct,
    ...overrides,
  });
}

const getDividendRatePct = (tax) => tax.marginalRatePct - tax.dividendCreditPct;

it('gives each region its default gains mode', () => {
  const modes = REGIONS.map((region) => [region, createRegionTaxSettings(region, []).capitalGainsMode]);
  expect(Object.fromEntries(modes)).toEqual({
    AU: 'discount50',
    UK: 'full',
    US: 'full',
    NZ: 'full',
    CA: 'inclusion50',
    HK: 'none',
    SG: 'none',
    NONE: 'none',
  });
});

it('starts with current law where the user chose it', () => {
  expect(createRegionTaxSettings('NZ', ['NZ']).capitalGainsMode).toBe('none');
});

it('taxes a fully franked Australian dividend at (m - 0.30) / 0.70', () => {
  expect(getDividendRatePct(deriveForBand('AU', 'AU-3', { creditedSharePct: 100 }))).toBeCloseTo(
    (39 - 30) / 0.7,
  );
});

it('taxes a fully imputed New Zealand dividend at (m - 0.28) / 0.72', () => {
  expect(getDividendRatePct(deriveForBand('NZ', 'NZ-3', { creditedSharePct: 100 }))).toBeCloseTo(
    (33 - 28) / 0.72,
  );
});

it.each([
  ['UK', 'UK-1', 10.75, 18],
  ['UK', 'UK-2', 35.75, 24],
  ['US', 'US-single-1', 0, 0],
  ['US', 'US-joint-4', 15, 15],
  ['US', 'US-single-8', 20, 20],
])('uses the dividend and gains rates of %s band %s', (region, bandId, dividendRatePct, gainsRatePct) => {
  const tax = deriveForBand(region, bandId);
  expect([getDividendRatePct(tax), tax.capitalGainsRatePct]).toEqual([dividendRatePct, gainsRatePct]);
});

it('uses the nearest band for a typed rate', () => {
  expect(deriveForBand('UK', 'UK-1', { bandId: null, marginalRatePct: 42 }).capitalGainsRatePct).toBe(24);
});

it.each([
  ['AU-1', 30],
  ['AU-3', 39],
])('taxes indexed gains in band %s at %i percent', (bandId, expectedRatePct) => {
  expect(deriveForBand('AU', bandId, { capitalGainsMode: 'indexed' }).capitalGainsRatePct).toBe(
    expectedRatePct,
  );
});

it('prefers an override of zero to the band’s rates', () => {
  const tax = deriveForBand('UK', 'UK-2', { dividendCreditOverridePct: 0, capitalGainsRateOverridePct: 0 });
  expect(tax).toMatchObject({ dividendCreditPct: 0, capitalGainsRatePct: 0 });
});

it('offers indexation to an Australian scenario on the 50% discount', () => {
  expect(applyCurrentGainsLaw(familyHome).tax.capitalGainsMode).toBe('indexed');
});

it.each([
  ['current law is already on', { tax: { capitalGainsMode: 'indexed' } }],
  ['the account is sheltered', { investment: { accountType: 'sheltered' } }],
  ['the region has one rule', { region: 'UK', tax: { capitalGainsMode: 'full' } }],
])('offers no other gains rule when %s', (_, overrides) => {
  expect(applyCurrentGainsLaw(createContent(overrides))).toBeNull();
});
