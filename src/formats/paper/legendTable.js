import { sumOf } from "../../rules/collections.js";
import { panelTiles } from "../../rules/panel/grid.js";
import { seatName } from "../../rules/panel/slots.js";
import { heightOver } from "../../rules/panel/tracks.js";
import { markup } from "./html.js";
import { CELL_CSS, entryMarkup, entryOf, wholeHeight } from "./legendCell.js";
import { LEADING, measure, widthOf } from "./lettering.js";

// In px, of which Chromium prints 4 as 3 pt.
const SIZES = [17, 15, 14, 13, 12, 11, 10, 9.4, 8.7, 8];
const LABEL_FACTOR = 1.2;
const PADDING = 4;
const WIDEST_SLOT = 58;
const RULES_WIDTH = 3;

/** 7 pt up to 42 slots, and 6 pt beyond. Android would enlarge anything below that. */
export const smallestSize = ({ slotCount }) => (slotCount <= 42 ? 9.4 : 8);

export const TABLE_CSS = `
.table { position: relative; border: solid #000; border-width: 0 1.5px 1.5px 0; }
.cell { position: absolute; width: 50%; box-sizing: border-box; display: flex;
  border: solid #000; border-width: 0.5px 0 0 1.5px; }
.slot { flex: none; display: flex; align-items: center; justify-content: center;
  border-right: 0.5px solid #000; font-weight: bold; white-space: nowrap; line-height: 1; }
.entry { flex: 1; min-width: 0; align-self: center; padding: 0 ${PADDING}px; }
${CELL_CSS}`;

/** The height that each track would need for every tile to be whole. A panel has one per slot. */
function wantedTracks(panel, tiles, type) {
  const wanted = Array(panel.slotCount).fill(0);
  for (const { top, span, entry } of tiles) {
    const height = entry ? wholeHeight(entry, type) : type.labelSize + type.air;
    for (let track = top; track < top + span; track += 1) {
      wanted[track] = Math.max(wanted[track], height / span);
    }
  }
  return wanted;
}

/** Tracks that add up to `height`: the lowest are raised, or the tallest cut, to one level. */
function levelled(wanted, height) {
  const hasSpare = sumOf(wanted, Number) <= height;
  const atLevel = (level) => wanted.map((own) => (hasSpare ? Math.max : Math.min)(own, level));
  let [low, high] = [0, height];
  while (high - low > 0.001) {
    const middle = (low + high) / 2;
    if (sumOf(atLevel(middle), Number) > height) high = middle;
    else low = middle;
  }
  return atLevel(low);
}

/** The ways to set a page, roomiest first. The last gets two lines into a row of a full panel. */
function typesFor(floor, slotEms, tableWidth) {
  const roomy = (size) => ({ size, labelSize: size * LABEL_FACTOR, leading: LEADING, air: 3 });
  const crowded = { size: floor, labelSize: floor, leading: 1, air: 1 };
  return [...SIZES.filter((size) => size >= floor).map(roomy), crowded].map((type) => {
    const nameWidth = Math.max(slotEms * floor, Math.min(slotEms * type.labelSize, WIDEST_SLOT));
    const slotWidth = nameWidth + type.size / 2;
    const width = tableWidth / 2 - slotWidth - 2 * PADDING - RULES_WIDTH;
    return { ...type, floor, nameWidth, slotWidth, width };
  });
}

function tileMarkup(tile, type, tracks) {
  const { left, name, nameEms, entry } = tile;
  const top = heightOver(tracks, { top: 0, span: tile.top });
  const height = heightOver(tracks, tile);
  // Rules snap to whole pixels, and text that did not would run into them.
  const drawnTop = Math.round(top);
  const roomFor = Math.min(type.nameWidth / nameEms, height / LEADING, type.labelSize);
  const slotSize = Math.max(roomFor, type.floor);
  return markup`
<div class="cell" style="left:${left ? 0 : 50}%;top:${drawnTop}px;height:${Math.round(top + height) - drawnTop}px">
<div class="slot" style="width:${type.slotWidth}px;font-size:${slotSize}px">${name}</div>
<div class="entry">${entry && entryMarkup(entry, type, height + 0.01)}</div></div>`;
}

/** A panel's slots as they are on the wall, filling a box in the largest type that leaves all whole. */
export function legendTable(house, panel, { width, height }) {
  const tiles = panelTiles(panel).map((tile) => {
    const name = tile.circuit?.slotName ?? seatName(tile.seat);
    const nameEms = widthOf(measure([{ text: name, bold: true }]), 1);
    return { ...tile, name, nameEms, entry: tile.circuit && entryOf(house, tile) };
  });
  const slotEms = Math.max(...tiles.map(({ nameEms }) => nameEms));
  const types = typesFor(smallestSize(panel), slotEms, width);
  const isWhole = (type) => sumOf(wantedTracks(panel, tiles, type), Number) <= height;
  const type = types.find(isWhole) ?? types.at(-1);
  const tracks = levelled(wantedTracks(panel, tiles, type), height);
  return markup`
<div class="table" style="height:${height}px;font-size:${type.size}px;line-height:${type.leading}">
${tiles.map((tile) => tileMarkup(tile, type, tracks))}</div>`;
}
