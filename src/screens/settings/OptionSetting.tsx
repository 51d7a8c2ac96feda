import { useState } from 'react';

import type { IconName } from '../../components/common/Icon';
import { OptionSheet, type SheetOption } from '../../components/common/OptionSheet';
import { ListRow } from '../../components/common/Rows';

type OptionSettingProps<Value> = {
  icon: IconName;
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** A row that shows the chosen option's title, and opens a sheet of all the options. */
export function OptionSetting<Value>({ icon, ...sheetProps }: OptionSettingProps<Value>) {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ListRow icon={icon} title={title} value={selectedOption?.title} onPress={() => setIsOpen(true)} />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
