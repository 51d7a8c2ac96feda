/** The values of each enumerated input, in display order. */
export const FREQUENCIES = ['weekly', 'fortnightly', 'monthly'] as const;
export const COMPOUNDING_MODES = ['monthly', 'semiannual'] as const;
export const EXTRA_PAYMENT_TARGETS = ['loan', 'offset'] as const;
export const RELEASED_OFFSET_TARGETS = ['invest', 'cash'] as const;
export const OVERPAYMENT_CAP_KINDS = ['percent', 'amount'] as const;
export const LUMP_SUM_TARGETS = ['strategy', 'debt', 'invest', 'offset'] as const;
export const ACCOUNT_TYPES = ['taxable', 'sheltered'] as const;
export const CAPITAL_GAINS_MODES = ['none', 'discount50', 'inclusion50', 'full', 'indexed'] as const;
