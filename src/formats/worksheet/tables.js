import { sortBy } from "../../rules/collections.js";
import { cleanLine } from "../../rules/text/text.js";
import { csvRows } from "../csv.js";
import { fileError } from "../fileError.js";
import { readSlot } from "./slotCell.js";
import { titlesAmong } from "./titles.js";

// Finds the headers in a file, and the lines below each.

const DELIMITERS = [",", ";", "\t"];
const HEADER_WITHIN = 100;

const filledIn = (cells) => cells.filter((cell) => cell.trim());

const startsWithDigit = (cell) => /^\s*\d/.test(cell);

const holdsSlot = ({ cells }) =>
  cells.some((cell) => startsWithDigit(cell) && readSlot(cleanLine(cell)).place);

function topLines(text, delimiter) {
  const lines = [];
  try {
    for (const line of csvRows(text, delimiter)) {
      if (filledIn(line.cells).length > 0) lines.push(line);
      if (line.number === HEADER_WITHIN) break;
    }
  } catch (error) {
    // Quotes may pair up with another delimiter.
    return { lines, error };
  }
  return { lines };
}

/**
 * The first line with titles that the app knows, or else the widest line of words right above a
 * slot. `strength` compares one delimiter's header with another's.
 */
function firstHeader(text, delimiter) {
  const { lines, error } = topLines(text, delimiter);
  let best = { strength: 0, error };
  for (const [index, { number, cells }] of lines.entries()) {
    if (cells.some(startsWithDigit)) continue;
    const { known, slotTitles } = titlesAmong(cells);
    const width = filledIn(cells).length;
    if (slotTitles.length > 0 && known > 1) return { number, delimiter, strength: 1 + known };
    const next = lines[index + 1];
    const isAboveSlots = next && holdsSlot(next) && (width > 1 || slotTitles.length > 0);
    const strength = 1 - 1 / (width + 1);
    if (isAboveSlots && strength > best.strength) best = { number, delimiter, strength };
  }
  return best;
}

const titlesKey = (cells) =>
  cells
    .map((cell) => cleanLine(cell).toLowerCase())
    .join("\n")
    .trimEnd();

function startsTable(cells, table, isAfterGap) {
  if (cells.some(startsWithDigit)) return false;
  if (titlesKey(cells) === table.titlesKey) return true;
  const { known, slotTitles } = titlesAmong(cells);
  // Below a header, "no" is the cell of a fixture that is not important.
  const namesSlots = slotTitles.some((title) => title !== "no");
  return namesSlots && (known > 1 || (isAfterGap && filledIn(cells).length > 1));
}

/** The text of a line with a lone cell that is no slot, such as "Garage panel"; else empty. */
export function loneText(line) {
  const filled = filledIn(line.cells);
  return filled.length === 1 && !holdsSlot(line) ? cleanLine(filled[0]) : "";
}

const takeHeading = (lines) =>
  lines.length > 0 && loneText(lines.at(-1)) ? loneText(lines.pop()) : "";

export const noSlotColumn = (finding) =>
  fileError(
    `${finding} Add a first row with titles such as “slot” and “label”, with “slot” above the breaker numbers.`,
  );

/**
 * `{ delimiter, tables, above }`. A table is `{ number, titles, titlesKey, heading, lines }`, and
 * `above` has the lines that hold a slot although no header came before them.
 */
export function findTables(text, maxRows) {
  const candidates = DELIMITERS.map((delimiter) => firstHeader(text, delimiter));
  const [first] = sortBy(candidates, ({ strength }) => -strength);
  if (!first.number) throw first.error ?? noSlotColumn("No header was found.");

  const tables = [];
  const above = [];
  let count = 0;
  let lastNumber = 0;
  for (const line of csvRows(text, first.delimiter)) {
    const { number, cells } = line;
    if (cells.every((cell) => !cell.trim())) continue;
    const table = tables.at(-1);
    if (table ? startsTable(cells, table, number > lastNumber + 1) : number === first.number) {
      const heading = table ? takeHeading(table.lines) : "";
      tables.push({ number, titles: cells, titlesKey: titlesKey(cells), heading, lines: [] });
    } else if (table) {
      table.lines.push(line);
    } else if (filledIn(cells).length > 2 && holdsSlot(line)) {
      above.push(line);
    }
    lastNumber = number;
    if (table && (count += 1) > maxRows) {
      throw fileError("This file has more than 50,000 rows. Split it, and import each part.");
    }
  }
  return { delimiter: first.delimiter, tables, above };
}
