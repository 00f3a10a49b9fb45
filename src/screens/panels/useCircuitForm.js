import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useRecordForm } from "../../components/Forms/useRecordForm.js";
import {
  nextFreePosition,
  placeAfter,
  positionBeyond,
  positionFor,
} from "../../rules/panel/freePlaces.js";
import { suggestsTwoPoles } from "../../rules/panel/labelHints.js";
import { hasRoomFor } from "../../rules/panel/slots.js";
import { defaultVoltage, polesFor } from "../../rules/panel/voltage.js";
import { circuitValues, placeTyped, placeValues, UNKNOWN_AMPS } from "./circuitFormValues.js";

const DIRTY = { shouldDirty: true };

/**
 * The circuit editor's form, with what it fills in by itself: the slot, the poles that a label
 * proposes, and the next breaker of a run. None of that ever replaces what the user chose.
 */
export function useCircuitForm({ house, panel: firstPanel, circuit, position }) {
  const [offered, setOffered] = useState(() =>
    circuit ? null : (position ?? nextFreePosition(firstPanel, firstPanel.circuits, 1)),
  );
  const [initial] = useState({ panelId: firstPanel.id, ...offered });
  const form = useRecordForm(circuitValues(circuit ?? initial), { isStored: Boolean(circuit) });
  const panelId = useWatch({ control: form.control, name: "panelId" });
  const panel = house.panelById.get(panelId) ?? firstPanel;
  // What the user has set on this breaker, even if to the value that it had.
  const [chosen, setChosen] = useState({});
  const [isProposed, setIsProposed] = useState(false);
  const [isFirst, setIsFirst] = useState(true);
  const keepsSlot = chosen.slot || Boolean(circuit) || (isFirst && Boolean(position));

  function choose(what) {
    setChosen((known) => ({ ...known, [what]: true }));
    // A refusal may be about any of the place's fields, whichever one puts it right.
    form.clearErrors(["panelId", "startSlot", "startHalf", "poles", "voltage"]);
  }

  function putAt(place, options) {
    for (const [name, value] of Object.entries(placeValues(place)))
      form.setValue(name, value, options);
  }

  function followPoles(poles) {
    form.setValue("voltage", defaultVoltage(poles), DIRTY);
    if (poles === 3) form.setValue("startHalf", "", DIRTY);
    if (!keepsSlot) putAt(positionFor(panel, panel.circuits, poles, offered));
    // The last breaker's amps say nothing about one of another kind.
    if (!circuit && !chosen.amps) form.setValue("ampsChoice", UNKNOWN_AMPS, DIRTY);
  }

  function labelEdited(label) {
    if (circuit || chosen.poles) return;
    const place = placeTyped(form.getValues());
    const proposes =
      suggestsTwoPoles(label) &&
      (isProposed || place.poles === 1) &&
      polesFor(panel).includes(2) &&
      hasRoomFor(panel, panel.circuits, { ...place, poles: 2 });
    if (proposes === isProposed) return;
    setIsProposed(proposes);
    form.setValue("poles", proposes ? 2 : 1, DIRTY);
    followPoles(proposes ? 2 : 1);
  }

  function polesEdited(poles) {
    choose("poles");
    setIsProposed(false);
    followPoles(poles);
  }

  /** Keeps the slot where it is free, as when a panel is replaced by its like. */
  function panelEdited(id) {
    choose("panel");
    const target = house.panelById.get(id);
    const place = { ...placeTyped(form.getValues()), id: circuit.id };
    if (hasRoomFor(target, target.circuits, place)) return;
    putAt(
      target === circuit.panel
        ? circuit
        : (nextFreePosition(target, target.circuits, place.poles) ?? place),
      DIRTY,
    );
  }

  function skipSlot() {
    const { startSlot, poles } = placeTyped(form.getValues());
    const next = positionBeyond(panel, panel.circuits, poles, startSlot);
    setOffered(next);
    putAt(next);
  }

  /** Starts on the breaker after the described circuit `saved`, taking it to be of the same kind. */
  function startNext(saved) {
    const place = placeAfter(panel, saved.panel.circuits, saved, isProposed ? 1 : saved.poles);
    const { amps, voltage } = place?.poles === saved.poles ? saved : {};
    form.reset(circuitValues({ panelId: panel.id, amps, voltage, ...place }));
    setOffered(place);
    setChosen({});
    setIsProposed(false);
    setIsFirst(false);
  }

  return {
    form,
    panel,
    isProposed,
    isUntouched: !form.isDirty && Object.keys(chosen).length === 0,
    slotEdited: () => choose("slot"),
    ampsEdited: () => choose("amps"),
    labelEdited,
    polesEdited,
    panelEdited,
    skipSlot,
    startNext,
  };
}
