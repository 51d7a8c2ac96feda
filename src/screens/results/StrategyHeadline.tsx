import { AppText } from '../../components/common/AppText';
import { StrategyMarker } from '../../components/charts/SeriesMarker';
import { ResultHeadline } from '../../components/results/ResultHeadline';
import { getStrategyName } from '../../locales/en/strategies';
import type { HeadlineText } from '../../reports/headlineText';

/** A headline whose sentence opens with its strategy's marker and emphasised name. */
export function StrategyHeadline({ headline, isStale }: { headline: HeadlineText; isStale: boolean }) {
  const { caption, figure, sentence, subjectSplitPct } = headline;
  const name = subjectSplitPct === null ? '' : getStrategyName(subjectSplitPct);
  return (
    <ResultHeadline caption={caption} figure={figure} isStale={isStale}>
      {subjectSplitPct !== null && (
        <AppText variant="bodyStrong" color={isStale ? 'textSecondary' : 'textPrimary'}>
          <StrategyMarker debtSplitPct={subjectSplitPct} isStale={isStale} /> {name}
        </AppText>
      )}
      {sentence.slice(name.length)}
    </ResultHeadline>
  );
}
