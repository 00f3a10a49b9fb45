import { useSelector } from "react-redux";

import { useHouse } from "../../context/HouseContext.js";
import { breakerOf } from "../../rules/walkdown/draft.js";
import { nextToTest } from "../../rules/walkdown/plan.js";
import { selectDraft } from "../../store/walkdownSlice.js";

/** The breaker after `circuit`: if that is tested or skipped, and if it is found already off. */
export function useFollowingBreaker(circuit) {
  const house = useHouse();
  const draft = useSelector(selectDraft);
  const following = (state) => {
    const next = nextToTest(house, state, circuit);
    return next ? breakerOf(next) : null;
  };
  const breaker = following(draft);
  const otherPanel = breaker?.panelName === circuit.panel.name ? "" : `${breaker?.panelName} `;
  return {
    breaker,
    label: breaker ? `Next breaker: ${otherPanel}${breaker.slotName}` : "Finish",
    ifFoundOff: () => following({ ...draft, foundOff: [...draft.foundOff, circuit.id] }),
  };
}

export const ALREADY_OFF = "Already off: leave it and skip";
