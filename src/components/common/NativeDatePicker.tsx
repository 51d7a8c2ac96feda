import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { commonText } from '../../locales/en/common';
import type { DatePickerProps } from '../../services/types';
import { useTheme } from '../../styles/theme';
import { createLocalNoon, getCalendarDate } from '../../utils/dates';
import { Button } from './Button';
import { Sheet } from './Sheet';

function getDateLimits({ minDate, maxDate }: DatePickerProps) {
  return {
    minimumDate: minDate === undefined ? undefined : createLocalNoon(minDate),
    maximumDate: maxDate === undefined ? undefined : createLocalNoon(maxDate),
  };
}

/** Android's picker is a system dialog, opened imperatively. */
function AndroidDatePicker(props: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: createLocalNoon(props.date),
      ...getDateLimits(props),
      onValueChange: (_, date) => {
        props.onPick(getCalendarDate(date));
        props.onClose();
      },
      onDismiss: props.onClose,
    }),
  );

  useEffect(() => {
    if (props.isOpen) openDialog();
  }, [props.isOpen]);
  return null;
}

/** iOS's picker is a view, shown in a sheet with its own confirmation. */
function IosDatePicker(props: DatePickerProps) {
  const { colors, scheme } = useTheme();
  const [pendingDate, setPendingDate] = useState<string | null>(null);
  const date = pendingDate ?? props.date;

  function confirmDate() {
    props.onPick(date);
    props.onClose();
  }

  return (
    <Sheet
      isOpen={props.isOpen}
      title={props.title}
      onClose={props.onClose}
      onClosed={() => setPendingDate(null)}
      footer={<Button label={commonText.done} onPress={confirmDate} />}
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        value={createLocalNoon(date)}
        {...getDateLimits(props)}
        themeVariant={scheme}
        accentColor={colors.accentFill}
        onValueChange={(_, pickedDate) => setPendingDate(getCalendarDate(pickedDate))}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
