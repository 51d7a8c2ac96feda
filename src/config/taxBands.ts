import type { Region } from './regions';

export type TaxBand = {
  id: string;
  marginalRatePct: number;
  /** Yearly income range: above `lowerLimit`, up to `upperLimit` (null for the top band). */
  lowerLimit: number;
  upperLimit: number | null;
  /** Set where the region taxes dividends and gains at their own rates. */
  dividendRatePct?: number;
  gainsRatePct?: number;
};

export type TaxScheduleId = Exclude<Region, 'US' | 'NONE'> | 'UK-scotland' | 'US-single' | 'US-joint';
export type TaxSchedule = { id: TaxScheduleId; taxYear: string; bands: TaxBand[] };

type BandRow = [upperLimit: number | null, marginalPct: number, dividendPct?: number, gainsPct?: number];

/** Band ids are stored with scenarios. They are `<schedule id>-<row index>`, so keep the row order. */
function createSchedule(id: TaxScheduleId, taxYear: string, rows: BandRow[]): TaxSchedule {
  const bands = rows.map(([upperLimit, marginalRatePct, dividendRatePct, gainsRatePct], index) => ({
    id: `${id}-${index}`,
    marginalRatePct,
    lowerLimit: rows[index - 1]?.[0] ?? 0,
    upperLimit,
    dividendRatePct,
    gainsRatePct,
  }));
  return { id, taxYear, bands };
}

/** A band is split in two where a dividend or gains threshold falls inside it. Sources: docs/regions.md. */
// prettier-ignore
export const TAX_SCHEDULES: Record<Region, TaxSchedule[]> = {
  // Rates above 0% include the 2% Medicare levy.
  AU: [createSchedule('AU', '2026-27', [[18_200, 0], [45_000, 17], [135_000, 32], [190_000, 39], [null, 47]])],
  UK: [
    createSchedule('UK', '2026-27', [
      [12_570, 0, 0, 18], [50_270, 20, 10.75, 18], [100_000, 40, 35.75, 24], [125_140, 60, 35.75, 24],
      [null, 45, 39.35, 24],
    ]),
    // Scottish limits apply to income after the personal allowance.
    createSchedule('UK-scotland', '2026-27', [
      [3_967, 19, 10.75, 18], [16_956, 20, 10.75, 18], [31_092, 21, 10.75, 18], [37_700, 42, 10.75, 18],
      [62_430, 42, 35.75, 24], [125_140, 45, 35.75, 24], [null, 48, 39.35, 24],
    ]),
  ],
  US: [
    createSchedule('US-single', '2027', [
      [12_800, 10, 0, 0], [51_050, 12, 0, 0], [52_025, 12, 15, 15], [109_125, 22, 15, 15], [208_325, 24, 15, 15],
      [264_550, 32, 15, 15], [563_200, 35, 15, 15], [661_375, 35, 20, 20], [null, 37, 20, 20],
    ]),
    createSchedule('US-joint', '2027', [
      [25_600, 10, 0, 0], [102_100, 12, 0, 0], [104_050, 12, 15, 15], [218_250, 22, 15, 15], [416_650, 24, 15, 15],
      [529_100, 32, 15, 15], [633_600, 35, 15, 15], [793_650, 35, 20, 20], [null, 37, 20, 20],
    ]),
  ],
  NZ: [createSchedule('NZ', '2026-27', [[15_600, 10.5], [53_500, 17.5], [78_100, 30], [180_000, 33], [null, 39]])],
  CA: [createSchedule('CA', '2027', [[60_044, 14], [120_088, 20.5], [186_157, 26], [265_203, 29], [null, 33]])],
  HK: [createSchedule('HK', '2026/27', [[50_000, 2], [100_000, 6], [150_000, 10], [200_000, 14], [null, 17]])],
  SG: [
    createSchedule('SG', 'YA 2027', [
      [20_000, 0], [30_000, 2], [40_000, 3.5], [80_000, 7], [120_000, 11.5], [160_000, 15], [200_000, 18],
      [240_000, 19], [280_000, 19.5], [320_000, 20], [500_000, 22], [1_000_000, 23], [null, 24],
    ]),
  ],
  NONE: [],
};

export function findTaxBand(region: Region, bandId: string | null): TaxBand | undefined {
  return TAX_SCHEDULES[region].flatMap((schedule) => schedule.bands).find((band) => band.id === bandId);
}
