import { canMoveTo, feedersCrossed } from "../rules/panel/feeders.js";
import { canFeed, editorProblem } from "../rules/panel/fit.js";
import { planHalving, planSwap } from "../rules/panel/makingRoom.js";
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

function moveProblem(before, panel) {
  if (before && canMoveTo(before, panel)) return null;
  return {
    field: "panelId",
    cause: before
      ? `this breaker feeds ${panel.name}, which would then feed itself in a loop`
      : "that circuit is no longer in this property",
    advice: "Choose another panel.",
  };
}

/** Makes the tests of these described circuits old, although they keep their slots. */
export const outdateTests = (tx, circuits) =>
  tx.update(
    "circuits",
    circuits.map(({ id, revision }) => ({ id, revision: revision + 1 })),
  );

/**
 * Adds a circuit, or edits the one with `input.id`, which may move to another panel of its property.
 * The circuits in its way take the place that it leaves with `swap`, or become the halves beside it
 * with `halve`. Resolves to its id.
 */
export const saveCircuit = (db, { id, panelId, ...input }, { swap, halve } = {}) =>
  db.write(async (tx) => {
    const house = houseOfPanel(tx, panelId);
    const panel = house.panelById.get(panelId);
    const before = house.circuitById.get(id);
    const circuit = {
      ...readFields(circuitFields, input),
      id,
      panelId,
      revision: before?.revision ?? 0,
      updatedAt: tx.now,
    };
    if (id) refuse(moveProblem(before, panel));

    const plan = (swap && planSwap) || (halve && planHalving);
    const displaced = (plan && plan(panel, panel.circuits, circuit)) || [];
    const others = panel.circuits.map((other) => displaced.find((d) => d.id === other.id) ?? other);
    refuse(editorProblem(panel, circuit, others));
    refuse(fedPanelProblem(circuit, before?.feeds ?? []));

    await tx.update(
      "circuits",
      displaced.map((other) => ({ ...other, updatedAt: tx.now })),
    );
    // What a feeder was seen to cut, or not to cut, no longer holds once a circuit joins or leaves it.
    if (before) await outdateTests(tx, feedersCrossed(before.panel, panel));
    return putRow(tx, "circuits", circuit);
  });

export const deleteCircuit = (db, id) => db.write((tx) => tx.remove("circuits", [id]));
