import { testedAndRedrawn } from "../rules/evidence/progress.js";
import { feederProblem, panelProblem } from "../rules/panel/fit.js";
import { panelFields, readFields } from "../rules/records/fields.js";
import { InputError } from "../rules/records/inputError.js";
import { outdateTests } from "./circuits.js";
import { houseIn, putRow, refuse, refuseTakenName } from "./guards.js";

export const nextSortIndex = (house) => (house.panels.at(-1)?.sortIndex ?? -1) + 1;

/**
 * A new layout draws each number in another place. A test made by the number on the panel still
 * holds, but one made by the place in the drawing now points at another handle. Only the user knows.
 */
async function settleTests(tx, redrawn, testedBy) {
  if (redrawn.length === 0 || testedBy === "number") return;
  if (testedBy !== "place") {
    throw new InputError({ testedBy: "Say how you found the breakers that you tested." });
  }
  await outdateTests(tx, redrawn);
}

/** Adds a panel, or edits the one with `input.id`. Resolves to its id. */
export const savePanel = (db, { id, propertyId, testedBy, ...input }) =>
  db.write(async (tx) => {
    const house = houseIn(tx, propertyId);
    const before = house.panelById.get(id);
    const sortIndex = before?.sortIndex ?? nextSortIndex(house);
    const panel = { ...readFields(panelFields, input), id, propertyId, sortIndex };
    refuseTakenName(house.panels, panel, "panel");
    refuse((before && panelProblem(panel, before)) ?? feederProblem(panel, tx.records));
    if (before) await settleTests(tx, testedAndRedrawn(before, panel), testedBy);
    return putRow(tx, "panels", panel);
  });

export const deletePanel = (db, id) => db.write((tx) => tx.remove("panels", [id]));
