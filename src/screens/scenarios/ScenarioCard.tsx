import { useWindowDimensions, View } from 'react-native';

import { StrategyMarker } from '../../components/charts/SeriesMarker';
import { Sparkline } from '../../components/charts/Sparkline';
import { AppText, FigureText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/Button';
import { Badge } from '../../components/common/Notice';
import { RegionDisc } from '../../components/regions/RegionDisc';
import { useFormatter } from '../../hooks/useFormatter';
import { useEntitlement, useSettings } from '../../hooks/useStores';
import { commonText } from '../../locales/en/common';
import { regionNames } from '../../locales/en/regions';
import { scenariosText } from '../../locales/en/scenarios';
import { getStrategyName } from '../../locales/en/strategies';
import type { Headline, ScenarioSummary } from '../../scenario/types';
import { getStrategyStyle } from '../../styles/seriesStyles';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { formatInstantDate } from '../../utils/dates';
import type { Formatter } from '../../utils/formatter';
import { TapTarget } from './TapTarget';

const SPARKLINE_WIDTH_FRACTION = 0.2;
const MAX_SPARKLINE_WIDTH = 140;

type HeadlineText = { caption: string; figure: string; debtSplitPct?: number };

function describeHeadline(headline: Headline | undefined, formatter: Formatter): HeadlineText {
  switch (headline?.kind) {
    case undefined:
      return { caption: scenariosText.notRunHint, figure: scenariosText.notRun };
    case 'tie':
      return { caption: scenariosText.modelledNetWorth, figure: scenariosText.tie };
    case 'single':
      return {
        caption: scenariosText.modelledNetWorth,
        figure: formatter.formatMoney(headline.amount),
        debtSplitPct: headline.debtSplitPct,
      };
    case 'difference':
      return {
        caption: scenariosText.higherNetWorth,
        figure: formatter.formatSignedMoney(headline.amount),
        debtSplitPct: headline.higherSplitPct,
      };
  }
}

type ScenarioCardProps = { summary: ScenarioSummary; onOpen(): void; onOpenMenu(): void };

export function ScenarioCard({ summary, onOpen, onOpenMenu }: ScenarioCardProps) {
  const styles = useStyles();
  const { name, region } = summary;
  const isFreePlan = useEntitlement((state) => state.entitlement === 'free');
  const isTodaysMoney = useSettings((settings) => settings.isTodaysMoney);
  const run = summary.run && isFreePlan ? { ...summary.run, ...summary.run.freePlan } : summary.run;
  const sparklineWidth = Math.min(
    MAX_SPARKLINE_WIDTH,
    useWindowDimensions().width * SPARKLINE_WIDTH_FRACTION,
  );
  const { figure, debtSplitPct, ...text } = describeHeadline(run?.headline, useFormatter(run?.currency));
  const caption =
    isTodaysMoney && debtSplitPct !== undefined ? commonText.inFutureMoney(text.caption) : text.caption;
  const strategyName = debtSplitPct === undefined ? undefined : getStrategyName(debtSplitPct);
  const date = run
    ? scenariosText.runDate(formatInstantDate(run.runAt))
    : scenariosText.savedDate(formatInstantDate(summary.updatedAt));
  const label = [
    name,
    regionNames[region],
    date,
    caption,
    figure,
    strategyName,
    run?.isStale && scenariosText.stale,
  ];

  return (
    <View>
      <TapTarget label={label.filter(Boolean).join(', ')} onTap={onOpen} style={styles.card}>
        <View style={styles.titleRow}>
          <RegionDisc region={region} />
          <View style={layoutStyles.fill}>
            <AppText variant="heading" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {regionNames[region]} · {date}
            </AppText>
          </View>
        </View>
        <View style={styles.resultRow}>
          <View style={layoutStyles.fill}>
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
            <View style={styles.figureRow}>
              <FigureText variant="title" color={run && !run.isStale ? 'textPrimary' : 'textSecondary'}>
                {figure}
              </FigureText>
              {debtSplitPct !== undefined && (
                <View style={styles.strategy}>
                  <StrategyMarker debtSplitPct={debtSplitPct} isStale={run?.isStale} />
                  <AppText variant="label" color="textSecondary">
                    {strategyName}
                  </AppText>
                </View>
              )}
            </View>
          </View>
          {run?.isStale && <Badge icon="refresh" label={scenariosText.stale} />}
          {run && !run.isStale && debtSplitPct !== undefined && (
            <Sparkline
              values={run.points}
              color={getStrategyStyle(debtSplitPct).color}
              width={sparklineWidth}
            />
          )}
        </View>
      </TapTarget>
      {/* A sibling of the card, so that a screen reader can reach it separately. */}
      <View style={styles.menu}>
        <IconButton
          icon="ellipsis-horizontal"
          size={20}
          color="textSecondary"
          label={scenariosText.menu(name)}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: SPACING.cardPadding,
    gap: SPACING.gap,
    borderRadius: RADII.listCard,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingRight: MIN_TOUCH_SIZE - SPACING.gap,
  },
  resultRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.small },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  strategy: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  menu: { position: 'absolute', top: SPACING.cardPadding, right: SPACING.small },
}));
