import { compareText } from '../../locales/en/compare';
import type { AssumptionRow, AssumptionSection } from '../../reports/assumptionRows';
import type { Pair } from './selection';

/** A side's text is undefined when only the other scenario has the input, such as a lump sum. */
export type DifferingInput = { key: string; label: string; texts: Pair<string | undefined> };

/** Rows that stand for an empty list. The other side's entries show that difference already. */
const EMPTY_LIST_KEYS = ['lumpSums', 'rateChanges'];

const indexRows = (rows: AssumptionRow[]) => new Map(rows.map((row) => [row.key, row]));

/** The rows whose text differs, in section order. Prose follows from other rows, so it is left out. */
export function listDifferingInputs([firstSections, secondSections]: Pair<
  AssumptionSection[]
>): DifferingInput[] {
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
