import { splitsText } from '../../locales/en/splits';
import type { ScreenProps } from '../../navigation/types';
import { RunDetailScreen } from '../results/RunDetailScreen';
import type { RunProps } from '../results/useRunReport';
import { SplitComparison } from './SplitComparison';

function SplitsBody({ detail, run }: RunProps) {
  return <SplitComparison key={run.inputsHash} detail={detail} run={run} />;
}

export function SplitsScreen({ route }: ScreenProps<'Splits'>) {
  return <RunDetailScreen scenarioId={route.params.scenarioId} title={splitsText.title} Body={SplitsBody} />;
}
