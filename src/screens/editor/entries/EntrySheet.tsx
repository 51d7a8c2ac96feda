import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { editorText } from '../../../locales/en/editor';
import { entryText } from '../../../locales/en/editorEntries';
import { SPACING } from '../../../styles/tokens';

/** What a list passes to the sheet that edits one of its entries. */
export type EntryEditorProps<Entry> = {
  isOpen: boolean;
  /** undefined for a new entry. */
  entry: Entry | undefined;
  otherEntries: Entry[];
  onSave(entry: Entry): void;
  onRemove(): void;
  onClose(): void;
};

type EntrySheetProps = Pick<EntryEditorProps<unknown>, 'isOpen' | 'entry' | 'onRemove' | 'onClose'> & {
  title: string;
  hasChanges: boolean;
  onSubmit(): void;
  children: ReactNode;
};

/** A sheet with Add, or Update and Remove. Closing it with changes asks first. */
export function EntrySheet({
  isOpen,
  entry,
  title,
  hasChanges,
  onSubmit,
  onRemove,
  onClose,
  children,
}: EntrySheetProps) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  useAnnouncement(isConfirmingClose && isOpen ? entryText.discardQuestion : undefined);

  function requestClose() {
    Keyboard.dismiss();
    if (hasChanges) setIsConfirmingClose(true);
    else onClose();
  }

  const footer = isConfirmingClose ? (
    <>
      <AppText variant="bodyStrong" align="center" style={styles.question}>
        {entryText.discardQuestion}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label={editorText.leave.discard}
          variant="dangerText"
          onPress={onClose}
          style={styles.secondary}
        />
        <Button
          label={editorText.leave.keepEditing}
          onPress={() => setIsConfirmingClose(false)}
          style={styles.primary}
        />
      </View>
    </>
  ) : (
    <View style={styles.buttons}>
      {entry !== undefined && (
        <Button label={entryText.remove} variant="dangerText" onPress={onRemove} style={styles.secondary} />
      )}
      <Button
        label={entry === undefined ? entryText.add : entryText.update}
        onPress={onSubmit}
        style={styles.primary}
      />
    </View>
  );
  return (
    <Sheet isOpen={isOpen} title={title} onClose={requestClose} footer={footer}>
      <View style={styles.fields}>{children}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.gap },
  question: { paddingTop: SPACING.gap },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.small },
  primary: { flexGrow: 1 },
  secondary: { paddingHorizontal: SPACING.gutter },
});
