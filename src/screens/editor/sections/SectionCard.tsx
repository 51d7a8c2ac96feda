import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon, type IconName, IconTile } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { editorText } from '../../../locales/en/editor';
import { layoutStyles } from '../../../styles/theme';
import { SPACING } from '../../../styles/tokens';
import { useEditor, useEditorState } from '../editorContext';
import type { FieldName } from '../form/formValues';
import type { DisclosureId, SectionId } from '../form/sectionFields';

function ExampleNote({ names }: { names: FieldName[] }) {
  const { exampleValues } = useEditor();
  const hasExample = useEditorState(({ values }) =>
    names.some((name) => values[name] === exampleValues[name]),
  );
  return (
    hasExample && (
      <AppText variant="caption" color="textSecondary">
        {editorText.exampleNote}
      </AppText>
    )
  );
}

type SectionCardProps = {
  id: SectionId;
  icon: IconName;
  /** The section is marked as an example while any of these fields holds its example value. */
  exampleFields?: FieldName[];
  accessory?: ReactNode;
  children: ReactNode;
};

export function SectionCard({ id, icon, exampleFields, accessory, children }: SectionCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile name={icon} />
        <View style={layoutStyles.fill}>
          <AppText variant="heading" role="heading">
            {editorText.sections[id]}
          </AppText>
          {exampleFields && <ExampleNote names={exampleFields} />}
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

/** The row that shows and hides a section's rare fields. */
export function Disclosure({ id, children }: { id: DisclosureId; children: ReactNode }) {
  const { store } = useEditor();
  const isOpen = useEditorState((state) => state.openDisclosures.includes(id));
  const { title, detail } = editorText.disclosures[id];
  return (
    <>
      <Touchable
        label={title}
        accessibilityHint={detail}
        aria-expanded={isOpen}
        onPress={() => store.getState().toggleDisclosure(id)}
        style={layoutStyles.row}
      >
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong" color="accentText">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="accentText" />
      </Touchable>
      {isOpen && children}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
