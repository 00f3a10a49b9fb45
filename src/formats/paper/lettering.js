import { letteringOf } from "../../rules/text/wrapping.js";
import { markup } from "./html.js";

// A print job runs no script, so the legend is fitted by estimate. The widths, in em, are a little
// above those of Helvetica, Arial and Roboto.
const WIDTHS = [
  [/[ijlI \u00A0.,:;'’!|]/, 0.29],
  [/[ftr()/·-]/, 0.36],
  [/[cksvxyz]/, 0.53],
  [/[mw]/, 0.88],
  [/[a-z0-9?†]/, 0.58],
  [/[MW@%…★]/, 1.02],
  [/[CDGHNOQRU]/, 0.78],
  [/[ -~]/, 0.69],
  [/[\u00A1-\u05FF]/, 1.05],
  [/[^]/, 1.4],
];
const BOLD_FACTOR = 1.1;

export const LEADING = 1.15;

const { textWidth, shortened } = letteringOf(WIDTHS);

// A run is `{ text, bold, italic }`. Runs stand a space apart.

const weightOf = ({ bold }) => (bold ? BOLD_FACTOR : 1);

const SPACE = textWidth(" ", BOLD_FACTOR);

/** The width of each word in em, from which widthOf and lineCount work at any size. */
export const measure = (runs) =>
  runs.flatMap((run) => run.text.split(" ").map((word) => textWidth(word, weightOf(run))));

export const widthOf = (words, size) =>
  size * words.reduce((width, word, at) => width + word + (at > 0 ? SPACE : 0), 0);

// A word that is broken up leaves as much as one letter's width unused on each line.
const WIDEST_LETTER = 1.4 * BOLD_FACTOR;

export function lineCount(words, size, width) {
  const room = width / size;
  let count = 0;
  let used = Infinity;
  for (const word of words) {
    if (used + SPACE + word <= room) {
      used += SPACE + word;
    } else {
      count += word <= room ? 1 : Math.ceil(word / Math.max(room - WIDEST_LETTER, 1));
      used = word;
    }
  }
  return count;
}

export const cutToWidth = (run, size, width) => ({
  ...run,
  text: shortened(run.text, size * weightOf(run), width),
});

function runMarkup({ text, bold, italic }) {
  const weighted = bold ? markup`<b>${text}</b>` : text;
  return italic ? markup`<i>${weighted}</i>` : weighted;
}

export const runsMarkup = (runs) => runs.map((run, at) => [at > 0 && " ", runMarkup(run)]);
