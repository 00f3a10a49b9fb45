import { readFileSync } from "node:fs";

import { readTables } from "../../../src/database/mirror.js";
import { readEnvelope } from "../../../src/formats/backupEnvelope.js";
import { openBackup, restoreBackup } from "../../../src/services/backups.js";
import { addFromBackup } from "../../../src/services/propertyCopies.js";
import { saveSetting } from "../../../src/services/settings.js";
import { BACKUP_V1, importFile, seedConflictHouse, worksheetOf } from "../../support/files.js";
import { openTestDatabase } from "../../support/records.js";

const WORKSHEET = worksheetOf("Main,5,1,15,120,Loft,Attic,Fan", "Shed,1,1,20,120,Saw,Shed,Saw");

const OPERATIONS = {
  "an import into a new property": (db) => importFile(WORKSHEET, { db }),
  "an import into a saved property": (db, { propertyId }) =>
    importFile(WORKSHEET, { db, propertyId }),
  "a restore": (db, { backup }) => restoreBackup(db, backup),
  "adding from a backup": (db, { backup }) =>
    addFromBackup(db, backup, [...backup.records.properties.keys()]),
};

/** Makes the connection fail at its nth statement from now. */
function failAt(connection, statement) {
  let count = 0;
  for (const method of ["execAsync", "runAsync", "getFirstAsync"]) {
    const real = connection[method];
    jest.spyOn(connection, method).mockImplementation(async (...args) => {
      if ((count += 1) === statement) throw new Error("disk full");
      return real(...args);
    });
  }
}

test.each(Object.keys(OPERATIONS))(
  "%s that fails at any statement changes nothing",
  async (name) => {
    const { db, connection } = await openTestDatabase();
    const { propertyId } = await seedConflictHouse(db);
    await saveSetting(db, "appearance", "dark");
    const backup = await openBackup(crypto, "test1234", readEnvelope(readFileSync(BACKUP_V1)));
    const before = await readTables(connection);

    let failures = 0;
    for (; ; failures += 1) {
      failAt(connection, failures + 1);
      const error = await OPERATIONS[name](db, { propertyId, backup }).then(() => null, String);
      jest.restoreAllMocks();
      if (!error) break;
      expect(error).toBe("Error: disk full");
      expect(await readTables(connection)).toEqual(before);
      expect({ ...db.records, settings: db.settings }).toEqual(before);
    }

    expect(failures).toBeGreaterThanOrEqual(9);
    const after = await readTables(connection);
    expect(after).not.toEqual(before);
    expect({ ...db.records, settings: db.settings }).toEqual(after);
  },
);
