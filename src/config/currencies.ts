export const CURRENCY_DISPLAYS = ['symbol', 'prefixed', 'code'] as const;
export type CurrencyDisplay = (typeof CURRENCY_DISPLAYS)[number];

export const FALLBACK_CURRENCY = 'USD';

/** The currencies that the editor offers. Any other ISO 4217 code is displayed as the code. */
export const CURRENCY_SYMBOLS: Record<string, { symbol: string; prefixed: string } | undefined> = {
  AUD: { symbol: '$', prefixed: 'A$' },
  GBP: { symbol: '£', prefixed: '£' },
  USD: { symbol: '$', prefixed: 'US$' },
  NZD: { symbol: '$', prefixed: 'NZ$' },
  CAD: { symbol: '$', prefixed: 'C$' },
  HKD: { symbol: '$', prefixed: 'HK$' },
  SGD: { symbol: '$', prefixed: 'S$' },
  EUR: { symbol: '€', prefixed: '€' },
  JPY: { symbol: '¥', prefixed: 'JP¥' },
  CNY: { symbol: '¥', prefixed: 'CN¥' },
  INR: { symbol: '₹', prefixed: '₹' },
  ZAR: { symbol: 'R', prefixed: 'R' },
};
