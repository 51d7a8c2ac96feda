import { useState } from 'react';

import { type BackupContents, type BackupRefusal, readBackup } from '../../backup/readBackup';
import { Button } from '../../components/common/Button';
import { ScreenHeader } from '../../components/common/Header';
import { Notice } from '../../components/common/Notice';
import { Screen, ScrollBody } from '../../components/common/Screen';
import { useServices } from '../../hooks/useServices';
import { useShareBackup } from '../../hooks/useShareBackup';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useScenarios } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { backupText } from '../../locales/en/backup';
import type { ScreenProps } from '../../navigation/types';
import { ActionCard } from './ActionCard';
import { ImportPreview } from './ImportPreview';
import { RefusalView } from './RefusalView';
import { useScenarioCountText } from './useScenarioCountText';

type OpenedFile = { fileName: string } & ({ contents: BackupContents } | { refusal: BackupRefusal });

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const { files } = useServices();
  const showToast = useShowToast();
  const formatScenarioCount = useScenarioCountText();
  const summaries = useScenarios((state) => state.summaries);
  const { shareBackup, isSharing } = useShareBackup();
  const [openedFile, setOpenedFile] = useState<OpenedFile | null>(null);
  const closeFile = () => setOpenedFile(null);

  const [chooseFile, isReading] = useSingleFlight(async () => {
    try {
      const file = await files.pickFile();
      if (file) setOpenedFile({ fileName: file.name, ...(await readBackup(file)) });
    } catch {
      showToast(backupText.import.pickFailed, 'error');
    }
  });

  function showImportedScenarios() {
    closeFile();
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Scenarios' });
  }

  function renderBody() {
    if (openedFile && 'contents' in openedFile) {
      return <ImportPreview {...openedFile} onImported={showImportedScenarios} onCancel={closeFile} />;
    }
    if (openedFile) {
      return (
        <RefusalView {...openedFile} isReading={isReading} onChooseFile={chooseFile} onCancel={closeFile} />
      );
    }
    const { save, import: importText, contentsNote } = backupText;
    const isEmpty = summaries.length === 0;
    return (
      <ScrollBody>
        <ActionCard
          icon="share-outline"
          title={save.title}
          body={isEmpty ? save.emptyBody : save.body(formatScenarioCount(summaries.length))}
        >
          <Button
            label={save.action}
            isDisabled={isEmpty}
            isLoading={isSharing}
            onPress={() => shareBackup(summaries.map(({ id }) => id))}
          />
        </ActionCard>
        <ActionCard icon="download-outline" title={importText.title} body={importText.body}>
          <Button
            label={importText.action}
            variant={isEmpty ? 'primary' : 'secondary'}
            isLoading={isReading}
            onPress={chooseFile}
          />
        </ActionCard>
        <Notice icon="lock-closed-outline" title={contentsNote.title}>
          {contentsNote.body}
        </Notice>
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={openedFile ? backupText.import.title : backupText.title} />
      {renderBody()}
    </Screen>
  );
}
