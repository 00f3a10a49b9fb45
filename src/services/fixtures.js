import { fixtureFields, namedFixtureFields, readFields } from "../rules/records/fields.js";
import { fixturesIn } from "../rules/rooms/fixtures.js";
import { deviceDefaults, fixtureToAdd } from "../rules/rooms/suggestions.js";
import { findByName, nameKey } from "../rules/text/text.js";
import { houseIn, houseOfCircuit, mustFind, putRow, refuseTakenName } from "./guards.js";
import { putRoom } from "./rooms.js";

async function putFixture(tx, house, { id, ...input }) {
  const fixture = { ...readFields(fixtureFields, input), id, propertyId: house.id };
  const { roomId, circuitId } = fixture;
  if (roomId) mustFind(house.roomById, roomId, "room", "roomId");
  if (circuitId) mustFind(house.circuitById, circuitId, "circuit", "circuitId");

  if (id && roomId) {
    const { observations } = mustFind(house.fixtureById, id, "fixture");
    const filedUnderItself = observations.filter((observation) => !observation.roomId);
    await tx.update(
      "observations",
      filedUnderItself.map((o) => ({ id: o.id, roomId })),
    );
  }
  return putRow(tx, "fixtures", fixture);
}

/** Adds a fixture, or edits the one with `input.id`. Resolves to its id. */
export const saveFixture = (db, { propertyId, ...input }) =>
  db.write((tx) => putFixture(tx, houseIn(tx, propertyId), input));

/** Adds a fixture by name alone. It is numbered in the transaction, so quick taps never clash. */
export const addNamedFixture = (db, { propertyId, roomId, name }) =>
  db.write((tx) => {
    const house = houseIn(tx, propertyId);
    const cleanName = readFields(fixtureFields, { name }).name;
    return putFixture(tx, house, fixtureToAdd(house, roomId ?? null, cleanName));
  });

/** The fixture of this name in the room of that name, either of which is added if it is new. Resolves to its id. */
export const nameFixture = (db, { propertyId, ...input }) =>
  db.write(async (tx) => {
    const house = houseIn(tx, propertyId);
    const { name, roomName } = readFields(namedFixtureFields, input);
    const room = findByName(house.rooms, roomName);
    const isNewRoom = roomName !== "" && !room;
    const known = !isNewRoom && findByName(fixturesIn(house, room?.id), name);
    if (known) return known.id;

    const roomId = isNewRoom ? await putRoom(tx, house, { name: roomName }) : room?.id;
    const roomById = new Map([[roomId, room ?? { fixtures: [] }]]);
    const withRoom = roomId ? { ...house, roomById } : house;
    return putFixture(tx, withRoom, fixtureToAdd(withRoom, roomId ?? null, name));
  });

/** Marks every fixture of this name as important, or adds one if there is none. */
export const markImportant = (db, { propertyId, ...input }) =>
  db.write((tx) => {
    const house = houseIn(tx, propertyId);
    const { name } = readFields(fixtureFields, input);
    const named = house.fixtures.filter((fixture) => nameKey(fixture.name) === nameKey(name));
    return named.length > 0
      ? tx.update(
          "fixtures",
          named.map(({ id }) => ({ id, important: true })),
        )
      : putFixture(tx, house, { ...deviceDefaults(name), name, important: true });
  });

export const linkFixtures = (db, fixtureIds, circuitId) =>
  db.write((tx) => {
    const house = houseOfCircuit(tx, circuitId);
    for (const id of fixtureIds) mustFind(house.fixtureById, id, "fixture");
    return tx.update(
      "fixtures",
      fixtureIds.map((id) => ({ id, circuitId })),
    );
  });

/** Changes a fixture's `name` and `note`, and nothing else. */
export const describeFixture = (db, id, changes) =>
  db.write((tx) => {
    const stored = mustFind(tx.records.fixtures, id, "fixture");
    const { name, note } = readFields(fixtureFields, { ...stored, ...changes });
    const house = houseIn(tx, stored.propertyId);
    refuseTakenName(fixturesIn(house, house.fixtureById.get(id).roomId), { id, name }, "fixture");
    return putRow(tx, "fixtures", { id, name, note });
  });

export const markFedByBoth = (db, id) =>
  db.write((tx) => putRow(tx, "fixtures", { id, fedByBoth: true }));

export const deleteFixture = (db, id) => db.write((tx) => tx.remove("fixtures", [id]));
