import { searchKey } from "../text/text.js";

const VAGUE_WORDS = ["room", "main", "guest", "the", "and"];

const tellingWords = (text) =>
  (searchKey(text).match(/[a-z]{3,}/g) ?? [])
    .map((word) => word.replace(/s$/, ""))
    .filter((word) => !VAGUE_WORDS.includes(word));

/** As loosely as a pencil label does: "Bed 2" hints at Main bedroom, and "Dining" at Dining room. */
export const hintsAt = (label, name) =>
  tellingWords(label).some((hint) => tellingWords(name).some((word) => word.startsWith(hint)));

export const isSpareLabel = (label) => /^(spare|unused|empty)\b/i.test(label);
