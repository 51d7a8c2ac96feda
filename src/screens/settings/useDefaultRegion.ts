import type { Region } from '../../config/regions';
import { useSettings } from '../../hooks/useStores';

/** The setting is null only before onboarding and while "Delete all data" returns there. */
export function useDefaultRegion(): Region {
  return useSettings((settings) => settings.defaultRegion ?? 'NONE');
}
