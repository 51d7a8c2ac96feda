import type { CurrencyDisplay } from './currencies';
import type { Region } from './regions';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export type InflationFigure = { country: string; year: number; value: number };

export type Settings = {
  disclaimerAcceptedAt: string | null;
  /** null until the second onboarding step is complete. */
  defaultRegion: Region | null;
  /** Regions in which the user chose `currentLawGainsMode` over the default gains mode. */
  currentLawRegions: Region[];
  currencyDisplay: CurrencyDisplay;
  appearance: Appearance;
  defaultInflationPct: number;
  fetchedInflation: InflationFigure | null;
  isTodaysMoney: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  defaultRegion: null,
  currentLawRegions: [],
  currencyDisplay: 'symbol',
  appearance: 'system',
  defaultInflationPct: 2.5,
  fetchedInflation: null,
  isTodaysMoney: false,
};
