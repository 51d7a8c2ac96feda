import { type Region, REGION_RULES } from '../../../config/regions';
import { type FieldName, type FormValues, hasChangedValue } from './formValues';

export const SECTION_IDS = [
  'loan',
  'spareCash',
  'lumpSums',
  'investing',
  'tax',
  'horizon',
  'strategies',
  'details',
] as const;
export type SectionId = (typeof SECTION_IDS)[number];

const DISCLOSURE_IDS = ['loan', 'investing', 'tax'] as const;
export type DisclosureId = (typeof DISCLOSURE_IDS)[number];

const RARE_FIELDS: Record<DisclosureId, FieldName[]> = {
  loan: [
    'offsetBalance',
    'rateChanges',
    'hasOverpaymentCap',
    'capLimit',
    'capEnd',
    'acceleratedRepayment',
    'compounding',
    'extraPaymentTarget',
    'releasedOffsetTarget',
  ],
  investing: ['volatilityPct', 'reinvestIncome'],
  tax: ['incomeTaxable', 'dividendCreditOverridePct', 'capitalGainsMode', 'capitalGainsRateOverridePct'],
};

/** The disclosure row that holds `name` in `region`; undefined when the field is always shown. */
export function findDisclosure(name: FieldName, region: Region): DisclosureId | undefined {
  if (name === 'offsetBalance' && REGION_RULES[region].isOffsetCommon) return undefined;
  if (name === 'compounding' && region === 'CA') return undefined;
  return DISCLOSURE_IDS.find((id) => RARE_FIELDS[id].includes(name));
}

/** The disclosure rows that hold a value other than the default of `values.region`. */
export function listCustomizedDisclosures(values: FormValues, examples: FormValues): DisclosureId[] {
  const { incomeTaxable, capitalGainsMode, currentLawGainsMode } = REGION_RULES[values.region];
  // Either gains rule counts as a default, because both are shown outside the disclosure row.
  const defaultGainsMode =
    values.capitalGainsMode === currentLawGainsMode ? currentLawGainsMode : capitalGainsMode;
  const defaults = { ...examples, incomeTaxable, capitalGainsMode: defaultGainsMode };
  return DISCLOSURE_IDS.filter((id) =>
    RARE_FIELDS[id].some(
      (name) => findDisclosure(name, values.region) === id && hasChangedValue(values, defaults, name),
    ),
  );
}
