import { unique } from "../collections.js";
import { breakerName } from "../panel/circuitText.js";
import { placeNameIn } from "../records/house.js";
import { dayText } from "../text/dates.js";
import { capitalise, countOf, listOf } from "../text/text.js";
import { findingOf, lostPower, newestFirst, placeKey, stayedOn } from "./status.js";

export const STATUS_NAMES = {
  observed: "Observed",
  unverified: "Unverified",
  conflict: "Conflict",
};

export const RESULT_NAMES = {
  lost_power: "Lost power",
  still_on: "Still on",
  not_sure: "Not sure",
};

export const CONFLICT_NAMES = { disagree: "Results disagree", shared_room: "Shared room" };

const FINDING_WORDS = {
  disagree: "results disagree",
  shared_room: "shared room",
  lost_power: "lost power",
  still_on: "stayed on",
  not_sure: "not sure",
  never_tested: "never tested",
};

/** Why a path is unverified or in conflict; null when it is observed. */
export const pathReasonText = ({ reason }) =>
  reason === "still_on"
    ? "stayed on, so it may not be on this breaker"
    : (FINDING_WORDS[reason] ?? null);

/** Why a circuit is unresolved. */
export function unresolvedText({ paths, fixtures }) {
  const reasons = paths
    .filter(({ reason }) => reason)
    .map((path) => `${path.name}: ${pathReasonText(path)}`);
  if (paths.length === 0) reasons.push("never tested");
  if (fixtures.length === 0) reasons.push("no fixtures linked");
  return capitalise(reasons.join("; "));
}

/** What a fixture did while `circuit` was off: "lost power Jan 4", "never tested". */
export function fixtureEvidenceText(fixture, circuit) {
  const own = fixture.observations.filter(({ circuitId }) => circuitId === circuit.id);
  const finding = findingOf(own);
  if (finding === "never_tested" && fixture.observations.length > 0) {
    return "never tested on this breaker";
  }
  return finding === "lost_power"
    ? `lost power ${dayText(own.find(lostPower).observedAt)}`
    : FINDING_WORDS[finding];
}

/** A fixture's breaker and its evidence there. Without a breaker, what was last seen anywhere. */
export function fixtureSummary(house, fixture) {
  if (fixture.circuit) {
    const breaker = capitalise(breakerName(house, fixture.circuit));
    return `${breaker} · ${fixtureEvidenceText(fixture, fixture.circuit)}`;
  }
  const history = newestFirst(fixture.observations);
  const telling = history.find(lostPower) ?? history[0];
  if (!telling) return "Breaker unknown · never tested";
  const circuit = house.circuitById.get(telling.circuitId);
  const evidence = fixtureEvidenceText(fixture, circuit);
  return `Breaker unknown · ${evidence} with ${breakerName(house, circuit)} off`;
}

/** The subject as it was named then, and what has become of it: "Freezer (since moved to Basement)". */
export function subjectText(house, observation) {
  const { fixtureId, subjectName, roomId } = observation;
  if (!fixtureId) return subjectName;
  const fixture = house.fixtureById.get(fixtureId);
  if (!fixture) return `${subjectName} (since deleted)`;
  const changes = [
    fixture.name !== subjectName && `renamed ${fixture.name}`,
    fixture.room && fixture.roomId !== roomId && `moved to ${fixture.room.name}`,
    !fixture.room && house.roomById.has(roomId) && "moved out of the room",
  ].filter(Boolean);
  return changes.length > 0 ? `${subjectName} (since ${changes.join(" and ")})` : subjectName;
}

/** The room that an observation is filed under, or null. */
export function filedRoomText(house, { roomId, roomName }) {
  if (!roomId) return null;
  const name = placeNameIn(house, roomId);
  if (house.deletedRoomById.has(roomId)) return `${roomName ?? name} (room since deleted)`;
  return roomName && roomName !== name ? `${roomName} (now ${name})` : name;
}

export const testedAsText = (circuit, { slotName }) =>
  slotName === circuit.slotName ? null : `tested as slot ${slotName}`;

export const conflictPlaces = (house, { observations }) =>
  listOf(unique(observations.map((o) => placeNameIn(house, placeKey(o)) ?? o.subjectName)));

/** "Results disagree for Toaster", or "Toaster lost power; Ceiling light stayed on." */
export function conflictText({ reason, observations }) {
  if (reason === "disagree") return `Results disagree for ${observations[0].subjectName}`;
  const names = (test) => listOf(unique(observations.filter(test).map((o) => o.subjectName)), 3);
  return `${names(lostPower)} lost power; ${names(stayedOn)} stayed on.`;
}

export const CONFLICT_ADVICE = {
  disagree:
    "Ordinary causes include the wrong breaker being off, a split outlet, a wall switch or a battery backup. If it keeps happening, ask an electrician.",
  shared_room: "A room often has more than one breaker. Treat everything in it as live.",
};

/** "Conflict (shared room)", for the status that a deletion would leave. */
export const statusAndReason = ({ status, conflicts }) =>
  status === "conflict"
    ? `Conflict (${listOf(unique(conflicts.map(({ reason }) => FINDING_WORDS[reason])))})`
    : STATUS_NAMES[status];

export function lookText(house, look) {
  const breakers = (circuits) =>
    listOf(
      circuits.map((circuit) => breakerName(house, circuit)),
      4,
    );
  const { name, own, seenOn } = look;
  switch (look.kind) {
    case "two_breakers":
      return own && !seenOn.includes(own) && look.circuits.includes(own)
        ? `${name} lost power on ${breakers(seenOn)}, but is linked to ${breakers([own])}.`
        : `${name} lost power on ${breakers(seenOn)}.`;
    case "stayed_on":
      return seenOn.includes(own)
        ? `${name} stayed on while its own ${breakers([own])} was off.`
        : `${name} is linked to ${breakers([own])}, but stayed on while its feeder, ${breakers(seenOn)}, was off.`;
    case "joined_room":
      return `${look.lost.subjectName} lost power and ${look.stayed.subjectName} stayed on. They were recorded apart, but are now both in ${look.room.name}.`;
    default:
      return `Every loss of power here was tested as slot ${listOf(look.testedAs)}, and this is now ${breakers(look.circuits)}.`;
  }
}

/** What goes with a deleted circuit, panel or property. */
export const lossText = ({ observations, conflicts }) =>
  `${countOf(observations, "observation")} and ${countOf(conflicts, "conflict")}`;

export const progressText = ({ tested, circuits }) => `${tested} of ${circuits} tested`;
