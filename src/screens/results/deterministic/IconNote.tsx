import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { layoutStyles } from '../../../styles/theme';

export function IconNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color="textSecondary" />
      </View>
      <AppText variant="label" color="textSecondary" style={layoutStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: 10 }, icon: { marginTop: 2 } });
