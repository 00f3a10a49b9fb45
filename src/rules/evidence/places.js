import { groupBy } from "../collections.js";
import { nameKey } from "../text/text.js";
import { hasBothResults, placeKey } from "./observations.js";

// A place's key is the id of a room, deleted or not, or of a fixture without one, or an area's key.

export const isRoom = (house, key) => house.roomById.has(key) || house.deletedRoomById.has(key);

export function placeNameIn(house, key) {
  const deleted = house.deletedRoomById.get(key);
  if (deleted) return `${deleted.name} (deleted room)`;
  return (house.roomById.get(key) ?? house.fixtureById.get(key))?.name;
}

export const placeOfFixture = ({ id, roomId }) => roomId ?? id;

/**
 * A circuit's observations by the place that they count for. They follow a fixture whose room was
 * corrected, unless that would part them from a conflict or set them against the other result.
 */
export function byCurrentPlace(house, observations, conflicts) {
  function wantedPlace(observation) {
    const fixture = house.fixtureById.get(observation.fixtureId);
    const isLeftByDeletion = !fixture?.room && house.deletedRoomById.has(observation.roomId);
    return !fixture || isLeftByDeletion ? placeKey(observation) : placeOfFixture(fixture);
  }
  const strays = observations.filter((o) => wantedPlace(o) !== placeKey(o));
  const filed = groupBy(observations, placeKey);
  if (strays.length === 0) return filed;

  const held = new Set(conflicts.flatMap((conflict) => conflict.observations));
  const arriving = groupBy(strays, wantedPlace);
  const mixed = new Set(
    [...arriving]
      .filter(([key, some]) => hasBothResults([...some, ...(filed.get(key) ?? [])]))
      .map(([key]) => key),
  );
  const follows = (o) => !held.has(o) && !mixed.has(wantedPlace(o));
  return groupBy(observations, (o) => (follows(o) ? wantedPlace(o) : placeKey(o)));
}

/** The name that a room needs to take an observation over: that of its deleted room or its area. */
export const heirName = (house, { roomId, areaText }) =>
  roomId ? house.deletedRoomById.get(roomId)?.name : areaText;

export const observationsLeftTo = (house, roomName) =>
  house.circuits
    .flatMap(({ observations }) => observations)
    .filter(
      (observation) =>
        roomName && nameKey(heirName(house, observation) ?? "") === nameKey(roomName),
    );

/** The names of the rooms that a circuit is linked to or was seen to cut. */
export const roomsFed = (house, { paths, fixtures }) =>
  paths
    .filter(({ key }) => house.roomById.has(key))
    .filter(
      ({ key, status }) => status !== "unverified" || fixtures.some(({ roomId }) => roomId === key),
    )
    .map(({ name }) => name);
