import { createStore } from 'zustand';

import { writeAppState } from '../database/appStateRepository';
import type { Database } from '../database/database';
import type { EditorDraft } from '../scenario/types';

export type DraftState = {
  /** At start-up, the draft that was open when the system ended the app. */
  draft: EditorDraft | null;
  /** Pass null to discard. Never rejects: the form still holds the values if the write fails. */
  storeDraft(draft: EditorDraft | null): Promise<void>;
};

export function createDraftStore(database: Database, initialDraft: EditorDraft | null) {
  return createStore<DraftState>((set) => ({
    draft: initialDraft,
    async storeDraft(draft) {
      set({ draft });
      await database
        .runQuery((connection) => writeAppState(connection, { editorDraft: draft }))
        .catch(() => undefined);
    },
  }));
}
