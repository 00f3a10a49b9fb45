import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { Notice } from "../../components/Common/Surfaces.js";
import { ChoiceField, TextField, TickField } from "../../components/Forms/Fields.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import {
  COMMON_AMPS,
  defaultVoltage,
  polesFor,
  voltageNotes,
  voltagesFor,
} from "../../rules/panel/voltage.js";
import { countOf } from "../../rules/text/text.js";

export const CUSTOM_AMPS = "custom";

const AMPS_OPTIONS = [
  ...COMMON_AMPS.map((value) => ({ value, label: `${value} A` })),
  { value: CUSTOM_AMPS, label: "Custom…" },
];

/** Poles, amps and voltage, offering only what the panel allows. */
export function CircuitRatingFields({ form, panel, onPolesEdit }) {
  const { sheet } = useAppearance();
  const [poles, voltage, ampsChoice] = useWatch({
    control: form.control,
    name: ["poles", "voltage", "ampsChoice"],
  });

  function changePoles(count) {
    form.setValue("voltage", defaultVoltage(count), { shouldDirty: true });
    if (count === 3) form.setValue("startHalf", "", { shouldDirty: true });
    onPolesEdit(count);
  }

  return (
    <>
      <View style={sheet.sideBySide}>
        <View style={sheet.half}>
          <ChoiceField
            form={form}
            name="poles"
            label="Poles"
            options={polesFor(panel).map((value) => ({ value, label: countOf(value, "pole") }))}
            onEdit={changePoles}
          />
        </View>
        <View style={sheet.half}>
          <ChoiceField form={form} name="ampsChoice" label="Amps" options={AMPS_OPTIONS} />
        </View>
      </View>
      {ampsChoice === CUSTOM_AMPS && (
        <TextField form={form} name="amps" label="Custom amps" inputMode="decimal" />
      )}
      <ChoiceField
        form={form}
        name="voltage"
        label="Voltage"
        options={voltagesFor(poles).map((value) => ({ value, label: `${value} V` }))}
      />
      {voltageNotes({ poles, voltage }).map((note) => (
        <Notice key={note} tone="warn">
          {note}
        </Notice>
      ))}
      {poles === 2 && (
        <TickField
          form={form}
          name="multiWire"
          title="Feeds 120 V loads"
          detail="A multi-wire circuit, such as split kitchen outlets."
        />
      )}
    </>
  );
}
