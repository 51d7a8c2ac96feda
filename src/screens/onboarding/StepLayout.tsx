import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/common/Button';
import { BottomBar, Screen, ScrollBody } from '../../components/common/Screen';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { commonText } from '../../locales/en/common';
import { onboardingText } from '../../locales/en/onboarding';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../styles/tokens';

const STEP_NUMBERS = [1, 2];

type StepLayoutProps = { stepNumber: number; onBack?(): void; footer: ReactNode; children: ReactNode };

export function StepLayout({ stepNumber, onBack, footer, children }: StepLayoutProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // With large text, a fixed footer would leave almost no room for the content.
  const shouldScrollFooter = useIsLargeText();
  return (
    <Screen>
      <View style={[layoutStyles.contentColumn, styles.header, { marginTop: top }]}>
        <View style={styles.side}>
          {onBack && <IconButton icon="chevron-back" label={commonText.back} onPress={onBack} />}
        </View>
        <View
          accessible
          role="img"
          aria-label={onboardingText.step(stepNumber, STEP_NUMBERS.length)}
          style={layoutStyles.row}
        >
          {STEP_NUMBERS.map((number) => (
            <View key={number} style={[styles.dot, number === stepNumber && styles.currentDot]} />
          ))}
        </View>
        <View style={styles.side} />
      </View>
      {shouldScrollFooter ? (
        <ScrollBody>
          {children}
          {footer}
        </ScrollBody>
      ) : (
        <>
          <ScrollBody bottomInset={0}>{children}</ScrollBody>
          <BottomBar>{footer}</BottomBar>
        </>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
  },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.border },
  currentDot: { width: 22, backgroundColor: colors.accent },
}));
