import { smallHome } from "../support/smallHome.js";
import { readStoredDatabase } from "./support/storedDatabase.js";
import { expect, test } from "./support/test.js";
import { report, startWalkdown, switchNineOff } from "./support/walkdown.js";

test.beforeEach(({ app }) => app.launchWith(smallHome()));

async function stored(app) {
  const { records } = await readStoredDatabase(app.page);
  const links = [...records.fixtures.values()].map(({ name, circuitId }) => [
    name,
    records.circuits.get(circuitId)?.startSlot,
  ]);
  const seen = [...records.observations.values()].map((o) => `${o.subjectName} ${o.result}`);
  return { links: Object.fromEntries(links), seen };
}

test("step 1 searches, marks what is tested, and adds a breaker without leaving", async ({
  app,
}) => {
  await startWalkdown(app);
  await expect(app.text("0 of 3 tested")).toBeVisible();
  await expect(app.button(/^\d+ · /).first()).toContainText(/9 · Counters.*Next to test/);
  await app.tap("Add breaker");
  await app.field("Label (optional)").fill("Café lights");
  await app.tap("Save");
  await app.named("searchbox", "Search breakers").fill("cafe");
  await expect(app.button(/^\d+ · /)).toHaveText([/1 · Café lights/]);
  await app.menu("Before you start");
  await expect(app.text("Take a flashlight.")).toBeVisible();
});

test("step 2 lists linked, unknown, then other fixtures, and takes areas", async ({ app }) => {
  await switchNineOff(app);
  await expect(app.text("Breaker 9 should be OFF")).toBeVisible();
  await expect(app.text("Main · Basement · 20 A")).toBeVisible();
  await expect(app.page.getByRole("checkbox")).toHaveText([
    /Toaster.*Listed here/,
    /Lamp.*Breaker unknown/,
    /Kettle.*Listed on 11/,
  ]);
  await expect(app.part("subject")).toHaveCount(9);
  await app.tap("More suggestions");
  for (const name of ["Outlet", "Outlet 2", "Oven"])
    await app.press(await app.scrollTo(app.button(`Add ${name}`)));
  await app.tap("Rename Oven");
  await app.tapInDialog("Remove Oven");
  await app.tap("An area");
  await app.field("Area").fill(" Back porch ");
  await app.tapInDialog("Add");
  await app.tap("Continue (3)");

  await expect(app.page.getByRole("radio", { checked: true })).toHaveCount(0);
  await app.tap("Save and next");
  await expect(
    app.text("Choose what you saw for Outlet and Outlet 2 (Kitchen); Back porch."),
  ).toBeVisible();
  await app.pick("Lost power");
  await app.tap("Save and next");
  await expect(app.page.getByRole("status")).toHaveText(
    "Saved for Kitchen and Back porch: 3 lost power.",
  );
  expect(await stored(app)).toEqual({
    links: { Kettle: 11, Lamp: undefined, Toaster: 9, Outlet: 9, "Outlet 2": 9 },
    seen: ["Outlet lost_power", "Outlet 2 lost_power", "Back porch lost_power"],
  });
});

test("Undo takes back the observation and its link, and returns to step 3", async ({ app }) => {
  await switchNineOff(app);
  await report(app, "Lamp", "Lost power");
  await expect(app.named("checkbox", "Link Lamp to breaker 9")).toBeChecked();
  await app.tap("Next breaker: 11");
  await app.tap("Undo");
  await expect(app.button("Save and next")).toBeVisible();
  expect(await stored(app)).toEqual({
    links: { Kettle: 11, Lamp: undefined, Toaster: 9 },
    seen: [],
  });
});

for (const [answer, slot] of [
  ["Keep on 11", 11],
  ["Move to 9", 9],
]) {
  test(`a fixture linked elsewhere is observed, and “${answer}” is the user’s choice`, async ({
    app,
  }) => {
    await switchNineOff(app);
    await report(app, "Kettle", "Lost power");
    await app.tap("Save and next");
    await app.tap(answer);
    await expect(app.named("heading", "What did you check?")).toBeVisible();
    expect(await stored(app)).toMatchObject({
      links: { Kettle: slot },
      seen: ["Kettle lost_power"],
    });
  });
}

test("a save that creates a conflict says so at once, and the walkdown goes on", async ({
  app,
}) => {
  await switchNineOff(app);
  await report(app, "Toaster", "Lost power");
  await app.tap("Save and next");
  await report(app, "Lamp", "Still on");
  await app.tap("Next breaker: 11");
  await expect(app.part("save-notice")).toContainText(
    "Still on: Lamp (Kitchen). Conflict · shared room.",
  );
  await app.tap("I switched 11 off");
  await expect(app.text("Breaker 11 should be OFF")).toBeVisible();
});

test("the summary says what was learned and what is left, and offers a label", async ({ app }) => {
  await startWalkdown(app);
  await app.tap(/^13 · Unlabelled/);
  await app.tap("I switched 13 off");
  await app.tap("Add Laundry");
  await app.tap("Add Washer");
  await app.tap("Continue (1)");
  await app.pick("Lost power");
  await app.tap("Save and next");
  await app.button("Undo").waitFor();
  await app.tap("Back");
  await app.tap("It is back on");
  await expect(app.button(/^13 · /)).toContainText(/Observed.*Tested/);
  await app.tap("Back");
  await expect(app.text("You recorded 1 observation on 1 breaker.")).toBeVisible();
  await expect(app.text("2 breakers still to test.")).toBeVisible();
  await app.tap("Accept 1 label");
  await expect(await app.scrollTo(app.button(/^9 · Counters/))).toContainText(
    "Kitchen: never tested",
  );
  await expect(await app.scrollTo(app.button(/^13 · Washer/))).toContainText(
    "Lost power: Washer (Laundry)",
  );

  await app.tap("Print the legend");
  await expect(app.page.frameLocator("iframe").locator("body")).toContainText("Washer");
  await app.tap("Save a backup");
  await expect(app.field("Password again")).toBeVisible();
});

test("the whole walkdown works by keyboard, each page starting at its title", async ({
  app,
  page,
}) => {
  async function reach(control, key = "Enter") {
    await control.waitFor();
    for (let presses = 0; presses < 80; presses += 1) {
      await page.keyboard.press("Tab");
      if (await control.evaluate((element) => element === document.activeElement)) break;
    }
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  }
  await reach(app.button(/^Maple Street/));
  await reach(app.button("Start walkdown"));
  await expect(app.named("heading", "Which breaker?")).toBeFocused();
  await reach(app.button(/^9 · Counters/));
  await reach(app.button("I switched 9 off"));
  await expect(app.named("heading", "What did you check?")).toBeFocused();
  await reach(app.named("checkbox", /^Toaster/), "Space");
  await reach(app.button("Continue (1)"));
  await expect(app.named("heading", "What did you see?")).toBeFocused();
  await reach(app.named("radio", "Lost power"), "Space");
  await reach(app.button("Done"));
  await reach(app.button("It is back on"));
  await expect(app.part("circuit-status")).toContainText("Observed");
});
