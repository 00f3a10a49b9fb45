import { asTyped } from "../../components/Forms/Fields.js";
import { UNLABELLED } from "../../rules/panel/circuitText.js";
import { COMMON_AMPS, defaultVoltage } from "../../rules/panel/voltage.js";
import { typedNumber } from "../../rules/records/measures.js";

export const UNKNOWN_AMPS = "";
export const CUSTOM_AMPS = "custom";

export const placeValues = (position) => ({
  startSlot: asTyped(position?.startSlot),
  startHalf: position?.startHalf ?? "",
});

/** A circuit, or what is known of a new one, as the editor's fields. */
export function circuitValues({
  panelId,
  label = "",
  notes = "",
  multiWire = false,
  poles = 1,
  amps = null,
  protection,
  voltage = defaultVoltage(poles),
  ...position
}) {
  const isCustom = amps !== null && !COMMON_AMPS.includes(amps);
  return {
    panelId,
    label: label === UNLABELLED ? "" : label,
    ...placeValues(position),
    poles,
    ampsChoice: isCustom ? CUSTOM_AMPS : (amps ?? UNKNOWN_AMPS),
    amps: isCustom ? asTyped(amps) : "",
    protection: protection ?? "",
    voltage,
    multiWire,
    notes,
  };
}

/** The editor's fields as saveCircuit's input. */
export const circuitInput = ({ ampsChoice, amps, ...values }) => ({
  ...values,
  amps: ampsChoice === CUSTOM_AMPS ? amps : ampsChoice,
});

/** Where the fields put the circuit. `startSlot` is null until it is a slot's number. */
export function placeTyped({ startSlot, startHalf, poles }) {
  const slot = typedNumber(startSlot);
  return {
    startSlot: Number.isInteger(slot) && slot > 0 ? slot : null,
    startHalf: startHalf || null,
    poles,
  };
}
