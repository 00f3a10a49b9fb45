import { canFeed, editorProblem } from "../rules/panel/fit.js";
import { planSwap } from "../rules/panel/slots.js";
import { circuitFields, readFields } from "../rules/records/fields.js";
import { houseOfPanel, putRow, refuse } from "./guards.js";

function fedPanelProblem(circuit, feeds) {
  const starved = feeds.find((panel) => !canFeed(circuit, panel));
  if (!starved) return null;
  return {
    field: "poles",
    cause: `this breaker feeds ${starved.name}, a 120/240 V panel, which needs 2 poles`,
    advice: "Change that panel’s “Fed by” first.",
  };
}

/**
 * Adds a circuit, or edits the one with `input.id`. With `swap`, the circuits in its way take the
 * place that it leaves. Resolves to its id.
 */
export const saveCircuit = (db, { id, panelId, ...input }, { swap = false } = {}) =>
  db.write(async (tx) => {
    const house = houseOfPanel(tx, panelId);
    const panel = house.panelById.get(panelId);
    const circuit = { ...readFields(circuitFields, input), id, panelId, updatedAt: tx.now };

    const swapped = (swap && planSwap(panel, panel.circuits, circuit)) || [];
    const others = panel.circuits.map((other) => swapped.find((s) => s.id === other.id) ?? other);
    refuse(editorProblem(panel, circuit, others));
    refuse(fedPanelProblem(circuit, house.circuitById.get(id)?.feeds ?? []));

    await tx.update(
      "circuits",
      swapped.map((other) => ({ ...other, updatedAt: tx.now })),
    );
    return putRow(tx, "circuits", circuit);
  });

export const deleteCircuit = (db, id) => db.write((tx) => tx.remove("circuits", [id]));
