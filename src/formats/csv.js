import { fileError } from "./fileError.js";

/** The index of the quote that closes the one at `opening`, or -1. */
function closingQuote(text, opening) {
  let at = text.indexOf('"', opening + 1);
  while (at >= 0 && text[at + 1] === '"') at = text.indexOf('"', at + 2);
  return at;
}

export const unclosedQuote = (row) =>
  fileError(`Row ${row} has an unclosed quote ("). Close it or remove it, then try again.`);

/** Yields `{ number, cells }` for each row, empty ones too, numbered as a spreadsheet does. */
export function* csvRows(text, delimiter) {
  const boundary = new RegExp(`[${delimiter}\\r\\n]|$`, "g");
  const nextBoundary = (from) => {
    boundary.lastIndex = from;
    return boundary.exec(text).index;
  };

  function readCell(start, number) {
    // A short way for what an export is made of: a quoted cell with no quote inside.
    const nextQuote = text[start] === '"' ? text.indexOf('"', start + 1) : -1;
    if (nextQuote > 0 && text[nextQuote + 1] === delimiter) {
      return { cell: text.slice(start + 1, nextQuote), end: nextQuote + 1 };
    }
    const plainEnd = nextBoundary(start);
    const plain = text.slice(start, plainEnd);
    if (!plain.trimStart().startsWith('"')) return { cell: plain, end: plainEnd };

    const opening = text.indexOf('"', start);
    const closing = closingQuote(text, opening);
    if (closing < 0) throw unclosedQuote(number);
    const inside = text.slice(opening + 1, closing);
    const end = nextBoundary(closing + 1);
    if (!text.slice(closing + 1, end).trim()) return { cell: inside.replaceAll('""', '"'), end };

    // Text follows the quote: either it opens a later row's cell, or this cell is `"Big" lamp`.
    if (/[\r\n]/.test(inside)) throw unclosedQuote(number);
    return { cell: plain, end: plainEnd };
  }

  for (let at = 0, number = 1; at < text.length; number += 1) {
    const cells = [];
    do {
      const { cell, end } = readCell(at, number);
      cells.push(cell);
      at = end + 1;
    } while (text[at - 1] === delimiter);
    if (text[at - 1] === "\r" && text[at] === "\n") at += 1;
    yield { number, cells };
  }
}

const quoted = (cell) => `"${cell.replaceAll('"', '""')}"`;

/** Rows of text as CSV with a byte order mark, which tells Excel that it is UTF-8. */
export const csvText = (rows) =>
  `\uFEFF${rows.map((cells) => `${cells.map(quoted).join(",")}\r\n`).join("")}`;

// Text that already starts with apostrophes gets one more, so that removing one is always right.
export const guardFormula = (text) => (/^'*[=+\-@]/.test(text) ? `'${text}` : text);

export const unguardFormula = (text) => (/^'+[=+\-@]/.test(text) ? text.slice(1) : text);
