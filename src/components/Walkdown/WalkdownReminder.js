import { useSelector } from "react-redux";

import { breakersMaybeOff } from "../../rules/walkdownDraft.js";
import { maybeOffText } from "../../rules/walkdownWords.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { Notice } from "../Common/Surfaces.js";

/** `{ propertyId, offText }` of an unfinished walkdown. Ticks and notes cause no redraw. */
export function useUnfinishedWalkdown() {
  const propertyId = useSelector((state) => selectDraft(state)?.propertyId);
  const offText = useSelector((state) => {
    const draft = selectDraft(state);
    const breakers = draft ? breakersMaybeOff(draft) : [];
    return breakers.length > 0 ? maybeOffText(breakers) : null;
  });
  return { propertyId, offText };
}

export function WalkdownReminder({ offText, children, onPress }) {
  return (
    <Notice tone={offText ? "warn" : "brand"} icon="power" title={offText} onPress={onPress}>
      {children}
    </Notice>
  );
}
