import { z } from 'zod';

import type { EditorDraft } from '../../../scenario/types';
import { type FormValues, formValuesSchema } from './formValues';

export function createDraft(scenarioId: string, values: FormValues, decimalSeparator: string): EditorDraft {
  return { scenarioId, formValues: { ...values, decimalSeparator } };
}

/** null for a draft of another structure, or with another `decimalSeparator`, whose "1,200" would be misread. */
export function readDraftValues(draft: EditorDraft | null, decimalSeparator: string): FormValues | null {
  const separatorSchema = z.object({ decimalSeparator: z.literal(decimalSeparator) });
  if (!separatorSchema.safeParse(draft?.formValues).success) return null;
  return formValuesSchema.safeParse(draft?.formValues).data ?? null;
}
