import { warningsFor } from "./walkdownPlan.js";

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
  // The breaker about to be switched off; `told` once the user has been asked to.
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

/** Every breaker that may be off. One that the user was asked to switch off is `unsure`. */
export const breakersMaybeOff = ({ off, next }) =>
  next?.told ? [...off, { ...next.breaker, unsure: true }] : off;

/** The draft without whatever was deleted since. Its reminders stay. */
export function reconcile(draft, house) {
  const exists = (circuitId) => !circuitId || house.circuitById.has(circuitId);
  if (!exists(draft.circuitId) || !exists(draft.next?.breaker.circuitId)) {
    const off = breakersMaybeOff(draft);
    const { passed, foundOff, warnedIds } = draft;
    const kept = { off, passed, foundOff, warnedIds, exit: off.length > 0 ? "list" : null };
    return { ...newDraft(draft.propertyId, draft.startedAt), ...kept, droppedSomething: true };
  }

  const stillThere = (ticks) =>
    ticks.filter(({ fixtureId }) => !fixtureId || house.fixtureById.has(fixtureId));
  const ticks = stillThere(draft.ticks);
  const { receipt, next } = draft;
  const canUndo =
    receipt &&
    stillThere(receipt.entered.ticks).length === receipt.entered.ticks.length &&
    receipt.linkedElsewhere.every(({ from }) => exists(from));
  return {
    ...draft,
    ticks,
    step: draft.step === 3 && ticks.length === 0 ? 2 : draft.step,
    roomId: draft.roomId === NO_ROOM || house.roomById.has(draft.roomId) ? draft.roomId : null,
    receipt: canUndo ? receipt : null,
    next: next && { ...next, ticks: stillThere(next.ticks) },
    droppedSomething: ticks.length < draft.ticks.length,
  };
}

/** Which of the walkdown's pages a draft is on. Warnings come before any instruction to switch off. */
export function stageOf(house, draft) {
  if (draft.receipt?.linkedElsewhere.length > 0) return "relink";
  if (draft.next) {
    const circuit = house.circuitById.get(draft.next.breaker.circuitId);
    const mustWarn = !draft.next.told && warningsFor(house, draft, circuit).fixtures.length > 0;
    return mustWarn ? "warning" : "switchOff";
  }
  if (draft.exit) return draft.off.length > 0 ? "switchBack" : "finished";
  return ["circuit", "fixture", "result"][draft.step - 1];
}
