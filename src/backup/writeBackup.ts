import { type ChunkedTask, runInChunks } from '../engine/chunkedRunner';
import { scenarioContentSchema } from '../scenario/schema';
import type { Scenario } from '../scenario/types';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_SCENARIO_COUNT, MAX_BACKUP_SIZE_BYTES } from './format';

/** The rows of one query become objects in one turn of the event loop. */
const READ_BATCH_SIZE = 100;
/** Exceeds the size of the text around the scenarios. */
const ENVELOPE_SIZE_BYTES = 200;
const LINE_SEPARATOR = ',\n    ';
const FILE_END = '\n  ]\n}\n';
const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/g;

type BackupRequest = {
  scenarioIds: string[];
  /** Leaves out the scenarios that it cannot read. */
  readScenarios(scenarioIds: string[]): Promise<Scenario[]>;
  exportedAt: Date;
};

type Backup = {
  /** The text of each file. There are several only when one would exceed the import limits. */
  fileTexts: string[];
  /** The scenarios that are unreadable, or that an import would refuse. */
  omittedIds: string[];
};

/** An upper bound: a UTF-16 code unit takes at most 3 bytes in UTF-8. */
function estimateSizeBytes(text: string): number {
  return text.length + 2 * (text.match(NON_ASCII_PATTERN)?.length ?? 0);
}

function formatFileStart(exportedAt: Date): string {
  return `{
  "format": "${BACKUP_FORMAT}",
  "version": ${BACKUP_VERSION},
  "exportedAt": "${exportedAt.toISOString()}",
  "scenarios": [
    `;
}

/**
 * Writes one scenario a line, which keeps the file small and still readable. Each line is appended as it is
 * made, because joining 20 MB of lines at the end would block several frames.
 */
function* serializeScenarios(
  scenarios: Scenario[],
  { scenarioIds, exportedAt }: BackupRequest,
): ChunkedTask<Backup> {
  const omittedIds = new Set(scenarioIds);
  const fileTexts: string[] = [];
  let fileText = '';
  let lineCount = 0;
  let sizeBytes = ENVELOPE_SIZE_BYTES;

  for (const [index, { id, content }] of scenarios.entries()) {
    yield index / scenarios.length;
    const validation = scenarioContentSchema.safeParse(content);
    if (!validation.success) continue;

    const line = JSON.stringify(validation.data);
    const lineSizeBytes = estimateSizeBytes(line) + LINE_SEPARATOR.length;
    if (lineCount === MAX_BACKUP_SCENARIO_COUNT || sizeBytes + lineSizeBytes > MAX_BACKUP_SIZE_BYTES) {
      fileTexts.push(fileText + FILE_END);
      fileText = '';
      lineCount = 0;
      sizeBytes = ENVELOPE_SIZE_BYTES;
    }
    fileText += (lineCount === 0 ? formatFileStart(exportedAt) : LINE_SEPARATOR) + line;
    lineCount += 1;
    sizeBytes += lineSizeBytes;
    omittedIds.delete(id);
  }

  if (lineCount > 0) fileTexts.push(fileText + FILE_END);
  return { fileTexts, omittedIds: [...omittedIds] };
}

/** Serialises scenarios, in the order of `scenarioIds`, into files that `readBackup` accepts. */
export async function writeBackup(request: BackupRequest): Promise<Backup> {
  const { scenarioIds, readScenarios } = request;
  const scenarios: Scenario[] = [];
  for (let start = 0; start < scenarioIds.length; start += READ_BATCH_SIZE) {
    scenarios.push(...(await readScenarios(scenarioIds.slice(start, start + READ_BATCH_SIZE))));
  }
  return runInChunks(serializeScenarios(scenarios, request), {});
}
