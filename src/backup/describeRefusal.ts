import { INPUT_LIMITS } from '../config/inputLimits';
import { backupErrorText as text, backupFieldNames } from '../locales/en/backupErrors';
import { truncateText } from '../scenario/names';
import type { Formatter } from '../utils/formatter';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_SCENARIO_COUNT, MAX_BACKUP_SIZE_BYTES } from './format';
import type { BackupRefusal } from './readBackup';
import type { ScenarioIssue } from './validateScenario';

export type RefusalDescription = {
  title: string;
  body: string;
  details?: { label: string; value: string }[];
};

function shortenText(fullText: string): string {
  const maxLength = INPUT_LIMITS.nameLength.max;
  return fullText.length > maxLength ? `${truncateText(fullText, maxLength)}…` : fullText;
}

function describeValue(value: unknown): string {
  if (value === undefined) return text.found.missing;
  if (typeof value === 'string') return text.found.text(shortenText(value));
  if (Array.isArray(value)) return text.found.list(value.length);
  if (typeof value === 'object' && value !== null) return text.found.group(Object.keys(value).length);
  return String(value);
}

/** The field's name in the app, followed by its path in the file: "Lump sum 2: amount (lumpSums[1].amount)". */
function describeField(path: PropertyKey[]): string {
  if (path.length === 0) return text.wholeScenario;
  const keyPath = path.filter((segment) => typeof segment === 'string').join('.');
  const listIndex = path.find((segment) => typeof segment === 'number');
  const fieldName = backupFieldNames[keyPath];
  const filePath = path
    .map((segment) => (typeof segment === 'number' ? `[${segment}]` : `.${String(segment)}`))
    .join('')
    .slice(1);
  return text.field(listIndex === undefined ? fieldName : text.listItem(fieldName, listIndex + 1), filePath);
}

function describeIssue(index: number, { name, path, value, message }: ScenarioIssue): RefusalDescription {
  const scenarioName = typeof name === 'string' ? shortenText(name.trim()) : '';
  return {
    ...text.invalidScenario,
    details: [
      { label: text.labels.scenario, value: text.scenario(index + 1, scenarioName) },
      { label: text.labels.field, value: describeField(path) },
      { label: text.labels.found, value: describeValue(value) },
      { label: text.labels.allowed, value: message },
    ],
  };
}

/** Explains in the user's words why a file was refused. */
export function describeRefusal(
  refusal: BackupRefusal,
  formatNumber: Formatter['formatNumber'],
): RefusalDescription {
  // Rounded up, so that a size just over the limit does not read as the limit.
  const formatMegabytes = (sizeBytes: number) =>
    formatNumber(Math.ceil((10 * sizeBytes) / BYTES_PER_MEGABYTE) / 10, 1);

  switch (refusal.reason) {
    case 'tooLarge':
      return text.tooLarge(formatMegabytes(refusal.sizeBytes), formatMegabytes(MAX_BACKUP_SIZE_BYTES));
    case 'tooMany':
      return text.tooMany(formatNumber(refusal.scenarioCount), formatNumber(MAX_BACKUP_SCENARIO_COUNT));
    case 'newerVersion':
      return text.newerVersion(refusal.version);
    case 'invalidScenario':
      return describeIssue(refusal.index, refusal.issue);
    default:
      return text[refusal.reason];
  }
}
