import { smallHome } from "../support/smallHome.js";
import { expect, test } from "./support/test.js";

test.beforeEach(({ app }) => app.launchWith(smallHome()));

test("a property is renamed, and deleted only by typing its name", async ({ app }) => {
  await expect(app.button(/^Maple Street/)).toContainText("1 panel · 3 circuits · 0 conflicts");
  await app.tap("Options for Maple Street");
  await app.tapInDialog("Rename property");
  await app.field("Property name").fill("  ");
  await app.tapInDialog("Save");
  await expect(app.dialog).toContainText("Enter a name for the property.");
  await app.field("Property name").fill("Lake cabin");
  await app.tapInDialog("Save");

  await app.tap("Options for Lake cabin");
  await app.tapInDialog("Delete property");
  await app.field("Type its name to confirm").fill("Lake");
  await app.tapInDialog("Delete");
  await expect(app.dialog).toContainText("Type “Lake cabin” to delete it.");
  await app.field("Type its name to confirm").fill("Lake cabin");
  await app.tapInDialog("Delete");
  await expect(app.text("Add your first property")).toBeVisible();
});

test("rooms come from suggestions, keep unique names, and leave their fixtures behind", async ({
  app,
}) => {
  await app.openProperty();
  await app.tab("Rooms");
  await app.tap("Add room");
  await app.field("Room name").fill("laun");
  await app.tapInDialog("Laundry");
  await app.tapInDialog("Save");

  await app.tap("Options for Laundry");
  await app.tapInDialog("Rename room");
  await app.field("Room name").fill("KITCHEN");
  await app.tapInDialog("Save");
  await expect(app.dialog).toContainText("There is already a room named Kitchen.");
  await app.tapInDialog("Cancel");

  await app.tap("Options for Kitchen");
  await app.tapInDialog("Delete room");
  await app.tapInDialog("Delete");
  await expect(app.page.getByRole("heading", { level: 2 })).toHaveText(["Laundry", "No room"]);
  await expect(app.button(/^Toaster/)).toContainText("Listed on 9");
});

test("a suggested fixture starts with its type and importance, and units follow Settings", async ({
  app,
}) => {
  await app.menu("Settings");
  await app.pick("Kilowatts (kW)");
  await app.tap("Back");
  await app.openCircuit("13");
  await app.tap("Link fixture");
  await app.tap("New fixture");
  await app.field("Fixture name").fill("sump");
  await app.tap("Sump pump");
  await expect(app.picker("Type")).toHaveValue("appliance");
  await expect(app.named("checkbox", /^Important for outage/)).toBeChecked();
  await app.choose("Room", "New room…");
  await app.tapInDialog("Hallway");
  await app.tapInDialog("Save");
  await app.dialog.waitFor({ state: "hidden" });
  await app.field("Nameplate watts (optional)").fill("-5");
  await app.tap("Save");
  await expect(app.text("Enter watts as a number")).toBeVisible();
  await app.field("Nameplate watts (optional)").fill("1,250");
  await app.tap("Save");
  await expect(app.button(/^Sump pump/)).toContainText(
    /1\.25 kW.*Hallway · Listed on 13, not tested.*Important/,
  );
});

test("existing fixtures are linked from Circuit detail", async ({ app }) => {
  await app.openCircuit("9");
  await app.tap("Link fixture");
  await app.tick(/^Lamp/);
  await app.tap("Link 1");
  await expect(app.part("circuit-status")).toContainText("0 of 2 fixtures tested");
});

test("typed text is not lost without a question", async ({ app }) => {
  await app.openPanel();
  await app.tap("Add circuit");
  await app.field("Notes (optional)").fill("Behind the sofa");
  await app.tap("Back");
  await app.tapInDialog("Keep editing");
  await expect(app.field("Notes (optional)")).toHaveValue("Behind the sofa");
  await app.tap("Back");
  await app.tapInDialog("Discard");
  await expect(app.breaker("9")).toBeVisible();
});

test("the appearance is kept, and the safety text can be reopened", async ({ app }) => {
  await app.menu("Settings");
  await app.pick("Dark");
  await expect(app.named("radio", "Dark")).toBeChecked();
  await app.page.reload();
  await expect(app.page.getByRole("main")).toHaveCSS("background-color", "rgb(15, 13, 26)");
  await app.menu("Settings");
  await app.tap("Read the safety text");
  await expect(app.text("It does not diagnose")).toBeVisible();
});

test("an editor left open does not put back what was changed elsewhere", async ({ app }) => {
  await app.openProperty();
  await app.tab("Rooms");
  await app.tap(/^Toaster/);
  await app.field("Fixture name").fill("Big toaster");
  await app.press(await app.scrollTo(app.button(/^9 · Counters/)));
  await app.press(await app.scrollTo(app.button(/^Toaster/)));
  await app.field("Nameplate watts (optional)").fill("900");
  await app.tap("Save");
  await app.button("Link fixture").waitFor();
  await app.tap("Back");
  await expect(app.field("Nameplate watts (optional)")).toHaveValue("900");
  await app.tap("Save");
  await expect(app.button(/^Big toaster/)).toContainText("900 W");
});
