import { searchKey } from "../text/text.js";

const VAGUE_WORDS = ["room", "main", "guest", "the", "and"];

const tellingWords = (text) =>
  (searchKey(text).match(/[a-z]{3,}/g) ?? [])
    .map((word) => word.replace(/s$/, ""))
    .filter((word) => !VAGUE_WORDS.includes(word));

/** As loosely as a pencil label does: "Bed 2" hints at Main bedroom, and "Dining" at Dining room. */
export function hintsAt(label, name) {
  const hints = tellingWords(label);
  return tellingWords(name).some((word) => hints.some((hint) => word.startsWith(hint)));
}

export const isSpareLabel = (label) => /^(spare|unused|empty)\b/i.test(label);
