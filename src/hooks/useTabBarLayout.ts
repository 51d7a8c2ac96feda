import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT = 72;
const MIN_BOTTOM_MARGIN = 12;

/** Where the floating tab bar sits, and the `bottomInset` that keeps a tab's content clear of it. */
export function useTabBarLayout() {
  const bottomMargin = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
  return { height: TAB_BAR_HEIGHT, bottomMargin, bottomInset: TAB_BAR_HEIGHT + bottomMargin };
}
