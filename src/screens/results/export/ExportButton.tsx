import type { ScenarioDetail } from '../../../scenario/types';

export function ExportButton(_props: { detail: ScenarioDetail }) {
  return null;
}
