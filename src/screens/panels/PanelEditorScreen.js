import { Button } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { asTyped, ChoiceField, TextField } from "../../components/Forms/Fields.js";
import { FormPage } from "../../components/Forms/FormPage.js";
import { useRecordForm } from "../../components/Forms/useRecordForm.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { circuitTitle } from "../../rules/panel/circuitText.js";
import { withCircuitsBelow } from "../../rules/panel/feeders.js";
import { SERVICE_OPTIONS } from "../../rules/panel/voltage.js";
import { LIMITS } from "../../rules/records/limits.js";
import { savePanel } from "../../services/panels.js";
import { useDeletePanel } from "./useDeletePanel.js";

/** Any circuit but the panel's own and those below it, which would make a loop. */
function feederOptions(house, panel) {
  const below = new Set(panel?.circuits.flatMap(withCircuitsBelow));
  return house.circuits
    .filter((circuit) => !below.has(circuit))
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
      feederCircuitId: panel?.feederCircuitId ?? "",
    },
    { isStored: Boolean(panel) },
  );
  const feeders = feederOptions(house, panel);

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
      />
      <ChoiceField
        form={form}
        name="serviceType"
        label="Service type"
        options={SERVICE_OPTIONS}
        hint="Nearly every North American home is split-phase."
      />
      <TextField
        form={form}
        name="mainAmps"
        label="Main breaker amps (optional)"
        inputMode="numeric"
        hint="The number on the main breaker’s handle."
      />
      {feeders.length > 0 && (
        <ChoiceField
          form={form}
          name="feederCircuitId"
          label="Fed by"
          options={[{ value: "", label: "Not a sub-panel" }, ...feeders]}
          hint="For a sub-panel, the breaker that supplies it."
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
