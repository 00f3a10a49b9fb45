import { exampleFile } from "../../../src/formats/worksheetExport.js";
import { planImport } from "../../../src/formats/worksheetPlan.js";
import { readWorksheet, withColumnRole } from "../../../src/formats/worksheetReader.js";
import { importFile } from "../../support/files.js";
import { breakersOf, guessesIn, line, sheet } from "../../support/worksheets.js";

test.each([
  [
    "the app's example",
    exampleFile(0).bytes,
    [
      "1/3 30 Dryer: Dryer",
      "2 20 Kitchen counters: Toaster, Refrigerator",
      "4A 15 Hall lights: Ceiling light",
      "4B 15 Spare",
    ],
  ],
  [
    "Breaker as slots",
    sheet("Breaker,Size,Serves", "1,20,Den", "2,15,Hall"),
    ["1 20 Den", "2 15 Hall"],
  ],
  ["a running number", sheet("#,Breaker,Circuit", "1,7,Den", "2,9,Hall"), ["7 ? Den", "9 ? Hall"]],
  ["a wire size", sheet("Ckt #,Wire size,Load", "1,12,Den", "2,14,Hall"), ["1 ? Den", "2 ? Hall"]],
  [
    "a type column",
    sheet("No.,Amps,Type,Name", "1,30,Double pole,Kiln", "2,15,Std,Den"),
    ["1/3 30 Kiln", "2 15 Den"],
  ],
  ["unknown titles", sheet("Sicherung;Was", "1;Bad", "2;Flur"), ["1 ? Bad", "2 ? Flur"]],
  [
    "a door with one side empty",
    sheet("Left,#,#,Right", "Den,1,2,Hall", "Loft,3,,"),
    ["1 ? Den", "2 ? Hall", "3 ? Loft"],
  ],
  [
    "a door with numbered titles",
    sheet("Slot,Label,Slot2,Label3", "1,Den,2,Hall"),
    ["1 ? Den", "2 ? Hall"],
  ],
  [
    "merged panel cells",
    sheet("panel,slot", "Main,1", ",2", "Shed,1", ",2"),
    ["Main 1", "Main 2", "Shed 1", "Shed 2"].map((start) => `${start} ? Unlabelled`),
  ],
  [
    "a header on each page",
    sheet("slot,label", "1,Den", "slot,label", "2,Hall"),
    ["1 ? Den", "2 ? Hall"],
  ],
  [
    "a table for each panel",
    sheet("slot,label", "1,Den", "", "Shed", "Label,Ckt", "Saw,1"),
    ["Main 1 ? Den", "Shed 1 ? Saw"],
  ],
  [
    "a fixture that sounds like titles",
    sheet("slot,room,fixture,important", "1,Den,Lamp,no", "", ",Area,Outlet,no"),
    ["1 ? Unlabelled: Lamp"],
  ],
])("a sheet with %s", async (_, content, breakers) => {
  const { house, skipped } = await importFile(content);
  expect([breakersOf(house), skipped]).toEqual([breakers, []]);
});

test("letters before only some slots are not passed over", async () => {
  const { house, skipped } = await importFile(sheet("slot,label", "L1,Den", "R1,Hall", "2,Loft"));
  expect(breakersOf(house)).toEqual(["2 ? Loft"]);
  expect(skipped).toEqual([line(2, "has letters"), line(3, "has letters")]);
});

test("a row of totals is no breaker and no room", async () => {
  const text = sheet("panel,slot,room,watts", "Main,1,Den,9", "Total,1,,9", ",,Totals:,9");
  const { house, skipped } = await importFile(text);
  expect(breakersOf(house)).toEqual(["1 ? Unlabelled: Den"]);
  expect(skipped).toEqual(["row 3: it is a total", "row 4: it is a total"]);
});

test("a column in kW is read in kW", async () => {
  const { house } = await importFile(sheet("Slot,Device,Load (kW)", "1,Kettle,1.5"));
  expect(house.fixtures).toMatchObject([{ watts: 1500 }]);
});

test("the user's choice of role wins, and takes it from the column that had it", () => {
  const guessed = readWorksheet(Buffer.from(sheet("slot,label,Pencil", "1,Old,Den")));
  const chosen = withColumnRole(guessed, guessed.columns[2].key, "label");
  expect(guessesIn(chosen)).toEqual([
    "Column B “label” is not read",
    "Column C “Pencil” is read as label",
  ]);
  expect(planImport(chosen, null).circuits).toMatchObject([{ label: "Den" }]);
  const slotless = withColumnRole(guessed, guessed.columns[0].key, null);
  expect(planImport(slotless, null).skipped).toMatchObject([
    { cause: expect.stringContaining("read as slot") },
  ]);
});
