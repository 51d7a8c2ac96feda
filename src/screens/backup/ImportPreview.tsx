import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BackupContents } from '../../backup/readBackup';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { CardColumn } from '../../components/common/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useScenarios } from '../../hooks/useStores';
import { useShowToast } from '../../hooks/useToast';
import { backupText } from '../../locales/en/backup';
import { PlanLimitError } from '../../stores/scenarioPersistence';
import { layoutStyles } from '../../styles/theme';
import { SPACING } from '../../styles/tokens';
import { formatInstantDate } from '../../utils/dates';
import { ActionBar } from './ActionBar';
import { ActionCard } from './ActionCard';
import { ImportRow } from './ImportRow';
import { useImportSelection } from './useImportSelection';
import { useScenarioCountText } from './useScenarioCountText';

type ImportPreviewProps = {
  fileName: string;
  contents: BackupContents;
  onImported(): void;
  onCancel(): void;
};

/** Lists the scenarios of a valid file, and adds the selected ones. */
export function ImportPreview({ fileName, contents, onImported, onCancel }: ImportPreviewProps) {
  const text = backupText.preview;
  const { scenarios, exportedAt } = contents;
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { formatNumber } = useFormatter();
  const formatScenarioCount = useScenarioCountText();
  const importScenarios = useScenarios((state) => state.importScenarios);
  const summaries = useScenarios((state) => state.summaries);
  const savedNames = useMemo(() => new Set(summaries.map(({ name }) => name)), [summaries]);
  const selection = useImportSelection(scenarios.length);
  const { selectedIndexes, maxSelectedCount, isFull } = selection;
  const selectedCount = selectedIndexes.size;
  const isLimited = maxSelectedCount < scenarios.length;
  const openPaywall = () => navigation.navigate('Paywall', { feature: 'scenarios' });

  const [importSelected, isImporting] = useSingleFlight(async () => {
    try {
      await importScenarios(scenarios.filter((_, index) => selectedIndexes.has(index)));
      showToast(text.added(formatScenarioCount(selectedCount)), 'success');
      onImported();
    } catch (error) {
      if (error instanceof PlanLimitError) openPaywall();
      else showToast(text.failed, 'error');
    }
  });

  const selectLabel = isLimited ? text.selectFirst(maxSelectedCount) : text.selectAll;
  const header = (
    <CardColumn style={styles.header}>
      <ActionCard
        icon="document-text-outline"
        title={text.found(formatScenarioCount(scenarios.length))}
        body={text.source(fileName, exportedAt && formatInstantDate(exportedAt))}
      >
        {isLimited && (
          <Notice isEmphasized action={{ label: text.seePremium, onPress: openPaywall }}>
            {text.limit(maxSelectedCount)}
          </Notice>
        )}
      </ActionCard>
      <View style={[layoutStyles.spreadRow, styles.selectionRow]}>
        <AppText variant="labelStrong" color="textSecondary">
          {text.selected(formatNumber(selectedCount))}
        </AppText>
        <Button
          label={isFull ? text.clear : selectLabel}
          variant="text"
          isCompact
          isDisabled={maxSelectedCount === 0 || isImporting}
          onPress={isFull ? selection.clearSelection : selection.selectMaximum}
        />
      </View>
    </CardColumn>
  );

  return (
    <>
      <FlashList
        data={scenarios}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: content, index }) => (
          <ImportRow
            content={content}
            isNameTaken={savedNames.has(content.name)}
            isSelected={selectedIndexes.has(index)}
            isDisabled={isImporting || (isFull && !selectedIndexes.has(index))}
            onToggle={() => selection.toggleIndex(index)}
          />
        )}
      />
      <ActionBar
        label={selectedCount === 0 ? text.addNone : text.add(formatScenarioCount(selectedCount))}
        isDisabled={selectedCount === 0}
        isLoading={isImporting}
        onPress={importSelected}
        onCancel={onCancel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.tiny, paddingBottom: 0 },
  selectionRow: { paddingHorizontal: 6 },
});
