import { cleanLine } from "../../rules/text/text.js";
import { readAmps, readBreakerType, readPoles, readVoltage } from "./cells.js";
import { readSlot } from "./slotCell.js";

// What a column's title and values suggest that it holds.

export const WORKSHEET_COLUMNS = [
  "panel",
  "slot",
  "poles",
  "amps",
  "voltage",
  "label",
  "room",
  "fixture",
  "watts",
  "important",
];

export const OWN_TITLES = [...WORKSHEET_COLUMNS, "notes", "fed by", "status"];

/** What a column can be read as. */
export const ROLES = [...OWN_TITLES.slice(0, -1), "breaker type"];

const most = (holds) => (values) => 2 * values.filter(holds).length > values.length;

const isCommonRating = (text) => readAmps(text).amps % 5 === 0;

const slots = most((text) => readSlot(text).place);
const ratings = most(isCommonRating);
const slotsNotRatings = (values) => slots(values) && !ratings(values);
// A slot that the writer was unsure of, such as "3 or 4", must not cost the whole column.
const someSlots = (values) =>
  values.some((text) => /^\d/.test(text) && readSlot(text).place && !isCommonRating(text));
const words = most((text) => /[^\d\s.,/-]/.test(text));
const anything = () => true;

// In order of strength: a role goes to the first column with one of these words whose values fit.
const GUESSES = [
  ["fed by", "fed feeder supplied", words],
  ["notes", "note comment remark", anything],
  ["important", "important critical essential", anything],
  ["slot", "slot position pos space", slots],
  ["slot", "ckt cct cir circuit", slots],
  ["slot", "breaker brkr bkr cb fuse switch", slotsNotRatings],
  ["watts", "watt wattage w kw va", anything],
  ["voltage", "voltage volt v", most((text) => readVoltage(text).voltage)],
  ["poles", "pole p", most((text) => readPoles(text).poles)],
  ["amps", "amp amperage ampere", anything],
  ["slot", "# no nr num number id side", slots],
  ["amps", "a rating size trip capacity current breaker brkr bkr cb fuse type", ratings],
  ["slot", "ckt cct cir circuit breaker brkr bkr cb fuse", someSlots],
  ["watts", "power", most((text) => /^~?\d/.test(text))],
  ["breaker type", "type protection gfci afci pole", (all) => all.some(namesAType)],
  ["panel", "panel subpanel board box", anything],
  ["room", "room area location zone where", words],
  ["fixture", "fixture device appliance item outlet equipment", words],
  ["label", "label description desc designation", anything],
  ["label", "name serve served control power feed purpose use used usage function what", words],
  ["label", "load circuit breaker side", words],
].map(([role, titleWords, fits]) => ({ role, words: new Set(titleWords.split(" ")), fits }));

const namesAType = (text) => Object.keys(readBreakerType(text)).length > 0;

const SIDE = /^(left|right|odd|even)$/;

/** A title's words without plurals, or the side of a door: "Left circuits #" gives circuit and #. */
export function wordsOf(title) {
  const all = title.toLowerCase().match(/[a-z\u00C0-\u1FFF\u3040-\uD7FF]+|#/g) ?? [];
  const rest = all.filter((word) => !SIDE.test(word) && word !== "s");
  if (rest.length === 0 && all.length > 0) return ["side"];
  return rest.map((word) => (word.length > 3 ? word.replace(/s$/, "") : word));
}

const KNOWN_WORDS = new Set([...GUESSES.flatMap((guess) => [...guess.words]), "by", "statu"]);
const wordsFor = (role) =>
  new Set(GUESSES.flatMap((one) => (one.role === role ? [...one.words] : [])));
const SLOT_WORDS = wordsFor("slot");
const LABEL_WORDS = wordsFor("label");

/** How far these cells read as a header: how many are wholly `known` titles, and those of a slot. */
export function titlesAmong(cells) {
  const known = cells
    .map(wordsOf)
    .filter((title) => title.length > 0 && title.every((word) => KNOWN_WORDS.has(word)));
  const ofSlots = known.filter((title) => title.some((word) => SLOT_WORDS.has(word)));
  return { known: known.length, slotTitles: ofSlots.map((title) => title.join(" ")) };
}

export const ownTitle = (title) =>
  OWN_TITLES.find((name) => name === cleanLine(title.replace(/[_-]/g, " ")).toLowerCase());

/** Whether a column of someone's own says what its breakers serve, and so may hold fixtures. */
export const isDescriptive = ({ title, role, sample }) =>
  !ownTitle(title) &&
  (role
    ? role === "label"
    : words([sample]) && wordsOf(title).some((word) => LABEL_WORDS.has(word)));

/** The role of each of `columns`, which are `{ title, values }`; null for one that is not read. */
export function guessRoles(columns) {
  const roles = columns.map(({ title }) => ownTitle(title) ?? null);
  const titles = columns.map(({ title }) => wordsOf(title));

  function give(role, isCandidate) {
    const fits = (column, index) => !roles[index] && isCandidate(column.values, titles[index]);
    const first = roles.includes(role) ? roles.indexOf(role) : columns.findIndex(fits);
    if (first < 0) return;
    // The same title again is the other side of a panel door.
    const title = titles[first].join();
    columns.forEach((column, index) => {
      const isTwin = title && !roles[index] && titles[index].join() === title;
      if (index === first || (isTwin && (column.values.length === 0 || fits(column, index)))) {
        roles[index] = role;
      }
    });
  }

  for (const { role, words: known, fits } of GUESSES) {
    give(role, (values, title) => title.some((word) => known.has(word)) && fits(values));
  }
  // Titles in other words: the values alone must tell.
  give("slot", slotsNotRatings);
  if (!["label", "room", "fixture"].some((role) => roles.includes(role))) {
    give("label", (values, title) => title.length > 0 && words(values));
  }
  return roles;
}
