import type { Region } from '../../config/regions';

/** The names of enumerated input values, shared by the editor, the assumptions and exports. */
export const optionText = {
  frequency: { weekly: 'Weekly', fortnightly: 'Fortnightly', monthly: 'Monthly' },
  frequencyPeriod: { weekly: 'a week', fortnightly: 'a fortnight', monthly: 'a month' },
  compounding: { monthly: 'Monthly', semiannual: 'Twice a year' },
  extraPaymentTarget: { loan: 'The loan', offset: 'The offset' },
  releasedOffsetTarget: { invest: 'Invested', cash: 'Kept as cash' },
  lumpSumTarget: {
    strategy: 'Follow the strategy',
    debt: 'Pay down debt',
    invest: 'Invest',
    offset: 'Add to offset',
  },
  capitalGainsMode: {
    none: 'Not taxed',
    discount50: '50% discount',
    inclusion50: '50% inclusion',
    full: 'Taxed in full',
    indexed: 'Gains above inflation',
  },
  taxableAccount: 'Taxable',
  shelteredAccount: {
    AU: 'Super',
    UK: 'ISA',
    US: 'Roth account',
    NZ: 'KiwiSaver',
    CA: 'TFSA',
    HK: 'MPF',
    SG: 'CPF or SRS',
    NONE: 'Tax-advantaged',
  } satisfies Record<Region, string>,
  creditedShare: { AU: 'Franked share', NZ: 'Imputed share' } as Partial<Record<Region, string>>,
};
