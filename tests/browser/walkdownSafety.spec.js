import { startProperty } from "../support/records.js";
import { smallHome } from "../support/smallHome.js";
import { expect, test } from "./support/test.js";
import { instruction, report, restart, startWalkdown, switchNineOff } from "./support/walkdown.js";

test.describe(() => {
  test.beforeEach(({ app }) => app.launchWith(smallHome()));

  for (const way of ["Done", "Back"]) {
    test(`“${way}” reminds the user to switch the breaker back on`, async ({ app }) => {
      await switchNineOff(app);
      await app.tap(way);
      await expect(instruction(app)).toHaveText("Switch 9 back on");
      await app.tap("Leave it off for now");
      await app.tap(/^Breaker 9 may still be off/);
      await app.tap(way);
      await app.tap("It is back on");
      await restart(app);
      await expect(app.button("Add property")).toBeVisible();
      await expect(app.text("may still be off")).toHaveCount(0);
    });
  }

  test("a breaker found already off is never one to switch on", async ({ app }) => {
    await switchNineOff(app);
    await app.tap("Next breaker: 11");
    await app.tap("Already off: leave it and skip");
    await expect(instruction(app)).toHaveText("Switch 9 back on, then 13 off");
    await app.tap("I switched 13 off");
    await app.menu("Already off: leave it and skip");
    await expect(
      app.text("Found already off and left that way: breaker 11 and breaker 13."),
    ).toBeVisible();
  });

  test("backing out of the prompt for the next breaker reminds of that one too", async ({
    app,
  }) => {
    await switchNineOff(app);
    await app.tap("Next breaker: 11");
    await app.tap("Back");
    await app.tap("Done");
    await expect(instruction(app)).toHaveText("Switch 9 back on");
    await expect(app.text("If you switched Main 11 off yourself")).toBeVisible();
  });

  test("starting on another breaker asks before it drops an unsaved result", async ({ app }) => {
    await switchNineOff(app);
    await report(app, "Toaster", "Lost power");
    await restart(app);
    await app.openCircuit("11");
    await app.tap("Start walkdown");
    await expect(app.dialog).toContainText("1 tick without a saved result");
    await app.tapInDialog("Cancel");
    await app.tap(/^Breaker 9 may still be off. Panel: Main/);
    await expect(app.named("radio", "Lost power")).toBeChecked();
  });

  test("a reload at each step resumes there, with the same ticks", async ({ app }) => {
    await startWalkdown(app);
    await restart(app);
    await app.tap("Resume the walkdown at Maple Street.");
    await app.tap("Start with 9");

    const resume = async () => {
      await restart(app);
      await app.tap(/^Breaker 9 may still be off/);
    };
    await resume();
    await app.tap("Yes, 9 is off");
    await app.tick(/^Lamp/);

    await resume();
    await expect(app.page.getByRole("checkbox", { checked: true })).toHaveText([/Lamp/]);
    await app.tap("Continue (1)");
    await app.pick("Not sure");
    await app.field("Note (optional)").fill("Bulb may be out");

    await resume();
    await expect(app.named("radio", "Not sure")).toBeChecked();
    await expect(app.field("Note (optional)")).toHaveValue("Bulb may be out");
    await app.tap("Next breaker: 11");

    await restart(app);
    await app.tap(/^Breakers 9 and 11 may still be off/);
    await expect(app.named("heading", "Did you switch 11 off?")).toBeVisible();
    await expect(app.text("Leave it as it is")).toHaveCount(0);
    await app.tap("No, or it is back on");
    await expect(instruction(app)).toHaveText("Switch 9 back on, then 11 off");
  });

  test("the reminder outlives the circuit that it is about", async ({ app }) => {
    await switchNineOff(app);
    await report(app, "Toaster", "Lost power");
    await restart(app);
    await app.openCircuit("9");
    await app.menu("Delete circuit");
    await app.tapInDialog("Delete");
    await app.button("Slot 9, empty").waitFor();
    await app.tap(/^Breaker 9 may still be off/);
    await expect(instruction(app)).toHaveText("Switch 9 back on");
    await expect(app.text("has since been deleted")).toBeVisible();
    await app.tap("It is back on");
    await expect(app.button("Start with 11")).toBeVisible();
  });

  test("the reminder outlives the property too", async ({ app }) => {
    await switchNineOff(app);
    await restart(app);
    await app.tap("Options for Maple Street");
    await app.tapInDialog("Delete property");
    await app.field("Type its name to confirm").fill("Maple Street");
    await app.tapInDialog("Delete");
    await expect(app.text("Add your first property")).toBeVisible();
    await app.tap(/^Breaker 9 may still be off/);
    await app.tapInDialog("It is back on");
    await expect(app.text("may still be off")).toHaveCount(0);
  });
});

test("a walkdown in another property leaves the first one’s reminder in place", async ({ app }) => {
  await app.launchWith(
    smallHome(async ({ db }) => {
      const cabin = await startProperty(db, "Cabin");
      await cabin.circuit(await cabin.panel(), 1);
    }),
  );
  await switchNineOff(app);
  await restart(app);
  await app.openProperty("Cabin");
  await app.tap("Start walkdown");
  await app.tap("I’m ready");
  await expect(app.text("Breaker 9 may still be off. Panel: Main at Maple Street.")).toBeVisible();
  await app.tap("Start with 1");
  await app.tap("I switched 1 off");
  await restart(app);
  await expect(app.button(/may still be off/)).toHaveText([
    /Breaker 9.*Maple Street/,
    /Breaker 1.*Cabin/,
  ]);

  await app.openProperty();
  await app.tap(/^Breaker 9 may still be off/);
  await app.tapInDialog("It is back on");
  await app.tap("Back");
  await expect(app.button(/may still be off/)).toHaveText([/Breaker 1.*Cabin/]);
});
