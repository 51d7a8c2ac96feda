import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../../locales/en/common';
import { layoutStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { BottomBar, Screen, ScrollBody } from '../common/Screen';

/** The banner does not scroll, so it must leave room for the result. */
const BANNER_MAX_FONT_SCALE = 1.5;

export function DisclaimerLine() {
  return (
    <View style={styles.disclaimer} accessible>
      <Icon name="information-circle-outline" size={16} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={BANNER_MAX_FONT_SCALE}
        style={layoutStyles.shrink}
      >
        {commonText.disclaimerBanner}
      </AppText>
    </View>
  );
}

type ResultLayoutProps = {
  header: ReactNode;
  /** A caveat that applies to every figure on the screen. It stays in view above the disclaimer. */
  caveat?: string;
  children: ReactNode;
};

/** The layout of every screen that shows a result. It keeps the disclaimer banner in view. */
export function ResultLayout({ header, caveat, children }: ResultLayoutProps) {
  return (
    <Screen>
      {header}
      <View style={layoutStyles.fill}>{children}</View>
      <BottomBar style={styles.banner}>
        {caveat !== undefined && (
          <AppText variant="caption" align="center">
            {caveat}
          </AppText>
        )}
        <DisclaimerLine />
      </BottomBar>
    </Screen>
  );
}

/** The scrolling body of a `ResultLayout`, whose banner already clears the home bar. */
export function ResultBody({ panel, children }: { panel?: ReactNode; children: ReactNode }) {
  return (
    <ScrollBody panel={panel} bottomInset={0}>
      {children}
    </ScrollBody>
  );
}

/** Pads the text of a top panel. Charts and pill selectors go outside it, at full width. */
export function PanelSection({ children }: { children: ReactNode }) {
  return <View style={styles.panelSection}>{children}</View>;
}

const styles = StyleSheet.create({
  banner: { gap: 2, paddingVertical: 10, paddingHorizontal: 12 },
  disclaimer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  panelSection: { paddingHorizontal: 20, gap: 10 },
});
