import { sortBy } from "../rules/collections.js";
import { cleanLine, listOf } from "../rules/text/text.js";
import { csvRows } from "./csv.js";
import { fileError } from "./fileError.js";

export const WORKSHEET_COLUMNS = [
  "panel",
  "slot",
  "poles",
  "amps",
  "voltage",
  "label",
  "room",
  "fixture",
  "watts",
  "important",
];

const REQUIRED = ["panel", "slot", "amps"];
const DELIMITERS = [",", ";", "\t"];
const HEADER_WITHIN = 100;

const COLUMN_BY_TITLE = new Map([
  ...[...WORKSHEET_COLUMNS, "notes", "status"].map((name) => [name, name]),
  ["amps (a)", "amps"],
  ["volts", "voltage"],
  ["voltage (v)", "voltage"],
  ["watts (w)", "watts"],
  ["note", "notes"],
]);

export const columnNamed = (title) => COLUMN_BY_TITLE.get(cleanLine(title).toLowerCase());

/** The row that comes closest to a header when `text` is split at `delimiter`. */
function bestHeader(text, delimiter) {
  let best = { missing: REQUIRED };
  try {
    for (const { number, cells } of csvRows(text, delimiter)) {
      const columns = cells.map((cell) => cell && columnNamed(cell));
      const missing = REQUIRED.filter((name) => !columns.includes(name));
      if (missing.length < best.missing.length) best = { number, cells, columns, missing };
      if (missing.length === 0 || number === HEADER_WITHIN) break;
    }
  } catch (error) {
    // Quotes may pair up with another delimiter.
    return { ...best, error };
  }
  return { ...best, delimiter };
}

function headerError({ number, missing, error }) {
  const needed = `A worksheet needs a row that names the columns ${listOf(REQUIRED)}.`;
  if (number) return fileError(`The header in row ${number} lacks ${listOf(missing)}. ${needed}`);
  return error ?? fileError(`No header was found. ${needed}`);
}

/** `{ number, delimiter, columns, ignored }`: each cell's column, and the titles that are not read. */
export function findHeader(text) {
  const candidates = DELIMITERS.map((delimiter) => bestHeader(text, delimiter));
  const [header] = sortBy(candidates, ({ missing }) => missing.length);
  if (header.missing.length > 0) throw headerError(header);

  const { number, delimiter, cells, columns } = header;
  const twice = columns.find((name, index) => name && columns.indexOf(name) < index);
  if (twice) throw fileError(`The header has two “${twice}” columns. Rename or delete one.`);
  const ignored = cells.filter((cell, index) => cell.trim() && !columns[index]).map(cleanLine);
  return { number, delimiter, columns, ignored };
}
