import { groupBy, sortBy, unique } from "../collections.js";
import { nameKey } from "../text/text.js";

export const RESULTS = ["lost_power", "still_on", "not_sure"];

const WORST_FIRST = ["conflict", "unverified", "observed"];

export const worstStatus = (statuses) =>
  WORST_FIRST.find((status) => statuses.includes(status)) ?? "unverified";

export const lostPower = ({ result }) => result === "lost_power";

export const stayedOn = ({ result }) => result === "still_on";

const isDefinite = (observation) => lostPower(observation) || stayedOn(observation);

const hasBothResults = (observations) =>
  observations.some(lostPower) && observations.some(stayedOn);

/** What an observation or a walkdown tick is about: a fixture, or an area by its name. */
export const subjectKey = ({ fixtureId, areaText }) => fixtureId ?? `area:${nameKey(areaText)}`;

export const placeKey = (observation) => observation.roomId ?? subjectKey(observation);

export const newestFirst = (observations) =>
  [...observations].sort((a, b) => b.observedAt - a.observedAt || (a.id < b.id ? -1 : 1));

/** One word for some observations: disagree, lost_power, still_on, not_sure or never_tested. */
export function findingOf(observations) {
  if (hasBothResults(observations)) return "disagree";
  return RESULTS.find((result) => observations.some((o) => o.result === result)) ?? "never_tested";
}

/**
 * A place's share of a shared-room conflict. A subject that disagrees with itself counts only to
 * oppose the others, so that retesting it does not end the conflict that they are in.
 */
function sharedRoomSides(observations, disputed) {
  const isUndisputed = (observation) => !disputed.has(subjectKey(observation));
  const undisputed = observations.filter(isUndisputed);
  const finding = findingOf(undisputed);
  if (finding === "disagree") return undisputed;
  if (!undisputed.some(isDefinite)) return [];
  return observations.filter((o) => isUndisputed(o) || o.result !== finding);
}

function findConflicts(observations, byPlace) {
  const conflicts = [];
  const disputed = new Set();
  for (const [subject, own] of groupBy(observations, subjectKey)) {
    if (!hasBothResults(own)) continue;
    disputed.add(subject);
    conflicts.push({ key: `disagree:${subject}`, reason: "disagree", observations: own });
  }
  for (const [place, all] of byPlace) {
    const sides = disputed.size > 0 ? sharedRoomSides(all, disputed) : all;
    if (!hasBothResults(sides)) continue;
    conflicts.push({ key: `shared:${place}`, reason: "shared_room", observations: sides });
  }
  return conflicts.map((conflict) => ({
    ...conflict,
    observations: conflict.observations.filter(isDefinite),
  }));
}

function pathStatus(observations, conflictReason) {
  if (conflictReason) return { status: "conflict", reason: conflictReason };
  const finding = findingOf(observations);
  return finding === "lost_power"
    ? { status: "observed", reason: null }
    : { status: "unverified", reason: finding };
}

/**
 * The one derivation of a circuit's paths, status and conflicts, from its observations and linked
 * fixtures. `placeNamed(key)` gives the name of a room (deleted or not) or fixture, if there is one.
 *
 * A path is `{ key, name, status, reason }`; a conflict is `{ key, reason, observations }`.
 */
export function circuitEvidence(observations, linkedFixtures, placeNamed) {
  const byPlace = groupBy(observations, placeKey);
  const conflicts = findConflicts(observations, byPlace);

  const reasonByPlace = new Map();
  for (const { reason, observations: behind } of conflicts) {
    for (const place of behind.map(placeKey)) {
      if (!reasonByPlace.has(place)) reasonByPlace.set(place, reason);
    }
  }

  const tested = new Set(observations.map(({ fixtureId }) => fixtureId));
  const linkedPlaces = linkedFixtures
    .filter(({ id, roomId }) => roomId || !tested.has(id))
    .map(({ id, roomId }) => roomId ?? id);

  const paths = unique([...byPlace.keys(), ...linkedPlaces]).map((key) => {
    const filed = byPlace.get(key) ?? [];
    const name = placeNamed(key) ?? filed.at(-1).subjectName;
    return { key, name, ...pathStatus(filed, reasonByPlace.get(key)) };
  });

  return {
    paths: sortBy(paths, ({ name }) => nameKey(name)),
    status: worstStatus(paths.map(({ status }) => status)),
    conflicts,
    testedFixtures: linkedFixtures.filter(({ id }) => tested.has(id)).length,
  };
}

export const isTested = (circuit) => circuit.observations.length > 0;

/** Unverified only because something stayed on, which more testing will not change. */
const onlyStayedOn = ({ status, paths }) =>
  status === "unverified" &&
  paths.length > 0 &&
  paths.every((path) => path.status === "observed" || path.reason === "still_on");

const isUnresolved = (circuit) => circuit.status !== "observed" || circuit.fixtures.length === 0;

/** The unresolved circuits, conflicts first and those that only stayed on last. */
export const leftToDo = (circuits) =>
  sortBy(circuits.filter(isUnresolved), (circuit) => {
    if (circuit.status === "conflict") return 0;
    return onlyStayedOn(circuit) ? 2 : 1;
  });

/** Whether one of a fixture's observations is behind a conflict on `circuit`. */
export const isInConflict = (fixture, circuit) =>
  Boolean(
    circuit?.conflicts.some(({ observations }) =>
      observations.some((o) => o.fixtureId === fixture.id),
    ),
  );
