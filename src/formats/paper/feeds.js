import { groupBy, unique } from "../../rules/collections.js";
import { isConfirmed } from "../../rules/evidence/answers.js";
import { hasBothResults, isOld, lostPower, subjectKey } from "../../rules/evidence/observations.js";
import { needsRetest } from "../../rules/evidence/progress.js";
import { CONFLICT_NAMES, STATUS_NAMES, statusLabel } from "../../rules/evidence/statusText.js";
import { shortName } from "../../rules/panel/circuitText.js";
import { covers, withCircuitsBelow } from "../../rules/panel/feeders.js";
import { capitalise, dotted, listOf } from "../../rules/text/text.js";

export const NEEDS_A_LOOK = "needs a look";

/** The fixtures that are linked to a breaker or have lost power on it, and on none below it. */
export const fixturesOn = (circuit) =>
  [...circuit.fixtures, ...circuit.alsoCuts].filter(({ answer }) => answer.cutBy.includes(circuit));

/** The areas that lost power on a breaker, each with its latest `loss`. An area has no answer. */
export const areasOn = (house, circuit) =>
  [
    ...groupBy(
      circuit.observations.filter(({ areaText }) => areaText),
      subjectKey,
    ).values(),
  ]
    .filter((seen) => seen.some(lostPower))
    .map((seen) => {
      const loss = seen.find(lostPower);
      return {
        name: loss.areaText,
        room: house.roomById.get(loss.roomId) ?? null,
        circuit,
        loss,
        inDoubt: hasBothResults(seen),
        isTestedHere: !isOld(loss, circuit),
      };
    });

function fedFixture(house, circuit, fixture) {
  const { name, room, important, answer } = fixture;
  const isCovered = (breaker) => covers(circuit, breaker);
  const isSure = isConfirmed(fixture) && answer.breakers.some(isCovered);
  const others = isSure ? answer.breakers.filter((breaker) => !isCovered(breaker)) : [];
  const nameOf = (other) =>
    other.panel === circuit.panel ? other.slotName : shortName(house, other);
  const alsoOn = listOf(others.map(nameOf));
  return { name, room, important, isSure, inDoubt: Boolean(answer.doubt), alsoOn };
}

/**
 * What the record puts on a breaker, each `{ name, room, important, isSure, inDoubt, alsoOn }`.
 * A feeder also has the important fixtures below it, since it cuts them too.
 */
export function fedBy(house, circuit) {
  const important = withCircuitsBelow(circuit)
    .flatMap(fixturesOn)
    .filter((fixture) => fixture.important);
  return [
    ...unique([...important, ...fixturesOn(circuit)]).map((one) => fedFixture(house, circuit, one)),
    ...areasOn(house, circuit).map((area) => ({
      ...area,
      isSure: area.isTestedHere && !area.inDoubt,
    })),
  ];
}

const isOtherSlot = ({ kind }) => kind === "other_slot";

/** A breaker keeps the status Observed when it moves, but nobody has switched it off there. */
const hasMovedUntested = (circuit) => needsRetest(circuit) || circuit.looks.some(isOtherSlot);

/** Whatever speaks against trusting a breaker's entry; empty if nothing does. */
export function cautionText(circuit, { brief } = {}) {
  const { status, reason, looks } = circuit;
  const briefStatus = reason === "shared_room" ? CONFLICT_NAMES[reason] : STATUS_NAMES[status];
  const needsLook = !looks.every(isOtherSlot);
  const moved = hasMovedUntested(circuit);
  return capitalise(
    dotted(
      status !== "observed" && (brief ? briefStatus : statusLabel(circuit)),
      moved && (brief ? "retest" : "not confirmed in this slot"),
      needsLook && !(brief && moved) && NEEDS_A_LOOK,
    ),
  );
}
