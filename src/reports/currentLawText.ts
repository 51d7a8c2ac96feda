import { currentLawLabels, defaultGainsRuleNotes } from '../locales/en/resultsReport';
import { calculateOuterResults } from '../scenario/headline';
import { deriveScenarioInputs } from '../scenario/inputs';
import { applyCurrentGainsLaw } from '../scenario/tax';
import type { ScenarioContent } from '../scenario/types';
import type { ExportSource } from './exportSource';
import { createHeadlineText } from './headlineText';
import type { MoneyBasis } from './moneyBasis';

/** The headline under the region's current law on gains; null unless the scenario uses the older default. */
export function createCurrentLawText({ content, results, formatter }: ExportSource, moneyBasis: MoneyBasis) {
  const currentLawContent = applyCurrentGainsLaw(content);
  const label = currentLawLabels[content.region];
  if (!currentLawContent || !label) return null;

  const inputs = deriveScenarioInputs(currentLawContent);
  const endNetWorths = calculateOuterResults(
    inputs,
    results.map((result) => result.debtSplitPct),
  );
  return { label, ...createHeadlineText(endNetWorths, inputs, moneyBasis, formatter) };
}

/** For a screen that does not give the figure under current law; undefined when `content` follows that law. */
export function describeDefaultGainsRule(content: ScenarioContent): string | undefined {
  return applyCurrentGainsLaw(content) ? defaultGainsRuleNotes[content.region] : undefined;
}
