import { useWatch } from "react-hook-form";

import { Button } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { asTyped, ChoiceField, TextField } from "../../components/Forms/Fields.js";
import { FormPage } from "../../components/Forms/FormPage.js";
import { useRecordForm } from "../../components/Forms/useRecordForm.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { withCircuitsBelow } from "../../rules/panel/feeders.js";
import { canFeed } from "../../rules/panel/fit.js";
import { ODD_EVEN } from "../../rules/panel/numbering.js";
import { SERVICE_OPTIONS } from "../../rules/panel/voltage.js";
import { LIMITS } from "../../rules/records/limits.js";
import { savePanel } from "../../services/panels.js";
import { PanelLayoutFields } from "./PanelLayoutFields.js";
import { useDeletePanel } from "./useDeletePanel.js";

/** The breakers that can feed a panel of this service without a loop, and the one that is chosen. */
function feederOptions(house, panel, { serviceType, chosenId }) {
  const below = new Set(panel?.circuits.flatMap(withCircuitsBelow));
  return house.circuits
    .filter((circuit) => !below.has(circuit))
    .filter((circuit) => canFeed(circuit, { serviceType }) || circuit.id === chosenId)
    .map((circuit) => ({ value: circuit.id, label: circuitTitle(circuit) }));
}

function PanelForm({ navigation, house, panel }) {
  const db = useDatabase();
  const deletePanel = useDeletePanel();
  const form = useRecordForm(
    {
      name: panel?.name ?? (house.panels.length === 0 ? "Main" : ""),
      location: panel?.location ?? "",
      slotCount: asTyped(panel?.slotCount),
      serviceType: panel?.serviceType ?? "split_120_240",
      mainAmps: asTyped(panel?.mainAmps),
      numbering: panel?.numbering ?? ODD_EVEN,
      upsideDown: panel?.upsideDown ?? false,
      testedBy: "",
      feederCircuitId: panel?.feederCircuitId ?? "",
    },
    { isStored: Boolean(panel) },
  );
  const [serviceType, chosenId] = useWatch({
    control: form.control,
    name: ["serviceType", "feederCircuitId"],
  });
  const feeders = feederOptions(house, panel, { serviceType, chosenId });
  const hasOtherPanels = house.panels.some((other) => other !== panel);
  // A refusal under one of these may be put right in another.
  const clearRefusals = () =>
    form.clearErrors(["slotCount", "numbering", "testedBy", "serviceType", "feederCircuitId"]);

  const save = () =>
    form.submit(async (values) => {
      const panelId = await savePanel(db, { ...values, id: panel?.id, propertyId: house.id });
      if (panel) navigation.goBack();
      else navigation.replace("Schedule", { panelId });
    });

  return (
    <FormPage
      form={form}
      title={panel ? "Edit panel" : "Add panel"}
      subtitle={house.name}
      footer={<Button label="Save" kind="main" onPress={save} />}
    >
      <TextField form={form} name="name" label="Panel name" />
      <TextField
        form={form}
        name="location"
        label="Location (optional)"
        placeholder="Basement, north wall"
      />
      <TextField
        form={form}
        name="slotCount"
        label="Slots"
        inputMode="numeric"
        hint={`Count both columns, empty slots too: an even number up to ${LIMITS.slots}.`}
        onEdit={clearRefusals}
      />
      <PanelLayoutFields form={form} panel={panel} onEdit={clearRefusals} />
      <ChoiceField
        form={form}
        name="serviceType"
        label="Service type"
        options={SERVICE_OPTIONS}
        hint="Nearly every North American home is split-phase."
        onEdit={clearRefusals}
      />
      <TextField
        form={form}
        name="mainAmps"
        label="Main breaker amps (optional)"
        inputMode="numeric"
        hint="The number on the main breaker’s handle."
      />
      {(feeders.length > 0 || (hasOtherPanels && !panel)) && (
        <ChoiceField
          form={form}
          name="feederCircuitId"
          label="Fed by"
          options={[{ value: "", label: "Not a sub-panel" }, ...feeders]}
          hint="For a sub-panel, the breaker that supplies it. A 120/240 V panel needs one of 2 poles."
        />
      )}
      {panel && (
        <Button
          label="Delete panel"
          kind="warning"
          icon="trash-2"
          onPress={() => deletePanel(panel)}
        />
      )}
    </FormPage>
  );
}

export function PanelEditorScreen({ navigation, route }) {
  const house = useHouse();
  const { panelId } = route.params;
  const panel = house.panelById.get(panelId);
  return panelId && !panel ? (
    <DeletedRecord />
  ) : (
    <PanelForm navigation={navigation} house={house} panel={panel} />
  );
}
