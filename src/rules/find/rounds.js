import { groupBy, sortBy, sumOf } from "../collections.js";
import { breakersCutting } from "../evidence/answers.js";
import { covers, inFeedOrder } from "../panel/feeders.js";
import { drawnPlace } from "../panel/numbering.js";
import { circuitAt, isUnsure } from "../walkdown/breakersOff.js";
import { candidatesFor } from "./likelihood.js";

// Trying a breaker alone can end the search in that round, which no group can. That makes it worth
// more than an even split from about this share of the odds.
const WORTH_TRYING_ALONE = 0.25;

// After "Not sure", a breaker that was tried alone waits for the others.
const UNSURE_FACTOR = 0.001;

/** The candidates that fit the answers so far, as a Map of their weights. */
function remaining(house, fixture, { rounds, leftOut }, foundOff) {
  const circuitsOf = (breakers) => breakers.flatMap((breaker) => circuitAt(house, breaker) ?? []);
  const answers = rounds.map(({ breakers, result }) => ({ group: circuitsOf(breakers), result }));
  const excluded = circuitsOf([...foundOff, ...leftOut]);
  const weights = new Map();
  for (const [circuit, weight] of candidatesFor(house, fixture)) {
    const isIn = (group) => group.some((off) => covers(off, circuit));
    const fits = ({ group, result }) =>
      result === "not_sure" || isIn(group) === (result === "lost_power");
    if (isIn(excluded) || !answers.every(fits)) continue;
    const doubts = answers.filter(
      ({ group, result }) => result === "not_sure" && group.length === 1 && group[0] === circuit,
    );
    weights.set(circuit, weight * UNSURE_FACTOR ** doubts.length);
  }
  return weights;
}

/** Each candidate's weight, and each feeder's as the sum of those below it. */
function withFeeders(house, weights) {
  const summed = new Map(weights);
  for (const circuit of inFeedOrder(house.circuits).reverse()) {
    const { feeder } = circuit.panel;
    if (feeder && summed.has(circuit))
      summed.set(feeder, (summed.get(feeder) ?? 0) + summed.get(circuit));
  }
  return summed;
}

/** Down the left column and then the right, so that a run of them lies side by side. */
function downTheColumns(circuits) {
  const placeOf = ({ panel, startSlot, startHalf }) =>
    drawnPlace(panel, { slot: startSlot, half: startHalf });
  return sortBy(
    sortBy(circuits, (circuit) => placeOf(circuit).top),
    (circuit) => Number(!placeOf(circuit).left),
  );
}

/** The likeliest of one panel's `circuits` that come closest to half of `total`, and how far they miss it. */
function halfOf(circuits, weightOf, total) {
  // Weights within a factor of two count as alike, and then neighbours go together.
  const likeliestFirst = sortBy(
    downTheColumns(circuits),
    (circuit) => -Math.round(Math.log2(weightOf(circuit))),
  );
  const group = [];
  let short = total / 2;
  for (const circuit of likeliestFirst) {
    if (group.length > 0 && weightOf(circuit) >= 2 * short) break;
    group.push(circuit);
    short -= weightOf(circuit);
  }
  return { group, miss: Math.abs(short) };
}

/**
 * What to switch off next, as `{ fixture, left, group, isLast, isProtected }`:
 * - `left`: the breakers that it can still be on;
 * - `group`: breakers of one panel, and none when nothing is left;
 * - `isLast`: a loss of power now would end the search;
 * - `isProtected`: only breakers that cut another important fixture are left.
 */
export function nextRound(house, find, foundOff) {
  const fixture = house.fixtureById.get(find.fixtureId);
  const weights = remaining(house, fixture, find, foundOff);
  const guarded = breakersCutting(house.important.filter((important) => important !== fixture));
  const isFree = (circuit) => !guarded.has(circuit);
  const left = sortBy([...weights.keys()], (circuit) => -weights.get(circuit));
  const free = left.filter(isFree);
  const total = sumOf(left, (circuit) => weights.get(circuit));

  let group = (free.length > 0 ? free : left).slice(0, 1);
  if (free.length > 1 && !find.oneAtATime && weights.get(free[0]) < total * WORTH_TRYING_ALONE) {
    const summed = withFeeders(house, weights);
    // Switching off a feeder above all that is left would teach nothing.
    const telling = [...summed.keys()].filter(
      (circuit) => isFree(circuit) && !left.every((one) => covers(circuit, one)),
    );
    const halves = [...groupBy(telling, ({ panel }) => panel).values()].map((circuits) =>
      halfOf(circuits, (circuit) => summed.get(circuit), total),
    );
    [{ group }] = sortBy(halves, ({ miss }) => miss);
  }
  return {
    fixture,
    left,
    group: inFeedOrder(group),
    isLast: group.length === 1 && weights.has(group[0]),
    isProtected: free.length === 0,
  };
}

/** What differs from the handles as they are: `switchOn` breakers, and `switchOff` and `leaveOff` circuits. */
export function changesFor({ house, off, round: { group } }) {
  const isOff = (circuit) =>
    off.some((breaker) => !isUnsure(breaker) && circuitAt(house, breaker) === circuit);
  return {
    switchOn: off.filter((breaker) => !group.includes(circuitAt(house, breaker))),
    switchOff: group.filter((circuit) => !isOff(circuit)),
    leaveOff: group.filter(isOff),
  };
}

export const roundKey = ({ group }) => group.map(({ id }) => id).join();
