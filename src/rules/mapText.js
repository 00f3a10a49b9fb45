// SVG text neither wraps nor measures itself alike on each platform, so widths are estimated.
// These are in ems, and a little generous for the app's font.
const WIDTHS = [
  [/[ .,:;'’!|/()fijlrtI1]/, 0.36],
  [/[mwMW@%]/, 0.92],
  [/[A-Z0-9&#]/, 0.68],
  [/[ -\u052F]/, 0.57],
  [/[^]/, 1.1],
];

const widthOf = (character, size) => WIDTHS.find(([kind]) => kind.test(character))[1] * size;

export const textWidth = (text, size) =>
  [...text].reduce((sum, character) => sum + widthOf(character, size), 0);

/** The longest start of `text` that fits `width`, and at least one character. */
function startThatFits(text, size, width) {
  let start = "";
  let used = 0;
  for (const character of text) {
    used += widthOf(character, size);
    if (start && used > width) break;
    start += character;
  }
  return start;
}

/** Lines no wider than `width`, broken at a space where there is one. */
export function wrapText(text, size, width) {
  const lines = [];
  for (let rest = text; rest; rest = rest.slice(lines.at(-1).length).trimStart()) {
    const start = startThatFits(rest, size, width);
    const space = start === rest ? -1 : rest.lastIndexOf(" ", start.length);
    lines.push(space > 0 ? rest.slice(0, space) : start);
  }
  return lines;
}

export const shortened = (text, size, width) =>
  textWidth(text, size) <= width ? text : `${startThatFits(text, size, width - size).trimEnd()}…`;
