import { countBlanks } from "../../../src/formats/worksheet/blanks.js";
import { importanceText } from "../../../src/formats/worksheet/planText.js";
import { planImport } from "../../../src/formats/worksheetPlan.js";
import { readWorksheet, withBlanksFilled } from "../../../src/formats/worksheetReader.js";
import { importFile } from "../../support/files.js";
import { breakersOf, guessesIn, line, sheet } from "../../support/worksheets.js";

const read = (text) => readWorksheet(Buffer.from(text));

const PLAIN = [
  "2,20,Kitchen,Fridge",
  "4,15,Bedroom,Oxygen concentrator",
  "4,15,Bedroom,Bedside lamp",
  "6,15,,SPARE",
  "?,,Porch,Porch light",
];
const plainSheet = (title = "What it controls") => sheet(`Breaker #,Amps,Room,${title}`, ...PLAIN);

describe("a description", () => {
  test("that varies on one breaker names fixtures", async () => {
    const { house } = await importFile(plainSheet());
    expect(breakersOf(house)).toEqual([
      "2 20 Unlabelled: Fridge",
      "4 15 Unlabelled: Oxygen concentrator, Bedside lamp",
      "6 15 SPARE",
    ]);
    expect(house.fixtures.at(-1)).toMatchObject({ name: "Porch light", circuit: null });
  });

  test("names fixtures beside a label column too", async () => {
    const { house } = await importFile(sheet("slot,label,Serves", "1,Den,Lamp", "1,Den,Fan"));
    expect(breakersOf(house)).toEqual(["1 ? Den: Lamp, Fan"]);
  });

  test("that varies only between panels stays the label", () => {
    const text = sheet("Panel,Ckt,Description", "Main,1,Den", ",2,Hall", "Shed,1,Saw", ",2,Fan");
    expect(guessesIn(read(text))).toContain("Column C “Description” is read as label");
  });

  test("read as the label keeps a later row's text as a fixture", async () => {
    const { house, adjusted } = await importFile(plainSheet("label"));
    expect(breakersOf(house)[1]).toBe("4 15 Oxygen concentrator: Bedroom, Bedside lamp");
    expect(adjusted).toEqual([line(4, "“Bedside lamp” is read as a fixture")]);

    const roomless = await importFile(sheet("slot,label,watts", "1,Den,", "1,Lamp,60"));
    expect(roomless.house.fixtures).toMatchObject([{ name: "Lamp", watts: 60 }]);
    expect(roomless.adjusted[0]).not.toMatch("left out");
  });
});

describe("without an important column", () => {
  const importantIn = ({ house }) => house.important.map(({ name }) => name).sort();

  test("the usual names start ticked, and can be unticked", async () => {
    const result = await importFile(plainSheet());
    expect(importantIn(result)).toEqual(["Fridge", "Oxygen concentrator"]);
    expect(importanceText(result.plan)).toBe("2 fixtures marked important by name");
    const decisions = new Map([[result.plan.importance[0].key, false]]);
    expect(importantIn(await importFile(plainSheet(), { choices: { decisions } }))).toEqual([
      "Oxygen concentrator",
    ]);
  });

  test("one line says that nothing is marked", async () => {
    const { plan } = await importFile(sheet("slot,label", "1,Oxygen concentrator"));
    expect(importanceText(plan)).toMatch(/^Nothing from this file is marked important/);
  });

  test("but with one, the file decides", async () => {
    const result = await importFile(sheet("slot,fixture,important", "1,Freezer,"));
    expect([importantIn(result), importanceText(result.plan)]).toEqual([[], ""]);
  });
});

describe("a heading between rows", () => {
  test.each([
    [
      ["Breaker,Device", "1,Toaster", "", "Shed,", "1,Saw"],
      ["Main 1 ? Unlabelled: Toaster", "Shed 1 ? Unlabelled: Saw"],
    ],
    [
      ["Description,#", "Den,1", "Panel 2,", "Saw,1"],
      ["Main 1 ? Den", "Panel 2 1 ? Saw"],
    ],
    [
      ["#,Description,#,Description", "1,Den,2,Hall", "Shed,,,", "1,Saw,2,Fan"],
      ["Main 1 ? Den", "Main 2 ? Hall", "Shed 1 ? Saw", "Shed 2 ? Fan"],
    ],
  ])("starts a panel in %j", async (lines, breakers) => {
    const { house, skipped } = await importFile(sheet(...lines));
    expect([breakersOf(house), skipped]).toEqual([breakers, []]);
  });

  test("starts none unless slots are used again, or where it is a room", async () => {
    const goesOn = await importFile(sheet("slot,label", "1,Den", "Upstairs,", "2,Loft"));
    expect(breakersOf(goesOn.house)).toEqual(["1 ? Den", "2 ? Loft"]);
    expect(goesOn.skipped).toEqual([line(3, "“Upstairs” is not a slot")]);
    const byRoom = await importFile(sheet("room,slot,fixture", "Den,1,TV", "Hall,,", "Hall,1,Fan"));
    expect(breakersOf(byRoom.house)).toEqual(["1 ? Unlabelled: TV, Fan"]);
  });

  test("can be mapped back", async () => {
    const text = sheet("slot,fixture", "1,TV", "Upstairs,", "1,Fan");
    const panels = new Map([["upstairs", { name: "Main" }]]);
    const { house } = await importFile(text, { choices: { panels } });
    expect(breakersOf(house)).toEqual(["1 ? Unlabelled: TV, Fan"]);
  });

  test.each(["Garage sub-panel", "Garage subpanel"])("is fed by the label %j", async (label) => {
    const text = sheet("slot,label", "1,Den", `4/6,${label}`, "GARAGE SUB PANEL,", "1,Saw");
    expect((await importFile(text)).house.panels[1].feeder.slotName).toBe("4/6");
  });
});

test("blank slots and rooms are counted, and are the same as above only if the user says so", () => {
  const worksheet = read(
    sheet(
      "Panel,Breaker,Room,Device",
      "Main,1,Kitchen,Light",
      ",,,Kettle",
      ",,Hall,Alarm",
      ",2,,Fan",
      ",3,,",
      "Shed,,,Saw",
      ",1,Yard,Pump",
      ",,,",
      ",,Porch,Lantern",
    ),
  );
  const placesIn = (one) =>
    planImport(one, null)
      .fixtures.map(
        ({ name, room, circuit }) => `${name} ${room?.name ?? "-"} ${circuit?.slotName ?? "-"}`,
      )
      .sort();
  const filled = withBlanksFilled(worksheet, true);
  const same = ["Lantern Porch -", "Light Kitchen 1", "Pump Yard 1", "Saw - -"];
  expect(placesIn(worksheet)).toEqual(["Alarm Hall -", "Fan - 2", "Kettle - -", ...same]);
  expect(placesIn(filled)).toEqual(["Alarm Hall 1", "Fan Hall 2", "Kettle Kitchen 1", ...same]);
  for (const { rows } of [worksheet, filled])
    expect(countBlanks(rows)).toEqual({ slot: 2, room: 2 });
});

test("ordinary titles are read although most slots are unsure, and each skipped row is named", async () => {
  const { house, skipped } = await importFile(
    sheet(
      "Fuse;Where;What;Power",
      "1;Den;Lamp;60",
      "3 or 4;Bedroom;CPAP;90 W",
      "6?;Garage;Freezer;200",
      "2;Den;Fan;40;9",
    ),
  );
  expect(house.fixtures).toMatchObject([{ name: "Lamp", watts: 60, room: { name: "Den" } }]);
  expect(skipped).toEqual([
    line(3, "with \\? as its slot it is added without a breaker. Left out: “CPAP”"),
    line(4, "with \\? as its slot it is added without a breaker. Left out: “Freezer”"),
    line(5, "more cells than the header.*Left out: “Fan”"),
  ]);
});

test("a file without a header is told which row to add", () => {
  expect(() => read(sheet("1,Den", "2,Hall"))).toThrow(
    "Add a first row with titles such as “slot” and “label”",
  );
});

test.each([3.5, 6, 12.5])("%d A is no breaker's size, except in an export", async (amps) => {
  const typed = await importFile(sheet("slot,amps", `1,${amps}`));
  expect(typed.house.circuits).toMatchObject([{ amps: null }]);
  expect(typed.adjusted).toEqual([line(2, "not a usual breaker size")]);
  const exported = await importFile(sheet("slot,amps,status", `1,${amps},Unverified`));
  expect([exported.house.circuits[0].amps, exported.adjusted]).toEqual([amps, []]);
});
