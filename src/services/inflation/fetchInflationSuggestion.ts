import type { Region } from '../../config/regions';
import type { InflationFigure } from '../../config/settings';
import { runWithTimeout } from '../../utils/timeout';
import type { AppServices } from '../types';

const TIMEOUT_MS = 8000;

/** Rejects when the device is offline, when the source fails, and after `TIMEOUT_MS`. */
export function fetchInflationSuggestion(
  { inflationSource, isOnline }: Pick<AppServices, 'inflationSource' | 'isOnline'>,
  region: Region,
): Promise<InflationFigure> {
  async function fetchWhenOnline() {
    if (!(await isOnline())) throw new Error('The device is offline');
    return inflationSource.fetchLatestFigure(region);
  }
  return runWithTimeout(
    fetchWhenOnline(),
    TIMEOUT_MS,
    () => new Error(`The inflation request for region "${region}" exceeded ${TIMEOUT_MS} ms`),
  );
}
