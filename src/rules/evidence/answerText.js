import { unique } from "../collections.js";
import {
  breakersName,
  panelPlace,
  panelTitle,
  positionText,
  shortName,
} from "../panel/circuitText.js";
import { covers } from "../panel/feeders.js";
import { dayText } from "../text/dates.js";
import { capitalise, dotted, listOf } from "../text/text.js";
import { formerSlot, lostPower, newestFirst } from "./observations.js";

export const ANSWER_NAMES = {
  in_doubt: "In doubt",
  two_breakers: "Two breakers",
  confirmed: "Confirmed",
  not_tested: "Not tested",
  in_panel: "Somewhere in a panel",
  unknown: "Unknown",
};

const MOST_RULED_OUT = 4;

const namesOf = (house, circuits, ...options) =>
  listOf(
    circuits.map((circuit) => shortName(house, circuit)),
    ...options,
  );

/** The panels to walk to: those of its breakers, or those that its feeder supplies. */
const panelsOf = ({ kind, breakers }) =>
  unique(breakers.flatMap(({ panel, feeds }) => (kind === "in_panel" ? feeds : panel)));

const lossesOf = ({ observations }, circuits) =>
  newestFirst(
    observations.filter((o) => lostPower(o) && circuits.some(({ id }) => id === o.circuitId)),
  );

const lastLossText = (fixture) =>
  `lost power ${dayText(lossesOf(fixture, fixture.answer.breakers)[0].observedAt)}`;

function contradictionText(house, link, doubt) {
  const claimed = shortName(house, doubt.claimed);
  const against = namesOf(house, doubt.against);
  if (doubt.cause === "disagree")
    return `With ${against} off it has lost power, and also stayed on`;
  const claim = doubt.claimed === link ? `Listed on ${claimed}` : `Lost power on ${claimed}`;
  return doubt.cause === "stayed_on"
    ? `${claim}, but stayed on with ${against} off`
    : `${claim}, but lost power on ${against}`;
}

/** A doubt about one breaker must not hide the others that the record has for it. */
function doubtText(house, { circuit: link, answer: { doubt, cutBy } }) {
  const others = cutBy.filter(
    (circuit) => circuit !== doubt.claimed && !doubt.against.includes(circuit),
  );
  const also = others.length > 0 ? `. Also recorded on ${namesOf(house, others)}` : "";
  return contradictionText(house, link, doubt) + also;
}

/** What is short of confirmed may still have gone dark with a whole sub-panel. */
const withFeederLoss = (house, { answer: { lostOn } }, lead) =>
  lostOn.length > 0 ? `${lead}. Lost power with ${namesOf(house, lostOn)}` : lead;

function notTestedText(house, fixture) {
  const { breakers } = fixture.answer;
  const slots = unique(
    lossesOf(fixture, breakers).map((loss) =>
      formerSlot(loss, house.circuitById.get(loss.circuitId)),
    ),
  );
  const since = slots.length > 0 ? ` since it was slot ${listOf(slots)}` : "";
  return withFeederLoss(
    house,
    fixture,
    `Listed on ${namesOf(house, breakers)}, not tested${since}`,
  );
}

function withRuledOut(house, lead, circuits) {
  return circuits.length > 0
    ? `${lead}. Not ${namesOf(house, circuits, MOST_RULED_OUT, "or")}`
    : lead;
}

const ruledOutBelow = ({ stayedWith, breakers }) =>
  stayedWith.filter((circuit) => covers(breakers[0], circuit));

/** The answer at its briefest, for large type: "Breaker 15". */
export function answerHeadline({ answer }) {
  const { kind, breakers } = answer;
  if (kind === "in_doubt") return "Breaker in doubt";
  if (kind === "unknown") return "Breaker unknown";
  if (kind === "in_panel") return listOf(panelsOf(answer).map(panelTitle), Infinity, "or");
  const slots = breakers.map(({ panel, slotName }) =>
    panelsOf(answer).length > 1 ? `${panel.name} ${slotName}` : slotName,
  );
  return `${slots.length > 1 ? "Breakers" : "Breaker"} ${listOf(slots)}`;
}

/** "Main panel · Basement", a line for each panel. */
export const answerPlaces = ({ answer }) => panelsOf(answer).map(panelPlace);

/** "Right side, row 3 from the top", where that helps. Only one breaker can be pointed at. */
export const answerPositions = ({ answer: { kind, breakers } }) =>
  ["confirmed", "not_tested"].includes(kind) && breakers.length === 1
    ? breakers.map(positionText).filter(Boolean).map(capitalise)
    : [];

const switchOffText = ({ breakers }) =>
  `switch off ${breakers.length > 2 ? "all of them" : "both"}`;

/** The whole answer in a line: "Breaker 15 · Main, Basement · lost power Jan 6". */
export function answerText(house, fixture) {
  const { answer } = fixture;
  switch (answer.kind) {
    case "in_doubt":
      return doubtText(house, fixture);
    case "two_breakers":
      return `${capitalise(breakersName(house, answer.breakers))}: ${switchOffText(answer)}`;
    case "confirmed": {
      const { name, location } = answer.breakers[0].panel;
      return dotted(
        answerHeadline(fixture),
        [name, location].filter(Boolean).join(", "),
        lastLossText(fixture),
      );
    }
    case "not_tested":
      return notTestedText(house, fixture);
    case "in_panel":
      return withRuledOut(
        house,
        `On the ${answerHeadline(fixture)}, breaker unknown`,
        ruledOutBelow(answer),
      );
    default:
      return withRuledOut(house, "Breaker unknown", answer.stayedWith);
  }
}

/** What the answer rests on, to go under its headline. */
export function answerGrounds(house, fixture) {
  const { answer, observations } = fixture;
  if (answer.kind === "confirmed") return capitalise(lastLossText(fixture));
  if (answer.kind === "two_breakers") return `It lost power on each: ${switchOffText(answer)}`;
  if (answer.kind === "in_panel")
    return withRuledOut(
      house,
      withFeederLoss(house, fixture, "Breaker unknown"),
      ruledOutBelow(answer),
    );
  if (answer.kind === "unknown" && observations.length === 0) return "Never tested";
  return answerText(house, fixture);
}
