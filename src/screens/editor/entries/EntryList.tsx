import { range, sort } from 'd3-array';
import { type ComponentType, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { DividedList } from '../../../components/common/Rows';
import { Touchable } from '../../../components/common/Touchable';
import { entryText } from '../../../locales/en/editorEntries';
import { layoutStyles } from '../../../styles/theme';
import { SPACING } from '../../../styles/tokens';
import { useEditorState } from '../editorContext';
import { collectEntryErrors, type ListName } from '../form/entryErrors';
import type { EntryEditorProps } from './EntrySheet';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 25;

type EntryDescription = { title: string; detail?: string };

function EntryRow({ title, detail, error, onPress }: EntryDescription & { error?: string; onPress(): void }) {
  return (
    <Touchable
      label={[title, detail, error].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[layoutStyles.row, styles.row]}
    >
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
        {error !== undefined && (
          <AppText variant="caption" color="danger">
            {error}
          </AppText>
        )}
      </View>
      {error !== undefined && <Icon name="alert-circle" size={18} color="danger" />}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

type EntryListProps<Entry> = {
  name: ListName;
  entries: Entry[];
  maxCount: number;
  text: { add: string; empty: string };
  getDate(entry: Entry): string;
  describeEntry(entry: Entry): EntryDescription;
  EntryEditor: ComponentType<EntryEditorProps<Entry>>;
  onChange(entries: Entry[]): void;
};

/** One opening of the sheet. It keeps the list as it was then, so a repeated tap makes the same change once. */
type EditSession<Entry> = { key: number; index: number; entries: Entry[]; isOpen: boolean };

/** Compact rows in date order, invalid ones first. Only the first few and the last edited one are rendered. */
export function EntryList<Entry>(props: EntryListProps<Entry>) {
  const { name, entries, maxCount, text, getDate, describeEntry, EntryEditor, onChange } = props;
  const errors = useEditorState(useShallow((state) => collectEntryErrors(state.issues, name)));
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [session, setSession] = useState<EditSession<Entry> | null>(null);

  const getSortKey = (index: number) => (errors[index] === undefined ? '1' : '0') + getDate(entries[index]);
  const visibleIndexes = sort(range(entries.length), getSortKey).filter(
    (index, position) => position < rowCount || index === session?.index,
  );
  const hiddenCount = entries.length - visibleIndexes.length;

  function openEntry(index: number) {
    Keyboard.dismiss();
    setSession({ key: (session?.key ?? 0) + 1, index, entries, isOpen: true });
  }

  function renderEntryEditor({ key, index, entries: originalEntries, isOpen }: EditSession<Entry>) {
    const [before, after] = [originalEntries.slice(0, index), originalEntries.slice(index + 1)];
    const closeSheet = () => setSession({ key, index, entries: originalEntries, isOpen: false });
    function replaceEntry(...replacements: Entry[]) {
      onChange([...before, ...replacements, ...after]);
      closeSheet();
    }
    return (
      <EntryEditor
        key={key}
        isOpen={isOpen}
        entry={originalEntries[index]}
        otherEntries={[...before, ...after]}
        onSave={replaceEntry}
        onRemove={() => replaceEntry()}
        onClose={closeSheet}
      />
    );
  }

  return (
    <View style={styles.list}>
      {entries.length === 0 ? (
        <AppText variant="label" color="textSecondary">
          {text.empty}
        </AppText>
      ) : (
        <DividedList>
          {visibleIndexes.map((index) => (
            <EntryRow
              key={index}
              {...describeEntry(entries[index])}
              error={errors[index]}
              onPress={() => openEntry(index)}
            />
          ))}
        </DividedList>
      )}
      {hiddenCount > 0 && (
        <Button
          label={entryText.showMore(hiddenCount)}
          variant="text"
          isCompact
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
      {entries.length < maxCount ? (
        <Button
          label={text.add}
          variant="secondary"
          icon="add"
          isCompact
          onPress={() => openEntry(entries.length)}
        />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {entryText.limitReached(maxCount)}
        </AppText>
      )}
      {session && renderEntryEditor(session)}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.small }, row: { paddingVertical: SPACING.small } });
