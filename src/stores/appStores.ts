import { getPlanAllowances } from '../config/plans';
import { DEFAULT_SETTINGS } from '../config/settings';
import { deleteAppState, readAppState, writeAppState } from '../database/appStateRepository';
import { type Database, NewerDatabaseError, openDatabase } from '../database/database';
import { deleteAllScenarioRows, readSummaries } from '../database/scenarioRepository';
import type { AppServices } from '../services/types';
import { createDraftStore } from './draftStore';
import { createEntitlementStore } from './entitlementStore';
import { createScenarioStore } from './scenarioStore';
import { createSettingsStore } from './settingsStore';
import { createSimulationStore } from './simulationStore';

export type StoreServices = Pick<
  AppServices,
  'databaseFile' | 'billing' | 'files' | 'hashText' | 'isOnline' | 'getNow'
>;
export type AppStores = Awaited<ReturnType<typeof createAppStores>>;

async function createAppStores(database: Database, services: StoreServices) {
  const { billing, files, hashText, isOnline, getNow } = services;
  const { entitlement, entitlementCheckedAt, latestObservedAt, editorDraft, ...settings } =
    await database.runQuery(readAppState);
  const summaries = await database.runQuery((connection) => readSummaries(connection));

  const entitlementStore = createEntitlementStore({
    billing,
    isOnline,
    getNow,
    initialCache: { entitlement, entitlementCheckedAt, latestObservedAt },
    saveCache: (cache) => database.runQuery((connection) => writeAppState(connection, cache)),
  });
  const getAllowances = () => getPlanAllowances(entitlementStore.getState().entitlement);
  const scenarioStore = createScenarioStore({ database, hashText, getNow, getAllowances }, summaries);
  const simulationStore = createSimulationStore(scenarioStore, getNow);
  const settingsStore = createSettingsStore(database, settings);
  const draftStore = createDraftStore(database, editorDraft);

  /** Files go first: if their removal fails, the database is still whole and the user can try again. */
  async function deleteAllData(): Promise<void> {
    simulationStore.getState().cancelSimulation();
    await files.deleteCachedFiles();
    await database.runTransaction(async (connection) => {
      await deleteAllScenarioRows(connection);
      await deleteAppState(connection);
    });
    draftStore.setState({ draft: null });
    settingsStore.setState(DEFAULT_SETTINGS);
    scenarioStore.setState({ summaries: [], details: {} });
    // A subscription belongs to the store account, so its cache is written again.
    void entitlementStore.getState().refreshEntitlement();
  }

  return {
    draftStore,
    entitlementStore,
    scenarioStore,
    settingsStore,
    simulationStore,
    deleteAllData,
    close: database.close,
  };
}

export type OpenResult = { stores: AppStores } | { failureReason: 'unreadable' | 'newerVersion' };

/** Opens the database and reads what the first screen needs. On failure, no connection stays open. */
export async function openAppStores(services: StoreServices): Promise<OpenResult> {
  let database: Database | undefined;
  try {
    database = await openDatabase(services.databaseFile);
    return { stores: await createAppStores(database, services) };
  } catch (error) {
    await database?.close();
    return { failureReason: error instanceof NewerDatabaseError ? 'newerVersion' : 'unreadable' };
  }
}
