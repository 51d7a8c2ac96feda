import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useStores } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { editorText } from '../../locales/en/editor';
import { getIssueLabel } from '../../locales/en/editorFields';
import type { ScreenProps } from '../../navigation/types';
import { PlanLimitError } from '../../stores/scenarioPersistence';
import type { Editor } from './editorContext';
import { useDraftPersistence } from './useDraftPersistence';

/** The ways out of the editor: save, run and discard. Each deletes the draft; a failure keeps the form. */
export function useEditorActions(editor: Editor) {
  const { store, scenarioId } = editor;
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const { scenarioStore } = useStores();
  const showToast = useShowToast();
  const discardDraft = useDraftPersistence(editor);
  const isLeavingRef = useRef(false);

  function leaveEditor(navigate: () => void) {
    isLeavingRef.current = true;
    discardDraft();
    navigate();
  }

  function openResults() {
    const { routes } = navigation.getState();
    const params = routes.findLast((route) => route.name === 'Results')?.params;
    const isInStack = params && 'scenarioId' in params && params.scenarioId === scenarioId;
    if (isInStack) navigation.popTo('Results', { scenarioId });
    else navigation.replace('Results', { scenarioId });
  }

  const [submitForm, isSubmitting] = useSingleFlight(async (shouldRun: boolean, navigate: () => void) => {
    if (isLeavingRef.current) return;
    const { content, issues, revealField } = store.getState();
    if (issues.length > 0) {
      showToast(editorText.incomplete(getIssueLabel(issues[0].name)));
      revealField(issues[0].name);
      return;
    }

    Keyboard.dismiss();
    try {
      await scenarioStore.getState().saveScenario({ scenarioId, content, shouldRun });
    } catch (error) {
      if (error instanceof PlanLimitError) navigation.navigate('Paywall', { feature: 'scenarios' });
      else showToast(editorText.saveFailed, 'error');
      return;
    }
    if (!shouldRun) showToast(editorText.saved, 'success');
    // The user may have left while the write was pending.
    if (navigation.isFocused()) leaveEditor(navigate);
  });

  return {
    isSubmitting,
    isLeaving: () => isLeavingRef.current,
    runScenario: () => submitForm(true, openResults),
    saveScenario: () => submitForm(false, navigation.goBack),
    saveAndDispatch: (action: NavigationAction) => submitForm(false, () => navigation.dispatch(action)),
    discardAndDispatch: (action: NavigationAction) => leaveEditor(() => navigation.dispatch(action)),
  };
}

export type EditorActions = ReturnType<typeof useEditorActions>;
