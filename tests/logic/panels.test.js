import { CIRCUIT_LABELS } from "../../src/rules/rooms/homeNames.js";
import { deleteCircuit } from "../../src/services/circuits.js";
import { deletePanel } from "../../src/services/panels.js";
import { saveRoom } from "../../src/services/rooms.js";
import { openTestHome, startProperty } from "../support/records.js";
import { editCircuit, editFixture, editPanel, editRoom } from "./support/edits.js";
import { refusalOf } from "./support/helpers.js";
import { addSubPanel } from "./support/kitchen.js";

let home, db, panelId;
beforeEach(async () => {
  home = await openTestHome();
  ({ db, panelId } = home);
});

describe("editing a panel", () => {
  test.each([0, 7, 86, "", "ten"])("%p slots are refused", async (slotCount) => {
    expect((await refusalOf(editPanel(db, panelId, { slotCount }))).slotCount).toMatch(/2 to 84/);
  });

  test("shrinking is refused while circuits would not fit, and names them", async () => {
    await home.circuit(panelId, 1, { label: "Lights" });
    await home.circuit(panelId, 9, { poles: 2, label: "Range" });
    await home.circuit(panelId, "12B", { label: "Attic" });

    const { slotCount } = await refusalOf(editPanel(db, panelId, { slotCount: 10 }));
    expect(slotCount).toContain("9/11 (Range) and 12B (Attic)");
    expect(slotCount).not.toContain("Lights");

    await editPanel(db, panelId, { slotCount: 12 });
    expect(db.records.panels.get(panelId).slotCount).toBe(12);
  });

  test("becoming 120 V single is refused while it holds a 2-pole circuit", async () => {
    await home.circuit(panelId, 2, { poles: 2, label: "Dryer" });
    const refusal = await refusalOf(editPanel(db, panelId, { serviceType: "single_120" }));
    expect(refusal.serviceType).toContain("2/4 (Dryer)");
  });
});

describe("names", () => {
  test("panel and room names are unique in a property, whatever their case", async () => {
    await home.room("Étage");
    const den = await home.room("Den");
    expect((await refusalOf(home.panel({ name: " MAIN" }))).name).toMatch(/already/);
    expect((await refusalOf(editRoom(db, den, { name: "éTAGE" }))).name).toMatch(/already/);

    await editRoom(db, den, { name: "DEN" });
    const other = await startProperty(db, "Cabin");
    await other.panel({ name: "Main" });
    await saveRoom(db, { propertyId: other.propertyId, name: "Den" });
    expect([...db.records.rooms.values()].map(({ name }) => name)).toEqual(["Étage", "DEN", "Den"]);
  });

  test("a blank label is saved as Unlabelled, and Spare is a suggestion", async () => {
    const id = await home.circuit(panelId, 1, { label: "  " });
    expect(db.records.circuits.get(id).label).toBe("Unlabelled");
    expect(CIRCUIT_LABELS).toContain("Spare");
  });
});

describe("sub-panels", () => {
  test("a loop is refused at any depth", async () => {
    const garage = await addSubPanel(home);
    const shed = await addSubPanel(home, garage.panelId, "Shed");
    const inShed = await home.circuit(shed.panelId, 2, { poles: 2 });
    for (const feederCircuitId of [garage.feeder, shed.feeder, inShed]) {
      const refusal = await refusalOf(editPanel(db, panelId, { feederCircuitId }));
      expect(refusal.feederCircuitId).toMatch(/loop/);
    }
  });

  test("a feeder must be in the same property", async () => {
    const feederCircuitId = await home.circuit(panelId, 1, { poles: 2 });
    const other = await startProperty(db, "Cabin");
    const refusal = await refusalOf(other.panel({ feederCircuitId }));
    expect(refusal.feederCircuitId).toMatch(/not in this property/);
  });

  test("no edit leaves a 120/240 V panel on a 1-pole feeder", async () => {
    const { feeder } = await addSubPanel(home);
    const narrowed = await refusalOf(editCircuit(db, feeder, { poles: 1, voltage: 120 }));
    expect(narrowed.poles).toContain("Garage");

    const feederCircuitId = await home.circuit(panelId, 1);
    const shed = await home.panel({ name: "Shed", serviceType: "single_120", feederCircuitId });
    const widened = await refusalOf(editPanel(db, shed, { serviceType: "split_120_240" }));
    expect(widened.feederCircuitId).toMatch(/1-pole/);
  });

  test.each([
    ["the feeder", ({ feeder }) => deleteCircuit(db, feeder)],
    ["the feeder’s panel", () => deletePanel(db, panelId)],
  ])("deleting %s only removes the link", async (_, remove) => {
    const garage = await addSubPanel(home);
    await remove(garage);
    expect(db.records.panels.get(garage.panelId).feederCircuitId).toBeNull();
    expect(db.records.circuits.has(garage.below)).toBe(true);
  });
});

describe("an edit cannot give a record another parent", () => {
  test("a feeder cannot be moved onto the panel that it feeds", async () => {
    const garage = await addSubPanel(home);
    await refusalOf(editCircuit(db, garage.feeder, { panelId: garage.panelId }));
    expect(db.records.circuits.get(garage.feeder).panelId).toBe(panelId);
  });

  test("panels, rooms and fixtures stay in their property", async () => {
    const roomId = await home.room("Den");
    const fixtureId = await home.fixture("Lamp");
    const { propertyId } = await startProperty(db, "Cabin");
    const before = db.records;

    await refusalOf(editPanel(db, panelId, { propertyId }));
    await refusalOf(editRoom(db, roomId, { propertyId }));
    await refusalOf(editFixture(db, fixtureId, { propertyId }));
    expect(db.records).toEqual(before);
  });
});
