import { sortBy } from "../collections.js";
import { cellsOf, HALVES, isLeft, seatsOf } from "./slots.js";

// A panel is drawn on tracks, two to a row of slots, so that a tandem's half has a track of its own.
const trackOf = ({ slot, half }) => (Math.ceil(slot / 2) - 1) * 2 + Number(half === "B");

const tileAt = (seat, rest) => ({
  key: `${seat.slot}${seat.half ?? ""}`,
  seat,
  left: isLeft(seat.slot),
  top: trackOf(seat),
  span: seat.half ? 1 : 2,
  ...rest,
});

/** One tile per circuit, but two for a quad's outer pair, whose poles do not touch. */
function circuitTiles(circuit) {
  const tiles = [];
  for (const seat of seatsOf(circuit)) {
    const previous = tiles.at(-1);
    const tile = tileAt(seat, { circuit, continued: Boolean(previous) });
    if (previous && previous.top + previous.span === tile.top) previous.span += tile.span;
    else tiles.push(tile);
  }
  return tiles;
}

function emptyTiles(panel) {
  const taken = new Set(panel.circuits.flatMap(cellsOf));
  return Array.from({ length: panel.slotCount }, (_, index) => index + 1).flatMap((slot) => {
    const free = HALVES.filter((half) => !taken.has(slot + half));
    return (free.length === 2 ? [null] : free).map((half) =>
      tileAt({ slot, half }, { circuit: null }),
    );
  });
}

/**
 * A described panel as it looks: bands of whole rows that no breaker crosses, top to bottom.
 * A band is `{ top, span, tiles }` and a tile `{ key, seat, left, top, span, circuit, continued }`,
 * both measured in tracks. An empty place has a null circuit.
 */
export function panelBands(panel) {
  const tiles = [...panel.circuits.flatMap(circuitTiles), ...emptyTiles(panel)];
  const bands = [];
  for (const tile of sortBy(tiles, ({ top, left }) => top * 2 + Number(!left))) {
    const last = bands.at(-1);
    if (!last || tile.top >= last.top + last.span)
      bands.push({ top: tile.top, span: 0, tiles: [] });
    const band = bands.at(-1);
    band.tiles.push(tile);
    band.span = Math.max(band.span, Math.ceil((tile.top + tile.span - band.top) / 2) * 2);
  }
  return bands;
}
