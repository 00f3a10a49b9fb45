import { sortBy } from "../collections.js";
import { CUTS, effectOn, isConfirmed } from "../evidence/answers.js";
import { findingOf, isOld } from "../evidence/observations.js";
import { CONFLICT_NAMES, RESULT_NAMES } from "../evidence/statusText.js";
import { LIMITS } from "../records/limits.js";
import { fixturesIn } from "../rooms/fixtures.js";
import { DEVICES_BY_ROOM, SPOTS_BY_ROOM } from "../rooms/homeNames.js";
import {
  deviceDefaults,
  devicesFor,
  distinctNames,
  freeName,
  importantUnplaced,
  waitingFixture,
  withoutNumber,
} from "../rooms/suggestions.js";
import { dotted, findByName, nameKey, searchKey } from "../text/text.js";
import { briefAnswer } from "./walkdownText.js";

// Step 2 lays a room out once, as it opens. From then on rows change only in place, or are added at
// the end, so that nothing moves under the thumb.

const LIKELY_COUNT = 6;

const isRepeatable = (name) => ["outlet", "light"].includes(deviceDefaults(name).kind);

const USUAL_SOMEWHERE = new Set(DEVICES_BY_ROOM.flatMap(([, names]) => names.map(nameKey)));

/** `{ likely, more }`: names to offer in a room. Important fixtures that still lack one are among them. */
function namesToOffer(house, room, label) {
  const suiting = devicesFor(room, label);
  const suits = (name) => suiting.some((usual) => nameKey(usual) === nameKey(name));
  const waiting = importantUnplaced(house).map(({ name }) => withoutNumber(name));
  // A second appliance is more often a slip than a twin.
  const isNew = (name) =>
    !findByName(room.fixtures, name) || deviceDefaults(name).kind === "outlet";
  const likely = distinctNames([
    ...waiting.filter((name) => suits(name) || !USUAL_SOMEWHERE.has(nameKey(name))),
    ...suiting.filter(isNew),
  ]).slice(0, LIKELY_COUNT);
  const all = distinctNames([
    ...likely,
    ...suiting.filter((name) => isNew(name) || isRepeatable(name)),
    ...waiting,
  ]);
  return { likely, more: all.slice(likely.length) };
}

/** What is likeliest to be checked comes first: this breaker's, then the unconfirmed, then the rest. */
function rankOn(circuit, fixture) {
  if (effectOn(fixture, circuit) === CUTS) return 0;
  if (fixture.answer.breakers.length === 0) return 1;
  return isConfirmed(fixture) ? 3 : 2;
}

/**
 * `{ rows, more }`. A row is `{ key, fixtureId }`, or `{ key, name }` for a suggestion, which has
 * both once it is taken. `more` are the names that are a tap away.
 */
export function layOutRoom(house, circuit, roomId) {
  const room = house.roomById.get(roomId);
  const fixtures = sortBy(roomId ? fixturesIn(house, roomId) : [], (fixture) =>
    rankOn(circuit, fixture),
  );
  const { likely, more } = room
    ? namesToOffer(house, room, circuit.label)
    : { likely: [], more: [] };
  const rows = fixtures.map(({ id }) => ({ key: id, fixtureId: id }));
  return withOffers({ rows, more }, likely);
}

const withOffers = (layout, names) => ({
  ...layout,
  rows: [
    ...layout.rows,
    ...names.map((name, index) => ({ key: `${layout.rows.length + index}`, name })),
  ],
});

export const withMoreOffers = (layout) => ({ ...withOffers(layout, layout.more), more: [] });

/** The suggestion `key` has become a fixture. Without a key, one was typed. */
export function withFixture(layout, { key, name, fixtureId }) {
  if (!key) return { ...layout, rows: [...layout.rows, { key: fixtureId, fixtureId }] };
  const taken = {
    ...layout,
    rows: layout.rows.map((row) => (row.key === key ? { ...row, fixtureId } : row)),
  };
  return isRepeatable(name) ? withOffers(taken, [name]) : taken;
}

/** A fixture's answer in the few words that step 2 has room for, from the breaker under test. */
function standingText(house, fixture, circuit, wasSuggested) {
  const here = findingOf(
    fixture.observations.filter((o) => o.circuitId === circuit.id && !isOld(o, circuit)),
  );
  const important = fixture.important && "Important";
  if (here !== "never_tested")
    return dotted(important, `${RESULT_NAMES[here] ?? CONFLICT_NAMES[here]} here`);
  // A suggestion that was just taken keeps its one short line, and so its height.
  return wasSuggested
    ? important || "Added"
    : dotted(important, briefAnswer(house, fixture, circuit));
}

/**
 * The rows in words, each with a `label` and a `detail`. One whose fixture was removed is a suggestion
 * again, unless that is on offer.
 */
export function rowsToDraw(house, { rows }, { roomId, circuit }) {
  const room = house.roomById.get(roomId);
  const offered = new Set();
  return rows.flatMap(({ key, name, fixtureId }) => {
    const fixture = house.fixtureById.get(fixtureId);
    if (fixture) {
      const detail = dotted(standingText(house, fixture, circuit, Boolean(name)), fixture.note);
      return { key, fixtureId, label: fixture.name, detail };
    }
    const isTaken =
      name &&
      !isRepeatable(name) &&
      findByName(room.fixtures, name) &&
      !waitingFixture(house, name);
    if (!name || isTaken || offered.has(name)) return [];
    offered.add(name);
    return {
      key,
      name,
      label: freeName(room.fixtures, name),
      detail: waitingFixture(house, name) ? "Important" : "Suggestion",
    };
  });
}

/** Places that tell an outlet from the others in its room, as `{ spot, name }`. */
export function spotsFor({ name, kind, room }) {
  if (kind !== "outlet" || !room) return [];
  const [, spots] = SPOTS_BY_ROOM.find(([pattern]) => pattern.test(searchKey(room.name)));
  const bare = withoutNumber(spots.reduce((rest, spot) => rest.replace(` ${spot}`, ""), name));
  return spots
    .map((spot) => ({ spot, name: `${bare} ${spot}` }))
    .filter(
      (placed) => placed.name.length <= LIMITS.name && !findByName(room.fixtures, placed.name),
    );
}
