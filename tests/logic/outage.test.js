import * as fc from "fast-check";

import { importantInDoubt, traceOutage } from "../../src/rules/evidence/outage.js";
import { deleteFixture } from "../../src/services/fixtures.js";
import { enterPlan, housePlans } from "../support/housePlans.js";
import { openTestDatabase, openTestHome } from "../support/records.js";

const names = (items) => items.map(({ name }) => name);

function trace(home, ...circuitIds) {
  const house = home.house();
  return traceOutage(
    house,
    circuitIds.map((id) => house.circuitById.get(id)),
  );
}

test("a feeder takes its sub-panels with it, and each circuit counts once", async () => {
  const home = await openTestHome();
  const feeder = await home.circuit(home.panelId, 2, { poles: 2 });
  const garageId = await home.panel({ name: "Garage", feederCircuitId: feeder });
  const toShed = await home.circuit(garageId, 1, { poles: 2 });
  const spare = await home.circuit(garageId, 2);
  const shedId = await home.panel({ name: "Shed", feederCircuitId: toShed });
  const circuitId = await home.circuit(shedId, 1);
  await home.fixture("Light", "Shed", { circuitId });
  await home.fixture("Freezer", "Shed", { circuitId, important: true });

  expect(trace(home, feeder, circuitId)).toMatchObject({
    subPanels: [{ name: "Garage" }, { name: "Shed" }],
    important: [{ name: "Freezer" }],
    ordinary: [{ name: "Light" }],
    rooms: [{ name: "Shed" }],
    unrecorded: [{ id: spare }],
  });
  expect(trace(home, circuitId).subPanels).toEqual([]);
});

test("what lost power without being linked may also lose it, important ones first", async () => {
  const home = await openTestHome();
  const off = await home.circuit(home.panelId, 1);
  const other = await home.circuit(home.panelId, 3);
  const oxygen = await home.fixture("Oxygen", "Bedroom", { circuitId: other, important: true });
  const lamp = await home.fixture("Lamp", "Den");
  await home.observe(off, oxygen, "lost_power");
  await home.observe(off, { areaText: "Porch" }, "lost_power");
  await home.observe(off, lamp, "lost_power");
  await home.observe(off, lamp, "still_on");
  await home.observe(off, await home.fixture("Fan", "Attic"), "still_on");
  await deleteFixture(home.db, lamp);

  const { seen, rooms, disputedRooms, isEmpty } = trace(home, off);
  const [first, ...rest] = seen.map(({ observation }) => observation.subjectName);
  expect([first, ...rest.sort()]).toEqual(["Oxygen", "Lamp", "Porch"]);
  expect(names(rooms)).toEqual(["Bedroom"]);
  expect(names(disputedRooms)).toEqual(["Den"]);
  expect(isEmpty).toBe(false);
});

test("an empty trace still names the important fixtures that it cannot rule out", async () => {
  const home = await openTestHome();
  const off = await home.circuit(home.panelId, 1);
  const circuitId = await home.circuit(home.panelId, 3);
  const important = true;
  await home.fixture("CPAP", "Bedroom", { important });
  await home.fixture("Sump pump", "Basement", { important, circuitId });
  const freezer = await home.fixture("Freezer", "Basement", { important, circuitId });
  await home.observe(circuitId, freezer, "lost_power");

  expect(trace(home, off)).toMatchObject({
    isEmpty: true,
    unknown: [{ name: "CPAP" }],
    unconfirmed: [{ name: "Sump pump" }],
  });
});

test("on any house, an important fixture goes unmentioned only on evidence", () =>
  fc.assert(
    fc.asyncProperty(housePlans, async (plan) => {
      const house = (await enterPlan((await openTestDatabase()).db, plan)).house();
      for (const circuit of house.circuits) {
        const off = circuit.label === "Feeder" ? [circuit, ...house.panels[1].circuits] : [circuit];
        const traced = traceOutage(house, [circuit]);
        const mentioned = [...traced.important, ...importantInDoubt(traced)].map(({ id }) => id);

        const isRuledOut = ({ circuit: own, observations }) => {
          const saw = (result, on) =>
            observations.some((o) => o.result === result && o.circuitId === on.id);
          return (
            own &&
            saw("lost_power", own) &&
            !saw("still_on", own) &&
            !off.some((other) => saw("lost_power", other))
          );
        };
        const expected = house.fixtures.filter((f) => f.important && !isRuledOut(f));
        expect(mentioned.sort()).toEqual(expected.map(({ id }) => id).sort());
      }
    }),
    { seed: 6, numRuns: 30 },
  ));
