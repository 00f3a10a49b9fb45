import { unique } from "../collections.js";

// These take the circuits and panels of a described house.

/**
 * Numbers the circuits depth first, so that those which one covers are the run from its `order` to
 * its `lastBelow`. A loop with its own stack, since a chain of sub-panels may be long.
 */
export function orderByFeed(panels) {
  const circuitsOf = (some) => some.flatMap(({ circuits }) => circuits).reverse();
  const waiting = circuitsOf(panels.filter(({ feeder }) => !feeder));
  const ordered = [];
  while (waiting.length > 0) {
    const circuit = waiting.pop();
    circuit.order = circuit.lastBelow = ordered.push(circuit);
    if (isFeeder(circuit)) waiting.push(...circuitsOf(circuit.feeds));
  }
  for (const {
    lastBelow,
    panel: { feeder },
  } of ordered.reverse()) {
    if (feeder) feeder.lastBelow = Math.max(feeder.lastBelow, lastBelow);
  }
}

export const isFeeder = ({ feeds }) => feeds.length > 0;

/** The circuit itself and every circuit on the sub-panels below it. */
export function withCircuitsBelow(circuit) {
  const circuits = [circuit];
  for (let index = 0; index < circuits.length; index += 1) {
    for (const panel of circuits[index].feeds) circuits.push(...panel.circuits);
  }
  return circuits;
}

/** A breaker covers itself and everything in the panels that it feeds. */
export const covers = (upper, lower) =>
  upper.order <= lower.order && lower.order <= upper.lastBelow;

export const inFeedOrder = (circuits) =>
  circuits.length < 2 ? [...circuits] : unique(circuits).sort((a, b) => a.order - b.order);

/** Those of `circuits` that cover none of the others. */
export const deepest = (circuits) =>
  inFeedOrder(circuits).filter((circuit, at, all) => !all[at + 1] || !covers(circuit, all[at + 1]));

/** The feeders that a panel's power comes through, nearest first. */
function feedersAbove(panel) {
  const feeders = [];
  for (let { feeder } = panel; feeder; { feeder } = feeder.panel) feeders.push(feeder);
  return feeders;
}

/** A feeder cannot stand on a panel that it supplies. */
export const canMoveTo = (circuit, { feeder }) => !feeder || !covers(circuit, feeder);

/** The feeders that supply only one of two panels. */
export function feedersCrossed(from, to) {
  const [left, joined] = [from, to].map((panel) => new Set(feedersAbove(panel)));
  return [...left, ...joined].filter((feeder) => left.has(feeder) !== joined.has(feeder));
}
