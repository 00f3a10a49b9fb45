import { readdirSync, readFileSync } from "node:fs";

import { traceOutage } from "../../../src/rules/evidence/outage.js";
import { importFile } from "../../support/files.js";
import { breakersOf, exportedRows, guessesIn, line } from "../../support/worksheets.js";

const FOLDER = "tests/fixtures/worksheets";

// What is not named is expected to be empty. `house` is matched against the described house.
const RESULTS = {
  "as-typed.csv": {
    breakers: [
      "1/3 30 Dryer: Dryer",
      '2/4 40 Range: 30" range',
      "5A 15 Den: Lamp",
      "5B 15 Unlabelled: Hall",
      "6 20 Counters: Outlet, Outlet, Refrigerator",
      "7B/9A 20 Baseboard heat: Heater",
      "8 15 Spare",
    ],
    house: {
      rooms: { length: 4 },
      fixtures: [
        { watts: 5000 },
        { watts: 8000 },
        { watts: null },
        { kind: "area" },
        {},
        {},
        { important: true },
        {},
      ],
    },
  },
  "bad-rows.csv": {
    breakers: [
      "1 20 Counters: Toaster",
      "6 15 Den: Lamp",
      "13 15 Hall: Ceiling light",
      "15 15 =2+3: @desk",
      "17 15 =2+3: <b>Lamp</b>",
    ],
    skipped: [
      "row 3: slot 90 exceeds 42. Left out: “Porch light”",
      "row 4: amps disagree with row 2 (15, not 20). Left out: “Kettle”",
      "row 6: slot 4/6 overlaps slot 6 (Den). Left out: “Dryer”",
      "row 7: 1 pole cannot be 240 V. Left out: “Pump”",
      line(8, "looks like a date"),
      "row 9: slot “11/12”: a 2-pole circuit takes 11 and 13. Left out: “Heater”",
    ],
    adjusted: [line(10, "left unknown"), line(11, "left unknown")],
  },
  "semicolons.csv": {
    breakers: ["1/3 30 Dryer: Dryer", "2 15 Den: Lamp"],
    house: {
      circuits: [
        { voltage: 240 },
        { notes: "Behind the sofa; hard to reach", fixtures: [{ watts: 7.5 }] },
      ],
    },
  },
  "unicode-text.txt": {
    breakers: ["1 15 Kid’s room: Veilleuse"],
    house: { rooms: [{ name: "Chambre d’été" }] },
  },
  "both-poles.csv": {
    breakers: ["1/3 30 Dryer: Dryer"],
    adjusted: [line(3, "counted once")],
    house: { circuits: [{ load: { watts: 5000, percent: 69.4 } }] },
  },
  "two-row-pole.csv": {
    breakers: ["1/3 40 Pottery kiln", "2 15 Porch lamps", "4 15 Porch lamps", "5 20 Pantry plugs"],
    adjusted: [line(3, "one 2-pole breaker, 1/3")],
    house: { circuits: [{ voltage: 240, notes: "double pole" }, {}, {}, {}] },
  },
  "merged-neighbour.csv": {
    breakers: ["2 15 Unlabelled: Floor lamp", "5/7 30 Unlabelled: Tumble dryer"],
    skipped: [line(3, "overlaps slot 5/7")],
  },
  "untitled-column.csv": {
    breakers: ["1 20 Scullery: Chest freezer", "2 15 Loft: Strip light", "3 15 Porch: Lantern"],
    columns: ["Column E is not read"],
  },
  "feeder.csv": {
    breakers: [
      "Main 1/3 60 Studio sub-panel",
      "Main 2 15 Hall lamps: Pendant",
      "Studio 1 20 Cold store: Medicine fridge",
    ],
    house: { panels: [{ feeder: null }, { feeder: { slotName: "1/3" } }] },
  },
  "multi-wire.csv": {
    breakers: ["1/3 15 Split worktop outlets: Waffle iron", "2 15 Snug: Reading lamp"],
    house: { circuits: [{ multiWire: true, load: { high: true } }, {}] },
  },
  "no-panel-column.csv": {
    breakers: ["1 20 Scullery plugs", "2 15 Landing lamps", "3/5 30 Kiln"],
    house: { panels: [{ name: "Main" }] },
  },
  "header-names.csv": {
    breakers: ["1 20 Loft plugs", "2 15 Cellar lamps", "3/5 40 Sauna"],
    columns: [
      "Column B “Ckt” is read as slot",
      "Column C “Description” is read as label",
      "Column D “Breaker” is read as amps",
    ],
  },
  "no-amps.csv": { breakers: ["1 ? Loft plugs", "2/4 ? Sauna", "3A ? Porch lamps"] },
  "rating-words.csv": {
    breakers: ["1/3 40 Sauna", "2 15 Box room", "4/6 25 Well motor", "5 20 Pond"],
    house: { circuits: [null, "afci", null, "gfci"].map((protection) => ({ protection })) },
  },
  "other-numbering.csv": {
    breakers: ["1/2 40 Sauna", "3 15 Snug", "4 20 Larder", "5/6 30 Kiln"],
    adjusted: [line(2, "numbered down each column")],
  },
  "slot-prefix.csv": { breakers: ["1 20 Lathe", "2/4 30 Planer", "3/5 20 Extractor"] },
  "half-names.csv": { breakers: ["3A 15 Loft", "3B 20 Larder", "4A 15 Porch", "4B 15 Snug"] },
  "side-by-side.csv": {
    breakers: ["1 20 Larder", "2 15 Snug", "3 15 Porch", "4 15 Loft", "5 20 Pond", "6 20 Cellar"],
  },
  "optional-cell.csv": {
    breakers: [
      "1 20 Unlabelled: Kettle",
      "2 15 Unlabelled: Freezer",
      "3 20 Unlabelled: Bench plugs",
      "4 15 Unlabelled: Fan",
    ],
    adjusted: [line(3, "counts as yes"), line(4, "left unknown"), line(5, "left unknown")],
    house: { fixtures: [{ watts: 1800 }, { important: true }, { watts: null }, { watts: null }] },
  },
  "no-slot.csv": {
    breakers: ["1 20 Unlabelled: Kettle"],
    house: {
      fixtures: [
        {},
        { name: "Drain pump", important: true, circuit: null },
        { name: "Fan", circuit: null },
      ],
    },
  },
  "empty-range.csv": {
    breakers: ["1 20 Larder", "2 15 Snug"],
    skipped: [line(4, "is a range of slots")],
  },
  "stacked-tables.csv": {
    breakers: ["Main 1 20 Larder", "Main 2 15 Snug", "Shed 1 20 Bench", "Shed 2 15 Lamps"],
    columns: ["Column B “side” of row 1 is not read"],
  },
};

const importSample = (name, target) => importFile(readFileSync(`${FOLDER}/${name}`), target);

test.each(readdirSync(FOLDER))("%s is read, and adds nothing a second time", async (name) => {
  const { house: details = {}, ...expected } = RESULTS[name];
  const result = await importSample(name);
  const { db, propertyId, house, skipped, adjusted } = result;
  expect({ breakers: breakersOf(house), skipped, adjusted, columns: guessesIn(result) }).toEqual({
    skipped: [],
    adjusted: [],
    columns: [],
    ...expected,
  });
  expect(house).toMatchObject(details);

  const before = db.records;
  const { plan } = await importSample(name, { db, propertyId });
  expect([db.records, plan.changes, plan.questions]).toEqual([before, [], []]);
});

test("a feeder from the file carries its sub-panel into the outage trace", async () => {
  const { house } = await importSample("feeder.csv");
  expect(traceOutage(house, [house.circuits[0]]).important.cut).toMatchObject([
    { name: "Medicine fridge" },
  ]);
});

test("a formula stays text in the export", async () => {
  const { house } = await importSample("bad-rows.csv");
  expect(exportedRows(house)[3]).toMatchObject({ label: "'=2+3", fixture: "'@desk" });
});
