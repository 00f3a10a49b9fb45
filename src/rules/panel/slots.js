import { sortBy } from "../collections.js";

export const HALVES = ["A", "B"];

const otherHalf = (half) => (half === "A" ? "B" : "A");

export const isLeft = (slot) => slot % 2 === 1;

/** The slots that a circuit takes, each with its half or null. A quad's second pole flips halves. */
export const seatsOf = ({ startSlot, startHalf, poles }) =>
  Array.from({ length: poles }, (_, pole) => ({
    slot: startSlot + 2 * pole,
    half: startHalf && pole === 1 ? otherHalf(startHalf) : (startHalf ?? null),
  }));

export const seatName = ({ slot, half }) => `${slot}${half ?? ""}`;

export const slotName = (circuit) => seatsOf(circuit).map(seatName).join("/");

export const legOf = (panel, slot) =>
  panel.serviceType === "single_120" || Math.ceil(slot / 2) % 2 === 1 ? "L1" : "L2";

export const legsIn = (panel) => (panel.serviceType === "single_120" ? ["L1"] : ["L1", "L2"]);

export const legsOf = (panel, circuit) => seatsOf(circuit).map(({ slot }) => legOf(panel, slot));

export const lastSlotOf = (circuit) => seatsOf(circuit).at(-1).slot;

export const inSlotOrder = (circuits) =>
  sortBy(circuits, ({ startSlot, startHalf }) => startSlot * 2 + Number(startHalf === "B"));

/** The half slots that a circuit covers, by name. Overlap is checked on these. */
export const cellsOf = (circuit) =>
  seatsOf(circuit).flatMap(({ slot, half }) => (half ? [half] : HALVES).map((h) => slot + h));

export function circuitsInTheWay(circuit, circuits) {
  const wanted = new Set(cellsOf(circuit));
  return circuits.filter(
    (other) =>
      (!circuit.id || other.id !== circuit.id) &&
      Math.abs(other.startSlot - circuit.startSlot) <= 4 &&
      cellsOf(other).some((cell) => wanted.has(cell)),
  );
}

export const hasRoomFor = (panel, circuits, circuit) =>
  circuit.startSlot >= 1 &&
  lastSlotOf(circuit) <= panel.slotCount &&
  !(circuit.startHalf && circuit.poles === 3) &&
  circuitsInTheWay(circuit, circuits).length === 0;

/** `{ startSlot, startHalf }` of the next free place, or null when the panel is full. */
export function nextFreePosition(panel, circuits, poles) {
  const slots = Array.from({ length: panel.slotCount }, (_, index) => index + 1);
  const fillingLeftColumn = circuits.every(({ startSlot }) => isLeft(startSlot));
  const order = fillingLeftColumn ? sortBy(slots, (slot) => Number(!isLeft(slot))) : slots;
  const positions = [
    ...order.map((startSlot) => ({ startSlot, startHalf: null })),
    ...order.flatMap((startSlot) => HALVES.map((startHalf) => ({ startSlot, startHalf }))),
  ];
  return positions.find((position) => hasRoomFor(panel, circuits, { ...position, poles })) ?? null;
}

/** Where "add next" goes: the rest of a tandem or quad first, then the next free place. */
export function positionAfter(panel, circuits, { startSlot, startHalf, poles }) {
  const twin = startHalf && { startSlot, startHalf: otherHalf(startHalf) };
  return twin && hasRoomFor(panel, circuits, { ...twin, poles })
    ? twin
    : nextFreePosition(panel, circuits, poles);
}

/**
 * Moves the circuits in the way of `moved` into the place that it leaves.
 * Returns them at their new positions, or null when they do not fit there.
 */
export function planSwap(panel, circuits, moved) {
  const before = circuits.find(({ id }) => id === moved.id);
  const blockers = inSlotOrder(circuitsInTheWay(moved, circuits));
  if (!before || blockers.length === 0) return null;

  const settled = circuits.filter((circuit) => circuit !== before && !blockers.includes(circuit));
  if (!hasRoomFor(panel, settled, moved)) return null;
  settled.push(moved);

  const relocated = [];
  for (const blocker of blockers) {
    const exact = { startSlot: before.startSlot, startHalf: before.startHalf };
    const alike = seatsOf(before).map(({ slot }) => ({
      startSlot: slot,
      startHalf: blocker.startHalf,
    }));
    const placed = (blockers.length === 1 ? [exact, ...alike] : alike)
      .map((position) => ({ ...blocker, ...position }))
      .find((candidate) => hasRoomFor(panel, settled, candidate));
    if (!placed) return null;
    settled.push(placed);
    relocated.push(placed);
  }
  return relocated;
}
