import * as fc from "fast-check";

import { sortBy } from "../../src/rules/collections.js";
import { describeHouse } from "../../src/rules/records/house.js";
import { openTestDatabase, startProperty } from "../support/records.js";
import { isAccepted, LOST, pick, STILL, UNSURE } from "./support/helpers.js";
import { OPERATIONS } from "./support/recordOperations.js";

const RUNS = 16;
const OPERATIONS_PER_RUN = 200;

const roll = fc.noBias(fc.nat(9999));
const operation = fc.record({
  kind: fc.oneof(
    ...Object.entries(OPERATIONS).map(([kind, { weight }]) => ({
      arbitrary: fc.constant(kind),
      weight: weight * 2,
    })),
  ),
  // Few names, shared by rooms and areas, so that places keep meeting.
  name: fc.constantFrom("Den", "den", "Attic", " ATTIC", "Kitchen", "Étage", "étage"),
  result: fc.constantFrom(LOST, LOST, STILL, STILL, UNSURE),
  slot: fc.integer({ min: 1, max: 4 }),
  rolls: fc.tuple(roll, roll, roll, roll),
});

async function openHome(db) {
  const home = await startProperty(db);
  await home.circuit(await home.panel({ slotCount: 4 }), 1);
  await home.fixture("Lamp", "Den");
  await home.fixture("Pump");
  return home;
}

function chooseRecords(home, rolls) {
  const house = home.house();
  const circuit = pick(house.circuits, rolls[0]);
  return {
    house,
    circuit,
    panel: pick(house.panels, rolls[0]),
    room: pick([...house.rooms, undefined], rolls[1]),
    fixture: pick(house.fixtures, rolls[2]),
    observation: pick(circuit?.observations ?? [], rolls[3]),
  };
}

const circuitsIn = (records) =>
  [...records.properties.keys()].flatMap((id) => describeHouse(records, id).circuits);

const inConflict = (circuit) =>
  circuit.conflicts.flatMap(({ observations }) => observations.map(({ id }) => id));

const subjectOf = ({ fixtureId, areaText }) => fixtureId ?? areaText.toLowerCase();

const placeOf = (observation) => observation.roomId ?? subjectOf(observation);

/** The rule at its plainest: opposite results for one subject, or in one place. */
const opposed = (observations) =>
  observations.filter((a) =>
    observations.some(
      (b) =>
        [a.result, b.result].sort().join() === [LOST, STILL].join() &&
        (subjectOf(a) === subjectOf(b) || placeOf(a) === placeOf(b)),
    ),
  );

/** What an operation did that it must not, a sentence each. `taken` are the ids that it may remove. */
function breaches(before, after, taken) {
  const found = [];
  const mergedInto = new Map();
  for (const [id, was] of before.observations) {
    const now = after.observations.get(id);
    if (Boolean(now) === taken.has(id)) found.push(`${now ? "kept" : "removed"} an observation`);
    if (!now) continue;
    if (Object.keys(was).some((key) => key !== "roomId" && was[key] !== now[key])) {
      found.push("changed an observation");
    }
    const { propertyId } = before.panels.get(before.circuits.get(was.circuitId).panelId);
    const place = `${propertyId} ${placeOf(was)}`;
    if ((mergedInto.get(place) ?? placeOf(now)) !== placeOf(now)) found.push("split a place");
    mergedInto.set(place, placeOf(now));
  }

  const stillInConflict = new Set(circuitsIn(after).flatMap(inConflict));
  for (const circuit of circuitsIn(before)) {
    const lostOne = circuit.observations.some(({ id }) => taken.has(id));
    if (!lostOne && inConflict(circuit).some((id) => !stillInConflict.has(id))) {
      found.push("took an observation out of its conflict");
    }
  }
  for (const { observations, status } of circuitsIn(after)) {
    const behind = opposed(observations);
    if (behind.length > 0 !== (status === "conflict")) found.push(`left a wrong status, ${status}`);
    if (behind.some(({ id }) => !stillInConflict.has(id))) found.push("hid an opposed observation");
  }
  return [...new Set(found)];
}

const statusesIn = (records) =>
  circuitsIn(records).map(({ status, paths, conflicts, looks }) => [
    status,
    paths.map((path) => `${path.key} ${path.status} ${path.reason}`).sort(),
    conflicts.map(({ key }) => key).sort(),
    looks.map(({ key }) => key).sort(),
  ]);

/** The same observations in another order, both as stored and in time. */
function shuffled(records, rolls) {
  const scramble = (index) => ((index + 1) * (rolls[0] + 1) * 7919 + rolls[1]) % 10007;
  const rows = [...records.observations.values()].map((row, index) => ({
    ...row,
    observedAt: scramble(index * index),
    order: scramble(index),
  }));
  const observations = new Map(sortBy(rows, (row) => row.order).map((row) => [row.id, row]));
  return { ...records, observations };
}

async function expectMirrorFresh(db, connection) {
  const asStored = (_, value) => (typeof value === "boolean" ? Number(value) : value);
  for (const [table, rows] of Object.entries(db.records)) {
    const stored = await connection.getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`);
    expect(JSON.stringify([...rows.values()], asStored)).toBe(JSON.stringify(stored));
  }
}

test("only deleting an observation, or what holds it, removes one or ends a conflict", async () => {
  const done = [];
  const reasonsMet = new Set();
  const steps = fc.array(operation, {
    minLength: OPERATIONS_PER_RUN,
    maxLength: OPERATIONS_PER_RUN,
  });

  const property = fc.asyncProperty(steps, async (operations) => {
    const { db, connection } = await openTestDatabase();
    const homes = [await openHome(db), await openHome(db)];

    for (const [index, { kind, rolls, ...values }] of operations.entries()) {
      const which = Number(index % 5 === 0);
      if (!homes[which].house()) homes[which] = await openHome(db);
      const home = homes[which];
      const chosen = { db, home, ...values, ...chooseRecords(home, rolls) };
      const { needs = [], run, takes = () => [] } = OPERATIONS[kind];
      if (!needs.every((record) => chosen[record])) continue;

      const before = db.records;
      if (!(await isAccepted(run(chosen)))) {
        expect(db.records).toBe(before);
        continue;
      }
      done.push(kind);
      const taken = new Set(takes(chosen).map(({ id }) => id));
      expect(breaches(before, db.records, taken).map((what) => `${kind} ${what}`)).toEqual([]);
      expect(statusesIn(shuffled(db.records, rolls))).toEqual(statusesIn(db.records));
      await expectMirrorFresh(db, connection);
      for (const { reason } of chosen.circuit?.conflicts ?? []) reasonsMet.add(reason);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: RUNS, endOnFailure: true });

  expect(done.length).toBeGreaterThan(2000);
  expect(new Set(done)).toEqual(new Set(Object.keys(OPERATIONS)));
  expect(reasonsMet).toEqual(new Set(["disagree", "shared_room"]));
});
