import { unique } from "../collections.js";
import { RESULTS } from "../evidence/observations.js";
import { isTested, leftToDo } from "../evidence/progress.js";
import { RESULT_NAMES } from "../evidence/statusText.js";
import { breakerName } from "../panel/circuitText.js";
import { countOf, dotted, listOf } from "../text/text.js";

const seenSince = (circuit, time) =>
  circuit.observations.filter(({ observedAt }) => observedAt >= time);

export const circuitsWalked = (house, { startedAt }) =>
  house.circuits.filter((circuit) => seenSince(circuit, startedAt).length > 0);

/** "Lost power: Toaster and Kettle · Still on: Lamp" */
export function learnedText(circuit, { startedAt }) {
  const seen = seenSince(circuit, startedAt);
  return dotted(
    ...RESULTS.map((result) => {
      const names = unique(seen.filter((o) => o.result === result).map((o) => o.subjectName));
      return names.length > 0 && `${RESULT_NAMES[result]}: ${listOf(names.sort(), 4)}`;
    }),
  );
}

/** What a walkdown learned and what is left, a sentence each. */
export function summaryLines(house, walk) {
  const walked = circuitsWalked(house, walk);
  const observations = walked.flatMap((circuit) => seenSince(circuit, walk.startedAt));
  const untested = house.circuits.filter((circuit) => !isTested(circuit)).length;
  const unsettled = leftToDo(house.circuits).filter(isTested).length;
  const foundOff = walk.foundOff.map((id) => house.circuitById.get(id)).filter(Boolean);
  return [
    `You recorded ${countOf(observations.length, "observation")} on ${countOf(walked.length, "breaker")}.`,
    untested > 0
      ? `${countOf(untested, "breaker")} still to test.`
      : "Every breaker has been tested.",
    unsettled > 0 &&
      `${countOf(unsettled, "tested breaker has", "tested breakers have")} something left to do.`,
    foundOff.length > 0 &&
      `Found already off and left that way: ${listOf(foundOff.map((circuit) => breakerName(house, circuit)))}.`,
  ].filter(Boolean);
}
