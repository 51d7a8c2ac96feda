import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '../../locales/en/common';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { TopPanel } from './Screen';

type ScreenHeaderProps = {
  title: string;
  actions?: ReactNode;
  /** Square lower corners, for a header above a `ScrollBody` with a `panel`. */
  isFlat?: boolean;
  /** Shown under the title row, such as tabs. */
  children?: ReactNode;
};

/** The header of a pushed screen: Back, the title and actions. */
export function ScreenHeader({ title, actions, isFlat, children }: ScreenHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  const content = (
    <View style={[layoutStyles.contentColumn, { paddingTop: top }]}>
      <View style={styles.titleRow}>
        <IconButton icon="chevron-back" label={commonText.back} onPress={navigation.goBack} />
        <AppText variant="heading" role="heading" numberOfLines={1} style={layoutStyles.fill}>
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </View>
  );
  return isFlat ? (
    <View style={styles.flat}>{content}</View>
  ) : (
    <TopPanel style={styles.rounded}>{content}</TopPanel>
  );
}

type LargeTitleHeaderProps = { title: string; subtitle?: string; children?: ReactNode };

/** The header of a tab. */
export function LargeTitleHeader({ title, subtitle, children }: LargeTitleHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <TopPanel style={[styles.largeTitle, { paddingTop: top + SPACING.gutter }]}>
      <View style={styles.largeTitleText}>
        <AppText variant="largeTitle" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </TopPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  flat: { zIndex: 2, backgroundColor: colors.surface },
  rounded: { paddingBottom: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingLeft: 4, paddingRight: 8 },
  largeTitle: { paddingHorizontal: SPACING.gutter, paddingBottom: 20, gap: 12 },
  largeTitleText: { paddingHorizontal: SPACING.tiny },
}));
