import { Field } from '../../../components/common/Field';
import { NumberInput } from '../../../components/common/Inputs';
import { useEditorFormatter } from '../editorContext';
import type { FieldNameOfType } from '../form/formValues';
import { FieldAnchor } from './FieldAnchor';
import { getFieldHeading, useTextField } from './useField';

type NumberFieldProps = {
  name: FieldNameOfType<string | null>;
  /** Replaces the field's standard label. */
  label?: string;
  hint?: string;
  suffix?: string;
  placeholder?: string;
  /** Shown in place of the form's text, while the value is derived from other fields. */
  derivedText?: string;
  isMoney?: boolean;
  allowsNegative?: boolean;
  onEdit?(): void;
};

export function NumberField({
  name,
  label,
  hint,
  derivedText,
  isMoney,
  onEdit,
  ...inputOptions
}: NumberFieldProps) {
  const { error, focusInput, inputProps } = useTextField(name);
  const { currencySymbol } = useEditorFormatter();
  const heading = getFieldHeading(name);

  function changeText(text: string) {
    inputProps.onChangeText(text);
    onEdit?.();
  }

  return (
    <FieldAnchor name={name} onReveal={focusInput}>
      <Field label={label ?? heading.label} helpTopic={heading.helpTopic} hint={hint} error={error}>
        <NumberInput
          {...inputProps}
          {...inputOptions}
          label={label ?? heading.label}
          value={derivedText ?? inputProps.value}
          currencySymbol={isMoney ? currencySymbol : undefined}
          onChangeText={changeText}
        />
      </Field>
    </FieldAnchor>
  );
}
