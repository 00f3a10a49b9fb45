import { groupBy, sortBy, sumOf } from "../collections.js";
import { findCircuits, RANKS } from "./circuitSearch.js";
import { byBreaker, findFixtures, findRooms } from "./fixtureSearch.js";
import { wordsOf } from "./query.js";

/**
 * What the user typed finds, in the order that it is shown:
 * - `numbered`: circuits by their own number;
 * - `rooms`: each `{ room, groups }`, its fixtures by breaker;
 * - `fixtures`: the other matching ones;
 * - `panels`: each `{ panel, circuits }`;
 * - `stayedOn`: circuits that match only through something that stayed on.
 */
export function searchProperty(house, text) {
  const words = wordsOf(text);
  const isBlank = words.length === 0;
  const hits = groupBy(
    isBlank ? [] : findCircuits(house, house.circuits, words),
    ({ rank }) => rank,
  );
  const ranked = (rank) => (hits.get(rank) ?? []).map(({ circuit }) => circuit);
  const rooms = new Set(findRooms(house, words).filter(({ fixtures }) => fixtures.length > 0));
  const fixtures = isBlank ? [] : findFixtures(house, words);

  return {
    words,
    count: fixtures.length + sumOf([...hits.values()], ({ length }) => length),
    numbered: ranked(RANKS.ownNumber),
    rooms: [...rooms].map((room) => ({ room, groups: byBreaker(room.fixtures) })),
    fixtures: fixtures.filter(({ room }) => !rooms.has(room)),
    panels: [...groupBy(ranked(RANKS.ordinary), ({ panel }) => panel)].map(([panel, circuits]) => ({
      panel,
      circuits,
    })),
    stayedOn: ranked(RANKS.stayedOn),
  };
}

/** For a query that finds nothing: the most telling one that has a word less. Offered, never assumed. */
export function shorterQuery(house, text) {
  const typed = wordsOf(text).map((word) => word.typed);
  const parts = typed.map((_, leftOut) => typed.filter((__, at) => at !== leftOut).join(" "));
  const counted = parts.map((part) => ({ part, count: searchProperty(house, part).count }));
  return sortBy(
    counted.filter(({ count }) => count > 0),
    ({ count }) => count,
  )[0]?.part;
}
