import { StyleSheet, View } from 'react-native';

import { AppText, FigureText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { DividedList } from '../../../../components/common/Rows';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import type { createTailRows } from '../../../../reports/uncertaintyRows';
import { layoutStyles } from '../../../../styles/theme';

type TailsCardProps = { rows: ReturnType<typeof createTailRows>; basisLabel: string; isStale: boolean };

/** The lowest and highest tenth of the paired differences. */
export function TailsCard({ rows, basisLabel, isStale }: TailsCardProps) {
  if (rows.length === 0) return null;
  return (
    <Card title={uncertaintyText.tails.title} style={styles.card}>
      <DividedList>
        {rows.map(({ title, figure, sentence }) => (
          <View key={title} accessible style={styles.row}>
            <View style={layoutStyles.spreadRow}>
              <AppText>{title}</AppText>
              <FigureText variant="title" color={isStale ? 'textSecondary' : 'textPrimary'}>
                {figure}
              </FigureText>
            </View>
            <AppText variant="label" color="textSecondary">
              {sentence}
            </AppText>
          </View>
        ))}
      </DividedList>
      <AppText variant="caption" color="textSecondary">
        {uncertaintyText.tails.note(basisLabel)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 }, row: { gap: 2, paddingVertical: 12 } });
