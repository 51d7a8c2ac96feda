import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { useEntitlement } from '../../hooks/useStores';
import { paywallText } from '../../locales/en/paywall';
import { settingsText } from '../../locales/en/settings';
import { createThemedStyles, layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';

/** The banner does not scroll, so its text must leave room for the rows below. */
const MAX_FONT_SCALE = 1.4;

export function PremiumBanner() {
  const styles = useStyles();
  const navigation = useNavigation();
  const entitlement = useEntitlement((state) => state.entitlement);
  const isPremium = entitlement === 'premium';
  const color = isPremium ? 'accentText' : 'onAccent';
  const detail = settingsText.banner[entitlement];

  return (
    <Touchable
      label={`${paywallText.title}, ${detail}`}
      onPress={() => navigation.navigate('Paywall', {})}
      style={[styles.banner, isPremium && styles.subscribedBanner]}
    >
      <Icon name="diamond" size={26} color={color} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {paywallText.title}
        </AppText>
        <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderRadius: 16,
    backgroundColor: colors.accentFill,
  },
  subscribedBanner: { backgroundColor: colors.accentTint },
}));
