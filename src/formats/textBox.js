import { letteringOf } from "../rules/text/wrapping.js";

// A print job runs no script, so text is fitted by estimate. The widths, in em, are on the wide
// side for any sans-serif font that a phone or browser may pick.
const WIDTHS = [
  [/[ijlftrI .,:;'’!|()/·-]/, 0.42],
  [/[mwMW@%#&+<=>^~]/, 1.02],
  [/[A-Z]/, 0.8],
  [/[ -~]/, 0.65],
  [/[À-ž]/, 1.05],
  [/[^]/, 1.3],
];
const BOLD_FACTOR = 1.12;
const LEADING = 1.15;
const PADDING = 3;
const BORDER = 1;

const { wrapText } = letteringOf(WIDTHS);

function fittedSize(text, { width, height, size, bold, oneLine }) {
  const room = (width - 2 * (PADDING + BORDER)) / (bold ? BOLD_FACTOR : 1);
  let fitted = size;
  const fits = (lines) => lines * fitted * LEADING <= height - BORDER && !(oneLine && lines > 1);
  while (!fits(wrapText(text, fitted, room).length)) fitted -= 0.25;
  return fitted;
}

const escapeHtml = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

export const TEXT_BOX_CSS = `
.box { position: absolute; box-sizing: border-box; display: flex; align-items: center;
  padding: 0 ${PADDING}px; line-height: ${LEADING}; overflow-wrap: anywhere; }
.box span { flex: none; transform-origin: left center; }`;

/** HTML for `text` in a box at a fixed place, in px, shrunk from `size` until all of it fits. */
export function textBox(text, box) {
  const { left, top, width, height, size, bold, className = "" } = box;
  const place = `left:${left}px;top:${top}px;width:${width}px;height:${height}px`;
  const font = `font-size:${size}px;font-weight:${bold ? 700 : 400}`;
  // Scaled rather than set smaller, because Android raises any font size below 8 px.
  const scale = fittedSize(text, box) / size;
  const shrunk = `width:${100 / scale}%;transform:scale(${scale})`;
  return `<div class="box ${className}" style="${place};${font}"><span style="${shrunk}">${escapeHtml(text)}</span></div>`;
}
