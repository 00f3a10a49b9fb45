import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { labelFromEvidence } from "../../rules/walkdown/plan.js";
import { relabelCircuits } from "../../services/labels.js";
import { Button } from "../Common/Buttons.js";
import { useDialogs } from "../Common/useDialogs.js";

/** For an unlabelled circuit, a label drawn from its evidence and accepted with one tap. */
export function LabelOffer({ circuit }) {
  const db = useDatabase();
  const { attempt } = useDialogs();
  const label = labelFromEvidence(useHouse(), circuit);
  return label ? (
    <Button
      icon="tag"
      label={`Label ${circuit.slotName} “${label}”`}
      onPress={() => attempt(() => relabelCircuits(db, [{ id: circuit.id, label }]))}
    />
  ) : null;
}
