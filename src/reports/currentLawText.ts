import { calculateEndNetWorth } from '../engine';
import { currentLawLabels } from '../locales/en/resultsReport';
import { deriveScenarioInputs } from '../scenario/inputs';
import { applyCurrentGainsLaw } from '../scenario/tax';
import { type ExportSource, selectOuterEntries } from './exportSource';
import { createHeadlineText } from './headlineText';
import type { MoneyBasis } from './moneyBasis';

/** The headline under the region's current law on gains; null unless the scenario uses the older default. */
export function createCurrentLawText({ content, results, formatter }: ExportSource, moneyBasis: MoneyBasis) {
  const currentLawContent = applyCurrentGainsLaw(content);
  const label = currentLawLabels[content.region];
  if (!currentLawContent || !label) return null;

  const inputs = deriveScenarioInputs(currentLawContent);
  const endNetWorths = selectOuterEntries(results).map(({ debtSplitPct }) => ({
    debtSplitPct,
    endNetWorth: calculateEndNetWorth(inputs, debtSplitPct),
  }));
  return { label, ...createHeadlineText(endNetWorths, inputs, moneyBasis, formatter) };
}
