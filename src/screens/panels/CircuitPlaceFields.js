import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { Button, Chip } from "../../components/Common/Buttons.js";
import { QuietText } from "../../components/Common/Texts.js";
import { ChoiceField, TextField } from "../../components/Forms/Fields.js";
import { SlotPreview } from "../../components/Schedule/SlotPreview.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { hasTests } from "../../rules/evidence/progress.js";
import { editorProblem, namedSlots, panelFullProblem, problemText } from "../../rules/panel/fit.js";
import { nextFreePosition, positionBeyond } from "../../rules/panel/freePlaces.js";
import { planHalving, planSwap } from "../../rules/panel/makingRoom.js";
import { upperHalf } from "../../rules/panel/numbering.js";
import { circuitsInTheWay, HALVES, liesWithin, slotName } from "../../rules/panel/slots.js";
import { listOf } from "../../rules/text/text.js";
import { placeTyped } from "./circuitFormValues.js";

const halfOptions = (panel) => [
  { value: "", label: "Whole slot" },
  ...HALVES.map((half) => ({
    value: half,
    label: `${half} (${half === upperHalf(panel) ? "upper" : "lower"})`,
  })),
];

/** What can be done about the breakers in the way, and where everything would then be. */
function WaysOut({ panel, circuit, onSave }) {
  const blockers = circuitsInTheWay(panel, circuit, panel.circuits);
  if (blockers.length === 0) return null;
  const swapped = planSwap(panel, panel.circuits, circuit);
  const halved = planHalving(panel, panel.circuits, circuit);
  const names = namedSlots(panel, blockers);
  const isOnPanel = panel.circuits.some(({ id }) => id === circuit.id);
  // A moved circuit still has the `slotName` that it leaves.
  const landings = (moved, verb) =>
    listOf(moved.map((one) => `${one.slotName} ${verb} ${slotName(panel, one)}`));
  return (
    <>
      {swapped && (
        <>
          <Button
            icon="repeat"
            label={`Save and swap places with ${names}`}
            onPress={() => onSave({ swap: true })}
          />
          <QuietText>{`This breaker goes to ${slotName(panel, circuit)}, and ${landings(swapped, "goes to")}.`}</QuietText>
        </>
      )}
      {isOnPanel && !swapped && (
        <QuietText>{`They cannot swap: ${names} would not fit, as it is, in the place that this breaker leaves.`}</QuietText>
      )}
      {halved && (
        <>
          <Button
            icon="columns"
            label={`Save and make ${landings(halved, "into")}`}
            onPress={() => onSave({ halve: true })}
          />
          <QuietText>
            {halved.some(hasTests) &&
              "Its tests then count as old, since they were made on the whole slot."}
          </QuietText>
        </>
      )}
    </>
  );
}

/** The start slot and half, with what they will take or what is in the way, as the user chooses. */
export function CircuitPlaceFields({ editor, circuitId, onSave }) {
  const { sheet } = useAppearance();
  const { form, panel, slotEdited, skipSlot } = editor;
  const [startSlot, startHalf, poles, voltage] = useWatch({
    control: form.control,
    name: ["startSlot", "startHalf", "poles", "voltage"],
  });
  const circuit = { ...placeTyped({ startSlot, startHalf, poles }), id: circuitId, voltage };
  const hasSlot = circuit.startSlot !== null;

  let problem = hasSlot && editorProblem(panel, circuit, panel.circuits);
  if (!hasSlot && !circuitId && !nextFreePosition(panel, panel.circuits, poles))
    problem = panelFullProblem(poles);
  const next =
    hasSlot &&
    !problem &&
    !circuitId &&
    positionBeyond(panel, panel.circuits, poles, circuit.startSlot);
  const canSkip = next && next.startSlot !== circuit.startSlot;

  return (
    <View style={sheet.field}>
      <TextField
        form={form}
        name="startSlot"
        label="Start slot"
        inputMode="numeric"
        error={problem ? problemText(problem) : undefined}
        onEdit={slotEdited}
        beside={
          poles < 3 && (
            <ChoiceField
              form={form}
              name="startHalf"
              label="Part of slot"
              options={halfOptions(panel)}
              onEdit={slotEdited}
            />
          )
        }
      />
      {hasSlot && problem && <WaysOut {...{ panel, circuit, onSave }} />}
      <View style={sheet.spread}>
        {hasSlot && liesWithin(panel, circuit) && <SlotPreview panel={panel} circuit={circuit} />}
        {canSkip && (
          <Chip
            label="Skip"
            aria-label={`Skip slot ${circuit.startSlot}`}
            icon="skip-forward"
            repeats
            onPress={skipSlot}
          />
        )}
      </View>
      <QuietText>
        {!problem &&
          (circuitId
            ? "To swap two breakers, enter the other one’s slot."
            : poles < 3 && "Two thin handles in a slot are A and B.")}
      </QuietText>
    </View>
  );
}
