import { ResultBody } from '../../../components/results/ResultLayout';
import type { ScenarioDetail } from '../../../scenario/types';

export function UncertaintyTab(_props: { detail: ScenarioDetail }) {
  return <ResultBody>{null}</ResultBody>;
}
