import * as fc from "fast-check";

import { nextFreePosition } from "../../src/rules/panel/freePlaces.js";
import { panelBands } from "../../src/rules/panel/grid.js";
import { deleteCircuit, saveCircuit } from "../../src/services/circuits.js";
import { columnsOf, halvesTaken, LAYOUTS, sidesOf, slotsOf } from "../support/panelGeometry.js";
import { openTestHome } from "../support/records.js";
import { editCircuit, editPanel } from "./support/edits.js";
import { isAccepted, pick } from "./support/helpers.js";

const VOLTAGES = { 1: [120], 2: [240, 208], 3: [208] };

const everyHalf = (panel) => slotsOf(panel).flatMap((slot) => [`${slot}A`, `${slot}B`]);

function placesThatFit(panel, poles) {
  const taken = panel.circuits.flatMap((circuit) => halvesTaken(panel, circuit));
  const free = new Set(everyHalf(panel).filter((half) => !taken.includes(half)));
  return slotsOf(panel)
    .flatMap((startSlot) => [null, "A", "B"].map((startHalf) => ({ startSlot, startHalf })))
    .filter(({ startHalf }) => !startHalf || poles < 3)
    .filter((place) => halvesTaken(panel, { ...place, poles }).every((half) => free.has(half)));
}

const shape = fc
  .record({
    startSlot: fc.integer({ min: 0, max: 13 }),
    startHalf: fc.constantFrom(null, null, "A", "B"),
    poles: fc.constantFrom(1, 1, 2, 2, 3),
    strayVoltage: fc.constantFrom(null, null, null, 120, 208, 240),
  })
  .map(({ strayVoltage, ...rest }) => ({
    ...rest,
    voltage: strayVoltage ?? VOLTAGES[rest.poles][0],
  }));

const EDITS = {
  add: (db, { panel, shape }) => saveCircuit(db, { panelId: panel.id, amps: 20, ...shape }),
  reshape: (db, { circuit, shape }) => editCircuit(db, circuit.id, shape),
  swap: (db, { circuit, other: { startSlot, startHalf } }) =>
    editCircuit(db, circuit.id, { startSlot, startHalf }, { swap: true }),
  reshapeAndSwap: (db, { circuit, shape }) => editCircuit(db, circuit.id, shape, { swap: true }),
  move: (db, { circuit, panel, shape: { startSlot } }) =>
    editCircuit(db, circuit.id, { panelId: panel.id, startSlot }),
  halve: (db, { circuit: { panelId, startSlot, poles, voltage } }) =>
    saveCircuit(db, { panelId, startSlot, startHalf: "B", poles, voltage }, { halve: true }),
  relayOut: (db, { panel, shape }) => editPanel(db, panel.id, pick(LAYOUTS, shape.startSlot)),
  remove: (db, { circuit }) => deleteCircuit(db, circuit.id),
  resize: (db, { panel, shape }) => editPanel(db, panel.id, { slotCount: shape.startSlot }),
  changeService: (db, { panel, shape }) =>
    editPanel(db, panel.id, { serviceType: shape.poles > 1 ? "split_120_240" : "single_120" }),
  feed: (db, { panel, circuit }) => editPanel(db, panel.id, { feederCircuitId: circuit.id }),
};

const edit = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), "add", "add", "add", "add", "feed", "feed"),
  rolls: fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999)),
  shape,
});

function expectNoLoop({ panels, circuits }) {
  for (let panel of panels.values()) {
    for (let depth = 0; panel && depth <= panels.size; depth += 1) {
      panel = panels.get(circuits.get(panel.feederCircuitId)?.panelId);
    }
    expect(panel).toBeUndefined();
  }
}

function expectPossible(panel) {
  const taken = panel.circuits.flatMap((circuit) => halvesTaken(panel, circuit));
  expect(taken.filter((half) => everyHalf(panel).includes(half))).toEqual([...new Set(taken)]);
  expect(new Set(taken).size).toBe(taken.length);
  const forbidden = panel.circuits.filter(
    ({ poles, voltage, startHalf }) =>
      !VOLTAGES[poles].includes(voltage) ||
      (poles > 1 && panel.serviceType === "single_120") ||
      (poles === 3 && startHalf),
  );
  expect(forbidden.map(({ slotName }) => slotName)).toEqual([]);
}

function expectFreeSlotFound(panel) {
  for (const poles of [1, 2, 3]) {
    const fitting = placesThatFit(panel, poles);
    const whole = fitting.filter(({ startHalf }) => !startHalf);
    const best = whole.length > 0 ? whole : fitting;
    const isInFirst = ({ startSlot }) => columnsOf(panel)[0].includes(startSlot);
    const expected = (panel.circuits.every(isInFirst) && best.find(isInFirst)) || best[0];
    expect(nextFreePosition(panel, panel.circuits, poles)).toEqual(expected ?? null);
  }
}

function expectGridComplete(panel) {
  const bands = panelBands(panel);
  const drawn = bands.flatMap((band) =>
    band.tiles.flatMap(({ top, span, left, circuit }) =>
      Array.from({ length: span }, (_, offset) => {
        const track = top + offset;
        const half = sidesOf(panel)[left ? "left" : "right"][track];
        const inBand = track >= band.top && track < band.top + band.span;
        return `${half} ${inBand ? circuit?.id : "outside its band"}`;
      }),
    ),
  );
  const ownerOf = (half) =>
    panel.circuits.find((circuit) => halvesTaken(panel, circuit).includes(half));
  const expected = everyHalf(panel).map((half) => `${half} ${ownerOf(half)?.id}`);
  expect(drawn.sort()).toEqual(expected.sort());
  expect([...bands.map(({ top }) => top), panel.slotCount]).toEqual([
    0,
    ...bands.map(({ top, span }) => top + span),
  ]);
}

/** Runs random edits on three small panels of different layouts, and calls `check` after each accepted one. */
async function afterEveryEdit(seed, check) {
  const accepted = new Set();
  const edits = fc.array(edit, { minLength: 1, maxLength: 80, size: "max" });
  const property = fc.asyncProperty(edits, fc.nat(3), async (steps, roll) => {
    const home = await openTestHome({ slotCount: 12, ...pick(LAYOUTS, roll) });
    await home.panel({ name: "Garage", slotCount: 8, ...pick(LAYOUTS, roll + 1) });
    await home.panel({ name: "Shed", slotCount: 4, ...pick(LAYOUTS, roll + 2) });
    for (const { name, rolls, shape } of steps) {
      const { panels, circuits } = home.house();
      const circuit = pick(circuits, rolls[1]);
      if (!circuit && name !== "add") continue;
      const other = circuit && pick(circuit.panel.circuits, rolls[2]);
      const chosen = { panel: pick(panels, rolls[0]), circuit, other, shape };
      if (!(await isAccepted(EDITS[name](home.db, chosen)))) continue;
      accepted.add(name);
      // First, since describing a house with a loop need not end.
      expectNoLoop(home.db.records);
      home.house().panels.forEach(check);
    }
  });
  await fc.assert(property, { seed, numRuns: 25 });
  expect(accepted).toEqual(new Set(Object.keys(EDITS)));
}

test("no edits yield an overlap, a slot out of range, a forbidden voltage or a loop", () =>
  afterEveryEdit(1, expectPossible));

test("next free slot finds the first place that fits, whenever there is one", () =>
  afterEveryEdit(2, expectFreeSlotFound));

test("the grid draws every half slot exactly once, with its own circuit", () =>
  afterEveryEdit(3, expectGridComplete));

test.each(LAYOUTS)("a swap changes no shape that the user did not, on %j", async (layout) => {
  const shapeOf = ({ poles, voltage, startHalf }) => ({
    poles,
    voltage,
    isHalf: Boolean(startHalf),
  });
  const swaps = fc.array(fc.tuple(fc.nat(99), shape, fc.boolean()), {
    minLength: 30,
    maxLength: 30,
  });
  let swapped = 0;
  const property = fc.asyncProperty(
    fc.array(shape, { minLength: 14 }),
    swaps,
    async (shapes, tries) => {
      const { db, house, panelId } = await openTestHome({ slotCount: 12, ...layout });
      for (const one of shapes) await isAccepted(saveCircuit(db, { panelId, ...one }));
      for (const [roll, wanted, reshapes] of tries) {
        const before = house().circuits;
        const circuit = pick(before, roll);
        const change = reshapes ? wanted : { startSlot: wanted.startSlot };
        if (!circuit || !(await isAccepted(editCircuit(db, circuit.id, change, { swap: true }))))
          continue;
        const after = before.map(({ id }) => house().circuitById.get(id));
        expect(after.map(shapeOf)).toEqual(
          before.map((one) => shapeOf(one === circuit ? { ...one, ...change } : one)),
        );
        expectPossible(house().panels[0]);
        if (before.some((one, at) => one !== circuit && one.slotName !== after[at].slotName))
          swapped += 1;
      }
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 10 });
  expect(swapped).toBeGreaterThan(10);
});

test.each([2, 84])("the grid of an empty panel of %i slots is complete", async (slotCount) => {
  expectGridComplete((await openTestHome({ slotCount })).house().panels[0]);
});

test("a multi-pole circuit is one tall breaker, and a quad’s outer pair is two", async () => {
  const home = await openTestHome();
  await home.circuit(home.panelId, 2, { poles: 3 });
  await home.circuit(home.panelId, "9A", { poles: 2 });
  await home.circuit(home.panelId, "9B", { poles: 2 });
  const tiles = panelBands(home.house().panels[0]).flatMap((band) => band.tiles);
  expect(tiles.filter((tile) => tile.circuit).map((t) => [t.circuit.slotName, t.span])).toEqual([
    ["2/4/6", 6],
    ["9A/11B", 1],
    ["9B/11A", 2],
    ["9A/11B", 1],
  ]);
});
