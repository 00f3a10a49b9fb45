import { groupBy } from "../../rules/collections.js";
import { UNLABELLED } from "../../rules/panel/circuitText.js";
import { hintsAt } from "../../rules/rooms/labelWords.js";
import { nameKey } from "../../rules/text/text.js";
import { polesSaid, startOf } from "./breaker.js";

// Notices rows that bear a saved panel's name, or none, but describe another panel.

// One breaker that differs is an edit.
const FEWEST_DIFFERING = 2;

const isRatedOtherwise = (circuit, { rating }) =>
  (polesSaid(rating) ?? circuit.poles) !== circuit.poles ||
  Boolean(rating.amps && circuit.amps && rating.amps !== circuit.amps);

/** They share no name. Without two labels to compare, a shared word will do if the ratings agree. */
function disagrees(circuit, rows) {
  const label = circuit.label === UNLABELLED ? "" : circuit.label;
  const saved = [label, ...circuit.fixtures.flatMap(({ name, room }) => [name, room?.name])].filter(
    Boolean,
  );
  const savedKeys = new Set(saved.map(nameKey));
  const keys = rows
    .flatMap(({ labelKey, fixture }) => [labelKey, fixture.nameKey, fixture.roomKey])
    .filter(Boolean);
  if (saved.length === 0 || keys.length === 0 || keys.some((key) => savedKeys.has(key)))
    return false;
  return (
    rows.some((row) => (label && row.label) || isRatedOtherwise(circuit, row)) ||
    !hintsAt(label || saved[0], keys.join(" "))
  );
}

/** `{ panel, differing, compared }` if most breakers of `rows` that land on saved ones disagree. */
export function unlikenessTo(panel, rows) {
  // An export is there to be edited, and its rows are asked about one by one.
  if (rows.some(({ wasExported }) => wasExported)) return null;
  const rowsAt = groupBy(rows, ({ place }) => startOf(place));
  const met = panel.circuits.filter((circuit) => rowsAt.has(startOf(circuit)));
  const differing = met.filter((circuit) =>
    disagrees(circuit, rowsAt.get(startOf(circuit))),
  ).length;
  const isUnlike = differing >= FEWEST_DIFFERING && 2 * differing > met.length;
  return isUnlike ? { panel, differing, compared: met.length } : null;
}
