import { slotFurther } from "./numbering.js";
import { circuitsInTheWay, HALVES, hasRoomFor, inSlotOrder, seatsOf } from "./slots.js";

// Two ways to clear a circuit's place. Each returns the circuits that were in the way, as they
// will then stand, or null when it cannot be done.

/** Gives each blocker the first of `positionsFor(blocker)` that is free once `circuit` is in. */
function resettle(panel, circuits, circuit, positionsFor) {
  const blockers = inSlotOrder(circuitsInTheWay(panel, circuit, circuits));
  const settled = circuits.filter((other) => other.id !== circuit.id && !blockers.includes(other));
  if (blockers.length === 0 || !hasRoomFor(panel, settled, circuit)) return null;
  settled.push(circuit);

  for (const blocker of blockers) {
    const placed = positionsFor(blocker)
      .map((position) => ({ ...blocker, ...position }))
      .find((candidate) => hasRoomFor(panel, settled, candidate));
    if (!placed) return null;
    settled.push(placed);
  }
  return settled.slice(-blockers.length);
}

/** They take the place that `moved` leaves. A whole breaker stays whole, and a half a half. */
export function planSwap(panel, circuits, moved) {
  const before = circuits.find(({ id }) => id === moved.id);
  if (!before) return null;
  const left = seatsOf(panel, before);
  return resettle(panel, circuits, moved, (blocker) => {
    const { startHalf, poles } = blocker;
    const shifted = (rows) =>
      left.map(({ slot, half }) => ({
        startSlot: slotFurther(panel, slot, rows),
        startHalf: startHalf && (half ?? startHalf),
      }));
    // A wider neighbour only moves along, and so ends on the place that is left.
    const isOwn = ({ startSlot }) => seatsOf(panel, blocker).some(({ slot }) => slot === startSlot);
    return [...(poles > 1 ? shifted(1 - poles).filter(isOwn) : []), ...shifted(0)];
  });
}

/** Whole breakers become the halves beside `circuit`, for a tandem or quad that was missed. */
export const planHalving = (panel, circuits, circuit) =>
  resettle(panel, circuits, circuit, ({ startSlot, startHalf, poles }) => {
    const isTwin = poles === circuit.poles && startSlot === circuit.startSlot;
    return !startHalf && (poles === 1 || isTwin) ? HALVES.map((half) => ({ startHalf: half })) : [];
  });
