import { sortBy } from "../../src/rules/collections.js";
import { inSlotOrder, seatName, startSeat } from "../../src/rules/panel/slots.js";
import { SAMPLE_ROWS } from "../support/sampleHouse.js";
import { openPanelWith, optionsOf } from "./support/panels.js";
import { readStoredDatabase } from "./support/storedDatabase.js";
import { expect, test } from "./support/test.js";

const takes = (app, seats) => expect(app.named("img", `Takes slot ${seats}`)).toBeVisible();

test("the sample house’s 26 Main breakers go in within 65 taps, with no scrolling", async ({
  app,
  page,
}) => {
  const rows = SAMPLE_ROWS.filter(({ panel }) => panel === "Main");
  const breakers = [...new Map(rows.map((row) => [row.slot, row])).values()];
  const leftFirst = sortBy(breakers, ({ slot }) => 1 - (parseInt(slot) % 2));
  await openPanelWith(app, { slotCount: 30 });

  let taps = 0;
  async function tap(control) {
    await expect(control).toBeInViewport({ ratio: 1 });
    await app.press(control);
    taps += 1;
  }
  // One tap opens a picker and another chooses.
  async function choose(name, value) {
    if ((await app.picker(name).inputValue()) === value) return;
    await expect(app.picker(name)).toBeInViewport({ ratio: 1 });
    await app.picker(name).selectOption(value);
    taps += 2;
  }

  await tap(app.button("Add circuit"));
  for (const { slot, poles, amps } of leftFirst) {
    await expect(app.field("Start slot")).toHaveValue(String(parseInt(slot)));
    await choose("Part of slot", slot.replace(/\d/g, ""));
    await choose("Poles", poles);
    const chip = app.named("radio", `${amps} A`);
    if ((await chip.count()) === 0) await choose("Amps", amps);
    else if (!(await chip.isChecked())) await tap(chip);
    await tap(app.button("Save and add next"));
    await app
      .text(new RegExp(`^Saved ${slot}\\b`))
      .first()
      .waitFor();
  }
  await tap(app.button("Done"));
  await app.button("Start walkdown").waitFor();

  console.log(`26 breakers took ${taps} taps`);
  expect(taps).toBeLessThanOrEqual(65);
  const stored = [...(await readStoredDatabase(page)).records.circuits.values()];
  expect(
    inSlotOrder(stored).map((one) => `${seatName(startSeat(one))} ${one.poles} ${one.amps}`),
  ).toEqual(breakers.map(({ slot, poles, amps }) => `${slot} ${poles} ${amps}`));
});

test("a label proposes two poles, a slot can be skipped, and finishing adds nothing", async ({
  app,
}) => {
  await openPanelWith(app, { slotCount: 12 });
  await app.tap("Add circuit");
  await app.field("Label (optional)").pressSequentially("Range hood");
  await takes(app, "1 on L1");
  await app.field("Label (optional)").fill("");
  await app.tap("Range");
  await expect(app.text("Set to 2 poles")).toBeVisible();
  await takes(app, "1 on L1 and 3 on L2");
  await app.tap("Save and add next");

  await app.tap("Skip slot 5");
  await app.pick("20 A");
  await app.choose("GFCI or AFCI", "GFCI");
  await app.tap("Save and add next");
  await takes(app, "9 on L1");
  await app.tap("Done");
  await expect(app.breaker("1/3")).toHaveAccessibleName(/Range, Amps unknown · 240 V/);
  await expect(app.breaker("7")).toHaveAccessibleName(/20 A GFCI · 120 V/);
  await expect(app.button(/^Breaker \d/)).toHaveCount(2);
});

test("a quad goes in from top to bottom", async ({ app }) => {
  await openPanelWith(app, {});
  await app.press(await app.scrollTo(app.button("Slot 15, empty")));
  await app.choose("Part of slot", "A (upper)");
  await app.tap("Save and add next");
  await takes(app, "15B on L2");
  await app.choose("Poles", "2 poles");
  await takes(app, "15B on L2 and 17A on L1");
  await app.tap("Save and add next");
  await takes(app, "17B on L1");
});

test("a missed tandem on a full panel names the breaker in the way, and halves it", async ({
  app,
}) => {
  await openPanelWith(app, { slotCount: 4 }, async (home, panelId) => {
    for (const slot of [1, 2, 3, 4]) await home.circuit(panelId, slot, { label: `Room ${slot}` });
  });
  await app.tap("Add circuit");
  await app.field("Start slot").fill("3");
  await app.choose("Part of slot", "B (lower)");
  await expect(app.text("Slot 3B overlaps slot 3 (Room 3)")).toBeVisible();
  await app.tap("Save and make 3 into 3A");
  await expect(app.breaker("3A")).toHaveAccessibleName(/Room 3/);
  await expect(app.breaker("3B")).toHaveAccessibleName(/Unlabelled/);
});

test("an overlap message goes when another field puts it right", async ({ app }) => {
  await openPanelWith(app, {}, (home, panelId) => home.circuit(panelId, 6));
  await app.tap("Slot 4, empty");
  await app.choose("Poles", "2 poles");
  await app.tap("Save");
  await expect(app.text("Not saved")).toBeVisible();
  await app.choose("Poles", "1 pole");
  await expect(app.text(/overlaps|Not saved/)).toHaveCount(0);
});

test("a swap says where both will land, or why it cannot be done", async ({ app }) => {
  await openPanelWith(app, {}, async (home, panelId) => {
    for (const slot of ["1A", "1B", "2A", "3"]) await home.circuit(panelId, slot, { label: "Den" });
  });
  await app.press(app.breaker("1A"));
  await app.menu("Edit circuit");
  await app.field("Start slot").fill("3");
  await expect(app.text("They cannot swap: 3 (Den) would not fit")).toBeVisible();
  await app.field("Start slot").fill("2");
  await expect(app.text("This breaker goes to 2A, and 2A goes to 1A.")).toBeVisible();
});

test("a circuit moves to another panel with its history, and offers the retest", async ({
  app,
}) => {
  await openPanelWith(app, {}, async (home, panelId) => {
    const circuitId = await home.circuit(panelId, 1, { label: "Den" });
    await home.observe(circuitId, await home.fixture("Lamp", "Den", { circuitId }), "lost_power");
    await home.circuit(await home.panel({ name: "New" }), 1);
  });
  await app.press(app.breaker("1"));
  await app.menu("Edit circuit");
  await app.choose("Panel", "New");
  await takes(app, "3 on L2");
  await app.tap("Save");
  await expect(app.part("retest-offer")).toBeVisible();
  await expect(await app.scrollTo(app.part("observation"))).toContainText(
    "tested as slot 1 in Main",
  );
  await app.tap("Test 3 again");
  await expect(app.named("heading", "Before you start")).toBeVisible();
});

test("turning a tested panel over asks how its breakers were found", async ({ app }) => {
  await openPanelWith(app, { slotCount: 4 }, async (home, panelId) => {
    await home.observe(await home.circuit(panelId, 1), { areaText: "Porch" }, "lost_power");
  });
  await app.menu("Edit panel");
  await app.tick(/^Mounted upside down/);
  await app.tap("Save");
  await expect(app.text("Say how you found the breakers")).toBeVisible();
  await app.choose(/^How did you find/, "By position, or not sure");
  await app.tap("Save");
  await app.press(app.breaker("1"));
  await expect(app.text("right side, row 2 from the top")).toBeVisible();
  await expect(app.part("retest-offer")).toBeVisible();
});

test("“Fed by” lists only what can feed, and deleting a feeder names its sub-panel", async ({
  app,
}) => {
  await openPanelWith(app, {}, async (home, panelId) => {
    await home.circuit(panelId, 2, { label: "Den" });
    const feederCircuitId = await home.circuit(panelId, 1, { poles: 2, label: "Feed" });
    await home.panel({ name: "Garage", feederCircuitId });
  });
  await app.press(app.breaker("1/3"));
  await app.menu("Delete circuit");
  await expect(app.dialog).toContainText("It feeds Garage panel, which stays");
  await app.tapInDialog("Cancel");
  await app.tap("Feeds Garage");
  await app.menu("Edit panel");
  await expect(optionsOf(app, "Fed by")).toHaveText(["Not a sub-panel", /Feed/]);
  await app.choose("Service type", "120 V single");
  await expect(optionsOf(app, "Fed by")).toHaveText(["Not a sub-panel", /Feed/, /Den/]);
});
