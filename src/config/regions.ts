import type { CapitalGainsMode } from '../engine';

export const REGIONS = ['AU', 'UK', 'US', 'NZ', 'CA', 'HK', 'SG', 'NONE'] as const;
export type Region = (typeof REGIONS)[number];

type RegionRules = {
  /** null means the device's currency. */
  currency: string | null;
  capitalGainsMode: CapitalGainsMode;
  incomeTaxable: boolean;
  defaultBandId: string | null;
  /** The mode that current law implies, where it differs from `capitalGainsMode`. */
  currentLawGainsMode?: CapitalGainsMode;
  /** Minimum rate on indexed gains. */
  minimumIndexedGainsRatePct?: number;
  /** Tax credit attached to each unit of a fully franked or imputed cash dividend. */
  dividendCreditRatio?: number;
  /** Offset accounts are common enough to show the field without a disclosure row. */
  isOffsetCommon?: boolean;
};

export const REGION_RULES: Record<Region, RegionRules> = {
  AU: {
    currency: 'AUD',
    capitalGainsMode: 'discount50',
    incomeTaxable: true,
    defaultBandId: 'AU-2',
    currentLawGainsMode: 'indexed',
    minimumIndexedGainsRatePct: 30,
    dividendCreditRatio: 30 / 70,
    isOffsetCommon: true,
  },
  UK: { currency: 'GBP', capitalGainsMode: 'full', incomeTaxable: true, defaultBandId: 'UK-1' },
  US: { currency: 'USD', capitalGainsMode: 'full', incomeTaxable: true, defaultBandId: 'US-single-3' },
  NZ: {
    currency: 'NZD',
    capitalGainsMode: 'full',
    incomeTaxable: true,
    defaultBandId: 'NZ-2',
    currentLawGainsMode: 'none',
    dividendCreditRatio: 28 / 72,
    isOffsetCommon: true,
  },
  CA: { currency: 'CAD', capitalGainsMode: 'inclusion50', incomeTaxable: true, defaultBandId: 'CA-1' },
  HK: { currency: 'HKD', capitalGainsMode: 'none', incomeTaxable: false, defaultBandId: 'HK-4' },
  SG: { currency: 'SGD', capitalGainsMode: 'none', incomeTaxable: false, defaultBandId: 'SG-3' },
  NONE: { currency: null, capitalGainsMode: 'none', incomeTaxable: false, defaultBandId: null },
};

/** Maps an ISO 3166-1 alpha-2 country code to a region; 'NONE' for an unsupported country. */
export function getRegionForCountry(countryCode: string | null): Region {
  if (countryCode === 'GB') return 'UK';
  return REGIONS.find((region) => region === countryCode) ?? 'NONE';
}
