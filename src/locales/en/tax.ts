import type { Region } from '../../config/regions';
import { TAX_SCHEDULES, type TaxBand, type TaxSchedule, type TaxScheduleId } from '../../config/taxBands';
import { getEffectiveTaxRates, type ScenarioInputs } from '../../engine';
import type { Formatter } from '../../utils/formatter';

/** What each region's tax settings leave out. Sources: docs/regions.md. */
export const regionOmissions: Record<Region, string> = {
  AU: 'Leaves out refunds of excess franking credits, the lower Medicare levy on low incomes, any tax inside super, and contribution caps.',
  UK: 'Leaves out the yearly tax-free allowances for dividends and gains, any tax on pensions, and the yearly ISA limit.',
  US: 'Federal tax only. Leaves out state tax, the extra 3.8% on high incomes, any tax on retirement accounts, and contribution limits.',
  NZ: 'Leaves out the PIE rate, any tax inside KiwiSaver, and the yearly tax on a deemed return from foreign shares.',
  CA: 'The bands are federal only. Provincial tax is extra and large: to include it, type your combined rate. Leaves out the basic personal amount, dividend tax credits, any tax on pension accounts, and contribution limits.',
  HK: 'Leaves out allowances, the standard-rate cap on tax, and the limits on deducting home loan interest.',
  SG: 'Leaves out tax on gains from trading, any tax on CPF or SRS accounts, and contribution limits.',
  NONE: 'No country’s rules are applied. Nothing is taxed until you enter a rate and switch on tax on income or gains under More tax details.',
};

const taxScheduleNames: Record<TaxScheduleId, string> = {
  AU: 'Taxable income, Medicare levy included',
  UK: 'Income, outside Scotland',
  'UK-scotland': 'Income after allowance, Scotland',
  'US-single': 'Federal taxable income, single',
  'US-joint': 'Federal taxable income, filing jointly',
  NZ: 'Taxable income',
  CA: 'Taxable income, federal tax only',
  HK: 'Income after allowances',
  SG: 'Taxable income',
};

/** 'Income, outside Scotland (2026-27)' */
export function describeTaxSchedule(schedule: TaxSchedule): string {
  return `${taxScheduleNames[schedule.id]} (${schedule.taxYear})`;
}

/** '$45,001 to $135,000'. `formatter` must be in the region's own currency. */
export function describeIncomeRange({ lowerLimit, upperLimit }: TaxBand, { formatMoney }: Formatter): string {
  if (upperLimit === null) return `Over ${formatMoney(lowerLimit)}`;
  if (lowerLimit === 0) return `Up to ${formatMoney(upperLimit)}`;
  return `${formatMoney(lowerLimit + 1)} to ${formatMoney(upperLimit)}`;
}

/**
 * '$45,001 to $135,000 (2026-27)', with the schedule's name where `region` has several; null for a typed rate.
 * `formatter` must be in the region's own currency.
 */
export function describeTaxBand(region: Region, bandId: string | null, formatter: Formatter): string | null {
  const schedules = TAX_SCHEDULES[region];
  for (const schedule of schedules) {
    const band = schedule.bands.find(({ id }) => id === bandId);
    if (!band) continue;
    const incomeRange = describeIncomeRange(band, formatter);
    return schedules.length > 1
      ? `${describeTaxSchedule(schedule)}: ${incomeRange}`
      : `${incomeRange} (${schedule.taxYear})`;
  }
  return null;
}

/** 'Income taxed at 13%, gains at 19.5%' */
export function describeEffectiveTaxRates(inputs: ScenarioInputs, { formatPercent }: Formatter): string {
  const { incomeRatePct, gainsRatePct } = getEffectiveTaxRates(inputs);
  const gains = inputs.tax.capitalGainsMode === 'indexed' ? 'gains above inflation' : 'gains';
  if (incomeRatePct === 0 && gainsRatePct === 0) return 'Income and gains not taxed';
  if (incomeRatePct === 0) return `Income not taxed, ${gains} taxed at ${formatPercent(gainsRatePct)}`;

  const income = `Income taxed at ${formatPercent(incomeRatePct)}`;
  return gainsRatePct === 0
    ? `${income}, gains not taxed`
    : `${income}, ${gains} at ${formatPercent(gainsRatePct)}`;
}
