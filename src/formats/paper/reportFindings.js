import { groupBy, sortBy } from "../../rules/collections.js";
import {
  CONFLICT_ADVICE,
  conflictPlaces,
  conflictText,
  lookText,
  otherBreakersText,
} from "../../rules/evidence/conflictText.js";
import { subjectText } from "../../rules/evidence/historyText.js";
import { formerSlot, isOld, lostPower } from "../../rules/evidence/observations.js";
import { CONFLICT_NAMES, RESULT_NAMES } from "../../rules/evidence/statusText.js";
import { circuitTitle, shortName } from "../../rules/panel/circuitText.js";
import { paperMomentText } from "../../rules/text/dates.js";
import { dotted, nameKey, sentences } from "../../rules/text/text.js";
import { lines, noteLine } from "./document.js";
import { markup } from "./html.js";

/** Every one of the observations, with those that differ only in their subject on one line. */
function datedLines(house, observations) {
  const leadOf = (observation) => {
    const circuit = house.circuitById.get(observation.circuitId);
    return dotted(
      paperMomentText(observation.observedAt),
      isOld(observation, circuit)
        ? `slot ${formerSlot(observation, circuit)} off (now ${shortName(house, circuit)})`
        : `${shortName(house, circuit)} off`,
      RESULT_NAMES[observation.result],
    );
  };
  const byResult = sortBy(observations, (one) => `${one.result} ${nameKey(one.subjectName)}`);
  const newestFirst = sortBy(byResult, ({ observedAt }) => -observedAt);
  const alike = groupBy(newestFirst, (one) => `${leadOf(one)}\n${one.note}`);
  return [...alike.values()].map((same) => {
    const subjects = same.map((observation) => subjectText(house, observation)).join(", ");
    return [lines([`${leadOf(same[0])}: ${subjects}`], "item"), noteLine(same[0].note)];
  });
}

const finding = (house, { title, text, observations }) => markup`
<div class="finding together"><h3>${title}</h3>${lines([text])}
<div class="small seen">${datedLines(house, observations)}</div></div>`;

const section = (house, { title, advice, findings }) => markup`
<div class="together lead"><h2>${title}</h2>
${lines([findings.length > 0 ? advice : "None recorded."], "small")}</div>
${findings.map((one) => finding(house, one))}`;

function conflictsFor(house, wanted) {
  const findings = house.circuits.flatMap((circuit) =>
    circuit.conflicts
      .filter(({ reason }) => reason === wanted)
      .map((conflict) => ({
        title: `${circuitTitle(circuit)}: ${conflictPlaces(house, conflict)}`,
        text: sentences(
          conflictText(conflict),
          wanted === "shared_room" && otherBreakersText(house, conflict),
        ),
        observations: conflict.observations,
      })),
  );
  const title = `Conflicts: ${CONFLICT_NAMES[wanted].toLowerCase()}`;
  return { title, advice: CONFLICT_ADVICE[wanted], findings };
}

function looksIn(house) {
  // By id, since a look outlives a deleted fixture.
  const byFixture = groupBy(
    house.circuits.flatMap(({ observations }) => observations),
    ({ fixtureId }) => fixtureId,
  );
  function groundsOf(look) {
    if (look.kind === "fixture") return byFixture.get(look.fixtureId);
    if (look.kind === "joined_room") return [look.lost, look.stayed];
    return look.circuits[0].observations.filter(lostPower);
  }
  const findings = house.looks.map((look) => ({
    title: look.circuits.map(circuitTitle).join("; "),
    text: lookText(house, look),
    observations: groundsOf(look),
  }));
  return { title: "Needs a look", advice: "These oddities change no status.", findings };
}

/** Every conflict and oddity with the observations behind it, the most pressing kind first. */
export const findingSections = (house) =>
  [conflictsFor(house, "disagree"), looksIn(house), conflictsFor(house, "shared_room")].map((one) =>
    section(house, one),
  );
