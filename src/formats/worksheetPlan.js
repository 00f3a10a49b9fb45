import { gatherBreakers } from "./worksheet/breakers.js";
import { startChanges } from "./worksheet/changes.js";
import { fitBreakers } from "./worksheet/circuits.js";
import { settleFeeders } from "./worksheet/feeders.js";
import { listFixtures, planFixtures } from "./worksheet/fixtures.js";
import { askImportance } from "./worksheet/importance.js";
import { IS_NEW, matchFixtures } from "./worksheet/matching.js";
import { settlePanels } from "./worksheet/panels.js";
import { inQuotes, startReport } from "./worksheet/report.js";

const NO_HOUSE = { panels: [], circuits: [], rooms: [], fixtures: [] };

/**
 * What the user can decide in the preview:
 * - `panels`: by a panel's key, any of `{ name, slotCount, serviceType, numbering, feederId }`;
 * - `answers`: by a question's key, a saved fixture's id, IS_NEW or LEAVE_OUT;
 * - `decisions`: by the key of a change or of an `importance` entry, whether it is ticked.
 */
export const NO_CHOICES = { panels: new Map(), answers: new Map(), decisions: new Map() };

/** The rows that name a fixture and no slot. Others without a slot are skipped. */
function slotlessRows(rows, report) {
  return rows.filter((row) => {
    if (row.place) return false;
    if (row.fixture && !row.cause) return true;
    report.skip(row, row.cause ?? "it has no slot, and no fixture or room to add without one");
    return false;
  });
}

/**
 * A new breaker is in doubt if it was saved once, so that the user may have moved or deleted it since:
 * its file was imported before, or it was exported and the file lacks a saved breaker.
 */
function markDoubtful(breakers, house, isRepeat) {
  const lacksSome = breakers.filter(({ saved }) => saved).length < house.circuits.length;
  const doubtful = breakers.filter(
    ({ saved, rows }) => !saved && (isRepeat || (lacksSome && rows[0].wasExported)),
  );
  for (const { circuit } of doubtful) circuit.isInDoubt = true;
  return doubtful;
}

function questionsAbout(listed, doubtful, answers) {
  const ofFixtures = listed
    .filter(({ question }) => question)
    .map((one) => ({ ...one.question, key: one.row.key, number: one.row.number, fixture: one }));
  const ofBreakers = doubtful.map(({ circuit, rows: [{ key, number }] }) => ({
    key: `${key} breaker`,
    number,
    circuit,
    alike: [],
    candidates: [],
    answer: answers.get(`${key} breaker`) ?? null,
  }));
  return [...ofFixtures, ...ofBreakers];
}

const idsIn = (rows, column) => new Set(rows.map((row) => row[column]));

/**
 * What importing a worksheet into a described house (null for a new one) would do. Nothing in the
 * house is changed. `isRepeat` says that the house has taken this very file before.
 *
 * `panels`, `circuits`, `rooms` and `fixtures` are to be added, under ids that hold only within the
 * plan. `changes` are to saved records, and `questions` hold their rows back until they are answered.
 * `importance` has the new fixtures that may be important, and is null where the file says which are.
 */
export function planImport({ rows, columns }, savedHouse, { isRepeat = false, ...choices } = {}) {
  const house = savedHouse ?? NO_HOUSE;
  const { panels: panelChoices, answers, decisions } = { ...NO_CHOICES, ...choices };
  const report = startReport();
  const { changes, offer } = startChanges(decisions, isRepeat);
  const desk = { report, offer };

  const placed = rows.filter(({ place }) => place);
  const { targets, unsettled } = settlePanels(
    placed,
    house.panels,
    { choices: panelChoices, isRepeat },
    report,
  );
  const standing = new Map(house.panels.map((panel) => [panel, panel.circuits]));
  const breakers = targets.flatMap(({ panel, rows: own }) => {
    const gathered = gatherBreakers(panel, own, report);
    standing.set(panel, fitBreakers(panel, gathered, desk));
    return gathered.filter(({ circuit }) => circuit);
  });
  const doubtful = markDoubtful(breakers, house, isRepeat);

  const listed = listFixtures(breakers, slotlessRows(rows, report), report);
  matchFixtures(listed, house.fixtures, { answers, isRepeat });
  const { fixtures, rooms } = planFixtures(listed, house.rooms, desk);
  const saysImportance = columns.some(({ role }) => role === "important");

  // A doubtful breaker needs no question once a fixture goes onto it, or while its fixture has one.
  const written = [
    ...fixtures,
    ...changes.filter((one) => one.isAccepted).map((one) => one.values),
  ];
  const linkedIds = idsIn(written, "circuitId");
  const awaited = new Set(
    listed.filter((one) => one.question?.answer === null).map((one) => one.circuit),
  );
  const unused = doubtful.filter(({ circuit }) => !linkedIds.has(circuit.id));
  const asked = unused.filter(({ circuit }) => !awaited.has(circuit));
  const questions = questionsAbout(listed, asked, answers);
  const leftOut = new Set(unused.map(({ circuit }) => circuit));
  for (const { circuit, answer } of questions) if (answer === IS_NEW) leftOut.delete(circuit);

  const allCircuits = [...standing.values()].flat().filter((circuit) => !leftOut.has(circuit));
  const circuits = allCircuits.filter(({ isNew }) => isNew);
  settleFeeders({ targets, savedPanels: house.panels, circuits: allCircuits }, panelChoices, desk);

  const panelIds = idsIn(circuits, "panelId");
  const roomIds = idsIn(written, "roomId");
  return {
    panels: targets.map(({ panel }) => panel).filter(({ isNew, id }) => isNew && panelIds.has(id)),
    circuits,
    rooms: rooms.filter(({ id }) => roomIds.has(id)),
    fixtures,
    changes,
    questions,
    importance: saysImportance ? null : askImportance(fixtures, decisions),
    unsettledPanels: unsettled,
    allCircuits,
    alreadyThere: listed.filter(({ saved }) => saved).length,
    ...report.linesFor(rows),
  };
}

export const reportLine = ({ number, cause, leftOut }) =>
  `row ${number}: ${cause}${leftOut ? `. Left out: ${inQuotes(leftOut)}` : ""}`;
