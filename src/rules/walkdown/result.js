import { conflictText } from "../evidence/conflictText.js";
import { newestFirst } from "../evidence/observations.js";
import { circuitEvidence } from "../evidence/status.js";
import { covers } from "../panel/feeders.js";
import { tellApart } from "../rooms/fixtures.js";

export const fixturesAmong = (house, subjects) =>
  subjects.map(({ fixtureId }) => house.fixtureById.get(fixtureId)).filter(Boolean);

export const subjectNames = (house, subjects) =>
  tellApart(
    subjects.map(
      ({ fixtureId, areaText }) => house.fixtureById.get(fixtureId) ?? { name: areaText },
    ),
  );

export const linkable = (fixtures) => fixtures.filter(({ circuit }) => !circuit);

const isKnownSplit = ({ fedByBoth, answer }, circuit) =>
  fedByBoth && answer.lostOn.includes(circuit);

/** Whether a fixture has lost power both on its link and on `circuit`, and on no third breaker. */
export const mayBeSplit = ({ circuit: link, answer: { lostOn } }, circuit) =>
  lostOn.length === 2 && lostOn.includes(link) && lostOn.includes(circuit);

/**
 * What saving `observations` (all with one result) on a circuit comes to, as plain data:
 * - `relinked`: the fixtures that it links, each with the circuit that it came `from`;
 * - `linkedElsewhere`: those for which the user must choose Keep or Move;
 * - `markedBoth`: those that the user then marks as split outlets;
 * - `conflicts`: the conflicts that these observations are part of, in words.
 */
export function describeSave(house, circuit, observations, link) {
  const [{ result }] = observations;
  const wentDark = result === "lost_power" ? fixturesAmong(house, observations) : [];
  const after = circuitEvidence(
    house,
    circuit,
    newestFirst([...observations, ...circuit.observations]),
  );
  const isSaved = (observation) => observations.includes(observation);

  return {
    circuitId: circuit.id,
    result,
    observationIds: observations.map(({ id }) => id),
    names: subjectNames(house, observations),
    relinked: link ? linkable(wentDark).map(({ id }) => ({ id, from: null })) : [],
    markedBoth: [],
    linkedElsewhere: wentDark
      .filter(
        (fixture) =>
          fixture.circuit && !covers(circuit, fixture.circuit) && !isKnownSplit(fixture, circuit),
      )
      .map(({ id, circuitId }) => ({ id, from: circuitId })),
    conflicts: after.conflicts
      .filter((conflict) => conflict.observations.some(isSaved))
      .map((conflict) => ({ reason: conflict.reason, text: conflictText(conflict) })),
  };
}
