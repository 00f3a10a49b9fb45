import { useStore } from "react-redux";

import { countOf } from "../../rules/text/text.js";
import { selectTicks } from "../../store/walkdownSlice.js";
import { useDialogs } from "../Common/useDialogs.js";

/** Resolves to whether `ticks`, by default all of them, may go: at once if there are none, or else after asking. */
export function useMayDropTicks() {
  const store = useStore();
  const { ask } = useDialogs();
  return async (reason, ticks = selectTicks(store.getState())) =>
    ticks.length === 0 ||
    ask({
      title: "Discard what is not saved?",
      message: `The walkdown has ${countOf(ticks.length, "tick")} without a saved result. ${reason}`,
      confirm: "Discard",
      kind: "destructive",
    });
}
