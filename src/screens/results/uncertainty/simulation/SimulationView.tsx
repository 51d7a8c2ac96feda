import { View } from 'react-native';

import { Notice } from '../../../../components/common/Notice';
import { PanelSection } from '../../../../components/results/ResultLayout';
import { RunProgress } from '../../../../components/results/RunProgress';
import { StaleNotice } from '../../../../components/results/StaleNotice';
import { useFormatter } from '../../../../hooks/useFormatter';
import { getStrategyName } from '../../../../locales/en/strategies';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import { isRunStale } from '../../../../scenario/runs';
import type { SimulationRun } from '../../../../scenario/types';
import { createThemedStyles, layoutStyles } from '../../../../styles/theme';
import { SPACING } from '../../../../styles/tokens';
import type { UncertaintyViewProps } from '../types';
import { FirstRun } from './FirstRun';
import { SimulationCountCard } from './SimulationCountCard';
import { SimulationResult } from './SimulationResult';
import { useSimulationRun } from './useSimulationRun';

export function SimulationView({ detail, viewSelector }: UncertaintyViewProps) {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { activeRun, missingSplitsPct, startRun, cancelRun } = useSimulationRun(detail);
  const isRunning = activeRun !== null;

  function renderResult(run: SimulationRun) {
    const isStale = isRunStale(detail, run);
    const simulationCount = activeRun?.simulationCount ?? run.result.simulationCount;
    const repeatRun = () => startRun(simulationCount);
    const { body, action } = uncertaintyText.missingStrategies;

    const panelHeader = (
      <>
        {viewSelector}
        {isStale && (
          <PanelSection>
            <StaleNotice onRerun={repeatRun} isRunning={isRunning} />
          </PanelSection>
        )}
        {missingSplitsPct.length > 0 && !isRunning && (
          <PanelSection>
            <Notice isEmphasized action={{ label: action, onPress: repeatRun }}>
              {body(missingSplitsPct.map(getStrategyName).join(', '))}
            </Notice>
          </PanelSection>
        )}
      </>
    );
    return (
      <SimulationResult run={run} isStale={isStale} panelHeader={panelHeader}>
        <SimulationCountCard value={simulationCount} onChange={startRun} />
      </SimulationResult>
    );
  }

  return (
    <>
      {detail.simulation ? (
        renderResult(detail.simulation)
      ) : (
        <FirstRun detail={detail} viewSelector={viewSelector} isRunning={isRunning} onRun={startRun} />
      )}
      {activeRun && (
        <View style={styles.progressBar}>
          <View style={[layoutStyles.contentColumn, styles.progressContent]}>
            <RunProgress
              label={uncertaintyText.run.progress(formatNumber(activeRun.simulationCount))}
              progressStore={activeRun.progressStore}
              onCancel={cancelRun}
            />
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Below the scrolling body, so that Cancel is in view wherever the run was started.
  progressBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  progressContent: { paddingHorizontal: SPACING.gutter, paddingVertical: 12 },
}));
