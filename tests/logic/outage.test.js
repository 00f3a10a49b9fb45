import { traceOutage } from "../../src/rules/evidence/outage.js";
import { deleteFixture } from "../../src/services/fixtures.js";
import { openTestHome } from "../support/records.js";
import { addSubPanel } from "./support/kitchen.js";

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
    important: { cut: [{ name: "Freezer" }] },
    ordinary: [{ name: "Light" }],
    rooms: [{ name: "Shed" }],
    unrecorded: [{ id: spare }],
  });
  expect(trace(home, circuitId).subPanels).toEqual([]);
});

test("what lost power without being linked may also lose it, after important ones", async () => {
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

  const { important, sightings, rooms, disputedRooms, isEmpty } = trace(home, off);
  expect(names(important.cut)).toEqual(["Oxygen"]);
  expect(sightings.map(({ subjectName }) => subjectName).sort()).toEqual(["Lamp", "Porch"]);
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
    important: { cut: [], possible: [{ name: "CPAP" }, { name: "Sump pump" }] },
  });
});

test("what lost power on a feeder is in the trace of each breaker below it, until ruled out", async () => {
  const home = await openTestHome();
  const { feeder, below, panelId } = await addSubPanel(home);
  const cleared = await home.circuit(panelId, 3);
  for (const [name, important] of [
    ["Freezer", true],
    ["Radio", false],
  ]) {
    const id = await home.fixture(name, "Garage", { important });
    await home.observe(feeder, id, "lost_power", { link: true });
    await home.observe(cleared, id, "still_on");
  }
  expect(trace(home, below)).toMatchObject({
    important: { possible: [{ name: "Freezer" }] },
    alsoPossible: [{ name: "Radio" }],
  });
  expect(trace(home, cleared)).toMatchObject({ important: { possible: [] }, alsoPossible: [] });
});
