import { indexById } from "../collections.js";
import { warningsFor } from "./plan.js";

/** `roomId` while the fixtures without a room are showing. */
export const NO_ROOM = "none";

/** A breaker by value, so that a reminder can still name it after its circuit is deleted. */
export const breakerOf = ({ id, slotName, panel }) => ({
  circuitId: id,
  slotName,
  panelName: panel.name,
});

export const NOTHING_ENTERED = { ticks: [], result: null, note: "", link: true };

export const newDraft = (propertyId, startedAt) => ({
  propertyId,
  startedAt,
  step: 1,
  // The panel whose breakers step 1 offers first.
  panelId: null,
  // The circuit of steps 2 and 3, and the room open in step 2.
  circuitId: null,
  roomId: null,
  ...NOTHING_ENTERED,
  // Breakers that the user has yet to switch back on.
  off: [],
  // The prompt to switch a breaker off (see promptFor); `told` once the user has been asked to.
  next: null,
  // Where the user is leaving to: "list", "detail" or "summary".
  exit: null,
  // The last save, while it can be undone.
  receipt: null,
  passed: [],
  foundOff: [],
  warnedIds: [],
  addedIds: [],
  droppedSomething: false,
});

/** A circuit that has changed slot is another handle on the panel. */
export const isSameBreaker = (a, b) => a.circuitId === b.circuitId && a.slotName === b.slotName;

/** The reminders that stay when the prompt for the next breaker is dropped. */
export const stillOff = ({ off, next }) => (next?.wasOff ? [...off, next.wasOff] : off);

/** Every breaker that may be off. One that the user was asked to switch off is `unsure`. */
export const breakersMaybeOff = ({ off, next }) =>
  next?.told && !next.wasOff
    ? [...off, { ...next.breaker, unsure: true }]
    : stillOff({ off, next });

/**
 * A draft's `off` and `next` for the prompt to switch `breaker` off. If it is off already, the
 * prompt holds its reminder as `wasOff`, so that it is not asked for both on and off.
 */
export function promptFor(breaker, off, extras) {
  const wasOff = off.find((other) => isSameBreaker(other, breaker)) ?? null;
  return {
    off: off.filter((other) => other !== wasOff),
    next: { breaker, wasOff, ticks: [], warnedIds: [], told: false, ...extras },
  };
}

const stillThere = (house, ticks) =>
  ticks.filter(({ fixtureId }) => !fixtureId || house.fixtureById.has(fixtureId));

/** The last save while all of it is still on record, without questions that no longer apply. */
function currentReceipt(house, receipt) {
  if (!receipt) return null;
  const { circuitId, observationIds, entered, linkedElsewhere } = receipt;
  const stored = indexById(house.circuitById.get(circuitId).observations);
  const isWhole =
    observationIds.every((id) => stored.has(id)) &&
    stillThere(house, entered.ticks).length === entered.ticks.length;
  const isOpen = ({ id, from }) => house.fixtureById.get(id).circuitId === from;
  return isWhole ? { ...receipt, linkedElsewhere: linkedElsewhere.filter(isOpen) } : null;
}

/** The draft without whatever was deleted or given another slot since. Its reminders stay. */
export function reconcile(draft, house) {
  const { next, circuitId } = draft;
  const slotNow = (id) => house.circuitById.get(id)?.slotName;
  const inUse = [...stillOff(draft).filter((b) => b.circuitId === circuitId), next?.breaker];
  const isDeleted = [circuitId, next?.breaker.circuitId].some((id) => id && !slotNow(id));
  const hasMoved = inUse.some((used) => used && used.slotName !== slotNow(used.circuitId));
  if (isDeleted || hasMoved) {
    const off = breakersMaybeOff(draft);
    const { passed, foundOff, warnedIds } = draft;
    const kept = { off, passed, foundOff, warnedIds, exit: off.length > 0 ? "list" : null };
    return { ...newDraft(draft.propertyId, draft.startedAt), ...kept, droppedSomething: isDeleted };
  }

  const ticks = stillThere(house, draft.ticks);
  return {
    ...draft,
    ticks,
    step: draft.step === 3 && ticks.length === 0 ? 2 : draft.step,
    roomId: draft.roomId === NO_ROOM || house.roomById.has(draft.roomId) ? draft.roomId : null,
    receipt: currentReceipt(house, draft.receipt),
    next: next && { ...next, ticks: stillThere(house, next.ticks) },
    droppedSomething: ticks.length < draft.ticks.length,
  };
}

/** Which of the walkdown's pages a draft is on. Warnings come before any instruction to switch off. */
export function stageOf(house, draft) {
  if (draft.receipt?.linkedElsewhere.length > 0) return "relink";
  if (draft.next) {
    const circuit = house.circuitById.get(draft.next.breaker.circuitId);
    const { fixtures } = warningsFor(house, draft, circuit);
    const mustWarn = fixtures.some(({ id }) => !draft.next.warnedIds.includes(id));
    return mustWarn ? "warning" : "switchOff";
  }
  if (draft.exit) return draft.off.length > 0 ? "switchBack" : "finished";
  return ["circuit", "fixture", "result"][draft.step - 1];
}
