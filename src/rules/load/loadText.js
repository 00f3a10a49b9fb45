import { legsIn } from "../panel/slots.js";
import { countOf, dotted } from "../text/text.js";
import { toTenth } from "./load.js";

export const PLANNING_DISCLAIMER =
  "For planning only. These are nameplate sums with everything on at once, not an electrical-code calculation.";

export const POWER_UNITS = { watts: "Watts (W)", kilowatts: "Kilowatts (kW)" };

export const powerText = (watts, units) =>
  units === "kilowatts" ? `${Number((watts / 1000).toFixed(4))} kW` : `${toTenth(watts)} W`;

export const currentText = (current) => `${toTenth(current).toFixed(1)} A`;

export const percentText = (percent) => `${percent.toFixed(1)}%`;

/** Takes a circuit's load or a panel's totals. */
export const atLeast = ({ withoutWatts }, figure) =>
  withoutWatts > 0 ? `at least ${figure}` : figure;

export const withoutWattsText = ({ withoutWatts }) =>
  withoutWatts > 0 ? `${countOf(withoutWatts, "fixture")} without watts` : null;

export const loadText = (load, units) =>
  atLeast(load, dotted(powerText(load.watts, units), currentText(load.current)));

export const oneLegText = ({ oneLegPercent, high }) =>
  oneLegPercent === null
    ? null
    : `up to ${percentText(oneLegPercent)} on one leg${high ? ", High" : ""}`;

export const totalsText = (panel, units) =>
  atLeast(
    panel.totals,
    dotted(
      powerText(panel.totals.watts, units),
      ...legsIn(panel).map((leg) => `${leg} ${currentText(panel.totals[leg])}`),
    ),
  );

export const totalsNotes = ({ carriesSubPanels, leftOut }) =>
  [
    carriesSubPanels &&
      "Sub-panels are included leg for leg, with their L1 assumed on the feeder’s first slot.",
    leftOut > 0 && `Left out: ${countOf(leftOut, "3-pole circuit")} and anything fed from there.`,
  ].filter(Boolean);
