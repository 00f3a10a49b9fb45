import { test as base, expect } from "@playwright/test";

import { openMemoryConnection } from "../../scripts/support/memoryConnection.js";
import { openDatabase } from "../../src/database/database.js";
import { startProperty } from "../support/records.js";
import { startKillableBrowser } from "./support/killableBrowser.js";
import { readStoredBytes } from "./support/storedDatabase.js";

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
}

async function chooseLostPower(app, names) {
  for (const name of names) await app.tick(new RegExp(`^${name}`));
  await app.tap("Continue with 2");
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
