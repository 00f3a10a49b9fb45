import { IMPORTANT_DEVICES } from "../../rules/rooms/homeNames.js";
import { labelNames } from "../../rules/rooms/suggestions.js";
import { nameKey } from "../../rules/text/text.js";

// Without an important column no walkdown would warn, so the preview asks about the usual names.

const KNOWN_KEYS = [...IMPORTANT_DEVICES, "Fridge"].map(nameKey);

// The plain search comes first, as it is many times faster.
const isKnown = (key) => KNOWN_KEYS.some((known) => key.includes(known) && labelNames(key, known));

/**
 * Marks the new `fixtures` whose names must not lose power, unless `decisions` says no, and returns
 * them as `{ key, fixture }`.
 */
export function askImportance(fixtures, decisions) {
  return fixtures
    .filter(({ name }) => isKnown(nameKey(name)))
    .map((fixture) => {
      const key = `${fixture.rowKey} important`;
      fixture.important = decisions.get(key) ?? true;
      return { key, fixture };
    });
}
