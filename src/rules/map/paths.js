import { groupBy, sortBy } from "../collections.js";
import { WORST_FIRST } from "../evidence/status.js";
import { STATUS_NAMES } from "../evidence/statusText.js";
import { listOf } from "../text/text.js";

const NOWHERE = "no room recorded";

/**
 * The lines that leave a circuit on the map, for the drawing and the Text view alike. A circuit
 * without paths gets one line, with a null `key`, that ends nowhere.
 */
export const linesOf = ({ paths, status }) =>
  paths.length > 0 ? paths : [{ key: null, name: NOWHERE, status }];

const statusWord = ({ status, reason }) =>
  `${STATUS_NAMES[status].toLowerCase()}${reason === "shared_room" ? " (shared room)" : ""}`;

/** "Slot 7, Kitchen counters, 20 A → Kitchen: observed; Dining: conflict" */
export function circuitPathsText(circuit) {
  const ends = linesOf(circuit).map((line) => `${line.name}: ${statusWord(line)}`);
  return `Slot ${circuit.slotName}, ${circuit.label}, ${circuit.amps} A → ${ends.join("; ")}`;
}

/**
 * "Kitchen ← conflict: slot 9; observed: slots 7 and 11", worst first.
 * Null when no circuit of the panel leads there.
 */
export function placePathsText(panel, placeKey) {
  const arriving = panel.circuits.flatMap((circuit) =>
    circuit.paths.filter(({ key }) => key === placeKey).map((path) => ({ circuit, path })),
  );
  if (arriving.length === 0) return null;
  const worstFirst = sortBy(arriving, ({ path }) => WORST_FIRST.indexOf(path.status));
  const starts = [...groupBy(worstFirst, ({ path }) => statusWord(path))].map(([status, alike]) => {
    const slots = alike.map(({ circuit }) => circuit.slotName);
    return `${status}: ${slots.length > 1 ? "slots" : "slot"} ${listOf(slots)}`;
  });
  return `${arriving[0].path.name} ← ${starts.join("; ")}`;
}
