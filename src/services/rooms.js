import { heirName } from "../rules/evidence/places.js";
import { readFields, roomFields } from "../rules/records/fields.js";
import { nameKey } from "../rules/text/text.js";
import { houseIn, mustFind, putRow, refuseTakenName } from "./guards.js";

/**
 * Newly created or renamed `rooms`, already written, take over the observations filed under an
 * area or a deleted room of their name.
 */
export async function takeOverPlaces(tx, house, rooms) {
  const roomIds = new Map(rooms.map(({ id, name }) => [nameKey(name), id]));
  const heirOf = (name) => name && roomIds.get(nameKey(name));

  const refiled = house.circuits
    .flatMap(({ observations }) => observations)
    .map((observation) => ({ id: observation.id, roomId: heirOf(heirName(house, observation)) }))
    .filter(({ roomId }) => roomId);
  await tx.update("observations", refiled);

  const succeeded = house.deletedRooms.filter(({ name }) => heirOf(name));
  await tx.remove(
    "deletedRooms",
    succeeded.map(({ id }) => id),
  );
}

/**
 * Stores as one room what already reads as one, so that no rename or deletion can part it again.
 * Resolves to its observations.
 */
async function absorbNamesakes(tx, house, id) {
  const room = mustFind(house.roomById, id, "room");
  const twinIds = [...house.roomById]
    .filter(([key, one]) => one === room && key !== id)
    .map(([key]) => key);
  const filedHere = house.circuits
    .flatMap(({ observations }) => observations)
    .filter(({ roomId }) => roomId === room.id);
  const strays = (rows, table) =>
    rows
      .filter((row) => tx.records[table].get(row.id).roomId !== id)
      .map((row) => ({ id: row.id, roomId: id }));

  await tx.update("fixtures", strays(room.fixtures, "fixtures"));
  await tx.remove("rooms", twinIds);
  await tx.update("observations", strays(filedHere, "observations"));
  const deletedTwins = house.deletedRooms.filter(
    ({ name }) => nameKey(name) === nameKey(room.name),
  );
  await tx.remove(
    "deletedRooms",
    deletedTwins.map((twin) => twin.id),
  );
  return filedHere;
}

export async function putRoom(tx, house, { id, ...input }) {
  const room = { ...readFields(roomFields, input), id, propertyId: house.id };
  refuseTakenName(house.rooms, room, "room");
  if (id) await absorbNamesakes(tx, house, id);
  const savedId = await putRow(tx, "rooms", room);
  await takeOverPlaces(tx, house, [{ ...room, id: savedId }]);
  return savedId;
}

/** Adds a room, or renames the one with `input.id`. Resolves to its id. */
export const saveRoom = (db, { propertyId, ...input }) =>
  db.write((tx) => putRoom(tx, houseIn(tx, propertyId), input));

export const deleteRoom = (db, id) =>
  db.write(async (tx) => {
    const room = mustFind(tx.records.rooms, id, "room");
    const observations = await absorbNamesakes(tx, houseIn(tx, room.propertyId), id);
    await tx.remove("rooms", [id]);
    if (observations.length > 0) await tx.insert("deletedRooms", [room]);
  });
