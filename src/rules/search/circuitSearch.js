import { groupBy, sortBy, unique } from "../collections.js";
import { subjectText } from "../evidence/historyText.js";
import { findingOf, subjectKey } from "../evidence/observations.js";
import { isRoom } from "../evidence/places.js";
import { pathReasonText } from "../evidence/statusText.js";
import { protectionText } from "../panel/circuitText.js";
import { seatName, seatsOf } from "../panel/slots.js";
import { fixtureAndRoom } from "../rooms/fixtures.js";
import { cleanLine, listOf, nameKey } from "../text/text.js";
import { isIn, oncePerHouse, textKey, wordsOf } from "./query.js";

const WORDS_BEFORE = 3;
const WORDS_AFTER = 9;

/** The words of a note around the first place where `word` occurs. */
function excerpt(notes, word) {
  const words = cleanLine(notes).split(" ");
  const key = textKey(notes);
  const first = key.slice(0, word.indexIn(key) + 1).split(" ").length - 1;
  const from = Math.max(first - WORDS_BEFORE, 0);
  const to = first + WORDS_AFTER;
  return `${from > 0 ? "…" : ""}${words.slice(from, to).join(" ")}${to < words.length ? "…" : ""}`;
}

// A term is one searchable text. `say(word)` words it for a result. It is `weak` if it only stayed on.
const term = (kind, text, say = () => text, weak = false) => ({
  kind,
  key: textKey(text),
  say,
  weak,
});

/** Areas, and fixtures that were tested on a circuit without being linked to it. */
function testedTerms(house, circuit) {
  const linked = new Set(circuit.fixtures.map(({ id }) => id));
  const others = circuit.observations.filter(({ fixtureId }) => !linked.has(fixtureId));
  return [...groupBy(others, subjectKey).values()].map((observations) => {
    const [latest] = observations;
    const name = house.fixtureById.get(latest.fixtureId)?.name ?? latest.subjectName;
    const reason = findingOf(observations);
    const say = () => `${subjectText(house, latest)} (${pathReasonText({ reason })})`;
    return term(latest.fixtureId ? "Tested here" : "Area", name, say, reason === "still_on");
  });
}

function roomTerm(house, path) {
  const { name } = house.roomById.get(path.key) ?? house.deletedRoomById.get(path.key);
  const weak = path.reason === "still_on";
  return term(
    "Room",
    name,
    () => (weak ? `${path.name} (${pathReasonText(path)})` : path.name),
    weak,
  );
}

const indexOf = oncePerHouse(
  (house) =>
    new Map(
      house.circuits.map((circuit) => [
        circuit,
        {
          slots: [
            circuit.slotName,
            ...seatsOf(circuit.panel, circuit).flatMap((seat) => [seatName(seat), `${seat.slot}`]),
          ].map(nameKey),
          panel: textKey(circuit.panel.name),
          terms: [
            term("Label", circuit.label),
            ...(circuit.protection ? [term("Protection", protectionText(circuit))] : []),
            ...(circuit.amps === null ? [term("Rating", "Amps unknown")] : []),
            term("Notes", circuit.notes, (word) => excerpt(circuit.notes, word)),
            ...circuit.paths
              .filter(({ key }) => isRoom(house, key))
              .map((path) => roomTerm(house, path)),
            ...circuit.fixtures.map((fixture) =>
              term("Fixture", fixture.name, () => fixtureAndRoom(fixture)),
            ),
            ...testedTerms(house, circuit),
          ],
        },
      ]),
    ),
);

export const RANKS = { ownNumber: 0, ordinary: 1, stayedOn: 2 };

function rankOf({ slots, panel, terms }, words) {
  const namesSlot = ({ typed }) => slots.includes(typed);
  const open = words.filter((word) => !namesSlot(word) && !isIn(panel, word));
  if (open.length === 0 && words.some(namesSlot)) return RANKS.ownNumber;
  const allMatch = (some) => open.every((word) => some.some(({ key }) => isIn(key, word)));
  if (!allMatch(terms)) return null;
  return allMatch(terms.filter(({ weak }) => !weak)) ? RANKS.ordinary : RANKS.stayedOn;
}

/** The circuits that every word matches, as `{ key, circuit, rank }`, in the order of RANKS. */
export function findCircuits(house, circuits, words) {
  const index = indexOf(house);
  const hits = circuits.map((circuit) => ({
    key: circuit.id,
    circuit,
    rank: rankOf(index.get(circuit), words),
  }));
  return sortBy(
    hits.filter(({ rank }) => rank !== null),
    ({ rank }) => rank,
  );
}

/** For every list of breakers that has a search box. */
export function filterCircuits(house, circuits, text) {
  const words = wordsOf(text);
  return words.length > 0
    ? findCircuits(house, circuits, words).map(({ circuit }) => circuit)
    : circuits;
}

/** What matched in a circuit, a line for each kind: "Fixture: Freezer (Basement)". */
export function matchLines(house, circuit, words) {
  const { terms } = indexOf(house).get(circuit);
  const worth = ({ key, weak }) => (weak ? 0 : words.filter((word) => isIn(key, word)).length);
  // Each word is shown where it matches best.
  const wordOf = new Map();
  for (const word of words) {
    const matching = terms.filter(({ key }) => isIn(key, word));
    const best = Math.max(...matching.map(worth));
    for (const one of matching) if (worth(one) === best && !wordOf.has(one)) wordOf.set(one, word);
  }
  const matches = [...wordOf].map(([{ kind, say }, word]) => ({ kind, text: say(word) }));
  return [...groupBy(matches, ({ kind }) => kind)].map(
    ([kind, alike]) => `${kind}: ${listOf(unique(alike.map(({ text }) => text)), 3)}`,
  );
}
