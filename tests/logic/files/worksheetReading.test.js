import * as fc from "fast-check";
import { readFileSync } from "node:fs";

import { exampleFile } from "../../../src/formats/worksheetExport.js";
import { planImport } from "../../../src/formats/worksheetPlan.js";
import { readWorksheet } from "../../../src/formats/worksheetReader.js";
import { InputError } from "../../../src/rules/records/inputError.js";
import { HEADER, importFile, tenColumns, worksheetOf } from "../../support/files.js";

const fixture = (name) => readFileSync(`tests/fixtures/worksheets/${name}`);

const linesOf = ({ house }) => tenColumns(house).map((cells) => cells.join("|"));

describe("worksheets as people write them", () => {
  test("typed by hand, below a title", async () => {
    const result = await importFile(fixture("as-typed.csv"));
    expect(linesOf(result)).toEqual([
      "Main|1|2|30|240|Dryer|Laundry|Dryer|5000|no",
      'Main|2|2|40|240|Range|Kitchen|30" range|8000|no',
      "Main|5A|1|15|120|Den|Den|Lamp||no",
      "Main|5B|1|15|120|Unlabelled|Hall|Hall||no",
      "Main|6|1|20|120|Counters|Kitchen|Outlet||no",
      "Main|6|1|20|120|Counters|Kitchen|Outlet||no",
      "Main|6|1|20|120|Counters|Kitchen|Refrigerator|700|yes",
      "Main|7B|2|20|240|Baseboard heat|Den|Heater|1500|no",
      "Main|8|1|15|120|Spare||||no",
    ]);
    expect(result).toMatchObject({ skipped: [], adjusted: [] });
    expect(result.house.rooms).toHaveLength(4);
    expect(result.house.fixtures.find(({ name }) => name === "Hall").kind).toBe("area");
  });

  test("with bad rows", async () => {
    const result = await importFile(fixture("bad-rows.csv"));
    expect(result.skipped).toEqual([
      "row 3: slot 90 exceeds 42",
      "row 4: amps disagree with row 2 (15, not 20)",
      "row 6: slot 4/6 overlaps slot 6 (Den)",
      "row 7: 1 pole cannot be 240 V",
      expect.stringMatching(/^row 8: slot “3-Jan” looks like a date/),
      "row 9: slot “11/12”: a 2-pole circuit takes 11 and 13",
      expect.stringMatching(/^row 10: watts “bright”/),
      expect.stringMatching(/^row 11: watts “-5”/),
    ]);
    expect(result.house.circuits.map(({ label }) => label)).toEqual(["Counters", "Den", "=2+3"]);
    expect(linesOf(result)[2]).toBe("Main|17|1|15|120|'=2+3|Office|<b>Lamp</b>|9|no");
  });

  test("with semicolons and decimal commas", async () => {
    const { house } = await importFile(fixture("semicolons.csv"));
    expect(house.circuits).toMatchObject([
      { slotName: "1/3", voltage: 240 },
      { notes: "Behind the sofa; hard to reach", fixtures: [{ watts: 7.5 }] },
    ]);
  });

  test("as UTF-16 with tabs", async () => {
    expect(linesOf(await importFile(fixture("unicode-text.txt")))).toEqual([
      "Main|1|1|15|120|Kid’s room|Chambre d’été|Veilleuse|4|yes",
    ]);
  });

  test("the app's own example", async () => {
    const { house, skipped } = await importFile(exampleFile(0).bytes);
    expect(house.circuits.map(({ slotName }) => slotName)).toEqual(["1/3", "2", "4A", "4B"]);
    expect(skipped).toEqual([]);
  });

  test("a repeated header is passed over, and unread columns are named", async () => {
    const header = "Amps (A),Wire,PANEL , Slot";
    const result = await importFile([header, "20,12,Main,1", header, "15,14,Shed,1"].join("\n"));
    expect(result.house.panels).toHaveLength(2);
    expect(result).toMatchObject({ skipped: [], ignoredColumns: ["Wire"] });
  });
});

async function importCell(column, text, delimiter = ",") {
  const row = { panel: "Main", slot: "1", amps: "20", fixture: "Lamp", [column]: `"${text}"` };
  const lines = [Object.keys(row), Object.values(row)].map((cells) => cells.join(delimiter));
  const { house, skipped } = await importFile(lines.join("\n"));
  return { skipped, read: { ...house.fixtures[0], ...house.circuits[0] } };
}

test.each([
  ...["7", "07", "７"].map((text) => ["slot", text, { slotName: "7" }]),
  ["slot", "7b", { slotName: "7B" }],
  ...["1/3", "1,3", "1+3", "1-3", "1 & 3"].map((text) => ["slot", text, { slotName: "1/3" }]),
  ["slot", "29B/31A", { slotName: "29B/31A", voltage: 240 }],
  ["slot", "2/4/6", { poles: 3, voltage: 208 }],
  ["poles", "2P", { poles: 2, voltage: 240 }],
  ...["20A", "20 amp", "20.0"].map((text) => ["amps", text, { amps: 20 }]),
  ...["110", "115", "125", "120V"].map((text) => ["voltage", text, { voltage: 120, poles: 1 }]),
  ...["220", "230", "250"].map((text) => ["voltage", text, { voltage: 240, poles: 2 }]),
  ...["1,100", "1100 W", "1.1 kW", "1.100 kW", "1 100", "1.10E+03"].map((text) => [
    "watts",
    text,
    { watts: 1100 },
  ]),
  ...["", "?", "N/A"].map((text) => ["watts", text, { watts: null }]),
  ["watts", "0", { watts: 0 }],
  ...["Yes", "y", "TRUE", "1", "x"].map((text) => ["important", text, { important: true }]),
  ...["no", "N", "false", "0", ""].map((text) => ["important", text, { important: false }]),
])("%s %j is read", async (column, text, values) => {
  expect(await importCell(column, text)).toMatchObject({ skipped: [], read: values });
});

test.each([
  ["panel", "", "panel is blank"],
  ["slot", "", "slot is blank"],
  ["slot", "0", "start at 1"],
  ["slot", "7C", "is not a slot"],
  ["slot", "1.3", "is not a slot"],
  ["slot", "1/3/2027", "looks like a date"],
  ["slot", "7A/9A", "takes 7A and 9B"],
  ["slot", "41/43", "slot 43 exceeds 42"],
  ["poles", "4", "1, 2 or 3 poles"],
  ["amps", "15/20", "is not a number"],
  ["amps", "0", "Enter amps from 1"],
  ["voltage", "120/240", "is not a number"],
  ["voltage", "208", "1 pole cannot be 208 V"],
  ["watts", "1.200", "thousands or a decimal"],
  ["watts", "7,5", "is not a number"],
  ["watts", "5 A", "is not a number"],
  ["watts", "2000 kW", "from 0 to 1000000"],
  ["important", "maybe", "is not yes or no"],
  ["room", "x".repeat(61), "longer than 60"],
  ["notes", "x".repeat(2001), "2000 characters or fewer"],
])("%s %j skips the row", async (column, text, cause) => {
  expect(await importCell(column, text)).toEqual({
    skipped: [expect.stringContaining(cause)],
    read: {},
  });
});

test("in a semicolon file 1,200 could be read two ways, and 1.200,5 could not", async () => {
  expect((await importCell("watts", "1,200", ";")).skipped[0]).toMatch("thousands or a decimal");
  expect((await importCell("watts", "1.200,5", ";")).read.watts).toBe(1200.5);
  expect((await importCell("watts", "1,2 kW", ";")).read.watts).toBe(1200);
});

test("a comma outside quotes skips its row rather than shifting its cells", async () => {
  const rows = [
    "panel,slot,amps,fixture,watts,notes",
    "Main,1,20,Lamp,9,",
    "Main,2,20,Iron,1,200,",
  ];
  const { house, skipped } = await importFile([...rows, "Main,3,20,Fan,40,"].join("\n"));
  expect(skipped).toEqual([expect.stringMatching(/^row 3: it has more cells than the header/)]);
  expect(house.fixtures.map(({ watts }) => watts)).toEqual([9, 40]);
});

test("rows are numbered as a spreadsheet shows them", async () => {
  const text = 'sep=,\nTitle\n\npanel,slot,amps,notes\nMain,1,20,"two\nlines"\n\nMain,90,20,';
  expect((await importFile(text)).skipped).toEqual(["row 6: slot 90 exceeds 42"]);
});

test.each([
  ["an empty file", "", "No header was found"],
  ["no header", "Main,1,20", "No header was found"],
  ["a missing column", "panel,breaker,amps\nMain,1,20", "The header in row 1 lacks slot"],
  ["a column given twice", "panel,slot,amps,Amps", "two “amps” columns"],
  ["an unclosed quote", worksheetOf('Main,1,1,20,120,"Den'), "Row 2 has an unclosed quote"],
  [
    "ditto marks",
    worksheetOf('Main,1,1,20,120,Den,",Lamp,9,no', 'Main,2,1,20,120,Hall,",Fan,9,no'),
    "Row 2 has an unclosed quote",
  ],
  ["Windows-1252", Buffer.from(worksheetOf("Main,1,1,20,120,Café"), "latin1"), "CSV UTF-8"],
  ["UTF-16 without its mark", Buffer.from(HEADER, "utf16le"), "CSV UTF-8"],
  ["over 10 MB", Buffer.alloc(10 * 1024 * 1024 + 1, "a"), "larger than 10 MB"],
  ["over 50,000 rows", worksheetOf("Main,1,1,20\n".repeat(50001)), "more than 50,000 rows"],
])("%s refuses the whole file", (_, content, message) => {
  expect(() => readWorksheet(Buffer.from(content))).toThrow(message);
});

test("any bytes give a plan or a refusal, never a crash", () => {
  const sample = fixture("as-typed.csv");
  const damaged = fc
    .array(fc.tuple(fc.nat(sample.length - 1), fc.constantFrom(...Buffer.from('",\n0.9-/eA '))))
    .map((edits) => Object.assign(Buffer.from(sample), Object.fromEntries(edits)));
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array({ maxLength: 200 }), damaged, damaged), (bytes) => {
      let plan;
      try {
        plan = planImport(readWorksheet(bytes), null);
      } catch (error) {
        return error instanceof InputError;
      }
      return plan.skipped.every(({ cause }) => cause && !/undefined|null|NaN/.test(cause));
    }),
    { seed: 7, numRuns: 1500 },
  );
});
