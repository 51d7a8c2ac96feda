import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { type IconName, InsetDisc } from '../../components/common/Icon';
import { layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';

type ActionCardProps = { icon: IconName; title: string; body: string; children?: ReactNode };

export function ActionCard({ icon, title, body, children }: ActionCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <InsetDisc icon={icon} />
        <View style={layoutStyles.fill}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {body}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  introduction: { flexDirection: 'row', gap: SPACING.gap },
});
