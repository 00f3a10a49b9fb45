import { useDispatch } from "react-redux";

import { useRecords } from "../../context/DatabaseContext.js";
import { useSelectorWhileShown } from "../../context/useWhileShown.js";
import { groupBy } from "../../rules/collections.js";
import { describeHouse } from "../../rules/records/house.js";
import { isReminder } from "../../rules/walkdown/breakersOff.js";
import { maybeOffText, withoutPowerText } from "../../rules/walkdown/walkdownText.js";
import { importantNamesOn } from "../../rules/walkdown/warnings.js";
import { breakersOff, selectBreakersOff } from "../../store/breakersOffSlice.js";
import { selectDraft } from "../../store/walkdownSlice.js";
import { Notice } from "../Common/Surfaces.js";
import { useDialogs } from "../Common/useDialogs.js";

function Reminder({ breakers, onResume }) {
  const dispatch = useDispatch();
  const { ask } = useDialogs();
  const [{ propertyId, propertyName }] = breakers;
  const property = describeHouse(useRecords(), propertyId);
  // Resuming here would throw away a walkdown in another property.
  const isBusyElsewhere = useSelectorWhileShown(
    (state) => (selectDraft(state)?.propertyId ?? propertyId) !== propertyId,
  );
  const isSearch = useSelectorWhileShown((state) => Boolean(selectDraft(state)?.find));
  const canResume = onResume && property && !isBusyElsewhere;
  const title = maybeOffText(property, breakers);
  const important = withoutPowerText(importantNamesOn(property, breakers));
  const where = [important, `At ${property?.name ?? propertyName}.`].filter(Boolean).join(" ");

  async function settle() {
    const message = `${where} Whatever you switched off, switch back on.`;
    if (await ask({ title, message, confirm: "It is back on", cancel: "Not yet" })) {
      dispatch(breakersOff.backOn(breakers));
    }
  }

  return (
    <Notice
      tone="warn"
      icon="power"
      title={title}
      onPress={canResume ? () => onResume(propertyId) : settle}
    >
      {`${where} ${canResume ? `Resume the ${isSearch ? "search" : "walkdown"}.` : "Tap once you have checked."}`}
    </Notice>
  );
}

/** The breakers that may be off in each property that `showsIn(propertyId)`, a list per property. */
export function useBreakersToRemindOf(showsIn = () => true) {
  const breakers = useSelectorWhileShown(selectBreakersOff).filter(isReminder);
  return [...groupBy(breakers, ({ propertyId }) => propertyId)]
    .filter(([propertyId]) => showsIn(propertyId))
    .map(([, own]) => own);
}

/** A notice for each such property. `onResume(propertyId)` opens its walkdown. */
export function OffReminders({ showsIn, onResume }) {
  return useBreakersToRemindOf(showsIn).map((breakers) => (
    <Reminder key={breakers[0].propertyId} breakers={breakers} onResume={onResume} />
  ));
}
