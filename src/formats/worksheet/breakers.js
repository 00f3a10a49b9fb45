import { groupBy, sortBy } from "../../rules/collections.js";
import { UNLABELLED } from "../../rules/panel/circuitText.js";
import { countsDownColumns } from "../../rules/panel/numbering.js";
import { inSlotOrder, seatName, seatsOf, slotName } from "../../rules/panel/slots.js";
import { nameKey } from "../../rules/text/text.js";
import { continuesSkipped, polesSaid, shapeOf, startBreaker, startOf, takeRow } from "./breaker.js";
import { inQuotes } from "./report.js";

// Gathers a panel's rows into breakers, among them those written on one row for each pole.

// Below this, the same label on neighbouring slots is usually two breakers.
const TWO_POLE_AMPS = 25;

const placeWith = ({ startSlot, startHalf }, poles) => ({ startSlot, startHalf, poles });

const firstRowOf = ({ labelledBy, rows, refused }) => labelledBy ?? rows[0] ?? refused;

function labelKeyOf(breaker) {
  const savedLabel = breaker.saved?.label ?? UNLABELLED;
  return firstRowOf(breaker)?.labelKey || (savedLabel === UNLABELLED ? "" : nameKey(savedLabel));
}

const isSameFixture = (first, again) =>
  first &&
  (!again.roomKey || again.roomKey === first.roomKey) &&
  (again.nameKey === first.nameKey || again.kind === "area");

/** By its label or, where neither has one, by its fixture. */
function repeats(breaker, { labelKey, fixture }) {
  if (labelKey || labelKeyOf(breaker)) return labelKey === labelKeyOf(breaker);
  const first = firstRowOf(breaker)?.fixture;
  return Boolean(fixture) && fixture.kind !== "area" && Boolean(isSameFixture(first, fixture));
}

/** "Dryer (cont.)" continues the dryer, and no other breaker. */
const isMarkedFor = (breaker, { mark }) =>
  Boolean(mark) &&
  [labelKeyOf(breaker), firstRowOf(breaker)?.fixture.nameKey].some((key) => key?.includes(mark.of));

const namesNothing = ({ label, fixture }) => !label && !fixture;

const belongsTo = (breaker, row) =>
  !row.place.poles && (isMarkedFor(breaker, row) || namesNothing(row) || repeats(breaker, row));

/** Whether a row on the next slot makes two poles of a breaker that gives none. */
function showsSecondPole(breaker, row) {
  if (row.place.poles || row.rating.poles === 1 || breaker.startHalf) return false;
  const isRightBelow = row.above?.place?.startSlot === breaker.startSlot;
  if (isMarkedFor(breaker, row) && (isRightBelow || !row.mark.isDitto)) return true;
  const amps = breaker.said.amps ?? breaker.refused?.rating.amps ?? row.rating.amps;
  return repeats(breaker, row) && amps >= TWO_POLE_AMPS && (row.rating.amps ?? amps) === amps;
}

/** Moves the rows that belong to `breaker` out of `rows`, which name one of its later poles. */
function takeLaterPole(panel, breaker, rows, report) {
  const own = [];
  let isBelow = false;
  const left = rows.filter((row) => {
    // Further fixtures of that pole may leave the label blank.
    isBelow = belongsTo(breaker, row) || (isBelow && !row.label && Boolean(labelKeyOf(breaker)));
    if (isBelow) own.push(row);
    return !isBelow;
  });
  const isRefused = breaker.rows.length === 0 && breaker.refused;
  const unrepeated = breaker.rows.filter(({ fixture }) => fixture);
  for (const row of own) {
    if (isRefused) report.skip(row, row.cause ?? continuesSkipped(breaker.refused));
    if (isRefused || !takeRow(panel, breaker, row, report) || !row.fixture) continue;
    const at = unrepeated.findIndex((first) => isSameFixture(first.fixture, row.fixture));
    const first = at >= 0 ? unrepeated.splice(at, 1)[0] : null;
    if (first || row.fixture.isMark) breaker.repeated.set(row, first);
    if (first)
      report.remark(row, `${inQuotes(first.fixture.name)} of row ${first.number} is counted once`);
  }
  return left;
}

/** The poles of a breaker for which its rows give none, going by the row on its second slot. */
function polesBySecondRow(panel, breaker, waiting, report) {
  const { rows, refused } = breaker;
  const pair = placeWith(breaker, 2);
  const seat = seatName(seatsOf(panel, pair)[1]);
  const [next] = waiting.get(seat) ?? [];
  if (!next || !firstRowOf(breaker)) return null;
  // Where its poles could not be read, it may be a pair.
  if (rows.length === 0) return refused.rating.cause || showsSecondPole(breaker, next) ? 2 : null;
  if (!showsSecondPole(breaker, next)) {
    if (
      !breaker.saved &&
      breaker.said.amps >= TWO_POLE_AMPS &&
      namesNothing(next) &&
      !next.rating.poles
    ) {
      const advice = `if it is the second pole of row ${rows[0].number}, write ${seatsOf(panel, pair).map(seatName).join("+")} there`;
      report.remark(next, `slot ${seat} is read as a breaker of its own; ${advice}`);
    }
    return null;
  }

  const both = `rows ${rows[0].number} and ${next.number}`;
  report.remark(next, `${both} are read as one 2-pole breaker, ${slotName(panel, pair)}`);
  return 2;
}

function settlePoles(panel, breaker, waiting, report) {
  const { rows, refused, said, saved } = breaker;
  const poles =
    polesSaid(rows.length > 0 || !refused ? said : refused.rating) ??
    polesBySecondRow(panel, breaker, waiting, report) ??
    saved?.poles ??
    1;
  if (said.poles !== poles) breaker.said = { ...said, poles };
  return poles;
}

/** Under the other numbering these two would be one breaker, which only the user can know. */
function remarkOnNeighbours(panel, breakers, report) {
  if (!panel.isNew || countsDownColumns(panel)) return;
  breakers.forEach((breaker, index) => {
    const before = breakers[index - 1];
    const [row] = breaker.rows;
    if (before?.startSlot !== breaker.startSlot - 1 || row.wasExported) return;
    if (!(before.said.amps >= TWO_POLE_AMPS || row.mark) || !showsSecondPole(before, row)) return;
    report.remark(
      row,
      `slots ${before.startSlot} and ${breaker.startSlot} are read as two breakers; if they are one, number ${panel.name} down each column`,
    );
  });
}

/**
 * The breakers that a panel's rows describe, in the file's order, each with its `shape`. `repeated`
 * maps a row whose fixture is not another one to the row that first named it.
 */
export function gatherBreakers(panel, rows, report) {
  const waiting = groupBy(rows, ({ place }) => startOf(place));
  const savedAt = new Map(panel.circuits.map((circuit) => [startOf(circuit), circuit]));
  const places = new Map(savedAt);
  for (const [start, [{ place }]] of waiting) places.set(start, place);

  const breakers = [];
  for (const place of inSlotOrder([...places.values()])) {
    const start = startOf(place);
    const breaker = startBreaker(place, savedAt.get(start));
    for (const row of waiting.get(start) ?? []) takeRow(panel, breaker, row, report);
    if (!firstRowOf(breaker) && !breaker.saved) continue;

    const poles = settlePoles(panel, breaker, waiting, report);
    for (const seat of poles > 1
      ? seatsOf(panel, placeWith(place, poles)).slice(1).map(seatName)
      : []) {
      if (!waiting.has(seat)) continue;
      waiting.set(seat, takeLaterPole(panel, breaker, waiting.get(seat), report));
    }
    breaker.shape = shapeOf(breaker, breaker.said, breaker.saved);
    if (breaker.rows.length > 0) breakers.push(breaker);
  }
  remarkOnNeighbours(panel, breakers, report);
  return sortBy(breakers, (breaker) => breaker.rows[0].number);
}
