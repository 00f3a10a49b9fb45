import { nanoid } from "nanoid/non-secure";

import { refuseOutgrowingBackup } from "./capacity.js";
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
 * helpers take the transaction, or they would wait on themselves. A write that would grow the records
 * past what a backup holds is refused, unless it is given `{ anySize: true }`.
 */
export async function openDatabase(connection) {
  let { settings, ...records } = await readStored(connection);
  // Only writes need these, so the first screen does not wait for them. If they fail, every write does.
  const readyToWrite = connection.execAsync(`PRAGMA foreign_keys = ON; ${WATCH_CHANGES}`);
  let queue = readyToWrite.catch(() => {});
  const listeners = new Set();
  const statements = statementsOn(connection);

  async function transact(work, { ending, anySize } = {}) {
    await readyToWrite;
    // A transaction's `records` and `settings` are as they stood when it began.
    const transaction = {
      ...statements,
      records,
      settings,
      now: Date.now(),
      newId: () => nanoid(),
    };
    async function workAndReadBack() {
      const outcome = await work(transaction);
      const changed = await readChangedTables(connection, { ...records, settings });
      const { settings: changedSettings = settings, ...changedRecords } = changed;
      const isChanged = Object.keys(changedRecords).length > 0;
      const after = isChanged ? { ...records, ...changedRecords } : records;
      if (isChanged && !anySize) refuseOutgrowingBackup(records, after);
      return { outcome, settings: changedSettings, records: after };
    }
    return atomically(connection, workAndReadBack, ending);
  }

  function inTurn(task) {
    const done = queue.then(task);
    queue = done.catch(() => {});
    return done;
  }

  return {
    get records() {
      return records;
    },
    get settings() {
      return settings;
    },
    write: (work, options) =>
      inTurn(async () => {
        const committed = await transact(work, options);
        ({ records, settings } = committed);
        for (const listener of listeners) listener();
        return committed.outcome;
      }),
    /** Resolves to the records that `callService(db)` would leave, and changes nothing. */
    rehearse: (callService) =>
      callService({
        write: (work) => inTurn(async () => (await transact(work, { ending: "ROLLBACK" })).records),
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
