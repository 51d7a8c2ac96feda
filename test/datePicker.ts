import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushTasks, pressControl } from './renderApp';

/** Picks a local date in the platform's open date picker. `month` is from 1 to 12. */
export async function pickDate(year, month, day, hour = 12) {
  const date = new Date(year, month - 1, day, hour);
  if (Platform.OS === 'android') {
    const [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => dialogOptions.onValueChange({}, date));
    await flushTasks();
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    await pressControl('Done');
  }
}
