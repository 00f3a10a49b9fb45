import { markImportant } from "../../src/services/fixtures.js";
import { editFixture } from "./support/edits.js";
import { LOST } from "./support/helpers.js";
import { addSubPanel } from "./support/kitchen.js";
import { openKitchenWalk } from "./support/kitchenWalk.js";

let home, walker, seven, nine;
beforeEach(async () => {
  home = await openKitchenWalk();
  ({ walker, seven, nine } = home);
});

const addOxygen = (circuitId) => home.fixture("Oxygen", "Den", { important: true, circuitId });

const warnedOf = () =>
  walker.stage() === "warning" ? walker.warnings().fixtures.map(({ name }) => name) : [];

async function warningOn(circuitId) {
  await walker.choose(circuitId);
  const names = warnedOf();
  if (names.length > 0) await walker.goAhead();
  expect(walker.stage()).toBe("switchOff");
  await walker.back();
  expect(walker.instruction()).toMatch(/^Check /);
  await walker.backOn();
  return names;
}

test("a linked important fixture is warned of every time, on its own breaker only", async () => {
  await addOxygen(seven);
  await home.link(home.toaster, nine);
  expect(await warningOn(seven)).toEqual(["Oxygen"]);
  expect(await warningOn(seven)).toEqual(["Oxygen"]);
  expect(await warningOn(nine)).toEqual([]);
});

test("so is one seen losing power, though linked elsewhere", async () => {
  await home.see(await addOxygen(nine), LOST);
  expect(await warningOn(seven)).toEqual(["Oxygen"]);
});

test("one that stayed on with its own breaker off is warned of on the others too", async () => {
  await home.see(await addOxygen(seven), "still_on");
  expect(await warningOn(nine)).toEqual(["Oxygen"]);
});

test("a feeder warns of one on a sub-panel, at any depth", async () => {
  const garage = await addSubPanel(home);
  const shed = await addSubPanel(home, garage.panelId, "Shed");
  await addOxygen(shed.below);
  expect(await warningOn(garage.feeder)).toEqual(["Oxygen"]);
  expect(await warningOn(garage.below)).toEqual([]);
});

test("one traced only as far as a feeder is warned of on every breaker below it", async () => {
  const garage = await addSubPanel(home);
  const shed = await addSubPanel(home, garage.panelId, "Shed");
  await home.observe(garage.feeder, await addOxygen(), LOST, { link: true });
  expect(await warningOn(garage.below)).toEqual(["Oxygen"]);
  expect(await warningOn(shed.below)).toEqual(["Oxygen"]);
  expect(await warningOn(seven)).toEqual([]);
});

test("one whose breaker is unknown is warned of once per walkdown", async () => {
  await markImportant(home.db, { propertyId: home.propertyId, name: "Sump pump" });
  expect(await warningOn(seven)).toEqual(["Sump pump"]);
  await walker.restart();
  expect(await warningOn(nine)).toEqual([]);

  await walker.back();
  await walker.open();
  expect(await warningOn(nine)).toEqual(["Sump pump"]);
});

test.each([
  ["moving on", () => home.switchOff(seven).then(walker.skip)],
  ["finding the last one off", () => walker.choose(seven).then(walker.alreadyOff)],
  ["opening the walkdown on a circuit", () => walker.open({ circuitId: nine })],
])("%s warns first, and the breaker can be skipped", async (_, reachNine) => {
  await addOxygen(nine);
  await reachNine();
  expect(warnedOf()).toEqual(["Oxygen"]);
  await walker.skip();
  expect(walker.instruction()).toMatch(/11 off$/);
});

test("a fixture that became important meanwhile is warned of on resuming", async () => {
  await walker.choose(seven);
  await walker.restart();
  await editFixture(home.db, home.lamp, { important: true, circuitId: seven });
  await walker.open();
  expect(walker.reminder()).toBe("Breaker 7 may still be off.");
  await walker.notSwitched();
  expect(warnedOf()).toEqual(["Lamp"]);
});
