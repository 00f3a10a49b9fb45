import { NUMBERINGS, ODD_EVEN } from "../../rules/panel/numbering.js";
import { seatName, seatsOf, slotName } from "../../rules/panel/slots.js";
import { saysUnknown } from "../../rules/records/measures.js";
import { listOf } from "../../rules/text/text.js";
import { inQuotes } from "./report.js";

const DATE =
  /(^|[^a-z])(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)|^\d{4}-\d|^\d+[/.-]\d+[/.-]\d{4}/i;

const SEPARATOR = /[/,+&–-]|\band\b/i;

// Letters, a number and a half. A spreadsheet may show 7 as 7.0.
const SEAT = /^([a-z]{0,8})[ .#]*(\d{1,6})(?:\.0+)? ?([abtlr]?)$/i;

const HALF_BY_LETTER = { A: "A", T: "A", L: "A", B: "B", R: "B" };

export const wrongSlotsCause = (text, panel, place) =>
  `slot ${inQuotes(text)}: a ${place.poles}-pole circuit takes ${listOf(seatsOf(panel, place).map(seatName))}`;

function seatsIn(text) {
  // The dash of CB-2 joins no slots.
  const parts = text.toUpperCase().replace(/(^|[^A-Z\d])([A-Z]+)-(?=\d)/g, "$1$2");
  const seats = parts.split(SEPARATOR).map((part) => SEAT.exec(part.trim()));
  if (seats.length > 3 || seats.includes(null)) return null;
  const prefix = seats[0][1];
  if (seats.some(([, letters]) => letters && letters !== prefix)) return null;
  return seats.map(([, , slot, half]) => ({
    prefix,
    slot: Number(slot),
    half: HALF_BY_LETTER[half] ?? null,
  }));
}

function misspelling(text, place, [first, second]) {
  if (first.slot === second.slot) {
    return `slot ${inQuotes(text)} names both halves of a tandem; give each its own row`;
  }
  if (/[–-]/.test(text) && place.poles === 2 && second.slot - first.slot > 2) {
    return `slot ${inQuotes(text)} is a range of slots; give each breaker its own row`;
  }
  return wrongSlotsCause(text, { numbering: ODD_EVEN }, place);
}

/**
 * `{ place }`, `{ cause }` if the cell cannot be read, or neither if it names no slot. A place is
 * `{ startSlot, startHalf, poles, numbering, prefix, text }`, with poles and numbering null unless
 * several slots are named.
 */
export function readSlot(text) {
  if (saysUnknown(text)) return {};
  if (DATE.test(text)) {
    return {
      cause: `slot ${inQuotes(text)} looks like a date; write the first slot alone, or as 1+3`,
    };
  }
  const seats = seatsIn(text);
  if (!seats) return { cause: `slot ${inQuotes(text)} is not a slot such as 7, 7A or 1/3` };

  const [{ slot: startSlot, half: startHalf, prefix }] = seats;
  if (startSlot === 0) return { cause: "slots start at 1" };
  const single = { startSlot, startHalf, poles: null, numbering: null, prefix, text };
  if (seats.length === 1) return { place: single };

  const place = { ...single, poles: seats.length };
  const written = seats.map(seatName).join("/");
  const numbering = Object.keys(NUMBERINGS).find(
    (one) => slotName({ numbering: one }, place) === written,
  );
  return numbering
    ? { place: { ...place, numbering } }
    : { cause: misspelling(text, place, seats) };
}
