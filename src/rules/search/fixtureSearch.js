import { groupBy, sortBy, sumOf } from "../collections.js";
import { isIn, oncePerHouse, startsWordOf, textKey } from "./query.js";

const indexOf = oncePerHouse((house) =>
  house.fixtures.map((fixture) => ({
    fixture,
    named: textKey(`${fixture.room?.name ?? ""} ${fixture.name}`),
    described: textKey(`${fixture.kind === "other" ? "" : fixture.kind} ${fixture.note ?? ""}`),
  })),
);

/** How far a word is from naming the fixture outright; NaN where it does not match at all. */
function distance({ named, described }, word) {
  if (startsWordOf(named, word.typed) && isIn(named, word)) return 0;
  if (isIn(named, word)) return word.spellings.some((one) => startsWordOf(named, one)) ? 1 : 2;
  return isIn(described, word) ? 3 : NaN;
}

/** The fixtures that every word matches, the closest first, and of those the one with least else to it. */
export function findFixtures(house, words) {
  if (words.length === 0) return house.fixtures;
  const matches = indexOf(house)
    .map((entry) => ({ entry, far: sumOf(words, (word) => distance(entry, word)) }))
    .filter(({ far }) => far >= 0);
  return sortBy(matches, ({ entry, far }) => far * 1000 + entry.named.length).map(
    ({ entry }) => entry.fixture,
  );
}

const SHORTEST_ROOM_QUERY = 3;

/** The rooms whose name the words spell or begin, the shortest name first. */
export function findRooms(house, words) {
  if (sumOf(words, ({ typed }) => typed.length) < SHORTEST_ROOM_QUERY) return [];
  const named = house.rooms.filter(({ name }) =>
    words.every(({ typed }) => startsWordOf(textKey(name), typed)),
  );
  return sortBy(named, ({ name }) => name.length);
}

/** Fixtures under each breaker that their answer names, as `{ circuit, fixtures }`. Unknown ones last. */
export function byBreaker(fixtures) {
  const entries = fixtures.flatMap((fixture) => {
    const { kind, breakers } = fixture.answer;
    const named = kind === "unknown" || kind === "in_panel" ? [null] : breakers;
    return named.map((circuit) => ({ circuit, fixture }));
  });
  const groups = groupBy(
    sortBy(entries, ({ circuit }) => circuit?.order ?? Infinity),
    ({ circuit }) => circuit,
  );
  return [...groups].map(([circuit, own]) => ({
    circuit,
    fixtures: own.map(({ fixture }) => fixture),
  }));
}
