import { markImportant } from "../../src/services/fixtures.js";
import { briefedSetting, saveSetting } from "../../src/services/settings.js";
import { smallHome } from "../support/smallHome.js";
import { expect, test } from "./support/test.js";
import { setTextSize } from "./support/textSize.js";
import { instruction, restart, startWalkdown, switchNineOff } from "./support/walkdown.js";

const DECLARED = ["Freezer", "Sump pump", "Security alarm", "Oxygen concentrator"];

/** Breaker 10/12 feeds an Annex, whose breaker 1 is handed to `more`. */
const withAnnex = (more) =>
  smallHome(async (home, ids) => {
    const feeder = await home.circuit(ids.panelId, 10, { poles: 2 });
    const below = await home.circuit(
      await home.panel({ name: "Annex", feederCircuitId: feeder }),
      1,
    );
    await more(home, { ...ids, feeder, below });
  });

const addOxygen = (home, circuitId) =>
  home.fixture("Oxygen concentrator", "Bedroom", { important: true, circuitId });

const warning = (app) => app.named("heading", /something important$/);

async function expectNamedAbove(app, names, below) {
  const notice = app.part("important-names").last();
  await below.waitFor();
  for (const name of names) await expect(notice).toContainText(name);
  const [above, under] = await Promise.all([notice.boundingBox(), below.boundingBox()]);
  expect(above.y + above.height).toBeLessThanOrEqual(under.y);
}

for (const [width, height, textSize] of [
  [390, 844, 16],
  [375, 667, 16],
  [375, 667, 28],
]) {
  test(`every declared fixture is named above each instruction at ${width}×${height} with ${textSize} px text`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await setTextSize(page, textSize);
    await app.launchWith(
      withAnnex(async ({ db, propertyId }) => {
        for (const name of DECLARED) await markImportant(db, { propertyId, name });
      }),
    );
    await startWalkdown(app);
    await app.tap("Start with 9");
    for (const [slot, isWarned] of [
      ["9", true],
      ["10/12", true],
      ["11", false],
    ]) {
      if (isWarned) {
        await expect(warning(app)).toContainText(`Breaker ${slot} may cut`);
        await expectNamedAbove(app, DECLARED, app.button("Go ahead"));
        await app.tap("Go ahead");
      }
      await expectNamedAbove(app, DECLARED, instruction(app));
      await expect(app.part("important-names")).toBeInViewport({ ratio: textSize > 16 ? 0.5 : 1 });
      await app.tap(`I switched ${slot} off`);
      await app.tap(/^Next breaker/);
    }
  });
}

test("skipping and resuming are not consent", async ({ app }) => {
  await app.launchWith(smallHome((home) => addOxygen(home)));
  await startWalkdown(app);
  await app.tap("Start with 9");
  await app.tap("Skip this breaker");
  await expect(warning(app)).toContainText("Breaker 11");
  await app.tap("Go ahead");
  await instruction(app).waitFor();
  await restart(app);
  await app.tap(/^Breaker 11 may still be off/);
  await app.tap("No, or it is back on");
  await expect(warning(app)).toContainText("Breaker 11");
});

for (const [state, record] of Object.entries({
  "whose link is untested": () => {},
  "that stayed on with its feeder off": (home, feeder, id) => home.observe(feeder, id, "still_on"),
})) {
  test(`a concentrator ${state} is named on other breakers`, async ({ app }) => {
    await app.launchWith(
      withAnnex(async (home, { feeder, below }) =>
        record(home, feeder, await addOxygen(home, below)),
      ),
    );
    await startWalkdown(app);
    await app.tap("Start with 9");
    await expect(app.part("important-names")).toHaveText(
      /Not ruled out for 9:\s+Oxygen concentrator \(Bedroom\)/,
    );
  });
}

test("a feeder warns of what is confirmed below it, and can be skipped", async ({ app }) => {
  await app.launchWith(
    withAnnex(async (home, { below }) => home.observe(below, await addOxygen(home), "lost_power")),
  );
  await switchNineOff(app);
  await app.tap("Next breaker: 10/12");
  await expect(warning(app)).toHaveText("Breaker 10/12 cuts something important");
  await app.tap("Skip this breaker");
  await expect(instruction(app)).toHaveText("Switch 9 back on, then 11 off");
});

test("while its breaker may be off, the banner, the prompt and the reminder name it", async ({
  app,
}) => {
  const without = "Oxygen concentrator (Bedroom) may be without power.";
  await app.launchWith(smallHome((home, { nine }) => addOxygen(home, nine)));
  await startWalkdown(app);
  await app.tap("Start with 9");
  await app.tap("Go ahead");
  await app.tap("I switched 9 off");
  await expect(app.part("off-bar")).toContainText(without);
  await app.tap("Done");
  await expect(instruction(app)).toHaveText("Switch 9 back on");
  await expect(app.text(without)).toBeInViewport();
  await app.tap("Leave it off for now");
  await restart(app);
  await expect(app.button(/^Breaker 9 may still be off/)).toContainText(without);
});

test("what the briefing declares is warned of, and moves into the room where it is found", async ({
  app,
}) => {
  await app.launchWith(
    smallHome(({ db, propertyId }) => saveSetting(db, briefedSetting(propertyId), null)),
  );
  await startWalkdown(app);
  await expect(app.text("Stop and call an electrician")).toBeVisible();
  await app.tap("Add Medical equipment");
  await app.tap("I’m ready");
  await app.tap("Start with 9");
  await expect(app.part("important-names")).toContainText("Medical equipment");
  await expect(instruction(app)).toHaveCount(0);
  await app.tap("Go ahead");
  await app.tap("I switched 9 off");
  await app.tap("Add Medical equipment");
  await app.tap("Continue (1)");
  await app.pick("Lost power");
  await app.tap("Next breaker: 11");
  await expect(app.text("Medical equipment (Kitchen) may be without power.")).toBeVisible();
  await expect(app.part("important-names")).toHaveCount(0);
});
