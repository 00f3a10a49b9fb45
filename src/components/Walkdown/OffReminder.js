import { useHouse } from "../../context/HouseContext.js";
import { useStartWalkdown } from "./useStartWalkdown.js";
import { useUnfinishedWalkdown, WalkdownReminder } from "./WalkdownReminder.js";

/** Inside a property: says so while its walkdown has left a breaker off. */
export function OffReminder() {
  const { propertyId, offText } = useUnfinishedWalkdown();
  const startWalkdown = useStartWalkdown();
  return propertyId === useHouse().id && offText ? (
    <WalkdownReminder offText={offText} onPress={startWalkdown}>
      Resume the walkdown.
    </WalkdownReminder>
  ) : null;
}
