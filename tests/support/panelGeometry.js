// Where slots lie, worked out again so that the app's own arithmetic is not its own judge.

export const LAYOUTS = ["odd_even", "down_columns"].flatMap((numbering) =>
  [false, true].map((upsideDown) => ({ numbering, upsideDown })),
);

export const slotsOf = ({ slotCount }) =>
  Array.from({ length: slotCount }, (_, index) => index + 1);

/** The slots of the column that starts with 1, and of the other. */
export function columnsOf(panel) {
  const isInFirst = (slot) =>
    panel.numbering === "odd_even" ? slot % 2 === 1 : slot <= panel.slotCount / 2;
  return [true, false].map((first) => slotsOf(panel).filter((slot) => isInFirst(slot) === first));
}

/** The half slots of each side as it hangs, top to bottom. */
export function sidesOf(panel) {
  const sides = columnsOf(panel).map((slots) => slots.flatMap((slot) => [`${slot}A`, `${slot}B`]));
  const [left, right] = panel.upsideDown ? sides.map((side) => side.reverse()).reverse() : sides;
  return { left, right };
}

/** A pole that is off the panel or past its column has halves that no panel has. */
export function halvesTaken(panel, { startSlot, startHalf, poles }) {
  const column = columnsOf(panel).find((slots) => slots.includes(startSlot)) ?? [];
  const slots = [0, 1, 2].slice(0, poles).map((pole) => column[column.indexOf(startSlot) + pole]);
  if (!startHalf) return slots.flatMap((slot) => [`${slot}A`, `${slot}B`]);
  return slots.map((slot, pole) => `${slot}${(startHalf === "A" ? "AB" : "BA")[pole]}`);
}
