import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/common/Card';
import { CheckboxRow } from '../../components/common/Choices';
import { useFormatter } from '../../hooks/useFormatter';
import { backupText } from '../../locales/en/backup';
import { regionNames } from '../../locales/en/regions';
import type { ScenarioContent } from '../../scenario/types';
import { layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';

type ImportRowProps = {
  content: ScenarioContent;
  isNameTaken: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle(): void;
};

export function ImportRow({ content, isNameTaken, isSelected, isDisabled, onToggle }: ImportRowProps) {
  const { name, region, currency, loan } = content;
  const { formatMoney, formatPercent } = useFormatter(currency);
  const text = backupText.preview;
  const summary = text.summary(
    regionNames[region],
    formatMoney(loan.balance),
    formatPercent(loan.annualRatePct),
  );
  return (
    <View style={[layoutStyles.contentColumn, styles.row]}>
      <Card style={styles.card}>
        <CheckboxRow
          title={name}
          detail={isNameTaken ? `${summary}\n${text.sameName}` : summary}
          isOn={isSelected}
          isDisabled={isDisabled}
          onChange={onToggle}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small },
  card: { paddingHorizontal: SPACING.gutter, paddingVertical: 10 },
});
