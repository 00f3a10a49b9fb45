import { groupBy, sortBy, sumOf } from "../collections.js";
import { wrapText } from "./lettering.js";
import { linesOf } from "./paths.js";
import { BUS_TOP, GAP, MAP_TEXT, ROW, STUB_END } from "./sizes.js";

const LOOSE_END = 13;
const PORT_PITCH = 13;

/** Moves boxes as little as possible from the centres that they want, until none overlap. */
function stackedTops(boxes, bottom) {
  const runs = [];
  const topOf = (run) =>
    Math.max(Math.min(run.wantedSum / run.boxes.length, bottom - run.height), BUS_TOP);
  for (const box of boxes) {
    let run = { boxes: [box], height: box.height + GAP, wantedSum: box.wanted - box.height / 2 };
    while (runs.length > 0 && topOf(runs.at(-1)) + runs.at(-1).height > topOf(run)) {
      const above = runs.pop();
      run = {
        boxes: [...above.boxes, ...run.boxes],
        height: above.height + run.height,
        wantedSum: above.wantedSum + run.wantedSum - above.height * run.boxes.length,
      };
    }
    runs.push(run);
  }
  return runs.flatMap((run) => {
    let next = topOf(run);
    return run.boxes.map(({ height }) => (next += height + GAP) - height - GAP);
  });
}

const middleOf = ({ y, height }) => y + height / 2;

/** One side's places, each near the breakers that lead to it, and the lines between them. */
export function branch(breakers, { left, at, boxAt, columns, bottom }) {
  const boxKeyOf = (placeKey) => `${left ? "left" : "right"}:${placeKey}`;
  const { breakerWidth, placeWidth, placeStart } = columns;
  const leaving = breakers
    .filter(({ circuit, continued }) => circuit && !continued)
    .flatMap((breaker) => linesOf(breaker.circuit).map((path) => ({ breaker, path })));

  const byPlace = groupBy(leaving, ({ path }) => path.key);
  byPlace.delete(null);
  const boxes = sortBy(
    [...byPlace].map(([placeKey, arriving]) => {
      const { isPanel } = arriving[0].path;
      const name = wrapText(arriving[0].path.name, MAP_TEXT.size, placeWidth - GAP);
      const height = Math.max(name.length * MAP_TEXT.leading + GAP, arriving.length * PORT_PITCH);
      const wanted = sumOf(arriving, ({ breaker }) => middleOf(breaker)) / arriving.length;
      return { placeKey, isPanel, name, height: Math.max(height, ROW - GAP), wanted };
    }),
    ({ wanted }) => wanted,
  );
  const tops = stackedTops(boxes, bottom);
  const places = boxes.map(({ placeKey, isPanel, name, height }, index) => ({
    key: boxKeyOf(placeKey),
    placeKey,
    isPanel,
    face: isPanel ? { heavy: name, quiet: [] } : { heavy: [], quiet: name },
    ...boxAt(placeStart, placeWidth),
    y: tops[index],
    height,
  }));

  // Lines that share a box get a port each, in an order that keeps them from crossing there.
  const portOf = ({ y, height }, index, count) => y + (height * (index + 0.5)) / count;
  const endOf = new Map(
    places.flatMap((place) =>
      byPlace
        .get(place.placeKey)
        .map((line, index, all) => [line, portOf(place, index, all.length)]),
    ),
  );
  const start = STUB_END + breakerWidth;
  const lines = [...groupBy(leaving, ({ breaker }) => breaker)].flatMap(([breaker, own]) =>
    sortBy(own, (line) => endOf.get(line)).map((line, index) => {
      const from = { x: at(start), y: portOf(breaker, index, own.length) };
      return {
        key: `${breaker.circuit.id}:${line.path.key}`,
        circuitId: breaker.circuit.id,
        placeKey: line.path.key,
        breakerKey: breaker.key,
        placeBoxKey: boxKeyOf(line.path.key),
        status: line.path.status,
        reason: line.path.reason,
        from,
        to: endOf.has(line)
          ? { x: at(placeStart), y: endOf.get(line) }
          : { x: at(start + LOOSE_END), y: from.y },
      };
    }),
  );
  return { places, lines };
}
