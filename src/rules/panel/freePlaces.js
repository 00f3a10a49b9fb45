import { sortBy, unique } from "../collections.js";
import { inSameColumn, isInFirstColumn, slotsIn } from "./numbering.js";
import { HALVES, hasRoomFor, otherHalf, seatsOf } from "./slots.js";

// A position is `{ startSlot, startHalf }`.

/** By number, but the first column first while no circuit is in the second. */
function fillingOrder(panel, circuits) {
  const fillsOneColumn = circuits.every(({ startSlot }) => isInFirstColumn(panel, startSlot));
  return sortBy(slotsIn(panel), (slot) => Number(fillsOneColumn && !isInFirstColumn(panel, slot)));
}

function firstThatFits(panel, circuits, poles, slots) {
  const positions = [
    ...slots.map((startSlot) => ({ startSlot, startHalf: null })),
    ...slots.flatMap((startSlot) => HALVES.map((startHalf) => ({ startSlot, startHalf }))),
  ];
  return positions.find((position) => hasRoomFor(panel, circuits, { ...position, poles })) ?? null;
}

/** The next free position, or null when the panel is full. */
export const nextFreePosition = (panel, circuits, poles) =>
  firstThatFits(panel, circuits, poles, fillingOrder(panel, circuits));

/** The next free position beyond `slot`. Gaps that were left behind, in either column, come last. */
export function positionBeyond(panel, circuits, poles, slot) {
  const order = fillingOrder(panel, circuits);
  const across = circuits.filter(({ startSlot }) => !inSameColumn(panel, slot, startSlot));
  const filledAcross = Math.max(0, ...across.map(({ startSlot }) => startSlot));
  const onward = order
    .slice(order.indexOf(slot) + 1)
    .filter((next) => inSameColumn(panel, slot, next) || next > filledAcross);
  return firstThatFits(panel, circuits, poles, unique([...onward, ...order]));
}

/** An offered position stays while `poles` fit there. */
export function positionFor(panel, circuits, poles, offered) {
  if (!offered) return nextFreePosition(panel, circuits, poles);
  return hasRoomFor(panel, circuits, { ...offered, poles })
    ? offered
    : positionBeyond(panel, circuits, poles, offered.startSlot);
}

/**
 * What "add next" offers after `saved`, as a position with its `poles`: the rest of a tandem or
 * quad, or else a place further on for `poles`, or for one pole where only that fits.
 */
export function placeAfter(panel, circuits, saved, poles = saved.poles) {
  const halvesBeside = seatsOf(panel, saved)
    .filter(({ half }) => half)
    .map(({ slot, half }) => ({ startSlot: slot, startHalf: otherHalf(half), poles: 1 }));
  const twin = saved.startHalf ? [{ ...halvesBeside[0], poles: saved.poles }] : [];
  const rest = [...twin, ...halvesBeside].find((place) => hasRoomFor(panel, circuits, place));
  if (rest) return rest;

  for (const count of [poles, 1]) {
    const position = positionBeyond(panel, circuits, count, saved.startSlot);
    if (position) return { ...position, poles: count };
  }
  return null;
}
