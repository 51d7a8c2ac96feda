import { useFormatter } from '../../../../hooks/useFormatter';
import { createUncertaintyHeadline } from '../../../../reports/uncertaintyRows';
import type { SimulationRun } from '../../../../scenario/types';
import { ShareHeadline } from '../ShareHeadline';

type SimulationHeadlineProps = {
  run: Pick<SimulationRun, 'content' | 'inputs' | 'result'>;
  isStale?: boolean;
};

export function SimulationHeadline({ run, isStale }: SimulationHeadlineProps) {
  const formatter = useFormatter();
  return (
    <ShareHeadline
      {...createUncertaintyHeadline(run, formatter)}
      investFirstFraction={run.result.investFirstHigherProbability}
      hasTies={run.result.tieProbability > 0}
      isStale={isStale}
    />
  );
}
