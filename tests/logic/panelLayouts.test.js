import { SCHEMA_VERSION } from "../../src/database/migrations.js";
import { legendDocument } from "../../src/formats/paper/legend.js";
import { exportFile } from "../../src/formats/worksheetExport.js";
import { planImport, reportLine } from "../../src/formats/worksheetPlan.js";
import { readWorksheet } from "../../src/formats/worksheetReader.js";
import { effectOn, NOT_RULED_OUT } from "../../src/rules/evidence/answers.js";
import { answerText } from "../../src/rules/evidence/answerText.js";
import { needsRetest } from "../../src/rules/evidence/progress.js";
import { circuitPathsText } from "../../src/rules/map/paths.js";
import { legsText, ratingText, whereText } from "../../src/rules/panel/circuitText.js";
import { inSlotOrder } from "../../src/rules/panel/slots.js";
import { describeHouse } from "../../src/rules/records/house.js";
import { filterCircuits } from "../../src/rules/search/circuitSearch.js";
import { readContents } from "../../src/services/backupContents.js";
import { restoreBackup } from "../../src/services/backups.js";
import { recordEmptyTest } from "../../src/services/observations.js";
import { deletePanel } from "../../src/services/panels.js";
import { importWorksheet } from "../../src/services/worksheets.js";
import { openTestDatabase, openTestHome, startProperty } from "../support/records.js";
import { editCircuit, editPanel } from "./support/edits.js";
import { LOST, refusalOf, STILL } from "./support/helpers.js";

const DOWN = { numbering: "down_columns", slotCount: 12 };

const slotNames = (home) => home.house().circuits.map(({ slotName }) => slotName);

describe("numbered down each column", () => {
  test("poles take the next numbers, and each column starts on L1", async () => {
    const home = await openTestHome({ ...DOWN, slotCount: 10 });
    await home.circuit(home.panelId, 1, { poles: 2 });
    await home.circuit(home.panelId, "4B", { poles: 2 });
    await home.circuit(home.panelId, 6);
    const { circuits } = home.house();
    expect(circuits.map((one) => `${one.slotName} ${legsText(one.panel, one)}`)).toEqual([
      "1/2 L1 + L2",
      "4B/5A L2 + L1",
      "6 L1",
    ]);
  });

  test("a breaker cannot run from one column into the other, but may end on 84", async () => {
    const home = await openTestHome({ ...DOWN, slotCount: 84 });
    const { startSlot } = await refusalOf(home.circuit(home.panelId, 42, { poles: 2 }));
    expect(startSlot).toContain("42/43 runs past 42");
    await home.circuit(home.panelId, 83, { poles: 2 });
    expect(slotNames(home)).toEqual(["83/84"]);
  });

  test("a change keeps each start number, and is refused by name if one would not fit", async () => {
    const home = await openTestHome({ slotCount: 12 });
    await home.circuit(home.panelId, 1, { poles: 2, label: "Range" });
    const den = await home.circuit(home.panelId, 2, { label: "Den" });
    const { numbering } = await refusalOf(editPanel(home.db, home.panelId, DOWN));
    expect(numbering).toContain("1/3 (Range) and 2 (Den)");

    await editCircuit(home.db, den, { startSlot: 4 });
    await editPanel(home.db, home.panelId, DOWN);
    expect(slotNames(home)).toEqual(["1/2", "4"]);
  });
});

test("the walkdown, the map, search and the legend tell the rating and where to look", async () => {
  const home = await openTestHome({ slotCount: 12, upsideDown: true });
  await home.circuit(home.panelId, 1, { poles: 2, amps: "", protection: "gfci", label: "Spa" });
  await home.circuit(home.panelId, 4, { protection: "both" });
  await home.circuit(home.panelId, 5);
  const house = home.house();
  const [spa, dual] = house.circuits;
  expect(whereText(spa)).toBe("Main · Amps unknown · GFCI · right side, rows 5 and 6 from the top");
  expect(ratingText(dual)).toBe("20 A GFCI + AFCI · 120 V");
  expect(circuitPathsText(spa)).toContain("Spa, Amps unknown · GFCI →");
  const found = (text) => filterCircuits(house, house.circuits, text).map((one) => one.slotName);
  expect([found("gfci"), found("afci"), found("unknown")]).toEqual([["1/3", "4"], ["4"], ["1/3"]]);
  expect(legendDocument(house, 0).html).toMatch(/upside down[^]*GFCI \+ AFCI[^]*\?\sA GFCI/);
});

describe("old evidence", () => {
  async function testedHome() {
    const home = await openTestHome({ slotCount: 12 });
    const circuitId = await home.circuit(home.panelId, 5);
    const fixtureId = await home.fixture("Freezer", "Cellar", { circuitId });
    await home.observe(circuitId, fixtureId, LOST);
    await recordEmptyTest(home.db, circuitId);
    const circuit = () => home.house().circuitById.get(circuitId);
    const answer = () => answerText(home.house(), home.house().fixtureById.get(fixtureId));
    return { ...home, add: home.circuit, circuitId, fixtureId, circuit, answer };
  }

  test("a circuit keeps its history when its panel is replaced, and wants a retest", async () => {
    const { db, panelId, circuitId, fixtureId, circuit, answer, ...home } = await testedHome();
    await editCircuit(db, circuitId, { panelId: await home.panel({ name: "New" }) });
    await deletePanel(db, panelId);
    expect(circuit()).toMatchObject({ observations: [{}], emptyTests: [{}], fixtures: [{}] });
    expect(answer()).toBe("Listed on 5, not tested since it was slot 5 in Main");
    expect(needsRetest(circuit())).toBe(true);

    await home.observe(circuitId, fixtureId, LOST);
    expect(answer()).toMatch(/^Breaker 5 · New/);
    expect(needsRetest(circuit())).toBe(false);
  });

  test("moving back, or renaming the panel, leaves its tests as they were", async () => {
    const { db, panelId, circuitId, answer, ...home } = await testedHome();
    await editCircuit(db, circuitId, { panelId: await home.panel({ name: "New" }) });
    await editCircuit(db, circuitId, { panelId });
    await editPanel(db, panelId, { name: "Cellar", slotCount: 20 });
    expect(answer()).toMatch(/^Breaker 5 · Cellar/);
  });

  test("a circuit cannot move into another property", async () => {
    const { db, circuitId } = await testedHome();
    const panelId = await (await startProperty(db, "Cabin")).panel();
    expect((await refusalOf(editCircuit(db, circuitId, { panelId }))).panelId).toMatch(/property/);
  });

  test("a feeder’s test rules nothing out for a circuit that has since moved below it", async () => {
    const { db, panelId, circuitId, ...home } = await testedHome();
    const feederCircuitId = await home.add(panelId, 2, { poles: 2 });
    const garage = await home.panel({ name: "Garage", feederCircuitId });
    const pump = await home.fixture("Pump", null, { important: true });
    await home.observe(feederCircuitId, pump, STILL);
    await editCircuit(db, circuitId, { panelId: garage });
    const { fixtureById, circuitById } = home.house();
    expect(effectOn(fixtureById.get(pump), circuitById.get(circuitId))).toBe(NOT_RULED_OUT);
  });

  test.each([[{ upsideDown: true }], [DOWN]])(
    "after %j, tests hold only if they went by the numbers on the panel",
    async (change) => {
      const byPlace = await testedHome();
      const refusal = await refusalOf(editPanel(byPlace.db, byPlace.panelId, change));
      expect(refusal.testedBy).toMatch(/how you found/);
      await editPanel(byPlace.db, byPlace.panelId, { ...change, testedBy: "place" });
      await editCircuit(byPlace.db, byPlace.circuitId, { label: "Cellar" });
      expect(byPlace.answer()).toMatch(/not tested since it was slot 5 in an earlier layout/);

      const byNumber = await testedHome();
      await editPanel(byNumber.db, byNumber.panelId, { ...change, testedBy: "number" });
      expect(byNumber.answer()).toMatch(/^Breaker 5/);
    },
  );

  test.each(["panelId", "panelName", "revision"])(
    "an observation’s %s is fixed",
    async (column) => {
      const home = await openTestHome();
      await home.observe(await home.circuit(home.panelId, 1), { areaText: "Porch" }, LOST);
      const intoRoom = `UPDATE observations SET roomId = '${await home.room("Den")}'`;
      await expect(home.connection.execAsync(`${intoRoom}, ${column} = 7`)).rejects.toThrow(
        "cannot be changed",
      );
      await home.connection.execAsync(intoRoom);
    },
  );
});

describe("files", () => {
  async function unusualHome() {
    const home = await openTestHome({ ...DOWN, upsideDown: true });
    await home.circuit(home.panelId, 1, { poles: 2, amps: null, protection: "afci" });
    await home.circuit(home.panelId, "3B", { poles: 2 });
    await home.circuit(home.panelId, 7, { poles: 3 });
    const circuitId = await home.circuit(home.panelId, 12, { amps: null });
    await home.observe(circuitId, await home.fixture("Lamp", "Den", { circuitId }), LOST);
    return home;
  }
  const breakers = ({ circuits }) => circuits.map(({ slotName, amps }) => [slotName, amps]);
  const sheet = (...lines) =>
    readWorksheet(Buffer.from(["panel,slot,poles,amps,fixture", ...lines].join("\n")));

  test("a backup keeps all of it", async () => {
    const { db } = await unusualHome();
    const tables = Object.entries(db.records).map(([name, rows]) => [name, [...rows.values()]]);
    const contents = {
      schemaVersion: SCHEMA_VERSION,
      savedAt: 1,
      tables: { ...Object.fromEntries(tables), settings: [] },
    };
    const other = (await openTestDatabase()).db;
    await restoreBackup(other, readContents(JSON.parse(JSON.stringify(contents))));
    expect(other.records).toEqual(db.records);
  });

  test("an export imports as the same breakers, and adds nothing to its own property", async () => {
    const { db, house, propertyId } = await unusualHome();
    const worksheet = readWorksheet(exportFile(house(), 0).bytes);
    const copy = await importWorksheet(db, worksheet, { name: "Copy" });
    expect(breakers(describeHouse(db.records, copy.propertyId))).toEqual(breakers(house()));
    expect(copy.plan.adjusted.map(reportLine)).toEqual([
      expect.stringContaining("numbered down each column"),
    ]);
    const { plan } = await importWorksheet(db, worksheet, { propertyId });
    expect(plan).toMatchObject({ circuits: [], fixtures: [], skipped: [] });
  });

  test("slots that are spelled for another numbering are skipped", async () => {
    const home = await openTestHome();
    await home.circuit(home.panelId, 1, { poles: 2 });
    const plan = planImport(sheet("Main,1+2,2,20,Dryer"), home.house());
    expect(plan.skipped.map(reportLine)).toEqual([
      "row 2: slot “1+2”: a 2-pole circuit takes 1 and 3. Left out: “Dryer”",
    ]);
  });

  test("blank amps are unknown, unless another row gives them or that row is skipped", () => {
    const rows = [
      "Main,1,,,Lamp",
      "Main,2,,,Fan",
      "Main,2,1,20,",
      "Main,41,2,30,",
      "Main,41,,,Oven",
    ];
    const plan = planImport(sheet(...rows), null);
    expect(inSlotOrder(plan.circuits)).toMatchObject([
      { startSlot: 1, amps: null },
      { startSlot: 2, amps: 20 },
    ]);
    expect(plan.skipped.map(({ number }) => number)).toEqual([5, 6]);
  });
});
