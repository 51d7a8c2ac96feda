import type { Settings } from '../src/config/settings';
import type { ScenarioContent } from '../src/scenario/types';
import { openAppStores, type StoreServices } from '../src/stores/appStores';
import { createFakeBilling } from './billing.fake';

type SeedScenario = {
  content: ScenarioContent;
  /** Defaults to true. */
  shouldRun?: boolean;
  /** Stores a Monte Carlo run of this many paths. */
  simulationCount?: number;
  /** Saved afterwards without running, which makes the runs stale. */
  editedContent?: ScenarioContent;
};

export type Seed = { settings?: Partial<Settings>; scenarios?: SeedScenario[]; isPremium?: boolean };

/**
 * Fills an empty database through the app's own stores, as an onboarded Australian user.
 * The list shows `scenarios` in the given order, and their ids are `seed-0`, `seed-1` and so on.
 */
export async function seedDatabase(services: StoreServices, seed: Seed): Promise<void> {
  const billing = createFakeBilling();
  const result = await openAppStores({ ...services, billing, isOnline: async () => true });
  if (!('stores' in result)) throw new Error(`Seeding failed with failureReason "${result.failureReason}"`);
  const { settingsStore, entitlementStore, scenarioStore, simulationStore, close } = result.stores;
  const { saveScenario, loadDetail } = scenarioStore.getState();

  const disclaimerAcceptedAt = services.getNow().toISOString();
  await settingsStore
    .getState()
    .updateSettings({ disclaimerAcceptedAt, defaultRegion: 'AU', ...seed.settings });

  // Seeding runs as premium, so that it can also produce the data of a lapsed subscriber.
  entitlementStore.setState({ entitlement: 'premium' });
  for (const [index, scenario] of [...(seed.scenarios ?? []).entries()].reverse()) {
    const { content, shouldRun = true, simulationCount, editedContent } = scenario;
    const scenarioId = `seed-${index}`;
    await saveScenario({ scenarioId, content, shouldRun });
    if (simulationCount)
      await simulationStore.getState().startSimulation(await loadDetail(scenarioId), simulationCount);
    if (editedContent) await saveScenario({ scenarioId, content: editedContent, shouldRun: false });
  }

  billing.setEntitlement(seed.isPremium ? 'premium' : 'free');
  await entitlementStore.getState().refreshEntitlement();
  await close();
}
