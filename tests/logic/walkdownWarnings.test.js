import { importantNamesOn } from "../../src/rules/walkdown/warnings.js";
import { deleteCircuit } from "../../src/services/circuits.js";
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
  walker.stage() === "warning" ? walker.warnings().map(({ name }) => name) : [];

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

test("a confirmed important fixture is warned of every time, on its own breaker only", async () => {
  await home.see(await addOxygen(seven), LOST);
  expect(await warningOn(seven)).toEqual(["Oxygen"]);
  expect(await warningOn(seven)).toEqual(["Oxygen"]);
  expect(await warningOn(nine)).toEqual([]);
});

test("a link that was never tested rules out no other breaker", async () => {
  await addOxygen(seven);
  expect(await warningOn(nine)).toEqual(["Oxygen"]);
});

test("one that stayed on with its feeder off is warned of outside its panel", async () => {
  const { feeder, below } = await addSubPanel(home);
  await home.observe(feeder, await addOxygen(below), "still_on");
  expect(await warningOn(nine)).toEqual(["Oxygen"]);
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
  await home.observe(shed.below, await addOxygen(), LOST);
  expect(await warningOn(garage.feeder)).toEqual(["Oxygen"]);
  expect(await warningOn(garage.below)).toEqual([]);
});

test("one traced only as far as a feeder is warned of on every breaker below it", async () => {
  const garage = await addSubPanel(home);
  const shed = await addSubPanel(home, garage.panelId, "Shed");
  await home.observe(garage.feeder, await addOxygen(), LOST, { link: true });
  expect(await warningOn(garage.below)).toEqual(["Oxygen"]);
  await walker.open();
  expect(await warningOn(shed.below)).toEqual(["Oxygen"]);
  expect(await warningOn(seven)).toEqual([]);
});

describe("one whose breaker is unknown", () => {
  beforeEach(() => markImportant(home.db, { propertyId: home.propertyId, name: "Sump pump" }));

  test("is warned of until the user goes ahead, and again before a feeder", async () => {
    const { feeder } = await addSubPanel(home);
    expect(await warningOn(seven)).toEqual(["Sump pump"]);
    expect(await warningOn(nine)).toEqual([]);
    expect(await warningOn(feeder)).toEqual(["Sump pump"]);
  });

  test.each(["skip", "back"])("is still warned of after %s", async (button) => {
    await walker.choose(seven);
    await walker[button]();
    expect(await warningOn(home.eleven)).toEqual(["Sump pump"]);
  });

  test.each(["restart", "back"])("is warned of again after %s and resuming", async (wayOut) => {
    await warningOn(seven);
    await walker[wayOut]();
    await walker.open();
    expect(await warningOn(nine)).toEqual(["Sump pump"]);
  });
});

test("a reminder still names what its breaker cuts once the circuit is deleted", async () => {
  await addOxygen(seven);
  await walker.choose(seven);
  await walker.goAhead();
  await deleteCircuit(home.db, seven);
  expect(importantNamesOn(home.house(), walker.reminded())).toEqual(["Oxygen (Den)"]);
});

test.each([
  ["moving on", () => walker.switchedOff().then(walker.skip)],
  ["finding the last one off", () => walker.alreadyOff()],
  ["opening the walkdown on a circuit", () => walker.open({ circuitId: nine })],
])("%s warns first, and the breaker can be skipped", async (_, reachNine) => {
  await addOxygen(nine);
  await walker.choose(seven);
  await walker.goAhead();
  await reachNine();
  expect(warnedOf()).toEqual(["Oxygen"]);
  await walker.skip();
  expect(walker.circuit().slotName).toBe("11");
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

test("the reminder of a search names the important fixture that is being sought", async () => {
  await walker.open({ findId: await addOxygen() });
  await walker.hasPower();
  await walker.agree();
  await walker.restart();
  expect(importantNamesOn(home.house(), walker.reminded())).toEqual(["Oxygen (Den)"]);
});
