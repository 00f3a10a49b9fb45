// These take the circuits and panels of a described house.

/** The breakers that a circuit's power passes through, nearest first. */
export function feedersAbove(circuit) {
  const feeders = [];
  for (let feeder = circuit.panel.feeder; feeder; feeder = feeder.panel.feeder) {
    feeders.push(feeder);
  }
  return feeders;
}

/** The circuit itself and every circuit on the sub-panels below it. */
export function withCircuitsBelow(circuit) {
  const circuits = [circuit];
  for (let index = 0; index < circuits.length; index += 1) {
    for (const panel of circuits[index].feeds) circuits.push(...panel.circuits);
  }
  return circuits;
}

/** Whether switching `upper` off also cuts `lower`. */
export const cuts = (upper, lower) => upper === lower || feedersAbove(lower).includes(upper);

export const onOneFeed = (a, b) => cuts(a, b) || cuts(b, a);
