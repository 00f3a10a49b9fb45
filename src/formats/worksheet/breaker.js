import { circuitProblem } from "../../rules/panel/fit.js";
import { seatName, startSeat } from "../../rules/panel/slots.js";
import { defaultVoltage } from "../../rules/panel/voltage.js";
import { voltageCell } from "./cells.js";
import { wrongSlotsCause } from "./slotCell.js";

// A breaker gathers what the file's rows say about one start slot.

const NOTHING_SAID = { poles: null, amps: null, voltage: null, multiWire: false, protection: null };

export const startOf = (place) => seatName(startSeat(place));

/** `saved` is the circuit that starts at this place, if there is one. */
export const startBreaker = ({ startSlot, startHalf }, saved) => ({
  startSlot,
  startHalf,
  saved,
  said: NOTHING_SAID,
  rows: [],
  repeated: new Map(),
  ratedBy: null,
  labelledBy: null,
  refused: null,
});

export const polesSaid = ({ poles, voltage, multiWire }) =>
  poles ?? (voltage === 240 || multiWire ? 2 : null);

/**
 * Place, poles and voltage. What the rows leave blank is as `saved`, or else the default. Rows are
 * judged without `saved`, so that a file reads the same before and after it is imported.
 */
export function shapeOf({ startSlot, startHalf }, said, saved) {
  const poles = polesSaid(said) ?? saved?.poles ?? 1;
  const usual = saved?.poles === poles ? saved : { voltage: defaultVoltage(poles) };
  const feeds120 = poles === 2 && said.voltage === 120;
  return {
    id: saved?.id,
    startSlot,
    startHalf,
    poles,
    voltage: feeds120 ? usual.voltage : (said.voltage ?? usual.voltage),
    multiWire: feeds120 || Boolean(said.voltage === null ? usual.multiWire : said.multiWire),
  };
}

const saysRating = ({ poles, amps, voltage }) =>
  poles !== null || amps !== null || voltage !== null;

function disagreement(breaker, rating) {
  const { said, ratedBy } = breaker;
  const shape = shapeOf(breaker, said);
  const own = shapeOf(breaker, { ...rating, poles: polesSaid(rating) ?? shape.poles });
  const against = (what, mine, theirs) =>
    `${what} with row ${ratedBy.number} (${mine}, not ${theirs})`;

  if (own.poles !== shape.poles) return against("poles disagree", own.poles, shape.poles);
  if (rating.amps && said.amps && rating.amps !== said.amps) {
    return against("amps disagree", rating.amps, said.amps);
  }
  return rating.voltage !== null && voltageCell(own) !== voltageCell(shape)
    ? against("voltage disagrees", voltageCell(rating), voltageCell(shape))
    : null;
}

const joined = (said, rating) => ({
  poles: said.poles ?? rating.poles,
  amps: said.amps ?? rating.amps,
  voltage: said.voltage ?? rating.voltage,
  multiWire: said.multiWire || rating.multiWire,
  protection:
    said.protection && rating.protection && said.protection !== rating.protection
      ? "both"
      : (said.protection ?? rating.protection),
});

export const continuesSkipped = ({ number }) => `it continues row ${number}, which is skipped`;

function rowProblem(panel, breaker, { place, rating, cause, labelKey }) {
  if (cause) return cause;
  if (place.numbering && place.numbering !== panel.numbering) {
    return wrongSlotsCause(place.text, panel, place);
  }
  const { ratedBy, refused, said } = breaker;
  if (ratedBy) return disagreement(breaker, rating);
  // Or what continues a refused 2-pole breaker would become a 1-pole one.
  const leavesShapeOpen = rating.poles === null && rating.voltage === null;
  const isSameBreaker = !labelKey || labelKey === refused?.labelKey;
  const problem = circuitProblem(panel, shapeOf(breaker, joined(said, rating)), []);
  if (!problem && refused && leavesShapeOpen && isSameBreaker) return continuesSkipped(refused);
  return problem?.cause;
}

/** Adds a row to the breaker, or reports why it is skipped. Returns whether it was added. */
export function takeRow(panel, breaker, row, report) {
  const cause = rowProblem(panel, breaker, row);
  if (cause) {
    if (breaker.rows.length === 0) breaker.refused ??= row;
    report.skip(row, cause);
    return false;
  }
  breaker.said = joined(breaker.said, row.rating);
  breaker.rows.push(row);
  if (saysRating(row.rating)) breaker.ratedBy ??= row;
  if (row.label && !(row.mark && breaker.rows.length > 1)) breaker.labelledBy ??= row;
  return true;
}
