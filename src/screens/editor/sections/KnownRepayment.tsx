import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Field } from '../../../components/common/Field';
import { NumberInput } from '../../../components/common/Inputs';
import { Notice } from '../../../components/common/Notice';
import { editorText } from '../../../locales/en/editor';
import { optionText } from '../../../locales/en/options';
import { formatDuration } from '../../../utils/dates';
import { useEditor, useEditorFormatter, useEditorState, useFormValue } from '../editorContext';
import { createTermValues } from '../form/createFormValues';
import { readKnownRepayment } from '../form/knownRepayment';

const text = editorText.knownRepayment;

function TermOffer({ termMonths }: { termMonths: number }) {
  const { setValues } = useEditor();
  const isApplied = useEditorState((state) => state.content.loan.termMonths === termMonths);
  const duration = formatDuration(termMonths);
  if (isApplied) return <Notice icon="checkmark-circle-outline">{text.applied(duration)}</Notice>;
  const action = { label: text.apply, onPress: () => setValues(createTermValues(termMonths)) };
  return (
    <Notice isEmphasized action={action}>
      {text.found(duration)}
    </Notice>
  );
}

/** A calculator for the term. The repayment itself is not part of the scenario. */
export function KnownRepayment() {
  const formatter = useEditorFormatter();
  const frequency = useFormValue('frequency');
  const [repaymentText, setRepaymentText] = useState('');
  const { termMonths, error } = useEditorState(
    useShallow((state) => readKnownRepayment(repaymentText, state.content.loan, formatter)),
  );

  return (
    <Field
      label={text.label}
      helpTopic="knownRepayment"
      hint={termMonths === undefined ? text.hint : undefined}
      error={error}
    >
      <NumberInput
        label={text.label}
        value={repaymentText}
        onChangeText={setRepaymentText}
        currencySymbol={formatter.currencySymbol}
        suffix={optionText.frequencyPeriod[frequency]}
        isInvalid={error !== undefined}
      />
      {termMonths !== undefined && <TermOffer termMonths={termMonths} />}
    </Field>
  );
}
