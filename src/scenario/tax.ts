import { least } from 'd3-array';

import { REGION_RULES, type Region } from '../config/regions';
import { findTaxBand, TAX_SCHEDULES, type TaxBand } from '../config/taxBands';
import type { CapitalGainsMode, ScenarioInputs } from '../engine';
import type { ScenarioContent, TaxSettings } from './types';

/** The chosen band or, for a typed rate, the band of the region's main schedule with the nearest rate. */
function resolveTaxBand(region: Region, tax: TaxSettings): TaxBand | undefined {
  const mainBands = TAX_SCHEDULES[region][0]?.bands ?? [];
  return (
    findTaxBand(region, tax.bandId) ??
    least(mainBands, (band) => Math.abs(band.marginalRatePct - tax.marginalRatePct))
  );
}

/**
 * The credit, in percentage points, that makes `marginal - credit` the region's tax on a cash dividend.
 * With imputation it is `creditedShare × dividendCreditRatio × (1 - marginal)`.
 */
export function getDefaultDividendCreditPct(region: Region, tax: TaxSettings): number {
  const { dividendCreditRatio } = REGION_RULES[region];
  if (dividendCreditRatio !== undefined) {
    return (tax.creditedSharePct / 100) * dividendCreditRatio * (100 - tax.marginalRatePct);
  }
  const dividendRatePct = resolveTaxBand(region, tax)?.dividendRatePct;
  return dividendRatePct === undefined ? 0 : Math.max(0, tax.marginalRatePct - dividendRatePct);
}

/** The region's own rate on gains; null when that is the marginal rate. */
export function getDefaultGainsRatePct(region: Region, tax: TaxSettings): number | null {
  const { minimumIndexedGainsRatePct } = REGION_RULES[region];
  if (tax.capitalGainsMode === 'indexed' && minimumIndexedGainsRatePct !== undefined) {
    return Math.max(minimumIndexedGainsRatePct, tax.marginalRatePct);
  }
  return resolveTaxBand(region, tax)?.gainsRatePct ?? null;
}

export function deriveTaxInputs(region: Region, tax: TaxSettings): ScenarioInputs['tax'] {
  return {
    marginalRatePct: tax.marginalRatePct,
    dividendCreditPct: tax.dividendCreditOverridePct ?? getDefaultDividendCreditPct(region, tax),
    capitalGainsMode: tax.capitalGainsMode,
    capitalGainsRatePct: tax.capitalGainsRateOverridePct ?? getDefaultGainsRatePct(region, tax),
    incomeTaxable: tax.incomeTaxable,
  };
}

/** The gains mode that a new scenario starts with, given the user's remembered choice of rule. */
function getPreferredGainsMode(region: Region, currentLawRegions: Region[]): CapitalGainsMode {
  const { capitalGainsMode, currentLawGainsMode } = REGION_RULES[region];
  return currentLawGainsMode && currentLawRegions.includes(region) ? currentLawGainsMode : capitalGainsMode;
}

export function createRegionTaxSettings(region: Region, currentLawRegions: Region[]): TaxSettings {
  const { defaultBandId, incomeTaxable } = REGION_RULES[region];
  return {
    bandId: defaultBandId,
    marginalRatePct: findTaxBand(region, defaultBandId)?.marginalRatePct ?? 0,
    creditedSharePct: 0,
    capitalGainsMode: getPreferredGainsMode(region, currentLawRegions),
    incomeTaxable,
    dividendCreditOverridePct: null,
    capitalGainsRateOverridePct: null,
  };
}

/** `content` under current law; null unless its default gains mode is on, taxed, and differs from that law. */
export function applyCurrentGainsLaw(content: ScenarioContent): ScenarioContent | null {
  const { capitalGainsMode, currentLawGainsMode } = REGION_RULES[content.region];
  const isDefaultModeTaxed =
    content.tax.capitalGainsMode === capitalGainsMode && content.investment.accountType === 'taxable';
  if (!currentLawGainsMode || !isDefaultModeTaxed) return null;
  return {
    ...content,
    tax: { ...content.tax, capitalGainsMode: currentLawGainsMode, capitalGainsRateOverridePct: null },
  };
}

/** The `currentLawRegions` setting after the user chooses a gains rule for `region`. */
export function rememberGainsRule(
  currentLawRegions: Region[],
  region: Region,
  isCurrentLaw: boolean,
): Region[] {
  const otherRegions = currentLawRegions.filter((otherRegion) => otherRegion !== region);
  return isCurrentLaw ? [...otherRegions, region] : otherRegions;
}
