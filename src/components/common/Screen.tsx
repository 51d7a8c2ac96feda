import type { ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';

type ContainerProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** The root view of every screen. */
export function Screen({ children }: { children: ReactNode }) {
  return <View style={useStyles().screen}>{children}</View>;
}

/** A full-width surface with rounded lower corners. Its content has no horizontal padding. */
export function TopPanel({ children, style }: ContainerProps) {
  return (
    <View style={useStyles().topPanel}>
      <View style={[layoutStyles.contentColumn, style]}>{children}</View>
    </View>
  );
}

/** Cards in a column, with the standard gutter and gap. */
export function CardColumn({ children, style }: ContainerProps) {
  return <View style={[layoutStyles.contentColumn, useStyles().cardColumn, style]}>{children}</View>;
}

type ScrollBodyProps = {
  /** Scrolls with the cards, and continues the surface of the header above it. */
  panel?: ReactNode;
  /** Space kept clear at the end. Defaults to the home bar's height. */
  bottomInset?: number;
  /** Centres short content vertically, as for an empty state. */
  isCentered?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

export function ScrollBody({ panel, bottomInset, isCentered, scrollRef, children }: ScrollBodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[isCentered && styles.centered, { paddingBottom: bottomInset ?? insets.bottom }]}
    >
      {panel && <View style={styles.overscrollFill} />}
      {panel && <TopPanel style={styles.panelContent}>{panel}</TopPanel>}
      <CardColumn>{children}</CardColumn>
    </ScrollView>
  );
}

/** A surface fixed under the scrolling content, clear of the home bar. */
export function BottomBar({ children, style }: ContainerProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, { paddingBottom: bottom }]}>
      <View style={[layoutStyles.contentColumn, styles.bottomBarContent, style]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  centered: { flexGrow: 1, justifyContent: 'center' },
  topPanel: {
    zIndex: 1,
    backgroundColor: colors.surface,
    borderBottomLeftRadius: RADII.panel,
    borderBottomRightRadius: RADII.panel,
    boxShadow: shadows.card,
  },
  panelContent: { paddingTop: SPACING.gap, paddingBottom: SPACING.gutter, gap: 12 },
  // iOS bounces past the top of the content, which would otherwise open a gap under the header.
  overscrollFill: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    height: 1000,
    backgroundColor: colors.surface,
  },
  cardColumn: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap, gap: SPACING.gap },
  bottomBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  bottomBarContent: { paddingHorizontal: SPACING.gutter, paddingVertical: 12, gap: SPACING.small },
}));
