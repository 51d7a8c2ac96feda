import Papa from 'papaparse';

import { MONTHS_PER_YEAR } from '../engine';
import usEquityMonthly from './data/usEquityMonthly.json';

export type MarketHistory = {
  /** The months of the first and last of `realGrossReturns`. */
  firstYearMonth: string;
  /** Monthly US share returns with dividends, after the inflation of the time: 1.01 is a gain of 1%. */
  realGrossReturns: readonly number[];
};

/** `annualDividend` is a yearly amount per index unit. */
type CsvRow = [yearMonth: string, price: string, annualDividend: string, cpi: string];

/** `(price + annualDividend / 12) / previousPrice`, divided by `cpi / previousCpi`. */
function calculateRealGrossReturn(previousRow: CsvRow, row: CsvRow): number {
  const [, previousPrice, , previousCpi] = previousRow;
  const [, price, annualDividend, cpi] = row;
  const grossReturn = (Number(price) + Number(annualDividend) / MONTHS_PER_YEAR) / Number(previousPrice);
  return grossReturn / (Number(cpi) / Number(previousCpi));
}

function parseMarketHistory(csv: string): MarketHistory {
  const { data } = Papa.parse<CsvRow>(csv, { delimiter: ',', newline: '\n', skipEmptyLines: true });
  // The first row after the header has no previous price, so it gives no return.
  const rows = data.slice(1);
  return {
    firstYearMonth: rows[1][0],
    realGrossReturns: rows.slice(1).map((row, index) => calculateRealGrossReturn(rows[index], row)),
  };
}

let cachedHistory: MarketHistory | undefined;

/** The data ships as one string, so that start-up builds no rows. The first call parses it. */
export function loadMarketHistory(): MarketHistory {
  cachedHistory ??= parseMarketHistory(usEquityMonthly.csv);
  return cachedHistory;
}
