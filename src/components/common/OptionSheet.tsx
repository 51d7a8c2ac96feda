import type { ReactNode } from 'react';

import { OptionRow } from './Choices';
import { Sheet, type SheetProps } from './Sheet';

export type SheetOption<Value> = { value: Value; title: string; detail?: string; leading?: ReactNode };

type OptionSheetProps<Value> = Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> & {
  options: SheetOption<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** Picks one value and closes. */
export function OptionSheet<Value>({ options, value, onChange, ...sheetProps }: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {options.map(({ value: optionValue, ...option }, index) => (
        <OptionRow
          key={index}
          {...option}
          isSelected={optionValue === value}
          onSelect={() => {
            onChange(optionValue);
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
