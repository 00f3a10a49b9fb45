import { useHouse } from "../../context/HouseContext.js";
import { OffReminders, useBreakersToRemindOf } from "./OffReminders.js";
import { useStartWalkdown } from "./useStartWalkdown.js";

/** A notice while a breaker of the open property may be off, or else null. */
export function useOffReminder() {
  const { id } = useHouse();
  const startWalkdown = useStartWalkdown();
  const showsIn = (propertyId) => propertyId === id;
  const isNeeded = useBreakersToRemindOf(showsIn).length > 0;
  return isNeeded ? (
    <OffReminders showsIn={showsIn} onResume={() => startWalkdown({ resume: true })} />
  ) : null;
}
