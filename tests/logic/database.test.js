import { openMemoryConnection } from "../../scripts/support/memoryConnection.js";
import { openDatabase } from "../../src/database/database.js";
import { NewerDatabaseError, SCHEMA_VERSION } from "../../src/database/migrations.js";
import { deleteCircuit } from "../../src/services/circuits.js";
import { deletePanel } from "../../src/services/panels.js";
import { deleteProperty, saveProperty } from "../../src/services/properties.js";
import { deleteRoom } from "../../src/services/rooms.js";
import { readSetting, saveSetting } from "../../src/services/settings.js";
import { startProperty } from "../support/records.js";
import { editCircuit } from "./support/edits.js";
import { isAccepted, LOST } from "./support/helpers.js";
import { addSubPanel, openKitchen } from "./support/kitchen.js";

let home, db, connection;
beforeEach(async () => {
  home = await openKitchen();
  ({ db, connection } = home);
  await home.observe(home.seven, home.toaster, LOST, { link: true });
});

const stored = async () => (await openDatabase(connection)).records;

const reopened = async () => openDatabase(await openMemoryConnection(connection.sqlite.export()));

describe("the schema itself refuses", () => {
  test.each([
    "UPDATE properties SET name = ''",
    "UPDATE panels SET slotCount = 21",
    "UPDATE panels SET slotCount = 86",
    "UPDATE panels SET serviceType = 'three_phase'",
    "UPDATE panels SET feederCircuitId = 'missing'",
    "UPDATE circuits SET voltage = 240",
    "UPDATE circuits SET poles = 4",
    "UPDATE circuits SET startSlot = 0",
    "UPDATE circuits SET amps = 0",
    "UPDATE circuits SET multiWire = 1",
    "UPDATE circuits SET poles = 3, voltage = 208, startHalf = 'A'",
    "UPDATE circuits SET panelId = 'missing'",
    "UPDATE rooms SET name = 'KITCHEN' WHERE name = 'Den'",
    "UPDATE fixtures SET watts = -1",
    "UPDATE fixtures SET kind = 'gadget'",
    "UPDATE fixtures SET roomId = 'missing'",
  ])("%s", (sql) => expect(connection.execAsync(sql)).rejects.toThrow(/constraint failed/));
});

describe("observations are append-only", () => {
  test.each([
    "id = 'other'",
    "circuitId = 'other'",
    "fixtureId = 'other'",
    "fixtureId = NULL, areaText = 'Attic'",
    "result = 'still_on'",
    "note = 'later'",
    "observedAt = 1",
    "subjectName = 'Kettle'",
    "roomName = 'Den'",
    "slotName = '9'",
    "roomId = NULL",
    "roomId = (SELECT id FROM rooms WHERE name = 'Den')",
  ])("%s is refused", (change) =>
    expect(connection.execAsync(`UPDATE observations SET ${change}`)).rejects.toThrow(
      "cannot be changed",
    ),
  );

  test("a merge into a room cannot carry another change", async () => {
    await home.see({ areaText: "Porch" }, LOST);
    const merge = `UPDATE observations SET roomId = (SELECT id FROM rooms), result = 'not_sure'
      WHERE areaText = 'Porch'`;
    await expect(connection.execAsync(merge)).rejects.toThrow("cannot be changed");
  });

  test("one cannot be replaced", () =>
    expect(
      connection.execAsync("INSERT OR REPLACE INTO observations SELECT * FROM observations"),
    ).rejects.toThrow("cannot be replaced"));
});

describe("deleting", () => {
  test.each([
    ["a circuit", () => deleteCircuit(db, home.seven)],
    ["a panel", () => deletePanel(db, home.panelId)],
  ])("%s removes its observations and unlinks its fixtures", async (_, remove) => {
    await remove();
    const { circuits, observations, fixtures } = await stored();
    expect([circuits.size, observations.size, fixtures.size]).toEqual([0, 0, 3]);
    expect(fixtures.get(home.toaster).circuitId).toBeNull();
  });

  test("a room keeps its fixtures and observations", async () => {
    await deleteRoom(db, await home.room("Kitchen"));
    const { observations, fixtures } = await stored();
    expect(fixtures.get(home.toaster)).toMatchObject({ roomId: null, circuitId: home.seven });
    expect(observations.size).toBe(1);
  });

  test("a property removes all of its records and none of another’s", async () => {
    const before = db.records;
    const cabin = await startProperty(db, "Cabin");
    const { below } = await addSubPanel(cabin, await cabin.panel());
    await cabin.observe(below, await cabin.fixture("Stove", "Loft"), LOST, { link: true });
    await deleteRoom(db, await cabin.room("Loft"));
    await deleteProperty(db, cabin.propertyId);
    expect(await stored()).toEqual(before);
  });
});

describe("writes", () => {
  test("those made at once run in order, each seeing the last, past a refused one", async () => {
    const slots = [1, 1, 2, 2, 3];
    const accepted = slots.map((slot) => isAccepted(home.circuit(home.panelId, slot)));
    expect(await Promise.all(accepted)).toEqual([true, false, true, false, true]);
  });

  test("listeners hear of a commit once it can be read, and not of a refusal", async () => {
    const heard = [];
    const stop = db.subscribe(() => heard.push(db.records.circuits.size));
    await home.circuit(home.panelId, 1);
    await isAccepted(home.circuit(home.panelId, 1));
    stop();
    await home.circuit(home.panelId, 2);
    expect(heard).toEqual([2]);
  });

  test.each([
    ["a linking save", () => home.observe(home.seven, home.lamp, LOST, { link: true })],
    ["a swap", () => editCircuit(db, home.seven, { startSlot: 9 }, { swap: true })],
    ["a room’s deletion", async () => deleteRoom(db, await home.room("Kitchen"))],
    ["a room that takes over an area", () => home.room("Porch")],
    ["a panel’s deletion", () => deletePanel(db, home.panelId)],
  ])("%s changes nothing if any one statement fails", async (_, write) => {
    await home.circuit(home.panelId, 9);
    await home.see({ areaText: "Porch" }, LOST);
    const before = db.records;
    let untilFailure = Infinity;
    for (const method of ["execAsync", "runAsync", "getFirstAsync"]) {
      const real = connection[method];
      connection[method] = (...args) =>
        untilFailure-- === 0 ? Promise.reject(new Error("disk full")) : real(...args);
    }

    let failures = 0;
    for (; ; failures += 1) {
      untilFailure = failures;
      const outcome = await write().catch((error) => error);
      untilFailure = Infinity;
      if (!(outcome instanceof Error)) break;
      expect(outcome.message).toBe("disk full");
      expect(db.records).toBe(before);
      expect(await stored()).toEqual(before);
    }
    expect(failures).toBeGreaterThanOrEqual(4);
    expect(db.records).not.toEqual(before);
    expect(await stored()).toEqual(db.records);
  });
});

describe("opening", () => {
  test("records and settings are all there after a restart", async () => {
    await saveSetting(db, "units", "watts");
    await saveSetting(db, "units", "kilowatts");
    await saveSetting(db, "appearance", "dark");
    await saveSetting(db, "appearance", null);
    const again = await reopened();
    expect(again.records).toEqual(db.records);
    expect([...again.settings.keys()]).toEqual(["units"]);
    expect(readSetting(again, "units")).toBe("kilowatts");
  });

  test("a newer version is refused and left untouched", async () => {
    await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    const bytes = Buffer.from(connection.sqlite.export());
    await expect(openDatabase(connection)).rejects.toThrow(NewerDatabaseError);
    expect(bytes.equals(connection.sqlite.export())).toBe(true);
  });
});

describe("awkward text", () => {
  test.each([
    `30" range's outlet`,
    "'); DROP TABLE circuits; --",
    'back\\slash \\u0000 ["json"] ? $1',
    "🔌 👩‍🔧 厨房 مطبخ",
    "007",
    "null",
  ])("%s is stored whole", async (text) => {
    const propertyId = await saveProperty(db, { name: text });
    await editCircuit(db, home.seven, { label: text, notes: `${text}\n\t${text}` });
    const { properties, circuits } = (await reopened()).records;
    expect(properties.get(propertyId).name).toBe(text);
    expect(circuits.get(home.seven)).toMatchObject({ label: text, notes: `${text}\n\t${text}` });
  });

  test("a NUL or half an emoji becomes a space, and nothing after it is lost", async () => {
    await editCircuit(db, home.seven, { notes: "before\0between\uD83Dafter" });
    expect((await reopened()).records.circuits.get(home.seven).notes).toBe("before between after");
  });
});
