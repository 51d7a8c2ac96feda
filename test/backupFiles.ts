/** A version 1 backup of `scenarios`, with `overrides` applied to its top-level keys. */
export function createBackupText(scenarios, overrides = {}) {
  const exportedAt = '2027-01-10T12:00:00.000Z';
  return JSON.stringify({ format: 'sparepath-backup', version: 1, exportedAt, scenarios, ...overrides });
}

/** What the document picker returns for a file that holds `text`. */
export function createPickedFile(text, name = 'backup.json') {
  return { name, sizeBytes: Buffer.byteLength(text), readText: async () => text };
}
