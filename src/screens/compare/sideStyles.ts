import type { SeriesStyle } from '../../styles/seriesStyles';
import type { Pair, SideIndex } from './selection';

/** Only the first side has a hue, so that the two are not read as two strategies. */
const SIDE_STYLES: Pair<SeriesStyle> = [
  { color: 'accent', shape: 'circle' },
  { color: 'textPrimary', shape: 'square' },
];

export function getSideStyle(sideIndex: SideIndex, isStale = false): SeriesStyle {
  return isStale ? { ...SIDE_STYLES[sideIndex], color: 'textSecondary' } : SIDE_STYLES[sideIndex];
}
