import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { HelpButton } from '../../../../components/common/HelpButton';
import { IconTile } from '../../../../components/common/Icon';
import { RowText } from '../../../../components/common/Rows';
import { historyText } from '../../../../locales/en/history';

const { title, helpSubject, points, credit } = historyText.caveats;

const CAVEATS = [
  { icon: 'globe-outline', text: points.market },
  { icon: 'layers-outline', text: points.overlap },
  { icon: 'time-outline', text: points.forecast },
] as const;

export function CaveatsCard() {
  return (
    <Card title={title} accessory={<HelpButton topic="historyReplay" subject={helpSubject} />}>
      {CAVEATS.map(({ icon, text }) => (
        <View key={icon} accessible style={styles.caveat}>
          <IconTile name={icon} />
          <RowText {...text} />
        </View>
      ))}
      <AppText variant="caption" color="textSecondary">
        {credit}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ caveat: { flexDirection: 'row', gap: 12 } });
