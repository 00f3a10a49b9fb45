import { useDispatch } from "react-redux";

import { useDialogs } from "../../components/Common/useDialogs.js";
import {
  useUnfinishedWalkdown,
  WalkdownReminder,
} from "../../components/Walkdown/WalkdownReminder.js";
import { walkdown } from "../../store/walkdownSlice.js";
import { openWalkdown } from "../../store/walkdownThunks.js";

/** Leads back to an unfinished walkdown. If its property is gone, the reminder alone is left. */
export function ResumeReminder({ properties, onResume }) {
  const dispatch = useDispatch();
  const { ask } = useDialogs();
  const { propertyId, offText } = useUnfinishedWalkdown();
  const property = properties.get(propertyId);

  function resume() {
    dispatch(openWalkdown({ propertyId }));
    onResume(propertyId);
  }
  async function dismiss() {
    const question = {
      title: offText,
      message: "If you switched it off, switch it back on.",
      confirm: "It is back on",
      cancel: "Not yet",
    };
    if (await ask(question)) dispatch(walkdown.closed());
  }

  if (!property && !offText) return null;
  return (
    <WalkdownReminder offText={offText} onPress={property ? resume : dismiss}>
      {property
        ? `Resume the walkdown at ${property.name}.`
        : "Its property is no longer here. Tap once you have checked it."}
    </WalkdownReminder>
  );
}
