import { useDispatch, useSelector } from "react-redux";

import { Notice } from "../../components/Common/Surfaces.js";
import { OffReminders, useBreakersToRemindOf } from "../../components/Walkdown/OffReminders.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { openWalkdown } from "../../store/walkdownThunks.js";

/** Breakers that may be off anywhere, and the way back to an unfinished walkdown. */
export function ResumeReminder({ properties, onResume }) {
  const dispatch = useDispatch();
  const property = properties.get(useSelector((state) => selectDraft(state)?.propertyId));
  const isSearch = useSelector((state) => Boolean(selectDraft(state)?.find));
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
          {`Resume the ${isSearch ? "search" : "walkdown"} at ${property.name}.`}
        </Notice>
      )}
    </>
  );
}
