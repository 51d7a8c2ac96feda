import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { ScreenHeader } from '../../components/common/Header';
import { PillSelector } from '../../components/common/Selectors';
import { editorText } from '../../locales/en/editor';
import { SPACING } from '../../styles/tokens';
import { useEditorState, useFormValue } from './editorContext';
import { SECTION_IDS, type SectionId } from './form/sectionFields';

const SECTION_OPTIONS = SECTION_IDS.map((id) => ({
  value: id,
  label: editorText.sections[id],
  spokenLabel: editorText.goToSection(editorText.sections[id]),
}));

type SectionPillsProps = { onSelectSection(id: SectionId): void };

/** Links to the sections. The pill of the section in view is selected. */
function SectionPills({ onSelectSection }: SectionPillsProps) {
  const activeSection = useEditorState((state) => state.activeSection);
  return (
    <View style={styles.pills}>
      <PillSelector
        label={editorText.sectionsLabel}
        options={SECTION_OPTIONS}
        value={activeSection}
        onChange={onSelectSection}
        inset={SPACING.gutter}
      />
    </View>
  );
}

export function EditorHeader({ onSave, onSelectSection }: SectionPillsProps & { onSave(): void }) {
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

const styles = StyleSheet.create({
  save: { paddingHorizontal: SPACING.small },
  pills: { paddingBottom: SPACING.tiny },
});
