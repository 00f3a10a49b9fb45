import { expect, test as base } from "@playwright/test";
import { readFileSync } from "node:fs";

import { openMemoryConnection } from "../../scripts/support/memoryConnection.js";
import { openDatabase } from "../../src/database/database.js";
import { backupFile } from "../../src/services/backups.js";
import { FORMAT_1 } from "../support/files.js";
import { openTestDatabase, startProperty } from "../support/records.js";
import { seedSampleHouse } from "../support/sampleHouse.js";
import { pickWith, typePassword } from "./support/files.js";
import { startKillableBrowser } from "./support/killableBrowser.js";
import { readStoredBytes, writeStoredBytes } from "./support/storedDatabase.js";

const DATABASE = "breaker-mapper.db";

// A commit first copies the old pages to the journal, and then overwrites them in the database.
const MOMENTS = {
  "while the journal is written": { fileName: `${DATABASE}-journal`, nth: 4 },
  "with the database partly overwritten": { fileName: DATABASE, nth: 3 },
};

const test = base.extend({
  // Each call starts another browser on the test's one profile.
  startBrowser: async ({ browserName }, run, testInfo) => {
    const started = [];
    await run(async () => {
      started.push(await startKillableBrowser(testInfo.outputPath(browserName)));
      return started.at(-1);
    });
    await started.at(-1).close();
  },
});

/** Reopens the app, which recovers its file, and resolves to the records in that file. */
async function recordsAfterRestart(startBrowser) {
  const { app } = await startBrowser();
  await app.launch();
  await expect(app.button("Add property")).toBeVisible();
  const connection = await openMemoryConnection(await readStoredBytes(app.page));
  expect(await connection.getAllAsync("PRAGMA integrity_check")).toEqual([
    { integrity_check: "ok" },
  ]);
  return (await openDatabase(connection)).records;
}

const SAVES = [
  ["Toaster", "Kettle"],
  ["Blender", "Mixer"],
  ["Radio", "Clock"],
];

async function kitchenToWalk(db) {
  const home = await startProperty(db);
  const circuitId = await home.circuit(await home.panel(), 9);
  await home.fixture("Counter outlet", "Kitchen", { circuitId });
  for (const name of SAVES.flat()) await home.fixture(name, "Kitchen");
  return db.records;
}

async function chooseLostPower(app, names) {
  for (const name of names) await app.tick(new RegExp(`^${name}`));
  await app.tap("Continue (2)");
  await app.pick("Lost power");
}

/** Each save records two fixtures and links them. */
async function confirmSaves(app, saves) {
  await app.launchWith(kitchenToWalk);
  await app.openCircuit("9");
  await app.tap("Start walkdown");
  await app.tap("I’m ready");
  await app.tap("I switched 9 off");
  for (const names of saves) {
    await chooseLostPower(app, names);
    await app.tap("Save and next");
    await expect(app.text(`Saved. Lost power: ${names[0]}`).first()).toBeVisible();
  }
}

function expectSaved({ observations, fixtures }, saves) {
  const linked = [...fixtures.values()].filter(({ circuitId }) => circuitId);
  expect([...observations.values()].map(({ subjectName }) => subjectName)).toEqual(saves.flat());
  expect(linked.map(({ name }) => name)).toEqual(["Counter outlet", ...saves.flat()]);
}

test("killed just after a save is confirmed, the app keeps that save", async ({ startBrowser }) => {
  const { app, kill } = await startBrowser();
  await confirmSaves(app, SAVES);
  await kill();
  expectSaved(await recordsAfterRestart(startBrowser), SAVES);
});

for (const [when, moment] of Object.entries(MOMENTS)) {
  test(`killed in a save ${when}, the app keeps the earlier saves and no part of that one`, async ({
    startBrowser,
  }) => {
    const { app, killDuring } = await startBrowser();
    await confirmSaves(app, SAVES.slice(0, 2));
    await chooseLostPower(app, SAVES[2]);
    await killDuring(() => app.tap("Save and next"), moment);
    expectSaved(await recordsAfterRestart(startBrowser), SAVES.slice(0, 2));
  });
}

const PASSWORD = "test1234";

async function sampleBackup() {
  const { db } = await openTestDatabase();
  await seedSampleHouse(db);
  return (await backupFile(db, crypto, { password: PASSWORD, repeated: PASSWORD }, 1)).bytes;
}

// Each brings in the sample house's 100 fixtures. `ownFixtures` is how many of the others stay.
const BULK_WRITES = {
  "an import": {
    prepare: (app) =>
      pickWith(
        app,
        "Import worksheet",
        "Cabin.csv",
        readFileSync("tests/fixtures/sample-house.csv"),
      ),
    start: "Import",
    confirmation: "Import report",
    ownFixtures: 7,
  },
  "a restore": {
    async prepare(app) {
      await app.menu("Files");
      await pickWith(app, "Restore backup", "backup.json", await sampleBackup());
      await typePassword(app, "Password", PASSWORD);
      await app.tap("Open backup");
      await app.tap("Replace all data");
    },
    start: "Replace",
    confirmation: "Backup restored",
    ownFixtures: 0,
  },
};

for (const [what, { prepare, start, confirmation, ownFixtures }] of Object.entries(BULK_WRITES)) {
  test(`killed just after ${what} is confirmed, the app keeps all of it`, async ({
    startBrowser,
  }) => {
    const { app, kill } = await startBrowser();
    await app.launchWith(kitchenToWalk);
    await prepare(app);
    await app.tap(start);
    await expect(app.named("heading", confirmation)).toBeVisible();
    await kill();
    expect((await recordsAfterRestart(startBrowser)).fixtures.size).toBe(100 + ownFixtures);
  });

  for (const [when, moment] of Object.entries(MOMENTS)) {
    test(`killed in ${what} ${when}, the app keeps its records as they were`, async ({
      startBrowser,
    }) => {
      const { app, killDuring } = await startBrowser();
      const before = await app.launchWith(kitchenToWalk);
      await prepare(app);
      await killDuring(() => app.tap(start), moment);
      expect(await recordsAfterRestart(startBrowser)).toEqual(before);
    });
  }
}

// The upgrade commits twice: once to clear out deleted text, and once for the new format.
for (const [when, moment] of Object.entries({
  ...MOMENTS,
  "in its second commit": { fileName: DATABASE, nth: 33 },
})) {
  test(`killed in the upgrade from format 1 ${when}, the app loses nothing`, async ({
    startBrowser,
  }) => {
    const frozen = readFileSync(FORMAT_1.database);
    const { app, killOnLaunch } = await startBrowser();
    await app.launch();
    await app.button("I understand").waitFor();
    await writeStoredBytes(app.page, frozen);
    await killOnLaunch(moment);
    const upgraded = await openDatabase(await openMemoryConnection(frozen));
    expect(await recordsAfterRestart(startBrowser)).toEqual(upgraded.records);
  });
}
