import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { useEntitlement } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { commonText } from '../../locales/en/common';
import { paywallText } from '../../locales/en/paywall';
import type { ScreenProps } from '../../navigation/types';
import { layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { PremiumOffer } from './PremiumOffer';
import { SubscriptionStatus } from './SubscriptionStatus';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { top } = useSafeAreaInsets();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const isPremium = useEntitlement((state) => state.entitlement === 'premium');
  const wasFreeRef = useRef(false);

  // A purchase, a restore and an approval all end here. `goBack` removes the top screen, so it waits for focus.
  useEffect(() => {
    if (!isPremium) wasFreeRef.current = true;
    else if (wasFreeRef.current && isFocused && navigation.isFocused()) {
      showToast(paywallText.activated, 'success');
      navigation.goBack();
    }
  }, [isPremium, isFocused, navigation, showToast]);

  function closePaywall() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <View style={[layoutStyles.contentColumn, styles.closeRow, { paddingTop: top + SPACING.tiny }]}>
        <IconButton icon="close" size={28} label={commonText.close} onPress={closePaywall} />
      </View>
      {isPremium ? <SubscriptionStatus /> : <PremiumOffer feature={route.params.feature} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ closeRow: { alignItems: 'flex-end', paddingHorizontal: SPACING.small } });
