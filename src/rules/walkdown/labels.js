import { groupBy, unique } from "../collections.js";
import { findingOf, isOld, lostPower, subjectKey } from "../evidence/observations.js";
import { panelTitle, UNLABELLED } from "../panel/circuitText.js";
import { isFeeder } from "../panel/feeders.js";
import { LIMITS } from "../records/limits.js";
import { DEVICES_BY_KIND, ROOM_NAMES } from "../rooms/homeNames.js";
import { hintsAt, isSpareLabel } from "../rooms/labelWords.js";
import { devicesFor, labelNames } from "../rooms/suggestions.js";
import { listOf, nameKey } from "../text/text.js";

const KIND_WORDS = { light: "lights", outlet: "outlets" };

const APPLIANCES = DEVICES_BY_KIND.appliance;

/** What lost power on a circuit in its present slot and never stayed on, each `{ name, kind, place }`. */
function seenToFeed(house, circuit) {
  const bySubject = [...groupBy([...circuit.observations].reverse(), subjectKey).values()];
  return bySubject
    .filter(
      (seen) =>
        findingOf(seen) === "lost_power" && seen.some((o) => lostPower(o) && !isOld(o, circuit)),
    )
    .flatMap(([{ fixtureId, areaText, roomId }]) => {
      if (areaText)
        return {
          name: areaText,
          kind: "area",
          place: house.roomById.get(roomId)?.name ?? areaText,
        };
      const fixture = house.fixtureById.get(fixtureId);
      return fixture ? asFed(fixture) : [];
    });
}

const asFed = ({ name, kind, room }) => ({ name, kind, place: room?.name ?? name });

function labelFor(fed) {
  const isAppliances = fed.length <= 2 && fed.every(({ kind }) => kind === "appliance");
  const places = unique(fed.map(({ place }) => place)).sort();
  const kinds = unique(fed.map(({ kind }) => kind));
  const kindWord =
    kinds.length === 1 && fed.every(({ name, place }) => name !== place) && KIND_WORDS[kinds[0]];
  const label = isAppliances
    ? listOf(unique(fed.map(({ name }) => name)).sort())
    : [listOf(places, 3), kindWord].filter(Boolean).join(" ");
  return label.length <= LIMITS.name ? label : places[0];
}

/** A label fits unless it names a room, an appliance or a kind of thing, and none of those is fed. */
function labelFits(house, label, fed) {
  if (label === UNLABELLED || isSpareLabel(label)) return false;
  const namesAppliance = fed.some(({ name, kind }) => kind === "appliance" && hintsAt(label, name));
  if (namesAppliance || fed.some(({ place }) => hintsAt(label, place))) return true;
  if ([...house.rooms.map(({ name }) => name), ...ROOM_NAMES].some((name) => hintsAt(label, name)))
    return false;

  // An appliance may be what is plugged into the outlet that was tested.
  const named = APPLIANCES.filter((name) => labelNames(label, name));
  const mayHold = ({ kind, place }) =>
    ["outlet", "area"].includes(kind) &&
    devicesFor({ name: place }, "").some((usual) => named.includes(usual));
  if (named.length > 0) return fed.some((one) => mayHold(one) || hintsAt(label, one.name));

  return (
    nameKey(label) !== KIND_WORDS.light ||
    fed.some(({ kind }) => kind !== "outlet" && kind !== "appliance")
  );
}

/** A better label for a circuit whose own is missing or contradicted by what lost power, or null. */
export function labelFromEvidence(house, circuit) {
  const seen = seenToFeed(house, circuit);
  if (seen.length === 0) return null;
  if (isFeeder(circuit))
    return circuit.label === UNLABELLED ? panelTitle(circuit.feeds[0]).slice(0, LIMITS.name) : null;

  // A link that no test has contradicted speaks for the label too.
  const listed = circuit.fixtures.filter(({ answer }) => !answer.doubt).map(asFed);
  const label = labelFor(seen);
  return labelFits(house, circuit.label, [...seen, ...listed]) ||
    nameKey(label) === nameKey(circuit.label)
    ? null
    : label;
}
