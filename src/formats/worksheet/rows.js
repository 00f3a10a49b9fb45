import { groupBy } from "../../rules/collections.js";
import { LIMITS } from "../../rules/records/limits.js";
import { nameKey } from "../../rules/text/text.js";
import { unclosedQuote } from "../csv.js";
import { blankFinder, filledCells } from "./blanks.js";
import { shortened } from "./cells.js";
import { hasSlots, sidesOf } from "./columns.js";
import { inQuotes } from "./report.js";
import { rowReader } from "./row.js";
import { loneText } from "./tables.js";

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

// A lone cell in one of these columns is a row of its own, or names its panel already.
const NEVER_HEADINGS = ["panel", "room", "fixture"];

/** The text of a line such as "Garage subpanel", alone in the first column or in one of slots. */
function headingIn(line, { columns }, { place, cause, label, above }) {
  const isSlot = place && place.prefix === (above?.place?.prefix ?? "");
  const text = !isSlot && (place || cause || label) && loneText(line);
  if (!text || /^\d+\W/.test(text) || TOTAL.test(text)) return "";
  const at = line.cells.findIndex((cell) => cell.trim());
  const role = columns.find(({ index }) => index === at)?.role;
  return role === "slot" || (at === 0 && !NEVER_HEADINGS.includes(role)) ? text : "";
}

function tableRows({ lines }, layout, { delimiter, fillsBlanks }) {
  const sides = sidesOf(layout).map(({ columns, own }) => ({
    columns,
    own,
    read: rowReader(columns, delimiter === ";"),
    findBlanks: blankFinder(columns),
  }));
  const rows = [];
  for (const line of lines) {
    const { number, cells } = line;
    const isUsed = ({ own }) => own.some(({ index }) => cells[index]?.trim());
    for (const side of sides.length > 1 ? sides.filter(isUsed) : sides) {
      const row = side.read(cells);
      row.key = `${number}.${sides.indexOf(side)}`;
      row.number = number;
      row.above = side.lastRow;
      row.heading = headingIn(line, layout, row);
      rows.push((side.lastRow = row));

      const found = side.findBlanks(line, row);
      const cause = lineProblem(cells, layout) ?? (!row.wasExported && totalProblem(cells));
      if (cause) {
        Object.assign(row, {
          cause,
          place: null,
          panel: {},
          name: TOTAL.test(row.name) ? "" : row.name,
        });
        break;
      }
      if (found.length === 0) continue;
      row.blanks = found.map(([role]) => role);
      if (fillsBlanks) Object.assign(row, side.read(filledCells(cells, side.columns, found)));
    }
  }
  return rows;
}

/** A table's rows, cut before each heading. The heading's own row is a part's `opener`. */
function partsOf({ heading, number }, rows) {
  const parts = [{ heading, number, rows: [] }];
  for (const row of rows) {
    if (row.heading) parts.push({ heading: row.heading, opener: row, rows: [] });
    else parts.at(-1).rows.push(row);
  }
  return parts;
}

/**
 * A later part that names no panel is a panel of its own if it uses slots that are `taken`. A mere
 * page break has no heading, and may go on with the slot that came last.
 */
function panelOfPart({ heading, number, rows }, taken = new Set()) {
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
export function readRows({ tables, delimiter, fillsBlanks }, layouts) {
  const slotsTaken = new Map();
  let last = FIRST_PANEL;
  const parts = tables.flatMap((table) =>
    partsOf(table, tableRows(table, layouts.get(table.titlesKey), { delimiter, fillsBlanks })),
  );
  const rows = parts.flatMap((part) => {
    const started = panelOfPart(part, slotsTaken.get(last.key));
    const own = part.opener && !started ? [part.opener, ...part.rows] : part.rows;
    last = started ?? last;
    for (const row of own) {
      // Merged cells leave the panel blank below its first row.
      if (!row.panel.name) row.panel = last;
      else if (row.wasExported || !row.panel.isVoid) last = row.panel;
      else if (row.place) {
        row.cause = `slot ${inQuotes(row.place.text)} is on an unknown panel`;
        row.place = null;
      }
      if (!row.place || parts.length === 1) continue;
      if (!slotsTaken.has(last.key)) slotsTaken.set(last.key, new Set());
      slotsTaken.get(last.key).add(row.place.text);
    }
    return own.filter(saysAnything);
  });
  refuseMixedPrefixes(rows);
  return rows;
}
