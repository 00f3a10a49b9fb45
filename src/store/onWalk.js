import { describeHouse } from "../rules/records/house.js";
import { asUnsure, isSameBreaker } from "../rules/walkdown/breakersOff.js";
import { walkOf } from "../rules/walkdown/stage.js";
import { breakersOff, selectBreakersOff } from "./breakersOffSlice.js";
import { selectDraft, walkdown } from "./walkdownSlice.js";

export function selectWalk(state, db) {
  const draft = selectDraft(state);
  return (
    draft && walkOf(describeHouse(db.records, draft.propertyId), draft, selectBreakersOff(state))
  );
}

/** Makes a thunk's creator out of `act({ ...walk, dispatch, db }, argument)`. */
export const onWalk =
  (act) =>
  (argument) =>
  (dispatch, getState, { db }) =>
    act({ ...selectWalk(getState(), db), dispatch, getState, db }, argument);

/** Commits `write(draftAfter)`, a service call, together with the draft that follows it. Resolves to its receipt. */
export async function saveWithDraft({ draft, dispatch, getState, db }, draftAfter, write) {
  let following;
  const end = (next) => getState().walkdown.saving && dispatch(walkdown.saveEnded(next));
  // Ending as the commit is announced draws the new records and the next page in one pass.
  const stopListening = db.subscribe(() => following && end(following));
  dispatch(walkdown.saveStarted());
  try {
    return await write((receipt) => (following = draftAfter(receipt)));
  } finally {
    stopListening();
    end(draft);
  }
}

/**
 * A step that is taken back no longer shows that the user switched anything on before it, nor in a
 * search that they switched anything off.
 */
export const doubtLastStep = onWalk(({ draft: { assumedOn, find }, off, foundOff, dispatch }) => {
  const isNoted = (breaker) => [...off, ...foundOff].some((other) => isSameBreaker(breaker, other));
  const cleared = (assumedOn.at(-1) ?? []).filter((breaker) => !isNoted(breaker));
  dispatch(breakersOff.noted(asUnsure(find ? [...off, ...cleared] : cleared)));
  dispatch(walkdown.assumed(assumedOn.slice(0, -1)));
});
