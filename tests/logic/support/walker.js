import { describeHouse } from "../../../src/rules/records/house.js";
import { breakerOf, breakersMaybeOff, stageOf } from "../../../src/rules/walkdown/draft.js";
import { nextToTest, warningsFor } from "../../../src/rules/walkdown/plan.js";
import { maybeOffText, switchText } from "../../../src/rules/walkdown/walkdownText.js";
import { linkFixtures } from "../../../src/services/fixtures.js";
import { createAppStore } from "../../../src/store/appStore.js";
import { selectDraft, walkdown } from "../../../src/store/walkdownSlice.js";
import { openWalkdown, saveResult, undoSave } from "../../../src/store/walkdownThunks.js";

const BACK = {
  circuit: walkdown.leaving("summary"),
  fixture: walkdown.leaving("list"),
  result: walkdown.entered({ step: 2 }),
  relink: walkdown.relinkDismissed(),
};

/** Drives the store as the walkdown's screens do: one method for each button. */
export function createWalker({ db, propertyId }) {
  let store = createAppStore(db);

  const draft = () => selectDraft(store.getState());
  const house = () => describeHouse(db.records, draft().propertyId);
  const stage = () => (draft() ? stageOf(house(), draft()) : "closed");
  const circuit = () =>
    house().circuitById.get(draft().next?.breaker.circuitId ?? draft().circuitId);
  const warnings = () => warningsFor(house(), draft(), circuit());
  const warned = () => walkdown.warned(warnings().fixtures.map(({ id }) => id));
  function following(foundOff = []) {
    const state = { ...draft(), foundOff: [...draft().foundOff, ...foundOff] };
    const next = nextToTest(house(), state, circuit());
    return next ? breakerOf(next) : null;
  }

  async function press(...actions) {
    for (const action of actions) await store.dispatch(action);
    // What the screens' effects do once the new stage shows.
    if (stage() === "switchOff") store.dispatch(walkdown.toldToSwitch());
    if (stage() === "finished") store.dispatch(walkdown.closed());
  }

  return {
    draft,
    house,
    stage,
    circuit,
    warnings,
    press,
    instruction: () => switchText(draft().off, draft().next?.breaker),
    reminded: () => (draft() ? breakersMaybeOff(draft()) : []),
    reminder: () => maybeOffText(breakersMaybeOff(draft())),

    open: (target) => press(openWalkdown({ propertyId, ...target })),
    choose: (id) => press(walkdown.breakerChosen(breakerOf(house().circuitById.get(id)))),
    goAhead: () => press(warned(), walkdown.toldToSwitch()),
    skip: () => press(...(stage() === "warning" ? [warned()] : []), walkdown.movedOn(following())),
    switchedOff: () => press(walkdown.switchedOff(null)),
    alreadyOff: () => press(walkdown.foundAlreadyOff(following([circuit().id]))),
    tick: (...subjects) => press(walkdown.ticked(subjects), walkdown.entered({ step: 3 })),
    save: (result, then = "more") =>
      press(walkdown.entered({ result }), saveResult(then, following())),
    undo: () => press(undoSave()),
    async relink(moved) {
      const { circuitId, linkedElsewhere } = draft().receipt;
      const [{ id }] = linkedElsewhere;
      if (moved) await linkFixtures(db, [id], circuitId);
      await press(walkdown.relinkAnswered({ id, moved }));
    },
    done: () => press(walkdown.leaving("detail")),
    back: () => press(BACK[stage()] ?? walkdown.promptCancelled()),
    backOn: () => press(walkdown.switchedBackOn()),
    leaveOff: () => press(...(draft().circuitId ? [walkdown.promptCancelled()] : [])),

    /** Closes the app once its queued writes are done, and starts from what was stored. */
    async restart() {
      await db.write(() => {});
      store = createAppStore(db);
    },
  };
}
