import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

import { groupBy } from "../rules/collections.js";
import { cleanLine } from "../rules/text/text.js";
import { fileError, refuseOversize } from "./fileError.js";
import { hasSlots, layoutOf, withRole } from "./worksheet/columns.js";
import { readRows, refuseHiddenRows } from "./worksheet/rows.js";
import { findTables, noSlotColumn } from "./worksheet/tables.js";
import { EXPORT_FILE, isExport } from "./worksheetExport.js";

/** The most that is worth opening. Only the app's own export may be this large. */
export const WORKSHEET_FILE = { ...EXPORT_FILE, name: "worksheet" };

const OTHER_FILE = { name: "worksheet", megabytes: 10 };
const MAX_ROWS = 50000;

// Excel's hint at the delimiter. It does not show the line, so the line has no row number.
const DELIMITER_HINT = /^"?sep=[,;\t]"?(\r\n?|\n)/i;

/** The decoder writes U+FFFD for bytes that it cannot read. One that the file spells out is text. */
function hasUnreadBytes(text, bytes) {
  let unexplained = text.split("\uFFFD").length - 1;
  for (let at = 0; unexplained > 0 && at < bytes.length; at += 1) {
    if (bytes[at] === 0xef && bytes[at + 1] === 0xbf && bytes[at + 2] === 0xbd) unexplained -= 1;
  }
  return unexplained > 0;
}

function textOf(bytes) {
  const text = legacyHookDecode(bytes);
  if (text.includes("\0") || hasUnreadBytes(text, bytes)) {
    throw fileError(
      "This file is not Unicode text. In your spreadsheet choose Save As, then “CSV UTF-8”, and import that file.",
    );
  }
  return text.replace(DELIMITER_HINT, "");
}

/** FNV-1a, to know a file again. */
function digestOf(text) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1)
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x1000193);
  return `${text.length}-${hash >>> 0}`;
}

function withLayouts(worksheet, layouts) {
  const strays = worksheet.above.map(({ number, cells }) => ({
    key: String(number),
    number,
    name: cleanLine(cells.filter((cell) => cell.trim()).join(", ")),
    cause: "it stands above the header",
  }));
  return {
    ...worksheet,
    layouts,
    columns: [...layouts.values()].flatMap(({ number, columns }) =>
      columns.map((column) => ({ ...column, headerRow: layouts.size > 1 ? number : null })),
    ),
    rows: [...strays, ...readRows(worksheet, layouts)],
  };
}

/**
 * A worksheet's `{ columns, rows, digest }`, with each column's role guessed, or an InputError when
 * the file as a whole is refused. A row that cannot be read has a `cause`.
 */
export function readWorksheet(bytes) {
  const isOwn = isExport(bytes);
  refuseOversize(bytes.length, isOwn ? WORKSHEET_FILE : OTHER_FILE);
  const text = textOf(bytes);
  const found = findTables(text, isOwn ? Infinity : MAX_ROWS);
  const alike = groupBy(found.tables, ({ titlesKey }) => titlesKey);
  const layouts = new Map([...alike].map(([key, tables]) => [key, layoutOf(tables)]));
  if (![...layouts.values()].some(hasSlots)) {
    throw noSlotColumn(`No column below row ${found.tables[0].number} holds slots.`);
  }
  for (const table of found.tables) {
    refuseHiddenRows(table, layouts.get(table.titlesKey), found.delimiter);
  }
  return withLayouts({ ...found, digest: digestOf(text) }, layouts);
}

/** The worksheet read again, with blank slots and rooms the same as above or not. */
export const withBlanksFilled = (worksheet, fillsBlanks) =>
  withLayouts({ ...worksheet, fillsBlanks }, worksheet.layouts);

/** The worksheet read again, with the column of this key in another role, or with null not read. */
export function withColumnRole(worksheet, key, role) {
  const layouts = [...worksheet.layouts].map(([id, layout]) => [id, withRole(layout, key, role)]);
  return withLayouts(worksheet, new Map(layouts));
}
