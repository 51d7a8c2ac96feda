import type { ScenarioInputs } from '../engine';
import type { ChunkedTask } from '../engine/chunkedRunner';
import type { ScenarioContent } from '../scenario/types';
import type { Formatter } from '../utils/formatter';
import { type AssumptionSection, createAssumptionSections } from './assumptionRows';

/** `createAssumptionSections` in steps. Formatting 600 lump sums takes half a frame in Hermes, so it goes first. */
export function* generateAssumptionSections(
  { content, inputs }: { content: ScenarioContent; inputs: ScenarioInputs },
  formatter: Formatter,
): ChunkedTask<AssumptionSection[]> {
  const textsByAmount = new Map<number, string>();
  for (const [index, { amount }] of inputs.lumpSums.entries()) {
    textsByAmount.set(amount, formatter.formatExactMoney(amount));
    yield index / inputs.lumpSums.length;
  }

  const formatExactMoney = (amount: number) =>
    textsByAmount.get(amount) ?? formatter.formatExactMoney(amount);
  const sections = createAssumptionSections(content, inputs, { ...formatter, formatExactMoney });
  yield 1;
  return sections;
}
