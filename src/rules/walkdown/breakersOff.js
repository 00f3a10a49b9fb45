import * as v from "valibot";

import { readStoredJson } from "../records/storedJson.js";

// Breakers are held by value, so that a reminder can name one after its circuit or property is gone.

const name = (ifLost) => v.fallback(v.string(), ifLost);

export const breakerShape = v.object({
  propertyId: name(""),
  propertyName: name("another property"),
  circuitId: name(""),
  // Format 1 did not keep it.
  panelId: name(""),
  panelName: name("unknown"),
  slotName: v.string(),
});

/**
 * - `off`: the user said that they switched it off.
 * - `asked`: they were told to, and have not said.
 * - `found`: it was off already, so it is not theirs to switch on.
 */
const state = v.fallback(v.picklist(["off", "asked", "found"]), "asked");

const importantNames = v.fallback(v.array(v.string()), () => []);

// The important fixture whose breaker was being sought, which any breaker of a round may have cut.
const soughtName = v.fallback(v.nullable(v.string()), null);

export const entriesShape = v.array(
  v.object({ ...breakerShape.entries, state, importantNames, soughtName }),
);

export const readBreakersOff = (text) => readStoredJson(entriesShape, text) ?? [];

export const asUnsure = (breakers) => breakers.map((breaker) => ({ ...breaker, state: "asked" }));

export const breakerOf = (house, { id, slotName, panel }) => ({
  propertyId: house.id,
  propertyName: house.name,
  circuitId: id,
  panelId: panel.id,
  panelName: panel.name,
  slotName,
});

/** A circuit that has changed slot or panel is another handle. */
export const isSameBreaker = (a, b) =>
  a.circuitId === b.circuitId &&
  a.slotName === b.slotName &&
  (!a.panelId || !b.panelId || a.panelId === b.panelId);

/** The circuit that still stands where `breaker` was, if any. */
export function circuitAt(house, breaker) {
  const circuit = house?.circuitById.get(breaker.circuitId);
  return circuit && isSameBreaker(breakerOf(house, circuit), breaker) ? circuit : undefined;
}

export const isReminder = (breaker) => breaker.state !== "found";

export const isUnsure = (breaker) => breaker.state === "asked";
