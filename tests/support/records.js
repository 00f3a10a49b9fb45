import { openMemoryConnection } from "../../scripts/support/memoryConnection.js";
import { openDatabase } from "../../src/database/database.js";
import { defaultVoltage } from "../../src/rules/panel/voltage.js";
import { describeHouse } from "../../src/rules/records/house.js";
import { findByName } from "../../src/rules/text/text.js";
import { saveCircuit } from "../../src/services/circuits.js";
import { saveFixture } from "../../src/services/fixtures.js";
import { recordObservations } from "../../src/services/observations.js";
import { savePanel } from "../../src/services/panels.js";
import { saveProperty } from "../../src/services/properties.js";
import { saveRoom } from "../../src/services/rooms.js";

export async function openTestDatabase() {
  const connection = await openMemoryConnection();
  return { connection, db: await openDatabase(connection) };
}

/** Adds a property, and returns shorthands that fill it through the app's services. */
export async function startProperty(db, name = "Maple Street") {
  const propertyId = await saveProperty(db, { name });
  const house = () => describeHouse(db.records, propertyId);

  const room = async (roomName) =>
    findByName(house().rooms, roomName)?.id ?? saveRoom(db, { propertyId, name: roomName });

  return {
    db,
    propertyId,
    house,
    room,
    panel: (fields) =>
      savePanel(db, {
        propertyId,
        name: "Main",
        slotCount: 20,
        serviceType: "split_120_240",
        ...fields,
      }),
    /** `slot` is a start slot, such as 7 or "7B". */
    circuit(panelId, slot, { poles = 1, ...fields } = {}) {
      const [, startSlot, startHalf] = /^(\d+)([AB]?)$/.exec(slot);
      const rating = { poles, amps: 20, voltage: defaultVoltage(poles) };
      return saveCircuit(db, { panelId, startSlot, startHalf, ...rating, ...fields });
    },
    fixture: async (fixtureName, roomName, fields) =>
      saveFixture(db, {
        propertyId,
        name: fixtureName,
        roomId: roomName && (await room(roomName)),
        ...fields,
      }),
    /** `subject` is a fixture's id or `{ areaText }`. Resolves to the save's receipt. */
    observe: (circuitId, subject, result, fields) =>
      recordObservations(db, {
        circuitId,
        subjects: [{ ...(typeof subject === "string" ? { fixtureId: subject } : subject), result }],
        ...fields,
      }),
  };
}

/** A fresh database with one property and its 20-slot panel. */
export async function openTestHome(panelFields) {
  const { db, connection } = await openTestDatabase();
  const home = await startProperty(db);
  return { ...home, connection, panelId: await home.panel(panelFields) };
}
