import { groupBy, sortBy, unique } from "../collections.js";
import { withCircuitsBelow } from "../panel/feeders.js";
import { nameKey } from "../text/text.js";
import { findingOf, lostPower, subjectKey } from "./status.js";

const isImportant = (fixture) => Boolean(fixture?.important);

/** Each room that the circuits have a path to, as `{ key, name, affected, conflicted }`. */
function roomsReached(house, circuits, fixtures) {
  const linkedRooms = new Set(fixtures.map(({ roomId }) => roomId));
  const paths = circuits
    .flatMap((circuit) => circuit.paths)
    .filter(({ key }) => house.roomById.has(key) || house.deletedRoomById.has(key));
  const rooms = [...groupBy(paths, ({ key }) => key)].map(([key, own]) => ({
    key,
    name: own[0].name,
    affected: linkedRooms.has(key) || own.some(({ status }) => status === "observed"),
    conflicted: own.some(({ status }) => status === "conflict"),
  }));
  return sortBy(rooms, ({ name }) => nameKey(name));
}

/** Subjects that lost power on the circuits without being linked to any, important ones first. */
function seenLosingPower(house, circuits, fixtures) {
  const linked = new Set(fixtures.map(({ id }) => id));
  const losses = circuits
    .flatMap(({ observations }) => observations)
    .filter((observation) => lostPower(observation) && !linked.has(observation.fixtureId));
  const sightings = [...groupBy(losses, subjectKey)].map(([key, [observation]]) => ({
    key,
    observation,
    fixture: house.fixtureById.get(observation.fixtureId),
  }));
  return sortBy(sightings, ({ fixture }) => Number(!isImportant(fixture)));
}

/** Whether the fixture lost power on its own breaker, and never stayed on there. */
const isConfirmed = ({ observations, circuitId }) =>
  findingOf(observations.filter((o) => o.circuitId === circuitId)) === "lost_power";

/**
 * What the records say about the `selected` circuits being off, their sub-panels included.
 * It also names what the records cannot rule out, so that an absence reassures nobody.
 */
export function traceOutage(house, selected) {
  const circuits = unique(selected.flatMap(withCircuitsBelow));
  const fixtures = circuits.flatMap((circuit) => circuit.fixtures);
  const rooms = roomsReached(house, circuits, fixtures);
  const seen = seenLosingPower(house, circuits, fixtures);
  const listed = new Set([...fixtures, ...seen.map(({ fixture }) => fixture)]);

  return {
    subPanels: circuits.flatMap(({ feeds }) => feeds),
    important: fixtures.filter(isImportant),
    ordinary: fixtures.filter((fixture) => !isImportant(fixture)),
    rooms: rooms.filter(({ affected }) => affected),
    seen,
    disputedRooms: rooms.filter(({ affected, conflicted }) => conflicted && !affected),
    unknown: house.important.filter((fixture) => !fixture.circuit && !listed.has(fixture)),
    unconfirmed: house.fixtures.filter(
      (fixture) =>
        fixture.important && fixture.circuit && !listed.has(fixture) && !isConfirmed(fixture),
    ),
    unrecorded: circuits.filter(
      (circuit) =>
        circuit.fixtures.length === 0 &&
        !circuit.observations.some(lostPower) &&
        circuit.feeds.every((panel) => panel.circuits.length === 0),
    ),
    isEmpty: fixtures.length + seen.length === 0,
  };
}

/** The important fixtures that the trace neither lists as linked nor rules out. */
export const importantInDoubt = ({ seen, unknown, unconfirmed }) => [
  ...seen.map(({ fixture }) => fixture).filter(isImportant),
  ...unknown,
  ...unconfirmed,
];
