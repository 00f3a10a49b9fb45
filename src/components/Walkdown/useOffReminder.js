import { useHouse } from "../../context/HouseContext.js";
import { useStartWalkdown } from "./useStartWalkdown.js";
import { useUnfinishedWalkdown, WalkdownReminder } from "./WalkdownReminder.js";

/** A notice while the open property's walkdown has left a breaker off, or else null. */
export function useOffReminder() {
  const { propertyId, offText } = useUnfinishedWalkdown();
  const startWalkdown = useStartWalkdown();
  return propertyId === useHouse().id && offText ? (
    <WalkdownReminder offText={offText} onPress={startWalkdown}>
      Resume the walkdown.
    </WalkdownReminder>
  ) : null;
}
