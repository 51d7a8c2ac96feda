import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ANNOUNCEMENT_DEBOUNCE_MS, useAnnouncement } from './useAnnouncement';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

it('announces only the last of several quick changes', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: 'Enter a number' });
  jest.advanceTimersByTime(ANNOUNCEMENT_DEBOUNCE_MS - 1);

  rerender('Enter a rate from 0% to 30%');
  jest.runAllTimers();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a rate from 0% to 30%');
});

it('does not announce a message that is removed within the debounce interval', () => {
  const { unmount } = renderHook(useAnnouncement, { initialProps: 'Enter a number' });

  unmount();
  jest.runAllTimers();

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
