import { useRef, useState } from "react";

import { Button, ButtonRow } from "../../components/Common/Buttons.js";
import { DeletedRecord } from "../../components/Common/DeletedRecord.js";
import { Notice } from "../../components/Common/Surfaces.js";
import { asTyped, TextField } from "../../components/Forms/Fields.js";
import { FormPage } from "../../components/Forms/FormPage.js";
import { useRecordForm } from "../../components/Forms/useRecordForm.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useHouse } from "../../context/HouseContext.js";
import { hapticTick } from "../../device/haptics";
import { announce } from "../../device/screenReader";
import { ratingText, UNLABELLED } from "../../rules/panel/circuitText.js";
import { nextFreePosition, positionAfter } from "../../rules/panel/slots.js";
import { COMMON_AMPS, defaultVoltage } from "../../rules/panel/voltage.js";
import { describeHouse } from "../../rules/records/house.js";
import { CIRCUIT_LABELS } from "../../rules/rooms/homeNames.js";
import { dotted } from "../../rules/text/text.js";
import { saveCircuit } from "../../services/circuits.js";
import { CircuitPlaceFields } from "./CircuitPlaceFields.js";
import { CircuitRatingFields, CUSTOM_AMPS } from "./CircuitRatingFields.js";
import { useDeleteCircuit } from "./useDeleteCircuit.js";

const USUAL_BREAKER = { poles: 1, amps: 15, voltage: defaultVoltage(1) };

const placeValues = (position) => ({
  startSlot: asTyped(position?.startSlot),
  startHalf: position?.startHalf ?? "",
});

const formValues = ({
  label = "",
  notes = "",
  multiWire = false,
  poles,
  amps,
  voltage,
  ...position
}) => ({
  label: label === UNLABELLED ? "" : label,
  ...placeValues(position),
  poles,
  ampsChoice: COMMON_AMPS.includes(amps) ? amps : CUSTOM_AMPS,
  amps: COMMON_AMPS.includes(amps) ? "" : asTyped(amps),
  voltage,
  multiWire,
  notes,
});

function CircuitForm({ navigation, panel, circuit, position }) {
  const db = useDatabase();
  const deleteCircuit = useDeleteCircuit();
  const [lastSaved, setLastSaved] = useState(null);
  // A slot that the user chose is never re-picked.
  const slotIsChosen = useRef(Boolean(circuit ?? position));
  const form = useRecordForm(
    formValues(
      circuit ?? { ...USUAL_BREAKER, ...(position ?? nextFreePosition(panel, panel.circuits, 1)) },
    ),
    { isStored: Boolean(circuit) },
  );

  function repick(poles) {
    if (slotIsChosen.current) return;
    const place = placeValues(nextFreePosition(panel, panel.circuits, poles));
    form.setValue("startSlot", place.startSlot);
    form.setValue("startHalf", place.startHalf);
    form.clearErrors("startSlot");
  }

  const save = (then, options) =>
    form.submit(async ({ ampsChoice, ...values }) => {
      const amps = ampsChoice === CUSTOM_AMPS ? values.amps : ampsChoice;
      then(await saveCircuit(db, { ...values, amps, id: circuit?.id, panelId: panel.id }, options));
    });
  const close = () => navigation.goBack();

  function addNext(savedId) {
    const saved = describeHouse(db.records, panel.propertyId).circuitById.get(savedId);
    const { poles, amps, voltage } = saved;
    const message = `Saved ${dotted(saved.slotName, saved.label, ratingText(saved))}`;
    form.reset(
      formValues({ poles, amps, voltage, ...positionAfter(panel, saved.panel.circuits, saved) }),
    );
    slotIsChosen.current = false;
    setLastSaved(message);
    announce(message);
    hapticTick();
  }

  return (
    <FormPage
      form={form}
      title={circuit ? "Edit circuit" : "Add circuit"}
      subtitle={panel.name}
      footer={
        <>
          {lastSaved && !form.isDirty && <Notice tone="good">{lastSaved}</Notice>}
          <ButtonRow>
            {!circuit && <Button label="Save and add next" onPress={() => save(addNext)} />}
            <Button label="Save" kind="main" onPress={() => save(close)} />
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
      />
      <CircuitPlaceFields
        form={form}
        panel={panel}
        circuitId={circuit?.id}
        onEdit={() => (slotIsChosen.current = true)}
        onSwap={() => save(close, { swap: true })}
      />
      <CircuitRatingFields form={form} panel={panel} onPolesEdit={repick} />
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
  return panel ? <CircuitForm {...{ navigation, panel, circuit, position }} /> : <DeletedRecord />;
}
