import { sortBy, sumOf } from "../collections.js";
import { drawnPlace, rowsUnder, slotsIn, tracksOfRow } from "./numbering.js";
import { cellsOf, HALVES, seatName, seatsOf } from "./slots.js";

const tileAt = (panel, seat, rest) => {
  const { left, top, span } = drawnPlace(panel, seat);
  return { key: seatName(seat), seat, left, top, span, ...rest };
};

/** One tile per circuit, but two for a quad's outer pair, whose poles do not touch. */
function circuitTiles(panel, circuit) {
  const poles = seatsOf(panel, circuit).map((seat, pole) =>
    tileAt(panel, seat, { circuit, continued: pole > 0 }),
  );
  const top = Math.min(...poles.map((pole) => pole.top));
  const span = Math.max(...poles.map((pole) => pole.top + pole.span)) - top;
  return span === sumOf(poles, (pole) => pole.span) ? [{ ...poles[0], top, span }] : poles;
}

function emptyTiles(panel) {
  const taken = new Set(panel.circuits.flatMap((circuit) => cellsOf(panel, circuit)));
  return slotsIn(panel).flatMap((slot) => {
    const free = HALVES.filter((half) => !taken.has(slot + half));
    return (free.length === 2 ? [null] : free).map((half) =>
      tileAt(panel, { slot, half }, { circuit: null }),
    );
  });
}

/**
 * A described panel as it looks, top to bottom. A tile is
 * `{ key, seat, left, top, span, circuit, continued }`, measured in the tracks of drawnPlace.
 * An empty place has a null circuit.
 */
export const panelTiles = (panel) =>
  sortBy(
    [...panel.circuits.flatMap((circuit) => circuitTiles(panel, circuit)), ...emptyTiles(panel)],
    ({ top, left }) => top * 2 + Number(!left),
  );

/** The tiles in bands `{ top, span, tiles }` of whole rows that no breaker crosses. */
export function panelBands(panel) {
  const bands = [];
  for (const tile of panelTiles(panel)) {
    const last = bands.at(-1);
    if (!last || tile.top >= last.top + last.span)
      bands.push({ top: tile.top, span: 0, tiles: [] });
    const band = bands.at(-1);
    const lastRow = tracksOfRow(rowsUnder(tile).at(-1));
    band.tiles.push(tile);
    band.span = Math.max(band.span, lastRow.top + lastRow.span - band.top);
  }
  return bands;
}
