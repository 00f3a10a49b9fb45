import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { Button } from "../../components/Common/Buttons.js";
import { QuietText } from "../../components/Common/Texts.js";
import { ChoiceField, TextField } from "../../components/Forms/Fields.js";
import { SlotPreview } from "../../components/Schedule/SlotPreview.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { editorProblem, namedSlots, panelFullProblem, problemText } from "../../rules/panel/fit.js";
import { circuitsInTheWay, nextFreePosition, planSwap } from "../../rules/panel/slots.js";
import { typedNumber } from "../../rules/records/fields.js";

const HALF_OPTIONS = [
  { value: "", label: "Whole slot" },
  { value: "A", label: "A (upper half)" },
  { value: "B", label: "B (lower half)" },
];

/** The start slot and half, with what they will take or what is in the way, as the user chooses. */
export function CircuitPlaceFields({ form, panel, circuitId, onEdit, onSwap }) {
  const { sheet } = useAppearance();
  const [typedSlot, half, poles, voltage] = useWatch({
    control: form.control,
    name: ["startSlot", "startHalf", "poles", "voltage"],
  });
  const circuit = {
    id: circuitId,
    startSlot: typedNumber(typedSlot),
    startHalf: half || null,
    poles,
    voltage,
  };
  const hasSlot = Number.isInteger(circuit.startSlot) && circuit.startSlot > 0;

  let problem = hasSlot && editorProblem(panel, circuit, panel.circuits);
  if (!hasSlot && !circuitId && !nextFreePosition(panel, panel.circuits, poles))
    problem = panelFullProblem(poles);
  const canSwap = problem && hasSlot && planSwap(panel, panel.circuits, circuit);

  return (
    <View style={sheet.field}>
      <TextField
        form={form}
        name="startSlot"
        label="Start slot"
        inputMode="numeric"
        error={problem ? problemText(problem) : undefined}
        onEdit={onEdit}
        beside={
          poles < 3 && (
            <ChoiceField
              form={form}
              name="startHalf"
              label="Part of slot"
              options={HALF_OPTIONS}
              onEdit={onEdit}
            />
          )
        }
      />
      {canSwap && (
        <Button
          icon="repeat"
          label={`Save and swap places with ${namedSlots(circuitsInTheWay(circuit, panel.circuits))}`}
          onPress={onSwap}
        />
      )}
      {hasSlot && <SlotPreview panel={panel} circuit={circuit} />}
      <QuietText>
        {circuitId
          ? "To swap two breakers, enter the other one’s slot."
          : poles < 3 && "Two thin handles in one slot are its halves, A and B."}
      </QuietText>
    </View>
  );
}
