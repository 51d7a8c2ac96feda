import type { ScenarioSummary } from '../../scenario/types';

export type Pair<Value> = [Value, Value];
export type SideIndex = 0 | 1;
export type Selection = Pair<string | undefined>;

export const SIDE_INDICES: Pair<SideIndex> = [0, 1];

export function mapPair<Value, Result>(
  [first, second]: Pair<Value>,
  transform: (value: Value, sideIndex: SideIndex) => Result,
): Pair<Result> {
  return [transform(first, 0), transform(second, 1)];
}

/** The selected scenarios. A side that is unset or deleted takes the first unused scenario, if there is one. */
export function resolveSelection(
  selection: Selection,
  summaries: ScenarioSummary[],
): Pair<ScenarioSummary | undefined> {
  const selected = mapPair(selection, (scenarioId) => summaries.find(({ id }) => id === scenarioId));
  const first = selected[0] ?? summaries.find((summary) => summary !== selected[1]);
  return [first, selected[1] ?? summaries.find((summary) => summary !== first)];
}

/** Puts `scenarioId` on one side. If the other side holds it already, the two swap. */
export function selectScenario(
  [firstId, secondId]: Selection,
  sideIndex: SideIndex,
  scenarioId: string,
): Selection {
  return sideIndex === 0
    ? [scenarioId, scenarioId === secondId ? firstId : secondId]
    : [scenarioId === firstId ? secondId : firstId, scenarioId];
}
