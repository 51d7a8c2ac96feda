import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../styles/tokens';

/** The width inside a card, divided by the text scale: the room for text measured at normal size. */
export function useCardWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return (Math.min(width, MAX_CONTENT_WIDTH) - 2 * (SPACING.gutter + SPACING.cardPadding)) / fontScale;
}
