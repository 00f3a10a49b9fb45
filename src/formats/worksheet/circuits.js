import { unique } from "../../rules/collections.js";
import {
  briefAmpsText,
  circuitTitle,
  protectionText,
  UNLABELLED,
} from "../../rules/panel/circuitText.js";
import { canFeed, circuitProblem } from "../../rules/panel/fit.js";
import { slotName } from "../../rules/panel/slots.js";
import { LIMITS } from "../../rules/records/limits.js";
import { cleanText, countOf } from "../../rules/text/text.js";
import { shortened, voltageCell } from "./cells.js";
import { labellingRow, remarkOnLabels } from "./labels.js";

// Fits the file's breakers into a panel: as new circuits, or as changes to saved ones.

/** `saved` with the `texts` that it lacks, as far as there is room. A cut is reported on `row`. */
export function notesWith(saved, texts, row, report) {
  const added = unique(texts).filter((text) => !saved.includes(text));
  const whole = [saved, ...added].filter(Boolean).join("\n");
  if (whole.length <= LIMITS.notes) return whole;
  report.remark(row, `the notes are cut at ${LIMITS.notes} characters`);
  const isFull = saved.endsWith("…") || saved.length >= LIMITS.notes - 1;
  return isFull ? saved : shortened(whole, LIMITS.notes, cleanText);
}

const notesFrom = (rows, saved, report) =>
  notesWith(
    saved,
    rows.map(({ notes }) => notes),
    rows[0],
    report,
  );

const shapeText = (shape) => `${countOf(shape.poles, "pole")}, ${voltageCell(shape)} V`;

function offerDetails(about, breaker, { offer, report }) {
  const { said, rows } = breaker;
  const labelledBy = labellingRow(breaker);
  const saved = about.record;
  const compare = (column, value, isLacking, text) => {
    if (!value || value === saved[column]) return;
    const values = { [column]: value };
    offer(about, column, { from: isLacking ? null : text(saved), to: text(values), values });
  };
  const label = labelledBy?.mark && saved.poles > 1 ? null : labelledBy?.label;
  compare("label", label, saved.label === UNLABELLED, (circuit) => circuit.label);
  compare("amps", said.amps, saved.amps === null, briefAmpsText);
  compare("protection", said.protection, !saved.protection, protectionText);
  compare("notes", notesFrom(rows, saved.notes, report), !saved.notes, ({ notes }) => notes);
}

function reshapeProblem(panel, { saved, shape }, standing) {
  const starved = saved.feeds.find((fed) => !canFeed(shape, fed));
  const cause = starved
    ? `it feeds ${starved.name}, which needs 2 poles`
    : circuitProblem(panel, shape, standing)?.cause;
  return cause && `the saved breaker ${saved.slotName} cannot have ${shapeText(shape)}: ${cause}`;
}

/** Returns why the rows are skipped, if they are. */
function compareWithSaved(panel, breaker, standing, desk) {
  const { saved, shape } = breaker;
  const about = { table: "circuits", record: saved, subject: circuitTitle(saved) };
  if (shapeText(shape) !== shapeText(saved)) {
    const cause = reshapeProblem(panel, breaker, standing);
    if (cause) return cause;
    const { poles, voltage, multiWire } = shape;
    const values = { poles, voltage, multiWire };
    const change = { from: shapeText(saved), to: shapeText(shape), values };
    if (desk.offer(about, "poles and voltage", change)) {
      standing[standing.indexOf(saved)] = { ...saved, ...values };
    }
  }
  offerDetails(about, breaker, desk);
  breaker.circuit = saved;
}

function addCircuit(panel, breaker, standing, { report }) {
  const { shape, said, labelledBy, rows } = breaker;
  const problem = circuitProblem(panel, shape, standing);
  if (problem) return problem.cause;
  const name = slotName(panel, shape);
  breaker.circuit = {
    startSlot: shape.startSlot,
    startHalf: shape.startHalf,
    poles: shape.poles,
    voltage: shape.voltage,
    multiWire: shape.multiWire,
    id: `new circuit ${panel.id} ${name}`,
    isNew: true,
    panel,
    panelId: panel.id,
    slotName: name,
    label: labelledBy?.label ?? UNLABELLED,
    amps: said.amps,
    protection: said.protection,
    notes: notesFrom(rows, "", report),
  };
  standing.push(breaker.circuit);
}

/**
 * Gives each breaker that fits its `circuit`, saved or new, and skips the rows of the others. Returns
 * the panel's circuits as they would stand. Saved ones come first, since a change may free a slot.
 */
export function fitBreakers(panel, breakers, desk) {
  const standing = [...panel.circuits];
  const fit = (breaker, place) => {
    const cause = place(panel, breaker, standing, desk);
    if (cause) for (const row of breaker.rows) desk.report.skip(row, cause);
    remarkOnLabels(breaker, desk.report);
  };
  for (const breaker of breakers) if (breaker.saved) fit(breaker, compareWithSaved);
  for (const breaker of breakers) if (!breaker.saved) fit(breaker, addCircuit);
  return standing;
}
