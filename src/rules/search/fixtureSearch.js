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

/**
 * The fixtures that every word matches, as `{ fixture, looseness }`: the closest first, and of those the
 * one with least else to it. Two of equal looseness are as likely to be meant, since a synonym is no looser.
 */
export function rankFixtures(house, words) {
  const matches = indexOf(house).flatMap((entry) => {
    const distances = words.map((word) => distance(entry, word));
    const looseness = Math.max(1, ...distances);
    if (Number.isNaN(looseness)) return [];
    const far = looseness * 1000 + sumOf(distances, (one) => one);
    return { fixture: entry.fixture, looseness, order: far * 1000 + entry.named.length };
  });
  return sortBy(matches, ({ order }) => order);
}

export const findFixtures = (house, words) =>
  words.length === 0 ? house.fixtures : rankFixtures(house, words).map(({ fixture }) => fixture);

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
