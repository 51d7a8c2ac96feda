import { useNavigation } from '@react-navigation/native';

import { ActionSheet } from '../../components/common/ActionSheet';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useShareBackup } from '../../hooks/useShareBackup';
import { useScenarios } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { scenariosText } from '../../locales/en/scenarios';
import type { ScenarioSummary } from '../../scenario/types';

export type OpenSheet = 'menu' | 'delete' | null;

type ScenarioSheetsProps = {
  summary: ScenarioSummary;
  openSheet: OpenSheet;
  onChangeSheet(sheet: OpenSheet): void;
  onDuplicate(scenarioId: string): void;
};

/** A scenario's menu, and the confirmation before it is deleted. */
export function ScenarioSheets({
  summary: { id, name },
  openSheet,
  onChangeSheet,
  onDuplicate,
}: ScenarioSheetsProps) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { shareBackup } = useShareBackup();
  const deleteScenario = useScenarios((state) => state.deleteScenario);
  const closeSheet = () => onChangeSheet(null);

  async function deleteWithFeedback() {
    try {
      await deleteScenario(id);
      showToast(scenariosText.deleted, 'success');
    } catch {
      showToast(scenariosText.deleteFailed, 'error');
    }
  }

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={name}
        onClose={closeSheet}
        actions={[
          {
            icon: 'create-outline',
            title: scenariosText.edit,
            onPress: () => navigation.navigate('Editor', { scenarioId: id }),
          },
          { icon: 'copy-outline', title: scenariosText.duplicate, onPress: () => onDuplicate(id) },
          { icon: 'share-outline', title: scenariosText.share, onPress: () => shareBackup([id]) },
          {
            icon: 'trash-outline',
            title: scenariosText.delete,
            isDestructive: true,
            onPress: () => onChangeSheet('delete'),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title={scenariosText.deleteTitle(name)}
        message={scenariosText.deleteMessage}
        confirmLabel={scenariosText.deleteConfirm}
        onConfirm={deleteWithFeedback}
        onClose={closeSheet}
      />
    </>
  );
}
