import { indexById } from "../collections.js";
import { NO_ROOM } from "../rooms/fixtures.js";
import { breakerOf, circuitAt } from "./breakersOff.js";
import { newDraft, NOTHING_ENTERED, promptFor } from "./draft.js";
import { roomToOpen } from "./plan.js";

const stillThere = (house, ticks) =>
  ticks.filter(({ fixtureId }) => !fixtureId || house.fixtureById.has(fixtureId));

/** The last save while all of it is still on record, without questions that no longer apply. */
function currentReceipt(house, { receipt, circuitId }) {
  if (!receipt || receipt.circuitId !== circuitId) return null;
  const { observationIds, emptyTestIds, entered, linkedElsewhere } = receipt;
  const { observations, emptyTests } = house.circuitById.get(circuitId);
  const stored = indexById([...observations, ...emptyTests]);
  const isWhole =
    [...observationIds, ...emptyTestIds].every((id) => stored.has(id)) &&
    stillThere(house, entered.ticks).length === entered.ticks.length;
  const isOpen = ({ id, from }) => house.fixtureById.get(id)?.circuitId === from;
  return isWhole ? { ...receipt, linkedElsewhere: linkedElsewhere.filter(isOpen) } : null;
}

/** Back at step 1, with only what the walk as a whole has done. */
const fromTheList = ({ propertyId, savedIds, passed, foundOff }) => ({
  ...newDraft(propertyId),
  savedIds,
  passed,
  foundOff,
});

/** A search goes on only while its fixture is there, and its answers only while their handles are. */
function resumedFind(draft, house, receipt) {
  const { find } = draft;
  if (!house.fixtureById.has(find.fixtureId))
    return { ...fromTheList(draft), droppedSomething: true };
  const isWhole = find.rounds.every(({ breakers }) =>
    breakers.every((breaker) => circuitAt(house, breaker)),
  );
  return {
    ...draft,
    receipt,
    exit: receipt && draft.exit,
    warnedIds: [],
    find: { ...find, rounds: isWhole ? find.rounds : [], groupsAgreed: false, agreedFor: null },
    droppedSomething: !isWhole,
  };
}

/**
 * A draft as it is picked up again, without whatever was deleted or given another slot since.
 * The user may have done anything meanwhile, so no consent or instruction carries over.
 */
export function resumed(draft, house, off) {
  const { next, circuitId } = draft;
  const isStillOff = off.some((b) => b.circuitId === circuitId && circuitAt(house, b));
  if ((circuitId && !isStillOff) || (next && !circuitAt(house, next.breaker))) {
    return { ...fromTheList(draft), droppedSomething: true };
  }

  if (draft.find) return resumedFind(draft, house, currentReceipt(house, draft));

  const ticks = stillThere(house, draft.ticks);
  return {
    ...draft,
    ticks,
    step: draft.step === 3 && ticks.length === 0 ? 2 : draft.step,
    roomId: draft.roomId === NO_ROOM || house.roomById.has(draft.roomId) ? draft.roomId : null,
    receipt: currentReceipt(house, draft),
    next:
      next &&
      promptFor(next.breaker, { requested: next.requested, ticks: stillThere(house, next.ticks) }),
    warnedIds: [],
    droppedSomething: ticks.length < draft.ticks.length,
  };
}

/** The draft turned to one circuit, with `ticks` in place of any that it has. */
export function aimedAt(draft, house, circuit, ticks) {
  const next = promptFor(breakerOf(house, circuit), { ticks, requested: true });
  if (draft.circuitId === circuit.id && !draft.next) {
    const retest = ticks.length > 0 && {
      ...NOTHING_ENTERED,
      ticks: next.ticks,
      step: 2,
      roomId: roomToOpen(house, circuit, ticks),
    };
    return { ...draft, exit: null, ...retest };
  }
  return { ...fromTheList(draft), panelId: draft.panelId, next };
}
