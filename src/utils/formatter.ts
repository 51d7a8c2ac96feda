import { I18n } from 'i18n-js';

import { CURRENCY_SYMBOLS, type CurrencyDisplay } from '../config/currencies';

export type FormatterOptions = {
  decimalSeparator: string;
  groupingSeparator: string;
  currency: string;
  currencyDisplay: CurrencyDisplay;
};

export type Formatter = ReturnType<typeof createFormatter>;

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';
/** `formatMoney` abbreviates from here, where whole units stop fitting a phone's width. */
const MAX_UNABBREVIATED_AMOUNT = 1e10;
const CENTS_PER_UNIT = 100;
const MAGNITUDE_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

const i18n = new I18n();

export function createFormatter(options: FormatterOptions) {
  const { currency, currencyDisplay, decimalSeparator } = options;
  const knownSymbol = currencyDisplay === 'code' ? undefined : CURRENCY_SYMBOLS[currency]?.[currencyDisplay];
  const currencyPrefix = knownSymbol ?? currency + NO_BREAK_SPACE;
  const separators = { delimiter: options.groupingSeparator, separator: decimalSeparator };

  const formatMagnitude = (value: number, maxFractionDigits: number) =>
    i18n.numberToDelimited(Number(Math.abs(value).toFixed(maxFractionDigits)), separators);

  /** A value that rounds to zero has no sign. */
  const addSign = (value: number, text: string, plusSign = '') => {
    if (!/[1-9]/.test(text)) return text;
    return (value < 0 ? MINUS_SIGN : plusSign) + text;
  };

  const abbreviateMagnitude = (amount: number, significantDigits: number) => {
    const rounded = Number(Math.round(Math.abs(amount)).toPrecision(significantDigits));
    const suffixIndex = MAGNITUDE_SUFFIXES.findLastIndex(
      (_, index) => index === 0 || rounded >= 1000 ** index,
    );
    return (
      formatMagnitude(rounded / 1000 ** suffixIndex, significantDigits) + MAGNITUDE_SUFFIXES[suffixIndex]
    );
  };

  /** Does without i18n-js's `numberToCurrency`, which takes four times as long as `numberToDelimited`. */
  const formatExactMagnitude = (amount: number) => {
    if (Number.isInteger(amount)) return formatMagnitude(amount, 0);
    // `toPrecision` removes the binary error that would round 1.005 down.
    const totalCents = Math.round(Number((Math.abs(amount) * CENTS_PER_UNIT).toPrecision(15)));
    const centsText = String(totalCents % CENTS_PER_UNIT).padStart(2, '0');
    return formatMagnitude(Math.floor(totalCents / CENTS_PER_UNIT), 0) + decimalSeparator + centsText;
  };

  const formatUnsignedMoney = (amount: number) =>
    currencyPrefix +
    (Math.abs(amount) < MAX_UNABBREVIATED_AMOUNT
      ? formatMagnitude(amount, 0)
      : abbreviateMagnitude(amount, 4));
  const formatUnsignedCompactMoney = (amount: number) => currencyPrefix + abbreviateMagnitude(amount, 3);
  const formatNumber = (value: number, maxFractionDigits = 0) =>
    addSign(value, formatMagnitude(value, maxFractionDigits));

  return {
    currency,
    currencySymbol: knownSymbol ?? currency,
    decimalSeparator,
    /** 1,234.5: grouped, without trailing zeros. `parseDecimal` reads it back. */
    formatNumber,
    /** 7.25% for 7.25. */
    formatPercent: (valuePct: number, maxFractionDigits = 2) =>
      `${formatNumber(valuePct, maxFractionDigits)}%`,
    /** $1,058,803 */
    formatMoney: (amount: number) => addSign(amount, formatUnsignedMoney(amount)),
    /** +$49,425 */
    formatSignedMoney: (amount: number) => addSign(amount, formatUnsignedMoney(amount), '+'),
    /** $1.06M */
    formatCompactMoney: (amount: number) => addSign(amount, formatUnsignedCompactMoney(amount)),
    /** +$49.4k */
    formatSignedCompactMoney: (amount: number) => addSign(amount, formatUnsignedCompactMoney(amount), '+'),
    /** $1,200.50 or $1,200: an entered amount, with its cents when it has any. */
    formatExactMoney: (amount: number) => addSign(amount, currencyPrefix + formatExactMagnitude(amount)),
  };
}
