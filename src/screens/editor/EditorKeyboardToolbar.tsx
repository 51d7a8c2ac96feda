import { StyleSheet, View } from 'react-native';
import { KeyboardToolbar, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '../../locales/en/common';
import { useEditorState } from './editorContext';
import { LiveHeadline } from './LiveHeadline';

/** The toolbar, the gap under it on iOS 26, and the part of an input below its caret. */
const FIXED_CLEARANCE = 80;
/** Two lines of an error message, at a font scale of 1. */
const ERROR_HEIGHT = 40;

/** The distance from the keyboard to the caret that keeps the focused field and its error in view. */
export function getKeyboardClearance(fontScale: number): number {
  return FIXED_CLEARANCE + ERROR_HEIGHT * fontScale;
}

/** Previous, Next and Done, which the iOS decimal pad lacks, and the figure of the footer that it covers. */
export function EditorKeyboardToolbar() {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const shouldShowHeadline = useEditorState((state) => isKeyboardVisible && state.issues.length === 0);
  // It stays mounted while hidden, so that it receives the focus event that precedes the keyboard.
  return (
    <View style={[styles.overlay, !isKeyboardVisible && styles.hidden]}>
      <KeyboardToolbar insets={insets}>
        <KeyboardToolbar.Prev />
        <KeyboardToolbar.Next />
        <KeyboardToolbar.Content>{shouldShowHeadline && <LiveHeadline isCompact />}</KeyboardToolbar.Content>
        <KeyboardToolbar.Done text={commonText.done} />
      </KeyboardToolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
