import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { commonText } from '../../locales/en/common';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { ToastHost } from './ToastHost';

const SLIDE_DURATION_MS = 240;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
/** The title does not scroll, so at its longest it must leave room for the content. */
const TITLE_MAX_FONT_SCALE = 1.3;

export type SheetProps = {
  isOpen: boolean;
  title: string;
  /** The user asked to close: the backdrop, the close button, a swipe down or Android Back. */
  onClose(): void;
  /** The sheet has left the screen. iOS cannot present another sheet or a share dialog before this. */
  onClosed?(): void;
  /** Stays visible under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Sheet(props: SheetProps) {
  const { isOpen, title, onClose, onClosed } = props;
  const wasOpenRef = useRef(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // Android's Modal has no onDismiss, and removes its dialog at once.
  useEffect(() => {
    if (Platform.OS === 'android' && wasOpenRef.current && !isOpen) notifyClosed();
    wasOpenRef.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      {/* A modal is a separate native root on Android, so gestures need their own root view. */}
      <GestureHandlerRootView style={layoutStyles.fill}>
        <SheetContent {...props} />
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetContent({ isOpen, title, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hiddenOffset = useWindowDimensions().height / 2;
  const offset = useSharedValue(hiddenOffset);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : hiddenOffset, { duration: SLIDE_DURATION_MS }));
  }, [isOpen, hiddenOffset, offset]);

  const swipeDown = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event, didSucceed) => {
      offset.set(withTiming(0));
      const isDismissal = event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (didSucceed && isDismissal) scheduleOnRN(onClose);
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which the sheet is already padded.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { paddingTop: insets.top + SPACING.gutter }]}
    >
      <Pressable style={StyleSheet.absoluteFill} onPress={onClose} accessible={false} tabIndex={-1} />
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[layoutStyles.contentColumn, styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <GestureDetector gesture={swipeDown}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText
                variant="title"
                role="heading"
                maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
                style={layoutStyles.fill}
              >
                {title}
              </AppText>
              <IconButton icon="close" color="textSecondary" label={commonText.close} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADII.listCard,
    borderTopRightRadius: RADII.listCard,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 8,
    paddingVertical: 6,
  },
  footer: { paddingTop: SPACING.small },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: 20, paddingBottom: SPACING.gutter, gap: SPACING.small },
}));
