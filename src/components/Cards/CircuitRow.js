import { useDetailLink } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { notOnText } from "../../rules/evidence/statusText.js";
import { positionText, ratingText } from "../../rules/panel/circuitText.js";
import { dotted } from "../../rules/text/text.js";
import { LookPill, Pill } from "../Common/Pills.js";
import { ListRow } from "../Common/Rows.js";

/** A circuit in a list, always with its status. It opens Circuit detail unless given `onPress`. */
export function CircuitRow({ circuit, detail, mark, ...row }) {
  const house = useHouse();
  const link = useDetailLink("CircuitDetail", { circuitId: circuit.id });
  return (
    <ListRow
      title={dotted(circuit.slotName, circuit.label)}
      detail={dotted(
        circuit.panel.name,
        detail ?? dotted(ratingText(circuit), positionText(circuit)),
        notOnText(house, circuit),
      )}
      pills={
        <>
          <Pill of={circuit} />
          {circuit.looks.length > 0 && <LookPill />}
          {mark}
        </>
      }
      {...link}
      {...row}
    />
  );
}
