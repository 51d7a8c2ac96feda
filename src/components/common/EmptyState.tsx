import { StyleSheet, View } from 'react-native';

import { commonText } from '../../locales/en/common';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { PathDrawing } from './PathDrawing';
import { Spinner } from './Spinner';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  body: string;
  action?: { label: string; onPress(): void; isLoading?: boolean };
};

/** A drawing, a sentence and one button, for an empty, locked or failed screen. */
export function EmptyState({ icon, title, body, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <PathDrawing icon={icon} />
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.body}>
        {body}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadingState() {
  return <Spinner size="large" label={commonText.loading} style={styles.loading} />;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 6, paddingHorizontal: 12, paddingVertical: 12 },
  body: { maxWidth: 340 },
  action: { marginTop: 12, minWidth: 200 },
  loading: { paddingVertical: 80 },
});
