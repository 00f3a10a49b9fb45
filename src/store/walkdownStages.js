import { stageOf } from "../rules/walkdown/stage.js";
import { walkdown } from "./walkdownSlice.js";
import { pause, selectWalk, showInstruction } from "./walkdownThunks.js";

const PROMPT = { back: walkdown.promptCancelled() };

/**
 * What each page of the walkdown does besides its buttons: `back` for the header's button, the
 * hardware button and the swipe, and `onShow` as it appears.
 */
export const STAGES = {
  circuit: { back: walkdown.leaving("summary") },
  fixture: { back: walkdown.leaving("list") },
  result: { back: walkdown.entered({ step: 2 }) },
  relink: { back: walkdown.relinkDismissed() },
  didYouSwitch: PROMPT,
  foundOff: PROMPT,
  warning: PROMPT,
  switchOff: { ...PROMPT, onShow: showInstruction() },
  switchBack: { back: pause() },
};

/** Returns whether there was no page to go back to, so that the walkdown is to be left as it is. */
export const goBack =
  () =>
  (dispatch, getState, { db }) => {
    const walk = selectWalk(getState(), db);
    const stage = stageOf(walk);
    dispatch(STAGES[stage].back);
    return stage === "switchBack" && !walk.draft.circuitId;
  };
