import { useHouse } from "../../context/HouseContext.js";
import { Button } from "../Common/Buttons.js";
import { useStartWalkdown } from "../Walkdown/useStartWalkdown.js";

/** Offered beside every answer that is not Confirmed. */
export function FindButton({ fixture, ...button }) {
  const { circuits } = useHouse();
  const startWalkdown = useStartWalkdown();
  return fixture.answer.kind !== "confirmed" && circuits.length > 0 ? (
    <Button
      label="Find its breaker"
      icon="crosshair"
      onPress={() => startWalkdown({ findId: fixture.id })}
      {...button}
    />
  ) : null;
}
