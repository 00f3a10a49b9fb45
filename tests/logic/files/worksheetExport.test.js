import * as fc from "fast-check";

import { exportFile } from "../../../src/formats/worksheetExport.js";
import { readWorksheet } from "../../../src/formats/worksheetReader.js";
import { indexById } from "../../../src/rules/collections.js";
import { describeHouse } from "../../../src/rules/records/house.js";
import { cleanLine } from "../../../src/rules/text/text.js";
import { cellsOf, importFile, seedConflictHouse, tenColumns } from "../../support/files.js";
import { openTestDatabase, openTestHome } from "../../support/records.js";
import { exportedRows } from "../../support/worksheets.js";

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
    .string({ unit: fc.constantFrom(..."\",;'=+-@ <é😀a1?^\uFFFD"), maxLength: 30 })
    .filter(cleanLine);
  const watts = fc.option(
    fc.oneof(fc.double({ min: 1e-9, max: 1e6, noNaN: true }), fc.constant(1.125)),
  );
  const fixture = fc.record({ name, room: fc.option(name), watts, important: fc.boolean() });
  const circuit = fc.record({
    half: fc.constantFrom("", "A", "B"),
    poles: fc.constantFrom(1, 2),
    multiWire: fc.boolean(),
    label: fc.oneof(name, fc.constantFrom("(cont.)", "ditto", "slot")),
    fixtures: fc.array(fixture, { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(name, fc.array(circuit, { maxLength: 5 }), async (panelName, circuits) => {
      const home = await openTestHome({ name: panelName, slotCount: 84 });
      for (const [index, { half, fixtures, ...fields }] of circuits.entries()) {
        const circuitId = await home.circuit(home.panelId, `${16 * index + 1}${half}`, fields);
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

test("a row reads Observed only where its own fixture is confirmed on that breaker", async () => {
  const { panelId, circuit, fixture, observe, house } = await openTestHome();
  const [one, three, five] = [
    await circuit(panelId, 1),
    await circuit(panelId, 3),
    await circuit(panelId, 5),
  ];
  const onOne = (name) => fixture(name, "Kitchen", { circuitId: one });
  await observe(one, await onOne("Toaster"), "lost_power");
  await onOne("Untested");
  await observe(three, await onOne("Elsewhere"), "lost_power");
  const split = await onOne("Split outlet");
  for (const circuitId of [one, five]) await observe(circuitId, split, "lost_power");

  expect(house().circuits.map(({ status }) => status)).toEqual(Array(3).fill("observed"));
  expect(
    exportedRows(house()).map(({ slot, fixture: name, status }) => [slot, name, status]),
  ).toEqual([
    ["1", "Toaster", "Observed"],
    ["1", "Untested", "Unverified"],
    ["1", "Elsewhere", "Unverified"],
    ["1", "Split outlet", "Observed"],
    ["3", "", "Unverified"],
    ["5", "", "Unverified"],
  ]);
});

test.each([240, 208])(
  "a %d V pair that feeds 120 V loads keeps its load figures",
  async (voltage) => {
    const home = await openTestHome();
    const pair = { poles: 2, amps: 15, voltage, multiWire: true };
    await home.fixture("Kettle", "Kitchen", {
      circuitId: await home.circuit(home.panelId, 1, pair),
      watts: 1650,
    });
    expect(exportedRows(home.house())[0].voltage).toBe(`120/${voltage}`);
    const { house } = await importFile(exportFile(home.house(), 0).bytes);
    expect(house.circuits[0]).toMatchObject({ ...pair, load: home.house().circuits[0].load });
    expect(house.circuits[0].load.high).toBe(true);
  },
);

test("an export is read past the limits that hold for other files", async () => {
  const home = await openTestHome();
  const name = "x".repeat(60);
  await home.fixture(name, name, {
    circuitId: await home.circuit(home.panelId, 1, { label: name }),
  });
  const [fixture] = home.db.records.fixtures.values();
  const copies = Array.from({ length: 50001 }, (_, number) => ({ ...fixture, id: `${number}` }));
  const records = { ...home.db.records, fixtures: indexById(copies) };
  const { bytes } = exportFile(describeHouse(records, home.propertyId), 0);
  expect(bytes.length).toBeGreaterThan(10 * 1024 * 1024);
  expect(readWorksheet(bytes).rows).toHaveLength(50001);
});
