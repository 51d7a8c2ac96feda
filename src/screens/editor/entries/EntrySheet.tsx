import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { editorText } from '../../../locales/en/editor';
import { entryText } from '../../../locales/en/editorEntries';
import { layoutStyles } from '../../../styles/theme';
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

  function requestClose() {
    Keyboard.dismiss();
    if (hasChanges) setIsConfirmingClose(true);
    else onClose();
  }

  const footer = isConfirmingClose ? (
    <>
      <AppText variant="bodyStrong" role="alert" align="center" style={styles.question}>
        {entryText.discardQuestion}
      </AppText>
      <View style={layoutStyles.row}>
        <Button
          label={editorText.leave.discard}
          variant="dangerText"
          onPress={onClose}
          style={styles.secondary}
        />
        <Button
          label={editorText.leave.keepEditing}
          onPress={() => setIsConfirmingClose(false)}
          style={layoutStyles.fill}
        />
      </View>
    </>
  ) : (
    <View style={layoutStyles.row}>
      {entry !== undefined && (
        <Button label={entryText.remove} variant="dangerText" onPress={onRemove} style={styles.secondary} />
      )}
      <Button
        label={entry === undefined ? entryText.add : entryText.update}
        onPress={onSubmit}
        style={layoutStyles.fill}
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
  secondary: { paddingHorizontal: SPACING.gutter },
});
