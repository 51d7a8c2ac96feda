import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { BottomBar } from '../../components/common/Screen';
import { paywallText } from '../../locales/en/paywall';
import { layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { LegalLinks } from './LegalLinks';
import { useIsShortWindow } from './useIsShortWindow';

type PaywallLayoutProps = {
  subtitle: string;
  /** The main button, which is always in view. */
  action: ReactNode;
  /** Shown under `action`. In a short window, or with large text, it scrolls with the content. */
  footnotes?: ReactNode;
  /** One line that stays under `action` when `footnotes` scroll. */
  shortFootnote?: string;
  children: ReactNode;
};

export function PaywallLayout({ subtitle, action, footnotes, shortFootnote, children }: PaywallLayoutProps) {
  const { bottom } = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const smallPrint = (
    <View>
      {footnotes}
      <LegalLinks />
    </View>
  );

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={[layoutStyles.contentColumn, styles.content]}>
        <View style={styles.heading}>
          {!isShort && <Icon name="diamond" size={52} color="accent" />}
          <AppText variant="amount" role="heading" align="center">
            {paywallText.title}
          </AppText>
          <AppText variant="label" color="textSecondary" align="center">
            {subtitle}
          </AppText>
        </View>
        {children}
        {isShort && smallPrint}
      </ScrollView>
      {isShort ? (
        <BottomBar>
          {action}
          {shortFootnote !== undefined && (
            <AppText variant="caption" color="textSecondary" align="center">
              {shortFootnote}
            </AppText>
          )}
        </BottomBar>
      ) : (
        <View style={[layoutStyles.contentColumn, styles.footer, { paddingBottom: bottom }]}>
          {action}
          {smallPrint}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.small,
    gap: 12,
  },
  heading: { alignItems: 'center', gap: 2 },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.small },
});
