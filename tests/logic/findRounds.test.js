import * as fc from "fast-check";

import { sumOf } from "../../src/rules/collections.js";
import { nextRound } from "../../src/rules/find/rounds.js";
import { UNLABELLED } from "../../src/rules/panel/circuitText.js";
import { describeHouse } from "../../src/rules/records/house.js";
import { breakerOf } from "../../src/rules/walkdown/breakersOff.js";
import { newDraft } from "../../src/rules/walkdown/draft.js";
import { openTestDatabase } from "../support/records.js";
import { seedSampleHouse } from "../support/sampleHouse.js";
import { isAtOrBelow } from "../support/wirings.js";
import { generateHouse } from "./support/generatedHouses.js";
import { LOST, STILL } from "./support/helpers.js";

const changed = (rows, change) =>
  new Map([...rows].map(([id, row]) => [id, { ...row, ...change(row) }]));

/** Unlabelled breakers, with nothing recorded and nothing important. */
const bare = (records) => ({
  ...records,
  circuits: changed(records.circuits, () => ({ label: UNLABELLED })),
  fixtures: changed(records.fixtures, () => ({ circuitId: null, important: false })),
  observations: new Map(),
});

/** Everything as confirmed, but for the one fixture. */
const mappedBut = (records, fixtureId) => ({
  ...records,
  fixtures: changed(records.fixtures, ({ id }) => id === fixtureId && { circuitId: null }),
  observations: new Map([...records.observations].filter(([, o]) => o.fixtureId !== fixtureId)),
});

function roundsToFind(house, { id: fixtureId, circuitId }) {
  const wiredTo = house.circuitById.get(circuitId);
  const { find } = newDraft(house.id, { fixtureId });
  for (;;) {
    const { group, isLast } = nextRound(house, find, []);
    expect(group.length).toBeGreaterThan(0);
    const wentDark = group.some((off) => isAtOrBelow(wiredTo, off));
    find.rounds.push({
      breakers: group.map((circuit) => breakerOf(house, circuit)),
      result: wentDark ? LOST : STILL,
    });
    if (wentDark && isLast) return find.rounds.length;
  }
}

/** `[bare, mapped]`: the mean rounds over every fixture of these homes. */
async function meanRounds(homes) {
  const counts = [];
  for (const home of homes) {
    for (const { id, circuitId } of home.house().fixtures) await home.observe(circuitId, id, LOST);
    const { records } = home.db;
    const withoutRecords = bare(records);
    for (const fixture of records.fixtures.values()) {
      const states = [withoutRecords, mappedBut(records, fixture.id)];
      counts.push(
        states.map((state) => roundsToFind(describeHouse(state, home.propertyId), fixture)),
      );
    }
  }
  return [0, 1].map((column) => sumOf(counts, (row) => row[column]) / counts.length);
}

const report = (lead, [unmapped, mapped]) =>
  process.stdout.write(`${lead}: bare ${unmapped.toFixed(2)}, mapped ${mapped.toFixed(2)}\n`);

test("rounds to find", async () => {
  const means = await meanRounds([await seedSampleHouse((await openTestDatabase()).db)]);
  report("rounds", means);
  expect(means[0]).toBeLessThanOrEqual(5.6);
  expect(means[1]).toBeLessThanOrEqual(3.8);
});

test("generated houses take no more than halving blindly would", async () => {
  const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed: 15, numRuns: 5000 }).values();
  const homes = [];
  while (homes.length < 6) homes.push(await generateHouse((await openTestDatabase()).db, rolls));
  const breakers = sumOf(homes, (home) => home.house().circuits.length) / homes.length;
  const means = await meanRounds(homes);
  report(`generated houses of ${Math.round(breakers)} breakers`, means);
  // Halving down to one breaker, and in half the searches a round to try that one alone.
  expect(Math.max(...means)).toBeLessThanOrEqual(Math.log2(breakers) + 0.5);
});
