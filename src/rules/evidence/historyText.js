import { nameKey } from "../text/text.js";
import { formerSlot, isOld } from "./observations.js";
import { placeNameIn } from "./places.js";

/** The subject as it was named then, and what has become of it: "Freezer (since moved to Basement)". */
export function subjectText(house, observation) {
  const { fixtureId, subjectName, roomId } = observation;
  if (!fixtureId) return subjectName;
  const fixture = house.fixtureById.get(fixtureId);
  if (!fixture) return `${subjectName} (since deleted)`;
  const changes = [
    fixture.name !== subjectName && `renamed ${fixture.name}`,
    fixture.room && fixture.roomId !== roomId && `moved to ${fixture.room.name}`,
    !fixture.room && house.roomById.has(roomId) && "left without a room",
  ].filter(Boolean);
  return changes.length > 0 ? `${subjectName} (since ${changes.join(" and ")})` : subjectName;
}

/** The room that an observation is filed under, or null. */
export function filedRoomText(house, { roomId, roomName }) {
  if (!roomId) return null;
  const deleted = house.deletedRoomById.get(roomId);
  if (deleted) return `${roomName ?? deleted.name} (room since deleted)`;
  const name = placeNameIn(house, roomId);
  return roomName && nameKey(roomName) !== nameKey(name ?? "") ? `${roomName} (now ${name})` : name;
}

export const testedAsText = (circuit, observation) =>
  isOld(observation, circuit) ? `tested as slot ${formerSlot(observation, circuit)}` : null;
