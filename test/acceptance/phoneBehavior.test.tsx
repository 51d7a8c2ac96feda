import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { launchBlankEditor } from '../editorActions';
import { familyHome } from '../fixtures/scenarios';
import { setFontScale } from '../fontScale';
import { flushTasks, launchApp, pressControl, renderApp } from '../renderApp';

const getTopNativeScreen = () => screen.UNSAFE_getAllByType('RNSScreen').at(-1);

it('opens one editor on a double tap of Create', async () => {
  await renderApp();
  const createButton = screen.getByRole('button', { name: 'New scenario' });

  act(() => {
    fireEvent.press(createButton);
    fireEvent.press(createButton);
  });
  await flushTasks();

  expect(screen.getAllByLabelText('Balance', { includeHiddenElements: true })).toHaveLength(1);
});

it('limits swipe-back to the edge, so that it does not compete with a slider', async () => {
  await launchBlankEditor();

  expect(getTopNativeScreen().props.fullScreenSwipeEnabled).toBe('false');
});

it('moves screen-reader focus to the section that a "?" opens', async () => {
  await launchBlankEditor();
  await pressControl('About Interest rate');

  fireEvent(getTopNativeScreen(), 'appear');

  const [[focusedView, eventType]] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls;
  expect(eventType).toBe('focus');
  expect(focusedView.props.children).toContainEqual(
    expect.objectContaining({ props: expect.objectContaining({ children: 'You asked about this' }) }),
  );
});

describe('a touch on a scenario card', () => {
  async function touchCard({ startX, endX }) {
    await renderApp({ scenarios: [{ content: familyHome }] });
    const card = screen.getByRole('button', { name: /^Family home, / });
    fireEvent(card, 'startShouldSetResponderCapture', { nativeEvent: { pageX: startX } });
    fireEvent.press(card, { nativeEvent: { pageX: endX } });
    await flushTasks();
  }

  it('opens Results when it ends where it began', async () => {
    await touchCard({ startX: 300, endX: 297 });

    expect(await screen.findByRole('tab', { name: 'Deterministic' })).toBeOnTheScreen();
  });

  it('stays on the list when it is a swipe', async () => {
    await touchCard({ startX: 300, endX: 80 });

    expect(screen.getByText('1 of 3 free scenarios saved')).toBeOnTheScreen();
  });
});

describe('the Continue button of onboarding', () => {
  const queryScrollingButton = () =>
    within(screen.UNSAFE_getByType(ScrollView)).queryByRole('button', { name: 'Continue' });

  it('is fixed under the content at normal text size', async () => {
    setFontScale(1);
    await launchApp();

    expect(queryScrollingButton()).toBeNull();
  });

  it('scrolls with the content at 200%', async () => {
    setFontScale(2);
    await launchApp();

    expect(queryScrollingButton()).toBeOnTheScreen();
  });
});
