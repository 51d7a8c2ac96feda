import { z } from 'zod';

import { type ChunkedTask, runInChunks } from '../engine/chunkedRunner';
import type { ScenarioContent } from '../scenario/types';
import type { PickedFile } from '../services/files/types';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_SCENARIO_COUNT, MAX_BACKUP_SIZE_BYTES } from './format';
import { type ScenarioIssue, validateScenario } from './validateScenario';

export type BackupRefusal =
  | { reason: 'unreadable' | 'empty' | 'notJson' | 'damaged' | 'otherApp' | 'noVersion' | 'noScenarios' }
  | { reason: 'tooLarge'; sizeBytes: number }
  | { reason: 'tooMany'; scenarioCount: number }
  | { reason: 'newerVersion'; version: number }
  | { reason: 'invalidScenario'; index: number; issue: ScenarioIssue };

export type BackupContents = {
  scenarios: ScenarioContent[];
  /** null when the file has no valid date, which does not prevent an import. */
  exportedAt: string | null;
};

type ReadResult = { contents: BackupContents } | { refusal: BackupRefusal };

const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive().nullable().catch(null),
  exportedAt: z.iso.datetime({ offset: true }).nullable().catch(null),
  // Not z.array, which would visit every element before the count has been checked.
  scenarios: z.custom<unknown[]>(Array.isArray).catch([]),
});

function parseJson(fileText: string): { json: unknown } | { refusal: BackupRefusal } {
  // `trim` also removes a byte-order mark, which JSON.parse rejects.
  const text = fileText.trim();
  if (text === '') return { refusal: { reason: 'empty' } };
  try {
    return { json: JSON.parse(text) };
  } catch {
    return { refusal: { reason: text.startsWith('{') ? 'damaged' : 'notJson' } };
  }
}

function* parseBackup(fileText: string): ChunkedTask<ReadResult> {
  const parsed = parseJson(fileText);
  if ('refusal' in parsed) return parsed;

  const envelope = envelopeSchema.safeParse(parsed.json);
  if (!envelope.success) return { refusal: { reason: 'otherApp' } };
  const { version, exportedAt, scenarios: entries } = envelope.data;
  const scenarioCount = entries.length;
  if (version === null) return { refusal: { reason: 'noVersion' } };
  if (version > BACKUP_VERSION) return { refusal: { reason: 'newerVersion', version } };
  if (scenarioCount === 0) return { refusal: { reason: 'noScenarios' } };
  if (scenarioCount > MAX_BACKUP_SCENARIO_COUNT) return { refusal: { reason: 'tooMany', scenarioCount } };

  const scenarios: ScenarioContent[] = [];
  for (const [index, entry] of entries.entries()) {
    yield index / scenarioCount;
    const validation = validateScenario(entry);
    if ('issue' in validation)
      return { refusal: { reason: 'invalidScenario', index, issue: validation.issue } };
    scenarios.push(validation.content);
  }
  return { contents: { scenarios, exportedAt } };
}

/** Accepts the whole file or refuses it with the first cause found. An oversized file is never read. */
export async function readBackup({ sizeBytes, readText }: PickedFile): Promise<ReadResult> {
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) return { refusal: { reason: 'tooLarge', sizeBytes } };
  const fileText = await readText().catch(() => null);
  if (fileText === null) return { refusal: { reason: 'unreadable' } };
  return runInChunks(parseBackup(fileText), {});
}
