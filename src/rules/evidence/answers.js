import { covers, deepest, inFeedOrder, isFeeder } from "../panel/feeders.js";
import { isOld, lostPower, stayedOn } from "./observations.js";

// The one derivation of which breaker is a fixture's own. docs/answers.md has the rules.

/** Why the record contradicts itself, as `{ cause, claimed, against }`, or null. */
function doubtAbout({ link, lost, stayed, telling, cutBy }) {
  const stayedOnThese = new Set(stayed);
  const disputed = lost.find((circuit) => stayedOnThese.has(circuit));
  if (disputed) return { cause: "disagree", claimed: disputed, against: [disputed] };

  for (const claimed of link ? [link, ...cutBy] : cutBy) {
    const against = stayed.find((circuit) => covers(circuit, claimed));
    if (against) return { cause: "stayed_on", claimed, against: [against] };
  }

  const fitsLink = (circuit) => covers(circuit, link) || covers(link, circuit);
  return link && telling.length > 0 && !telling.some(fitsLink)
    ? { cause: "lost_elsewhere", claimed: link, against: deepest(telling) }
    : null;
}

function verdictOf({ link, lost, lostOn, doubt, cutBy }) {
  if (doubt) return { kind: "in_doubt", breakers: cutBy };
  if (lostOn.length > 1) return { kind: "two_breakers", breakers: lostOn };
  if (lostOn.length === 1 && !isFeeder(lostOn[0])) return { kind: "confirmed", breakers: lostOn };
  if (link && !isFeeder(link)) return { kind: "not_tested", breakers: [link] };
  if (lostOn.length === 0 && lost.length > 0) return { kind: "not_tested", breakers: cutBy };
  const feeders = deepest(link ? [link, ...lostOn] : lostOn);
  return { kind: feeders.length > 0 ? "in_panel" : "unknown", breakers: feeders };
}

/**
 * A fixture's answer:
 * - `kind`: in_doubt, two_breakers, confirmed, not_tested, in_panel or unknown;
 * - `breakers`: those that it names, and `doubt`: why it is in doubt;
 * - `cutBy`: the deepest of its link and the breakers where it ever lost power;
 * - `lostOn`, the deepest where it lost power, and `stayedWith`, both without old observations.
 */
export function answerOf({ circuit: link, observations }, circuitById) {
  function circuitsWhere(saw, { current } = {}) {
    const circuits = [];
    for (const observation of observations) {
      const circuit = saw(observation) && circuitById.get(observation.circuitId);
      if (circuit && !(current && isOld(observation, circuit))) circuits.push(circuit);
    }
    return inFeedOrder(circuits);
  }
  const lost = circuitsWhere(lostPower);
  const lostLately = circuitsWhere(lostPower, { current: true });
  const cutBy = deepest(link ? [link, ...lost] : lost);
  const lostOn = deepest(lostLately);
  const doubt = doubtAbout({
    link,
    lost,
    cutBy,
    stayed: circuitsWhere(stayedOn),
    // An old loss of power cannot vouch for a link against a newer one.
    telling: lostLately.length > 0 ? lostLately : lost,
  });
  const stayedWith = circuitsWhere(stayedOn, { current: true });
  return { ...verdictOf({ link, lost, lostOn, doubt, cutBy }), doubt, cutBy, lostOn, stayedWith };
}

export const CUTS = "cuts";
export const RULED_OUT = "ruled out";
export const NOT_RULED_OUT = "not ruled out";

/** What switching `breaker` off does to a fixture, as far as the record goes. */
export function effectOn({ answer: { cutBy, doubt, lostOn, stayedWith } }, breaker) {
  if (cutBy.some((circuit) => covers(breaker, circuit))) return CUTS;
  if (doubt) return NOT_RULED_OUT;
  const coversBreaker = (circuit) => covers(circuit, breaker);
  const liesOutside = lostOn.length > 0 && !lostOn.some(coversBreaker);
  return liesOutside || stayedWith.some(coversBreaker) ? RULED_OUT : NOT_RULED_OUT;
}

/** The `fixtures` that any of `breakers` has `cut`, and the others that are still `possible`. */
export function atStake(fixtures, breakers) {
  const stakes = { cut: [], possible: [] };
  for (const fixture of fixtures) {
    const effects = breakers.map((breaker) => effectOn(fixture, breaker));
    if (effects.includes(CUTS)) stakes.cut.push(fixture);
    else if (effects.includes(NOT_RULED_OUT)) stakes.possible.push(fixture);
  }
  return stakes;
}

export const isConfirmed = ({ answer: { kind } }) =>
  kind === "confirmed" || kind === "two_breakers";

export const isSplitOutlet = ({ fedByBoth, answer }) => fedByBoth && answer.kind === "two_breakers";

/** A circuit's linked fixtures, and the split outlets whose other half it feeds. */
export const ownFixtures = ({ fixtures, alsoCuts }) => [
  ...fixtures,
  ...alsoCuts.filter(isSplitOutlet),
];

/** Every breaker that cuts one of `fixtures`, as effectOn would find them one by one. */
export function breakersCutting(fixtures) {
  const breakers = new Set(fixtures.flatMap(({ answer }) => answer.cutBy));
  // A Set's loop also visits what is added during it.
  for (const { panel } of breakers) if (panel.feeder) breakers.add(panel.feeder);
  return breakers;
}
