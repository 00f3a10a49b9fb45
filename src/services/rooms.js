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
  const placeName = ({ roomId, areaText }) =>
    roomId ? house.deletedRoomById.get(roomId)?.name : areaText;

  const refiled = house.circuits
    .flatMap(({ observations }) => observations)
    .map((observation) => ({ id: observation.id, roomId: heirOf(placeName(observation)) }))
    .filter(({ roomId }) => roomId);
  await tx.update("observations", refiled);

  const succeeded = house.deletedRooms.filter(({ name }) => heirOf(name));
  await tx.remove(
    "deletedRooms",
    succeeded.map(({ id }) => id),
  );
}

/** Adds a room, or renames the one with `input.id`. Resolves to its id. */
export const saveRoom = (db, { id, propertyId, ...input }) =>
  db.write(async (tx) => {
    const house = houseIn(tx, propertyId);
    const room = { ...readFields(roomFields, input), id, propertyId };
    refuseTakenName(house.rooms, room, "room");
    const savedId = await putRow(tx, "rooms", room);
    await takeOverPlaces(tx, house, [{ ...room, id: savedId }]);
    return savedId;
  });

export const deleteRoom = (db, id) =>
  db.write(async (tx) => {
    const room = mustFind(tx.records.rooms, id, "room");
    await tx.remove("rooms", [id]);
    const holdsObservations = [...tx.records.observations.values()].some((o) => o.roomId === id);
    if (holdsObservations) await tx.insert("deletedRooms", [room]);
  });
