import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { SPACING } from '../../../styles/tokens';

export function ChartCaption({ children }: { children: string }) {
  return (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.caption}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: SPACING.gutter } });
