import { CURRENCY_SYMBOLS } from '../config/currencies';

type ParsedDecimal = { value: number } | { error: 'empty' | 'unreadable' };

/** Only known codes count as a currency, so that "5 mil" is an error and not 5. */
const CURRENCY_CODES = Object.keys(CURRENCY_SYMBOLS).join('|').toLowerCase();
const CURRENCY = `(?:[a-z]{0,3} ?[$£€¥₹]|${CURRENCY_CODES}|r)`;
const NUMBER_PATTERN = new RegExp(
  String.raw`^([-+]?) ?${CURRENCY}? ?([-+]?)([\d.,' ]*\d[.,]?) ?([km]?) ?(?:[%$£€¥₹]|${CURRENCY_CODES})?$`,
);
/** Western (1,234,567) or Indian (12,34,567) grouping, with one kind of separator. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const SUFFIX_EXPONENTS: Record<string, number> = { '': 0, k: 3, m: 6 };
const MAX_TEXT_LENGTH = 64;

/** The index of the decimal mark in `digits`, or -1. A lone separator that could be either follows the device. */
function findDecimalMarkIndex(digits: string, decimalSeparator: string): number {
  const markIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (!GROUPED_INTEGER_PATTERN.test(digits)) return markIndex;
  const isLoneSeparator = digits.indexOf(decimalSeparator) === markIndex;
  return isLoneSeparator ? markIndex : -1;
}

/** Reads a number as people type or paste it: grouped, with a currency or percent sign, or as 300k or 1.2m. */
export function parseDecimal(text: string, decimalSeparator: string): ParsedDecimal {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  if (normalizedText === '') return { error: 'empty' };

  const match = normalizedText.length <= MAX_TEXT_LENGTH && NUMBER_PATTERN.exec(normalizedText);
  if (!match) return { error: 'unreadable' };
  const [, leadingSign, innerSign, digits, suffix] = match;

  const markIndex = findDecimalMarkIndex(digits, decimalSeparator);
  const integerPart = markIndex < 0 ? digits : digits.slice(0, markIndex);
  const fractionPart = markIndex < 0 ? '' : digits.slice(markIndex + 1);
  const isIntegerValid = /^\d*$/.test(integerPart) || GROUPED_INTEGER_PATTERN.test(integerPart);
  const isMarkRepeated = markIndex >= 0 && integerPart.includes(digits[markIndex]);
  if (!isIntegerValid || isMarkRepeated || !/^\d*$/.test(fractionPart) || (leadingSign && innerSign)) {
    return { error: 'unreadable' };
  }

  const magnitude = Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}0e${SUFFIX_EXPONENTS[suffix]}`);
  const isNegative = leadingSign + innerSign === '-' && magnitude > 0;
  return { value: isNegative ? -magnitude : magnitude };
}
