import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '../../components/common/Screen';
import { EditorContext } from './editorContext';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorKeyboardToolbar, getKeyboardClearance } from './EditorKeyboardToolbar';
import { createEditorStore } from './form/editorStore';
import { LeaveGuard } from './LeaveGuard';
import { SectionList } from './sections/SectionList';
import { useEditorActions } from './useEditorActions';
import { useEditorScroll } from './useEditorScroll';
import { type EditorSource, useEditorSetup } from './useEditorSetup';

export function EditorForm(source: EditorSource) {
  const setup = useEditorSetup(source);
  const { control, getValues, setValues, subscribe } = useForm({ defaultValues: setup.initialValues });
  const [store] = useState(() => createEditorStore(setup));
  const { scrollRef, contentRef, scrollToView, ...sectionScroll } = useEditorScroll(store);
  const editor = useMemo(
    () => ({ ...setup, control, setValues, store, scrollToView }),
    [setup, control, setValues, store, scrollToView],
  );
  const actions = useEditorActions(editor);
  const { fontScale } = useWindowDimensions();

  // Unlike the callback's argument, getValues() keeps the identity of unchanged lists.
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: () => store.getState().applyValues(getValues()) }),
    [subscribe, getValues, store],
  );

  return (
    <EditorContext value={editor}>
      <Screen>
        <EditorHeader onSave={actions.saveScenario} onSelectSection={sectionScroll.scrollToSection} />
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={getKeyboardClearance(fontScale)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          onScroll={sectionScroll.updateActiveSection}
          onScrollBeginDrag={sectionScroll.unpinSection}
        >
          <View ref={contentRef} collapsable={false}>
            <SectionList onSectionLayout={sectionScroll.setSectionOffset} />
          </View>
        </KeyboardAwareScrollView>
        <EditorFooter onRun={actions.runScenario} isSubmitting={actions.isSubmitting} />
        <EditorKeyboardToolbar />
        <LeaveGuard actions={actions} />
      </Screen>
    </EditorContext>
  );
}
