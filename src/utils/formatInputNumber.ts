import type { Formatter } from './formatter';

/** The shortest fraction digits that identify `magnitude`, without exponent notation. */
function getFractionDigits(magnitude: number): string {
  const [mantissa, exponentText] = magnitude.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const exponent = Number(exponentText);
  return exponent < 0 ? '0'.repeat(-exponent - 1) + digits : digits.slice(exponent + 1);
}

/** Grouped like `formatNumber`, but never rounded: `parseDecimal` reads back exactly `value`. */
export function formatInputNumber(value: number, { formatNumber, decimalSeparator }: Formatter): string {
  const magnitude = Math.abs(value);
  const fractionDigits = getFractionDigits(magnitude);
  const fraction = fractionDigits === '' ? '' : decimalSeparator + fractionDigits;
  return (value < 0 ? '−' : '') + formatNumber(Math.trunc(magnitude)) + fraction;
}
