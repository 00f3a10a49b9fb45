import * as fc from "fast-check";
import { spawnSync } from "node:child_process";

import { exportFile } from "../../../src/formats/worksheetExport.js";
import { planImport } from "../../../src/formats/worksheetPlan.js";
import { readWorksheet } from "../../../src/formats/worksheetReader.js";
import { cleanLine } from "../../../src/rules/text/text.js";
import {
  cellsOf,
  HEADER,
  importFile,
  seedConflictHouse,
  tenColumns,
  worksheetOf,
} from "../../support/files.js";
import { openTestDatabase, openTestHome } from "../../support/records.js";

describe("rows for one circuit", () => {
  test("its second pole may be named under the same label, but not another", async () => {
    const { house, skipped } = await importFile(
      worksheetOf(
        "Main,1,2,30,240,Dryer,Laundry,Dryer",
        "Main,3,,30,,dryer,Laundry,Vent fan",
        "Main,3,1,15,120,Hall,Hall,Lamp",
        "Main,3/5,,30,,Dryer,Laundry,Washer",
      ),
    );
    expect(house.circuits).toMatchObject([{ fixtures: [{ name: "Dryer" }, { name: "Vent fan" }] }]);
    expect(skipped).toEqual([
      "row 4: slot 3 overlaps slot 1/3 (Dryer)",
      "row 5: slot 3/5 overlaps slot 1/3 (Dryer)",
    ]);
  });

  test("another label adds its fixture, and is listed as adjusted", async () => {
    const { house, adjusted } = await importFile(
      worksheetOf("Main,1,1,20,120,Den,Den,Lamp", "Main,1,,,,Study,Den,Fan"),
    );
    expect(house.circuits).toMatchObject([{ label: "Den", fixtures: [{}, { name: "Fan" }] }]);
    expect(adjusted).toEqual(["row 3: the label stays “Den” from row 2, not “Study”"]);
  });

  test("a long label is shortened and kept in the notes, with every row's notes", async () => {
    const label = "Outlets along the north wall of the workshop and the light over the bench";
    const { house, adjusted } = await importFile(
      `panel,slot,amps,label,notes\nMain,1,20,${label},GFCI\nMain,1,,,Trips often`,
    );
    expect(house.circuits[0].label).toBe(
      "Outlets along the north wall of the workshop and the light…",
    );
    expect(house.circuits[0].notes).toBe(`${label}\nGFCI\nTrips often`);
    expect(adjusted).toEqual([expect.stringMatching(/^row 2: the label is shortened/)]);
  });

  test("watts without a fixture are not dropped silently", async () => {
    const { adjusted } = await importFile(worksheetOf("Main,1,1,20,120,Den,,,500,"));
    expect(adjusted).toEqual([expect.stringContaining("no fixture is named")]);
  });
});

test("a new panel has 42 slots, offers the size its rows need, and follows the choice", async () => {
  const text = worksheetOf("Main,57,2,30", "Main,90,1,20", "Main,2,1,20", "Shed,1,2,20");
  expect(planImport(readWorksheet(Buffer.from(text)), null).newPanels).toMatchObject([
    { key: "main", slotCount: 42, serviceType: "split_120_240", slotsNeeded: 60 },
    { key: "shed" },
  ]);

  const panelChoices = new Map([
    ["main", { slotCount: 60 }],
    ["shed", { serviceType: "single_120" }],
  ]);
  const { house, skipped } = await importFile(text, { panelChoices });
  expect(house.panels).toMatchObject([{ slotCount: 60, circuits: [{}, { slotName: "57/59" }] }]);
  expect(skipped).toEqual([
    "row 3: slot 90 exceeds 60",
    "row 5: a 120 V single panel takes only 1-pole circuits",
  ]);
});

test("import only adds: saved records and their conflict stay as they were", async () => {
  const { db } = await openTestDatabase();
  const { propertyId } = await seedConflictHouse(db);
  const before = db.records;
  const { house, skipped, adjusted } = await importFile(
    [
      `${HEADER},notes,status`,
      "main,9,1,20,120,Counters,kitchen,Toaster,900,no,,Observed",
      "Main,9,,,,,Kitchen,Kettle,1500,no,New note,Observed",
      "Main,9,1,15,120,Counters,Kitchen,Mixer,,,,",
      "Main,21,1,15,120,Porch,,,,,,",
    ].join("\n"),
    { db, propertyId },
  );
  for (const table of Object.keys(before)) {
    for (const [id, row] of before[table]) expect(db.records[table].get(id)).toEqual(row);
  }
  expect(house.fixtures.slice(before.fixtures.size)).toMatchObject([{ name: "Kettle" }]);
  expect(house.tally).toMatchObject({ circuits: 3, observations: 3, conflicts: 1 });
  expect(skipped).toEqual([
    "row 4: amps disagree with the saved circuit (15, not 20)",
    "row 5: slot 21 exceeds 20",
  ]);
  expect(adjusted).toEqual([
    "row 2: “Toaster” keeps its saved watts and importance",
    expect.stringMatching(/^row 3: the notes are left out/),
  ]);
});

test("an imported room takes over what was observed in an area of its name", async () => {
  const { db, propertyId, panelId, circuit, observe } = await openTestHome();
  await observe(await circuit(panelId, 1), { areaText: "den" }, "lost_power");
  const { house } = await importFile(worksheetOf("Main,1,,,,,Den,Lamp"), { db, propertyId });
  expect(house.circuits[0].paths).toMatchObject([{ name: "Den", status: "observed" }]);
});

test("importing any file a second time adds nothing", async () => {
  const row = fc.tuple(
    ...[
      ["Main", "main", "Shed"],
      ["1", "3", "1/3", "1A", "1B", "2", "3B", "50"],
      ["", "", "1", "2"],
      ["", "15", "20"],
      ["", "", "120", "208", "240"],
      ["", "Den", "Dryer"],
      ["", "Den", "den"],
      ["", "Lamp", "Fan"],
      ["", "9"],
    ].map((cells) => fc.constantFrom(...cells)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row, { maxLength: 14, size: "max" }), async (rows) => {
      const text = worksheetOf(...rows.map((cells) => cells.join(",")));
      const { db, propertyId } = await importFile(text);
      const afterFirst = db.records;
      await importFile(text, { db, propertyId });
      expect(db.records).toEqual(afterFirst);
    }),
    { seed: 7, numRuns: 150 },
  );
});

test("the export has a byte order mark, quoted cells and each circuit's status", async () => {
  const home = await seedConflictHouse((await openTestDatabase()).db);
  const text = Buffer.from(exportFile(home.house(), 0).bytes).toString();
  expect(text).toMatch(/^\uFEFF"panel","slot",.*,"status"\r\n"Main","2",/);
  expect(
    cellsOf(text)
      .map((cells) => cells.join("|"))
      .slice(1),
  ).toEqual([
    "Main|2|2|60|240|Garage feed||||no|Unverified",
    "Main|9|1|20|120|Counters|Kitchen|Toaster|1200|no|Conflict",
    "Garage|1B|1|20|120|Freezer|Garage|Chest freezer||yes|Unverified",
  ]);
});

test("export, import and export again gives the same ten columns", async () => {
  const name = fc
    .string({ unit: fc.constantFrom(..."\",;'=+-@ <é😀a1"), maxLength: 30 })
    .filter(cleanLine);
  const watts = fc.option(
    fc.oneof(fc.double({ min: 1e-9, max: 1e6, noNaN: true }), fc.constant(1.125)),
  );
  const fixture = fc.record({ name, room: fc.option(name), watts, important: fc.boolean() });
  const circuit = fc.record({
    half: fc.constantFrom("", "A", "B"),
    poles: fc.constantFrom(1, 2),
    label: name,
    fixtures: fc.array(fixture, { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(name, fc.array(circuit, { maxLength: 5 }), async (panelName, circuits) => {
      const home = await openTestHome({ name: panelName });
      for (const [index, { half, fixtures, ...fields }] of circuits.entries()) {
        const circuitId = await home.circuit(home.panelId, `${4 * index + 1}${half}`, fields);
        for (const { name: fixtureName, room, ...rest } of fixtures) {
          await home.fixture(fixtureName, room && cleanLine(room), { ...rest, circuitId });
        }
      }
      const { house, skipped, adjusted } = await importFile(exportFile(home.house(), 0).bytes);
      expect([...skipped, ...adjusted]).toEqual([]);
      expect(tenColumns(house)).toEqual(tenColumns(home.house()));
    }),
    { seed: 7, numRuns: 60 },
  );
});

describe("the worksheet command", () => {
  const run = (file) =>
    spawnSync(process.execPath, ["scripts/worksheet.js", file], {
      encoding: "utf8",
      env: { ...process.env, INIT_CWD: "tests/fixtures" },
    });

  test("prints the export, and the report apart from it", () => {
    const { status, stdout, stderr } = run("worksheets/bad-rows.csv");
    expect(status).toBe(0);
    expect(cellsOf(stdout).map((cells) => cells[1])).toEqual(["slot", "1", "6", "17"]);
    expect(stderr).toMatch(/^Skipped row 3: slot 90 exceeds 42\n/);
  });

  test("exits with 1 when the file is refused", () => {
    expect(run("backup-v1.json")).toMatchObject({
      status: 1,
      stdout: "",
      stderr: expect.stringContaining("No header was found"),
    });
  });
});
