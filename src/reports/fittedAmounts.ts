import type { Formatter } from '../utils/formatter';

type AmountFormat = (amount: number) => string;

/** `formatAmount` without the currency, for a table whose caption names it. */
export function omitCurrency(formatAmount: AmountFormat, { currencySymbol }: Formatter): AmountFormat {
  return (amount) => formatAmount(amount).replace(currencySymbol, '').replace('\u00A0', '');
}

/** The most precise format that writes every one of `amounts` in `maxLength` characters, or else the shortest. */
export function selectFittingFormat(
  amounts: number[],
  maxLength: number,
  formatter: Formatter,
): AmountFormat {
  const { formatMoney, formatCompactMoney } = formatter;
  const fittingFormat = [formatMoney, omitCurrency(formatMoney, formatter)].find((formatAmount) =>
    amounts.every((amount) => formatAmount(amount).length <= maxLength),
  );
  return fittingFormat ?? omitCurrency(formatCompactMoney, formatter);
}
