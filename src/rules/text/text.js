// SQLite in the browser cuts text at a NUL, and half a surrogate pair does not survive UTF-8.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000B-\u001F\u007F\uD800-\uDFFF]/gu;

export const cleanText = (text) =>
  text.replace(/\r\n?/g, "\n").replace(UNSTORABLE, " ").normalize("NFC").trim();

export const cleanLine = (text) => cleanText(text).replace(/\s+/g, " ");

/** Two names are the same name when their keys are equal. Phone keyboards type curly quotes. */
export const nameKey = (name) =>
  name.trim().toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

export const findByName = (items, name) => {
  const key = nameKey(name);
  return items.find((item) => nameKey(item.name) === key);
};

/** Ignores accents as well. */
export const searchKey = (text) => nameKey(text.normalize("NFD").replace(/[\u0300-\u036F]/g, ""));

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const countOf = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** "A, B and C", or "A, B and 3 more" past the limit. */
export function listOf(names, limit = Infinity, joiner = "and") {
  const shown =
    names.length > limit ? [...names.slice(0, limit), `${names.length - limit} more`] : names;
  return shown.length < 2
    ? shown.join("")
    : `${shown.slice(0, -1).join(", ")} ${joiner} ${shown.at(-1)}`;
}

export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export const sentences = (...parts) => parts.filter(Boolean).join(" ");

export const keepUnitsOnLine = (text) => text.replace(/(\d) ([AV]\b)/g, "$1\u00A0$2");
