import { UNLABELLED } from "../rules/panel/circuitText.js";
import { circuitProblem } from "../rules/panel/fit.js";
import { lastSlotOf, seatName, seatsOf, startSeat } from "../rules/panel/slots.js";
import { defaultVoltage, voltagesFor } from "../rules/panel/voltage.js";
import { circuitFields } from "../rules/records/fields.js";
import { LIMITS } from "../rules/records/limits.js";
import { nameKey } from "../rules/text/text.js";
import { causeOf, inQuotes, skipRow, wrongSlotsCause } from "./worksheetCells.js";
import { rowFields } from "./worksheetRow.js";

// These work on a panel of the plan: its own copy of `circuits`, and each of them in `bySeat`.

export const startOf = (place) => seatName(startSeat(place));

const hasLabelOf = (circuit, { label }) => nameKey(label || UNLABELLED) === nameKey(circuit.label);

export function seatCircuit(panel, circuit) {
  panel.circuits.push(circuit);
  for (const seat of seatsOf(panel, circuit)) panel.bySeat.set(seatName(seat), circuit);
}

/** The circuit that a row is about: the one starting at its slot, or a later pole's by its label. */
export function circuitFor(panel, values) {
  const start = startOf(values);
  const circuit = panel.bySeat.get(start);
  if (!circuit || startOf(circuit) === start) return circuit;
  return hasLabelOf(circuit, values) && !values.numbering ? circuit : undefined;
}

function circuitFrom(values) {
  const poles = values.poles ?? (values.voltage === 240 ? 2 : 1);
  if (!voltagesFor(poles)) skipRow(`a breaker has 1, 2 or 3 poles, not ${poles}`);
  const voltage = values.voltage ?? defaultVoltage(poles);
  return rowFields(circuitFields, { ...values, poles, voltage });
}

/** Why a row's slots, such as 1/2, are not a breaker on this panel, or null. */
export const misnumbering = (panel, values) =>
  values.numbering && values.numbering !== panel.numbering
    ? wrongSlotsCause(values.slotCell, panel, values)
    : null;

/** Adds the circuit that a row defines. Returns the cause if it cannot. */
export function defineCircuit(panel, { number, values }) {
  try {
    const circuit = circuitFrom(values);
    const last = lastSlotOf(panel, circuit);
    if (last <= LIMITS.slots) panel.slotsNeeded = Math.max(panel.slotsNeeded, last + (last % 2));
    const problem = circuitProblem(panel, circuit, panel.circuits);
    if (!problem) seatCircuit(panel, { ...circuit, row: number });
    return problem?.cause;
  } catch (error) {
    return causeOf(error);
  }
}

const sourceOf = ({ row }) => (row ? `row ${row}` : "the saved circuit");

const RATING_VERBS = { poles: "disagree", amps: "disagree", voltage: "disagrees" };

export function disagreement(circuit, values) {
  const column = Object.keys(RATING_VERBS).find(
    (name) => values[name] !== null && circuit[name] !== null && values[name] !== circuit[name],
  );
  if (!column) return null;
  const figures = `${values[column]}, not ${circuit[column]}`;
  return `${column} ${RATING_VERBS[column]} with ${sourceOf(circuit)} (${figures})`;
}

/** Adds a later row's notes to a new circuit. Returns what could not be taken as written. */
export function mergeWords(circuit, values) {
  const changes = [];
  if (values.label && !hasLabelOf(circuit, values)) {
    const kept = `${inQuotes(circuit.label)} from ${sourceOf(circuit)}`;
    changes.push(`the label stays ${kept}, not ${inQuotes(values.label)}`);
  } else if (values.isShortened && circuit.row) {
    changes.push(`the label is shortened to ${LIMITS.name} characters and kept whole in the notes`);
  }
  if (circuit.amps === null && values.amps !== null) {
    changes.push("the amps are left out, since import changes no saved circuit");
  }
  if (circuit.notes.includes(values.notes)) return changes;

  const notes = `${circuit.notes}\n${values.notes}`.trim();
  if (!circuit.row) changes.push("the notes are left out, since import changes no saved circuit");
  else if (notes.length > LIMITS.notes) changes.push("the notes are left out for lack of room");
  else circuit.notes = notes;
  return changes;
}
