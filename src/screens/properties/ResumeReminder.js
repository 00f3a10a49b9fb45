import { useDispatch } from "react-redux";

import { Notice } from "../../components/Common/Surfaces.js";
import { OffReminders, useBreakersToRemindOf } from "../../components/Walkdown/OffReminders.js";
import { useSelectorWhileShown } from "../../context/useWhileShown.js";
import { hasBegun } from "../../rules/walkdown/draft.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { openWalkdown } from "../../store/walkdownThunks.js";

/** Breakers that may be off anywhere, and the way back to an unfinished walkdown. */
export function ResumeReminder({ properties, onResume }) {
  const dispatch = useDispatch();
  const draft = useSelectorWhileShown(selectDraft);
  const property = draft && hasBegun(draft) ? properties.get(draft.propertyId) : null;
  const hasReminder = useBreakersToRemindOf((id) => id === property?.id).length > 0;

  function resume(propertyId) {
    dispatch(openWalkdown({ propertyId, resume: true }));
    onResume(propertyId);
  }

  return (
    <>
      <OffReminders onResume={resume} />
      {property && !hasReminder && (
        <Notice icon="power" onPress={() => resume(property.id)}>
          {`Resume the ${draft.find ? "search" : "walkdown"} at ${property.name}.`}
        </Notice>
      )}
    </>
  );
}
