import { useOpenDetail } from "../../context/DetailContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { lookText } from "../../rules/evidence/conflictText.js";
import { Notice } from "../Common/Surfaces.js";

/** Something that needs a look. In a list of them, `opensCircuit` leads to the first circuit involved. */
export function LookRow({ look, opensCircuit }) {
  const openDetail = useOpenDetail();
  const open = () => openDetail("CircuitDetail", { circuitId: look.circuits[0].id });
  return (
    <Notice
      testID="look"
      tone="warn"
      icon="eye"
      {...(opensCircuit ? { onPress: open } : { title: "Needs a look:" })}
    >
      {lookText(useHouse(), look)}
    </Notice>
  );
}
