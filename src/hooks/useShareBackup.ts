import { writeBackup } from '../backup/writeBackup';
import { backupText } from '../locales/en/backup';
import { getCalendarDate } from '../utils/dates';
import { createSafeFileName } from '../utils/fileNames';
import { useServices } from './useServices';
import { useSingleFlight } from './useSingleFlight';
import { useStores } from './useStores';
import { useShowToast } from './useToast';

/** Shares scenarios as a backup. A toast reports a failure, and any scenario that had to be left out. */
export function useShareBackup() {
  const text = backupText.save;
  const { files, getNow } = useServices();
  const { scenarioStore } = useStores();
  const showToast = useShowToast();

  async function writeAndShare(scenarioIds: string[]) {
    const { summaries, readStoredScenarios } = scenarioStore.getState();
    const getName = (scenarioId: string) => summaries.find(({ id }) => id === scenarioId)?.name ?? '';
    const exportedAt = getNow();
    const { fileTexts, omittedIds } = await writeBackup({
      scenarioIds,
      readScenarios: readStoredScenarios,
      exportedAt,
    });
    const fileCount = fileTexts.length;
    if (fileCount === 0) return showToast(text.nothingReadable, 'error');
    if (fileCount > 1) showToast(text.severalFiles(fileCount));

    const baseName =
      scenarioIds.length === 1 ? getName(scenarioIds[0]) : text.fileName(getCalendarDate(exportedAt));
    for (const [index, fileText] of fileTexts.entries()) {
      const partName = fileCount > 1 ? text.partName(baseName, index + 1, fileCount) : baseName;
      const fileName = createSafeFileName(partName, 'json');
      await files.shareTextFile({ fileName, mimeType: 'application/json', text: fileText });
    }
    // Shown last, because the share sheet would cover it.
    if (omittedIds.length > 0)
      showToast(text.omitted(getName(omittedIds[0]), omittedIds.length - 1), 'error');
  }

  const [shareBackup, isSharing] = useSingleFlight((scenarioIds: string[]) =>
    writeAndShare(scenarioIds).catch(() => showToast(text.failed, 'error')),
  );
  return { shareBackup, isSharing };
}
