import { useState } from 'react';

import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { useServices } from '../../hooks/useServices';
import { useShowToast } from '../../hooks/useToast';
import { commonText } from '../../locales/en/common';
import { recoveryText } from '../../locales/en/recovery';
import { RecoveryLayout } from './RecoveryLayout';

type DatabaseRecoveryScreenProps = { reason: 'unreadable' | 'newerVersion'; onRetry(): void };

/** The database is deleted only after the user confirms it here. */
export function DatabaseRecoveryScreen({ reason, onRetry }: DatabaseRecoveryScreenProps) {
  const { databaseFile, files } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const showToast = useShowToast();

  async function eraseData() {
    try {
      await files.deleteCachedFiles();
      await databaseFile.deleteFile();
      onRetry();
    } catch {
      showToast(recoveryText.eraseFailed, 'error');
    }
  }

  return (
    <RecoveryLayout>
      <EmptyState
        icon={reason === 'newerVersion' ? 'arrow-up-circle-outline' : 'server-outline'}
        {...recoveryText[reason]}
        action={{ label: commonText.retry, onPress: onRetry }}
      />
      <Button label={recoveryText.erase} variant="dangerText" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={recoveryText.eraseTitle}
        message={recoveryText.eraseMessage}
        confirmLabel={recoveryText.eraseConfirm}
        onConfirm={eraseData}
        onClose={() => setIsConfirming(false)}
      />
    </RecoveryLayout>
  );
}
