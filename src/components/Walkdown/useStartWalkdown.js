import { useStore } from "react-redux";

import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { selectDraft, walkdown } from "../../store/walkdownSlice.js";
import { draftOnOpening } from "../../store/walkdownThunks.js";
import { useMayDropTicks } from "./useMayDropTicks.js";

/** `start()` opens or resumes the walkdown; `start({ circuitId, ticks })` opens it on one circuit. */
export function useStartWalkdown() {
  const { id: propertyId } = useHouse();
  const store = useStore();
  const openDetail = useOpenDetail();
  const mayDropTicks = useMayDropTicks();

  return async (target) => {
    const earlier = selectDraft(store.getState());
    const draft = store.dispatch(draftOnOpening({ propertyId, ...target }));
    // A resumed draft says by itself what it had to drop.
    const dropped = draft.droppedSomething
      ? []
      : (earlier?.ticks ?? []).filter((tick) => !draft.ticks.includes(tick));
    if (!(await mayDropTicks(dropped, "To keep that, resume it from Properties first."))) return;
    store.dispatch(walkdown.opened(draft));
    openDetail("Walkdown");
  };
}
