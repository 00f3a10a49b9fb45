import * as fc from "fast-check";
import { createDecipheriv, pbkdf2Sync } from "node:crypto";
import { readFileSync } from "node:fs";

import { readEnvelope, sealBackup } from "../../../src/formats/backupEnvelope.js";
import { describeHouse } from "../../../src/rules/records/house.js";
import { backupFile } from "../../../src/services/backups.js";
import { readSetting, saveSetting, UNFINISHED_WORK } from "../../../src/services/settings.js";
import { BACKUP_V1, backupOf, restoreFrom, seedConflictHouse } from "../../support/files.js";
import { openTestDatabase, startProperty } from "../../support/records.js";

const UNREADABLE = "Wrong password or damaged file";

const fixture = readFileSync(BACKUP_V1);

async function filledDatabase() {
  const { db } = await openTestDatabase();
  await seedConflictHouse(db);
  return db;
}

/** Follows docs/backups.md, with none of the app's code. */
function decrypt(bytes, password) {
  const file = JSON.parse(Buffer.from(bytes));
  const [salt, iv, sealed] = [file.salt, file.iv, file.ciphertext].map((text) =>
    Buffer.from(text, "base64"),
  );
  const key = pbkdf2Sync(password.normalize("NFC"), salt, 200000, 32, "sha256");
  const decipher = createDecipheriv("aes-256-gcm", key, iv).setAuthTag(sealed.subarray(-16));
  return JSON.parse(Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()]));
}

test("a backup follows the documented format, with a fresh salt and IV each time", async () => {
  const db = await filledDatabase();
  for (const key of UNFINISHED_WORK) await saveSetting(db, key, "{}");
  await saveSetting(db, "units", "watts");
  const files = [await backupOf(db), await backupOf(db)];
  const [first, second] = files.map((bytes) => JSON.parse(Buffer.from(bytes)));

  expect(Object.keys(first)).toEqual(["version", "salt", "iv", "ciphertext"]);
  expect([first.version, atob(first.salt).length, atob(first.iv).length]).toEqual([1, 16, 12]);
  expect(second.salt).not.toBe(first.salt);
  expect(second.iv).not.toBe(first.iv);
  expect(decrypt(files[0], "test1234")).toMatchObject({
    schemaVersion: 2,
    tables: { properties: [{ name: "Maple Street" }], settings: [{ key: "units" }] },
  });
});

test("a restore replaces every record, whichever way the password's accent was typed", async () => {
  const source = await filledDatabase();
  const { db } = await openTestDatabase();
  await startProperty(db, "Elsewhere");
  await restoreFrom(db, await backupOf(source, "caf\u00E9 1234"), "cafe\u0301 1234");
  expect(db.records).toEqual(source.records);
  expect(Object.values(db.records).map((rows) => rows.size)).not.toContain(0);
});

test("a version 1 backup opens, with its conflict", async () => {
  const { db } = await openTestDatabase();
  await restoreFrom(db, fixture);
  expect(describeHouse(db.records, [...db.records.properties.keys()][0])).toMatchObject({
    name: "Alder Lane",
    tally: { circuits: 3, observations: 3, conflicts: 1 },
    panels: [{ name: "Main" }, { name: "Garage", feeder: { slotName: "2/4" } }],
  });
});

test("a restore keeps the device's walkdown draft and first run, and dates the last backup", async () => {
  const source = await filledDatabase();
  await saveSetting(source, "appearance", "dark");
  const bytes = await backupOf(source);
  const { db } = await openTestDatabase();
  const kept = {
    walkdownDraft: "{}",
    breakersOff: "[9]",
    safetyAcknowledgedAt: "1",
    setupSeenAt: "2",
  };
  for (const [key, value] of Object.entries({ ...kept, lastExportAt: "3" })) {
    await saveSetting(db, key, value);
  }
  await restoreFrom(db, bytes);
  expect(
    Object.fromEntries([...db.settings.keys()].map((key) => [key, readSetting(db, key)])),
  ).toEqual({
    ...kept,
    appearance: "dark",
    lastBackupAt: String(decrypt(bytes, "test1234").savedAt),
  });
});

test.each([
  ["short12", "short12", { password: "Use at least 8 characters." }],
  ["😀😀😀😀", "😀😀😀😀", { password: "Use at least 8 characters." }],
  ["test1234", "test1235", { repeated: "The two passwords are not the same." }],
])("the passwords %j and %j are refused", async (password, repeated, fields) => {
  const { db } = await openTestDatabase();
  await expect(backupFile(db, crypto, { password, repeated }, 0)).rejects.toMatchObject({ fields });
});

describe("what cannot be restored changes nothing", () => {
  let db;
  beforeAll(async () => (db = await filledDatabase()));

  async function expectRefusal(bytes, message, password) {
    const { records, settings } = db;
    await expect(restoreFrom(db, bytes, password)).rejects.toThrow(message);
    expect(db.records).toBe(records);
    expect(db.settings).toBe(settings);
  }

  const withField = (change) => Buffer.from(JSON.stringify({ ...JSON.parse(fixture), ...change }));

  test.each(["wrong123", "", "test1234 "])("the password %j", (password) =>
    expectRefusal(fixture, UNREADABLE, password),
  );

  test("arbitrary bytes, and a cut or altered file", () => {
    const cut = fc.nat(fixture.length - 1).map((length) => fixture.subarray(0, length));
    const altered = fc
      .tuple(fc.integer({ min: 12, max: fixture.length - 1 }), fc.integer({ min: 1, max: 7 }))
      .map(([at, bits]) => Object.assign(Buffer.from(fixture), { [at]: fixture[at] ^ bits }));
    const json = fc.json().map((text) => Buffer.from(text));
    return fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), json, cut, altered), (bytes) =>
        expectRefusal(bytes, UNREADABLE),
      ),
      { seed: 7, numRuns: 80 },
    );
  });

  test("a missing ciphertext", () => expectRefusal(withField({ ciphertext: "" }), UNREADABLE));

  test("a newer file", () => expectRefusal(withField({ version: 2 }), "from a newer version"));

  test("a file over 100 MB", () => {
    expect(() => readEnvelope(new Uint8Array(100 * 1024 * 1024 + 1))).toThrow("larger than 100 MB");
  });

  test.each([
    ["newer records", (_, contents) => (contents.schemaVersion = 99), "from a newer version"],
    ["a missing table", (tables) => delete tables.observations, "tables.observations is missing"],
    ["a repeated id", ({ rooms }) => (rooms[1].id = rooms[0].id), "ids in rooms"],
    ["a repeated name", ({ panels }) => (panels[1].name = "MAIN"), "names in panels"],
    ["a bad field", ({ circuits }) => (circuits[0].amps = -1), "Enter amps"],
    ["a bad voltage", ({ circuits }) => (circuits[1].voltage = 240), "1 pole cannot be 240 V"],
    ["an overlap", ({ circuits }) => (circuits[1].startSlot = 4), "overlaps"],
    ["a loop", ({ panels }) => (panels[0].feederCircuitId = panels[1].feederCircuitId), "loop"],
    ["a lost panel", (tables) => tables.panels.pop(), "belongs to no panel"],
    ["a lost room", (tables) => tables.rooms.pop(), "is not in its property"],
    ["a lost circuit", (tables) => (tables.observations[0].circuitId = "x"), "to no circuit"],
  ])("a backup with %s", async (_, spoil, message) => {
    const contents = decrypt(fixture, "test1234");
    spoil(contents.tables, contents);
    await expectRefusal(await sealBackup(crypto, "test1234", contents), message);
  });
});
