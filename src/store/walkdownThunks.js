import { describeHouse } from "../rules/records/house.js";
import { findByName } from "../rules/text/text.js";
import { breakerOf } from "../rules/walkdown/breakersOff.js";
import { newDraft } from "../rules/walkdown/draft.js";
import { breakerAfter, roomToOpen } from "../rules/walkdown/plan.js";
import { aimedAt, resumed } from "../rules/walkdown/resume.js";
import { foundOffAbove, toSwitchOn } from "../rules/walkdown/stage.js";
import { offEntry, warningsFor } from "../rules/walkdown/warnings.js";
import { addNamedFixture, linkFixtures, markFedByBoth } from "../services/fixtures.js";
import { recordEmptyTest, recordObservations, undoObservations } from "../services/observations.js";
import { saveRoom } from "../services/rooms.js";
import { breakersOff } from "./breakersOffSlice.js";
import { doubtLastStep, onWalk, saveWithDraft, selectWalk } from "./onWalk.js";
import { draftAfterSave, selectDraft, walkdown } from "./walkdownSlice.js";

/**
 * The draft that opening a walkdown would give: on `panelId`, on `circuitId` with `ticks`, or as a search
 * for the breaker of `findId`. An unfinished search is picked up only to `resume`, or for the same fixture.
 */
export const draftOnOpening =
  ({ propertyId, panelId, circuitId, ticks = [], findId, resume }) =>
  (_, getState, { db }) => {
    const house = describeHouse(db.records, propertyId);
    const earlier = selectDraft(getState());
    const goesOn =
      earlier?.propertyId === propertyId && (resume || earlier.find?.fixtureId === findId);
    const draft = goesOn
      ? resumed(earlier, house, selectWalk(getState(), db).off)
      : newDraft(propertyId, findId && { fixtureId: findId });
    const circuit = house.circuitById.get(circuitId);
    return {
      ...(circuit ? aimedAt(draft, house, circuit, ticks) : draft),
      ...(panelId && { panelId }),
    };
  };

export const openWalkdown = (target) => (dispatch) =>
  dispatch(walkdown.opened(dispatch(draftOnOpening(target))));

export const chooseBreaker = onWalk(({ house, dispatch }, circuitId) =>
  dispatch(walkdown.breakerChosen(breakerOf(house, house.circuitById.get(circuitId)))),
);

export const goAhead = onWalk(({ house, circuit, dispatch }) => {
  const { cut, possible } = warningsFor(house, circuit);
  dispatch(walkdown.warned([...cut, ...possible].map(({ id }) => id)));
});

/** From here on the breaker may be off, whether or not the user comes back to say so. */
export const showInstruction = onWalk(({ house, circuit, dispatch }) => {
  dispatch(walkdown.toldToSwitch());
  dispatch(breakersOff.noted([offEntry(house, circuit, "asked")]));
});

/** The user has done what the prompt asked: the others are back on, and this one is off. */
export const confirmOff = onWalk((walk) => {
  const { house, draft, circuit, off, dispatch } = walk;
  dispatch(walkdown.assumed([toSwitchOn(walk)]));
  dispatch(breakersOff.backOn(off));
  dispatch(breakersOff.noted([offEntry(house, circuit, "off")]));
  dispatch(walkdown.switchedOff(roomToOpen(house, circuit, draft.next.ticks)));
});

/** Back from step 2 with nothing entered may mean that “I switched it off” was a slip. */
export const leaveFixtureStep = onWalk(({ draft, dispatch }) => {
  if (!draft.receipt && draft.ticks.length === 0) dispatch(doubtLastStep());
  dispatch(walkdown.leaving("list"));
});

export const denyOff = onWalk(({ draft, dispatch }) =>
  dispatch(breakersOff.backOn([draft.next.breaker])),
);

export const confirmBackOn = onWalk(({ off, dispatch }) => {
  dispatch(walkdown.assumed([]));
  dispatch(walkdown.switchedBackOn());
  dispatch(breakersOff.backOn(off));
});

/** Skipping says nothing about a handle that was asked for, so its reminder stays. */
export const moveOn = onWalk(({ house, draft, circuit, dispatch }) =>
  dispatch(walkdown.movedOn(breakerAfter(house, draft, circuit))),
);

function passOver({ house, draft, circuit, dispatch }, found) {
  const circuitIds = found.map(({ circuitId }) => circuitId);
  const following = breakerAfter(
    house,
    { ...draft, foundOff: [...draft.foundOff, ...circuitIds] },
    circuit,
  );
  dispatch(walkdown.foundAlreadyOff({ circuitIds, following }));
}

export const findAlreadyOff = onWalk((walk) => {
  const breaker = offEntry(walk.house, walk.circuit, "found");
  passOver(walk, [breaker]);
  walk.dispatch(breakersOff.noted([breaker]));
});

export const leaveUnpowered = onWalk((walk) => passOver(walk, foundOffAbove(walk)));

export const confirmPowered = onWalk((walk) => {
  const found = foundOffAbove(walk);
  walk.dispatch(walkdown.foundPowered(found.map(({ circuitId }) => circuitId)));
  walk.dispatch(breakersOff.backOn(found));
});

function save(walk, then, write) {
  const following = breakerAfter(walk.house, walk.draft, walk.circuit);
  return saveWithDraft(
    walk,
    (receipt) => draftAfterSave(walk.draft, { receipt, then, following }),
    write,
  );
}

/** `then` is "more", "done" or "nextBreaker". */
export const saveResult = onWalk((walk, then) => {
  const { circuitId, ticks: subjects, note, link } = walk.draft;
  return save(walk, then, (after) =>
    recordObservations(walk.db, { circuitId, subjects, note, link }, after),
  );
});

export const saveNothingLost = onWalk((walk) =>
  save(walk, "nextBreaker", (after) => recordEmptyTest(walk.db, walk.circuit.id, after)),
);

/** Opens the room of this name, which is added if it is new. */
export const openRoomNamed = onWalk(async ({ house, dispatch, db }, name) => {
  const roomId =
    findByName(house.rooms, name)?.id ?? (await saveRoom(db, { propertyId: house.id, name }));
  dispatch(walkdown.entered({ roomId }));
});

/** Adds a fixture by name to the open room, ticked and with any `result`. Resolves to its id. */
export const addTicked = onWalk(async ({ house, draft, dispatch, db }, { name, result }) => {
  const roomId = house.roomById.get(draft.roomId)?.id;
  const fixtureId = await addNamedFixture(db, { propertyId: house.id, roomId, name });
  // One that was only moved into the room is the user's earlier entry, and not removable here.
  const subject = { fixtureId, result };
  dispatch(
    house.fixtureById.has(fixtureId) ? walkdown.ticked([subject]) : walkdown.fixtureAdded(subject),
  );
  return fixtureId;
});

export const undoSave = onWalk(async ({ draft: { receipt, find }, dispatch, getState, db }) => {
  await undoObservations(db, receipt);
  if (selectDraft(getState())?.receipt !== receipt) return;
  if (find) dispatch(doubtLastStep());
  dispatch(walkdown.undone());
});

/** `answer` is "keep", "move" or "both". */
export const answerRelink = onWalk(async ({ draft: { receipt }, dispatch, db }, answer) => {
  const [{ id }] = receipt.linkedElsewhere;
  if (answer === "both") await markFedByBoth(db, id);
  if (answer === "move") await linkFixtures(db, [id], receipt.circuitId);
  dispatch(walkdown.relinkAnswered({ id, answer }));
});

/** Leaves the draft ready to go on where it was. */
export const pause = onWalk(({ draft, dispatch }) => {
  dispatch(draft.circuitId && !draft.find ? walkdown.promptCancelled() : walkdown.leaving(null));
});
