import { lookText } from "../../src/rules/evidence/conflictText.js";
import { reviewOf } from "../../src/rules/evidence/review.js";
import { editCircuit } from "./support/edits.js";
import { LOST, STILL } from "./support/helpers.js";
import { addSubPanel, openKitchen } from "./support/kitchen.js";

let home, toaster, lamp, nine;
beforeEach(async () => {
  home = await openKitchen();
  ({ toaster, lamp } = home);
  nine = await home.circuit(home.panelId, 9);
});

const looksOn = (circuitId) =>
  home.read(circuitId).looks.map((look) => lookText(home.house(), look));

test("a fixture lost power on two circuits", async () => {
  await home.see(toaster, LOST);
  await home.observe(nine, toaster, LOST);
  for (const circuitId of [home.seven, nine]) {
    expect(looksOn(circuitId)).toEqual([
      "Toaster (Kitchen) lost power on breaker 7 and breaker 9.",
    ]);
    expect(home.read(circuitId).status).toBe("observed");
  }
});

test("a fixture lost power on one circuit while linked to another", async () => {
  await home.link(toaster, nine);
  await home.see(toaster, LOST);
  for (const circuitId of [home.seven, nine]) {
    expect(looksOn(circuitId)).toEqual([
      "Toaster (Kitchen) is linked to breaker 9, but lost power on breaker 7.",
    ]);
  }
});

test("feeders and the circuits below them do not count against each other", async () => {
  const garage = await addSubPanel(home);
  const shed = await addSubPanel(home, garage.panelId, "Shed");
  await home.link(lamp, shed.below);
  for (const id of [garage.feeder, shed.feeder, shed.below]) await home.observe(id, lamp, LOST);
  expect(home.house().looks).toEqual([]);

  await home.observe(garage.below, lamp, LOST);
  expect(looksOn(garage.below)).toHaveLength(1);
  expect(looksOn(shed.below)).toHaveLength(1);
  expect(looksOn(garage.feeder)).toEqual([]);
});

test("a fixture stayed on while its own circuit was off", async () => {
  await home.link(toaster);
  await home.observe(nine, toaster, STILL);
  expect(home.house().looks).toEqual([]);
  await home.see(toaster, STILL);
  expect(looksOn(home.seven)).toEqual([
    "Toaster (Kitchen) is linked to breaker 7, but stayed on while breaker 7 was off.",
  ]);
});

test("a fixture stayed on while a feeder above its circuit was off", async () => {
  const garage = await addSubPanel(home);
  const shed = await addSubPanel(home, garage.panelId, "Shed");
  await home.link(lamp, shed.below);
  await home.observe(garage.feeder, lamp, STILL);
  for (const circuitId of [garage.feeder, shed.below]) {
    expect(looksOn(circuitId)).toEqual([expect.stringMatching(/which feeds it, was off/)]);
  }
});

test("two subjects that were filed apart now share a room", async () => {
  await home.see(toaster, LOST);
  await home.see(lamp, STILL);
  expect(looksOn(home.seven)).toEqual([]);
  await home.move(lamp, "Kitchen");
  expect(looksOn(home.seven)).toEqual([
    expect.stringMatching(/Toaster .* Lamp .* both in Kitchen/),
  ]);
  expect(home.read().status).toBe("unverified");
});

test("every loss of power was recorded under another slot", async () => {
  await home.see(toaster, LOST);
  await editCircuit(home.db, home.seven, { startSlot: 12 });
  expect(looksOn(home.seven)).toEqual([expect.stringMatching(/tested as slot 7.*breaker 12/)]);
  expect(home.read().status).toBe("observed");
  await home.see(toaster, LOST);
  expect(looksOn(home.seven)).toEqual([]);
});

describe("one mistake makes one entry in Review:", () => {
  beforeEach(async () => {
    for (const id of [toaster, home.light])
      await home.observe(home.seven, id, LOST, { link: true });
    await home.observe(nine, await home.fixture("Kettle", "Kitchen"), LOST, { link: true });
  });

  const counts = () => Object.values(reviewOf(home.house())).map(({ length }) => length);

  test.each([
    ["Still on, on its own breaker", () => home.see(toaster, STILL), [1, 0, 0]],
    ["Lost power, on another", () => home.observe(nine, toaster, LOST), [0, 1, 0]],
    [
      "a wrong link, shown up on both breakers",
      async () => {
        const mixer = await home.fixture("Mixer", "Kitchen", { circuitId: home.seven });
        await home.see(mixer, STILL);
        await home.observe(nine, mixer, LOST);
      },
      [0, 1, 0],
    ],
  ])("%s", async (_, mistake, expected) => {
    await mistake();
    expect(counts()).toEqual(expected);
  });

  test("a room that is shared anyway keeps its own", async () => {
    await home.see(toaster, STILL);
    await home.see(await home.fixture("Mixer", "Kitchen"), STILL);
    expect(counts()).toEqual([1, 0, 1]);
  });
});
