import * as fc from "fast-check";
import { readFileSync } from "node:fs";

import { planImport } from "../../../src/formats/worksheetPlan.js";
import { readWorksheet } from "../../../src/formats/worksheetReader.js";
import { fixtureFields, readFields } from "../../../src/rules/records/fields.js";
import { InputError } from "../../../src/rules/records/inputError.js";
import { HEADER, importFile, worksheetOf } from "../../support/files.js";

const fixture = (name) => readFileSync(`tests/fixtures/worksheets/${name}`);

async function importCell(column, text, delimiter = ",") {
  const row = { panel: "Main", slot: "1", amps: "20", fixture: "Lamp", [column]: `"${text}"` };
  const lines = [Object.keys(row), Object.values(row)].map((cells) => cells.join(delimiter));
  const { house, skipped, adjusted } = await importFile(lines.join("\n"));
  return { skipped, adjusted, read: { ...house.fixtures[0], ...house.circuits[0] } };
}

test.each([
  ...["7", "07", "７"].map((text) => ["slot", text, { slotName: "7" }]),
  ["slot", "7b", { slotName: "7B" }],
  ...["1/3", "1,3", "1+3", "1-3", "1 & 3"].map((text) => ["slot", text, { slotName: "1/3" }]),
  ["slot", "29B/31A", { slotName: "29B/31A", voltage: 240 }],
  ["slot", "2/4/6", { poles: 3, voltage: 208 }],
  ...["7T", "7l"].map((text) => ["slot", text, { slotName: "7A" }]),
  ["slot", "7R", { slotName: "7B" }],
  ...["CB7", "CB-7", "#7", "Slot 7", "7.0"].map((text) => ["slot", text, { slotName: "7" }]),
  ...["2P", "2 pole", "2-pole", "double"].map((text) => [
    "poles",
    text,
    { poles: 2, voltage: 240 },
  ]),
  ...["single", "?"].map((text) => ["poles", text, { poles: 1 }]),
  ...["30A 2P", "2P 30A", "30 A double-pole", "30A 240V"].map((text) => [
    "amps",
    text,
    { amps: 30, poles: 2 },
  ]),
  ["amps", "15A AFCI", { amps: 15, protection: "afci" }],
  ["amps", "20 (GFCI/AFCI)", { amps: 20, protection: "both" }],
  ...["", "0", "?"].map((text) => ["amps", text, { amps: null }]),
  ["voltage", "120/240", { poles: 2, voltage: 240, multiWire: true }],
  ...["20A", "20 amp", "20.0"].map((text) => ["amps", text, { amps: 20 }]),
  ...["110", "115", "125", "120V"].map((text) => ["voltage", text, { voltage: 120, poles: 1 }]),
  ...["220", "230", "250"].map((text) => ["voltage", text, { voltage: 240, poles: 2 }]),
  ...["1,100", "1100 W", "1.1 kW", "1.100 kW", "1 100", "~1100", "1.10E+03"].map((text) => [
    "watts",
    text,
    { watts: 1100 },
  ]),
  ...["", "?", "-", "N/A"].map((text) => ["watts", text, { watts: null }]),
  ["watts", "0", { watts: 0 }],
  ...["Yes", "y", "TRUE", "1", "x"].map((text) => ["important", text, { important: true }]),
  ...["no", "N", "false", "0", ""].map((text) => ["important", text, { important: false }]),
])("%s %j is read", async (column, text, values) => {
  expect(await importCell(column, text)).toMatchObject({ skipped: [], adjusted: [], read: values });
});

test.each([
  ["slot", "0", "start at 1"],
  ["slot", "7C", "is not a slot"],
  ["slot", "1.3", "is not a slot"],
  ["slot", "1/3/2027", "looks like a date"],
  ["slot", "Jan-03", "looks like a date"],
  ["slot", "7A/9A", "takes 7A and 9B"],
  ["slot", "7A/7B", "both halves of a tandem"],
  ["slot", "41/43", "slot 43 exceeds 42"],
  ["panel", "?", "on an unknown panel"],
  ["poles", "4", "1, 2 or 3 poles"],
  ["voltage", "high", "is not a number"],
  ["voltage", "208", "1 pole cannot be 208 V"],
])("%s %j skips the row", async (column, text, cause) => {
  expect(await importCell(column, text)).toEqual({
    skipped: [expect.stringContaining(cause)],
    adjusted: [],
    read: {},
  });
});

const long = "x".repeat(61);

test.each([
  ["amps", "15/20", "is not a number", { amps: null }],
  ["amps", "9000", "out of range", { amps: null }],
  ["watts", "1.200", "thousands or a decimal", { watts: null }],
  ["watts", "7,5", "is not a number", { watts: null }],
  ["watts", "5 A", "is not a number", { watts: null }],
  ["watts", "2000 kW", "out of range", { watts: null }],
  ["important", "maybe", "counts as yes", { important: true }],
  ["fixture", long, "kept whole in the notes", { name: `${long.slice(2)}…`, note: long }],
  ["room", long, "kept whole in the notes", { note: long }],
  ["panel", long, "kept whole in the notes", { notes: long }],
  ["notes", "x".repeat(2001), "cut at 2000", { notes: `${"x".repeat(1999)}…` }],
])("%s %j keeps its breaker, and is reported", async (column, text, remark, values) => {
  expect(await importCell(column, text)).toMatchObject({
    skipped: [],
    adjusted: [expect.stringContaining(remark)],
    read: { slotName: "1", ...values },
  });
});

test.each([
  ["~1.2 kW", 1200],
  ["1,200 W", 1200],
  ["7,5", 7.5],
  ["n/a", null],
])("the fixture editor reads watts %j as a worksheet does", (watts, value) => {
  expect(readFields(fixtureFields, { name: "Lamp", watts }).watts).toBe(value);
});

test("in a semicolon file 1,200 could be read two ways, and 1.200,5 could not", async () => {
  expect((await importCell("watts", "1,200", ";")).adjusted[0]).toMatch("thousands or a decimal");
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

test("the same comma on every row does not pass for a column without a title", async () => {
  const { skipped } = await importFile("slot,fixture,watts\n1,Iron,1,200\n2,Kettle,1,500");
  expect(skipped).toEqual(Array(2).fill(expect.stringContaining("more cells than the header")));
});

test("rows are numbered as a spreadsheet shows them", async () => {
  const text = 'sep=,\nTitle\n\npanel,slot,amps,notes\nMain,1,20,"two\nlines"\n\nMain,90,20,';
  expect((await importFile(text)).skipped).toEqual(["row 6: slot 90 exceeds 42"]);
});

test.each([
  ["an empty file", "", "No header was found"],
  ["no header", "Main,1,20", "No header was found"],
  ["no slot column", "panel,breaker,label\nMain,20 A,Den", "No column below row 1 holds slots"],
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
      return [...plan.skipped, ...plan.adjusted].every(
        ({ cause }) => cause && !/undefined|null|NaN/.test(cause),
      );
    }),
    { seed: 7, numRuns: 1500 },
  );
});
