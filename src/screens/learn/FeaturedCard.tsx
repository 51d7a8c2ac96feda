import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import type { Article } from '../../content/types';
import { learnText } from '../../locales/en/learn';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { ThreePathsDrawing } from './ThreePathsDrawing';

type FeaturedCardProps = { article: Article; readingMinutes: number; onPress(): void };

export function FeaturedCard({ article, readingMinutes, onPress }: FeaturedCardProps) {
  const styles = useStyles();
  const readingTime = learnText.readingTime(readingMinutes);
  return (
    <Touchable
      label={`${learnText.startHere}: ${article.title}, ${readingTime}`}
      accessibilityHint={article.headline}
      onPress={() => onPress()}
      style={styles.card}
    >
      <View style={styles.textColumn}>
        <View style={styles.badge}>
          <AppText variant="captionStrong" color="accentText">
            {learnText.startHere}
          </AppText>
        </View>
        <View style={styles.titleBlock}>
          <AppText variant="title" color="onAccent">
            {article.title}
          </AppText>
          <AppText variant="label" color="onAccent">
            {article.headline}
          </AppText>
        </View>
        <View style={layoutStyles.row}>
          <AppText variant="labelStrong" color="onAccent" style={layoutStyles.shrink}>
            {readingTime}
          </AppText>
          <Icon name="arrow-forward" size={16} color="onAccent" />
        </View>
      </View>
      <ThreePathsDrawing />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.cardPadding,
    borderRadius: RADII.card,
    backgroundColor: colors.accentFill,
  },
  textColumn: { flex: 1, gap: 10 },
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  titleBlock: { gap: 2 },
}));
