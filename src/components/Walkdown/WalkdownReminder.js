import { useSelector } from "react-redux";

import { breakersMaybeOff } from "../../rules/walkdown/draft.js";
import { maybeOffText, panelsText } from "../../rules/walkdown/walkdownText.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { Notice } from "../Common/Surfaces.js";

const selectWording = (word) => (state) => {
  const draft = selectDraft(state);
  const breakers = draft ? breakersMaybeOff(draft) : [];
  return breakers.length > 0 ? word(breakers) : null;
};

/** `{ propertyId, offText }` of an unfinished walkdown. Ticks and notes cause no redraw. */
export function useUnfinishedWalkdown() {
  const propertyId = useSelector((state) => selectDraft(state)?.propertyId);
  return { propertyId, offText: useSelector(selectWording(maybeOffText)) };
}

export function WalkdownReminder({ offText, children, onPress }) {
  const panels = useSelector(selectWording(panelsText));
  return (
    <Notice tone={offText ? "warn" : "brand"} icon="power" title={offText} onPress={onPress}>
      {panels ? `${panels} ${children}` : children}
    </Notice>
  );
}
