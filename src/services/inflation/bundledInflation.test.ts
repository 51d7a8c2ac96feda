import { REGIONS } from '../../config/regions';
import { fieldSchemas } from '../../scenario/fieldSchemas';
import { bundledInflation } from './bundledInflation';

// Expected values: World Bank series FP.CPI.TOTL.ZG.
it.each([
  ['AU', { country: 'AU', year: 2025, value: 2.87 }],
  ['US', { country: 'US', year: 2024, value: 2.95 }],
  ['NONE', { country: 'WORLD', year: 2025, value: 3.17 }],
])('returns the latest published year for region %s', async (region, expectedFigure) => {
  expect(await bundledInflation.fetchLatestFigure(region)).toEqual(expectedFigure);
});

it.each(REGIONS)('returns a value that the inflation field accepts for region %s', async (region) => {
  const { value } = await bundledInflation.fetchLatestFigure(region);

  expect(fieldSchemas.inflationPct.safeParse(value).success).toBe(true);
});
