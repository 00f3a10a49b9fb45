import { useStore } from "react-redux";

import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { selectDraft, walkdown } from "../../store/walkdownSlice.js";
import { draftOnOpening } from "../../store/walkdownThunks.js";
import { useMayDropTicks } from "./useMayDropTicks.js";

/** `start(target)` opens the walkdown as draftOnOpening describes. `open(screen)` replaces pushing it. */
export function useStartWalkdown(open) {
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
    if (!(await mayDropTicks("To keep that, resume it from Properties first.", dropped))) return;
    store.dispatch(walkdown.opened(draft));
    (open ?? openDetail)("Walkdown");
  };
}
