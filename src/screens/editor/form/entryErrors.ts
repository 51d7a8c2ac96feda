import { findCrossFieldIssues } from '../../../scenario/schema';
import type { ScenarioContent } from '../../../scenario/types';
import type { FormIssue } from './evaluateForm';

export type ListName = 'lumpSums' | 'rateChanges';

/** The cross-field error of the last entry of the list `name`. A sheet appends its entry to validate it. */
export function findEntryError(content: ScenarioContent, name: ListName): string | undefined {
  const lastIndex = (name === 'lumpSums' ? content.lumpSums : content.loan.rateChanges).length - 1;
  return findCrossFieldIssues(content).find(({ path }) => path.includes(name) && path.includes(lastIndex))
    ?.message;
}

/** The error of each invalid entry of the list `name`, by index. */
export function collectEntryErrors(issues: FormIssue[], name: ListName): Record<number, string | undefined> {
  return Object.fromEntries(
    issues.filter((issue) => issue.name === name).map(({ index, message }) => [index, message]),
  );
}
