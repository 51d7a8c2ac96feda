// docs/backup-format.md describes the file.

export const BACKUP_FORMAT = 'sparepath-backup';
export const BACKUP_VERSION = 1;

export const BYTES_PER_MEGABYTE = 1_000_000;

/** The limits of one file. The reader refuses a file over either, and the writer starts another file. */
export const MAX_BACKUP_SIZE_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_SCENARIO_COUNT = 5000;
