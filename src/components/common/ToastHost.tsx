import { useContext, useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastContext } from '../../hooks/useToast';
import type { Toast } from '../../stores/toastStore';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DURATIONS_MS: Record<Toast['kind'], number> = { info: 4000, success: 2500, error: 6000 };
const ICONS: Record<Toast['kind'], IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
};

/** Mounted at the root and inside each sheet, because a native modal covers the root's views. */
export function ToastHost() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hostId = useId();
  const { toast, hostIds, registerHost, dismissToast } = useStore(useContext(ToastContext));
  const visibleToast = hostIds.at(-1) === hostId ? toast : null;

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  useEffect(() => {
    if (!visibleToast) return;
    AccessibilityInfo.announceForAccessibility(visibleToast.message);
    const timer = setTimeout(dismissToast, DURATIONS_MS[visibleToast.kind]);
    return () => clearTimeout(timer);
  }, [visibleToast, dismissToast]);

  if (!visibleToast) return null;
  return (
    // Under the header's buttons, where the keyboard, the tab bar and the disclaimer banner never are.
    <View style={[styles.overlay, { top: top + MIN_TOUCH_SIZE + SPACING.small }]}>
      <Animated.View
        key={visibleToast.message}
        entering={FadeInUp.duration(180)}
        role="alert"
        accessible
        style={styles.toast}
      >
        <Icon name={ICONS[visibleToast.kind]} color="onInverseSurface" />
        <AppText variant="label" color="onInverseSurface" style={layoutStyles.shrink}>
          {visibleToast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 480,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 12,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
}));
