import { sortBy, unique } from "../collections.js";
import { lostPower, placeKey } from "../evidence/observations.js";
import { placeNameIn } from "../evidence/places.js";
import { isTested } from "../evidence/progress.js";
import { UNLABELLED } from "../panel/circuitText.js";
import { withCircuitsBelow } from "../panel/feeders.js";
import { LIMITS } from "../records/limits.js";
import { devicesFor, labelNames, roomNames } from "../rooms/suggestions.js";
import { listOf, nameKey } from "../text/text.js";
import { breakerOf } from "./breakersOff.js";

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

const KIND_WORDS = { light: "lights", outlet: "outlets" };

/** A label for an unlabelled circuit from what lost power on it, or null. Conflicts do not count. */
export function labelFromEvidence(house, circuit) {
  if (circuit.label !== UNLABELLED) return null;
  const observed = new Set(circuit.paths.filter((p) => p.status === "observed").map((p) => p.key));
  const losses = circuit.observations
    .filter((o) => lostPower(o) && observed.has(placeKey(o)))
    .reverse();
  if (losses.length === 0) return null;

  const fixtures = unique(losses.map(({ fixtureId }) => house.fixtureById.get(fixtureId)));
  if (fixtures.length === 1 && fixtures[0]?.kind === "appliance") return fixtures[0].name;

  const places = unique(losses.map((o) => placeNameIn(house, placeKey(o)) ?? o.subjectName));
  const kinds = unique(fixtures.map((fixture) => fixture?.kind));
  const kindWord =
    kinds.length === 1 && losses.every(({ roomId }) => roomId) && KIND_WORDS[kinds[0]];
  const label = [listOf([...places].sort(), 3), kindWord].filter(Boolean).join(" ");
  return label.length <= LIMITS.name ? label : places[0];
}
