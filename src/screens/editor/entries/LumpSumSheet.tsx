import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { OptionRow } from '../../../components/common/Choices';
import { Field, SelectField } from '../../../components/common/Field';
import { NumberInput } from '../../../components/common/Inputs';
import { useServices } from '../../../hooks/useServices';
import { entryText } from '../../../locales/en/editorEntries';
import { optionText } from '../../../locales/en/options';
import { fieldSchemas } from '../../../scenario/fieldSchemas';
import { LUMP_SUM_TARGETS } from '../../../scenario/options';
import { formatDate, getCalendarDate } from '../../../utils/dates';
import { useEditorFormatter, useEditorState } from '../editorContext';
import { useSheet } from '../fields/useSheet';
import { findEntryError } from '../form/entryErrors';
import type { FormValues } from '../form/formValues';
import { getHorizonDates } from '../form/horizonRange';
import { type EntryEditorProps, EntrySheet } from './EntrySheet';
import { useEntryNumber } from './useEntryNumber';

export type LumpSum = FormValues['lumpSums'][number];

const text = entryText.lumpSum;

export function LumpSumSheet(props: EntryEditorProps<LumpSum>) {
  const { entry, onSave } = props;
  const { DatePicker, getNow } = useServices();
  const { currencySymbol } = useEditorFormatter();
  const { minDate, maxDate } = useEditorState(useShallow((state) => getHorizonDates(state.content)));
  const clampDate = (date: string) => (date < minDate ? minDate : date > maxDate ? maxDate : date);

  const [initialDate] = useState(() => entry?.date ?? clampDate(getCalendarDate(getNow())));
  const initialTarget = entry?.target ?? 'strategy';
  const [date, setDate] = useState(initialDate);
  const [target, setTarget] = useState(initialTarget);
  const { error, hasChanged, submitValue, inputProps } = useEntryNumber(entry?.amount, fieldSchemas.amount);
  const { openSheet: openPicker, sheetProps: pickerProps } = useSheet();
  const dateError = useEditorState(({ content }) =>
    findEntryError({ ...content, lumpSums: [{ date, amount: 0, target }] }, 'lumpSums'),
  );

  function submitEntry() {
    const amount = submitValue();
    if (amount !== null && dateError === undefined) onSave({ date, amount, target });
  }

  return (
    <EntrySheet
      {...props}
      title={text.title}
      hasChanges={hasChanged || date !== initialDate || target !== initialTarget}
      onSubmit={submitEntry}
    >
      <Field label={text.amount} error={error}>
        <NumberInput {...inputProps} label={text.amount} currencySymbol={currencySymbol} />
      </Field>
      <SelectField
        label={text.date}
        value={formatDate(date)}
        icon="calendar-outline"
        error={dateError}
        onPress={openPicker}
      />
      <Field label={text.target}>
        {LUMP_SUM_TARGETS.map((option) => (
          <OptionRow
            key={option}
            title={optionText.lumpSumTarget[option]}
            detail={option === 'strategy' ? text.strategyDetail : undefined}
            isSelected={option === target}
            onSelect={() => setTarget(option)}
          />
        ))}
      </Field>
      {/* iOS can present the picker's sheet only from inside this one. */}
      <DatePicker
        {...pickerProps}
        title={text.date}
        date={clampDate(date)}
        minDate={minDate}
        maxDate={maxDate}
        onPick={setDate}
      />
    </EntrySheet>
  );
}
