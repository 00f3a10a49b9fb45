import { groupBy, sortBy, unique } from "../collections.js";
import { findingOf, subjectKey } from "../evidence/status.js";
import { pathReasonText, subjectText } from "../evidence/statusText.js";
import { fixtureAndRoom } from "../rooms/fixtures.js";
import { cleanLine, listOf, searchKey } from "../text/text.js";
import { matchesSlot } from "./circuitSearch.js";

const WORDS_BEFORE = 3;
const WORDS_AFTER = 8;

const keyOf = (text) => searchKey(cleanLine(text));

/** The words of a note around the first place where `query` occurs. */
function excerpt(notes, query) {
  const words = cleanLine(notes).split(" ");
  const key = keyOf(notes);
  const first = key.slice(0, key.indexOf(query)).split(" ").length - 1;
  const from = Math.max(first - WORDS_BEFORE, 0);
  const to = first + query.split(" ").length + WORDS_AFTER;
  return `${from > 0 ? "…" : ""}${words.slice(from, to).join(" ")}${to < words.length ? "…" : ""}`;
}

// A term is one searchable text. `say(query)` words it for a result.
const term = (kind, text, say = () => text) => ({ kind, key: keyOf(text), say });

/** Areas, and fixtures that were tested on a circuit without being linked to it. */
function testedTerms(house, circuit) {
  const linked = new Set(circuit.fixtures.map(({ id }) => id));
  const others = circuit.observations.filter(({ fixtureId }) => !linked.has(fixtureId));
  return [...groupBy(others, subjectKey).values()].map((observations) => {
    const [latest] = observations;
    const name = house.fixtureById.get(latest.fixtureId)?.name ?? latest.subjectName;
    const finding = () => pathReasonText({ reason: findingOf(observations) });
    const say = () => `${subjectText(house, latest)} (${finding()})`;
    return term(latest.fixtureId ? "Tested here" : "Area", name, say);
  });
}

const roomTerm = (path) =>
  term("Room", path.name, () =>
    path.reason === "still_on" ? `${path.name} (${pathReasonText(path)})` : path.name,
  );

const circuitTerms = (house, circuit) => [
  term("Label", circuit.label),
  term("Notes", circuit.notes, (query) => excerpt(circuit.notes, query)),
  ...circuit.paths
    .filter(({ key }) => house.roomById.has(key) || house.deletedRoomById.has(key))
    .map(roomTerm),
  ...circuit.fixtures.map((fixture) =>
    term("Fixture", fixture.name, () => fixtureAndRoom(fixture)),
  ),
  ...testedTerms(house, circuit),
];

// A described house never changes, so its text is folded once and not on each keystroke.
const indexes = new WeakMap();

function indexOf(house) {
  if (!indexes.has(house)) {
    indexes.set(house, {
      termsOf: new Map(house.circuits.map((circuit) => [circuit, circuitTerms(house, circuit)])),
      unlinked: house.fixtures
        .filter(({ circuit }) => !circuit)
        .map((fixture) => ({ fixture, keys: [fixture.name, fixture.room?.name ?? ""].map(keyOf) })),
    });
  }
  return indexes.get(house);
}

/**
 * `{ query, panels, unlinked }` for what the user typed. Each panel is `{ panel, hits }`, with the
 * breaker of that number first, and `unlinked` holds the matching fixtures that have no circuit.
 */
export function searchProperty(house, text) {
  const query = keyOf(text);
  if (!query) return { query, panels: [], unlinked: [] };
  const { termsOf, unlinked } = indexOf(house);

  const hitsOn = (panel) =>
    panel.circuits
      .map((circuit) => ({
        key: circuit.id,
        circuit,
        query,
        bySlot: matchesSlot(circuit, query),
        terms: termsOf.get(circuit).filter(({ key }) => key.includes(query)),
      }))
      .filter(({ bySlot, terms }) => bySlot || terms.length > 0);

  return {
    query,
    panels: house.panels
      .map((panel) => ({ panel, hits: sortBy(hitsOn(panel), ({ bySlot }) => Number(!bySlot)) }))
      .filter(({ hits }) => hits.length > 0),
    unlinked: unlinked
      .filter(({ keys }) => keys.some((key) => key.includes(query)))
      .map(({ fixture }) => fixture),
  };
}

/** What matched in a hit, a line for each kind: "Fixture: Freezer (Basement)". */
export const matchLines = ({ circuit, query, bySlot, terms }) => [
  ...(bySlot ? [`Slot: ${circuit.slotName}`] : []),
  ...[...groupBy(terms, ({ kind }) => kind)].map(
    ([kind, alike]) => `${kind}: ${listOf(unique(alike.map(({ say }) => say(query))), 3)}`,
  ),
];
