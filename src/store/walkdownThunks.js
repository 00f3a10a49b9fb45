import { describeHouse } from "../rules/records/house.js";
import {
  breakerOf,
  breakersMaybeOff,
  newDraft,
  NOTHING_ENTERED,
  promptFor,
  reconcile,
} from "../rules/walkdown/draft.js";
import { recordObservations, undoObservations } from "../services/observations.js";
import { selectDraft, walkdown, walkdownSlice } from "./walkdownSlice.js";

/** The property's unfinished draft, or a new one that inherits another property's reminders. */
function draftFor(house, earlier, { properties }) {
  if (earlier?.propertyId === house.id) return reconcile(earlier, house);
  const propertyName = properties.get(earlier?.propertyId)?.name ?? "another property";
  const off = (earlier ? breakersMaybeOff(earlier) : []).map((breaker) => ({
    propertyName,
    ...breaker,
  }));
  return { ...newDraft(house.id, Date.now()), off, exit: off.length > 0 ? "list" : null };
}

function aimAt(draft, circuit, ticks) {
  const off = breakersMaybeOff(draft);
  const isUnderWay = draft.circuitId === circuit.id && !draft.next && off.length > 0;
  const retest = ticks.length > 0 && { ...NOTHING_ENTERED, ticks, step: 2 };
  if (isUnderWay) return { ...draft, exit: null, ...retest };
  return {
    ...draft,
    ...promptFor(breakerOf(circuit), off, { ticks, requested: true }),
    step: 1,
    circuitId: null,
    exit: null,
    receipt: null,
    ticks: [],
  };
}

/** Starts or resumes a property's walkdown; with `circuitId`, on that circuit with `ticks` ticked. */
export const openWalkdown =
  ({ propertyId, panelId, circuitId, ticks = [] }) =>
  (dispatch, getState, { db }) => {
    const house = describeHouse(db.records, propertyId);
    const draft = {
      ...draftFor(house, selectDraft(getState()), db.records),
      ...(panelId && { panelId }),
    };
    const circuit = house.circuitById.get(circuitId);
    dispatch(walkdown.opened(circuit ? aimAt(draft, circuit, ticks) : draft));
  };

/** `then` is "more", "done" or "nextBreaker", which goes on to `following`. */
export const saveResult =
  (then, following) =>
  async (dispatch, getState, { db }) => {
    const before = getState().walkdown;
    const { circuitId, ticks: subjects, result, note, link } = before.draft;
    const saved = (receipt) => walkdown.saved({ receipt, then, following });
    const receipt = await recordObservations(
      db,
      { circuitId, subjects, result, note, link },
      (made) => walkdownSlice.reducer(before, saved(made)).draft,
    );
    dispatch(saved(receipt));
    return receipt;
  };

export const undoSave =
  () =>
  async (dispatch, getState, { db }) => {
    const { receipt } = selectDraft(getState());
    await undoObservations(db, receipt);
    if (selectDraft(getState())?.receipt === receipt) dispatch(walkdown.undone());
  };
