import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '../../../components/common/ActionSheet';
import { AppText } from '../../../components/common/AppText';
import { Button, IconButton } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { Spinner } from '../../../components/common/Spinner';
import { useDeferredAction } from '../../../hooks/useDeferredAction';
import { usePlanAllowances } from '../../../hooks/useStores';
import { exportText } from '../../../locales/en/export';
import type { ScenarioDetail } from '../../../scenario/types';
import { MIN_TOUCH_SIZE } from '../../../styles/tokens';
import { type ExportFormat, useExport } from './useExport';

const FORMATS = [
  { format: 'pdf', icon: 'document-text-outline' },
  { format: 'csv', icon: 'grid-outline' },
] as const;

export function ExportButton({ detail }: { detail: ScenarioDetail }) {
  const navigation = useNavigation();
  const { canExport } = usePlanAllowances();
  const { needsRun, exportScenario, isExporting } = useExport(detail);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [formatAwaitingRun, setFormatAwaitingRun] = useState<ExportFormat | null>(null);
  const closeRunPrompt = () => setFormatAwaitingRun(null);
  const { closeThenRun, runDeferredAction } = useDeferredAction(closeRunPrompt);
  const runPrompt = detail.run ? exportText.stale : exportText.notRun;

  function selectFormat(format: ExportFormat) {
    if (!canExport) navigation.navigate('Paywall', { feature: format });
    else if (needsRun) setFormatAwaitingRun(format);
    else void exportScenario(format);
  }

  function confirmRun() {
    if (formatAwaitingRun) closeThenRun(() => exportScenario(formatAwaitingRun));
  }

  return (
    <>
      {isExporting ? (
        <Spinner label={exportText.preparing} style={styles.indicator} />
      ) : (
        <IconButton icon="share-outline" label={exportText.button} onPress={() => setIsMenuOpen(true)} />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        title={exportText.button}
        onClose={() => setIsMenuOpen(false)}
        actions={FORMATS.map(({ format, icon }) => ({
          ...exportText.formats[format],
          icon,
          isLocked: !canExport,
          onPress: () => selectFormat(format),
        }))}
      />
      <Sheet
        isOpen={formatAwaitingRun !== null}
        title={runPrompt.title}
        onClose={closeRunPrompt}
        onClosed={runDeferredAction}
        footer={<Button label={runPrompt.action} onPress={confirmRun} />}
      >
        <AppText color="textSecondary">{runPrompt.body}</AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
