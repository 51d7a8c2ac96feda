import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Field } from '../../../components/common/Field';
import { NumberInput } from '../../../components/common/Inputs';
import { editorText } from '../../../locales/en/editor';
import { entryText } from '../../../locales/en/editorEntries';
import { validationText } from '../../../locales/en/validation';
import { fieldSchemas } from '../../../scenario/fieldSchemas';
import { formatYearMonth } from '../../../utils/dates';
import { useEditorState } from '../editorContext';
import { MonthPicker } from '../fields/MonthPicker';
import { findEntryError } from '../form/entryErrors';
import type { FormValues } from '../form/formValues';
import { getHorizonRange } from '../form/horizonRange';
import { type EntryEditorProps, EntrySheet } from './EntrySheet';
import { useEntryNumber } from './useEntryNumber';

export type RateChange = FormValues['rateChanges'][number];

const text = entryText.rateChange;

export function RateChangeSheet(props: EntryEditorProps<RateChange>) {
  const { entry, otherEntries, onSave } = props;
  const monthRange = useEditorState(useShallow((state) => getHorizonRange(state.content)));
  const initialMonth = entry?.effectiveYearMonth ?? null;
  const [month, setMonth] = useState(initialMonth);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { error, hasChanged, submitValue, inputProps } = useEntryNumber(
    entry?.annualRatePct,
    fieldSchemas.loanRatePct,
  );

  const monthError = useEditorState(({ content }) => {
    if (month === null) return wasSubmitted ? validationText.calendarMonth : undefined;
    const rateChanges = [...otherEntries, { effectiveYearMonth: month, annualRatePct: 0 }];
    return findEntryError(
      { ...content, lumpSums: [], loan: { ...content.loan, rateChanges } },
      'rateChanges',
    );
  });

  function submitEntry() {
    setWasSubmitted(true);
    const annualRatePct = submitValue();
    if (annualRatePct === null) return;
    if (month !== null && monthError === undefined) onSave({ effectiveYearMonth: month, annualRatePct });
    // The keyboard would cover the month's error.
    else Keyboard.dismiss();
  }

  return (
    <EntrySheet
      {...props}
      title={text.title}
      hasChanges={hasChanged || month !== initialMonth}
      onSubmit={submitEntry}
    >
      <Field label={text.rate} error={error}>
        <NumberInput {...inputProps} label={text.rate} suffix={editorText.units.percentYearly} />
      </Field>
      <Field
        label={text.month}
        hint={month === null ? text.monthHint : text.chosenMonth(formatYearMonth(month))}
        error={monthError}
      >
        <MonthPicker {...monthRange} value={month} onChange={setMonth} />
      </Field>
    </EntrySheet>
  );
}
