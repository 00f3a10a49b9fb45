import { sortBy, sumOf } from "../collections.js";
import { rowsUnder, TRACKS_PER_ROW, tracksOfRow } from "./numbering.js";

// The heights of a panel's tracks, for the schedule and the map. They include the gap below a tile.

// Each row under a 2- or 3-pole breaker is at least this share of the tallest 1-pole one.
const SHARE_OF_ONE_POLE = 0.6;

/** The height of a tile, a band or a row. */
export const heightOver = (heights, { top, span }) => sumOf(heights.slice(top, top + span), Number);

function stretch(heights, tracks, needed) {
  const short = needed - heightOver(heights, tracks);
  if (short <= 0) return;
  const each = Math.ceil(short / tracks.span);
  for (let track = tracks.top; track < tracks.top + tracks.span; track += 1) heights[track] += each;
}

/**
 * Gives each tile at least `neededBy(tile)`, each pole of several at least `poleRow`, and makes every
 * whole breaker of several poles taller than any of one.
 */
export function trackHeights(tiles, { neededBy, poleRow }) {
  const heights = Array(Math.max(...tiles.map(({ top, span }) => top + span))).fill(0);
  const wholeWith = (test) =>
    tiles.filter(({ circuit, seat }) => circuit && !seat.half && test(circuit.poles));
  const poleRows = wholeWith((poles) => poles > 1)
    .flatMap(rowsUnder)
    .map(tracksOfRow);
  const isShort = ({ span }) => span <= TRACKS_PER_ROW;
  const fit = (some) => some.forEach((tile) => stretch(heights, tile, neededBy(tile)));

  // A quad's inner pair is one tile of two halves, each of them a pole.
  for (const { top } of tiles.filter(({ seat, span }) => seat.half && span > 1)) {
    heights.fill(poleRow, top, top + TRACKS_PER_ROW);
  }
  const smallFirst = sortBy(tiles, ({ span }) => span);
  fit(smallFirst.filter(isShort));
  for (const row of poleRows) stretch(heights, row, poleRow);
  fit(smallFirst.filter((tile) => !isShort(tile)));

  const singles = wholeWith((poles) => poles === 1).map((tile) => heightOver(heights, tile));
  for (const row of poleRows) stretch(heights, row, SHARE_OF_ONE_POLE * Math.max(0, ...singles));
  return heights;
}
