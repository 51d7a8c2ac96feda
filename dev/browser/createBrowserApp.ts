import { createApp } from '../../src/App';
import { createDeviceServices } from '../../src/deviceServices';
import type { AppServices } from '../../src/services/types';
import type { FakeBilling } from '../billing.fake';
import { interceptStatements } from '../faultInjection';
import { seedDatabase } from '../seedDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import type { PreviewOptions } from './previewControls';

const SEEDED_STORAGE_KEY = 'isSeeded';

/** As on a phone: inputs draw their own focus border, and a switch keeps its thumb colour when on. */
const PREVIEW_CSS = `
  input { outline: none; }
  div:has(+ input[role='switch']) { background-color: white !important; }
`;

async function applyFaults(sql: string): Promise<void> {
  const { failingSql, stalledSql } = window.preview;
  if (failingSql && sql.includes(failingSql)) throw new Error(`Injected failure for SQL "${failingSql}"`);
  if (stalledSql && sql.includes(stalledSql)) await new Promise(() => undefined);
}

function getNow(): Date {
  if (window.preview.isClockFailing) throw new Error('Injected clock failure');
  return new Date();
}

/** Seeds once per tab, so that a reload finds what the app stored. */
async function prepareDatabase(services: AppServices, { seed, setupSql }: PreviewOptions): Promise<void> {
  if (sessionStorage.getItem(SEEDED_STORAGE_KEY)) return;
  sessionStorage.setItem(SEEDED_STORAGE_KEY, 'true');
  if (seed) await seedDatabase(services, seed);
  if (setupSql) {
    const connection = await services.databaseFile.openConnection();
    await connection.execAsync(setupSql);
    await connection.closeAsync();
  }
}

export async function createBrowserApp(billing: FakeBilling) {
  const options = window.previewOptions ?? {};
  window.preview = {
    billing,
    failingSql: null,
    stalledSql: null,
    isFileWriteFailing: false,
    isClockFailing: false,
  };
  document.head.appendChild(document.createElement('style')).textContent = PREVIEW_CSS;
  if (options.seed?.isPremium) billing.setEntitlement('premium');
  if (options.billingMode) billing.setMode(options.billingMode);

  const deviceServices = createDeviceServices();
  const services: AppServices = {
    ...deviceServices,
    billing,
    databaseFile: interceptStatements(deviceServices.databaseFile, applyFaults),
    files: browserFiles,
    DatePicker: BrowserDatePicker,
    getNow,
    isOnline: async () => navigator.onLine,
    // A browser has no native views to restyle.
    setNativeAppearance: () => undefined,
  };
  await prepareDatabase(services, options);
  return createApp(services);
}
