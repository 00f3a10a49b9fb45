import { briefedSetting, saveSetting } from "../../src/services/settings.js";
import { worksheetOf } from "../support/files.js";
import { smallHome } from "../support/smallHome.js";
import { pickWith } from "./support/files.js";
import { readStoredDatabase } from "./support/storedDatabase.js";
import { expect, test } from "./support/test.js";
import { report, switchNineOff } from "./support/walkdown.js";

const GAP_MS = 140;

/** Taps at these controls' places, `GAP_MS` apart by the events' own clock, whatever appears there meanwhile. */
async function tapQuickly(app, ...controls) {
  await controls[0].scrollIntoViewIfNeeded();
  await app.settle();
  const boxes = await Promise.all(controls.map((control) => control.boundingBox()));
  const browser = await app.page.context().newCDPSession(app.page);
  const start = Date.now();
  for (const [index, { x, y, width, height }] of boxes.entries()) {
    const tap = {
      x: x + width / 2,
      y: y + height / 2,
      button: "left",
      clickCount: 1,
      timestamp: (start + index * GAP_MS) / 1000,
    };
    for (const type of ["mousePressed", "mouseReleased"])
      await browser.send("Input.dispatchMouseEvent", { type, ...tap });
    await app.page.waitForTimeout(GAP_MS);
  }
  await app.settle();
}

const doubleTap = (app, control) => tapQuickly(app, control, control);

const countsIn = ({ records }) =>
  Object.fromEntries(Object.entries(records).map(([table, rows]) => [table, rows.size]));

async function toRoomGrid(app) {
  await app.openCircuit("13");
  await app.tap("Start walkdown");
  await app.tap("I switched 13 off");
}

async function toResult(app) {
  await switchNineOff(app);
  await report(app, "Toaster", "Lost power");
}

// Each reaches a control, and names what one tap on it adds and the heading that it leads to.
const CONTROLS = {
  "a room’s chip": [
    toRoomGrid,
    (app) => app.button("Add Living room"),
    { rooms: 1 },
    "What did you check?",
  ],
  "a suggestion": [
    switchNineOff,
    (app) => app.button("Add Ceiling light"),
    { fixtures: 1 },
    "What did you check?",
  ],
  "a suggestion’s result": [
    switchNineOff,
    (app) => app.named("radio", "Still on: Counter outlet"),
    { fixtures: 1 },
    "What did you check?",
  ],
  "Nothing lost power": [
    toRoomGrid,
    (app) => app.button("Nothing lost power"),
    { emptyTests: 1 },
    "Switch 13 back on, then 9 off",
  ],
  "Save and next": [
    toResult,
    (app) => app.button("Save and next"),
    { observations: 1 },
    "What did you check?",
  ],
  "Next breaker": [
    toResult,
    (app) => app.button("Next breaker: 11"),
    { observations: 1 },
    "Switch 9 back on, then 11 off",
  ],
  Done: [toResult, (app) => app.button("Done"), { observations: 1 }, "Switch 9 back on"],
  "Save and add next": [
    (app) => app.openPanel().then(() => app.tap("Add circuit")),
    (app) => app.button("Save and add next"),
    { circuits: 1 },
    "Add circuit",
  ],
  "a form’s opener": [
    (app) => app.openPanel(),
    (app) => app.button("Add circuit"),
    {},
    "Add circuit",
  ],
  "a dialog’s Save": [
    (app) => app.tap("Add property").then(() => app.field("Property name").fill("Cabin")),
    (app) => app.button("Save"),
    { properties: 1 },
    "Add your first panel",
  ],
  "a dialog’s Delete": [
    (app) => app.openCircuit("13").then(() => app.menu("Delete circuit")),
    (app) => app.button("Delete"),
    { circuits: -1 },
    "Main",
  ],
  Import: [
    (app) => pickWith(app, "Import worksheet", "Shed.csv", worksheetOf("Shed,1,1,20")),
    (app) => app.button("Import"),
    { properties: 1, panels: 1, circuits: 1 },
    "Import report",
  ],
};

for (const [name, [reach, control, added, heading]] of Object.entries(CONTROLS)) {
  test(`a double tap on ${name} writes once and answers nothing else`, async ({ app }) => {
    const before = countsIn((await app.launchWith(smallHome())).db);
    await reach(app);
    await doubleTap(app, control(app));
    await expect(app.named("heading", heading)).toBeVisible();
    for (const [table, count] of Object.entries(added)) before[table] += count;
    expect(countsIn(await readStoredDatabase(app.page))).toEqual(before);
  });
}

test("a double tap ticks once, and on Undo chooses no result", async ({ app }) => {
  await app.launchWith(smallHome());
  await switchNineOff(app);
  await doubleTap(app, app.named("checkbox", /^Toaster/));
  await app.tap("Continue (1)");
  await app.pick("Lost power");
  await app.tap("Next breaker: 11");
  await doubleTap(app, app.button("Undo"));
  await expect(app.named("heading", "What did you see?")).toBeVisible();
  await expect(app.page.getByRole("radio", { checked: true })).toHaveCount(0);
});

test("a double tap in the briefing declares one fixture, and on a room does not file it there", async ({
  app,
}) => {
  await app.launchWith(
    smallHome(({ db, propertyId }) => saveSetting(db, briefedSetting(propertyId), null)),
  );
  await app.openCircuit("13");
  await app.tap("Start walkdown");
  await doubleTap(app, app.button("Add Medical equipment"));
  for (const button of ["I’m ready", "Go ahead", "I switched 13 off"]) await app.tap(button);
  await doubleTap(app, app.button("Add Living room"));
  const { fixtures } = (await readStoredDatabase(app.page)).records;
  expect([...fixtures.values()].slice(3)).toMatchObject([
    { name: "Medical equipment", roomId: null },
  ]);
});

test("a double tap on Export downloads once", async ({ app, page }) => {
  await app.launchWith(smallHome());
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await app.menu("Files");
  await doubleTap(app, app.button("Export CSV"));
  await expect(app.text("Download started").first()).toBeVisible();
  expect(downloads).toHaveLength(1);
});

test("quick taps on different rows all count", async ({ app }) => {
  await app.launchWith(smallHome());
  await switchNineOff(app);
  const names = ["Toaster", "Lamp", "Kettle", "Counter outlet", "Ceiling light"];
  await tapQuickly(app, ...names.map((name) => app.named("radio", `Lost power: ${name}`)));
  await expect(app.button("Continue (5)")).toBeVisible();
});
