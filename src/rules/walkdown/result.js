import { groupBy, sortBy } from "../collections.js";
import { conflictText } from "../evidence/conflictText.js";
import { lostPower, newestFirst, RESULTS } from "../evidence/observations.js";
import { circuitEvidence } from "../evidence/status.js";
import { NOTHING_LOST, RESULT_NAMES } from "../evidence/statusText.js";
import { covers } from "../panel/feeders.js";
import { namesByRoom, placesText } from "../rooms/fixtures.js";

export const fixturesAmong = (house, subjects) =>
  subjects.map(({ fixtureId }) => house.fixtureById.get(fixtureId)).filter(Boolean);

/** Ticks or observations as `{ name, room }`. An area has no room beside its name. */
export const subjectsOf = (house, seen) =>
  seen.map(
    ({ fixtureId, areaText, subjectName }) =>
      house.fixtureById.get(fixtureId) ?? { name: areaText ?? subjectName },
  );

/** "Lost power: Toaster and Kettle (Kitchen)", a line for each result among `seen`. */
export const resultLines = (house, seen) =>
  RESULTS.flatMap((result) => {
    const alike = seen.filter((one) => one.result === result);
    return alike.length > 0
      ? `${RESULT_NAMES[result]}: ${namesByRoom(subjectsOf(house, alike))}`
      : [];
  });

const MOST_SPELLED_OUT = 2;

/** Brief, since it stays on screen while the work goes on: "Saved for Kitchen: 3 lost power, 4 still on." */
function savedText(house, observations) {
  if (observations.length <= MOST_SPELLED_OUT)
    return `Saved. ${resultLines(house, observations).join(". ")}.`;
  const counts = [
    ...groupBy(
      sortBy(observations, ({ result }) => RESULTS.indexOf(result)),
      ({ result }) => result,
    ),
  ].map(([result, alike]) => `${alike.length} ${RESULT_NAMES[result].toLowerCase()}`);
  return `Saved for ${placesText(subjectsOf(house, observations))}: ${counts.join(", ")}.`;
}

export const linkable = (fixtures) => fixtures.filter(({ circuit }) => !circuit);

const isKnownSplit = ({ fedByBoth, answer }, circuit) =>
  fedByBoth && answer.lostOn.includes(circuit);

/** Whether a fixture has lost power both on its link and on `circuit`, and on no third breaker. */
export const mayBeSplit = ({ circuit: link, answer: { lostOn } }, circuit) =>
  lostOn.length === 2 && lostOn.includes(link) && lostOn.includes(circuit);

/**
 * What saving `observations` on a circuit comes to, as plain data:
 * - `relinked`: the fixtures that it links, each with the circuit that it came `from`;
 * - `linkedElsewhere`: those for which the user must choose Keep or Move;
 * - `markedBoth`: those that the user then marks as split outlets;
 * - `conflicts`: the conflicts that these observations are part of, in words.
 */
export function describeSave(house, circuit, observations, link) {
  const wentDark = fixturesAmong(house, observations.filter(lostPower));
  const after = circuitEvidence(
    house,
    circuit,
    newestFirst([...observations, ...circuit.observations]),
  );
  const isSaved = (observation) => observations.includes(observation);

  return {
    circuitId: circuit.id,
    text: savedText(house, observations),
    observationIds: observations.map(({ id }) => id),
    emptyTestIds: [],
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

/** The receipt for a test in which nothing lost power. */
export const describeEmptyTest = (circuitId, id) => ({
  circuitId,
  text: `Saved. ${NOTHING_LOST}.`,
  observationIds: [],
  emptyTestIds: [id],
  relinked: [],
  markedBoth: [],
  linkedElsewhere: [],
  conflicts: [],
});
