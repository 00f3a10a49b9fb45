import { atomically } from "./transaction.js";
import { VERSION_1 } from "./versions/version1.js";
import { VERSION_2 } from "./versions/version2.js";

/**
 * Entry n takes format n to n + 1: `upgradeDatabase(connection)` the stored one, and
 * `upgradeBackup(tables)` the rows of a backup. A released entry never changes.
 */
const VERSIONS = [VERSION_1, VERSION_2];

export const SCHEMA_VERSION = VERSIONS.length;

export class NewerDatabaseError extends Error {
  constructor(version) {
    super(`The data has format ${version}, and this app reads up to format ${SCHEMA_VERSION}.`);
    this.name = "NewerDatabaseError";
  }
}

async function refuseBrokenLinks(connection) {
  const broken = await connection.getFirstAsync("PRAGMA foreign_key_check");
  if (broken) throw new Error(`A row of ${broken.table} has lost its row in ${broken.parent}.`);
}

/** Follows SQLite's procedure for schema changes, in one transaction. Foreign keys end up off. */
export async function migrate(connection) {
  const { user_version: version } = await connection.getFirstAsync("PRAGMA user_version");
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  if (version === SCHEMA_VERSION) return;

  // Format 1 left deleted text readable in the file's unused space.
  if (version === 1) await connection.execAsync("VACUUM");

  // With them on, dropping a rebuilt table deletes its children. Inside a transaction the pragma
  // would do nothing.
  await connection.execAsync("PRAGMA foreign_keys = OFF");
  await atomically(connection, async () => {
    for (const { upgradeDatabase } of VERSIONS.slice(version)) await upgradeDatabase(connection);
    await refuseBrokenLinks(connection);
    await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION}`);
  });
}

/** The tables of a backup in format `version`, as the current format has them. */
export const upgradeBackupTables = (tables, version) =>
  VERSIONS.slice(version).reduce((older, { upgradeBackup }) => upgradeBackup(older), tables);
