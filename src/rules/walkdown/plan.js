import { sortBy } from "../collections.js";
import { isTested } from "../evidence/progress.js";
import { withCircuitsBelow } from "../panel/feeders.js";
import { NO_ROOM } from "../rooms/fixtures.js";
import { devicesFor, labelNames, roomNames } from "../rooms/suggestions.js";
import { nameKey } from "../text/text.js";
import { breakerOf } from "./breakersOff.js";
import { fixturesAmong } from "./result.js";

/** The circuits found already off, with all that they feed: testing those would prove nothing. */
export const withoutPower = (house, { foundOff }) =>
  foundOff.flatMap((id) =>
    house.circuitById.has(id) ? withCircuitsBelow(house.circuitById.get(id)) : [],
  );

/** The next untested circuit in panel order after `current`, wrapping round. */
export function nextToTest(house, draft, current) {
  const passed = new Set([...draft.passed, ...withoutPower(house, draft).map(({ id }) => id)]);
  const firstOnPanel = house.circuits.findIndex(({ panelId }) => panelId === draft.panelId);
  const start = current ? house.circuits.indexOf(current) + 1 : Math.max(firstOnPanel, 0);
  return [...house.circuits.slice(start), ...house.circuits.slice(0, start)].find(
    (circuit) => circuit !== current && !isTested(circuit) && !passed.has(circuit.id),
  );
}

/** The breaker to ask for after `current`, or null when none is left. */
export function breakerAfter(house, draft, current) {
  const next = nextToTest(house, draft, current);
  return next ? breakerOf(house, next) : null;
}

/** The room to open for a circuit, where its fixtures or its label leave little doubt. */
export function startingRoom(house, { fixtures, label }) {
  const linked = fixtures.find(({ room }) => room);
  if (linked) return linked.room;

  // "Main bedroom" must not open Bedroom just because that is the only one entered so far.
  const everyRoom = [...house.rooms, ...roomNames(house).map((name) => ({ name }))];
  const named = everyRoom.filter(({ name }) => labelNames(label, name));
  const [longest] = sortBy(named, ({ name }) => -name.length);
  if (longest) return longest.id ? longest : null;

  const usual = house.rooms.filter((room) =>
    devicesFor(room, "").some((d) => nameKey(d) === nameKey(label)),
  );
  return usual.length === 1 ? usual[0] : null;
}

/** The room of what is to be retested, or else the circuit's starting room. */
export function roomToOpen(house, circuit, ticks) {
  const [ticked] = fixturesAmong(house, ticks);
  return ticked ? (ticked.roomId ?? NO_ROOM) : (startingRoom(house, circuit)?.id ?? null);
}
