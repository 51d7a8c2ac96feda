import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';

type CardProps = ViewProps & {
  title?: string;
  /** Shown at the end of the title's line. */ accessory?: ReactNode;
};

export function Card({ title, accessory, children, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title !== undefined && (
        <View style={layoutStyles.row}>
          <AppText variant="heading" role="heading" style={layoutStyles.fill}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADII.card,
    padding: SPACING.cardPadding,
    gap: 12,
    boxShadow: shadows.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
}));
