import { useRecyclingState } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { scenariosText } from '../../locales/en/scenarios';
import { useTheme } from '../../styles/theme';
import { type ColorName, RADII, SPACING } from '../../styles/tokens';

/** Both actions must fit beside part of the card. */
const ACTION_MAX_FONT_SCALE = 1.3;

type SwipeActionsProps = { itemId: string; onDuplicate(): void; onDelete(): void; children: ReactNode };

/** Reveals Duplicate and Delete on a swipe to the left. The card's menu offers the same actions. */
export function SwipeActions({ itemId, onDuplicate, onDelete, children }: SwipeActionsProps) {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId]);

  // FlashList reuses this component for other items, which must not inherit the open state.
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function renderAction(label: string, icon: IconName, [fill, color]: ColorName[], action: () => void) {
    return (
      <Touchable
        label={label}
        tabIndex={isOpen ? 0 : -1}
        onPress={() => {
          swipeableRef.current?.close();
          action();
        }}
        style={[styles.action, { backgroundColor: colors[fill] }]}
      >
        <Icon name={icon} color={color} />
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={ACTION_MAX_FONT_SCALE}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  const renderActions = () => (
    <View style={styles.actions} aria-hidden={!isOpen}>
      {renderAction(scenariosText.duplicate, 'copy-outline', ['accentFill', 'onAccent'], onDuplicate)}
      {renderAction(scenariosText.delete, 'trash-outline', ['danger', 'onDanger'], onDelete)}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.item}
    >
      <View style={isOpen && styles.inert}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // While the actions show, a tap on the card closes them and does not open the scenario.
  inert: { pointerEvents: 'none' },
  container: { overflow: 'visible' },
  item: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap / 2 },
  actions: {
    flexDirection: 'row',
    gap: SPACING.small,
    paddingRight: SPACING.gutter,
    paddingVertical: SPACING.gap / 2,
  },
  action: {
    minWidth: 80,
    paddingHorizontal: SPACING.small,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    borderRadius: RADII.listCard,
  },
});
