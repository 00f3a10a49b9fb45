import { sortBy } from "../collections.js";
import { drawnPlace, inSameColumn, legOf, slotFurther } from "./numbering.js";

export const HALVES = ["A", "B"];

export const otherHalf = (half) => (half === "A" ? "B" : "A");

/** The slots that a circuit takes, each with its half or null. A quad's second pole flips halves. */
export const seatsOf = (panel, { startSlot, startHalf, poles }) =>
  Array.from({ length: poles }, (_, pole) => ({
    slot: slotFurther(panel, startSlot, pole),
    half: startHalf && pole === 1 ? otherHalf(startHalf) : (startHalf ?? null),
  }));

export const startSeat = ({ startSlot, startHalf }) => ({ slot: startSlot, half: startHalf });

export const seatName = ({ slot, half }) => `${slot}${half ?? ""}`;

export const slotName = (panel, circuit) => seatsOf(panel, circuit).map(seatName).join("/");

export const legsOf = (panel, circuit) =>
  seatsOf(panel, circuit).map(({ slot }) => legOf(panel, slot));

export const lastSlotOf = (panel, { startSlot, poles }) => slotFurther(panel, startSlot, poles - 1);

export const inSlotOrder = (circuits) =>
  sortBy(circuits, ({ startSlot, startHalf }) => startSlot * 2 + Number(startHalf === "B"));

/** The half slots that a circuit covers, by name. Overlap is checked on these. */
export const cellsOf = (panel, circuit) =>
  seatsOf(panel, circuit).flatMap(({ slot, half }) =>
    (half ? [half] : HALVES).map((h) => slot + h),
  );

export function circuitsInTheWay(panel, circuit, circuits) {
  const wanted = new Set(cellsOf(panel, circuit));
  const last = lastSlotOf(panel, circuit);
  return circuits.filter(
    (other) =>
      (!circuit.id || other.id !== circuit.id) &&
      other.startSlot <= last &&
      lastSlotOf(panel, other) >= circuit.startSlot &&
      cellsOf(panel, other).some((cell) => wanted.has(cell)),
  );
}

/** Whether every pole is on the panel, and in one column. */
export function liesWithin(panel, circuit) {
  const last = lastSlotOf(panel, circuit);
  return (
    circuit.startSlot >= 1 &&
    last <= panel.slotCount &&
    inSameColumn(panel, circuit.startSlot, last)
  );
}

export const hasRoomFor = (panel, circuits, circuit) =>
  liesWithin(panel, circuit) &&
  !(circuit.startHalf && circuit.poles === 3) &&
  circuitsInTheWay(panel, circuit, circuits).length === 0;

/** Whether a circuit is drawn in another place once its panel `before` has become `after`. */
export function isRedrawn(before, after, circuit) {
  const [was, is] = [before, after].map((panel) => drawnPlace(panel, startSeat(circuit)));
  return was.left !== is.left || was.top !== is.top;
}
