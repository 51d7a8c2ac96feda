import { SelectField } from '../../../components/common/Field';
import { OptionSheet, type SheetOption } from '../../../components/common/OptionSheet';
import { useFormValue } from '../editorContext';
import type { FieldName, FormValues } from '../form/formValues';
import { getFieldHeading } from './useField';
import { useSheet } from './useSheet';

type OptionFieldProps<Name extends FieldName> = {
  name: Name;
  options: SheetOption<FormValues[Name]>[];
  /** Called only for a value other than the current one. */
  onChange(value: FormValues[Name]): void;
};

/** A field whose value is picked from a sheet. */
export function OptionField<Name extends FieldName>({ name, options, onChange }: OptionFieldProps<Name>) {
  const value = useFormValue(name);
  const { openSheet, sheetProps } = useSheet();
  const heading = getFieldHeading(name);
  const title = options.find((option) => option.value === value)?.title ?? '';
  return (
    <>
      <SelectField {...heading} value={title} onPress={openSheet} />
      <OptionSheet
        {...sheetProps}
        title={heading.label}
        options={options}
        value={value}
        onChange={(nextValue) => nextValue !== value && onChange(nextValue)}
      />
    </>
  );
}
