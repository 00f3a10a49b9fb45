import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

import { groupBy, sortBy } from "../rules/collections.js";
import { csvRows, unclosedQuote } from "./csv.js";
import { fileError, refuseOversize } from "./fileError.js";
import { causeOf, skipRow } from "./worksheetCells.js";
import { columnNamed, findHeader } from "./worksheetHeader.js";
import { readRow } from "./worksheetRow.js";

export const WORKSHEET_FILE = { name: "worksheet", megabytes: 10 };

const MAX_ROWS = 50000;

// Excel's hint at the delimiter. It does not show the line, so the line has no row number.
const DELIMITER_HINT = /^"?sep=[,;\t]"?(\r\n?|\n)/i;

function textOf(bytes) {
  const text = legacyHookDecode(bytes);
  if (text.includes("\uFFFD") || text.includes("\0")) {
    throw fileError(
      "This file is not Unicode text. In your spreadsheet choose Save As, then “CSV UTF-8”, and import that file.",
    );
  }
  return text.replace(DELIMITER_HINT, "");
}

function rowsBelow(header, text) {
  const { delimiter, columns } = header;
  const slotAt = columns.indexOf("slot");
  // Two stray quotes, such as ditto marks, pair up and hide the rows between them.
  const hidesRows = (cell, index) =>
    columns[index] &&
    columns[index] !== "notes" &&
    /[\r\n]/.test(cell) &&
    cell.split(delimiter).length >= columns.filter(Boolean).length;

  const rows = [];
  for (const row of csvRows(text, delimiter)) {
    const { number, cells } = row;
    if (number <= header.number || cells.every((cell) => !cell.trim())) continue;
    if (columnNamed(cells[slotAt] ?? "") === "slot") continue;
    if (cells.some(hidesRows)) throw unclosedQuote(number);
    if (rows.push(row) > MAX_ROWS) {
      throw fileError("This file has more than 50,000 rows. Split it, and import each part.");
    }
  }
  return rows;
}

function usualWidth(rows) {
  const byWidth = groupBy(rows, ({ cells }) => cells.length);
  return sortBy([...byWidth.keys()], (width) => -byWidth.get(width).length)[0];
}

/**
 * A worksheet's `{ rows, ignoredColumns }`, or an InputError when the file as a whole is refused.
 * A row is `{ number, values }`, or `{ number, cause }` if it cannot be read.
 */
export function readWorksheet(bytes) {
  refuseOversize(bytes.length, WORKSHEET_FILE);
  const text = textOf(bytes);
  const header = findHeader(text);
  const { columns, delimiter } = header;
  const found = rowsBelow(header, text);
  const widest = Math.max(columns.length, usualWidth(found));

  function valuesOf(cells) {
    // An unquoted 1,200 moves every later cell into the wrong column.
    if (cells.length > widest || cells.slice(columns.length).some((cell) => cell.trim())) {
      skipRow("it has more cells than the header; put quotes around a cell that holds a separator");
    }
    const named = {};
    columns.forEach((column, index) => column && (named[column] = cells[index]));
    return readRow(named, delimiter === ";");
  }

  const rows = found.map(({ number, cells }) => {
    try {
      return { number, values: valuesOf(cells) };
    } catch (error) {
      return { number, cause: causeOf(error) };
    }
  });
  return { rows, ignoredColumns: header.ignored };
}
