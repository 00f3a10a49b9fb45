import { sortBy, sumOf } from "../collections.js";
import { isFeeder } from "../panel/feeders.js";
import { isRedrawn } from "../panel/slots.js";
import { isConfirmed, ownFixtures } from "./answers.js";
import { isOld, lostPower } from "./observations.js";

// What is done and what is left. These take described circuits.

const hasCurrent = (circuit, tests) => tests.some((test) => !isOld(test, circuit));

export const isTested = (circuit) =>
  hasCurrent(circuit, circuit.observations) || hasCurrent(circuit, circuit.emptyTests);

export const testedFixtures = (circuit) =>
  ownFixtures(circuit).filter(({ observations }) =>
    observations.some((test) => test.circuitId === circuit.id && !isOld(test, circuit)),
  );

export const hasTests = ({ observations, emptyTests }) =>
  observations.length + emptyTests.length > 0;

/** Whether it has tests, all of them old. */
export const needsRetest = (circuit) => hasTests(circuit) && !isTested(circuit);

/** The tested circuits that are drawn elsewhere once the described panel `before` becomes `after`. */
export const testedAndRedrawn = (before, after) =>
  before.circuits.filter((circuit) => hasTests(circuit) && isRedrawn(before, after, circuit));

/** Whether it was tested with nothing losing power, and nothing has been seen to since or before. */
export const cutNothing = (circuit) =>
  hasCurrent(circuit, circuit.emptyTests) && !circuit.observations.some(lostPower);

const disagrees = ({ conflicts }) => conflicts.some(({ reason }) => reason === "disagree");

/** What sets a status's tone: disagree, shared_room, old_test, nothing_lost, still_on where that is all, or null. */
export function statusReason(circuit) {
  const { status, paths } = circuit;
  if (status === "conflict") return disagrees(circuit) ? "disagree" : "shared_room";
  if (status === "observed" && paths.some(({ reason }) => reason === "old_test")) return "old_test";
  if (cutNothing(circuit) && circuit.fixtures.length === 0) return "nothing_lost";
  const onlyStayedOn =
    status === "unverified" &&
    paths.length > 0 &&
    paths.every((path) => path.status === "observed" || path.reason === "still_on") &&
    circuit.looks.length === 0;
  return onlyStayedOn ? "still_on" : null;
}

/** Still on and Not sure alone leave it unknown what a breaker is for. */
export const isAccountedFor = (circuit) =>
  isFeeder(circuit) || cutNothing(circuit) || circuit.observations.some(lostPower);

/** Whether more testing could teach nothing, whatever the status. */
export const hasNothingLeft = (circuit) =>
  isTested(circuit) &&
  isAccountedFor(circuit) &&
  circuit.fixtures.every(isConfirmed) &&
  !disagrees(circuit) &&
  circuit.looks.length === 0;

export const isUnresolved = ({ status, reason, fixtures }) =>
  status !== "observed" || reason === "old_test" || fixtures.length === 0;

/** Those with something left to do: disagreements first, and those that only stayed on last. */
export const leftToDo = (circuits) =>
  sortBy(
    circuits.filter((circuit) => !hasNothingLeft(circuit)),
    ({ reason }) => ({ disagree: 0, still_on: 2 })[reason] ?? 1,
  );

/** The walkdown reads only `tested`, and so does not wait for every status. */
export function tallyOf(circuits) {
  const inConflict = () => circuits.filter(({ status }) => status === "conflict");
  return {
    circuits: circuits.length,
    tested: circuits.filter(isTested).length,
    observations: sumOf(circuits, ({ observations }) => observations.length),
    get conflicts() {
      return inConflict().length;
    },
    get sharedRooms() {
      return inConflict().filter(({ reason }) => reason === "shared_room").length;
    },
  };
}
