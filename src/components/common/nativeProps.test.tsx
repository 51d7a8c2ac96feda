import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { FigureText } from './AppText';
import { SwitchRow } from './Choices';
import { Slider } from './Slider';

// Testing Library's queries accept ARIA props that the native views ignore, so these tests read host props.

function renderSlider(onChange = jest.fn()) {
  renderComponent(
    <Slider
      label="Split"
      value={50}
      valueText="50%"
      min={0}
      max={100}
      step={10}
      colors={['debtFirst', 'investFirst']}
      onChange={onChange}
    />,
  );
  return screen.getByLabelText('Split');
}

it('gives a slider the adjustable role, with no ARIA role to override it', () => {
  const { role, accessibilityRole } = renderSlider().props;

  expect(role ?? accessibilityRole).toBe('adjustable');
});

it('moves a slider by one step on a screen reader’s increment', () => {
  const onChange = jest.fn();

  fireEvent(renderSlider(onChange), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(onChange).toHaveBeenCalledWith(60);
});

it('labels the native switch', () => {
  renderComponent(<SwitchRow title="Reinvest" isOn onChange={() => {}} />);

  expect(screen.getByLabelText('Reinvest').props.accessibilityLabel).toBe('Reinvest');
});

it('sets no line height on text that shrinks to fit', () => {
  renderComponent(<FigureText variant="display">$1,000</FigureText>);

  expect(StyleSheet.flatten(screen.getByText('$1,000').props.style).lineHeight).toBeUndefined();
});
