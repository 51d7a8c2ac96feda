import { OptionRow } from '../../../components/common/Choices';
import { SelectField } from '../../../components/common/Field';
import type { SheetOption } from '../../../components/common/OptionSheet';
import { Sheet } from '../../../components/common/Sheet';
import { formatYearMonth } from '../../../utils/dates';
import { useFormField } from '../editorContext';
import { FieldAnchor } from './FieldAnchor';
import { MonthPicker, type MonthRange } from './MonthPicker';
import { getFieldHeading, useFieldIssue } from './useField';
import { useSheet } from './useSheet';

type MonthFieldProps = MonthRange & {
  name: 'startYearMonth' | 'capEnd';
  /** Values other than a month, listed above the picker. */
  presets?: SheetOption<string>[];
};

export function MonthField({ name, presets = [], ...monthRange }: MonthFieldProps) {
  const { field } = useFormField(name);
  const issue = useFieldIssue(name);
  const { openSheet, sheetProps } = useSheet();
  const heading = getFieldHeading(name);
  const selectedPreset = presets.find((preset) => preset.value === field.value);

  function selectValue(value: string) {
    field.onChange(value);
    sheetProps.onClose();
  }

  return (
    <FieldAnchor name={name}>
      <SelectField
        {...heading}
        value={selectedPreset?.title ?? formatYearMonth(field.value)}
        icon="calendar-outline"
        error={issue?.message}
        onPress={openSheet}
      />
      <Sheet {...sheetProps} title={heading.label}>
        {presets.map(({ value, title }) => (
          <OptionRow
            key={value}
            title={title}
            isSelected={value === field.value}
            onSelect={() => selectValue(value)}
          />
        ))}
        <MonthPicker {...monthRange} value={selectedPreset ? null : field.value} onChange={selectValue} />
      </Sheet>
    </FieldAnchor>
  );
}
