import { csvText } from "../../src/formats/csv.js";
import { needsAttention } from "../../src/formats/worksheet/columns.js";
import { columnText } from "../../src/formats/worksheet/planText.js";
import { exportFile } from "../../src/formats/worksheetExport.js";
import { cellsOf } from "./files.js";

export const sheet = (...lines) => lines.join("\n");

/** Matches a line of the report by its row and some of its words. */
export const line = (number, words) =>
  expect.stringMatching(new RegExp(`^row ${number}: .*${words}`));

export const guessesIn = ({ columns }) => columns.filter(needsAttention).map(columnText);

/** Each circuit as "1/3 30 Dryer: Dryer, Vent", after its panel's name if there are several. */
export const breakersOf = ({ panels, circuits }) =>
  circuits.map(({ panel, slotName, amps, label, fixtures }) => {
    const start = [panels.length > 1 && panel.name, slotName, amps ?? "?", label].filter(Boolean);
    return [start.join(" "), fixtures.map(({ name }) => name).join(", ")]
      .filter(Boolean)
      .join(": ");
  });

/** A CSV's rows as objects by column name, as a spreadsheet would show them for editing. */
export function rowsIn(bytes) {
  const [header, ...rows] = cellsOf(new TextDecoder().decode(bytes));
  return rows.map((cells) => Object.fromEntries(header.map((name, at) => [name, cells[at]])));
}

export const exportedRows = (house) => rowsIn(exportFile(house, 0).bytes);

export function savedAsCsv(rows) {
  const header = Object.keys(rows[0]);
  return csvText([header, ...rows.map((row) => header.map((name) => String(row[name] ?? "")))]);
}
