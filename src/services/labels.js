import { UNLABELLED } from "../rules/panel/circuitText.js";
import { circuitFields, readFields } from "../rules/records/fields.js";
import { InputError } from "../rules/records/inputError.js";
import { LIMITS } from "../rules/records/limits.js";
import { mustFind } from "./guards.js";

function relabelled(tx, { id, label: newLabel }) {
  const circuit = mustFind(tx.records.circuits, id, "circuit");
  const former = circuit.label !== UNLABELLED && `Formerly labelled “${circuit.label}”.`;
  const notes = [circuit.notes, former].filter(Boolean).join("\n");
  if (notes.length > LIMITS.notes) {
    throw new InputError({
      root: `The notes of ${circuit.label} are too long to take its old label. Shorten them first.`,
    });
  }
  const { label } = readFields(circuitFields, { ...circuit, label: newLabel });
  return { id, label, notes, updatedAt: tx.now };
}

/** Gives each `{ id, label }` its label, and keeps the old one in the circuit's notes. */
export const relabelCircuits = (db, labels) =>
  db.write((tx) =>
    tx.update(
      "circuits",
      labels.map((one) => relabelled(tx, one)),
    ),
  );
