import { groupBy, sortBy } from "../../rules/collections.js";
import { circuitTitle, layoutText, ratingText } from "../../rules/panel/circuitText.js";
import { SERVICE_TYPES } from "../../rules/panel/voltage.js";
import { fixtureAndRoom } from "../../rules/rooms/fixtures.js";
import { countOf, dotted, listOf } from "../../rules/text/text.js";
import { inQuotes } from "./report.js";

// A plan in words, for the preview, the report and the worksheet command.

const ADDED = { panels: "panel", circuits: "circuit", rooms: "room", fixtures: "fixture" };
const NAMES_SHOWN = 40;

/** "1 panel, 7 circuits and 8 fixtures"; empty when the plan adds nothing. */
export const addedText = (plan) =>
  listOf(
    Object.entries(ADDED)
      .filter(([table]) => plan[table].length > 0)
      .map(([table, what]) => countOf(plan[table].length, what)),
  );

export const acceptedIn = ({ changes }) => changes.filter(({ isAccepted }) => isAccepted);

export const openQuestionsIn = ({ questions }) => questions.filter(({ answer }) => !answer);

export const changedText = (plan) =>
  acceptedIn(plan).length > 0
    ? `${countOf(acceptedIn(plan).length, "change")} to saved records`
    : "";

/** What waits for the user: "2 questions to answer and 1 difference not ticked". */
export function toReviewText(plan) {
  const open = openQuestionsIn(plan).length;
  const declined = plan.changes.length - acceptedIn(plan).length;
  return listOf(
    [
      open > 0 && `${countOf(open, "question")} to answer`,
      declined > 0 && `${countOf(declined, "difference")} not ticked`,
    ].filter(Boolean),
  );
}

/** What a file without an important column comes to; empty if it has one, or adds nothing. */
export function importanceText(plan) {
  if (!plan.importance || !addedText(plan)) return "";
  const count = plan.importance.filter(({ fixture }) => fixture.important).length;
  return count > 0
    ? `${countOf(count, "fixture")} marked important by name`
    : "Nothing from this file is marked important, so a walkdown will not warn about it";
}

export const unlikeText = ({ unlike: { panel, differing, compared } }) =>
  `The file does not look like the saved panel ${panel.name}: ${differing} of the ${compared} breakers in both differ.`;

export const leftOutText = ({ skipped, adjusted, alreadyThere }) =>
  [
    `${countOf(skipped.length, "row")} skipped`,
    adjusted.length > 0 && `${countOf(adjusted.length, "row")} adjusted`,
    alreadyThere > 0 && `${countOf(alreadyThere, "fixture")} already there`,
  ]
    .filter(Boolean)
    .join(", ");

/** "Column D “Breaker”", with its header's row where the file has several. */
export const columnName = ({ letter, title, headerRow }) =>
  [`Column ${letter}`, title && inQuotes(title), headerRow && `of row ${headerRow}`]
    .filter(Boolean)
    .join(" ");

export const sampleText = ({ sample }) => (sample ? `For example ${inQuotes(sample)}` : "Empty");

export const columnText = (column) =>
  `${columnName(column)} is ${column.role ? `read as ${column.role}` : "not read"}`;

export const feederText = ({ feeder, feederIsGuess }) =>
  feeder
    ? `fed by ${feeder.panel.name} ${feeder.slotName}${feederIsGuess ? ", going by its label" : ""}`
    : "no feeder";

export const newPanelText = (panel) =>
  dotted(
    `${panel.slotCount} slots`,
    SERVICE_TYPES[panel.serviceType].volts,
    layoutText(panel),
    feederText(panel),
  );

/** "Toaster (Kitchen) on Main 9". */
export const placedFixtureText = ({ name, room, circuit }) =>
  `${fixtureAndRoom({ name, room })} ${circuit ? `on ${circuit.panel.name} ${circuit.slotName}` : "with no breaker"}`;

/** A line for each saved fixture. Twins are numbered by id, which holds while the list changes. */
export function candidateTexts(candidates) {
  const byText = groupBy(
    sortBy(candidates, ({ id }) => id),
    placedFixtureText,
  );
  return candidates.map((one) => {
    const text = placedFixtureText(one);
    const twins = byText.get(text);
    if (twins.length === 1) return text;
    const place = `${twins.indexOf(one) + 1} of ${twins.length}`;
    return dotted(text, place, countOf(one.observations.length, "observation"));
  });
}

export const questionSubject = ({ fixture, circuit }) =>
  fixture
    ? placedFixtureText({ ...fixture, room: fixture.room && { name: fixture.room } })
    : `Breaker ${circuitTitle(circuit)}`;

/** What is added, by name: each breaker that is new or gets fixtures, and those without one. */
export function additionsOf({ circuits, fixtures }) {
  const byCircuit = groupBy(fixtures, ({ circuit }) => circuit);
  const shown = [...new Set([...circuits, ...byCircuit.keys()])];
  return shown.map((circuit) => ({
    key: circuit?.id ?? "",
    circuit,
    fixtures: byCircuit.get(circuit) ?? [],
  }));
}

export function additionText({ circuit, fixtures }) {
  const rating = circuit?.isNew
    ? dotted(ratingText(circuit), circuit.multiWire && "feeds 120 V loads")
    : "Saved breaker";
  const details = ({ watts, important }) =>
    [watts !== null && `${watts} W`, important && "important"].filter(Boolean);
  const names = fixtures.map((one) => [fixtureAndRoom(one), ...details(one)].join(" · "));
  const more = names.length - NAMES_SHOWN;
  return {
    title: circuit ? circuitTitle(circuit) : "No breaker yet",
    rating: circuit && rating,
    names: more > 0 ? [...names.slice(0, NAMES_SHOWN), `and ${more} more`] : names,
  };
}
