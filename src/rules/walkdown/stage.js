import { findStageOf } from "../find/findStage.js";
import { nextRound } from "../find/rounds.js";
import { covers } from "../panel/feeders.js";
import { circuitAt, isReminder, isSameBreaker } from "./breakersOff.js";
import { mustWarn } from "./warnings.js";

// A walk is `{ house, draft, off, foundOff }`: a draft with its property, the breakers there that
// may be off by the user's hand, and those that were found off. A search has its next `round`.

// A tap asks for the walk several times, and a round weighs every breaker.
let lastRound = { inputs: [] };

function roundOf(house, find, foundOff) {
  const inputs = [house, find, foundOff.length, ...foundOff];
  if (inputs.some((input, at) => input !== lastRound.inputs[at]))
    lastRound = { inputs, round: nextRound(house, find, foundOff) };
  return lastRound.round;
}

export function walkOf(house, draft, breakersOff) {
  const here = breakersOff.filter(({ propertyId }) => propertyId === house.id);
  const foundOff = here.filter((breaker) => !isReminder(breaker));
  return {
    house,
    draft,
    off: here.filter(isReminder),
    foundOff,
    round: draft.find && roundOf(house, draft.find, foundOff),
    // The one being asked for, or else the one under test.
    circuit: house.circuitById.get(draft.next?.breaker.circuitId ?? draft.circuitId),
  };
}

/** The breakers to switch back on: all but the one that is about to be asked for. */
export const toSwitchOn = ({ off, draft: { next } }) =>
  off.filter((breaker) => !next || !isSameBreaker(breaker, next.breaker));

/** The breakers found off that leave the walk's circuit without power. */
export const foundOffAbove = ({ house, foundOff, circuit }) =>
  foundOff.filter((breaker) => {
    const found = circuitAt(house, breaker);
    return found && covers(found, circuit);
  });

function promptStage(walk) {
  const { draft, off } = walk;
  if (!draft.next.told && toSwitchOn(walk).length < off.length) return "didYouSwitch";
  if (foundOffAbove(walk).length > 0) return "foundOff";
  return mustWarn(walk) ? "warning" : "switchOff";
}

/** Which of the walkdown's pages a walk is on. Warnings come before any instruction to switch off. */
export function stageOf(walk) {
  const { draft, off } = walk;
  if (draft.receipt?.linkedElsewhere.length > 0) return "relink";
  if (draft.find) return findStageOf(walk);
  if (draft.next) return promptStage(walk);
  if (off.length > 0 && (draft.exit || !draft.circuitId)) return "switchBack";
  if (draft.exit && draft.exit !== "list") return "finished";
  return ["circuit", "fixture", "result"][draft.step - 1];
}
