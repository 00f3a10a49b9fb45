import { unique } from "../collections.js";
import { panelTitle } from "../panel/circuitText.js";
import { isFeeder } from "../panel/feeders.js";
import { fixtureAndRoom } from "../rooms/fixtures.js";
import { dayText } from "../text/dates.js";
import { capitalise, countOf, dotted, listOf } from "../text/text.js";
import { isConfirmed } from "./answers.js";
import { findingOf, isOld, lostPower, stayedOn } from "./observations.js";
import { hasNothingLeft, isAccountedFor, isTested, needsRetest } from "./progress.js";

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

export const NOTHING_LOST = "Nothing lost power";

const FINDING_WORDS = {
  disagree: "results disagree",
  shared_room: "shared room",
  old_test: "old test",
  lost_power: "lost power",
  still_on: "stayed on",
  not_sure: "not sure",
  never_tested: "never tested",
  moved_in: "tested while it was in another room",
};

/** Why a path is unverified or in conflict, or observed only by an old test; otherwise null. */
export const pathReasonText = ({ reason }) =>
  reason === "still_on"
    ? "stayed on, so it may not be on this breaker"
    : (FINDING_WORDS[reason] ?? null);

/** The reason that always goes with a status, if it has one. */
export const statusQualifier = ({ reason }) =>
  ["shared_room", "old_test"].includes(reason) && FINDING_WORDS[reason];

/** "Conflict · shared room", for a circuit or a path. */
export const statusLabel = (of) => dotted(STATUS_NAMES[of.status], statusQualifier(of));

/** "4 conflicts, 3 of them shared rooms" */
export function conflictCountText({ conflicts, sharedRooms }) {
  const count = countOf(conflicts, "conflict");
  if (sharedRooms === 0) return count;
  if (conflicts === 1) return dotted(count, "shared room");
  if (sharedRooms === conflicts) return `${count}, all shared rooms`;
  return `${count}, ${sharedRooms} of them ${sharedRooms === 1 ? "a shared room" : "shared rooms"}`;
}

/** "Not on it: Lamp (Den)" or "Nothing lost power Jan 6", where that is all that keeps it Unverified. */
export function notOnText(house, circuit, limit = 3) {
  if (circuit.reason === "nothing_lost")
    return `${NOTHING_LOST} ${dayText(circuit.emptyTests[0].observedAt)}`;
  if (circuit.reason !== "still_on") return null;
  const names = circuit.observations
    .filter((observation) => stayedOn(observation) && !isOld(observation, circuit))
    .map(({ fixtureId, subjectName }) => {
      const fixture = house.fixtureById.get(fixtureId);
      return fixture ? !fixture.answer.doubt && fixtureAndRoom(fixture) : subjectName;
    })
    .filter(Boolean);
  return names.length > 0 ? `Not on it: ${listOf(unique(names), limit)}` : null;
}

function whatIsLeft(circuit) {
  const { paths, fixtures, looks } = circuit;
  const inDoubt = fixtures.some(({ answer }) => answer.doubt);
  const reasons = paths
    .filter(
      ({ reason }) => reason && reason !== "shared_room" && (reason !== "still_on" || inDoubt),
    )
    .map((path) => `${path.name}: ${pathReasonText(path)}`);
  const unconfirmed = fixtures.filter((fixture) => !isConfirmed(fixture)).map(({ name }) => name);
  return [
    ...reasons,
    reasons.length === 0 && unconfirmed.length > 0 && `not confirmed: ${listOf(unconfirmed, 3)}`,
    paths.length === 0 && circuit.emptyTests.length === 0 && "never tested",
    needsRetest(circuit) && "not tested in this slot",
    isTested(circuit) && !isAccountedFor(circuit) && "nothing seen losing power yet",
    looks.length > 0 && "needs a look",
  ];
}

/** Why a circuit is unresolved, or what is left to do on it. */
export function unresolvedText(circuit) {
  const shared = circuit.paths
    .filter(({ reason }) => reason === "shared_room")
    .map(({ name }) => name);
  const reasons = hasNothingLeft(circuit)
    ? [shared.length > 0 && `shares ${listOf(shared)} with another breaker`]
    : whatIsLeft(circuit);
  if (circuit.fixtures.length === 0) {
    reasons.push(
      isFeeder(circuit) ? `feeds ${listOf(circuit.feeds.map(panelTitle))}` : "no fixtures linked",
    );
  }
  return capitalise(reasons.filter(Boolean).join("; "));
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

/** "Conflict (shared room)", for the status that a deletion would leave. */
export const statusAndReason = ({ status, conflicts }) =>
  status === "conflict"
    ? `Conflict (${listOf(unique(conflicts.map(({ reason }) => FINDING_WORDS[reason])))})`
    : STATUS_NAMES[status];

/** What goes with a deleted circuit, panel or property. */
export const lossText = ({ observations, conflicts }) =>
  `${countOf(observations, "observation")} and ${countOf(conflicts, "conflict")}`;

export const progressText = ({ tested, circuits }) => `${tested} of ${circuits} tested`;
