import { useStore } from "react-redux";

import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { countOf } from "../../rules/text/text.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { openWalkdown } from "../../store/walkdownThunks.js";
import { useDialogs } from "../Common/useDialogs.js";

const discardQuestion = ({ ticks }) => ({
  title: "Discard what is not saved?",
  message: `An unfinished walkdown has ${countOf(ticks.length, "tick")} without a saved result. To keep that, resume it from Properties first.`,
  confirm: "Discard",
  kind: "destructive",
});

/** `start()` opens or resumes the walkdown; `start({ circuitId, ticks })` opens it on one circuit. */
export function useStartWalkdown() {
  const { id: propertyId } = useHouse();
  const store = useStore();
  const openDetail = useOpenDetail();
  const { ask } = useDialogs();

  return async (target) => {
    const draft = selectDraft(store.getState());
    const elsewhere =
      draft?.propertyId !== propertyId ||
      (target?.circuitId && target.circuitId !== draft.circuitId);
    const replacesTicks = draft?.ticks.length > 0 && (elsewhere || target?.ticks?.length > 0);
    if (replacesTicks && !(await ask(discardQuestion(draft)))) return;
    store.dispatch(openWalkdown({ propertyId, ...target }));
    openDetail("Walkdown");
  };
}
