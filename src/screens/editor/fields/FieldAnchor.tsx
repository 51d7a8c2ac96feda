import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { useEditor, useEditorState } from '../editorContext';
import type { FieldName } from '../form/formValues';

type FieldAnchorProps = { name: FieldName; onReveal?(): void; children: ReactNode };

/** Scrolls its field into view when the footer or Save leads to `name`. */
export function FieldAnchor({ name, onReveal, children }: FieldAnchorProps) {
  const { store, scrollToView } = useEditor();
  const viewRef = useRef<View>(null);
  const isRevealed = useEditorState((state) => state.revealedField === name);

  const revealField = useEffectEvent(() => {
    if (viewRef.current) scrollToView(viewRef.current);
    onReveal?.();
    store.setState({ revealedField: null });
  });
  useEffect(() => {
    if (isRevealed) revealField();
  }, [isRevealed]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
