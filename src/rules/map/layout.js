import { sortBy } from "../collections.js";
import { briefAmpsText, PROTECTIONS } from "../panel/circuitText.js";
import { panelTiles } from "../panel/grid.js";
import { drawnPlace, legOf, legsIn, rowCount, tracksOfRow } from "../panel/numbering.js";
import { seatName, seatsOf } from "../panel/slots.js";
import { heightOver, trackHeights } from "../panel/tracks.js";
import { branch } from "./branches.js";
import { shortened, textWidth, wrapText } from "./lettering.js";
import { BUS_TOP, GAP, MAP_TEXT, ROW, STUB_END } from "./sizes.js";

// The panel stands in the middle as it does on the wall, and each column's rooms are on its own
// side, so no line crosses the busbars.

const MARGIN = 6;
const BUS_OFFSET = 9;
const LABELLED_WIDTH = 90;
const WIDTH_RANGE = [380, 900];
const READABLE_ZOOM = 0.8;
const MARK_REACH = 22;

/** Fills the viewport at the zoom that shows the whole height, where that can still be read. */
function widthFor(view, height) {
  const zoom = view.height / height;
  const width = zoom >= READABLE_ZOOM && zoom < 1 ? view.width / zoom : view.width;
  return Math.min(Math.max(width, WIDTH_RANGE[0]), WIDTH_RANGE[1]);
}

/** Distances from the centre line. A wider map spends its room on the breakers' labels first. */
function columnsFor(half) {
  const spare = half - WIDTH_RANGE[0] / 2;
  const breakerWidth = 44 + spare * 0.5;
  const placeWidth = 76 + spare * 0.1;
  return { breakerWidth, placeWidth, placeStart: half - MARGIN - placeWidth };
}

/** Each tile's `y` and `height` by its tracks. GFCI or AFCI takes a line of its own. */
function measureTracks(tiles) {
  const neededBy = ({ circuit }) => ROW + (circuit?.protection ? MAP_TEXT.leading : 0);
  const heights = trackHeights(tiles, { neededBy, poleRow: ROW });
  return ({ top, span }) => ({
    y: BUS_TOP + heightOver(heights, { top: 0, span: top }),
    height: heightOver(heights, { top, span }) - GAP,
  });
}

/** The heavy lines of a breaker's face, then its quiet ones. */
function faceOf({ circuit, seat, span }, { width, height }) {
  if (!circuit) return { heavy: [], quiet: [seatName(seat)] };
  const { size, leading, inset } = MAP_TEXT;
  const room = width - 2 * inset;
  const amps = briefAmpsText(circuit);
  const protection = circuit.protection ? [PROTECTIONS[circuit.protection].brief] : [];
  if (width >= LABELLED_WIDTH) {
    const spareLines = Math.floor((height - GAP) / leading) - 1 - protection.length;
    const label = wrapText(circuit.label, size, room);
    const last = label.splice(spareLines - 1).join(" ");
    return {
      heavy: [shortened(`${circuit.slotName} · ${amps}`, size, width)],
      quiet: [...label, shortened(last, size, room), ...protection].filter(Boolean),
    };
  }
  const fitsOneLine = textWidth(circuit.slotName, size) <= width - GAP;
  const stacked = (span > 1 ? seatsOf(circuit.panel, circuit) : [seat]).map(seatName);
  return { heavy: fitsOneLine ? [circuit.slotName] : stacked, quiet: [amps, ...protection] };
}

/**
 * A described panel laid out for a viewport of size `view`: `busbars`, `stubs`, `lines`, and the
 * boxes of its `breakers` (empty slots among them) and `places`.
 */
export function layOutMap(panel, view) {
  const tiles = panelTiles(panel);
  const extentOf = measureTracks(tiles);
  const bottom = extentOf(tracksOfRow(rowCount(panel))).y;
  const width = widthFor(view, bottom + MARGIN);
  const centre = width / 2;
  const columns = columnsFor(centre);

  // A 120 V panel has both of its bars on the one leg.
  const legs = [legsIn(panel)[0], legsIn(panel).at(-1)];
  const busbars = legs.map((leg, index) => ({
    leg,
    x: centre + (index === 0 ? -BUS_OFFSET : BUS_OFFSET),
    top: BUS_TOP - GAP,
    bottom,
  }));

  const sides = [true, false].map((left) => {
    const at = (distance) => centre + (left ? -distance : distance);
    const boxAt = (distance, size) => ({ x: at(distance + (left ? size : 0)), width: size });
    const breakers = tiles
      .filter((tile) => tile.left === left)
      .map((tile) => {
        const box = { ...boxAt(STUB_END, columns.breakerWidth), ...extentOf(tile) };
        return { ...tile, ...box, circuitId: tile.circuit?.id, face: faceOf(tile, box) };
      });
    const bars = left ? busbars : [...busbars].reverse();
    const stubs = panel.circuits
      .flatMap((circuit) => seatsOf(panel, circuit))
      .filter((seat) => drawnPlace(panel, seat).left === left)
      .map((seat) => {
        const { y, height } = extentOf(drawnPlace(panel, seat));
        const bar = bars.find(({ leg }) => leg === legOf(panel, seat.slot));
        return { y: y + height / 2, busX: bar.x, breakerX: at(STUB_END) };
      });
    return { breakers, stubs, ...branch(breakers, { left, at, boxAt, columns, bottom }) };
  });

  const all = (part) => sides.flatMap((side) => side[part]);
  const places = all("places");
  return {
    width,
    height: Math.max(bottom, ...places.map(({ y, height }) => y + height)) + MARGIN,
    busbars,
    stubs: all("stubs"),
    breakers: all("breakers"),
    places,
    lines: all("lines"),
  };
}

/** Where a conflict's mark stands on its line. */
export const markOf = ({ from, to }) => ({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });

/** What is under a finger: `{ circuitId }` for a breaker or its conflict's mark, `{ placeKey }`, or null. */
export function choiceAt({ breakers, places, lines }, point) {
  const isUnder = ({ x, y, width, height }) =>
    Math.abs(point.x - x - width / 2) <= width / 2 + 2 * GAP &&
    Math.abs(point.y - y - height / 2) <= (height + GAP) / 2;
  const marks = lines
    .filter(({ status }) => status === "conflict")
    .map((line) => {
      const { x, y } = markOf(line);
      return { circuitId: line.circuitId, away: Math.hypot(point.x - x, point.y - y) };
    })
    .filter(({ away }) => away <= MARK_REACH);
  const circuitId = (breakers.find(isUnder) ?? sortBy(marks, ({ away }) => away)[0])?.circuitId;
  const placeKey = places.find(isUnder)?.placeKey;
  if (circuitId) return { circuitId };
  return placeKey ? { placeKey } : null;
}
