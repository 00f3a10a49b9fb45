import { useStore } from "react-redux";

import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { countOf } from "../../rules/text/text.js";
import { selectDraft, walkdown } from "../../store/walkdownSlice.js";
import { draftOnOpening } from "../../store/walkdownThunks.js";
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
    const earlier = selectDraft(store.getState());
    const draft = store.dispatch(draftOnOpening({ propertyId, ...target }));
    // A resumed draft says by itself what it had to drop.
    const replacesTicks =
      earlier?.ticks.length > 0 &&
      !draft.droppedSomething &&
      !earlier.ticks.every((tick) => draft.ticks.includes(tick));
    if (replacesTicks && !(await ask(discardQuestion(earlier)))) return;
    store.dispatch(walkdown.opened(draft));
    openDetail("Walkdown");
  };
}
