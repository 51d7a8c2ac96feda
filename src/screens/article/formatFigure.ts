import type { FigureUnit } from '../../content/types';
import { MONTHS_PER_YEAR } from '../../engine';
import { learnText } from '../../locales/en/learn';
import type { Formatter } from '../../utils/formatter';

export function formatFigure(value: number, unit: FigureUnit, formatter: Formatter): string {
  switch (unit) {
    case 'money':
      return formatter.formatMoney(value);
    case 'signedMoney':
      return formatter.formatSignedMoney(value);
    case 'percent':
      return formatter.formatPercent(value);
    case 'fraction':
      return formatter.formatPercent(value * 100, 0);
    case 'months':
      return learnText.example.years(formatter.formatNumber(value / MONTHS_PER_YEAR, 1));
    case 'count':
      return formatter.formatNumber(value);
  }
}
