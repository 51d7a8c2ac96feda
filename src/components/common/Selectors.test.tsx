import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { renderComponent } from '../../../test/renderComponent';
import { SPACING } from '../../styles/tokens';
import { PillSelector } from './Selectors';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => false),
}));

const OPTIONS = ['First', 'Last'].map((label) => ({ value: label, label }));

function fireLayout(element, x, width) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x, y: 0, width, height: 44 } } });
}

/** Selects a pill that is centred on x = 500, in a scroll view 320 wide. */
function selectOffscreenPill() {
  const createSelector = (value) => (
    <PillSelector label="View" options={OPTIONS} value={value} onChange={() => {}} />
  );
  renderComponent(createSelector('First'));
  fireLayout(screen.UNSAFE_getByType(ScrollView), 0, 320);
  fireLayout(screen.getByRole('radio', { name: 'Last' }), 450, 100);
  screen.rerender(createSelector('Last'));
}

it('scrolls the selected pill to the centre', () => {
  selectOffscreenPill();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: SPACING.small + 500 - 160,
    animated: true,
  });
});

it('scrolls without animation when motion is reduced', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  selectOffscreenPill();

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ animated: false }),
  );
});
