import { StyleSheet, View } from 'react-native';

import { disclaimerText } from '../locales/en/disclaimer';
import { layoutStyles } from '../styles/theme';
import { SPACING } from '../styles/tokens';
import { AppText } from './common/AppText';
import { Card } from './common/Card';
import { InsetDisc } from './common/Icon';

const POINTS = [
  { icon: 'school-outline', ...disclaimerText.points.education },
  { icon: 'analytics-outline', ...disclaimerText.points.hypothetical },
  { icon: 'lock-closed-outline', ...disclaimerText.points.privacy },
] as const;

export function DisclaimerPoints() {
  return (
    <Card style={styles.card}>
      {POINTS.map(({ icon, title, body }) => (
        <View key={title} style={styles.point} accessible>
          <InsetDisc icon={icon} />
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="label" color="textSecondary">
              {body}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter },
  point: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
});
