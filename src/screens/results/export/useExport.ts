import { useFormatter } from '../../../hooks/useFormatter';
import { useRunScenario } from '../../../hooks/useRunScenario';
import { useServices } from '../../../hooks/useServices';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { usePlanAllowances, useSettings, useStores } from '../../../hooks/useStores';
import { useShowToast } from '../../../hooks/useToast';
import { exportText } from '../../../locales/en/export';
import { createCsvFile } from '../../../reports/csv/createCsvFile';
import { createExportSource } from '../../../reports/exportSource';
import { createPdfDocument } from '../../../reports/pdf/createPdfDocument';
import type { ScenarioDetail } from '../../../scenario/types';

export type ExportFormat = 'pdf' | 'csv';

/** `exportScenario` runs the scenario first when `needsRun`, so a file never holds stale figures. */
export function useExport(detail: ScenarioDetail) {
  const { files } = useServices();
  const { scenarioStore } = useStores();
  const showToast = useShowToast();
  const { runScenario } = useRunScenario(detail);
  const options = {
    formatter: useFormatter(detail.content.currency),
    maxHybridCount: usePlanAllowances().maxHybridCount,
    isTodaysMoney: useSettings((settings) => settings.isTodaysMoney),
  };
  const needsRun = createExportSource(detail, options) === null;

  const [exportScenario, isExporting] = useSingleFlight(async (format: ExportFormat) => {
    if (needsRun) await runScenario();
    const source = createExportSource(scenarioStore.getState().details[detail.id] ?? detail, options);
    // The run failed, and has shown its own toast.
    if (!source) return;

    try {
      if (format === 'csv') await files.shareTextFile(await createCsvFile(source));
      else await files.sharePdf(await createPdfDocument(source));
    } catch {
      showToast(exportText.failed, 'error');
    }
  });

  return { needsRun, exportScenario, isExporting };
}
