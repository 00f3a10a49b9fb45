import { createSlice } from "@reduxjs/toolkit";

import { subjectKey } from "../rules/evidence/status.js";
import {
  breakersMaybeOff,
  isSameBreaker,
  NOTHING_ENTERED,
  promptFor,
  stillOff,
} from "../rules/walkdown/draft.js";

const isTicked = (draft, subject) =>
  draft.ticks.some((tick) => subjectKey(tick) === subjectKey(subject));

function tick(draft, subjects) {
  draft.ticks.push(...subjects.filter((subject) => !isTicked(draft, subject)));
}

function untick(draft, subjects) {
  const keys = new Set(subjects.map(subjectKey));
  draft.ticks = draft.ticks.filter((subject) => !keys.has(subjectKey(subject)));
}

function putCircuitAway(draft) {
  Object.assign(draft, NOTHING_ENTERED, { step: 1, circuitId: null, receipt: null, addedIds: [] });
}

const dropPrompt = (draft) => Object.assign(draft, { off: stillOff(draft), next: null });

// Backing out says nothing about the breaker that was asked for, so it gets a reminder too.
const abandonPrompt = (draft) => Object.assign(draft, { off: breakersMaybeOff(draft), next: null });

function forgetFoundOff(draft, { circuitId }) {
  draft.foundOff = draft.foundOff.filter((id) => id !== circuitId);
}

/** Asks for `breaker` next, or with none left heads for the summary. */
function headFor(draft, breaker) {
  dropPrompt(draft);
  if (breaker) Object.assign(draft, promptFor(breaker, draft.off));
  draft.exit = breaker ? null : "summary";
}

function moveOn(draft, breaker) {
  draft.passed.push(draft.next?.breaker.circuitId ?? draft.circuitId);
  headFor(draft, breaker);
}

// Each changes the draft that rules/walkdownDraft.js describes.
const draftChanges = {
  breakerChosen(draft, breaker) {
    forgetFoundOff(draft, breaker);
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
    forgetFoundOff(draft, breaker);
    const { circuitId } = breaker;
    Object.assign(draft, {
      step: 2,
      circuitId,
      roomId,
      ticks,
      off: [breaker],
      next: null,
      droppedSomething: false,
    });
  },
  movedOn: moveOn,
  foundAlreadyOff(draft, following) {
    // In steps 2 and 3, the breaker under test comes first.
    const found = draft.next?.breaker ?? draft.off[0];
    forgetFoundOff(draft, found);
    draft.foundOff.push(found.circuitId);
    dropPrompt(draft);
    draft.off = draft.off.filter((breaker) => !isSameBreaker(breaker, found));
    if (draft.circuitId === found.circuitId) putCircuitAway(draft);
    headFor(draft, following);
  },
  promptCancelled(draft) {
    const reminder = breakersMaybeOff(draft).length > 0 ? "list" : null;
    // A walkdown opened on one circuit goes back to where it was opened.
    const exit = draft.next?.requested ? "summary" : reminder;
    abandonPrompt(draft);
    draft.exit = draft.circuitId ? null : exit;
  },
  leaving: (draft, exit) => void (draft.exit = exit),
  switchedBackOn(draft) {
    draft.off = [];
    if (draft.exit !== "list") return;
    putCircuitAway(draft);
    draft.exit = null;
  },

  tickToggled: (draft, subject) => (isTicked(draft, subject) ? untick : tick)(draft, [subject]),
  ticked: tick,
  fixtureAdded(draft, fixtureId) {
    draft.addedIds.push(fixtureId);
    tick(draft, [{ fixtureId }]);
  },
  unticked: untick,
  entered: (draft, fields) => void Object.assign(draft, fields),

  saved(draft, { receipt, then, following }) {
    const { ticks, note, link } = draft;
    Object.assign(draft, NOTHING_ENTERED, {
      step: 2,
      receipt: { ...receipt, entered: { ticks, note, link } },
    });
    if (then === "done") draft.exit = "detail";
    if (then === "nextBreaker") moveOn(draft, following);
  },
  relinkAnswered({ receipt }, { id, moved }) {
    if (moved) receipt.relinked.push(...receipt.linkedElsewhere.filter((asked) => asked.id === id));
    receipt.linkedElsewhere = receipt.linkedElsewhere.filter((asked) => asked.id !== id);
  },
  relinkDismissed({ receipt }) {
    receipt.linkedElsewhere = [];
  },
  undone(draft) {
    const { ticks, note, link } = draft.receipt.entered;
    tick(draft, ticks);
    abandonPrompt(draft);
    draft.passed = draft.passed.filter((id) => id !== draft.circuitId);
    Object.assign(draft, {
      note,
      link,
      result: null,
      step: 3,
      receipt: null,
      exit: null,
    });
  },
};

export const walkdownSlice = createSlice({
  name: "walkdown",
  initialState: { draft: null, keepFailed: false },
  reducers: {
    ...Object.fromEntries(
      Object.entries(draftChanges).map(([name, change]) => [
        name,
        (state, { payload }) => void (state.draft && change(state.draft, payload)),
      ]),
    ),
    opened: (state, { payload }) => void (state.draft = payload),
    closed: (state) => void (state.draft = null),
    keepTried: (state, { payload }) => void (state.keepFailed = payload.failed),
  },
});

export const walkdown = walkdownSlice.actions;

export const selectDraft = (state) => state.walkdown.draft;
