import { UNLABELLED } from "../../rules/panel/circuitText.js";
import { LIMITS } from "../../rules/records/limits.js";
import { saysUnknown } from "../../rules/records/measures.js";
import { isSpareLabel } from "../../rules/rooms/labelWords.js";
import { deviceDefaults } from "../../rules/rooms/suggestions.js";
import { cleanLine, cleanText, countOf, nameKey } from "../../rules/text/text.js";
import { unguardFormula } from "../csv.js";
import {
  asBreakerAmps,
  readAmps,
  readBreakerType,
  readImportant,
  readPoles,
  readVoltage,
  readWatts,
  shortened,
} from "./cells.js";
import { inQuotes } from "./report.js";
import { readSlot } from "./slotCell.js";

// Digits and letters as East Asian keyboards type them.
const FULL_WIDTH = /[\uFF01-\uFF5E]/g;

const code = (read) => (text, context) =>
  read(
    text.replace(FULL_WIDTH, (letter) => letter.normalize("NFKC")),
    context,
  );

// A mark that a row is another pole of a breaker. A ditto says so only right below that breaker.
const CONTINUED = /\bcont(['’]?d|inued|inuation)?\b|\b(2nd|second) (pole|leg)\b/i;
const DITTO = /^\(?(["“”〃↑^]+|''|ditto|same|(see|same as|as) above)\)?$/i;

/** `{ isDitto, of }`, where `of` is the key of the words that are continued, if there are any. */
function markIn(text) {
  if (DITTO.test(text)) return { isDitto: true, of: "" };
  if (!CONTINUED.test(text)) return null;
  return { of: nameKey(text.replace(CONTINUED, "").replace(/^[\s().,:–-]+|[\s().,:–-]+$/g, "")) };
}

function readName(text, { role }) {
  const name = shortened(text, LIMITS.name);
  const cut = name !== text && {
    whole: text,
    remark: `the ${role} is shortened to ${LIMITS.name} characters and kept whole in the notes`,
  };
  return { name, key: nameKey(name), isVoid: saysUnknown(text), mark: markIn(text), ...cut };
}

const readDevice = (text, column) => ({
  ...readName(text, column),
  kind: deviceDefaults(text).kind,
});

const NO_NAME = readName("", {});

const READERS = {
  panel: readName,
  slot: code(readSlot),
  poles: code(readPoles),
  amps: code(readAmps),
  "breaker type": code(readBreakerType),
  voltage: code(readVoltage),
  label: readDevice,
  room: readName,
  fixture: readDevice,
  watts: code(readWatts),
  important: code(readImportant),
  notes: (text) => ({ text }),
  "fed by": (text) => ({ text: saysUnknown(text) ? "" : text }),
  status: (text) => ({ isWritten: /^(observed|unverified|conflict)$/i.test(text) }),
};

/** Reads a role's cell from a line's cells. Values repeat, so each is read once. */
function cellReader(role, column, decimalComma) {
  const clean = role === "notes" ? cleanText : cleanLine;
  const context = { ...column, role, decimalComma };
  const known = new Map();
  return (cells) => {
    const cell = (column && cells[column.index]) ?? "";
    let read = known.get(cell);
    if (!read) known.set(cell, (read = READERS[role](unguardFormula(clean(cell)), context)));
    return read;
  };
}

function ratingOf({ slot, poles, voltage, "breaker type": type }, amps) {
  const counts = [slot.place?.poles, poles.poles, amps.poles, type.poles].filter(Boolean);
  const other = counts.find((count) => count !== counts[0]);
  const source = slot.place?.poles
    ? `slot ${inQuotes(slot.place.text)}`
    : countOf(counts[0], "pole");
  const volts = [voltage, amps, type].find((cell) => cell.voltage !== undefined);
  return {
    poles: counts[0] ?? null,
    amps: amps.amps ?? null,
    voltage: volts?.voltage ?? null,
    multiWire: volts?.multiWire ?? false,
    protection: amps.protection ?? type.protection ?? null,
    cause: other
      ? `${source} does not match ${countOf(other, "pole")}`
      : (poles.cause ?? voltage.cause),
  };
}

const lines = (...texts) => texts.filter(Boolean).join("\n");

/** `[label, room, fixture]`. A bare "Spare" among the fixtures is what the breaker is labelled. */
function namesIn(cells) {
  const [label, room, fixture] = [cells.label, cells.room, cells.fixture].map((cell) =>
    cell.isVoid ? NO_NAME : cell,
  );
  const isSpare =
    !label.name && !room.name && isSpareLabel(fixture.name) && !fixture.name.includes(" ");
  return isSpare ? [fixture, room, NO_NAME] : [label, room, fixture];
}

const fixtureNamed = (subject, room, { watts, important }, wasExported) => ({
  name: subject.name,
  nameKey: subject.key,
  room: room.name,
  roomKey: room.key,
  kind: subject.key === room.key ? "area" : subject.kind,
  watts: watts.watts ?? null,
  important: important.important ?? null,
  note: lines(subject !== room && subject.whole, room.whole),
  isMark: !wasExported && Boolean(subject.mark),
});

const WITHOUT_SLOT = "; with ? as its slot it is added without a breaker";

/** `labelAsFixture` is for a row that names no fixture, should its breaker have another label. */
function rowFrom(cells) {
  const { slot, watts, important } = cells;
  // What the app wrote is exact: there a fixture may really be called "?" or "ditto".
  const wasExported = cells.status.isWritten;
  const [label, room, fixture] = wasExported
    ? [cells.label, cells.room, cells.fixture]
    : namesIn(cells);
  const amps = wasExported ? cells.amps : asBreakerAmps(cells.amps);
  const subject = fixture.name ? fixture : room;
  const rating = ratingOf(cells, amps);
  const isLabelled = label.name && label.name !== UNLABELLED;
  return {
    panel: cells.panel,
    place: slot.place ?? null,
    rating,
    cause: slot.cause ? slot.cause + (subject.name && WITHOUT_SLOT) : slot.place && rating.cause,
    name: fixture.name || label.name || room.name,
    label: isLabelled ? label.name : "",
    labelKey: isLabelled ? label.key : "",
    mark: wasExported ? null : (label.mark ?? subject.mark),
    notes: lines(cells.panel.whole, label.whole, cells.notes.text),
    fedBy: cells["fed by"].text,
    wasExported,
    fixture: subject.name && fixtureNamed(subject, room, cells, wasExported),
    labelAsFixture:
      isLabelled && !fixture.name && !wasExported && fixtureNamed(label, room, cells, false),
    hasFixtureDetails: Boolean(watts.watts || important.important),
    remarks: [cells.panel, amps, label, room, fixture, watts, important]
      .map(({ remark }) => remark)
      .filter(Boolean),
  };
}

/**
 * A function from a line's cells to the row that `columns`, by role, make of them. What a row leaves
 * blank is null or empty, because its meaning depends on the other rows.
 */
export function rowReader(columns, decimalComma) {
  const readers = Object.keys(READERS).map((role) => ({
    role,
    read: cellReader(role, columns[role], decimalComma),
  }));
  const cells = {};
  return (line) => {
    for (const { role, read } of readers) cells[role] = read(line);
    return rowFrom(cells);
  };
}
