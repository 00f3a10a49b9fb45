import { startProperty } from "../support/records.js";
import { expect, test } from "./support/test.js";

/** Breaker 7: the Toaster's results disagree. Breaker 9: the Den is shared. Breaker 11: a look. */
async function conflictedHome(db) {
  const home = await startProperty(db);
  const panelId = await home.panel();
  const seven = await home.circuit(panelId, 7, { label: "Counters" });
  const nine = await home.circuit(panelId, 9, { label: "Den outlets" });
  const eleven = await home.circuit(panelId, 11, { label: "Hall" });
  const toaster = await home.fixture("Toaster", "Kitchen");
  await home.observe(seven, toaster, "lost_power");
  await home.observe(seven, toaster, "still_on", { note: "Lower half" });
  await home.observe(nine, await home.fixture("Lamp", "Den", { circuitId: nine }), "lost_power");
  await home.observe(nine, await home.fixture("Ceiling light", "Den"), "still_on");
  await home.observe(
    eleven,
    await home.fixture("Doorbell", "Hall", { circuitId: eleven }),
    "still_on",
  );
}

test.beforeEach(({ app }) => app.launchWith(conflictedHome));

test("results that disagree stand side by side, and a retest does not end the conflict", async ({
  app,
}) => {
  await app.openCircuit("7");
  const card = app.part("conflict");
  await expect(card).toContainText("Results disagree for Toaster");
  await expect(card).toContainText("Lower half");
  await expect(card).toContainText(/a split outlet.*ask an electrician/);
  const [lost, stayed] = await Promise.all(
    ["Lost power", "Still on"].map((name) => card.getByText(name).boundingBox()),
  );
  expect([lost.y, lost.x < stayed.x]).toEqual([stayed.y, true]);

  await app.tap("Test again");
  await app.tap("I’m ready");
  await app.tap("I switched 7 off");
  await expect(app.named("checkbox", /^Toaster/)).toBeChecked();
  await app.tap("Continue (1)");
  await app.pick("Lost power");
  await app.tap("Done");
  await expect(app.text("Both observations are kept").first()).toBeVisible();
  await app.tap("It is back on");
  await expect(app.part("circuit-status")).toContainText("Conflict");
  await expect(app.part("observation")).toHaveText([
    /Lost power: Toaster.*Conflict/,
    /Still on: Toaster.*Kitchen.*Lower half.*Conflict/,
    /Lost power: Toaster.*Conflict/,
  ]);
});

test("a shared room is explained, and never suggests deleting", async ({ app }) => {
  await app.openCircuit("9");
  await expect(app.part("conflict")).toContainText("Lamp lost power; Ceiling light stayed on.");
  await expect(app.part("conflict")).toContainText("Treat everything in it as live.");
  await expect(app.part("conflict").getByRole("button")).toHaveCount(0);
});

test("a conflict outlives its fixture, its room, a renumbering and a reload", async ({ app }) => {
  await app.openProperty();
  await app.tab("Rooms");
  await app.press(await app.scrollTo(app.button(/^Toaster/)));
  await expect(await app.scrollTo(app.part("observation"))).toHaveText([
    /Still on.*Main 7/,
    /Lost power.*Main 7/,
  ]);
  await app.tap("Delete fixture");
  await app.tapInDialog("Delete");
  await app.tap("Options for Kitchen");
  await app.tapInDialog("Delete room");
  await app.tapInDialog("Delete");
  await expect(app.named("heading", "Kitchen")).toHaveCount(0);

  await app.page.reload();
  await app.openCircuit("7");
  await app.menu("Edit circuit");
  await app.field("Start slot").fill("12");
  await app.tap("Save");
  await expect(app.part("observation").first()).toContainText(
    /Toaster \(since deleted\).*Kitchen \(room since deleted\) · tested as slot 7/,
  );
  await expect(app.part("conflict")).toContainText("Results disagree for Toaster");
});

test("a conflict shows wherever its circuit does", async ({ app }) => {
  await app.tap("2 conflicts, 1 of them a shared room");
  await expect(app.page.getByRole("heading", { level: 2 })).toHaveText([
    "Results disagree",
    "Needs a look",
    "Shared room",
  ]);
  await expect(app.text("Doorbell (Hall) is linked to breaker 11, but stayed on")).toBeVisible();
  await app.tap("Back");
  await expect(app.button(/^Main/)).toContainText("2 conflicts");
  await app.tab("Rooms");
  await expect(app.button("Conflict on breaker 9: shared room")).toBeVisible();
  await expect(
    await app.scrollTo(app.button("Conflict on breaker 7: results disagree")),
  ).toBeVisible();
  await app.tab("Panels");
  await app.tap(/^Main/);
  await expect(app.breaker("7")).toContainText("Conflict");
  await app.tap("Start walkdown");
  await app.tap("I’m ready");
  await expect(app.button(/^7 · Counters/)).toContainText("Conflict");
  await app.tap(/^9 · Den outlets/);
  await app.tap("I switched 9 off");
  await expect(app.named("checkbox", /^Lamp/)).toContainText("Lost power here");
});

test("deleting a circuit or a property says what goes with it", async ({ app }) => {
  await app.tap("Options for Maple Street");
  await app.tapInDialog("Delete property");
  await expect(app.dialog).toContainText("5 observations and 2 conflicts go with it");
  await app.tapInDialog("Cancel");

  await app.openCircuit("7");
  await app.menu("Edit circuit");
  await app.tap("Delete circuit");
  await expect(app.dialog).toContainText("2 observations and 1 conflict go with it");
  await app.tapInDialog("Delete");
  await expect(app.button("Slot 7, empty")).toBeVisible();
});
