import { hasBothResults, subjectKey } from "./observations.js";
import { statusAndReason } from "./statusText.js";

/** Whether a shared room would be none without the observations of these subjects. */
export const restsOn = ({ observations }, subjects) =>
  !hasBothResults(observations.filter((observation) => !subjects.has(subjectKey(observation))));

export const disputedSubjects = (conflicts) =>
  conflicts
    .filter(({ reason }) => reason === "disagree")
    .map(({ observations }) => subjectKey(observations[0]));

/**
 * `{ disagreements, looks, sharedRooms }`, the conflicts as `{ key, circuit, conflict }`. One mistake
 * makes one entry, so a shared room that only follows from another entry is left to that one.
 */
export function reviewOf(house) {
  const entries = (isWanted) =>
    house.circuits.flatMap((circuit) =>
      circuit.conflicts
        .filter((conflict) => isWanted(conflict, circuit))
        .map((conflict) => ({ key: `${circuit.id}:${conflict.key}`, circuit, conflict })),
    );
  const reviewedOn = ({ conflicts, looks }) =>
    new Set([...disputedSubjects(conflicts), ...looks.map(({ fixtureId }) => fixtureId)]);
  return {
    disagreements: entries(({ reason }) => reason === "disagree"),
    looks: house.looks,
    sharedRooms: entries(
      (conflict, circuit) =>
        conflict.reason === "shared_room" && !restsOn(conflict, reviewedOn(circuit)),
    ),
  };
}

/** The circuits whose status would read otherwise in the house `after`, as `{ circuit, changed }`. */
export const statusChanges = (before, after) =>
  before.circuits
    .map((circuit) => ({ circuit, changed: after.circuitById.get(circuit.id) }))
    .filter(({ circuit, changed }) => statusAndReason(circuit) !== statusAndReason(changed));
