import { isGroupRound } from "../rules/find/findStage.js";
import { changesFor, roundKey } from "../rules/find/rounds.js";
import { asUnsure, breakerOf } from "../rules/walkdown/breakersOff.js";
import { stageOf } from "../rules/walkdown/stage.js";
import { offEntry, warningsFor } from "../rules/walkdown/warnings.js";
import { recordObservations } from "../services/observations.js";
import { breakersOff } from "./breakersOffSlice.js";
import { doubtLastStep, onWalk, saveWithDraft } from "./onWalk.js";
import { draftAfterSave, walkdown } from "./walkdownSlice.js";

const breakersOf = (house, circuits) => circuits.map((circuit) => breakerOf(house, circuit));

const entries = ({ house, round }, circuits, state) =>
  circuits.map((circuit) => offEntry(house, circuit, state, round.fixture));

export const agreeToRound = onWalk(({ house, round, dispatch }) => {
  const { cut, possible } = warningsFor(house, round.group);
  const fixtureIds = [...cut, ...possible].map(({ id }) => id);
  dispatch(
    walkdown.roundAgreed({ key: roundKey(round), isGroup: isGroupRound(round), fixtureIds }),
  );
});

export const skipRound = onWalk(({ house, round, dispatch }) =>
  dispatch(walkdown.breakersLeftOut(breakersOf(house, round.group))),
);

/** From here on, any handle that the round names may be either way. */
export const showRound = onWalk((walk) => {
  const { switchOn, switchOff } = changesFor(walk);
  walk.dispatch(breakersOff.noted([...asUnsure(switchOn), ...entries(walk, switchOff, "asked")]));
});

// Done with the answer, it spares the next round's page a second drawing.
const showRoundIfNext = onWalk(
  (walk) => stageOf(walk) === "findRound" && walk.dispatch(showRound()),
);

export const markFoundOff = onWalk(({ house, dispatch }, circuitIds) =>
  dispatch(
    breakersOff.noted(circuitIds.map((id) => offEntry(house, house.circuitById.get(id), "found"))),
  ),
);

export const forgetFoundOff = onWalk(({ foundOff, dispatch }) =>
  dispatch(breakersOff.backOn(foundOff)),
);

/** Only a loss of power with one breaker off alone is saved. Resolves to its receipt, if so. */
export const answerRound = onWalk((walk, result) => {
  const { house, round, dispatch, db } = walk;
  // “Not sure” may be about the handles as well, so it leaves their reminders as they are.
  const switchedOn = result === "not_sure" ? [] : changesFor(walk).switchOn;
  const draft = { ...walk.draft, assumedOn: [...walk.draft.assumedOn, switchedOn] };
  dispatch(breakersOff.noted(entries(walk, round.group, "off")));
  dispatch(breakersOff.backOn(switchedOn));
  dispatch(walkdown.assumed(draft.assumedOn));
  if (!round.isLast || result !== "lost_power") {
    dispatch(walkdown.roundAnswered({ breakers: breakersOf(house, round.group), result }));
    return void dispatch(showRoundIfNext());
  }
  const circuitId = round.group[0].id;
  const subjects = [{ fixtureId: round.fixture.id, result }];
  return saveWithDraft(
    walk,
    (receipt) =>
      draftAfterSave(
        { ...draft, circuitId, find: { ...draft.find, agreedFor: null } },
        { receipt, then: "done" },
      ),
    (after) => recordObservations(db, { circuitId, subjects, link: true }, after),
  );
});

export const stepBackInFind = onWalk(({ draft: { find }, dispatch }) => {
  if (find.rounds.length === 0) return void dispatch(walkdown.powerConfirmed(false));
  dispatch(doubtLastStep());
  dispatch(walkdown.answerTakenBack());
});
