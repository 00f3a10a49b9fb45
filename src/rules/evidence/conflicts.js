import { groupBy, unique } from "../collections.js";
import { findingOf, hasBothResults, isDefinite, placeKey, subjectKey } from "./observations.js";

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

/** A circuit's conflicts, each `{ key, reason, observations }`, by the places as they were filed. */
export function findConflicts(observations) {
  const conflicts = [];
  const disputed = new Set();
  for (const [subject, own] of groupBy(observations, subjectKey)) {
    if (!hasBothResults(own)) continue;
    disputed.add(subject);
    conflicts.push({ key: `disagree:${subject}`, reason: "disagree", observations: own });
  }
  for (const [place, all] of groupBy(observations, placeKey)) {
    const sides = disputed.size > 0 ? sharedRoomSides(all, disputed) : all;
    if (!hasBothResults(sides)) continue;
    conflicts.push({ key: `shared:${place}`, reason: "shared_room", observations: sides });
  }
  return conflicts.map((conflict) => ({
    ...conflict,
    observations: conflict.observations.filter(isDefinite),
  }));
}

/** The worse reason among the conflicts that a described fixture's observations are in, or null. */
export function conflictOf({ id, observations }, circuitById) {
  const reasons = unique(observations.map(({ circuitId }) => circuitId))
    .flatMap((circuitId) => circuitById.get(circuitId).conflicts)
    .filter((conflict) => conflict.observations.some(({ fixtureId }) => fixtureId === id))
    .map(({ reason }) => reason);
  return reasons.includes("disagree") ? "disagree" : (reasons[0] ?? null);
}
