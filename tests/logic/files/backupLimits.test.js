import { readEnvelope } from "../../../src/formats/backupEnvelope.js";
import { fixtureFields, readFields } from "../../../src/rules/records/fields.js";
import { openBackup, restoreBackup } from "../../../src/services/backups.js";
import { deleteFixture } from "../../../src/services/fixtures.js";
import { backupOf, restoreFrom, seedConflictHouse } from "../../support/files.js";
import { openTestDatabase, startProperty } from "../../support/records.js";

const MEGABYTE = 1024 * 1024;
const FULL = "would no longer fit in a backup";

test("records that were made with the clock before 1970 come back", async () => {
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.UTC(1969, 5, 1));
  const source = (await openTestDatabase()).db;
  await seedConflictHouse(source);
  const bytes = await backupOf(source);
  clock.mockRestore();

  const { db } = await openTestDatabase();
  await restoreFrom(db, bytes);
  expect(db.records).toEqual(source.records);
});

test("the records grow only as far as a backup that restores", async () => {
  const { db, connection } = await openTestDatabase();
  const home = await startProperty(db);
  // Characters of one to four bytes, and those that JSON escapes.
  const fields = readFields(fixtureFields, { name: "Lamp", note: `é"\n😀${"家".repeat(1995)}` });
  const rows = (count, newId) =>
    Array.from({ length: count }, () => ({ ...fields, id: newId(), propertyId: home.propertyId }));
  const isStored = (count) =>
    db
      .write((tx) => tx.insert("fixtures", rows(count, tx.newId)))
      .then(
        () => true,
        (error) => expect(error.message).toContain(FULL),
      );
  expect(await isStored(12000)).toBe(true);
  for (const count of [256, 16, 1]) while (await isStored(count));

  await expect(home.fixture("One more", null, { note: fields.note })).rejects.toThrow(FULL);
  expect(await connection.getFirstAsync("SELECT count(*) AS stored FROM fixtures")).toEqual({
    stored: db.records.fixtures.size,
  });
  const bytes = await backupOf(db);
  expect(bytes.length).toBeGreaterThan(98 * MEGABYTE);
  const backup = await openBackup(crypto, "test1234", readEnvelope(bytes));
  expect(backup.records.fixtures.size).toBe(db.records.fixtures.size);

  // An old backup may be past the limit once it is upgraded. It opens, and can be cut down.
  let extra = 0;
  for (const row of rows(3, () => `extra${(extra += 1)}`)) backup.records.fixtures.set(row.id, row);
  await restoreBackup(db, backup);
  await deleteFixture(db, "extra1");
  expect(db.records.fixtures.size).toBe(backup.records.fixtures.size - 1);
});
