import { SCHEMA_V1 } from "./schemaV1.js";

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
const MIGRATIONS = [SCHEMA_V1];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(version) {
    super(`The data has format ${version}, and this app reads up to format ${SCHEMA_VERSION}.`);
    this.name = "NewerDatabaseError";
  }
}

/** Runs `work` between BEGIN and COMMIT, and rolls back if any part fails. */
export async function atomically(connection, work) {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const outcome = await work();
    await connection.execAsync("COMMIT");
    return outcome;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and the first error is the one to report.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

export async function migrate(connection) {
  const { user_version: version } = await connection.getFirstAsync("PRAGMA user_version");
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError(version);
  if (version === SCHEMA_VERSION) return;
  const steps = MIGRATIONS.slice(version).join("\n");
  await atomically(connection, () =>
    connection.execAsync(`${steps} PRAGMA user_version = ${SCHEMA_VERSION};`),
  );
}
