import { View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { UNLABELLED } from "../../rules/panel/circuitText.js";
import { labelFromEvidence } from "../../rules/walkdown/labels.js";
import { relabelCircuits } from "../../services/labels.js";
import { Button } from "../Common/Buttons.js";
import { QuietText } from "../Common/Texts.js";
import { useDialogs } from "../Common/useDialogs.js";

/** Where the evidence does not fit a circuit's label, a better one that a tap accepts. */
export function LabelOffer({ circuit }) {
  const { sheet } = useAppearance();
  const db = useDatabase();
  const house = useHouse();
  const { attempt } = useDialogs();
  const label = circuit && labelFromEvidence(house, circuit);
  return label ? (
    <View style={sheet.tightStack}>
      <Button
        icon="tag"
        label={`Label ${circuit.slotName} “${label}”`}
        onPress={() => attempt(() => relabelCircuits(db, [{ id: circuit.id, label }]))}
      />
      <QuietText style={sheet.centredText}>
        {circuit.label !== UNLABELLED &&
          `“${circuit.label}” does not fit what lost power. It will be kept in the notes.`}
      </QuietText>
    </View>
  ) : null;
}
