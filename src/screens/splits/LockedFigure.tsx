import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { RADII } from '../../styles/tokens';

/** Stands where a locked figure would be, at the height of one line of body text. */
export function LockedFigure({ width }: { width: number }) {
  return <View style={[useStyles().bar, { width }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: 11, marginVertical: 6, borderRadius: RADII.pill, backgroundColor: colors.divider },
}));
