import type { ComponentType } from 'react';

import { ScreenHeader } from '../../components/common/Header';
import { ResultLayout } from '../../components/results/ResultLayout';
import { ScenarioLoader } from '../../components/results/ScenarioLoader';
import { describeDefaultGainsRule } from '../../reports/currentLawText';
import { NotRunState } from './NotRunState';
import type { RunProps } from './useRunReport';

type RunDetailScreenProps = {
  scenarioId: string;
  title: string;
  /** Renders a `ResultBody` with a panel. */
  Body: ComponentType<RunProps>;
};

/** A screen about a scenario's deterministic run, with its loading, unreadable and never-run states. */
export function RunDetailScreen({ scenarioId, title, Body }: RunDetailScreenProps) {
  return (
    <ScenarioLoader scenarioId={scenarioId} title={title}>
      {(detail) => (
        <ResultLayout
          header={<ScreenHeader title={title} isFlat={detail.run !== null} />}
          caveat={detail.run ? describeDefaultGainsRule(detail.run.content) : undefined}
        >
          {detail.run ? <Body detail={detail} run={detail.run} /> : <NotRunState detail={detail} />}
        </ResultLayout>
      )}
    </ScenarioLoader>
  );
}
