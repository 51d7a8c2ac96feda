import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { editorText } from '../../locales/en/editor';
import { useEditorState } from './editorContext';
import type { EditorActions } from './useEditorActions';

/** Intercepts the header's Back, Android Back and iOS swipe-back while there are unsaved changes. */
export function LeaveGuard({ actions }: { actions: EditorActions }) {
  const navigation = useNavigation();
  const isDirty = useEditorState((state) => state.isDirty);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const closeSheet = () => setBlockedAction(null);
  const { closeThenRun, runDeferredAction } = useDeferredAction(closeSheet);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (actions.isLeaving()) return navigation.dispatch(action);
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  function resolveWith(resolveAction: (action: NavigationAction) => void) {
    if (blockedAction) closeThenRun(() => resolveAction(blockedAction));
  }

  const text = editorText.leave;
  const footer = (
    <>
      <Button label={editorText.save} onPress={() => resolveWith(actions.saveAndDispatch)} />
      <Button label={text.keepEditing} variant="secondary" onPress={closeSheet} />
      <Button
        label={text.discard}
        variant="dangerText"
        onPress={() => resolveWith(actions.discardAndDispatch)}
      />
    </>
  );
  return (
    <Sheet
      isOpen={blockedAction !== null}
      title={text.title}
      onClose={closeSheet}
      onClosed={runDeferredAction}
      footer={footer}
    >
      <AppText color="textSecondary">{text.message}</AppText>
    </Sheet>
  );
}
