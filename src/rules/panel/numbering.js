// The one owner of where a slot's number puts it. Rows and columns count from slot 1, however the
// panel is mounted; only `drawnPlace` and `legInDrawnRow` know what the user sees.

export const ODD_EVEN = "odd_even";
export const DOWN_COLUMNS = "down_columns";

export const NUMBERINGS = {
  [ODD_EVEN]: "Odd and even: 1, 3, 5",
  [DOWN_COLUMNS]: "Down each column: 1, 2, 3",
};

export const countsDownColumns = (panel) => panel.numbering === DOWN_COLUMNS;

export const rowCount = (panel) => panel.slotCount / 2;

export const slotsIn = (panel) => Array.from({ length: panel.slotCount }, (_, index) => index + 1);

export const isInFirstColumn = (panel, slot) =>
  countsDownColumns(panel) ? slot <= rowCount(panel) : slot % 2 === 1;

export const inSameColumn = (panel, slot, other) =>
  isInFirstColumn(panel, slot) === isInFirstColumn(panel, other);

const rowOf = (panel, slot) =>
  countsDownColumns(panel) ? (slot - 1) % rowCount(panel) : Math.ceil(slot / 2) - 1;

/** The number `rows` further along a column. It may lie past that column's end. */
export const slotFurther = (panel, slot, rows) => slot + rows * (countsDownColumns(panel) ? 1 : 2);

export const legsIn = (panel) => (panel.serviceType === "single_120" ? ["L1"] : ["L1", "L2"]);

const legInRow = (panel, row) => legsIn(panel)[row % legsIn(panel).length];

export const legOf = (panel, slot) => legInRow(panel, rowOf(panel, slot));

/** A row's count from slot 1 as its count from the top, or the other way round. */
const mounted = (panel, row) => (panel.upsideDown ? rowCount(panel) - 1 - row : row);

export const legInDrawnRow = (panel, row) => legInRow(panel, mounted(panel, row));

export const upperHalf = (panel) => (panel.upsideDown ? "B" : "A");

export const TRACKS_PER_ROW = 2;

/**
 * Where a slot or its half is on the wall: its side, its `row` from the top, and its `top` and
 * `span` in tracks. A row has two tracks, so that each half of a tandem has its own.
 */
export function drawnPlace(panel, { slot, half }) {
  const row = mounted(panel, rowOf(panel, slot));
  return {
    left: isInFirstColumn(panel, slot) !== Boolean(panel.upsideDown),
    row,
    top: row * TRACKS_PER_ROW + Number(Boolean(half) && half !== upperHalf(panel)),
    span: half ? 1 : TRACKS_PER_ROW,
  };
}

/** The rows from the top that some tracks touch. */
export function rowsUnder({ top, span }) {
  const first = Math.floor(top / TRACKS_PER_ROW);
  const count = Math.ceil((top + span) / TRACKS_PER_ROW) - first;
  return Array.from({ length: count }, (_, index) => first + index);
}

export const tracksOfRow = (row) => ({ top: row * TRACKS_PER_ROW, span: TRACKS_PER_ROW });
