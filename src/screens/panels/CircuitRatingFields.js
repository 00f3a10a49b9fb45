import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { Chip } from "../../components/Common/Buttons.js";
import { Notice } from "../../components/Common/Surfaces.js";
import { ChoiceField, TextField, TickField } from "../../components/Forms/Fields.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { unique } from "../../rules/collections.js";
import { PROTECTIONS } from "../../rules/panel/circuitText.js";
import { COMMON_AMPS, polesFor, voltageNotes, voltagesFor } from "../../rules/panel/voltage.js";
import { countOf } from "../../rules/text/text.js";
import { CUSTOM_AMPS, UNKNOWN_AMPS } from "./circuitFormValues.js";

const QUICK_AMPS = [15, 20];

const AMPS_OPTIONS = [
  { value: UNKNOWN_AMPS, label: "Unknown" },
  ...COMMON_AMPS.map((value) => ({ value, label: `${value} A` })),
  { value: CUSTOM_AMPS, label: "Custom…" },
];

const PROTECTION_OPTIONS = [
  { value: "", label: "None noted" },
  ...Object.entries(PROTECTIONS).map(([value, { name }]) => ({ value, label: name })),
];

/** Amps, poles, voltage and protection, offering only what the panel allows. */
export function CircuitRatingFields({ editor: { form, panel, polesEdited, ampsEdited } }) {
  const { sheet } = useAppearance();
  const [poles, voltage, ampsChoice] = useWatch({
    control: form.control,
    name: ["poles", "voltage", "ampsChoice"],
  });
  // A circuit may be on its way to a panel that cannot take its poles.
  const poleCounts = unique([...polesFor(panel), poles]);

  function pickAmps(amps) {
    form.setValue("ampsChoice", amps, { shouldDirty: true });
    ampsEdited();
  }

  return (
    <>
      <View style={sheet.sideBySide}>
        <View style={sheet.half}>
          <ChoiceField
            form={form}
            name="poles"
            label="Poles"
            options={poleCounts.map((value) => ({ value, label: countOf(value, "pole") }))}
            onEdit={polesEdited}
          />
        </View>
        <View style={[sheet.half, sheet.field]}>
          <ChoiceField
            form={form}
            name="ampsChoice"
            label="Amps"
            options={AMPS_OPTIONS}
            onEdit={ampsEdited}
          />
          <View role="radiogroup" aria-label="Usual ratings" style={sheet.wrap}>
            {QUICK_AMPS.map((amps) => (
              <Chip
                key={amps}
                label={`${amps} A`}
                chosen={ampsChoice === amps}
                onPress={() => pickAmps(amps)}
              />
            ))}
          </View>
        </View>
      </View>
      {ampsChoice === CUSTOM_AMPS && (
        <TextField form={form} name="amps" label="Custom amps" inputMode="decimal" />
      )}
      <View style={sheet.sideBySide}>
        <View style={sheet.half}>
          <ChoiceField
            form={form}
            name="voltage"
            label="Voltage"
            options={voltagesFor(poles).map((value) => ({ value, label: `${value} V` }))}
          />
        </View>
        <View style={sheet.half}>
          <ChoiceField
            form={form}
            name="protection"
            label="GFCI or AFCI"
            options={PROTECTION_OPTIONS}
          />
        </View>
      </View>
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
