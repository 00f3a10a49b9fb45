import { LEAVE_OUT, noneIsNew } from "../../../src/formats/worksheet/matching.js";
import { candidateTexts, unlikeText } from "../../../src/formats/worksheet/planText.js";
import { readWorksheet, withColumnRole } from "../../../src/formats/worksheetReader.js";
import { previewImport } from "../../../src/services/worksheets.js";
import { importFile } from "../../support/files.js";
import { openTestHome } from "../../support/records.js";
import { breakersOf, exportedRows, line, savedAsCsv, sheet } from "../../support/worksheets.js";

const preview = (text, { db, propertyId }) =>
  previewImport(db, readWorksheet(Buffer.from(text)), { propertyId });

const namesIn = ({ candidates }) => candidates.map(({ name }) => name);

const HEADER = "slot,amps,label,room,fixture";

const savedHome = () =>
  importFile(
    sheet(
      HEADER,
      "1,15,Kitchen lights,,",
      "2,20,Counters,Kitchen,Toaster",
      "2,,,Kitchen,Kettle",
      "3,15,Hall,Hall,Pendant",
    ),
  );

describe("questions", () => {
  test("an exported row that changed in everything can still be its saved fixture", async () => {
    const home = await savedHome();
    const rows = exportedRows(home.house);
    const text = savedAsCsv([
      ...rows.slice(0, 3),
      { ...rows[0], room: "Landing", fixture: "Stair light" },
    ]);
    const [question] = preview(text, home).questions;
    expect(namesIn(question)).toEqual(["Pendant"]);
    // Nothing speaks for that match, so only the user may make it.
    expect(noneIsNew([question])).toEqual([[question.key, LEAVE_OUT]]);

    const answers = new Map([[question.key, question.candidates[0].id]]);
    const { house, plan } = await importFile(text, { ...home, choices: { answers } });
    expect(house.fixtures).toHaveLength(3);
    expect(plan.changes.map(({ what }) => what)).toEqual(["name", "room", "breaker"]);
  });

  test("the likeliest of many comes first, and twins read differently", async () => {
    const outlets = Array(12).fill("1,,,Den,Outlet");
    const home = await importFile(sheet(HEADER, ...outlets, "2,,,Hall,Fan"));
    const [question] = preview(
      sheet("slot,room,fixture,status", "5,Loft,Fan,Unverified"),
      home,
    ).questions;
    expect(namesIn(question)).toEqual(["Fan", ...Array(7).fill("Outlet")]);
    expect(new Set(candidateTexts(question.candidates)).size).toBe(8);
  });

  test("a fixture saved unlinked under its room's name is offered", async () => {
    const text = sheet("slot,room,label", "1,Den,Lamp", "?,Porch,Lantern");
    const { db, propertyId } = await importFile(text);
    const first = readWorksheet(Buffer.from(text));
    const again = withColumnRole(first, first.columns[2].key, "fixture");
    expect(previewImport(db, again, { propertyId }).questions.map(namesIn)).toEqual([
      ["Den", "Porch"],
      ["Porch", "Den"],
    ]);
  });
});

describe("a file of another panel", () => {
  const garage = sheet("Breaker,Amps,Room,Device", "1,15,Garage,Opener", "2,20,Garage,Saw");

  test.each([garage, sheet("panel,slot,label", "Main,1,Loft", "Main,2,Sauna", "Main,3,Hall")])(
    "goes into a new panel, and into the same one again: %j",
    async (text) => {
      const home = await savedHome();
      const { house, plan } = await importFile(text, home);
      expect(unlikeText(plan.unsettledPanels[0])).toMatch(
        /not look like the saved panel Main: 2 of/,
      );
      expect(house.panels.map(({ name }) => name)).toEqual(["Main", "Other Main"]);
      expect(breakersOf({ panels: [], circuits: house.panels[0].circuits })).toEqual(
        breakersOf(home.house),
      );

      const before = home.db.records;
      for (const again of [text, `${text}\n`]) await importFile(again, home);
      expect(home.db.records).toEqual(before);
    },
  );

  test("goes into the saved one if the user says so", async () => {
    const panels = new Map([["main", { name: "Main" }]]);
    const { house } = await importFile(garage, { ...(await savedHome()), choices: { panels } });
    expect(breakersOf(house)[0]).toBe("1 15 Kitchen lights: Opener");
  });

  test("is not an export in which most was rewritten", async () => {
    const home = await savedHome();
    const rows = exportedRows(home.house).map((row) => ({
      ...row,
      label: "New",
      room: "",
      fixture: "",
    }));
    expect(preview(savedAsCsv(rows), home)).toMatchObject({ panels: [], changes: { length: 3 } });
  });

  test("is not a list of further fixtures for the same breakers", async () => {
    const text = sheet("slot,room,fixture", "1,Kitchen,Spots", "2,Kitchen,Mixer", "3,Loft,Fan");
    expect(preview(text, await savedHome()).panels).toEqual([]);
  });
});

describe("differences", () => {
  test("a label changed on an export's later row is offered, and no remark says what stays", async () => {
    const home = await savedHome();
    const rows = exportedRows(home.house);
    for (const at of [1, 2]) {
      const plan = preview(savedAsCsv(rows.with(at, { ...rows[at], label: "Worktop" })), home);
      expect(plan).toMatchObject({
        changes: [{ what: "label", from: "Counters", to: "Worktop", isAccepted: false }],
        adjusted: [],
      });
    }
    const twice = rows.map((row, at) => ({
      ...row,
      label: { 1: "Worktop", 2: "Plugs" }[at] ?? row.label,
    }));
    expect((await importFile(savedAsCsv(twice), home)).adjusted).toEqual([
      line(4, "the label on offer is “Worktop” from row 3, not “Plugs”"),
    ]);
  });

  test("moving a confirmed fixture and removing importance carry a caution", async () => {
    const home = await openTestHome();
    const circuitId = await home.circuit(home.panelId, 1, { label: "Den" });
    await home.observe(
      circuitId,
      await home.fixture("CPAP", "Den", { circuitId, important: true }),
      "lost_power",
    );
    await home.fixture("Lamp", "Den", { circuitId });
    const { changes } = preview(
      sheet("slot,room,fixture,important", "3,Den,CPAP,no", "3,Den,Lamp,yes"),
      home,
    );
    expect(changes.map(({ caution }) => caution)).toEqual([
      "A walkdown confirmed it on Main 1 · Den.",
      expect.stringContaining("no longer warn"),
      null,
      null,
    ]);
  });
});
