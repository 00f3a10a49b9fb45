import { groupBy, sortBy, sumOf } from "../collections.js";
import { findCircuits, RANKS } from "./circuitSearch.js";
import { byBreaker, findRooms, rankFixtures } from "./fixtureSearch.js";
import { wordsOf } from "./query.js";

/** Nothing leads where another matches as well, or its breaker would pass for the other's at a glance. */
function leadOf([first, second], circuits) {
  if (first) return first.looseness === second?.looseness ? null : first.fixture;
  return circuits.length === 1 ? circuits[0] : null;
}

/**
 * What the user typed finds, in the order that it is shown:
 * - `numbered`: circuits by their own number;
 * - `rooms`: each `{ room, groups }`, its fixtures by breaker;
 * - `fixtures`: the other matching ones;
 * - `panels`: each `{ panel, circuits }`;
 * - `stayedOn`: circuits that match only through something that stayed on.
 * `lead` is the one of `fixtures` or `panels` that is the answer, if any.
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
  const matches = isBlank ? [] : rankFixtures(house, words);
  const fixtures = matches.map(({ fixture }) => fixture);
  const numbered = ranked(RANKS.ownNumber);

  return {
    words,
    count: fixtures.length + sumOf([...hits.values()], ({ length }) => length),
    lead: numbered.length + rooms.size > 0 ? null : leadOf(matches, ranked(RANKS.ordinary)),
    numbered,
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
