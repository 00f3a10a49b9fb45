import { sortBy, sumOf } from "../collections.js";
import { cutNothing } from "../evidence/progress.js";
import { legOf } from "../panel/numbering.js";

const HIGH_PERCENT = 80;
const LEG_VOLTS = 120;

/** Half up to one decimal. The nudge keeps a true half, such as 7.25, from landing just below. */
export const toTenth = (value) => Math.round(value * 10 + 1e-9) / 10;

const percentOf = (current, rating) => (rating ? toTenth((current / rating) * 100) : null);

const isHigh = (percent) => percent !== null && percent >= HIGH_PERCENT;

// A draw is watts, counts of fixtures and of `bare` circuits with nothing recorded, the unrounded
// current on each leg, and the most that multi-wire circuits could put there. A circuit's draw has its
// first slot as L1, and so has that of a panel which it feeds.
const NO_DRAW = {
  watts: 0,
  withWatts: 0,
  withoutWatts: 0,
  bare: 0,
  multiWire: 0,
  L1: 0,
  L2: 0,
  mostL1: 0,
  mostL2: 0,
};

function addedUp(draws) {
  const sum = { ...NO_DRAW };
  for (const draw of draws) for (const key in sum) sum[key] += draw[key];
  return sum;
}

function ownDraw({ fixtures, poles, voltage, multiWire }) {
  const watts = sumOf(fixtures, (fixture) => fixture.watts ?? 0);
  const withoutWatts = fixtures.filter((fixture) => fixture.watts === null).length;
  const [L1, mostL1] = [watts / voltage, watts / (multiWire ? LEG_VOLTS : voltage)];
  return {
    ...NO_DRAW,
    watts,
    withWatts: fixtures.length - withoutWatts,
    withoutWatts,
    multiWire: Number(multiWire),
    L1,
    mostL1,
    ...(poles > 1 && { L2: L1, mostL2: mostL1 }),
  };
}

/** A circuit's own fixtures with `below(panel)` for each panel that it feeds. */
const circuitDraw = (circuit, below) => addedUp([ownDraw(circuit), ...circuit.feeds.map(below)]);

const isBare = (circuit) =>
  circuit.fixtures.length === 0 &&
  !cutNothing(circuit) &&
  circuit.feeds.every(({ circuits }) => circuits.length === 0);

const panelDraw = (panel, circuits, below) =>
  addedUp(
    circuits.map((circuit) => {
      const draw = circuitDraw(circuit, below);
      const { L1, L2, mostL1, mostL2 } = draw;
      const crossed = legOf(panel, circuit.startSlot) !== "L1" && {
        L1: L2,
        L2: L1,
        mostL1: mostL2,
        mostL2: mostL1,
      };
      return { ...draw, ...crossed, bare: draw.bare + Number(isBare(circuit)) };
    }),
  );

const busierLeg = ({ L1, L2 }) => Math.max(L1, L2);

/** Takes a circuit's load or a panel's totals. Without any, no figure is shown. */
export const hasWatts = ({ withWatts }) => withWatts > 0;

/**
 * What a described circuit carries, the panels below it included. `amps` and the percents are the
 * figures shown, for the busier leg. A percent is null without a rating or without any watts.
 */
export function circuitLoad(circuit) {
  const draw = circuitDraw(circuit, ({ carried }) => carried);
  const share = (current) => (hasWatts(draw) ? percentOf(current, circuit.amps) : null);
  const percent = share(busierLeg(draw));
  const mostOnOneLeg =
    draw.multiWire > 0 && hasWatts(draw) ? Math.max(draw.mostL1, draw.mostL2) : null;
  const oneLegPercent = mostOnOneLeg === null ? null : share(mostOnOneLeg);
  return {
    ...draw,
    amps: toTenth(busierLeg(draw)),
    percent,
    mostOnOneLeg,
    oneLegPercent,
    high: isHigh(oneLegPercent ?? percent),
  };
}

/** `totals` per leg, which leave 3-pole circuits out, and what the feeder has `carried`, which must not. */
function panelLoads(panel, loads) {
  const totalsOf = (below) => loads.get(below).totals;
  const counted = panel.circuits.filter(({ poles }) => poles < 3);
  const subPanels = counted.flatMap(({ feeds }) => feeds);
  const leftOutBelow = sumOf(subPanels, (below) => totalsOf(below).leftOut);
  return {
    carried: panelDraw(panel, panel.circuits, (below) => loads.get(below).carried),
    totals: {
      ...panelDraw(panel, counted, totalsOf),
      leftOut: panel.circuits.length - counted.length + leftOutBelow,
      carriesSubPanels: subPanels.length > 0,
    },
  };
}

/** A Map of each described panel's loads, worked out from the last sub-panel up, however long the chain. */
export function loadsByPanel({ panels }) {
  const topDown = panels.filter(({ feeder }) => !feeder);
  for (let index = 0; index < topDown.length; index += 1) {
    topDown.push(...topDown[index].circuits.flatMap(({ feeds }) => feeds));
  }
  const loads = new Map();
  for (const panel of topDown.reverse()) loads.set(panel, panelLoads(panel, loads));
  return loads;
}

/**
 * The lower of a panel's main and its feeder as `{ amps, name }`, or null if that is not known. Behind
 * a feeder of unknown amps, the main can show a load to be High but not to be low.
 */
export function supplyLimit({ mainAmps, feeder, totals }) {
  if (feeder?.amps === null && !isHigh(percentOf(busierLeg(totals), mainAmps))) return null;
  const limits = [
    { amps: feeder?.amps, name: "feeder" },
    { amps: mainAmps, name: "main" },
  ].filter(({ amps }) => amps);
  return sortBy(limits, ({ amps }) => amps)[0] ?? null;
}

/** A leg against its panel's limit, or without one against the busier leg. Only a sub-panel's is High. */
export function legLoad(panel, leg) {
  const limit = supplyLimit(panel);
  const current = panel.totals[leg];
  const percent = percentOf(current, limit?.amps);
  return {
    current,
    percent,
    fraction: current / (limit?.amps ?? busierLeg(panel.totals)),
    high: Boolean(panel.feeder) && isHigh(percent),
  };
}
