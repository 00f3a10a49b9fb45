import { groupBy, sortBy } from "../collections.js";
import { isOld, lostPower, stayedOn } from "../evidence/observations.js";
import { WORST_FIRST } from "../evidence/status.js";
import { STATUS_NAMES, statusQualifier } from "../evidence/statusText.js";
import { ampsText, panelTitle } from "../panel/circuitText.js";
import { withCircuitsBelow } from "../panel/feeders.js";
import { listOf } from "../text/text.js";

const NOWHERE = "no room recorded";

/** Observed once something on the sub-panel lost power with its feeder off, and nothing stayed on. */
function feedStatus(feeder, subPanel) {
  if (feeder.observations.length === 0) return "unverified";
  const below = subPanel.circuits
    .flatMap(withCircuitsBelow)
    .flatMap(({ fixtures, alsoCuts }) => [...fixtures, ...alsoCuts]);
  const ids = new Set(below.map(({ id }) => id));
  const seen = feeder.observations.filter(({ fixtureId }) => ids.has(fixtureId));
  const isShown = seen.some((one) => lostPower(one) && !isOld(one, feeder)) && !seen.some(stayedOn);
  return isShown ? "observed" : "unverified";
}

/**
 * The lines that leave a circuit on the map, for the drawing and the Text view alike. One to a
 * sub-panel has that panel's id as its `key`. A circuit without any gets one, with a null `key`,
 * that ends nowhere.
 */
export function linesOf(circuit) {
  const feeds = circuit.feeds.map((panel) => ({
    key: panel.id,
    name: panelTitle(panel),
    status: feedStatus(circuit, panel),
    isPanel: true,
  }));
  const lines = [...feeds, ...circuit.paths];
  return lines.length > 0 ? lines : [{ key: null, name: NOWHERE, status: circuit.status }];
}

function statusWord(line) {
  const qualifier = statusQualifier(line);
  return `${STATUS_NAMES[line.status].toLowerCase()}${qualifier ? ` (${qualifier})` : ""}`;
}

/** "Slot 7, Kitchen counters, 20 A → Kitchen: observed; Dining: conflict" */
export function circuitPathsText(circuit) {
  const ends = linesOf(circuit).map((line) => `${line.name}: ${statusWord(line)}`);
  return `Slot ${circuit.slotName}, ${circuit.label}, ${ampsText(circuit)} → ${ends.join("; ")}`;
}

/**
 * "Kitchen ← conflict: slot 9; observed: slots 7 and 11", worst first.
 * Null when no circuit of the panel leads there.
 */
export function placePathsText(panel, placeKey) {
  const arriving = panel.circuits.flatMap((circuit) =>
    linesOf(circuit)
      .filter(({ key }) => key === placeKey)
      .map((path) => ({ circuit, path })),
  );
  if (arriving.length === 0) return null;
  const worstFirst = sortBy(arriving, ({ path }) => WORST_FIRST.indexOf(path.status));
  const starts = [...groupBy(worstFirst, ({ path }) => statusWord(path))].map(([status, alike]) => {
    const slots = alike.map(({ circuit }) => circuit.slotName);
    return `${status}: ${slots.length > 1 ? "slots" : "slot"} ${listOf(slots)}`;
  });
  return `${arriving[0].path.name} ← ${starts.join("; ")}`;
}
