import { fixtureFields, readFields } from "../rules/records/fields.js";
import { InputError } from "../rules/records/inputError.js";
import { LIMITS } from "../rules/records/limits.js";
import { deviceDefaults } from "../rules/rooms/suggestions.js";
import { cleanLine, cleanText, countOf, nameKey } from "../rules/text/text.js";
import { unguardFormula } from "./csv.js";
import {
  inQuotes,
  readAmps,
  readImportant,
  readPoles,
  readSlot,
  readVoltage,
  readWatts,
  skipRow,
} from "./worksheetCells.js";

// Digits and letters as East Asian keyboards type them.
const FULL_WIDTH = /[\uFF01-\uFF5E]/g;

/** readFields, with a refusal as the reason to skip the row. */
export function rowFields(schema, input) {
  try {
    return readFields(schema, input);
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    const [[field, message]] = Object.entries(error.fields);
    return skipRow(`${field} ${inQuotes(String(input[field]))} is refused. ${message}`);
  }
}

function readName(column, text) {
  if (text.length <= LIMITS.name) return text;
  return skipRow(`${column} ${inQuotes(text)} is longer than ${LIMITS.name} characters`);
}

function readPlace(cell, decimalComma) {
  const place = readSlot(cell("slot"));
  const poles = readPoles(cell("poles"), decimalComma);
  if (place.poles && poles !== null && poles !== place.poles) {
    skipRow(`slot ${inQuotes(cell("slot"))} does not match ${countOf(poles, "pole")}`);
  }
  return { ...place, poles: poles ?? place.poles, slotCell: cell("slot") };
}

/**
 * One row's values from its cells by column, or a RowProblem. A blank rating is null, because what
 * it means depends on the other rows.
 */
export function readRow(cells, decimalComma) {
  const cell = (column) => (cells[column] ? unguardFormula(cleanLine(cells[column])) : "");
  const code = (column) => cell(column).replace(FULL_WIDTH, (letter) => letter.normalize("NFKC"));

  const panel = readName("panel", cell("panel"));
  if (!panel) skipRow("the panel is blank; every row needs one");
  const place = readPlace(code, decimalComma);
  const amps = readAmps(code("amps"), decimalComma);
  const voltage = readVoltage(code("voltage"), decimalComma);
  const room = readName("room", cell("room"));
  const name = readName("fixture", cell("fixture")) || room;
  const watts = readWatts(code("watts"), decimalComma);
  const important = readImportant(code("important"));
  const kind = nameKey(name) === nameKey(room) ? "area" : deviceDefaults(name).kind;

  const label = cell("label");
  const isShortened = label.length > LIMITS.name;
  const notes = [isShortened && label, cells.notes && unguardFormula(cleanText(cells.notes))];

  return {
    panel,
    ...place,
    amps,
    voltage,
    label: isShortened ? `${cleanLine(label.slice(0, LIMITS.name - 1))}…` : label,
    isShortened,
    notes: notes.filter(Boolean).join("\n"),
    room,
    fixture: name ? rowFields(fixtureFields, { name, kind, watts, important }) : null,
    describesFixture: watts !== null || important,
  };
}
