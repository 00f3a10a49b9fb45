import { feederProblem, panelProblem } from "../rules/panel/fit.js";
import { panelFields, readFields } from "../rules/records/fields.js";
import { houseIn, putRow, refuse, refuseTakenName } from "./guards.js";

export const nextSortIndex = (house) => (house.panels.at(-1)?.sortIndex ?? -1) + 1;

/** Adds a panel, or edits the one with `input.id`. Resolves to its id. */
export const savePanel = (db, { id, propertyId, ...input }) =>
  db.write((tx) => {
    const house = houseIn(tx, propertyId);
    const before = house.panelById.get(id);
    const sortIndex = before?.sortIndex ?? nextSortIndex(house);
    const panel = { ...readFields(panelFields, input), id, propertyId, sortIndex };
    refuseTakenName(house.panels, panel, "panel");
    refuse(panelProblem(panel, before?.circuits ?? []) ?? feederProblem(panel, tx.records));
    return putRow(tx, "panels", panel);
  });

export const deletePanel = (db, id) => db.write((tx) => tx.remove("panels", [id]));
