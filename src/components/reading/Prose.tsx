import { StyleSheet, View } from 'react-native';

import type { ProseSection } from '../../content/types';
import { layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../common/AppText';

type PageIntroductionProps = { caption: string; headline: string; introduction: string };

export function PageIntroduction({ caption, headline, introduction }: PageIntroductionProps) {
  return (
    <View style={styles.block}>
      <View style={styles.titleBlock}>
        <AppText variant="labelStrong" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="amount" role="heading">
          {headline}
        </AppText>
      </View>
      <AppText style={styles.introduction}>{introduction}</AppText>
    </View>
  );
}

/** A heading, its paragraphs and an optional bulleted list. */
export function Prose({ section }: { section: ProseSection }) {
  return (
    <View style={styles.block}>
      <AppText variant="title" role="heading">
        {section.heading}
      </AppText>
      {section.paragraphs.map((paragraph) => (
        <AppText key={paragraph} style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
      {section.points?.map((point) => (
        <View key={point} style={styles.point}>
          <AppText color="accentText" style={styles.paragraph} aria-hidden>
            •
          </AppText>
          <AppText style={[styles.paragraph, layoutStyles.fill]}>{point}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 10, paddingHorizontal: 6, paddingVertical: 6 },
  titleBlock: { gap: SPACING.tiny, paddingTop: SPACING.tiny },
  introduction: { fontSize: 18, lineHeight: 28 },
  paragraph: { lineHeight: 26 },
  point: { flexDirection: 'row', gap: 10 },
});
