import * as fc from "fast-check";

import { startProperty } from "./records.js";

const roll = fc.noBias(fc.nat(999));
const some = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength, size: "max" });

const pickFrom = (items, draw) => items[draw % items.length];

/** Plans for nested sub-panels, fixtures with a true breaker and any link, and tests to make. */
export const wirings = fc.record({
  parents: some(roll, 1, 4),
  fixtures: some(
    fc.record({
      wired: roll,
      linked: fc.option(roll, { freq: 2 }),
      room: roll,
      important: fc.boolean(),
    }),
    2,
    6,
  ),
  tests: some(fc.record({ fixture: roll, breaker: roll, slip: roll }), 0, 24),
});

/** By walking up the feeders, as a check on the app's own numbering. */
export const isAtOrBelow = (circuit, top) =>
  Boolean(circuit) && (circuit === top || isAtOrBelow(circuit.panel.feeder, top));

/**
 * Enters a wiring, with one result in `slipEvery` reversed. `trueBreaker` maps each fixture's id to
 * its circuit's id.
 */
export async function enterWiring(db, { parents, fixtures, tests }, { slipEvery } = {}) {
  const home = await startProperty(db);
  const panelIds = [await home.panel()];
  for (const [index, parent] of parents.entries()) {
    const feederCircuitId = await home.circuit(pickFrom(panelIds, parent), 2 + 4 * index, {
      poles: 2,
    });
    panelIds.push(await home.panel({ name: `Sub ${"ABCD"[index]}`, feederCircuitId }));
  }
  const branchIds = [];
  for (const panelId of panelIds) {
    for (const slot of [1, 3]) branchIds.push(await home.circuit(panelId, slot));
  }

  const { circuits, circuitById } = home.house();
  const trueBreaker = new Map();
  for (const [index, { wired, linked, room, important }] of fixtures.entries()) {
    const circuitId = linked === null ? null : pickFrom(circuits, linked).id;
    const name = `Pump ${"UVWXYZ"[index]}`;
    const id = await home.fixture(name, pickFrom(["Den", "Attic"], room), { circuitId, important });
    trueBreaker.set(id, pickFrom(branchIds, wired));
  }
  for (const { fixture, breaker, slip } of tests) {
    const [fixtureId, wiredTo] = pickFrom([...trueBreaker], fixture);
    // Every third test is aimed, since a breaker at random seldom cuts anything.
    const off = breaker % 3 === 0 ? circuitById.get(wiredTo) : pickFrom(circuits, breaker);
    const wentDark = isAtOrBelow(circuitById.get(wiredTo), off) !== (slip % slipEvery === 0);
    await home.observe(off.id, fixtureId, wentDark ? "lost_power" : "still_on");
  }
  return { ...home, trueBreaker };
}
