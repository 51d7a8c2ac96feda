import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { StrategyMarker } from '../../components/charts/SeriesMarker';
import { AppText, FigureText } from '../../components/common/AppText';
import { usePlanAllowances, useSettings } from '../../hooks/useStores';
import { commonText } from '../../locales/en/common';
import { editorText } from '../../locales/en/editor';
import { getStrategyName } from '../../locales/en/strategies';
import { calculateOuterResults, getHeadline } from '../../scenario/headline';
import { deriveScenarioInputs } from '../../scenario/inputs';
import { listSplits } from '../../scenario/strategies';
import type { Headline, ScenarioContent } from '../../scenario/types';
import { layoutStyles } from '../../styles/theme';
import type { Formatter } from '../../utils/formatter';
import { useEditorFormatter, useEditorState } from './editorContext';

/** From here, whole units do not fit beside Run on the narrowest phone. */
const MIN_COMPACT_AMOUNT = 1e8;

function calculateHeadline(content: ScenarioContent, maxHybridCount: number): Headline {
  const splitsPct = listSplits(content.strategies, maxHybridCount);
  return getHeadline(calculateOuterResults(deriveScenarioInputs(content), splitsPct));
}

type HeadlineText = { caption: string; figure: string; debtSplitPct?: number; spokenSummary?: string };

function describeHeadline(headline: Headline, formatter: Formatter): HeadlineText {
  const text = editorText.footer;
  if (headline.kind === 'tie') return { caption: text.tieCaption, figure: text.tie };
  const isCompact = Math.abs(headline.amount) >= MIN_COMPACT_AMOUNT;
  const amount = (isCompact ? formatter.formatCompactMoney : formatter.formatMoney)(headline.amount);
  if (headline.kind === 'single') {
    return {
      caption: text.netWorth,
      figure: amount,
      debtSplitPct: headline.debtSplitPct,
    };
  }
  const strategyName = getStrategyName(headline.higherSplitPct);
  return {
    caption: text.difference(strategyName),
    figure: `+${amount}`,
    debtSplitPct: headline.higherSplitPct,
    spokenSummary: text.differenceSummary(strategyName, amount),
  };
}

/** The modelled difference, calculated after the keystroke has been drawn. `isCompact` fits the keyboard toolbar. */
export function LiveHeadline({ isCompact }: { isCompact?: boolean }) {
  const formatter = useEditorFormatter();
  const { maxHybridCount } = usePlanAllowances();
  const isTodaysMoney = useSettings((settings) => settings.isTodaysMoney);
  const content = useDeferredValue(
    useEditorState((state) => (state.issues.length === 0 ? state.content : null)),
    null,
  );
  const headline = useMemo(
    () => content && calculateHeadline(content, maxHybridCount),
    [content, maxHybridCount],
  );
  if (!headline) return null;

  const { caption, figure, debtSplitPct, spokenSummary } = describeHeadline(headline, formatter);
  const maxFontSizeMultiplier = isCompact ? 1 : 1.5;
  return (
    <View accessible role="summary" aria-label={spokenSummary} style={isCompact && styles.compact}>
      <View style={[layoutStyles.row, styles.caption]}>
        {debtSplitPct !== undefined && <StrategyMarker debtSplitPct={debtSplitPct} />}
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={layoutStyles.shrink}
        >
          {isTodaysMoney ? commonText.inFutureMoney(caption) : caption}
        </AppText>
      </View>
      <FigureText variant={isCompact ? 'labelStrong' : 'title'} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {figure}
      </FigureText>
    </View>
  );
}

const styles = StyleSheet.create({ compact: { alignItems: 'center' }, caption: { gap: 6 } });
