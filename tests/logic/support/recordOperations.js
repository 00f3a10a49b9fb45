import { deleteCircuit } from "../../../src/services/circuits.js";
import { deleteFixture, linkFixtures } from "../../../src/services/fixtures.js";
import { deleteObservation } from "../../../src/services/observations.js";
import { deletePanel } from "../../../src/services/panels.js";
import { deleteProperty } from "../../../src/services/properties.js";
import { deleteRoom, saveRoom } from "../../../src/services/rooms.js";
import { editCircuit, editFixture, editRoom } from "./edits.js";

// `needs` names the randomly chosen records that an operation uses, and `takes` says which
// observations it may remove. One without `takes` may remove none.
export const OPERATIONS = {
  addPanel: { weight: 1, run: ({ home, name }) => home.panel({ name, slotCount: 4 }) },
  addCircuit: {
    weight: 4,
    needs: ["panel"],
    run: ({ home, panel, slot }) => home.circuit(panel.id, slot),
  },
  renumberCircuit: {
    weight: 3,
    needs: ["circuit"],
    run: ({ db, circuit, slot }) =>
      editCircuit(db, circuit.id, { startSlot: slot }, { swap: true }),
  },
  addRoom: {
    weight: 6,
    run: ({ db, home, name }) => saveRoom(db, { propertyId: home.propertyId, name }),
  },
  renameRoom: {
    weight: 6,
    needs: ["room"],
    run: ({ db, room, name }) => editRoom(db, room.id, { name }),
  },
  deleteRoom: { weight: 4, needs: ["room"], run: ({ db, room }) => deleteRoom(db, room.id) },
  addFixture: { weight: 6, run: ({ home, name, room }) => home.fixture(name, room?.name) },
  renameAndMoveFixture: {
    weight: 10,
    needs: ["fixture"],
    run: ({ db, fixture, room, name }) => editFixture(db, fixture.id, { name, roomId: room?.id }),
  },
  relinkFixture: {
    weight: 4,
    needs: ["fixture", "circuit"],
    run: ({ db, fixture, circuit }) => linkFixtures(db, [fixture.id], circuit.id),
  },
  deleteFixture: {
    weight: 4,
    needs: ["fixture"],
    run: ({ db, fixture }) => deleteFixture(db, fixture.id),
  },
  observeFixture: {
    weight: 30,
    needs: ["fixture", "circuit"],
    run: ({ home, circuit, fixture, result }) =>
      home.observe(circuit.id, fixture.id, result, { link: true }),
  },
  observeArea: {
    weight: 12,
    needs: ["circuit"],
    run: ({ home, circuit, name, result }) => home.observe(circuit.id, { areaText: name }, result),
  },
  deleteObservation: {
    weight: 5,
    needs: ["observation"],
    run: ({ db, observation }) => deleteObservation(db, observation.id),
    takes: ({ observation }) => [observation],
  },
  deleteCircuit: {
    weight: 1.5,
    needs: ["circuit"],
    run: ({ db, circuit }) => deleteCircuit(db, circuit.id),
    takes: ({ circuit }) => circuit.observations,
  },
  deletePanel: {
    weight: 0.5,
    needs: ["panel"],
    run: ({ db, panel }) => deletePanel(db, panel.id),
    takes: ({ panel }) => panel.circuits.flatMap(({ observations }) => observations),
  },
  deleteProperty: {
    weight: 0.5,
    run: ({ db, house }) => deleteProperty(db, house.id),
    takes: ({ house }) => house.circuits.flatMap(({ observations }) => observations),
  },
};
