import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { addLumpSum, addRateChange, launchEditor, readStoredContents, saveScenario } from '../editorActions';
import { createContent } from '../fixtures/scenarios';
import { enterText, flushTasks, pressControl } from '../renderApp';

const bonus = { date: '2030-03-15', amount: 5000, target: 'debt' };
const createLumpSums = (count) =>
  Array.from({ length: count }, (_, index) => ({ ...bonus, amount: index + 1 }));
const listLumpSumRows = () => screen.queryAllByLabelText(/^\$[\d,]+, \d+ \w+ \d{4} · /);

describe('a lump sum', () => {
  it('is stored with the picked date, and follows the strategy by default', async () => {
    const services = await launchEditor();
    await addLumpSum({ amount: '20k', date: [2031, 12, 31] });

    await saveScenario();

    const [{ lumpSums }] = await readStoredContents(services);
    expect(lumpSums).toEqual([{ date: '2031-12-31', amount: 20000, target: 'strategy' }]);
  });

  it('opens the platform’s date picker, limited to the horizon', async () => {
    await launchEditor();
    await pressControl('Add a lump sum');

    await pressControl('Date, 10 Jan 2027');

    const pickerOptions =
      Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByType('DateTimePicker').props;
    expect(pickerOptions).toMatchObject({
      value: new Date(2027, 0, 10, 12),
      minimumDate: new Date(2027, 0, 1, 12),
      maximumDate: new Date(2051, 11, 31, 12),
    });
  });

  it('is not added without an amount', async () => {
    await launchEditor();
    await pressControl('Add a lump sum');

    await pressControl('Add');

    expect(screen.getByText('Enter an amount from 0 to 100 million')).toBeOnTheScreen();
  });

  it('is added once by a double tap', async () => {
    await launchEditor();
    await pressControl('Add a lump sum');
    await enterText('Amount', '100');

    const addButton = screen.getByLabelText('Add');
    act(() => {
      fireEvent.press(addButton);
      fireEvent.press(addButton);
    });
    await flushTasks();

    expect(listLumpSumRows()).toHaveLength(1);
  });

  it('can be changed', async () => {
    await launchEditor(createContent({ lumpSums: [bonus] }));
    await pressControl(/^\$5,000, /);
    await pressControl('Add to offset', 'radio');

    await pressControl('Update');

    expect(screen.getByText('15 Mar 2030 · Add to offset')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await launchEditor(createContent({ lumpSums: createLumpSums(2) }));
    await pressControl(/^\$1, /);

    await pressControl('Remove');

    expect(listLumpSumRows()).toEqual([screen.getByLabelText(/^\$2, /)]);
  });

  it('asks before its sheet loses typed text', async () => {
    await launchEditor();
    await pressControl('Add a lump sum');
    await enterText('Amount', '750');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('750');
  });
});

describe('600 lump sums', () => {
  it('are shown a page at a time', async () => {
    await launchEditor(createContent({ lumpSums: createLumpSums(600) }));
    expect(listLumpSumRows()).toHaveLength(5);

    await pressControl('Show more (595 hidden)');

    expect(listLumpSumRows()).toHaveLength(30);
  });

  it('are the limit', async () => {
    await launchEditor(createContent({ lumpSums: createLumpSums(600) }));

    expect(screen.getByText('That is the limit of 600.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a lump sum')).toBeNull();
  });

  it('show an invalid one first', async () => {
    await launchEditor(
      createContent({ lumpSums: [...createLumpSums(599), { ...bonus, date: '2050-01-01' }] }),
    );

    await enterText('Compare over', '10');

    expect(listLumpSumRows()[0]).toHaveTextContent(/1 Jan 2050.*Choose a date from Jan 2027 to Dec 2036/);
  });
});

describe('a rate change', () => {
  const rateChanges = [{ effectiveYearMonth: '2029-07', annualRatePct: 6.5 }];

  it('shows the new repayment', async () => {
    await launchEditor(createContent({ loan: { balance: 300000, annualRatePct: 0, rateChanges } }));

    // 30 payments of 1,000 leave 270,000, repaid at 6.5% over 270 months.
    const repayment = Math.round((270000 * (0.065 / 12)) / (1 - (1 + 0.065 / 12) ** -270));
    expect(
      screen.getByText(`Repayment becomes $${repayment.toLocaleString('en-US')} a month`),
    ).toBeOnTheScreen();
  });

  it('is refused in a month that has one', async () => {
    await launchEditor(createContent({ loan: { rateChanges } }));

    await addRateChange({ rate: '7', month: 'Jul 2029' });

    expect(screen.getByText('There is already a rate change in this month')).toBeOnTheScreen();
    expect(screen.getByLabelText('New rate')).toHaveDisplayValue('7');
  });
});
