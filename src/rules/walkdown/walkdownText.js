import { groupBy, sortBy, unique } from "../collections.js";
import { isConfirmed } from "../evidence/answers.js";
import { answerHeadline } from "../evidence/answerText.js";
import { panelTitle, shortName, slotsByPanel } from "../panel/circuitText.js";
import { listOf } from "../text/text.js";
import { isUnsure } from "./breakersOff.js";
import { nextToTest } from "./plan.js";

const fullName = ({ panelName, slotName }) => `${panelName} ${slotName}`;

const inOrder = (breakers) =>
  [...groupBy(breakers, ({ panelName }) => panelName).values()].flatMap((own) =>
    sortBy(own, ({ slotName }) => parseInt(slotName, 10)),
  );

/** Slot names, in full unless the breakers in `among` are all on one panel. */
export function handleNames(breakers, among) {
  const isPlain = among.every(({ panelName }) => panelName === among[0].panelName);
  return listOf(
    inOrder(breakers).map((breaker) => (isPlain ? breaker.slotName : fullName(breaker))),
  );
}

/** "Switch 9 back on, then 11 off". A breaker that may never have been switched is left to unsureText. */
export function switchText(off, next) {
  const sure = off.filter((breaker) => !isUnsure(breaker));
  const among = next ? [...off, next] : off;
  if (sure.length === 0)
    return next ? `Switch ${handleNames([next], among)} off` : `Check ${handleNames(off, among)}`;
  const backOn = `Switch ${handleNames(sure, among)} back on`;
  return next ? `${backOn}, then ${handleNames([next], among)} off` : backOn;
}

/** "9 is back on" */
export const backOnText = (off, next) =>
  `${handleNames(off, next ? [...off, next] : off)} ${off.length > 1 ? "are" : "is"} back on`;

export function unsureText(off) {
  const unsure = off.filter(isUnsure);
  if (unsure.length === 0) return null;
  const names = unsure.length > 1 ? `any of ${handleNames(unsure, off)}` : fullName(unsure[0]);
  return `If you switched ${names} off yourself, switch it back on.`;
}

/** `house` is null once the property is deleted. */
export function maybeOffText(house, breakers) {
  const slots =
    house?.panels.length === 1 ? handleNames(breakers, breakers) : slotsByPanel(inOrder(breakers));
  return `${breakers.length > 1 ? "Breakers" : "Breaker"} ${slots} may still be off.`;
}

/** Where to go for an instruction that names its breakers by their slots alone. */
export function whichPanelText(house, breakers) {
  const [name, ...others] = unique(breakers.map(({ panelName }) => panelName));
  return house.panels.length > 1 && name && others.length === 0
    ? `At the ${panelTitle({ name })}.`
    : null;
}

export const withoutPowerText = (names) =>
  names.length > 0 ? `${listOf(names)} may be without power.` : null;

export function nextBreakerText({ house, draft, circuit }) {
  const next = nextToTest(house, draft, circuit);
  if (!next) return "Finish";
  return `Next breaker: ${next.panel === circuit.panel ? "" : `${next.panel.name} `}${next.slotName}`;
}

export const ALREADY_OFF = "Already off: leave it and skip";

export const BEFORE_YOU_START = [
  "Take a flashlight.",
  "Turn the lights on, so you can see which go out.",
  "Save your work on computers.",
  "Try both halves of each outlet.",
  "Touch only the breaker handles.",
];

export const WHEN_TO_STOP =
  "if you find water, heat, a burning smell, buzzing, exposed parts or a breaker that won’t stay on.";

/** What a save did to the conflicts, in one notice's worth of words. A disagreement comes first. */
export function conflictNews({ conflicts }) {
  const disagreements = conflicts.filter(({ reason }) => reason === "disagree");
  if (disagreements.length > 0) {
    return {
      reason: "disagree",
      text: `${disagreements.map(({ text }) => text).join(". ")}. Both observations are kept, and you can carry on.`,
    };
  }
  return conflicts.length > 0
    ? { reason: "shared_room", text: "Treat everything in the room as live." }
    : null;
}

/** "Listed here", "On 11": a fixture's answer beside the breaker under test. */
export function briefAnswer(house, fixture, circuit) {
  const { kind, breakers } = fixture.answer;
  const names = listOf(
    breakers.map((one) => (one.panel === circuit.panel ? one.slotName : shortName(house, one))),
  );
  if (isConfirmed(fixture)) return `On ${names}`;
  if (kind === "not_tested")
    return breakers.includes(circuit) ? "Listed here" : `Listed on ${names}`;
  return answerHeadline(fixture);
}
