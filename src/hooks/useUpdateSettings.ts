import { useCallback } from 'react';

import type { Settings } from '../config/settings';
import { commonText } from '../locales/en/common';
import { useSettings } from './useStores';
import { useShowToast } from './useToast';

/** Returns a function that stores settings and resolves to whether it succeeded. A failure shows a toast. */
export function useUpdateSettings() {
  const updateSettings = useSettings((settings) => settings.updateSettings);
  const showToast = useShowToast();
  return useCallback(
    async (changes: Partial<Settings>) => {
      try {
        await updateSettings(changes);
        return true;
      } catch {
        showToast(commonText.saveFailed, 'error');
        return false;
      }
    },
    [updateSettings, showToast],
  );
}
