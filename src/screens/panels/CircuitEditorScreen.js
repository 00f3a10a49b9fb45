import { useState } from "react";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { Notice } from "../../components/Common/Surfaces.js";
import { ChoiceField, TextField } from "../../components/Forms/Fields.js";
import { FormPage } from "../../components/Forms/FormPage.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { hapticTick } from "../../device/haptics.js";
import { announce, useSpokenAlert } from "../../device/screenReader";
import { ratingText, UNLABELLED } from "../../rules/panel/circuitText.js";
import { canMoveTo } from "../../rules/panel/feeders.js";
import { nextFreePosition } from "../../rules/panel/freePlaces.js";
import { polesFor } from "../../rules/panel/voltage.js";
import { describeHouse } from "../../rules/records/house.js";
import { CIRCUIT_LABELS } from "../../rules/rooms/homeNames.js";
import { dotted } from "../../rules/text/text.js";
import { saveCircuit } from "../../services/circuits.js";
import { circuitInput } from "./circuitFormValues.js";
import { CircuitPlaceFields } from "./CircuitPlaceFields.js";
import { CircuitRatingFields } from "./CircuitRatingFields.js";
import { useCircuitForm } from "./useCircuitForm.js";
import { useDeleteCircuit } from "./useDeleteCircuit.js";

const PROPOSAL = "Set to 2 poles";

const MOVE_HINT =
  "It takes its fixtures and history along. Its tests then count as old until it is tested again.";

function PanelField({ editor: { form, panel, panelEdited }, house, circuit }) {
  const panels = house.panels.filter(
    (other) => canMoveTo(circuit, other) && polesFor(other).includes(circuit.poles),
  );
  if (panels.length < 2) return null;
  return (
    <ChoiceField
      form={form}
      name="panelId"
      label="Panel"
      options={panels.map(({ id, name }) => ({ value: id, label: name }))}
      hint={panel !== circuit.panel && MOVE_HINT}
      onEdit={panelEdited}
    />
  );
}

function CircuitForm({ navigation, ...start }) {
  const { house, circuit } = start;
  const db = useDatabase();
  const deleteCircuit = useDeleteCircuit();
  const editor = useCircuitForm(start);
  const { form, panel } = editor;
  const [lastSaved, setLastSaved] = useState(null);
  // After "Save and add next" the fields hold only an offer, which finishing must not store.
  const isOnlyOffer = Boolean(lastSaved) && editor.isUntouched;

  useSpokenAlert(editor.isProposed && PROPOSAL);

  const save = (then, options) =>
    form.submit(async (values) =>
      then(await saveCircuit(db, { ...circuitInput(values), id: circuit?.id }, options)),
    );
  const close = () => navigation.goBack();

  function addNext(savedId) {
    const saved = describeHouse(db.records, house.id).circuitById.get(savedId);
    const message = `Saved ${dotted(saved.slotName, saved.label, ratingText(saved))}`;
    announce(message);
    hapticTick();
    if (!nextFreePosition(saved.panel, saved.panel.circuits, 1)) return close();
    editor.startNext(saved);
    setLastSaved(message);
  }

  return (
    <FormPage
      form={form}
      title={circuit ? "Edit circuit" : "Add circuit"}
      subtitle={panel.name}
      footer={
        <>
          {isOnlyOffer && <Notice tone="good">{lastSaved}</Notice>}
          <ButtonRow>
            {!circuit && <Button label="Save and add next" onPress={() => save(addNext)} />}
            <Button
              label={isOnlyOffer ? "Done" : "Save"}
              kind="main"
              onPress={isOnlyOffer ? close : () => save(close)}
            />
          </ButtonRow>
        </>
      }
    >
      <TextField
        form={form}
        name="label"
        label="Label (optional)"
        placeholder={UNLABELLED}
        suggestions={CIRCUIT_LABELS}
        onEdit={editor.labelEdited}
      />
      {editor.isProposed && (
        <Notice role="status" title={`${PROPOSAL},`}>
          as is usual for this label. If the breaker takes one slot, choose 1 pole.
        </Notice>
      )}
      {circuit && <PanelField {...{ editor, house, circuit }} />}
      <CircuitPlaceFields
        editor={editor}
        circuitId={circuit?.id}
        onSave={(options) => save(lastSaved ? addNext : close, options)}
      />
      <CircuitRatingFields editor={editor} />
      <TextField form={form} name="notes" label="Notes (optional)" multiline />
      {circuit && (
        <Button
          label="Delete circuit"
          kind="warning"
          icon="trash-2"
          onPress={() => deleteCircuit(circuit)}
        />
      )}
    </FormPage>
  );
}

export function CircuitEditorScreen({ navigation, route }) {
  const house = useHouse();
  const { panelId, circuitId, position } = route.params;
  const circuit = house.circuitById.get(circuitId);
  const panel = circuit?.panel ?? house.panelById.get(panelId);
  return panel ? (
    <CircuitForm {...{ navigation, house, panel, circuit, position }} />
  ) : (
    <DeletedRecord />
  );
}
