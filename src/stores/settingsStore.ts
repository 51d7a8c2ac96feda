import { createStore } from 'zustand';

import type { Settings } from '../config/settings';
import { writeAppState } from '../database/appStateRepository';
import type { Database } from '../database/database';

export type SettingsState = Settings & {
  /** Applies `changes` once they are stored. Rejects, changing nothing, if the write fails. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
};

export function createSettingsStore(database: Database, initialSettings: Settings) {
  return createStore<SettingsState>((set) => ({
    ...initialSettings,
    async updateSettings(changes) {
      await database.runQuery((connection) => writeAppState(connection, changes));
      set(changes);
    },
  }));
}
