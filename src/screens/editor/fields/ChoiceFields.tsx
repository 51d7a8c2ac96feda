import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '../../../components/common/Choices';
import { Field } from '../../../components/common/Field';
import { HelpButton } from '../../../components/common/HelpButton';
import { SegmentedControl } from '../../../components/common/Selectors';
import { useFormField } from '../editorContext';
import type { FieldNameOfType, FormValues } from '../form/formValues';
import { getFieldHeading } from './useField';

type SwitchFieldProps = { name: FieldNameOfType<boolean>; detail?: string; leading?: ReactNode };

export function SwitchField({ name, ...rowProps }: SwitchFieldProps) {
  const { field } = useFormField(name);
  const { label, helpTopic } = getFieldHeading(name);
  return (
    <SwitchRow
      {...rowProps}
      title={label}
      isOn={field.value}
      onChange={field.onChange}
      accessory={
        <View style={styles.help}>
          <HelpButton topic={helpTopic} subject={label} />
        </View>
      }
    />
  );
}

type SegmentedFieldProps<Name extends FieldNameOfType<string>> = {
  name: Name;
  /** The label of each value, in display order. */
  labels: Record<FormValues[Name], string>;
  hint?: string;
};

export function SegmentedField<Name extends FieldNameOfType<string>>({
  name,
  labels,
  hint,
}: SegmentedFieldProps<Name>) {
  const { field } = useFormField<FieldNameOfType<string>>(name);
  const heading = getFieldHeading(name);
  const options = Object.entries<string>(labels).map(([value, label]) => ({ value, label }));
  return (
    <Field {...heading} hint={hint}>
      <SegmentedControl
        label={heading.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

// Keeps the overhanging target of the "?" off the switch.
const styles = StyleSheet.create({ help: { marginRight: 4 } });
