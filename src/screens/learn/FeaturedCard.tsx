import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import type { Article } from '../../content/types';
import { learnText } from '../../locales/en/learn';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';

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
      <View style={styles.watermark}>
        <Icon name={article.icon} size={132} color="onAccent" />
      </View>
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
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 10,
    padding: SPACING.cardPadding,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.accentFill,
  },
  watermark: { position: 'absolute', right: -6, top: 0, bottom: 0, justifyContent: 'center', opacity: 0.14 },
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  titleBlock: { gap: 2 },
}));
