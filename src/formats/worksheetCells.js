import { NUMBERINGS, ODD_EVEN } from "../rules/panel/numbering.js";
import { seatName, seatsOf, slotName } from "../rules/panel/slots.js";
import { typedNumber } from "../rules/records/fields.js";
import { listOf } from "../rules/text/text.js";

// Each reader takes a cleaned cell and returns its value, null for a blank, or throws a RowProblem.

/** Why a row is skipped. Not an Error, since a stack trace for each of 50,000 rows is slow. */
class RowProblem {
  constructor(cause) {
    this.cause = cause;
  }
}

export function skipRow(cause) {
  throw new RowProblem(cause);
}

/** Why the row was skipped. Anything else that was caught is thrown on. */
export function causeOf(caught) {
  if (caught instanceof RowProblem) return caught.cause;
  throw caught;
}

const SHOWN_LENGTH = 40;

export const inQuotes = (text) =>
  `“${text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text}”`;

const DATE = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|^\d{4}-\d|^\d+[/.-]\d+[/.-]\d{4}/i;

export const wrongSlotsCause = (text, panel, place) =>
  `slot ${inQuotes(text)}: a ${place.poles}-pole circuit takes ${listOf(seatsOf(panel, place).map(seatName))}`;

/** `{ startSlot, startHalf, poles, numbering }`. The last two are null unless several slots are named. */
export function readSlot(text) {
  if (!text) skipRow("the slot is blank; every row needs one");
  if (DATE.test(text)) {
    skipRow(`slot ${inQuotes(text)} looks like a date; write the first slot alone, or as 1+3`);
  }
  const parts = text.split(/[/,+&–-]/).map((part) => /^(\d{1,6}) ?([AB]?)$/i.exec(part.trim()));
  if (parts.length > 3 || parts.includes(null)) {
    skipRow(`slot ${inQuotes(text)} is not a slot such as 7, 7A or 1/3`);
  }

  const seats = parts.map(([, slot, half]) => ({ slot: Number(slot), half: half.toUpperCase() }));
  const start = { startSlot: seats[0].slot, startHalf: seats[0].half || null };
  if (start.startSlot === 0) skipRow("slots start at 1");
  if (seats.length === 1) return { ...start, poles: null, numbering: null };

  const place = { ...start, poles: seats.length };
  const written = seats.map(seatName).join("/");
  const numbering = Object.keys(NUMBERINGS).find(
    (one) => slotName({ numbering: one }, place) === written,
  );
  if (!numbering) skipRow(wrongSlotsCause(text, { numbering: ODD_EVEN }, place));
  return { ...place, numbering };
}

/** 1.200 is twelve hundred in much of the world. */
export const mayBeThousands = (digits) => /^[1-9]\d{0,2}\.\d{3}$/.test(digits);

// The thousands of 1 200 and 1.200,5, which can be read only one way.
const CLEAR_GROUPS = /^[1-9]\d{0,2}(( \d{3}){1,2}(?!\d)|(\.\d{3}){1,2}(?=,\d{1,2}(?!\d)))/;

const ungrouped = (text) => text.replace(CLEAR_GROUPS, (digits) => digits.replace(/\D/g, ""));

/** Reads digits with an optional unit. `units` maps each spelling to its power of ten. */
const measure = (column, example, units) => (text, decimalComma) => {
  if (!text) return null;
  const refuse = (why) => skipRow(`${column} ${inQuotes(text)} ${why}`);
  const [, digits = "", exponent = 0, unit] =
    /^([\d.,]+)(?:e([+-]?\d{1,2}))?[ -]?([a-z]*)$/.exec(ungrouped(text.toLowerCase())) ?? [];
  const power = unit ? units.get(unit) : 0;
  const hasDecimalComma = /,\d{1,2}$/.test(digits);
  const value = typedNumber(digits) ?? NaN;
  if (Number.isNaN(value + power) || (hasDecimalComma && !decimalComma)) {
    refuse(`is not a number such as ${example}`);
  }
  const shift = power + Number(exponent);
  if ((shift === 0 && mayBeThousands(digits)) || (decimalComma && /^\d+,\d{3}$/.test(digits))) {
    refuse("could be thousands or a decimal; write it without the separator");
  }
  // Shifted as text, since 1.1 * 1000 is not 1100 in floating point.
  return Number(`${hasDecimalComma ? value : digits.replaceAll(",", "")}e${shift}`);
};

const spelled = (names, power = 0) => names.split(" ").map((name) => [name, power]);

export const readPoles = measure("poles", "1, 2 or 3", new Map(spelled("p pole poles")));

export const readAmps = measure("amps", "20", new Map(spelled("a amp amps")));

const readVolts = measure("voltage", "120 or 240", new Map(spelled("v volt volts")));

const NOMINAL_VOLTS = { 110: 120, 115: 120, 125: 120, 220: 240, 230: 240, 250: 240 };

export function readVoltage(text, decimalComma) {
  const volts = readVolts(text, decimalComma);
  return NOMINAL_VOLTS[volts] ?? volts;
}

const readPower = measure(
  "watts",
  "1200 or 1.2 kW",
  new Map([...spelled("w watt watts"), ...spelled("kw", 3)]),
);

export const readWatts = (text, decimalComma) =>
  /^(\?|n\/a)$/i.test(text) ? null : readPower(text, decimalComma);

export function readImportant(text) {
  if (/^(yes|y|true|1|x)$/i.test(text)) return true;
  if (/^(no|n|false|0|)$/i.test(text)) return false;
  return skipRow(`important ${inQuotes(text)} is not yes or no`);
}
