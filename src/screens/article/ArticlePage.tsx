import { useNavigation } from '@react-navigation/native';
import { Fragment, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { ScreenHeader } from '../../components/common/Header';
import { Icon } from '../../components/common/Icon';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { PageIntroduction, Prose } from '../../components/reading/Prose';
import type { HelpTopic } from '../../config/helpTopics';
import { getNextArticle } from '../../content/articleCatalog';
import { calculateReadingMinutes } from '../../content/readingTime';
import type { Article, ProseSection } from '../../content/types';
import { useExampleFormatter } from '../../hooks/useExampleFormatter';
import { learnText } from '../../locales/en/learn';
import type { ScreenProps } from '../../navigation/types';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { ExampleCard } from './ExampleCard';
import { NextArticleLink } from './NextArticleLink';

type MarkedSectionProps = { section: ProseSection; onLayout(event: LayoutChangeEvent): void };

function MarkedSection({ section, onLayout }: MarkedSectionProps) {
  const styles = useStyles();
  const navigation = useNavigation<ScreenProps<'Article'>['navigation']>();
  const labelRef = useRef<View>(null);

  // The system moves screen-reader focus to the top of a screen when its transition ends.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing && labelRef.current)
          AccessibilityInfo.sendAccessibilityEvent(labelRef.current, 'focus');
      }),
    [navigation],
  );

  return (
    <View role="group" aria-label={learnText.markedSection} onLayout={onLayout} style={styles.marked}>
      <View ref={labelRef} accessible style={[layoutStyles.row, styles.markedLabel]}>
        <Icon name="help-circle" size={18} color="accentText" />
        <AppText variant="labelStrong" color="accentText" style={layoutStyles.shrink}>
          {learnText.markedSection}
        </AppText>
      </View>
      <Prose section={section} />
    </View>
  );
}

type ArticlePageProps = {
  article: Article;
  /** The page marks the section for this topic, and opens scrolled to it. */
  topic?: HelpTopic;
};

export function ArticlePage({ article, topic }: ArticlePageProps) {
  const formatter = useExampleFormatter();
  const scrollRef = useRef<ScrollView>(null);
  const [markedSectionY, setMarkedSectionY] = useState<number | null>(null);

  // An effect and not the layout handler, which can run before the native scroll view has its content size.
  useEffect(() => {
    if (markedSectionY === null) return;
    scrollRef.current?.scrollTo({ y: markedSectionY - SPACING.gap, animated: false });
  }, [markedSectionY]);

  return (
    <Screen>
      <ScreenHeader title={article.title} />
      <ScrollBody scrollRef={scrollRef}>
        <PageIntroduction
          caption={learnText.readingTime(calculateReadingMinutes(article, formatter))}
          headline={article.headline}
          introduction={article.introduction}
        />
        {article.sections.map((section) => (
          <Fragment key={section.heading}>
            {topic && section.topics?.includes(topic) ? (
              <MarkedSection
                section={section}
                onLayout={(event) => setMarkedSectionY(event.nativeEvent.layout.y)}
              />
            ) : (
              <Prose section={section} />
            )}
            {section.example && <ExampleCard example={section.example} formatter={formatter} />}
          </Fragment>
        ))}
        <NextArticleLink article={getNextArticle(article)} />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marked: {
    padding: 10,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  markedLabel: { gap: 6, paddingHorizontal: 6, paddingTop: 6 },
}));
