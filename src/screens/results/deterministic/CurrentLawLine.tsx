import { useMemo } from 'react';

import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { createReturnTrial } from '../../../engine';
import { useRunScenario } from '../../../hooks/useRunScenario';
import { usePlanAllowances, useSettings } from '../../../hooks/useStores';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { resultsText } from '../../../locales/en/results';
import { currentLawLabels } from '../../../locales/en/resultsReport';
import { getStrategyName } from '../../../locales/en/strategies';
import { getConvertedHeadline } from '../../../reports/headlineText';
import { deriveScenarioInputs } from '../../../scenario/inputs';
import { listSplits, selectOuterEntries } from '../../../scenario/strategies';
import { applyCurrentGainsLaw, rememberGainsRule } from '../../../scenario/tax';
import type { ScenarioContent } from '../../../scenario/types';
import type { RunProps, RunReport } from '../useRunReport';

const text = resultsText.currentLaw;

type CurrentLawLineProps = RunProps & { report: RunReport };

/** The headline under the region's current law on gains, while the scenario uses the default rule. */
export function CurrentLawLine(props: CurrentLawLineProps) {
  const currentLawContent = useMemo(() => applyCurrentGainsLaw(props.run.content), [props.run.content]);
  return currentLawContent && <CurrentLawNotice {...props} content={currentLawContent} />;
}

function CurrentLawNotice({ detail, report, content }: CurrentLawLineProps & { content: ScenarioContent }) {
  const { results, inputs, moneyBasis, formatter, isStale } = report;
  const { runScenario, isRunning } = useRunScenario(detail);
  const updateSettings = useUpdateSettings();
  const currentLawRegions = useSettings((settings) => settings.currentLawRegions);
  const { maxHybridCount } = usePlanAllowances();
  // The cash flows are computed once, so that a step of the return slider only repeats the investments.
  const projectAtReturn = useMemo(() => {
    const splitsPct = selectOuterEntries(listSplits(content.strategies, maxHybridCount));
    return createReturnTrial(deriveScenarioInputs(content), splitsPct);
  }, [content, maxHybridCount]);

  function adoptCurrentLaw() {
    void runScenario(content);
    void updateSettings({ currentLawRegions: rememberGainsRule(currentLawRegions, content.region, true) });
  }

  const shownHeadline = getConvertedHeadline(results, moneyBasis);
  const headline = getConvertedHeadline(
    projectAtReturn(inputs.investment.expectedReturnPct).results,
    moneyBasis,
  );
  const shownHigherSplitPct = shownHeadline.kind === 'difference' ? shownHeadline.higherSplitPct : null;
  const isOrderChanged = headline.kind === 'difference' && headline.higherSplitPct !== shownHigherSplitPct;
  const color = isStale ? 'textSecondary' : 'textPrimary';
  // A stale run's content is older than the saved scenario, so saving it would discard the user's changes.
  const action = isStale ? undefined : { label: text.use, onPress: adoptCurrentLaw, isLoading: isRunning };

  return (
    <Notice action={action}>
      <AppText variant="label" color={color}>
        {currentLawLabels[content.region]}:{' '}
        <AppText variant="labelStrong" color={color}>
          {headline.kind === 'tie' ? text.tie : formatter.formatMoney(headline.amount)}
        </AppText>
        {isOrderChanged && text.nowHigher(getStrategyName(headline.higherSplitPct))}
      </AppText>
    </Notice>
  );
}
