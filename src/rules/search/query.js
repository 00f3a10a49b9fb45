import { cleanLine, searchKey } from "../text/text.js";

// As in "breaker 3", "what turns off the light in the hall" or "washing machine".
const FILLERS = new Set(
  "breaker slot circuit panel fuse machine the an in on of to for my our which what whats where is are do does turn turns shuts cuts controls feeds powers off".split(
    " ",
  ),
);

const SYNONYMS = [
  ["plug", "socket", "outlet", "receptacle"],
  ["fridge", "refrigerator"],
  ["lamp", "light"],
  ["stove", "range"],
  ["tv", "television"],
  ["washer", "washing"],
];

const SLOT_NAME = /^\d+[ab]?(\/\d+[ab]?)*$/;

export const textKey = (text) => searchKey(cleanLine(text)).replaceAll("'", "");

function wordFor(typed) {
  // A number is matched whole, or "1" would find every teen.
  if (SLOT_NAME.test(typed)) {
    const whole = new RegExp(`(^|\\D)${typed}(?!\\d)`);
    return { typed, spellings: [typed], indexIn: (key) => key.search(whole) };
  }
  const stem = typed.length > 3 ? typed.replace(/([^s])s$/, "$1") : typed;
  const spellings = SYNONYMS.find((alike) => alike.includes(stem)) ?? [stem];
  return {
    typed,
    spellings,
    indexIn: (key) => key.indexOf(spellings.find((one) => key.includes(one)) ?? stem),
  };
}

/** The words of a query, each `{ typed, spellings, indexIn(key) }`. Fillers count only when they are all there is. */
export function wordsOf(text) {
  const all = textKey(text)
    .split(/[ ,?#]+/)
    .filter(Boolean);
  const telling = all.filter((word) => !FILLERS.has(word));
  return (telling.length > 0 ? telling : all).map(wordFor);
}

export const isIn = (key, word) => word.indexIn(key) >= 0;

export const startsWordOf = (key, text) => key.startsWith(text) || key.includes(` ${text}`);

/** A described house never changes, so `build(house)` runs once for it and not on each keystroke. */
export function oncePerHouse(build) {
  const built = new WeakMap();
  return (house) => built.get(house) ?? built.set(house, build(house)).get(house);
}
