import inflationByCountry from '../../content/data/inflation.json';
import type { InflationSource } from './types';

/** World Bank consumer-price inflation, in percent by country and year. 'WORLD' is the median country. */
export const bundledInflation: InflationSource = {
  async fetchLatestFigure(region) {
    const country = region === 'NONE' ? 'WORLD' : region;
    const valuesByYear: Record<string, number> = inflationByCountry[country];
    const year = Math.max(...Object.keys(valuesByYear).map(Number));
    return { country, year, value: valuesByYear[year] };
  },
};
