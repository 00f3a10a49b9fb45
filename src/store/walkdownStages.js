import { stageOf } from "../rules/walkdown/stage.js";
import { showRound, stepBackInFind } from "./findThunks.js";
import { selectWalk } from "./onWalk.js";
import { walkdown } from "./walkdownSlice.js";
import { leaveFixtureStep, pause, showInstruction } from "./walkdownThunks.js";

const PROMPT = { back: walkdown.promptCancelled() };
const IN_FIND = { back: stepBackInFind() };

/**
 * What each page of the walkdown does besides its buttons: `back` for the header's button, the
 * hardware button and the swipe, and `onShow` as it appears.
 */
export const STAGES = {
  circuit: { back: walkdown.leaving("summary") },
  fixture: { back: leaveFixtureStep() },
  result: { back: walkdown.entered({ step: 2 }) },
  relink: { back: walkdown.relinkDismissed() },
  didYouSwitch: PROMPT,
  foundOff: PROMPT,
  warning: PROMPT,
  switchOff: { ...PROMPT, onShow: showInstruction() },
  switchBack: { back: pause() },
  findStart: { back: walkdown.leaving("summary") },
  findWarning: IN_FIND,
  findRound: { ...IN_FIND, onShow: showRound() },
  findRepeat: IN_FIND,
  findExhausted: IN_FIND,
};

/** Returns whether there was no page to go back to, so that the walkdown is to be left as it is. */
export const goBack =
  () =>
  (dispatch, getState, { db }) => {
    const walk = selectWalk(getState(), db);
    const stage = stageOf(walk);
    dispatch(STAGES[stage].back);
    const { find, receipt, circuitId } = walk.draft;
    return stage === "switchBack" && (find ? Boolean(receipt) || !find.hasPower : !circuitId);
  };
