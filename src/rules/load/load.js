import { sumOf } from "../collections.js";
import { legOf } from "../panel/slots.js";

const HIGH_PERCENT = 80;
const LEG_VOLTS = 120;

/** Half up to one decimal. The nudge keeps a true half, such as 7.25, from landing just below. */
export const toTenth = (value) => Math.round(value * 10 + 1e-9) / 10;

export const percentOf = (current, rating) => toTenth((current / rating) * 100);

export const isHigh = (percent) => percent >= HIGH_PERCENT;

/** `current` is unrounded, for sums; `amps` and the percents are the figures shown. */
export function circuitLoad(circuit, fixtures) {
  const watts = sumOf(fixtures, (fixture) => fixture.watts ?? 0);
  const current = watts / circuit.voltage;
  const percent = percentOf(current, circuit.amps);
  const oneLegPercent = circuit.multiWire ? percentOf(watts / LEG_VOLTS, circuit.amps) : null;
  return {
    watts,
    current,
    amps: toTenth(current),
    percent,
    oneLegPercent,
    high: isHigh(oneLegPercent ?? percent),
    withoutWatts: fixtures.filter((fixture) => fixture.watts === null).length,
  };
}

/** A described panel's watts and unrounded current per leg. Its sub-panels need their totals first. */
export function panelTotals(panel) {
  const totals = { watts: 0, L1: 0, L2: 0, withoutWatts: 0, leftOut: 0, carriesSubPanels: false };
  for (const circuit of panel.circuits) {
    if (circuit.poles === 3) {
      totals.leftOut += 1;
      continue;
    }
    const firstLeg = legOf(panel, circuit.startSlot);
    const secondLeg = firstLeg === "L1" ? "L2" : "L1";
    const { watts, current, withoutWatts } = circuit.load;
    const own = {
      watts,
      withoutWatts,
      leftOut: 0,
      L1: current,
      L2: circuit.poles > 1 ? current : 0,
    };
    for (const part of [own, ...circuit.feeds.map((subPanel) => subPanel.totals)]) {
      totals.watts += part.watts;
      totals.withoutWatts += part.withoutWatts;
      totals.leftOut += part.leftOut;
      totals[firstLeg] += part.L1;
      totals[secondLeg] += part.L2;
    }
    totals.carriesSubPanels ||= circuit.feeds.length > 0;
  }
  return totals;
}
