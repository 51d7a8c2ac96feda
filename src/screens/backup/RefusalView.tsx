import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { describeRefusal } from '../../backup/describeRefusal';
import type { BackupRefusal } from '../../backup/readBackup';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { Notice } from '../../components/common/Notice';
import { DividedList } from '../../components/common/Rows';
import { ScrollBody } from '../../components/common/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { backupText } from '../../locales/en/backup';
import { SPACING } from '../../styles/tokens';
import { ActionBar } from './ActionBar';

type RefusalViewProps = {
  fileName: string;
  refusal: BackupRefusal;
  isReading: boolean;
  onChooseFile(): void;
  onCancel(): void;
};

/** Why a file was refused. It stays on screen, unlike a toast, so that the user can act on the details. */
export function RefusalView({ fileName, refusal, isReading, onChooseFile, onCancel }: RefusalViewProps) {
  const { formatNumber } = useFormatter();
  const { title, body, details } = describeRefusal(refusal, formatNumber);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title, refusal]);

  return (
    <>
      <ScrollBody bottomInset={0} isCentered>
        <Card>
          <View style={styles.cause}>
            <Icon name="alert-circle-outline" size={44} color="danger" />
            <AppText variant="title" role="heading" align="center">
              {title}
            </AppText>
            <AppText color="textSecondary" align="center">
              {body}
            </AppText>
          </View>
          {details && (
            <DividedList>
              {details.map(({ label, value }) => (
                <View key={label} style={styles.detail} accessible>
                  <AppText variant="caption" color="textSecondary">
                    {label}
                  </AppText>
                  <AppText selectable>{value}</AppText>
                </View>
              ))}
            </DividedList>
          )}
          <Notice icon="document-outline">{backupText.import.nothingImported(fileName)}</Notice>
        </Card>
      </ScrollBody>
      <ActionBar
        label={backupText.import.anotherAction}
        isLoading={isReading}
        onPress={onChooseFile}
        onCancel={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cause: { alignItems: 'center', gap: SPACING.tiny },
  detail: { paddingVertical: SPACING.small },
});
