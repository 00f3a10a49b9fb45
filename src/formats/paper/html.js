class Markup {
  constructor(source) {
    this.source = source;
  }
}

const RIGHT_TO_LEFT =
  "\\u0590-\\u08FF\\u200F\\uFB1D-\\uFDFF\\uFE70-\\uFEFC\\u{10800}-\\u{10FFF}\\u{1E800}-\\u{1EFFF}";

// From one such letter to the last before a separator, so a number that follows stays outside.
const RIGHT_TO_LEFT_RUN = new RegExp(
  `[${RIGHT_TO_LEFT}](?:[^A-Za-z·,;:()\\n]*[${RIGHT_TO_LEFT}])?`,
  "gu",
);

// Pasted text can hold these, and one left open would turn the rest of its line round.
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

const escaped = (text) =>
  text.replace(DIRECTION_CONTROLS, "").replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join("");
  if (!value && value !== 0) return "";
  return escaped(String(value)).replace(RIGHT_TO_LEFT_RUN, "<bdi>$&</bdi>");
}

/**
 * A template tag whose values stay text, and in which a right-to-left name cannot move the slot or
 * date beside it. Arrays are joined, and false and null are left out.
 */
export const markup = (parts, ...values) =>
  new Markup(parts.reduce((source, part, at) => source + sourceOf(values[at - 1]) + part));

/** Text that is all the user's own, and so reads in its own direction. */
export const ownWords = (text) => new Markup(`<bdi>${escaped(text)}</bdi>`);

export const wholePage = ({ title, css, body }) =>
  `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${escaped(title)}</title><style>${css}</style></head><body>${sourceOf(body)}</body></html>`;

/** Text for a style sheet, with every character escaped so that none can end it. */
export const cssString = (text) =>
  `"${[...text.replace(DIRECTION_CONTROLS, "")].map((character) => `\\${character.codePointAt(0).toString(16)} `).join("")}"`;
