import { warningsFor } from "../walkdown/warnings.js";
import { roundKey } from "./rounds.js";

/** Anything but one ordinary breaker darkens several rooms. */
export const isGroupRound = ({ isLast }) => !isLast;

function needsConsent({ house, draft, round }) {
  const { cut, possible } = warningsFor(house, round.group);
  return (
    (isGroupRound(round) && !draft.find.groupsAgreed) ||
    (cut.length > 0 && draft.find.agreedFor !== roundKey(round)) ||
    possible.some(({ id }) => !draft.warnedIds.includes(id))
  );
}

/** Which page a search for one fixture's breaker is on. */
export function findStageOf(walk) {
  const { draft, off, round } = walk;
  const { hasPower, rounds, repeatOffered } = draft.find;
  if (draft.exit || draft.receipt) return off.length > 0 ? "switchBack" : "finished";
  if (!hasPower) return "findStart";
  if (round.left.length === 0) return "findExhausted";
  if (round.isProtected && rounds.length > 0 && !repeatOffered) return "findRepeat";
  return needsConsent(walk) ? "findWarning" : "findRound";
}
