import { pickDate } from '../../../test/datePicker';
import { renderComponent } from '../../../test/renderComponent';
import { describeInTimeZones } from '../../../test/timeZones';
import { NativeDatePicker } from './NativeDatePicker';

describeInTimeZones(() => {
  it.each([
    [[2030, 1, 1, 0], '2030-01-01'],
    [[2030, 12, 31, 23], '2030-12-31'],
  ])('reports the picked day for %j', async (dateParts, expectedDate) => {
    const onPick = jest.fn();
    renderComponent(
      <NativeDatePicker isOpen title="Date" date="2027-01-10" onPick={onPick} onClose={() => {}} />,
    );

    await pickDate(...dateParts);

    expect(onPick).toHaveBeenCalledWith(expectedDate);
  });
});
