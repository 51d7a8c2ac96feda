import { v4 as createUuid } from 'uuid';

import { REGIONS } from '../config/regions';
import { MODEL_VERSION } from '../engine';
import { mapInChunks } from '../engine/chunkedRunner';
import type { Scenario, ScenarioSummary } from '../scenario/types';
import type { SqlConnection, SqlValue } from '../services/sqlite';
import { formatPlaceholders, insertRows, parseOrNull } from './rows';
import { storedSummarySchema } from './storedResultShapes';
import { storedContentSchema } from './storedShapes';

/** Each of these tables holds one row per scenario: the section of `ScenarioContent` that it maps to. */
const SECTION_TABLES = [
  ['loan', 'loan'],
  ['cashFlow', 'cashFlow'],
  ['investmentAssumption', 'investment'],
  ['taxProfile', 'tax'],
  ['strategyConfig', 'strategies'],
] as const;

const LUMP_SUMS_PER_PAGE = 1000;

function createScenarioRow({ id, createdAt, updatedAt, content }: Scenario) {
  const { name, region, currency, startYearMonth, horizonYears, inflationPct } = content;
  return { id, createdAt, updatedAt, name, region, currency, startYearMonth, horizonYears, inflationPct };
}

function* generateRows<Row>(scenarios: Scenario[], createRow: (scenario: Scenario) => Row) {
  for (const scenario of scenarios) yield createRow(scenario);
}

function* generateLumpSumRows(scenarios: Scenario[]) {
  for (const { id, content } of scenarios) {
    for (const [position, lumpSum] of content.lumpSums.entries()) {
      yield { id: createUuid(), scenarioId: id, position, ...lumpSum };
    }
  }
}

/** Rejects if an id exists, so it never overwrites a scenario. */
export async function insertScenarios(connection: SqlConnection, scenarios: Scenario[]): Promise<void> {
  await insertRows(connection, 'scenario', generateRows(scenarios, createScenarioRow));
  await insertSections(connection, scenarios);
}

async function insertSections(connection: SqlConnection, scenarios: Scenario[]): Promise<void> {
  for (const [table, section] of SECTION_TABLES) {
    const rows = generateRows(scenarios, ({ id, content }) => ({ scenarioId: id, ...content[section] }));
    await insertRows(connection, table, rows);
  }
  await insertRows(connection, 'lumpSum', generateLumpSumRows(scenarios));
}

/** Replaces a scenario's content. Its runs stay. */
export async function updateScenario(connection: SqlConnection, scenario: Scenario): Promise<void> {
  const { id, ...row } = createScenarioRow(scenario);
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  await connection.runAsync(`UPDATE scenario SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(row),
    id,
  ]);
  for (const table of [...SECTION_TABLES.map(([name]) => name), 'lumpSum']) {
    await connection.runAsync(`DELETE FROM ${table} WHERE scenarioId = ?`, [id]);
  }
  await insertSections(connection, [scenario]);
}

export async function deleteScenarioRow(connection: SqlConnection, scenarioId: string): Promise<void> {
  await connection.runAsync('DELETE FROM scenario WHERE id = ?', [scenarioId]);
}

export async function deleteAllScenarioRows(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM scenario', []);
}

export async function countScenarios(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ rowCount: number }>(
    'SELECT COUNT(*) AS rowCount FROM scenario',
    [],
  );
  return row.rowCount;
}

type JoinedRow = Record<string, SqlValue> & Pick<Scenario, 'id' | 'createdAt' | 'updatedAt'>;

/** Column names are unique across the joined tables, and each section's schema keeps only its own. */
function parseScenario(row: JoinedRow, lumpSums: unknown[]): Scenario {
  const parseJsonColumn = (column: string): unknown => JSON.parse(String(row[column]));
  const content = storedContentSchema.parse({
    ...row,
    loan: {
      ...row,
      rateChanges: parseJsonColumn('rateChanges'),
      overpaymentCap: parseJsonColumn('overpaymentCap'),
    },
    cashFlow: row,
    lumpSums,
    investment: row,
    tax: row,
    strategies: { ...row, hybridSplitsPct: parseJsonColumn('hybridSplitsPct') },
  });
  return { id: row.id, createdAt: row.createdAt, updatedAt: row.updatedAt, content };
}

/** Reads in pages, because the rows of one query become objects in one turn of the event loop. */
async function readLumpSums(connection: SqlConnection, scenarioIds: string[]) {
  const lumpSumsById = new Map(scenarioIds.map((scenarioId): [string, unknown[]] => [scenarioId, []]));
  for (let offset = 0; ; offset += LUMP_SUMS_PER_PAGE) {
    const rows = await connection.getAllAsync<{ scenarioId: string }>(
      `SELECT scenarioId, date, amount, target FROM lumpSum WHERE scenarioId IN ${formatPlaceholders(scenarioIds)}
       ORDER BY scenarioId, position LIMIT ? OFFSET ?`,
      [...scenarioIds, LUMP_SUMS_PER_PAGE, offset],
    );
    for (const row of rows) lumpSumsById.get(row.scenarioId)?.push(row);
    if (rows.length < LUMP_SUMS_PER_PAGE) return lumpSumsById;
  }
}

/** The readable scenarios among `scenarioIds`, in that order. Missing and unreadable ones are left out. */
export async function readScenarios(connection: SqlConnection, scenarioIds: string[]): Promise<Scenario[]> {
  const joins = SECTION_TABLES.map(([table]) => `JOIN ${table} ON ${table}.scenarioId = scenario.id`);
  const rows = await connection.getAllAsync<JoinedRow>(
    `SELECT * FROM scenario ${joins.join(' ')} WHERE id IN ${formatPlaceholders(scenarioIds)}`,
    scenarioIds,
  );
  const lumpSumsById = await readLumpSums(connection, scenarioIds);
  rows.sort((first, second) => scenarioIds.indexOf(first.id) - scenarioIds.indexOf(second.id));
  const scenarios = await mapInChunks(rows, (row) =>
    parseOrNull(() => parseScenario(row, lumpSumsById.get(row.id) ?? [])),
  );
  return scenarios.filter((scenario) => scenario !== null);
}

type SummaryRow = Pick<ScenarioSummary, 'id' | 'name' | 'updatedAt'> & {
  region: string;
  runAt: string;
  isStale: number;
  summary: string | null;
};

function parseSummary({ id, name, updatedAt, region, runAt, isStale, summary }: SummaryRow): ScenarioSummary {
  const runSummary =
    summary === null ? null : parseOrNull(() => storedSummarySchema.parse(JSON.parse(summary)));
  return {
    id,
    name: String(name),
    region: REGIONS.find((knownRegion) => knownRegion === region) ?? 'NONE',
    updatedAt,
    run: runSummary && { ...runSummary, runAt, isStale: isStale === 1 },
  };
}

/** Every scenario's summary, most recently updated first, or only those of `scenarioId`. Reads no series. */
export async function readSummaries(
  connection: SqlConnection,
  scenarioId?: string,
): Promise<ScenarioSummary[]> {
  const rows = await connection.getAllAsync<SummaryRow>(
    `SELECT id, name, region, updatedAt, runAt, summary, (isStale OR modelVersion <> ?) AS isStale
     FROM scenario LEFT JOIN run ON run.scenarioId = scenario.id AND run.kind = 'deterministic'
     ${scenarioId === undefined ? '' : 'WHERE id = ?'}
     ORDER BY updatedAt DESC, scenario.rowid DESC`,
    scenarioId === undefined ? [MODEL_VERSION] : [MODEL_VERSION, scenarioId],
  );
  return mapInChunks(rows, parseSummary);
}
