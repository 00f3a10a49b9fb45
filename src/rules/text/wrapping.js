import { sumOf } from "../collections.js";

/**
 * Measures and wraps text where nothing can be asked for its real width. `widths` lists
 * `[characters, ems]`, and the first match counts.
 */
export function letteringOf(widths) {
  const ems = {};
  const widthOf = (character, size) =>
    (ems[character] ??= widths.find(([kind]) => kind.test(character))[1]) * size;

  const textWidth = (text, size) => sumOf([...text], (character) => widthOf(character, size));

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
  function wrapText(text, size, width) {
    const lines = [];
    for (let rest = text; rest; rest = rest.slice(lines.at(-1).length).trimStart()) {
      const start = startThatFits(rest, size, width);
      const space = start === rest ? -1 : rest.lastIndexOf(" ", start.length);
      lines.push(space > 0 ? rest.slice(0, space) : start);
    }
    return lines;
  }

  const shortened = (text, size, width) =>
    textWidth(text, size) <= width ? text : `${startThatFits(text, size, width - size).trimEnd()}…`;

  return { textWidth, wrapText, shortened };
}
