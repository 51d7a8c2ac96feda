import { z } from 'zod';

import { CURRENCY_DISPLAYS } from '../config/currencies';
import { REGIONS } from '../config/regions';
import { APPEARANCES, DEFAULT_SETTINGS, type Settings } from '../config/settings';
import type { EditorDraft } from '../scenario/types';
import { EMPTY_ENTITLEMENT_CACHE, type EntitlementCache } from '../services/billing/entitlementCache';
import type { SqlConnection } from '../services/sqlite';
import { parseOrNull } from './rows';

/** Stored as one JSON value per key. */
export type AppState = Settings & EntitlementCache & { editorDraft: EditorDraft | null };

const nullableInstant = z.string().nullable().catch(null);

/** A missing or unreadable value takes its default and leaves the others intact. */
const appStateSchema: z.ZodType<AppState> = z.object({
  disclaimerAcceptedAt: nullableInstant,
  defaultRegion: z.enum(REGIONS).nullable().catch(DEFAULT_SETTINGS.defaultRegion),
  currentLawRegions: z.array(z.enum(REGIONS)).catch(DEFAULT_SETTINGS.currentLawRegions),
  currencyDisplay: z.enum(CURRENCY_DISPLAYS).catch(DEFAULT_SETTINGS.currencyDisplay),
  appearance: z.enum(APPEARANCES).catch(DEFAULT_SETTINGS.appearance),
  defaultInflationPct: z.number().catch(DEFAULT_SETTINGS.defaultInflationPct),
  fetchedInflation: z
    .object({ country: z.string(), year: z.number(), value: z.number() })
    .nullable()
    .catch(null),
  isTodaysMoney: z.boolean().catch(DEFAULT_SETTINGS.isTodaysMoney),
  entitlement: z.enum(['free', 'premium']).catch(EMPTY_ENTITLEMENT_CACHE.entitlement),
  entitlementCheckedAt: nullableInstant,
  latestObservedAt: nullableInstant,
  editorDraft: z.object({ scenarioId: z.string(), formValues: z.unknown() }).nullable().catch(null),
});

export async function readAppState(connection: SqlConnection): Promise<AppState> {
  const rows = await connection.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM appState',
    [],
  );
  const entries = rows.map(({ key, value }) => [key, parseOrNull((): unknown => JSON.parse(value))]);
  return appStateSchema.parse(Object.fromEntries(entries));
}

/** One statement, so `changes` are written together or not at all. */
export async function writeAppState(connection: SqlConnection, changes: Partial<AppState>): Promise<void> {
  const entries = Object.entries(changes);
  await connection.runAsync(
    `INSERT OR REPLACE INTO appState (key, value) VALUES ${entries.map(() => '(?, ?)').join(', ')}`,
    entries.flatMap(([key, value]) => [key, JSON.stringify(value)]),
  );
}

export async function deleteAppState(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM appState', []);
}
