import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import type { PremiumFeature } from '../../config/plans';
import { paywallText } from '../../locales/en/paywall';
import { layoutStyles } from '../../styles/theme';

const BENEFITS: { text: string; features: PremiumFeature[] }[] = [
  { text: paywallText.benefits.uncertainty, features: ['uncertainty'] },
  { text: paywallText.benefits.history, features: ['history'] },
  { text: paywallText.benefits.splits, features: ['splits'] },
  { text: paywallText.benefits.scenarios, features: ['scenarios'] },
  { text: paywallText.benefits.exports, features: ['csv', 'pdf'] },
];

/** What premium includes, with the benefit that covers `feature` in bold. */
export function BenefitList({ feature }: { feature?: PremiumFeature }) {
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ text, features }) => (
        <View key={text} style={styles.benefit}>
          <Icon name="checkmark-circle" color="accent" />
          <AppText
            variant={feature && features.includes(feature) ? 'bodyStrong' : 'body'}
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
  card: { gap: 8, paddingVertical: 14 },
  benefit: { flexDirection: 'row', gap: 10 },
});
