import { groupBy, unique } from "../collections.js";
import { breakerName, shortName } from "../panel/circuitText.js";
import { listOf } from "../text/text.js";
import { isConfirmed } from "./answers.js";
import { lostPower, placeKey, stayedOn } from "./observations.js";
import { placeNameIn } from "./places.js";

const MOST_NAMED = 3;

export const conflictPlaces = (house, { observations }) =>
  listOf(unique(observations.map((o) => placeNameIn(house, placeKey(o)) ?? o.subjectName)));

/** "Results disagree for Toaster", or "Toaster lost power; Ceiling light stayed on." */
export function conflictText({ reason, observations }) {
  if (reason === "disagree") return `Results disagree for ${observations[0].subjectName}`;
  const names = (test) =>
    listOf(unique(observations.filter(test).map((o) => o.subjectName)), MOST_NAMED);
  return `${names(lostPower)} lost power; ${names(stayedOn)} stayed on.`;
}

export const CONFLICT_ADVICE = {
  disagree:
    "Ordinary causes include the wrong breaker being off, a split outlet, a wall switch or a battery backup. If it keeps happening, ask an electrician.",
  shared_room: "A room often has more than one breaker. Treat everything in it as live.",
};

/** "Ceiling light is on 8.", for what stayed on in a shared room and has its own breaker confirmed. */
export function otherBreakersText(house, { observations }) {
  const stayed = unique(
    observations.filter(stayedOn).map(({ fixtureId }) => house.fixtureById.get(fixtureId)),
  );
  const known = stayed.filter((fixture) => fixture && isConfirmed(fixture));
  const breakersOf = ({ answer }) =>
    listOf(answer.breakers.map((circuit) => shortName(house, circuit)));
  return [...groupBy(known, breakersOf)]
    .map(([breakers, fixtures]) => {
      const names = listOf(
        fixtures.map(({ name }) => name),
        MOST_NAMED,
      );
      return `${names} ${fixtures.length > 1 ? "are" : "is"} on ${breakers}.`;
    })
    .join(" ");
}

export function lookText(house, look) {
  const breakers = (circuits) =>
    listOf(
      circuits.map((circuit) => breakerName(house, circuit)),
      4,
    );
  switch (look.kind) {
    case "fixture": {
      const { name, own, lostOn, despite } = look;
      const feeder =
        !despite.every((off) => off === own || lostOn.includes(off)) && ", which feeds it,";
      const seen = [
        lostOn.length > 0 && `lost power on ${breakers(lostOn)}`,
        despite.length > 0 && `stayed on while ${breakers(despite)}${feeder || ""} was off`,
      ]
        .filter(Boolean)
        .join(", and ");
      return own && !lostOn.includes(own)
        ? `${name} is linked to ${breakers([own])}, but ${seen}.`
        : `${name} ${seen}.`;
    }
    case "joined_room":
      return `${look.lost.subjectName} lost power and ${look.stayed.subjectName} stayed on. They were recorded apart, but are now both in ${look.room.name}.`;
    default:
      if (look.testedAs.length === 0)
        return `Every loss of power on ${breakers(look.circuits)} was seen before a change to its panel’s layout or to what it feeds.`;
      return `Every loss of power here was tested as slot ${listOf(look.testedAs)}, and this is now ${breakers(look.circuits)}.`;
  }
}
