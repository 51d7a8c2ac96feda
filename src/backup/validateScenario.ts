import type { z } from 'zod';

import { MAX_HYBRID_COUNT, MAX_LUMP_SUM_COUNT, MAX_RATE_CHANGE_COUNT } from '../config/inputLimits';
import { backupErrorText } from '../locales/en/backupErrors';
import { validationText } from '../locales/en/validation';
import { OVERPAYMENT_CAP_KINDS } from '../scenario/options';
import { scenarioContentSchema } from '../scenario/schema';
import type { ScenarioContent } from '../scenario/types';

export type ScenarioIssue = {
  /** The scenario's `name` as found, which may be missing or invalid itself. */
  name: unknown;
  path: PropertyKey[];
  value: unknown;
  /** What is allowed, in the user's words. */
  message: string;
};

/** The schema checks a list's length after its elements, so a list of millions would block the thread. */
const LIST_LIMITS = [
  { path: ['lumpSums'], maxCount: MAX_LUMP_SUM_COUNT },
  { path: ['loan', 'rateChanges'], maxCount: MAX_RATE_CHANGE_COUNT },
  { path: ['strategies', 'hybridSplitsPct'], maxCount: MAX_HYBRID_COUNT },
];

const text = backupErrorText.allowed;

function getValueAtPath(root: unknown, path: PropertyKey[]): unknown {
  return path.reduce<unknown>(
    (value, key) => (typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined),
    root,
  );
}

/** Messages for the rules that the editor's controls cannot break, and that the schema so leaves unworded. */
const describeStructureIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'invalid_value') return text.oneOf(issue.values.map(String));
  if (issue.code === 'invalid_union') return text.oneOf(OVERPAYMENT_CAP_KINDS);
  return issue.code === 'invalid_type' ? text.types[issue.expected] : undefined;
};

/** The editor's messages assume its number fields and pickers, so a file also needs the notation. */
function addNotation(issue: z.core.$ZodIssue, value: unknown): string {
  const isWrongType = issue.code === 'invalid_type';
  if (isWrongType && issue.expected === 'number' && typeof value === 'string')
    return text.asNumber(issue.message);
  if (!isWrongType && issue.code !== 'invalid_format') return issue.message;
  const key = String(issue.path.at(-1));
  if (key === 'date') return text.asDate(issue.message);
  if (key === 'currency') return text.asCurrency(issue.message);
  return key.endsWith('YearMonth') ? text.asYearMonth(issue.message) : issue.message;
}

/** Validates one entry of a file's `scenarios` with the app's schema, and reports its first issue. */
export function validateScenario(entry: unknown): { content: ScenarioContent } | { issue: ScenarioIssue } {
  const name = getValueAtPath(entry, ['name']);

  for (const { path, maxCount } of LIST_LIMITS) {
    const value = getValueAtPath(entry, path);
    if (Array.isArray(value) && value.length > maxCount) {
      return { issue: { name, path, value, message: validationText.tooMany(maxCount) } };
    }
  }

  const validation = scenarioContentSchema.safeParse(entry, { error: describeStructureIssue });
  if (validation.success) return { content: validation.data };
  const [issue] = validation.error.issues;
  const value = getValueAtPath(entry, issue.path);
  return { issue: { name, path: issue.path, value, message: addNotation(issue, value) } };
}
