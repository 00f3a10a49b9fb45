// A print job runs no script, so text is fitted by estimate. The widths, in em, are on the wide
// side for any sans-serif font that a phone or browser may pick.
const WIDTHS = [
  [/[ijlftrI .,:;'’!|()/·-]/, 0.42],
  [/[mwMW@%#&+<=>^~]/, 1.02],
  [/[A-Z]/, 0.8],
  [/[ -~]/, 0.65],
  [/[À-ž]/, 1.05],
];
const OTHER_WIDTH = 1.3;
const BOLD_FACTOR = 1.12;
const LEADING = 1.15;
const PADDING = 3;
const BORDER = 1;

const emsOf = (character) => WIDTHS.find(([set]) => set.test(character))?.[1] ?? OTHER_WIDTH;

/** Wraps at spaces, and inside a word that is longer than a line. */
function linesNeeded(words, lineEms) {
  let lines = 1;
  let used = 0;
  for (const widths of words) {
    const wordEms = widths.reduce((sum, ems) => sum + ems, 0);
    if (used > 0 && used + wordEms > lineEms) used = lineEms;
    for (const ems of widths) {
      if (used + ems > lineEms) [lines, used] = [lines + 1, 0];
      used += ems;
    }
    used += emsOf(" ");
  }
  return lines;
}

function fittedSize(text, { width, height, size, bold, oneLine }) {
  const words = text.split(" ").map((word) => [...word].map(emsOf));
  const room = (width - 2 * (PADDING + BORDER)) / (bold ? BOLD_FACTOR : 1);
  let fitted = size;
  const fits = (lines) => lines * fitted * LEADING <= height - BORDER && !(oneLine && lines > 1);
  while (!fits(linesNeeded(words, room / fitted))) fitted -= 0.25;
  return fitted;
}

const escapeHtml = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

export const TEXT_BOX_CSS = `
.box { position: absolute; box-sizing: border-box; display: flex; align-items: center;
  padding: 0 ${PADDING}px; line-height: ${LEADING}; overflow-wrap: anywhere; }
.box span { flex: none; transform-origin: left center; }`;

/** HTML for `text` in a box at a fixed place, in px, shrunk from `size` until all of it fits. */
export function textBox(text, box) {
  const { left, top, width, height, size, bold, look = "" } = box;
  const place = `left:${left}px;top:${top}px;width:${width}px;height:${height}px`;
  const font = `font-size:${size}px;font-weight:${bold ? 700 : 400}`;
  // Scaled rather than set smaller, because Android raises any font size below 8 px.
  const scale = fittedSize(text, box) / size;
  const shrunk = `width:${100 / scale}%;transform:scale(${scale})`;
  return `<div class="box ${look}" style="${place};${font}"><span style="${shrunk}">${escapeHtml(text)}</span></div>`;
}
