import { groupBy, sortBy } from "../../rules/collections.js";
import { saysUnknown } from "../../rules/records/measures.js";
import { cleanLine, nameKey } from "../../rules/text/text.js";
import { loneText } from "./tables.js";
import { guessRoles, isDescriptive, ownTitle, wordsOf } from "./titles.js";

// A layout is the columns of all tables with the same header, whose row is its `number`.
// A column is `{ key, index, letter, title, sample, role }`, and is not read if its role is null.

const VALUES_JUDGED = 40;

const letterOf = (index) =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : "") +
  String.fromCharCode(65 + (index % 26));

/** The header's, unless the lines agree on more: then the last columns merely lack titles. */
function widthOf(titles, lines) {
  const byWidth = groupBy(lines, ({ cells }) => cells.length);
  const [usual] = sortBy([...byWidth.values()], ({ length }) => -length);
  return Math.max(titles.length, usual?.length > 1 ? usual[0].cells.length : 0);
}

function valuesByColumn(lines, width) {
  const values = Array.from({ length: width }, () => []);
  for (const { cells } of lines) {
    for (let index = 0; index < Math.min(width, cells.length); index += 1) {
      const text = values[index].length < VALUES_JUDGED && cleanLine(cells[index]);
      if (text && !saysUnknown(text)) values[index].push(text);
    }
  }
  return values;
}

const sideCount = (columns) => columns.filter(({ role }) => role === "slot").length;

/** Leaves a role no more columns than the table has sides. Those that `isFirm` keep theirs first. */
function withoutSpares(columns, isFirm = () => false) {
  const sides = Math.max(1, sideCount(columns));
  const firmFirst = sortBy(columns, (column) => Number(!isFirm(column)));
  const byRole = groupBy(firmFirst, ({ role }) => role);
  const spare = new Set([...byRole.values()].flatMap((same) => same.slice(sides)));
  return columns.map((column) => (spare.has(column) ? { ...column, role: null } : column));
}

/** Whether two rows of one breaker say different things in the column at `index`. */
function variesOnBreaker({ lines }, { slot, panel }, index) {
  const said = new Map();
  let panelKey = "";
  return lines.some((line) => {
    const keyAt = (at) => nameKey(line.cells[at] ?? "");
    // Below a heading the slots may be another panel's.
    if (loneText(line)) said.clear();
    panelKey = keyAt(panel?.index) || panelKey;
    if (saysUnknown(keyAt(slot.index)) || !keyAt(index)) return false;
    const breaker = `${panelKey}\n${keyAt(slot.index)}`;
    if (!said.has(breaker)) said.set(breaker, keyAt(index));
    return said.get(breaker) !== keyAt(index);
  });
}

/** A breaker has one label, so a description that varies on it names fixtures. So does "What" beside a room. */
function withFixtureColumn(columns, tables) {
  if (sideCount(columns) !== 1 || columns.some(({ role }) => role === "fixture")) return columns;
  const [{ columns: byRole }] = sidesOf({ columns });
  const found = columns
    .filter(isDescriptive)
    .find(
      ({ title, index }) =>
        (byRole.room && wordsOf(title).join() === "what") ||
        tables.some((table) => variesOnBreaker(table, byRole, index)),
    );
  return columns.map((column) => (column === found ? { ...column, role: "fixture" } : column));
}

export function layoutOf(tables) {
  const [{ number, titles }] = tables;
  const lines = tables.flatMap((table) => table.lines);
  const width = widthOf(titles, lines);
  const found = valuesByColumn(lines, width)
    .map((values, index) => ({ index, values, title: cleanLine(titles[index] ?? "") }))
    .filter(({ title, values }) => title || values.length > 0);
  const roles = guessRoles(found);
  const columns = found.map(({ index, title, values }, at) => ({
    key: `${number} ${index}`,
    index,
    letter: letterOf(index),
    title,
    sample: values[0] ?? "",
    role: roles[at],
  }));
  return {
    number,
    titleCount: titles.length,
    width,
    columns: withFixtureColumn(withoutSpares(columns), tables),
  };
}

export function withRole(layout, key, role) {
  const isChosen = (column) => column.key === key;
  const columns = layout.columns.map((column) => (isChosen(column) ? { ...column, role } : column));
  return { ...layout, columns: withoutSpares(columns, isChosen) };
}

export const hasSlots = ({ columns }) => sideCount(columns) > 0;

/** Whether a column is read as anything but its title says, or not at all. */
export const needsAttention = ({ title, role }) => ownTitle(title) !== role;

/**
 * The columns by role for each breaker of a line: one, or the two of a panel door. `own` are those
 * that a side does not share.
 */
export function sidesOf({ columns }) {
  const count = Math.max(1, sideCount(columns));
  const byRole = groupBy(
    columns.filter(({ role }) => role),
    ({ role }) => role,
  );
  return Array.from({ length: count }, (_, side) => {
    const used = [...byRole.values()]
      .map((same) => same[same.length > 1 ? side : 0])
      .filter(Boolean);
    return {
      columns: Object.fromEntries(used.map((column) => [column.role, column])),
      own: used.filter(({ role }) => count === 1 || byRole.get(role).length > 1),
    };
  });
}
