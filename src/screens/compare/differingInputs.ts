import type { ChunkedTask } from '../../engine/chunkedRunner';
import { compareText } from '../../locales/en/compare';
import type { AssumptionRow, AssumptionSection } from '../../reports/assumptionRows';
import { generateAssumptionSections } from '../../reports/chunkedAssumptions';
import type { ScenarioDetail } from '../../scenario/types';
import type { Formatter } from '../../utils/formatter';
import type { Pair } from './selection';

/** A side's text is undefined when only the other scenario has the input, such as a lump sum. */
type DifferingInput = { key: string; label: string; texts: Pair<string | undefined> };

/** Rows that stand for an empty list. The other side's entries show that difference already. */
const EMPTY_LIST_KEYS = ['lumpSums', 'rateChanges'];

const indexRows = (rows: AssumptionRow[]) => new Map(rows.map((row) => [row.key, row]));

/** The rows whose text differs, in section order. Prose follows from other rows, so it is left out. */
function listDifferingInputs([firstSections, secondSections]: Pair<AssumptionSection[]>): DifferingInput[] {
  return firstSections.flatMap((section, sectionIndex) => {
    const firstRows = indexRows(section.rows);
    const secondRows = indexRows(secondSections[sectionIndex].rows);
    return [...new Map([...firstRows, ...secondRows]).values()]
      .filter(({ key, isProse }) => !isProse && !EMPTY_LIST_KEYS.includes(key))
      .map(({ key, label }): DifferingInput => ({
        key,
        label: section.key === 'lumpSums' ? compareText.inputs.lumpSum(label) : label,
        texts: [firstRows.get(key)?.text, secondRows.get(key)?.text],
      }))
      .filter(({ texts }) => texts[0] !== texts[1]);
  });
}

export function* generateDifferingInputs(
  details: Pair<ScenarioDetail>,
  formatters: Pair<Formatter>,
): ChunkedTask<DifferingInput[]> {
  const firstSections = yield* generateAssumptionSections(details[0], formatters[0]);
  const secondSections = yield* generateAssumptionSections(details[1], formatters[1]);
  return listDifferingInputs([firstSections, secondSections]);
}
