import { isFeeder } from "../panel/feeders.js";
import { legsIn } from "../panel/numbering.js";
import { voltageNotes } from "../panel/voltage.js";
import { countOf, dotted } from "../text/text.js";
import { hasWatts, supplyLimit, toTenth } from "./load.js";

export const PLANNING_DISCLAIMER =
  "For planning only. These are nameplate sums with everything on at once, not an electrical-code calculation.";

export const POWER_UNITS = { watts: "Watts (W)", kilowatts: "Kilowatts (kW)" };

export const powerText = (watts, units) =>
  units === "kilowatts" ? `${Number((watts / 1000).toFixed(4))} kW` : `${toTenth(watts)} W`;

export const currentText = (current) => `${toTenth(current).toFixed(1)} A`;

export const percentText = (percent) => `${percent.toFixed(1)}%`;

/** Takes a circuit's load or a panel's totals. */
export const atLeast = ({ withoutWatts, bare }, figure) =>
  withoutWatts + bare > 0 ? `at least ${figure}` : figure;

export const withoutWattsText = ({ withoutWatts, bare }) =>
  dotted(
    withoutWatts > 0 && `${countOf(withoutWatts, "fixture")} without watts`,
    bare > 0 && `${countOf(bare, "circuit")} with nothing linked`,
  ) || null;

export const NO_WATTS = "No watts recorded";

export const loadText = (load, units) =>
  hasWatts(load)
    ? atLeast(load, dotted(powerText(load.watts, units), currentText(load.amps)))
    : NO_WATTS;

/** What goes under a circuit's figures. */
export const loadNotes = (circuit, units) =>
  [
    ...circuit.feeds.map((panel) => `Feeds ${panel.name}: ${totalsText(panel, units)}`),
    hasWatts(circuit.load) &&
      isFeeder(circuit) &&
      "These figures include what it feeds. The amps are those of its busier leg.",
    hasWatts(circuit.load) &&
      circuit.amps === null &&
      "Its amps are unknown, so there is no percent.",
    ...voltageNotes(circuit),
  ].filter(Boolean);

export function oneLegText({ mostOnOneLeg, oneLegPercent, high }) {
  if (mostOnOneLeg === null) return null;
  const most = oneLegPercent === null ? currentText(mostOnOneLeg) : percentText(oneLegPercent);
  return `up to ${most} on one leg${high ? ", High" : ""}`;
}

/** What stands in for the totals when there are none. 3-pole circuits may have watts all the same. */
export const noTotalsText = ({ carried }) => (hasWatts(carried) ? "No leg totals" : NO_WATTS);

export function totalsText(panel, units) {
  const { totals } = panel;
  if (!hasWatts(totals)) return noTotalsText(panel);
  const legs = legsIn(panel).map((leg) => `${leg} ${currentText(totals[leg])}`);
  return atLeast(totals, dotted(powerText(totals.watts, units), ...legs));
}

export function totalsNotes(panel, { withBars = true } = {}) {
  const { carriesSubPanels, leftOut, multiWire } = panel.totals;
  const hasFigures = hasWatts(panel.totals);
  const limit = supplyLimit(panel);
  return [
    hasFigures &&
      withBars &&
      !limit &&
      legsIn(panel).length > 1 &&
      `${panel.feeder ? "Its feeder’s amps are unknown" : "No rating is recorded for this panel"}, so a full bar is only its busier leg.`,
    hasFigures &&
      multiWire > 0 &&
      "Multi-wire circuits are counted as evenly split between the legs.",
    hasFigures &&
      limit &&
      !panel.feeder &&
      "A home’s nameplates usually add up to more than its main, since they do not all run at once.",
    hasFigures &&
      carriesSubPanels &&
      "Sub-panels are included leg for leg, with their L1 assumed on the feeder’s first slot.",
    leftOut > 0 && `Left out: ${countOf(leftOut, "3-pole circuit")} and anything fed from there.`,
  ].filter(Boolean);
}
