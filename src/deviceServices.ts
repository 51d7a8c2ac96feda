import NetInfo from '@react-native-community/netinfo';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance } from 'react-native';

import { NativeDatePicker } from './components/common/NativeDatePicker';
import { deviceDatabaseFile } from './services/deviceDatabaseFile';
import { deviceFiles } from './services/files/deviceFiles';
import { bundledInflation } from './services/inflation/bundledInflation';
import type { AppServices } from './services/types';

/** The phone's implementation of every service but billing, which each entry point chooses. */
export function createDeviceServices(): Omit<AppServices, 'billing'> {
  // The default reachability check sends a request to a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    databaseFile: deviceDatabaseFile,
    files: deviceFiles,
    inflationSource: bundledInflation,
    DatePicker: NativeDatePicker,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    isOnline: async () => (await NetInfo.fetch()).isConnected === true,
    getNow: () => new Date(),
    openExternalUrl: async (url) => void (await openBrowserAsync(url)),
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
