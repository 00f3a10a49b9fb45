import { createSlice } from "@reduxjs/toolkit";

import { subjectKey } from "../rules/evidence/observations.js";
import { NOTHING_ENTERED, promptFor } from "../rules/walkdown/draft.js";
import { findChanges } from "./findChanges.js";

const tickOf = (draft, subject) =>
  draft.ticks.find((tick) => subjectKey(tick) === subjectKey(subject));

/** A subject that comes with a `result` gets it; one without keeps what it has. */
function tick(draft, subjects) {
  for (const { result = null, ...subject } of subjects) {
    const earlier = tickOf(draft, subject);
    if (!earlier) draft.ticks.push({ ...subject, result, withRest: false });
    else if (result) Object.assign(earlier, { result, withRest: false });
  }
}

/** Whether a tick has no result of its own. */
export const isAmongRest = ({ result, withRest }) => !result || withRest;

function untick(draft, subjects) {
  const keys = new Set(subjects.map(subjectKey));
  draft.ticks = draft.ticks.filter((subject) => !keys.has(subjectKey(subject)));
}

function putCircuitAway(draft) {
  Object.assign(draft, NOTHING_ENTERED, { step: 1, circuitId: null, receipt: null, addedIds: [] });
}

function forgetFoundOff(draft, circuitIds) {
  draft.foundOff = draft.foundOff.filter((id) => !circuitIds.includes(id));
}

/** Asks for `breaker` next, or with none left heads for the summary. */
function headFor(draft, breaker) {
  draft.next = breaker && promptFor(breaker);
  draft.exit = breaker ? null : "summary";
}

function moveOn(draft, breaker) {
  draft.passed.push(draft.next?.breaker.circuitId ?? draft.circuitId);
  headFor(draft, breaker);
}

export function draftAfterSave(draft, { receipt, then, following }) {
  const { ticks, note, link } = draft;
  const saved = {
    ...draft,
    ...NOTHING_ENTERED,
    step: 2,
    passed: [...draft.passed],
    savedIds: [...draft.savedIds, ...receipt.observationIds, ...receipt.emptyTestIds],
    receipt: { ...receipt, entered: { ticks, note, link } },
  };
  if (then === "done") saved.exit = "detail";
  if (then === "nextBreaker") moveOn(saved, following);
  return saved;
}

// Each changes the draft that rules/walkdown/draft.js describes.
const draftChanges = {
  breakerChosen(draft, breaker) {
    draft.droppedSomething = false;
    headFor(draft, breaker);
  },
  warned(draft, fixtureIds) {
    draft.warnedIds.push(...fixtureIds);
    draft.next.warnedIds.push(...fixtureIds);
  },
  toldToSwitch: (draft) => void (draft.next.told = true),
  switchedOff(draft, roomId) {
    const { breaker, ticks } = draft.next;
    putCircuitAway(draft);
    const { circuitId } = breaker;
    Object.assign(draft, {
      step: 2,
      circuitId,
      roomId,
      ticks,
      next: null,
      droppedSomething: false,
    });
  },
  assumed: (draft, steps) => void (draft.assumedOn = steps),
  movedOn: moveOn,
  foundAlreadyOff(draft, { circuitIds, following }) {
    forgetFoundOff(draft, circuitIds);
    draft.foundOff.push(...circuitIds);
    if (circuitIds.includes(draft.circuitId)) putCircuitAway(draft);
    headFor(draft, following);
  },
  foundPowered: forgetFoundOff,
  promptCancelled(draft) {
    // A walkdown opened on one circuit goes back to where it was opened.
    draft.exit = draft.next?.requested ? "summary" : null;
    draft.next = null;
  },
  leaving: (draft, exit) => void (draft.exit = exit),
  switchedBackOn(draft) {
    if (draft.exit !== "list") return;
    putCircuitAway(draft);
    draft.exit = null;
  },

  tickToggled: (draft, subject) => (tickOf(draft, subject) ? untick : tick)(draft, [subject]),
  ticked: tick,
  fixtureAdded(draft, subject) {
    draft.addedIds.push(subject.fixtureId);
    tick(draft, [subject]);
  },
  restChosen(draft, result) {
    for (const one of draft.ticks.filter(isAmongRest))
      Object.assign(one, { result, withRest: true });
  },
  unticked: untick,
  entered: (draft, fields) => void Object.assign(draft, fields),

  noteTyped: (draft, note) => void (draft.note = note),

  relinkAnswered({ receipt }, { id, answer }) {
    if (answer === "both") receipt.markedBoth.push(id);
    if (answer === "move")
      receipt.relinked.push(...receipt.linkedElsewhere.filter((asked) => asked.id === id));
    receipt.linkedElsewhere = receipt.linkedElsewhere.filter((asked) => asked.id !== id);
  },
  relinkDismissed({ receipt }) {
    receipt.linkedElsewhere = [];
  },
  undone(draft) {
    const { ticks, note, link } = draft.receipt.entered;
    draft.passed = draft.passed.filter((id) => id !== draft.circuitId);
    if (draft.find) putCircuitAway(draft);
    Object.assign(draft, {
      // A result given to all at once is the likeliest slip, so it is asked for again.
      ticks: ticks.map((one) => (one.withRest ? { ...one, result: null } : one)),
      note,
      link,
      step: draft.find ? 1 : 2 + Number(ticks.length > 0),
      receipt: null,
      next: null,
      exit: null,
    });
  },
};

export const walkdownSlice = createSlice({
  name: "walkdown",
  initialState: { draft: null, saving: false, keepFailed: false },
  reducers: {
    ...Object.fromEntries(
      Object.entries({ ...draftChanges, ...findChanges }).map(([name, change]) => [
        name,
        (state, { payload }) => void (state.draft && !state.saving && change(state.draft, payload)),
      ]),
    ),
    opened: (state, { payload }) => void (state.draft = payload),
    closed: (state) => void (state.draft = null),
    saveStarted: (state) => void (state.saving = true),
    saveEnded: (state, { payload: draft }) => ({ ...state, draft, saving: false }),
    keepTried: (state, { payload }) => void (state.keepFailed = payload.failed),
  },
});

export const walkdown = walkdownSlice.actions;

export const selectDraft = (state) => state.walkdown.draft;

export const selectTick = (state, subject) =>
  state.walkdown.draft && tickOf(state.walkdown.draft, subject);

const NO_TICKS = [];

export const selectTicks = (state) => selectDraft(state)?.ticks ?? NO_TICKS;
