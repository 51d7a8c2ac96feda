import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import type { PremiumFeature } from '../../config/plans';
import { paywallText } from '../../locales/en/paywall';
import { layoutStyles } from '../../styles/theme';
import { useIsShortWindow } from './useIsShortWindow';

const BENEFITS: { text: string; features: PremiumFeature[] }[] = [
  { text: paywallText.benefits.uncertainty, features: ['uncertainty'] },
  { text: paywallText.benefits.history, features: ['history'] },
  { text: paywallText.benefits.splits, features: ['splits'] },
  { text: paywallText.benefits.scenarios, features: ['scenarios'] },
  { text: paywallText.benefits.exports, features: ['csv', 'pdf'] },
];

/** What premium includes, with the benefit that covers `feature` in bold. */
export function BenefitList({ feature }: { feature?: PremiumFeature }) {
  const isShort = useIsShortWindow();
  const variant = isShort ? 'label' : 'body';
  return (
    <Card style={isShort && styles.compactCard}>
      {BENEFITS.map(({ text, features }) => (
        <View key={text} style={styles.benefit}>
          <Icon name="checkmark-circle" size={isShort ? 20 : 22} color="accent" />
          <AppText
            variant={feature && features.includes(feature) ? `${variant}Strong` : variant}
            style={layoutStyles.fill}
          >
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: 8, paddingVertical: 14 },
  benefit: { flexDirection: 'row', gap: 10 },
});
