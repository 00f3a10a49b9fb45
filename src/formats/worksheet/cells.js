import * as v from "valibot";

import { fixtureFields, circuitFields } from "../../rules/records/fields.js";
import { readMeasure, saysUnknown, unitsOf, WATT_UNITS } from "../../rules/records/measures.js";
import { cleanLine } from "../../rules/text/text.js";
import { inQuotes } from "./report.js";

// Each reader takes a cleaned cell and returns what it says. With a `cause` its row is skipped, and
// with a `remark` the row is listed as adjusted.

/** 1.200 is twelve hundred in much of the world. */
export const mayBeThousands = (digits) => /^[1-9]\d{0,2}\.\d{3}$/.test(digits);

/** `{ value }`, or `{ doubt }` to say why there is none. */
function numberIn(text, units, example, decimalComma) {
  const { value, digits, shift } = readMeasure(text, units);
  if (Number.isNaN(value) || (!decimalComma && /,\d{1,2}$/.test(digits))) {
    return { doubt: `is not a number such as ${example}` };
  }
  const isTwoWays =
    (shift === 0 && mayBeThousands(digits)) || (decimalComma && /^\d+,\d{3}$/.test(digits));
  return isTwoWays ? { doubt: "could be thousands or a decimal" } : { value };
}

/** An optional number, held to its field's own limits. */
function optionalNumber(name, field, text, { value, doubt }) {
  if (!doubt && v.is(field, value)) return { [name]: value };
  return { remark: `${name} ${inQuotes(text)} ${doubt ?? "is out of range"}, and is left unknown` };
}

const POLES_BY_WORD = { single: 1, sp: 1, one: 1, double: 2, dp: 2, two: 2, triple: 3, three: 3 };

const polesOf = (word) => POLES_BY_WORD[word.toLowerCase()] ?? Number(word);

export function readPoles(text) {
  if (saysUnknown(text)) return {};
  const poles = polesOf(text.replace(/[ -]?poles?$|(\d) ?-?p$/i, "$1"));
  if ([1, 2, 3].includes(poles)) return { poles };
  return { cause: `poles ${inQuotes(text)} cannot be read; a breaker has 1, 2 or 3 poles` };
}

const VOLT_UNITS = new Map(unitsOf("v vac volt volts"));
const NOMINAL_VOLTS = { 110: 120, 115: 120, 125: 120, 220: 240, 230: 240, 250: 240 };

/** `120/240` is a pair that feeds 120 V loads. */
export function readVoltage(text) {
  if (saysUnknown(text)) return {};
  const volts = text
    .split("/")
    .map((part) => readMeasure(part.trim(), VOLT_UNITS).value)
    .map((value) => NOMINAL_VOLTS[value] ?? value);
  const multiWire = volts.length === 2 && Math.min(...volts) === 120 && volts[0] !== volts[1];
  if (volts.includes(NaN) || (volts.length > 1 && !multiWire)) {
    return { cause: `voltage ${inQuotes(text)} is not a number such as 120, 240 or 120/240` };
  }
  return { voltage: Math.max(...volts), multiWire };
}

export const voltageCell = ({ voltage, multiWire }) => `${multiWire ? "120/" : ""}${voltage}`;

const POLE_WORDS =
  /(?<![\d.])([123]) ?-?p(?:oles?)?\b|\b(single|double|triple|sp|dp)(?:[ -]?pole)?\b/i;
const VOLT_WORDS = /(?:120\/)?\d{3} ?v(?:olts?)?\b/i;
const GROUND_FAULT = /\b(gfci?|gfi|gf|dual[ -]function)\b/i;
const ARC_FAULT = /\b(c?afci?|afi|af|dual[ -]function)\b/i;

/** What the words on a handle say, as in "2-pole GFCI". */
export function readBreakerType(text) {
  const [, digit, word] = POLE_WORDS.exec(text) ?? [];
  const [volts] = VOLT_WORDS.exec(text) ?? [];
  const kinds = [GROUND_FAULT.test(text) && "gfci", ARC_FAULT.test(text) && "afci"].filter(Boolean);
  return {
    ...((digit || word) && { poles: polesOf(digit ?? word) }),
    ...(volts && readVoltage(volts)),
    ...(kinds.length > 0 && { protection: kinds.length > 1 ? "both" : kinds[0] }),
  };
}

const AMP_UNITS = new Map(unitsOf("a amp amps ampere amperes"));

export function readAmps(text, { decimalComma } = {}) {
  const type = readBreakerType(text);
  const rest = [POLE_WORDS, VOLT_WORDS, GROUND_FAULT, ARC_FAULT]
    .reduce((left, words) => left.replace(words, " "), text)
    .replace(/^[\s/,(]+|[\s/,+()-]+$/g, "");
  if (saysUnknown(rest)) return type;
  const number = numberIn(rest, AMP_UNITS, "20", decimalComma);
  if (number.value === 0) return type;
  return { ...type, ...optionalNumber("amps", circuitFields.entries.amps, text, number) };
}

const SMALLEST_BREAKER = 10;

/** What readAmps gave, without amps that are more likely what a device draws. */
export function asBreakerAmps(cell) {
  const { amps } = cell;
  if (amps === undefined || (amps >= SMALLEST_BREAKER && Number.isInteger(amps))) return cell;
  const remark = `${amps} A is not a usual breaker size, and the amps are left unknown`;
  return { ...cell, amps: null, remark };
}

export function readWatts(text, { decimalComma, title = "" } = {}) {
  if (saysUnknown(text)) return {};
  const withUnit = /\bkw\b/i.test(title) && /\d$/.test(text) ? `${text} kW` : text;
  const number = numberIn(withUnit, WATT_UNITS, "1200 or 1.2 kW", decimalComma);
  return optionalNumber("watts", fixtureFields.entries.watts, text, number);
}

/** A blank says nothing, so that it cannot take the mark off a saved fixture. */
export function readImportant(text) {
  if (/^[-–—]*$/.test(text)) return {};
  if (/^(no|n|false|0)$/i.test(text)) return { important: false };
  if (/^(yes|y|true|1|x)$/i.test(text)) return { important: true };
  return {
    important: true,
    remark: `important ${inQuotes(text)} is not yes or no, and counts as yes`,
  };
}

export const shortened = (text, length, clean = cleanLine) =>
  text.length > length ? `${clean(text.slice(0, length - 1))}…` : text;
