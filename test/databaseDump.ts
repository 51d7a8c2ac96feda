/** The schema, `user_version` and every row of a test database, for comparing whole states. */
export async function dumpDatabase(storage) {
  const schema = await storage.queryRows('SELECT type, name, sql FROM sqlite_master ORDER BY name');
  const rowsByTable = {};
  for (const { name } of schema.filter(({ type }) => type === 'table')) {
    rowsByTable[name] = await storage.queryRows(`SELECT * FROM ${name} ORDER BY 1`);
  }
  const [{ user_version: version }] = await storage.queryRows('PRAGMA user_version');
  return { version, schema, rowsByTable };
}
