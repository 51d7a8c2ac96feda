import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '../../locales/en/common';
import { layoutStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { BottomBar, Screen, ScrollBody } from '../common/Screen';

export function DisclaimerLine() {
  return (
    <View style={styles.disclaimer} accessible>
      <Icon name="information-circle-outline" size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={layoutStyles.shrink}>
        {commonText.disclaimerBanner}
      </AppText>
    </View>
  );
}

/** The layout of every screen that shows a result. It keeps the disclaimer banner in view. */
export function ResultLayout({ header, children }: { header: ReactNode; children: ReactNode }) {
  return (
    <Screen>
      {header}
      <View style={layoutStyles.fill}>{children}</View>
      <BottomBar>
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
  disclaimer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  panelSection: { paddingHorizontal: 20, gap: 10 },
});
