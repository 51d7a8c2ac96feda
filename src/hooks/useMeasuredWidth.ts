import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../styles/tokens';

/** A view's width. Until its first layout, this is the width of the content column. */
export function useMeasuredWidth() {
  const columnWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen lays out with a width of 0.
    if (layout.width > 0) setMeasuredWidth(layout.width);
  }
  return { width: measuredWidth ?? columnWidth, onLayout };
}
