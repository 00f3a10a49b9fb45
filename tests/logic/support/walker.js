import { describeHouse } from "../../../src/rules/records/house.js";
import { isReminder } from "../../../src/rules/walkdown/breakersOff.js";
import { stageOf, toSwitchOn } from "../../../src/rules/walkdown/stage.js";
import { maybeOffText, switchText } from "../../../src/rules/walkdown/walkdownText.js";
import { warningsFor } from "../../../src/rules/walkdown/warnings.js";
import { createAppStore } from "../../../src/store/appStore.js";
import { selectBreakersOff } from "../../../src/store/breakersOffSlice.js";
import { agreeToRound, answerRound } from "../../../src/store/findThunks.js";
import { selectWalk } from "../../../src/store/onWalk.js";
import { selectDraft, walkdown } from "../../../src/store/walkdownSlice.js";
import { goBack, STAGES } from "../../../src/store/walkdownStages.js";
import {
  answerRelink,
  chooseBreaker,
  confirmBackOn,
  confirmOff,
  confirmPowered,
  denyOff,
  findAlreadyOff,
  goAhead,
  leaveUnpowered,
  moveOn,
  openWalkdown,
  pause,
  saveNothingLost,
  saveResult,
  undoSave,
} from "../../../src/store/walkdownThunks.js";

/** Presses the walkdown's buttons, through the same actions and table of stages as its screens. */
export function createWalker({ db, propertyId }) {
  let store = createAppStore(db);

  const draft = () => selectDraft(store.getState());
  const walk = () => selectWalk(store.getState(), db);
  const stage = () => (draft() ? stageOf(walk()) : "closed");
  const reminded = () => selectBreakersOff(store.getState()).filter(isReminder);

  async function press(...actions) {
    for (const action of actions) await store.dispatch(action);
    const { onShow } = STAGES[stage()] ?? {};
    if (onShow) store.dispatch(onShow);
    if (stage() === "finished") store.dispatch(walkdown.closed());
  }

  return {
    draft,
    walk,
    stage,
    press,
    reminded,
    house: () => walk().house,
    circuit: () => walk().circuit,
    warnings: () => Object.values(warningsFor(walk().house, walk().circuit)).flat(),
    instruction: () => switchText(toSwitchOn(walk()), draft().next?.breaker),
    reminder: () => maybeOffText(describeHouse(db.records, propertyId), reminded()),

    open: (target) => press(openWalkdown({ propertyId, ...target })),
    choose: (id) => press(chooseBreaker(id)),
    goAhead: () => press(goAhead()),
    skip: () => press(moveOn()),
    switchedOff: () => press(confirmOff()),
    notSwitched: () => press(denyOff()),
    alreadyOff: () => press(findAlreadyOff()),
    leaveUnpowered: () => press(leaveUnpowered()),
    powered: () => press(confirmPowered()),
    tick: (...subjects) => press(walkdown.ticked(subjects), walkdown.entered({ step: 3 })),
    save: (result, then = "more") => press(walkdown.restChosen(result), saveResult(then)),
    nothingLost: () => press(saveNothingLost()),
    hasPower: () => press(walkdown.powerConfirmed(true)),
    agree: () => press(agreeToRound()),
    answer: (result) => press(answerRound(result)),
    undo: () => press(undoSave()),
    relink: (answer) => press(answerRelink(answer)),
    done: () => press(walkdown.leaving("detail")),
    back: () => press(goBack()),
    backOn: () => press(confirmBackOn()),
    leaveOff: () => press(pause()),

    /** Closes the app once its writes are done, and starts from what was stored. */
    async restart() {
      for (let settings; settings !== db.settings; await db.write(() => {})) ({ settings } = db);
      store = createAppStore(db);
    },
  };
}
