import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ANNOUNCEMENT_DEBOUNCE_MS = 1000;

/**
 * Has the screen reader say `message` once it has been stable for the debounce interval, so that it neither
 * interrupts typing nor is cut off by a focus change. iOS has no live regions, and `role="alert"` is silent.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message === undefined) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
