import { saysUnknown } from "../../rules/records/measures.js";

// A spreadsheet saves merged cells as one filled cell with blanks below it.

const MERGED_ROLES = ["slot", "room"];

/**
 * A function from each line in turn, and the row that it makes, to the `[role, cell]` pairs that
 * stand above its blank slot and room. Nothing carries over an empty line, a heading or a new panel.
 */
export function blankFinder(columns) {
  const roles = MERGED_ROLES.filter((role) => columns[role]);
  let above = {};
  let lastNumber = 0;
  let panelKey = "";
  return ({ number, cells }, row) => {
    const isNewPanel = row.panel.name && row.panel.key !== panelKey;
    if (isNewPanel) panelKey = row.panel.key;
    if (isNewPanel || row.heading || number > lastNumber + 1) above = {};
    lastNumber = number;
    // A room alone would add an area that the row does not name.
    const wants = { slot: row.name, room: row.fixture || (row.label && !row.place) };
    const found = [];
    for (const role of row.heading ? [] : roles) {
      const cell = cells[columns[role].index]?.trim();
      if (cell) above[role] = saysUnknown(cell) ? "" : cell;
      else if (above[role] && wants[role] && !row.wasExported) found.push([role, above[role]]);
    }
    return found;
  };
}

export function filledCells(cells, columns, found) {
  const filled = [...cells];
  for (const [role, cell] of found) filled[columns[role].index] = cell;
  return filled;
}

/** How many rows leave each of the two blank below a filled one. */
export const countBlanks = (rows) =>
  Object.fromEntries(
    MERGED_ROLES.map((role) => [role, rows.filter(({ blanks }) => blanks?.includes(role)).length]),
  );
