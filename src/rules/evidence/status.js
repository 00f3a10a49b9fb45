import { groupBy, sortBy, unique } from "../collections.js";
import { NO_ROOM } from "../rooms/fixtures.js";
import { nameKey } from "../text/text.js";
import { findConflicts } from "./conflicts.js";
import { findingOf, isOld, lostPower, placeKey } from "./observations.js";
import { byCurrentPlace, isRoom, placeNameIn, placeOfFixture } from "./places.js";

export const WORST_FIRST = ["conflict", "unverified", "observed"];

const worstStatus = (statuses) =>
  WORST_FIRST.find((status) => statuses.includes(status)) ?? "unverified";

function pathStatus(circuit, observations, conflictReason, hasTestedFixture) {
  if (conflictReason) return { status: "conflict", reason: conflictReason };
  const finding = findingOf(observations);
  if (finding === "lost_power") {
    const isCurrent = observations.some((one) => lostPower(one) && !isOld(one, circuit));
    return { status: "observed", reason: isCurrent ? null : "old_test" };
  }
  const isTestedElsewhere = finding === "never_tested" && hasTestedFixture;
  return { status: "unverified", reason: isTestedElsewhere ? "moved_in" : finding };
}

const WORST_REASON_FIRST = [
  "disagree",
  "shared_room",
  "never_tested",
  "not_sure",
  "moved_in",
  "still_on",
  "old_test",
  null,
];

/** Fixtures without a room are judged one by one, and then drawn as one. */
function joinRoomless(paths) {
  const roomless = paths.filter(({ name }) => !name);
  if (roomless.length === 0) return paths;
  const [worst] = sortBy(roomless, ({ reason }) => WORST_REASON_FIRST.indexOf(reason));
  return [...paths.filter(({ name }) => name), { ...worst, key: NO_ROOM, name: "No room" }];
}

/**
 * The one derivation of a circuit's paths, status and conflicts, from its linked fixtures and
 * these observations. A path is `{ key, name, status, reason }`.
 */
export function circuitEvidence(house, circuit, observations) {
  const { fixtures } = circuit;
  const conflicts = findConflicts(observations);
  const byPlace = byCurrentPlace(house, observations, conflicts);

  const reasonByPlace = new Map();
  for (const { reason, observations: behind } of conflicts) {
    for (const place of behind.map(placeKey)) {
      if (!reasonByPlace.has(place)) reasonByPlace.set(place, reason);
    }
  }

  const tested = new Set(observations.map(({ fixtureId }) => fixtureId));
  const isTestedHere = ({ id }) => tested.has(id);
  const linked = groupBy(
    fixtures.filter((fixture) => fixture.room || !isTestedHere(fixture)),
    placeOfFixture,
  );

  const paths = unique([...byPlace.keys(), ...linked.keys()]).map((key) => {
    const here = byPlace.get(key) ?? [];
    const name = isRoom(house, key) ? placeNameIn(house, key) : here.at(-1)?.areaText;
    return {
      key,
      name,
      ...pathStatus(circuit, here, reasonByPlace.get(key), linked.get(key)?.some(isTestedHere)),
    };
  });

  return {
    paths: sortBy(joinRoomless(paths), ({ name }) => nameKey(name)),
    status: worstStatus(paths.map(({ status }) => status)),
    conflicts,
  };
}
