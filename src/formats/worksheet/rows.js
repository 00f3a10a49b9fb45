import { groupBy } from "../../rules/collections.js";
import { LIMITS } from "../../rules/records/limits.js";
import { nameKey } from "../../rules/text/text.js";
import { unclosedQuote } from "../csv.js";
import { shortened } from "./cells.js";
import { hasSlots, sidesOf } from "./columns.js";
import { inQuotes } from "./report.js";
import { rowReader } from "./row.js";

// Turns tables into rows, one for each breaker of a line, and settles which panel each is on.

const FIRST_PANEL = { name: "Main", key: "main", isAssumed: true };

/** Two stray quotes, such as ditto marks, pair up and hide the rows between them. */
export function refuseHiddenRows({ lines }, { columns }, delimiter) {
  const named = columns.filter(({ role }) => role && role !== "notes");
  const hidesRows = (cell = "") =>
    /[\r\n]/.test(cell) && cell.split(delimiter).length >= named.length;
  const line = lines.find(({ cells }) => named.some(({ index }) => hidesRows(cells[index])));
  if (line && named.length > 1) throw unclosedQuote(line.number);
}

function lineProblem(cells, layout) {
  if (!hasSlots(layout)) return `no column of the table at row ${layout.number} is read as slot`;
  // An unquoted 1,200 moves every later cell into the wrong column, and may do so on every line.
  const at =
    cells.length > layout.titleCount && layout.columns.find(({ role }) => role === "watts");
  const splitsWatts = at && /^\s*\d{1,3},\d{3}\b/.test(cells.slice(at.index, at.index + 2).join());
  if (cells.length <= layout.width && !splitsWatts) return null;
  return "it has more cells than the header; put quotes around a cell that holds a separator";
}

const TOTAL = /^\s*(sub-?|grand )?totals?:?\s*$/i;

const totalProblem = (cells) => TOTAL.test(cells.find((cell) => cell.trim())) && "it is a total";

function tableRows({ lines }, layout, delimiter) {
  const sides = sidesOf(layout).map(({ columns, own }) => ({
    own,
    read: rowReader(columns, delimiter === ";"),
  }));
  const rows = [];
  for (const { number, cells } of lines) {
    const isUsed = ({ own }) => own.some(({ index }) => cells[index]?.trim());
    for (const side of sides.length > 1 ? sides.filter(isUsed) : sides) {
      const row = side.read(cells);
      row.key = `${number}.${sides.indexOf(side)}`;
      row.number = number;
      row.above = side.lastRow;
      rows.push((side.lastRow = row));

      const cause = lineProblem(cells, layout) ?? (!row.wasExported && totalProblem(cells));
      if (!cause) continue;
      Object.assign(row, { cause, place: null, panel: {} });
      break;
    }
  }
  return rows;
}

/**
 * A later table that names no panel is a panel of its own if it uses slots that are `taken`. A mere
 * page break has no heading, and may go on with the slot that came last.
 */
function panelOfTable({ heading, number }, rows, taken = new Set()) {
  const latest = heading ? null : [...taken].at(-1);
  const isOwn =
    !rows[0]?.panel.name &&
    rows.some(({ panel, place }) => !panel.name && taken.has(place?.text) && place.text !== latest);
  const name = shortened(heading, LIMITS.name) || `Panel at row ${number}`;
  return isOwn ? { name, key: nameKey(name) } : null;
}

/** Letters may stand before a panel's slot numbers, if they are the same before all. */
function refuseMixedPrefixes(rows) {
  for (const same of groupBy(
    rows.filter(({ place }) => place),
    ({ panel }) => panel.key,
  ).values()) {
    if (same.every(({ place }) => place.prefix === same[0].place.prefix)) continue;
    for (const row of same.filter(({ place }) => place.prefix)) {
      row.cause = `slot ${inQuotes(row.place.text)} has letters that the panel’s other slots lack`;
      row.place = null;
    }
  }
}

const saysAnything = ({ place, cause, fixture, label, notes, rating }) =>
  place || cause || fixture || label || notes || rating.amps;

/** Every row of the tables, in order, each with its `panel` as `{ name, key }`. */
export function readRows(tables, layouts, delimiter) {
  const slotsTaken = new Map();
  let last = FIRST_PANEL;
  const rows = tables.flatMap((table) => {
    const own = tableRows(table, layouts.get(table.titlesKey), delimiter);
    last = panelOfTable(table, own, slotsTaken.get(last.key)) ?? last;
    for (const row of own) {
      // Merged cells leave the panel blank below its first row.
      if (!row.panel.name) row.panel = last;
      else if (row.wasExported || !row.panel.isVoid) last = row.panel;
      else if (row.place) {
        row.cause = `slot ${inQuotes(row.place.text)} is on an unknown panel`;
        row.place = null;
      }
      if (!row.place || tables.length === 1) continue;
      if (!slotsTaken.has(last.key)) slotsTaken.set(last.key, new Set());
      slotsTaken.get(last.key).add(row.place.text);
    }
    return own.filter(saysAnything);
  });
  refuseMixedPrefixes(rows);
  return rows;
}
