import { unique } from "../collections.js";
import { atStake } from "../evidence/answers.js";
import { isFeeder } from "../panel/feeders.js";
import { fixtureAndRoom } from "../rooms/fixtures.js";
import { breakerOf, circuitAt } from "./breakersOff.js";

/** The important fixtures that some breakers have `cut`, and those for which it is still `possible`. */
export const warningsFor = (house, circuits) => atStake(house.important, [circuits].flat());

/**
 * Whether the warning page is due. Going ahead once covers the fixtures that are merely not ruled
 * out, except at a feeder, which takes a whole panel with it.
 */
export function mustWarn({ house, draft, circuit }) {
  const { cut, possible } = warningsFor(house, circuit);
  const agreedHere = ({ id }) => draft.next.warnedIds.includes(id);
  const agreedEarlier = ({ id }) => !isFeeder(circuit) && draft.warnedIds.includes(id);
  return (
    !cut.every(agreedHere) ||
    !possible.every((fixture) => agreedHere(fixture) || agreedEarlier(fixture))
  );
}

/** The important fixtures that these breakers cut, by name: as recorded now, or else as it was then. */
export const importantNamesOn = (house, breakers) =>
  unique(
    breakers.flatMap((breaker) => {
      const circuit = circuitAt(house, breaker);
      const names = circuit
        ? warningsFor(house, circuit).cut.map(fixtureAndRoom)
        : breaker.importantNames;
      return breaker.soughtName ? [breaker.soughtName, ...names] : names;
    }),
  );

/** An entry for the record of breakers that may be off. */
export function offEntry(house, circuit, state, sought) {
  const breaker = breakerOf(house, circuit);
  const soughtName = sought?.important ? fixtureAndRoom(sought) : null;
  return { ...breaker, state, importantNames: importantNamesOn(house, [breaker]), soughtName };
}
