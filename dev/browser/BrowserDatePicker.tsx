import { useRef } from 'react';

import { Button } from '../../src/components/common/Button';
import { Sheet } from '../../src/components/common/Sheet';
import { commonText } from '../../src/locales/en/common';
import type { DatePickerProps } from '../../src/services/types';
import { useTheme } from '../../src/styles/theme';
import { FONT_FAMILIES, RADII } from '../../src/styles/tokens';

export function BrowserDatePicker({
  isOpen,
  title,
  date,
  minDate,
  maxDate,
  onPick,
  onClose,
}: DatePickerProps) {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate() {
    if (inputRef.current?.value) onPick(inputRef.current.value);
    onClose();
  }

  const style = {
    padding: 12,
    font: `18px ${FONT_FAMILIES.semiBold}`,
    color: colors.textPrimary,
    colorScheme: scheme,
    background: colors.surfaceInset,
    border: `1px solid ${colors.border}`,
    borderRadius: RADII.input,
  };
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      footer={<Button label={commonText.done} onPress={confirmDate} />}
    >
      <input
        ref={inputRef}
        type="date"
        aria-label="Pick a date"
        defaultValue={date}
        min={minDate}
        max={maxDate}
        style={style}
      />
    </Sheet>
  );
}
