import { useCallback, useState } from 'react';

import {
  DEBT_FIRST_SPLIT_PCT,
  INVEST_FIRST_SPLIT_PCT,
  runMonteCarlo,
  type RunOptions,
} from '../../../../engine';
import { useChunkedRun } from '../../../../hooks/useChunkedRun';
import { useFormatter } from '../../../../hooks/useFormatter';
import { uncertaintyText } from '../../../../locales/en/uncertainty';
import { createMoneyBasis } from '../../../../reports/moneyBasis';
import { createExampleScenario } from '../exampleScenario';
import { LockedView } from '../LockedView';
import type { UncertaintyViewProps } from '../types';
import { FanChart } from './FanChart';
import { SimulationHeadline } from './SimulationHeadline';

const EXAMPLE_OPTIONS = {
  debtSplitsPct: [INVEST_FIRST_SPLIT_PCT, DEBT_FIRST_SPLIT_PCT],
  simulationCount: 500,
  seed: '0',
};

export function LockedSimulationView({ detail, viewSelector }: UncertaintyViewProps) {
  const [example] = useState(() => createExampleScenario(detail.content));
  const { content, inputs } = example;
  const formatter = useFormatter(content.currency);
  const { result } = useChunkedRun(
    useCallback((options: RunOptions) => runMonteCarlo(inputs, { ...EXAMPLE_OPTIONS, ...options }), [inputs]),
  );

  const exampleResult = result && (
    <>
      <SimulationHeadline run={{ content, inputs, result }} />
      <FanChart
        inputs={inputs}
        strategy={result.strategies[0]}
        reference={result.strategies[1]}
        basis={createMoneyBasis(inputs, false)}
        formatter={formatter}
        inset={0}
      />
    </>
  );
  return (
    <LockedView
      feature="uncertainty"
      text={uncertaintyText.locked}
      viewSelector={viewSelector}
      example={example}
      exampleResult={exampleResult}
    />
  );
}
