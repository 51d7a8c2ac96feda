import type { CurrencyDisplay } from '../../config/currencies';
import type { Appearance } from '../../config/settings';

export const settingsText = {
  title: 'Settings',
  banner: { free: 'Simulations, every split, exports', premium: 'Active. Manage your subscription' },
  region: {
    title: 'Default region',
    introduction: 'New scenarios start with this region’s currency and tax rules. Saved ones keep their own.',
  },
  currencyDisplay: {
    title: 'Currency display',
    options: {
      symbol: 'Symbol',
      prefixed: 'Symbol with country',
      code: 'Currency code',
    } satisfies Record<CurrencyDisplay, string>,
  },
  inflation: {
    title: 'Default inflation',
    introduction: 'New scenarios start with this rate. Saved ones keep their own.',
    label: 'Inflation',
    unit: '% a year',
    fetch: 'Fetch suggestion',
    fetchFailed: 'Couldn’t fetch, enter manually',
    suggestion: (rate: string, place: string, year: number) => `${rate} in ${year}: ${place}`,
    world: 'the world’s middle country',
    source: 'Consumer prices, World Bank. One past year is not a forecast.',
    save: 'Save',
  },
  appearance: {
    title: 'Appearance',
    options: { system: 'System', light: 'Light', dark: 'Dark' } satisfies Record<Appearance, string>,
  },
  deleteAll: {
    title: 'Delete all data',
    confirmTitle: 'Delete all data?',
    message:
      'Every scenario, result and setting on this phone will be deleted. This can’t be undone. A subscription is not cancelled, and files you saved elsewhere stay there.',
    confirm: 'Delete everything',
    failed: 'Couldn’t delete your data. Your scenarios and settings are still saved.',
  },
};
