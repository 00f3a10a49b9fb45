import { groupBy, sortBy, unique } from "../collections.js";
import { covers, withCircuitsBelow } from "../panel/feeders.js";
import { nameKey } from "../text/text.js";
import { atStake, ownFixtures } from "./answers.js";
import { lostPower, subjectKey } from "./observations.js";
import { isRoom } from "./places.js";
import { CONFLICT_NAMES } from "./statusText.js";

/** Each room that the circuits have a path to, as `{ key, name, affected, conflict }`. */
function roomsReached(house, circuits, fixtures) {
  const linkedRooms = new Set(fixtures.map(({ roomId }) => roomId));
  const paths = circuits
    .flatMap((circuit) => circuit.paths)
    .filter(({ key }) => isRoom(house, key));
  const rooms = [...groupBy(paths, ({ key }) => key)].map(([key, own]) => ({
    key,
    name: own[0].name,
    affected: linkedRooms.has(key) || own.some(({ status }) => status === "observed"),
    conflict: Object.keys(CONFLICT_NAMES).find((wanted) =>
      own.some(({ reason }) => reason === wanted),
    ),
  }));
  return sortBy(rooms, ({ name }) => nameKey(name));
}

/** The latest loss of power of each area, and of each fixture that has since been deleted. */
function otherSightings(house, circuits) {
  const losses = circuits
    .flatMap(({ observations }) => observations)
    .filter(
      (observation) => lostPower(observation) && !house.fixtureById.has(observation.fixtureId),
    );
  return [...groupBy(losses, subjectKey).values()].map(([latest]) => latest);
}

/** The ordinary fixtures that are known only as far as a feeder above the `selected` circuits. */
function somewhereOnTheirPanel(house, selected) {
  const isAbove = (feeder) => selected.some((circuit) => covers(feeder, circuit));
  const nearby = house.fixtures.filter(
    ({ important, answer }) => !important && answer.cutBy.some(isAbove),
  );
  return atStake(nearby, selected).possible;
}

/**
 * What the records say about the `selected` circuits being off, their sub-panels included.
 * It also names what the records cannot rule out, so that an absence reassures nobody.
 */
export function traceOutage(house, selected) {
  const circuits = unique(selected.flatMap(withCircuitsBelow));
  const linked = circuits.flatMap(ownFixtures);
  const ordinary = new Set(linked.filter(({ important }) => !important));
  const unlinked = unique(circuits.flatMap(({ alsoCuts }) => alsoCuts)).filter(
    (fixture) => !fixture.important && !ordinary.has(fixture),
  );
  const rooms = roomsReached(house, circuits, linked);
  const important = atStake(house.important, selected);
  const sightings = otherSightings(house, circuits);

  return {
    subPanels: circuits.flatMap(({ feeds }) => feeds),
    important,
    ordinary: [...ordinary],
    rooms: rooms.filter(({ affected }) => affected),
    alsoPossible: [...unlinked, ...somewhereOnTheirPanel(house, selected)],
    sightings,
    disputedRooms: rooms.filter(({ affected, conflict }) => conflict && !affected),
    unrecorded: circuits.filter(
      (circuit) =>
        circuit.fixtures.length === 0 &&
        !circuit.observations.some(lostPower) &&
        circuit.feeds.every((panel) => panel.circuits.length === 0),
    ),
    isEmpty: ordinary.size + important.cut.length + unlinked.length + sightings.length === 0,
  };
}
