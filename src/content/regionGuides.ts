import { type Region, REGIONS } from '../config/regions';
import { TAX_SCHEDULES } from '../config/taxBands';
import { australiaGuide } from './regions/australia';
import { canadaGuide } from './regions/canada';
import { hongKongGuide } from './regions/hongKong';
import { newZealandGuide } from './regions/newZealand';
import { singaporeGuide } from './regions/singapore';
import { unitedKingdomGuide } from './regions/unitedKingdom';
import { unitedStatesGuide } from './regions/unitedStates';
import type { RegionGuide } from './types';

export type TaxRegion = Exclude<Region, 'NONE'>;

export const TAX_REGIONS = REGIONS.filter((region) => region !== 'NONE');

/** Sources, and how to update a tax year: docs/regions.md. */
export const REGION_GUIDES: Record<TaxRegion, RegionGuide> = {
  AU: australiaGuide,
  UK: unitedKingdomGuide,
  US: unitedStatesGuide,
  NZ: newZealandGuide,
  CA: canadaGuide,
  HK: hongKongGuide,
  SG: singaporeGuide,
};

export function getTaxYear(region: TaxRegion): string {
  return TAX_SCHEDULES[region][0].taxYear;
}

/** The `articleId` that opens the region's guide on the Article route. */
export function getRegionArticleId(region: TaxRegion): string {
  return `region-${region}`;
}

export function findRegionByArticleId(articleId: string): TaxRegion | undefined {
  return TAX_REGIONS.find((region) => getRegionArticleId(region) === articleId);
}
