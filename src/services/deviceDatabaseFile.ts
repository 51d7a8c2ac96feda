import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from './sqlite';

const DATABASE_NAME = 'sparepath.db';

export const deviceDatabaseFile: DatabaseFile = {
  openConnection: () => openDatabaseAsync(DATABASE_NAME),
  deleteFile: () => deleteDatabaseAsync(DATABASE_NAME),
};
