import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type NoticeProps = {
  icon?: IconName;
  title?: string;
  children: ReactNode;
  /** Tinted, for something that awaits the user, such as a stale result or a trial. */
  isEmphasized?: boolean;
  action?: { label: string; onPress(): void; isLoading?: boolean };
};

/** A note inside a card or panel, with an optional action. */
export function Notice({ icon, title, children, isEmphasized, action }: NoticeProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.notice, isEmphasized && styles.emphasized]}>
      <View style={[styles.message, isLargeText && styles.fullWidth]}>
        {icon && <Icon name={icon} size={20} color={isEmphasized ? 'accentText' : 'textSecondary'} />}
        <View style={layoutStyles.fill}>
          {title !== undefined && <AppText variant="labelStrong">{title}</AppText>}
          <AppText variant="label" color={title === undefined ? 'textPrimary' : 'textSecondary'}>
            {children}
          </AppText>
        </View>
      </View>
      {action && (
        <Button
          {...action}
          variant={isEmphasized ? 'primary' : 'text'}
          isCompact
          style={isEmphasized && styles.filledAction}
        />
      )}
    </View>
  );
}

export function Badge({ label, icon }: { label: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={12} color="textSecondary" />}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceInset,
  },
  emphasized: { backgroundColor: colors.accentTint },
  message: { flex: 1, flexDirection: 'row', gap: 10, paddingVertical: 11 },
  // Wraps the action onto its own line.
  fullWidth: { minWidth: '100%' },
  filledAction: { marginVertical: 8, marginRight: -4 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceInset,
  },
}));
