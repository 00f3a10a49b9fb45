import { isGroupRound } from "../rules/find/findStage.js";
import { changesFor, roundKey } from "../rules/find/rounds.js";
import { breakerOf } from "../rules/walkdown/breakersOff.js";
import { offEntry, warningsFor } from "../rules/walkdown/warnings.js";
import { recordObservations } from "../services/observations.js";
import { breakersOff } from "./breakersOffSlice.js";
import { onWalk, saveWithDraft } from "./onWalk.js";
import { draftAfterSave, walkdown } from "./walkdownSlice.js";

const breakersOf = (house, circuits) => circuits.map((circuit) => breakerOf(house, circuit));

const entries = (house, circuits, state) =>
  circuits.map((circuit) => offEntry(house, circuit, state));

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
  const unsure = switchOn.map((breaker) => ({ ...breaker, state: "asked" }));
  walk.dispatch(breakersOff.noted([...unsure, ...entries(walk.house, switchOff, "asked")]));
});

export const markFoundOff = onWalk(({ house, dispatch }, circuitIds) =>
  dispatch(
    breakersOff.noted(
      entries(
        house,
        circuitIds.map((id) => house.circuitById.get(id)),
        "found",
      ),
    ),
  ),
);

export const forgetFoundOff = onWalk(({ foundOff, dispatch }) =>
  dispatch(breakersOff.backOn(foundOff)),
);

/** Only a loss of power with one breaker off alone is saved. Resolves to its receipt, if so. */
export const answerRound = onWalk((walk, result) => {
  const { house, draft, off, round, dispatch, db } = walk;
  dispatch(breakersOff.backOn(off));
  dispatch(breakersOff.noted(entries(house, round.group, "off")));
  if (!round.isLast || result !== "lost_power") {
    return void dispatch(
      walkdown.roundAnswered({ breakers: breakersOf(house, round.group), result }),
    );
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

export const stepBackInFind = onWalk(({ draft: { find }, dispatch }) =>
  dispatch(find.rounds.length > 0 ? walkdown.answerTakenBack() : walkdown.powerConfirmed(false)),
);
