import { useState } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { editorText } from '../../locales/en/editor';
import { createDefaultContent } from '../../scenario/defaults';
import { createUniqueName } from '../../scenario/names';
import type { ScenarioContent } from '../../scenario/types';
import { getCalendarDate } from '../../utils/dates';
import { getDeviceLocale } from '../../utils/deviceLocale';
import { createBlankFormValues, createFormValues } from './form/createFormValues';
import { readDraftValues } from './form/draft';
import type { EditorSetup } from './form/editorStore';

/** `savedContent` is null for a new scenario. */
export type EditorSource = { scenarioId: string; savedContent: ScenarioContent | null; isRestored: boolean };

/** Reads the settings, the scenario and the draft once, when the editor opens. */
export function useEditorSetup({ scenarioId, savedContent, isRestored }: EditorSource): EditorSetup {
  const { draftStore, scenarioStore, settingsStore } = useStores();
  const { getNow } = useServices();
  const formatter = useFormatter();

  const [setup] = useState(() => {
    const { decimalSeparator } = formatter;
    const existingNames = scenarioStore.getState().summaries.map(({ name }) => name);
    const defaultContent = createDefaultContent({
      name: createUniqueName(editorText.defaultName, existingNames),
      settings: settingsStore.getState(),
      startYearMonth: getCalendarDate(getNow()).slice(0, 7),
      deviceCurrency: getDeviceLocale().currency,
    });
    const exampleValues = createBlankFormValues(defaultContent, formatter);
    const savedValues = savedContent ? createFormValues(savedContent, formatter) : exampleValues;
    const draftValues = isRestored ? readDraftValues(draftStore.getState().draft, decimalSeparator) : null;
    return {
      scenarioId,
      initialValues: draftValues ?? savedValues,
      savedValues,
      exampleValues,
      decimalSeparator,
    };
  });
  return setup;
}
