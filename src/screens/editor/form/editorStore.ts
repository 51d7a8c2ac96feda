import { createStore } from 'zustand';

import { evaluateForm, type FormEvaluation } from './evaluateForm';
import { type FieldName, type FormValues, hasChangedValue, VALUE_NAMES } from './formValues';
import {
  type DisclosureId,
  findDisclosure,
  listCustomizedDisclosures,
  type SectionId,
} from './sectionFields';

export type EditorSetup = {
  scenarioId: string;
  /** What the form opens with: a restored draft, or else `savedValues`. */
  initialValues: FormValues;
  /** The values that count as having no unsaved change. */
  savedValues: FormValues;
  /** The example assumptions of a new scenario. */
  exampleValues: FormValues;
  decimalSeparator: string;
};

export type EditorState = FormEvaluation & {
  values: FormValues;
  isDirty: boolean;
  activeSection: SectionId;
  openDisclosures: DisclosureId[];
  /** The field that is to scroll into view. It resets this once it has. */
  revealedField: FieldName | null;
  applyValues(values: FormValues): void;
  toggleDisclosure(id: DisclosureId): void;
  revealField(name: FieldName): void;
};

/**
 * Holds what is derived from the form, evaluated once per change. Components select from it, so a keystroke
 * re-renders only those whose selection changed. A resolver would refresh the edited field's error only.
 */
export function createEditorStore({
  initialValues,
  savedValues,
  exampleValues,
  decimalSeparator,
}: EditorSetup) {
  const deriveState = (values: FormValues) => ({
    ...evaluateForm(values, decimalSeparator),
    values,
    isDirty: VALUE_NAMES.some((name) => hasChangedValue(values, savedValues, name)),
  });

  return createStore<EditorState>((set, get) => ({
    ...deriveState(initialValues),
    activeSection: 'loan',
    openDisclosures: listCustomizedDisclosures(initialValues, exampleValues),
    revealedField: null,

    applyValues(values) {
      // Another region may move a filled field behind its disclosure row.
      const hasRegionChanged = values.region !== get().values.region;
      const customizedIds = hasRegionChanged ? listCustomizedDisclosures(values, exampleValues) : [];
      set({ ...deriveState(values), openDisclosures: [...get().openDisclosures, ...customizedIds] });
    },

    toggleDisclosure(id) {
      const openIds = get().openDisclosures;
      set({
        openDisclosures: openIds.includes(id) ? openIds.filter((openId) => openId !== id) : [...openIds, id],
      });
    },

    revealField(name) {
      const { openDisclosures, values } = get();
      const id = findDisclosure(name, values.region);
      set({ revealedField: name, openDisclosures: id ? [...openDisclosures, id] : openDisclosures });
    },
  }));
}

export type EditorStore = ReturnType<typeof createEditorStore>;
