import { countOf } from "../../rules/text/text.js";
import { useDialogs } from "../Common/useDialogs.js";

/** Resolves to whether `ticks` may go: at once if there are none, or else after asking. */
export function useMayDropTicks() {
  const { ask } = useDialogs();
  return async (ticks, reason) =>
    ticks.length === 0 ||
    ask({
      title: "Discard what is not saved?",
      message: `The walkdown has ${countOf(ticks.length, "tick")} without a saved result. ${reason}`,
      confirm: "Discard",
      kind: "destructive",
    });
}
