import { firstTarget } from "../../../src/formats/worksheet/likeness.js";
import { IS_NEW, noneIsNew } from "../../../src/formats/worksheet/matching.js";
import { exportFile } from "../../../src/formats/worksheetExport.js";
import { readWorksheet } from "../../../src/formats/worksheetReader.js";
import { effectOn } from "../../../src/rules/evidence/answers.js";
import { deleteFixture } from "../../../src/services/fixtures.js";
import { saveProperty } from "../../../src/services/properties.js";
import { previewImport } from "../../../src/services/worksheets.js";
import { importFile, seedConflictHouse } from "../../support/files.js";
import { openTestDatabase, openTestHome } from "../../support/records.js";
import { breakersOf, exportedRows, savedAsCsv, sheet } from "../../support/worksheets.js";
import { editCircuit, editFixture, editPanel, editRoom } from "../support/edits.js";

const conflictHouse = async () => seedConflictHouse((await openTestDatabase()).db);

const changesIn = ({ changes }) =>
  changes.map(({ what, from, to, isAccepted }) => [what, from, to, isAccepted]);

/** Imports as a user who says that nothing asked about is new, and ticks every change. */
function importAccepting(text, { db, propertyId }) {
  const preview = (choices) =>
    previewImport(db, readWorksheet(Buffer.from(text)), { propertyId, choices });
  const answers = new Map(noneIsNew(preview({}).questions));
  const decisions = new Map(preview({ answers }).changes.map(({ key }) => [key, true]));
  return importFile(text, { db, propertyId, choices: { answers, decisions } });
}

test.each(["Bedroom", null])(
  "an unlinked important fixture in room %j is linked, not doubled",
  async (room) => {
    const home = await openTestHome();
    await home.fixture("Oxygen concentrator", room, { important: true });
    const text = sheet("slot,room,fixture,important", "7,Bedroom,oxygen concentrator,");
    const { house } = await importFile(text, home);
    expect(house.fixtures).toMatchObject([{ important: true, room: { name: "Bedroom" } }]);
    expect(effectOn(house.fixtures[0], house.circuits[0])).toBe("cuts");
  },
);

describe("an export that was edited in a spreadsheet", () => {
  function edited(home) {
    const [feed, toaster, freezer] = exportedRows(home.house());
    return savedAsCsv([
      { ...feed, amps: 50 },
      { ...toaster, label: "Worktop", slot: 11, watts: 900 },
      { ...freezer, watts: 150, label: "Cold store" },
      { panel: "Garage", slot: 2, room: "Loft", fixture: "Fan" },
    ]);
  }

  test("fills in and adds by default, and only lists what differs", async () => {
    const home = await conflictHouse();
    const { house, plan } = await importFile(edited(home), home);
    expect(changesIn(plan)).toEqual([
      ["amps", "60 A", "50 A", false],
      ["label", "Freezer", "Cold store", false],
      ["breaker", "Main 9 · Counters", "Main 11 · Worktop", false],
      ["watts", "1200 W", "900 W", false],
      ["watts", null, "150 W", true],
    ]);
    expect(breakersOf(house)).toEqual([
      "Main 2/4 60 Garage feed",
      "Main 9 20 Counters: Toaster",
      "Garage 1B 20 Freezer: Chest freezer",
      "Garage 2 ? Unlabelled: Fan",
    ]);
  });

  test("applies what is ticked, and keeps every observation and conflict", async () => {
    const home = await conflictHouse();
    const { observations, emptyTests } = home.db.records;
    const { house } = await importAccepting(edited(home), home);
    expect(breakersOf(house)).toEqual([
      "Main 2/4 50 Garage feed",
      "Main 9 20 Counters",
      "Main 11 20 Worktop: Toaster",
      "Garage 1B 20 Cold store: Chest freezer",
      "Garage 2 ? Unlabelled: Fan",
    ]);
    expect(house.fixtures[0]).toMatchObject({ watts: 900, observations: { length: 2 } });
    expect(house.tally.conflicts).toBe(1);
    expect(home.db.records).toMatchObject({ observations, emptyTests });
  });

  test.each([
    [{ fixture: "Toaster oven" }, { name: "Toaster oven" }],
    [{ room: "Pantry" }, { room: { name: "Pantry" } }],
    [
      { room: "Pantry", slot: 11 },
      { room: { name: "Pantry" }, circuit: { slotName: "11" } },
    ],
  ])("asks about %j, and adds nothing meanwhile", async (cells, result) => {
    const home = await conflictHouse();
    const [feed, toaster, freezer] = exportedRows(home.house());
    const text = savedAsCsv([feed, { ...toaster, ...cells }, freezer]);
    const before = home.db.records;
    const { plan } = await importFile(text, home);
    expect(plan.questions).toMatchObject([
      {
        answer: null,
        alike: [{ name: "Toaster" }],
        candidates: [{ name: "Toaster" }, { name: "Doorbell" }],
      },
    ]);
    expect(home.db.records).toEqual(before);

    const { house } = await importAccepting(text, home);
    expect(house.fixtures).toMatchObject([{ ...result, observations: { length: 2 } }, {}, {}]);
  });
});

test("a neighbour on the same breaker is added once the user says that it is new", async () => {
  const home = await conflictHouse();
  const text = sheet("slot,room,fixture", "9,Kitchen,Kettle");
  const [{ key }] = previewImport(home.db, readWorksheet(Buffer.from(text)), home).questions;
  const { house } = await importFile(text, {
    ...home,
    choices: { answers: new Map([[key, IS_NEW]]) },
  });
  expect(breakersOf(house)[1]).toBe("Main 9 20 Counters: Toaster, Kettle");
});

test("poles change only where they fit", async () => {
  const home = await conflictHouse();
  await home.circuit(home.house().panels[0].id, 7);
  const { house, skipped } = await importAccepting(
    sheet("slot,poles,label", "2,1,Garage feed", "7,2,Pump", "9,2,Kiln"),
    home,
  );
  expect(house.panels[0].circuits.map(({ slotName }) => slotName)).toEqual(["2/4", "7", "9/11"]);
  expect(skipped).toEqual([
    expect.stringContaining("it feeds Garage"),
    expect.stringContaining("overlaps slot 9"),
  ]);
});

test.each([
  ["a renamed panel", (db, { panels }) => editPanel(db, panels[0].id, { name: "House" })],
  ["a renamed room", (db, { rooms }) => editRoom(db, rooms[0].id, { name: "Snug" })],
  ["a moved breaker", (db, { circuits }) => editCircuit(db, circuits[1].id, { startSlot: 9 })],
  ["a deleted fixture", (db, { fixtures }) => deleteFixture(db, fixtures[0].id)],
  [
    "a fixture changed in all",
    (db, { fixtures }) =>
      editFixture(db, fixtures[0].id, { name: "Fan", roomId: null, circuitId: null }),
  ],
  ["cleared watts", (db, { fixtures }) => editFixture(db, fixtures[0].id, { watts: null })],
])("the same file changes nothing after %s", async (_, edit) => {
  const text = sheet("slot,label,room,fixture,watts", "1,Den,Den,Lamp,9", "2,Spare,,,");
  const { db, propertyId, house } = await importFile(text);
  await edit(db, house);
  const before = db.records;
  await importFile(text, { db, propertyId });
  expect(db.records).toEqual(before);
});

test("a new room shows what was observed in an area of its name, with no observation rewritten", async () => {
  const home = await openTestHome();
  await home.observe(await home.circuit(home.panelId, 1), { areaText: "den" }, "lost_power");
  const { observations } = home.db.records;
  const { house } = await importFile(sheet("slot,room,fixture", "1,Den,Lamp"), home);
  expect(house.circuits[0].paths).toMatchObject([{ name: "Den", status: "observed" }]);
  expect(home.db.records.observations).toBe(observations);

  await editRoom(home.db, house.rooms[0].id, { name: "Snug" });
  expect(home.house().circuits[0].paths).toMatchObject([{ name: "Snug", status: "observed" }]);
});

test("an export defaults to its own property, by name or else by its rows", async () => {
  const { db } = await openTestDatabase();
  const twin = await seedConflictHouse(db, "Alder Lane");
  const own = await seedConflictHouse(db, "12 St. John’s Road");
  const target = ({ name, bytes }, hints) =>
    firstTarget(db.records, { ...readWorksheet(bytes), name }, hints);
  const file = exportFile(own.house(), 0);
  expect(target(file, { openId: twin.propertyId }).propertyId).toBe(own.propertyId);

  await editCircuit(db, own.house().circuits[0].id, { label: "Feed" });
  const renamed = { name: "copy.csv", bytes: exportFile(own.house(), 0).bytes };
  await saveProperty(db, { id: own.propertyId, name: "Home" });
  expect(target(renamed).propertyId).toBe(own.propertyId);
  expect(target({ name: "Cabin.csv", bytes: Buffer.from("slot\n1") })).toEqual({
    name: "Cabin",
    propertyId: "",
  });
});
