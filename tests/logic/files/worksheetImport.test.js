import { spawnSync } from "node:child_process";

import { cellsOf, importFile, worksheetOf } from "../../support/files.js";
import { breakersOf, sheet } from "../../support/worksheets.js";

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
      "row 4: slot 3 overlaps slot 1/3 (Dryer). Left out: “Lamp”",
      "row 5: poles disagree with row 4 (2, not 1). Left out: “Washer”",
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

describe("two rows for two poles", () => {
  const read = (...rows) => importFile(sheet("slot,poles,amps,label,fixture,watts", ...rows));

  test.each([
    ["the same label at 25 A", ["1,,25,Kiln,,", "3,,25,Kiln,,"], ["1/3 25 Kiln"]],
    ["the same label at 20 A", ["1,,20,Den,,", "3,,20,Den,,"], ["1 20 Den", "3 20 Den"]],
    ["one pole given", ["1,1,30,RV,,", "3,1,30,RV,,"], ["1 30 RV", "3 30 RV"]],
    ["a mark", ["1,,20,Pump,,", "2,,15,Den,,", "3,,,(cont.),,"], ["1/3 20 Pump", "2 15 Den"]],
    ["a marked label", ["1,,20,Pump,,", "3,,20,Pump cont’d,,"], ["1/3 20 Pump"]],
    [
      "another label's mark",
      ["1,,20,Pump,,", "3,,20,Den cont.,,"],
      ["1 20 Pump", "3 20 Den cont."],
    ],
    ["a ditto right below", ["1,,20,Pump,,", "3,,,〃,,"], ["1/3 20 Pump"]],
    ["the lower pole first", ["3,,30,Kiln,,", "1,,30,Kiln,,"], ["1/3 30 Kiln"]],
    ["an empty second row", ["1,2,30,Kiln,,", "3,,,,,"], ["1/3 30 Kiln"]],
    ["three poles", ["1,3,30,Lathe,,", "3,3,30,Lathe,,", "5,3,30,Lathe,,"], ["1/3/5 30 Lathe"]],
    [
      "two pairs in a row",
      [1, 3, 5, 7].map((slot) => `${slot},,30,Heat,,`),
      ["1/3 30 Heat", "5/7 30 Heat"],
    ],
    ["no labels", ["1,,30,,Dryer,", "3,,30,,Dryer,"], ["1/3 30 Unlabelled: Dryer"]],
    ["bad watts", ["1,2,30,Dryer,Dryer,lots", "3,,30,Dryer,Dryer,5000"], ["1/3 30 Dryer: Dryer"]],
    [
      "two fixtures on each row",
      [1, 1, 3, 3].map((slot) => `${slot},2,20,Heat,Heater,`),
      ["1/3 20 Heat: Heater, Heater"],
    ],
  ])("with %s", async (_, rows, breakers) => {
    const { house, skipped } = await read(...rows);
    expect([breakersOf(house), skipped]).toEqual([breakers, []]);
  });

  test("the second row is skipped with the first, so that the corrected file still fits", async () => {
    const { db, propertyId, house, skipped } = await read("1,tow,20,Pump,,", "3,,20,Pump,,");
    expect(house.circuits).toEqual([]);
    expect(skipped[1]).toBe("row 3: it continues row 2, which is skipped. Left out: “Pump”");
    const corrected = sheet("slot,poles,amps,label", "1,2,20,Pump", "3,,20,Pump");
    const again = await importFile(corrected, { db, propertyId });
    expect(breakersOf(again.house)).toEqual(["1/3 20 Pump"]);
  });

  test("an empty row that may be a second pole is pointed out", async () => {
    expect((await read("1,,30,Kiln,,", "3,,,,,")).adjusted).toEqual([
      expect.stringMatching(/^row 3: .* write 1\+3 there$/),
    ]);
  });

  test("on slots 1 and 2 the report points to the numbering, which the user can change", async () => {
    const text = sheet("slot,amps,label", "1,40,Kiln", "2,40,Kiln");
    expect((await importFile(text)).adjusted).toEqual([expect.stringMatching(/down each column/)]);
    const panels = new Map([["main", { numbering: "down_columns", slotCount: 12 }]]);
    const { house } = await importFile(text, { choices: { panels } });
    expect(breakersOf(house)).toEqual(["1/2 40 Kiln"]);
  });
});

test("a new panel has 42 slots, offers the size its rows need, and follows the choice", async () => {
  const text = worksheetOf("Main,57,2,30", "Main,90,1,20", "Main,2,1,20", "Shed,1,2,20");
  expect((await importFile(text)).plan.panels).toMatchObject([
    { key: "main", slotCount: 42, serviceType: "split_120_240", slotsNeeded: 60 },
    { key: "shed" },
  ]);

  const panels = new Map([
    ["main", { slotCount: 60, name: "House" }],
    ["shed", { serviceType: "single_120" }],
  ]);
  const { house, skipped } = await importFile(text, { choices: { panels } });
  expect(house.panels).toMatchObject([
    { name: "House", slotCount: 60, circuits: [{}, { slotName: "57/59" }] },
  ]);
  expect(skipped).toEqual([
    "row 3: slot 90 exceeds 60",
    "row 5: a 120 V single panel takes only 1-pole circuits",
  ]);
});

describe("feeders", () => {
  const feedersOf = ({ house }) => house.panels.map(({ feeder }) => feeder?.slotName ?? null);
  const withFedBy = (text) =>
    importFile(sheet("panel,slot,fed by", "Panel 1,1/3,", "Panel 1,2,", `Shed,1/3,"${text}"`));

  test.each(["Panel 1 1/3", "panel 1, breaker 1+3", "Panel 1 1", "1/3"])(
    "%j is read",
    async (text) => {
      expect(feedersOf(await withFedBy(text))).toEqual([null, "1/3"]);
    },
  );

  test.each([
    ["Panel 1", "names no breaker"],
    ["Panel 1 9", "names no breaker"],
    ["Barn 1/3", "names no breaker"],
    ["Panel 1 2", "1-pole breaker cannot feed"],
  ])("%j is reported, and costs no row", async (text, cause) => {
    const result = await withFedBy(text);
    expect(feedersOf(result)).toEqual([null, null]);
    expect(result.adjusted).toEqual([expect.stringContaining(cause)]);
  });

  test("a loop is refused", async () => {
    const result = await importFile(sheet("panel,slot,fed by", "A,1/3,B 1/3", "B,1/3,A 1/3"));
    expect(feedersOf(result)).toEqual(["1/3", null]);
    expect(result.adjusted).toEqual([expect.stringMatching(/^row 3: .* in a loop/)]);
  });

  test("without the column a label suggests one, and the user has the last word", async () => {
    const text = sheet(
      "panel,slot,label,fixture",
      "Main,1/3,Shed panel,",
      "Main,2/4,Shed heater,",
      "Shed,1,Bench,Saw",
    );
    const { house, plan } = await importFile(text);
    expect(plan.panels[1].feederIsGuess).toBe(true);
    expect(feedersOf({ house })).toEqual([null, "1/3"]);

    const fedBy = (feederId) => ({ choices: { panels: new Map([["shed", { feederId }]]) } });
    expect(feedersOf(await importFile(text, fedBy("")))).toEqual([null, null]);
    expect(feedersOf(await importFile(text, fedBy(plan.circuits[1].id)))).toEqual([null, "2/4"]);
  });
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
    expect(cellsOf(stdout).map((cells) => cells[1])).toEqual(["slot", "1", "6", "13", "15", "17"]);
    expect(stderr).toMatch(/^Skipped row 3: slot 90 exceeds 42\. Left out: “Porch light”$/m);
  });

  test("reports each guess", () => {
    expect(run("worksheets/header-names.csv").stderr.trim().split("\n")).toEqual([
      "Column B “Ckt” is read as slot",
      "Column C “Description” is read as label",
      "Column D “Breaker” is read as amps",
      "New panel Main: 42 slots · 120/240 V · no feeder",
    ]);
  });

  test("exits with 1 when the file is refused", () => {
    expect(run("backup-v1.json")).toMatchObject({
      status: 1,
      stdout: "",
      stderr: expect.stringContaining("No header was found"),
    });
  });
});
