import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { type IconName, InsetDisc } from '../../components/common/Icon';

type StoreStatusCardProps = { icon: IconName; title: string; body: string };

/** Replaces the plans while none can be bought. */
export function StoreStatusCard({ icon, title, body }: StoreStatusCardProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card style={styles.card} accessible>
      <InsetDisc icon={icon} />
      <AppText variant="bodyStrong" align="center">
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary" align="center">
        {body}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 6 } });
