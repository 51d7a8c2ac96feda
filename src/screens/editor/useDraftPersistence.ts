import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useStores } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { editorText } from '../../locales/en/editor';
import type { Editor } from './editorContext';
import { createDraft } from './form/draft';

const DRAFT_DEBOUNCE_MS = 800;

/** Stores unsaved changes after a pause and on leaving the foreground. Returns a function that deletes them. */
export function useDraftPersistence({ store, scenarioId, decimalSeparator }: Editor) {
  const { draftStore } = useStores();
  const showToast = useShowToast();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isDiscardedRef = useRef(false);

  useEffect(() => {
    function syncDraft() {
      clearTimeout(timerRef.current);
      const { values, isDirty } = store.getState();
      const { draft, storeDraft } = draftStore.getState();
      if (isDirty && !isDiscardedRef.current)
        void storeDraft(createDraft(scenarioId, values, decimalSeparator));
      else if (draft) void storeDraft(null);
    }

    // Only a restored draft opens dirty. Any other stored draft is unreadable, and is deleted.
    if (store.getState().isDirty) showToast(editorText.draftRestored);
    else syncDraft();

    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      if (state.values === previousState.values) return;
      clearTimeout(timerRef.current);
      // A clean form closes without a prompt, so its draft cannot wait for the timer.
      if (state.isDirty) timerRef.current = setTimeout(syncDraft, DRAFT_DEBOUNCE_MS);
      else syncDraft();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') syncDraft();
    });
    return () => {
      clearTimeout(timerRef.current);
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [store, draftStore, scenarioId, decimalSeparator, showToast]);

  return function discardDraft() {
    isDiscardedRef.current = true;
    void draftStore.getState().storeDraft(null);
  };
}
