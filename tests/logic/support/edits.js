import { saveCircuit } from "../../../src/services/circuits.js";
import { saveFixture } from "../../../src/services/fixtures.js";
import { savePanel } from "../../../src/services/panels.js";
import { saveRoom } from "../../../src/services/rooms.js";

// Each saves a stored row with some changes, as its editor does.

export const editPanel = (db, id, changes) =>
  savePanel(db, { ...db.records.panels.get(id), ...changes });

export const editCircuit = (db, id, changes, options) =>
  saveCircuit(db, { ...db.records.circuits.get(id), ...changes }, options);

export const editRoom = (db, id, changes) =>
  saveRoom(db, { ...db.records.rooms.get(id), ...changes });

export const editFixture = (db, id, changes) =>
  saveFixture(db, { ...db.records.fixtures.get(id), ...changes });
