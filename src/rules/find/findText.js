import { sortBy } from "../collections.js";
import { ROOM_NAMES } from "../rooms/homeNames.js";
import { labelNames } from "../rooms/suggestions.js";
import { textKey } from "../search/query.js";
import { capitalise, cleanLine, countOf, sentences } from "../text/text.js";
import { breakerOf } from "../walkdown/breakersOff.js";
import { handleNames, whichPanelText } from "../walkdown/walkdownText.js";

/** "Switch off 1, 3 and 5" and "Switch 7 back on", each with its panel where that is not plain. */
export function changeLines(house, { switchOn, switchOff, leaveOff }) {
  const [toOff, staying] = [switchOff, leaveOff].map((circuits) =>
    circuits.map((circuit) => breakerOf(house, circuit)),
  );
  const all = [...switchOn, ...toOff, ...staying];
  const named = (breakers) => handleNames(breakers, all);
  return {
    instruction: [
      switchOn.length > 0 && `switch ${named(switchOn)} back on`,
      toOff.length > 0 && `switch ${named(toOff)} off`,
    ]
      .filter(Boolean)
      .map(capitalise),
    aside: sentences(
      whichPanelText(house, all),
      staying.length > 0 && `Leave ${named(staying)} off.`,
    ),
  };
}

export const leftText = ({ left }) => `${countOf(left.length, "breaker")} left`;

export const NOT_FOUND_CAUSES =
  "Ordinary causes include a mistaken answer, a breaker or panel that is not entered here yet, a battery or other backup supply, and an outlet whose halves are on two breakers. If it stays unexplained, ask an electrician.";

/** A search's words as a new fixture's `{ name, roomName }`: "dining room light" names both. */
export function fixtureFromQuery(house, text) {
  const typed = cleanLine(text);
  const known = [...house.rooms.map(({ name }) => name), ...ROOM_NAMES];
  const words = typed.split(" ");
  const [roomName = ""] = sortBy(
    known.filter((name) => labelNames(typed, name)),
    ({ length }) => -length,
  );
  const roomWords = textKey(roomName).split(" ");
  return {
    roomName,
    name: capitalise(words.filter((word) => !roomWords.includes(textKey(word))).join(" ")),
  };
}
