import { nanoid } from "nanoid/non-secure";

import { migrate } from "./migrations.js";
import { isDamaged, readChangedTables, readTables, WATCH_CHANGES } from "./mirror.js";
import { statementsOn } from "./statements.js";
import { atomically } from "./transaction.js";

class DamagedDatabaseError extends Error {
  name = "DamagedDatabaseError";
}

async function readStored(connection) {
  try {
    // With up to 32 MB of cache, a large import or restore writes each page once.
    await connection.execAsync(
      "PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32768;",
    );
    await migrate(connection);
    await connection.execAsync(`PRAGMA foreign_keys = ON; ${WATCH_CHANGES}`);
    return await readTables(connection);
  } catch (error) {
    if (await isDamaged(connection))
      throw new DamagedDatabaseError("The database file is damaged.");
    throw error;
  }
}

/**
 * Opens the app's database on one expo-sqlite connection.
 *
 * `records` (a Map of rows by id per table) and `settings` (a Map of rows by key) are what is
 * committed. `write(work)` queues one transaction. Only a service's entry point may call it: its
 * helpers take the transaction, or they would wait on themselves.
 */
export async function openDatabase(connection) {
  let { settings, ...records } = await readStored(connection);
  let queue = Promise.resolve();
  const listeners = new Set();
  const statements = statementsOn(connection);

  async function transact(work) {
    // A transaction's `records` and `settings` are as they stood when it began.
    const transaction = {
      ...statements,
      records,
      settings,
      now: Date.now(),
      newId: () => nanoid(),
    };
    const { outcome, changed } = await atomically(connection, async () => ({
      outcome: await work(transaction),
      changed: await readChangedTables(connection, { ...records, settings }),
    }));
    const { settings: changedSettings = settings, ...changedRecords } = changed;
    settings = changedSettings;
    if (Object.keys(changedRecords).length > 0) records = { ...records, ...changedRecords };
    for (const listener of listeners) listener();
    return outcome;
  }

  return {
    get records() {
      return records;
    },
    get settings() {
      return settings;
    },
    write(work) {
      const done = queue.then(() => transact(work));
      queue = done.catch(() => {});
      return done;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
