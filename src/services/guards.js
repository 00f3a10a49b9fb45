import { problemText } from "../rules/panel/fit.js";
import { describeHouse } from "../rules/records/house.js";
import { InputError } from "../rules/records/inputError.js";
import { nameKey } from "../rules/text/text.js";

/** The row of `rows` with this id. `what` names it if it has been deleted meanwhile. */
export function mustFind(rows, id, what, field = "root") {
  const row = rows.get(id);
  if (!row) throw new InputError({ [field]: `That ${what} no longer exists.` });
  return row;
}

export function houseIn(tx, propertyId) {
  mustFind(tx.records.properties, propertyId, "property");
  return describeHouse(tx.records, propertyId);
}

export const houseOfPanel = (tx, panelId) =>
  houseIn(tx, mustFind(tx.records.panels, panelId, "panel").propertyId);

export const houseOfCircuit = (tx, circuitId) =>
  houseOfPanel(tx, mustFind(tx.records.circuits, circuitId, "circuit").panelId);

export function refuse(problem) {
  if (problem) throw new InputError({ [problem.field]: problemText(problem) });
}

export function refuseTakenName(siblings, { id, name }, what) {
  // Format 1 let two names differ by their quotes alone, and either may keep its own.
  const namesakes = siblings.filter((sibling) => nameKey(sibling.name) === nameKey(name));
  const [taken] = namesakes;
  if (taken && !namesakes.some((namesake) => namesake.id === id)) {
    throw new InputError({
      name: `There is already a ${what} named ${taken.name}. Choose another name.`,
    });
  }
}

/** Updates the row if it has an id and inserts it otherwise. Returns its id. */
export async function putRow(tx, table, row) {
  if (row.id) {
    const stored = mustFind(tx.records[table], row.id, "record");
    // Its links were checked against the old property, and would cross into the new one.
    if (row.propertyId && row.propertyId !== stored.propertyId) {
      throw new InputError({ root: "That record belongs to another property." });
    }
    await tx.update(table, [row]);
    return row.id;
  }
  const id = tx.newId();
  await tx.insert(table, [{ ...row, id }]);
  return id;
}
