import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ScreenHeader } from '../../components/common/Header';
import { Touchable } from '../../components/common/Touchable';
import { editorText } from '../../locales/en/editor';
import { createThemedStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { useEditorState, useFormValue } from './editorContext';
import { SECTION_IDS, type SectionId } from './form/sectionFields';

/** How much of the earlier pills stays in view beside the active one. */
const LEADING_PILL_WIDTH = 110;

type SectionPillsProps = { onSelectSection(id: SectionId): void };

/** Links to the sections. The pill of the section in view is filled, and scrolls into view itself. */
function SectionPills({ onSelectSection }: SectionPillsProps) {
  const styles = useStyles();
  const activeSection = useEditorState((state) => state.activeSection);
  const scrollRef = useRef<ScrollView>(null);
  const pillOffsetsRef = useRef(new Map<SectionId, number>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const x = Math.max(0, (pillOffsetsRef.current.get(activeSection) ?? 0) - LEADING_PILL_WIDTH);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [activeSection, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.pills}
    >
      {SECTION_IDS.map((id) => {
        const isActive = id === activeSection;
        return (
          <Touchable
            key={id}
            label={editorText.goToSection(editorText.sections[id])}
            onPress={() => onSelectSection(id)}
            onLayout={({ nativeEvent }) => pillOffsetsRef.current.set(id, nativeEvent.layout.x)}
            style={styles.target}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <AppText
                variant="labelStrong"
                color={isActive ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={1.5}
              >
                {editorText.sections[id]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function EditorHeader({ onSave, onSelectSection }: SectionPillsProps & { onSave(): void }) {
  const styles = useStyles();
  const name = useFormValue('name').trim();
  return (
    <ScreenHeader
      title={name === '' ? editorText.title : name}
      actions={<Button label={editorText.save} variant="text" onPress={onSave} style={styles.save} />}
    >
      <SectionPills onSelectSection={onSelectSection} />
    </ScreenHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  save: { paddingHorizontal: SPACING.small },
  pills: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.tiny },
  target: { justifyContent: 'center' },
  pill: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADII.pill },
  activePill: { backgroundColor: colors.accentFill },
}));
