import { useWindowDimensions } from 'react-native';

import { SHORT_WINDOW_HEIGHT } from '../../styles/tokens';

/** Whether the window holds few lines of text: a small phone, or any phone with large text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
