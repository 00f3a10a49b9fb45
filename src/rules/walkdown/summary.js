import { unique } from "../collections.js";
import { isConfirmed } from "../evidence/answers.js";
import { lostPower } from "../evidence/observations.js";
import { cutNothing, isTested, leftToDo } from "../evidence/progress.js";
import { breakerName } from "../panel/circuitText.js";
import { fixtureAndRoom } from "../rooms/fixtures.js";
import { countOf, listOf } from "../text/text.js";
import { fixturesAmong } from "./result.js";

// A `walk` here is `{ savedIds, foundOff }`, from its draft.

/** Each circuit on which the walk saved something, as `{ circuit, observations }`. */
export function circuitsWalked(house, { savedIds }) {
  const saved = new Set(savedIds);
  const isSaved = ({ id }) => saved.has(id);
  return house.circuits
    .map((circuit) => ({
      key: circuit.id,
      circuit,
      observations: circuit.observations.filter(isSaved),
    }))
    .filter(
      ({ circuit, observations }) => observations.length > 0 || circuit.emptyTests.some(isSaved),
    );
}

/** What the walk achieved, a sentence each. */
export function achievedLines(house, walk) {
  const walked = circuitsWalked(house, walk);
  const observations = walked.flatMap((one) => one.observations);
  const confirmed = unique(fixturesAmong(house, observations.filter(lostPower))).filter(
    isConfirmed,
  ).length;
  const spares = walked.filter(({ circuit }) => cutNothing(circuit)).length;
  return [
    confirmed > 0 &&
      `${countOf(confirmed, "fixture now has its", "fixtures now have their")} breaker confirmed.`,
    observations.length > 0 &&
      `You recorded ${countOf(observations.length, "observation")} on ${countOf(walked.filter((one) => one.observations.length > 0).length, "breaker")}.`,
    spares > 0 && `Nothing lost power on ${countOf(spares, "breaker")}.`,
  ].filter(Boolean);
}

/** What is left after it, a sentence each. */
export function leftLines(house, walk) {
  const left = leftToDo(house.circuits);
  const untested = left.filter((circuit) => !isTested(circuit)).length;
  const unsettled = left.length - untested;
  const important = house.important.filter((fixture) => !isConfirmed(fixture));
  const foundOff = walk.foundOff.map((id) => house.circuitById.get(id)).filter(Boolean);
  const lines = [
    untested > 0 && `${countOf(untested, "breaker")} still to test.`,
    unsettled > 0 &&
      `${countOf(unsettled, "tested breaker has", "tested breakers have")} something left to do.`,
    important.length > 0 &&
      `Important, breaker not confirmed: ${listOf(important.map(fixtureAndRoom))}.`,
    foundOff.length > 0 &&
      `Found already off and left that way: ${listOf(foundOff.map((circuit) => breakerName(house, circuit)))}.`,
  ].filter(Boolean);
  return lines.length > 0 ? lines : ["Every breaker has been tested, and nothing is left to do."];
}
